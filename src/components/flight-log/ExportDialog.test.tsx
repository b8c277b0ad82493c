import { fireEvent, screen } from '@testing-library/react-native';

import { buildFlightLog } from '../../../dev/fakes/flightLogFactory';
import { createStubApi } from '../../../dev/stub-api/stubApi';
import { launchSignedIn, TEST_NOW } from '../../../dev/testing/launchApp';
import { openTab, pressButton } from '../../../dev/testing/screenSteps';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

async function openExportDialog() {
  const api = createStubApi({ flightLogs: [buildFlightLog()] });
  const { sharing } = await launchSignedIn(api);
  await openTab('Logbook');
  await pressButton('Export');
  return { api, sharing };
}

test('shares the report of the current month by default', async () => {
  const { sharing } = await openExportDialog();

  await pressButton('Share PDF');

  expect(sharing.sharedFiles).toEqual([
    { name: 'flight-log_2027-01-01_2027-01-31.pdf', content: '<p>Façade survey</p>' },
  ]);
});

test('keeps the file when the dialog closes', async () => {
  const { sharing } = await openExportDialog();
  await pressButton('Share PDF');

  await pressButton('Close');

  expect(sharing.contentsByUri.size).toBe(1);
});

test('the next export deletes the previous file', async () => {
  const { sharing } = await openExportDialog();
  await pressButton('Share PDF');
  fireEvent.press(screen.getByRole('radio', { name: 'CSV' }));

  await pressButton('Share CSV');

  expect([...sharing.contentsByUri.keys()]).toEqual([expect.stringMatching(/\.csv$/)]);
});

test('signing out deletes the file', async () => {
  const { sharing } = await openExportDialog();
  await pressButton('Share PDF');
  await pressButton('Close');
  await openTab('Profile');
  await pressButton('Settings');

  await pressButton('Sign out');
  await pressButton('Sign out of this phone');

  expect(sharing.contentsByUri.size).toBe(0);
});

test('discards an export that completes after the dialog has closed', async () => {
  const { sharing } = await openExportDialog();
  fireEvent.press(screen.getByRole('button', { name: 'Share PDF' }));

  await pressButton('Close');

  expect(sharing.sharedFiles).toEqual([]);
});

test('suggests a shorter period when the report has too many flights', async () => {
  const { api } = await openExportDialog();
  api.failNextRequest('GET', '/flight-logs/export', {
    status: 422,
    code: 'validationFailed',
    fieldErrors: [{ field: 'format', code: 'tooManyFlights' }],
  });

  await pressButton('Share PDF');

  expect(screen.getByText(/Choose a shorter period/)).toBeOnTheScreen();
});
