import { fireEvent, screen } from '@testing-library/react-native';

import { buildDocument } from '../../../dev/fakes/accountFactory';
import { createStubApi, type StubApi } from '../../../dev/stub-api/stubApi';
import { launchSignedIn, TEST_NOW } from '../../../dev/testing/launchApp';
import { openTab, pressButton } from '../../../dev/testing/screenSteps';
import type { Document } from '../../types/api';

let stubApi: StubApi;

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_NOW });
  stubApi = createStubApi();
});

async function openDocument(overrides: Partial<Document> = {}) {
  const document = buildDocument({ type: 'insurance', ...overrides });
  stubApi.records.documents = [document];
  stubApi.records.fileByDocumentId = { [document.id]: new Blob(['%PDF-']) };
  await launchSignedIn(stubApi);
  await openTab('Profile');
  await pressButton(/^Insurance/);
}

test('passes the downloaded file to the viewer', async () => {
  await openDocument({ fileName: 'policy.pdf' });

  expect(screen.getByTestId('document-viewer')).toHaveProp('file', {
    base64: btoa('%PDF-'),
    contentType: 'application/pdf',
    name: 'policy.pdf',
  });
});

test.each([
  { status: 'valid', daysUntilExpiry: 31, label: 'Valid' },
  { status: 'expiringSoon', daysUntilExpiry: 18, label: '18 days' },
  { status: 'expiringSoon', daysUntilExpiry: 0, label: 'Last day' },
  { status: 'expired', daysUntilExpiry: -1, label: 'Expired' },
] as const)('shows "$label" for daysUntilExpiry=$daysUntilExpiry', async ({ label, ...expiry }) => {
  await openDocument(expiry);

  expect(screen.getByText(label)).toBeOnTheScreen();
});

test('offers no action that the server does not list', async () => {
  await openDocument({ availableActions: [] });

  expect(screen.queryAllByRole('button', { name: /Edit details|Replace|Delete/ })).toHaveLength(0);
});

test('changes the expiry date without a new file', async () => {
  await openDocument({ expiresAt: '2028-03-03' });
  await pressButton('Edit details');
  await pressButton(/^Expiry date/);
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date('2029-04-05T00:00'));

  await pressButton('Save');

  expect(screen.getByText('Expires 5 Apr 2029')).toBeOnTheScreen();
});

test('retries a failed download', async () => {
  stubApi.failNextRequest('GET', '/documents/{id}/file', 'network');
  await openDocument();

  await pressButton('Retry');

  expect(screen.getByTestId('document-viewer')).toBeOnTheScreen();
});

test.each([
  { status: 'failed', title: 'Can’t show this file' },
  { status: 'passwordRequired', title: 'This PDF has a password' },
])('explains the viewer status $status', async ({ status, title }) => {
  await openDocument();

  fireEvent(screen.getByTestId('document-viewer'), 'statusChange', status);

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('keeps the document when the deletion is cancelled', async () => {
  await openDocument();
  await pressButton('Delete');

  await pressButton('Cancel');

  expect(stubApi.records.documents).toHaveLength(1);
});

test('shows why a deletion failed', async () => {
  await openDocument();
  stubApi.failNextRequest('DELETE', '/documents/{id}', 'network');
  await pressButton('Delete');

  await pressButton('Delete document');

  expect(screen.getByText(/Can’t reach Clearway/)).toBeOnTheScreen();
});
