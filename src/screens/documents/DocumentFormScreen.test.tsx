import { fireEvent, screen } from '@testing-library/react-native';

import { buildPilot } from '../../../dev/fakes/accountFactory';
import { createStubApi, type StubApi } from '../../../dev/stub-api/stubApi';
import { advanceClock, launchSignedIn, TEST_NOW } from '../../../dev/testing/launchApp';
import { openTab, pressButton } from '../../../dev/testing/screenSteps';
import { MAX_FILE_SIZE_BYTES } from '../../services/documents/fileRules';

let stubApi: StubApi;

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_NOW });
  stubApi = createStubApi();
});

async function openForm(fetch = stubApi.fetch) {
  const fakes = await launchSignedIn({ ...stubApi, fetch });
  await openTab('Profile');
  await pressButton('Add document');
  return fakes;
}

async function fillForm({
  content = '%PDF-',
  typeLabel = 'Insurance',
  fetch = stubApi.fetch,
} = {}) {
  const { files } = await openForm(fetch);
  files.queueFile('policy.pdf', content);
  await pressButton('Choose a file');
  await pressButton(/^Type/);
  fireEvent.press(screen.getByRole('radio', { name: typeLabel }));
  await advanceClock();
}

function listUploads() {
  return stubApi.requests.filter(
    ({ method, path }) => method === 'PUT' && path.startsWith('/documents/'),
  );
}

function fetchWithStalledUpload(request: Request): Promise<Response> {
  if (request.method !== 'PUT') return stubApi.fetch(request);
  return new Promise((_resolve, reject) => request.signal.addEventListener('abort', reject));
}

test('lists an uploaded document with its expiry date', async () => {
  await fillForm();
  await pressButton(/^Expiry date/);
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date('2028-03-03T00:00'));

  await pressButton('Upload');

  expect(screen.getByText('Expires 3 Mar 2028')).toBeOnTheScreen();
});

test('lists a competency document under the chosen pilot', async () => {
  stubApi.records.pilots = [
    buildPilot({ id: 'admin', name: 'Sample Admin' }),
    buildPilot({ id: 'inspector', name: 'Sample Inspector' }),
  ];
  await fillForm({ typeLabel: 'Pilot competency' });
  await pressButton(/^Pilot:/);
  fireEvent.press(screen.getByRole('radio', { name: 'Sample Inspector' }));

  await pressButton('Upload');

  expect(screen.getByRole('button', { name: /^Pilot competency/ })).toHaveTextContent(
    /Sample Inspector/,
  );
});

test('asks for no pilot when there is only one', async () => {
  stubApi.records.pilots = [buildPilot()];

  await fillForm({ typeLabel: 'Pilot competency' });

  expect(screen.queryByRole('button', { name: /^Pilot:/ })).not.toBeOnTheScreen();
});

test('offers only the types that the account may upload', async () => {
  stubApi.records.account.uploadableDocumentTypes = ['pilotCompetency'];
  await openForm();

  await pressButton(/^Type/);

  expect(screen.getByRole('radio')).toHaveAccessibleName(/Pilot competency/);
});

test('preselects the only type that the account may upload', async () => {
  stubApi.records.account.uploadableDocumentTypes = ['pilotCompetency'];

  await openForm();

  expect(screen.getByRole('button', { name: 'Type: Pilot competency' })).toBeOnTheScreen();
});

test('asks for a file when none is chosen', async () => {
  await openForm();

  await pressButton('Upload');

  expect(screen.getByText('Choose a file or a photo.')).toBeOnTheScreen();
});

test.each([
  { sizeBytes: 0, message: /This file is empty/ },
  { sizeBytes: MAX_FILE_SIZE_BYTES + 1, message: /larger than 10 MB/ },
])('refuses a file of $sizeBytes bytes before sending it', async ({ sizeBytes, message }) => {
  await fillForm({ content: 'x'.repeat(sizeBytes) });

  await pressButton('Upload');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(listUploads()).toHaveLength(0);
});

test('retries a failed upload with the same id', async () => {
  await fillForm();
  stubApi.failNextRequest('PUT', '/documents/{id}', 'network');
  await pressButton('Upload');

  await pressButton('Retry');

  const expectedPath = `/documents/${stubApi.records.documents[0]?.id}`;
  expect(listUploads().map(({ path }) => path)).toEqual([expectedPath, expectedPath]);
});

test('shows the progress until the timeout', async () => {
  await fillForm({ fetch: fetchWithStalledUpload });
  await pressButton('Upload');

  await advanceClock(115_000);

  expect(screen.getByRole('progressbar', { name: 'Uploading' })).toHaveAccessibilityValue({
    now: 50,
  });
});

test('times out after 120 s', async () => {
  await fillForm({ fetch: fetchWithStalledUpload });
  await pressButton('Upload');

  await advanceClock(120_000);

  expect(screen.getByText(/took too long/)).toBeOnTheScreen();
});

test('cancels the upload when the form is discarded', async () => {
  const fetch = jest.fn(fetchWithStalledUpload);
  await fillForm({ fetch });
  await pressButton('Upload');
  const [upload] = fetch.mock.lastCall!;

  await pressButton('Close');
  await pressButton('Discard');
  await advanceClock(1_000);

  expect(upload.signal.aborted).toBe(true);
});
