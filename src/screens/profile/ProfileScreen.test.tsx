import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import {
  buildAccount,
  buildDocument,
  buildOperator,
  buildOrgPilotAccount,
  buildUnregisteredAccount,
} from '../../../dev/fakes/accountFactory';
import { createStubApi } from '../../../dev/stub-api/stubApi';
import { advanceClock, launchSignedIn, TEST_NOW } from '../../../dev/testing/launchApp';
import { openTab, pressButton } from '../../../dev/testing/screenSteps';

const INVITATIONS = [{ pilotId: 'pilot-1', operatorName: 'Sample Films' }];
const INVITED_ACCOUNT = buildUnregisteredAccount({
  invitations: INVITATIONS,
  availableActions: ['register', 'acceptInvitation'],
});

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

async function openProfile(account = buildAccount(), documentCount = 0) {
  const api = createStubApi({
    account,
    documents: Array.from({ length: documentCount }, () => buildDocument()),
    pilots: account.pilot ? [account.pilot] : [],
  });
  const fakes = await launchSignedIn(api);
  await openTab('Profile');
  return { api, ...fakes };
}

test.each([
  ['draft', null, 'Not submitted yet'],
  ['draft', 'The scan is unreadable.', 'Changes requested'],
  ['submitted', null, 'The authority is reviewing it'],
  ['suspended', 'The insurance has expired.', 'The insurance has expired.'],
] as const)('status=%s with reason=%s shows "%s"', async (status, statusReason, expectedText) => {
  await openProfile(buildAccount({ operator: buildOperator({ status, statusReason }) }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a draft’s notice opens the document form', async () => {
  await openProfile(buildAccount({ operator: buildOperator({ status: 'draft' }) }));

  await pressButton('Upload a document');

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});

test('a pilot of a draft organization is told that its admin handles the activation', async () => {
  await openProfile({ ...buildOrgPilotAccount(), operator: buildOperator({ status: 'draft' }) });

  expect(screen.getByText(/Its admin handles that/)).toBeOnTheScreen();
});

test('a suspended operator can call the authority', async () => {
  const { device } = await openProfile(
    buildAccount({ operator: buildOperator({ status: 'suspended' }) }),
  );

  await pressButton(/\+352 000 000/);

  expect(device.getEvents()).toContainEqual({ type: 'openUrl', url: 'tel:+352000000' });
});

test.each([
  ['drone', /Add a drone/, 'Serial number'],
  ['certificate', /Add your pilot certificate/, /Certificate number/],
] as const)('the %s step opens its form', async (step, rowName, expectedField) => {
  await openProfile(buildAccount({ checklist: [{ step, isDone: false }] }));

  await pressButton(rowName);

  expect(screen.getByLabelText(expectedField)).toBeOnTheScreen();
});

test('the checklist submits the registration', async () => {
  await openProfile(
    buildAccount({
      operator: buildOperator({ status: 'draft' }),
      checklist: [{ step: 'submission', isDone: false }],
      availableActions: ['submitRegistration'],
    }),
  );

  await pressButton(/Submit for review/);
  await pressButton('Submit registration');

  expect(screen.getByText('Submitted')).toBeOnTheScreen();
});

test('a complete checklist is hidden', async () => {
  await openProfile();

  expect(screen.queryByText(/Before your/)).toBeNull();
});

test('an admin sees the number of invited pilots', async () => {
  await openProfile(
    buildAccount({ counts: { activeDrones: 3, activePilots: 4, invitedPilots: 1 } }),
  );

  expect(screen.getByText('1 invited')).toBeOnTheScreen();
});

test('an organization’s pilot has no Pilots row', async () => {
  await openProfile(buildOrgPilotAccount());

  expect(screen.getByText('My pilot details')).toBeOnTheScreen();
  expect(screen.queryByText('Pilots')).toBeNull();
});

test('accepting an invitation shows the organization', async () => {
  await openProfile(INVITED_ACCOUNT);

  await pressButton('Accept');

  expect(screen.getByText('Sample Films')).toBeOnTheScreen();
});

test('declining an invitation removes it', async () => {
  await openProfile(INVITED_ACCOUNT);

  await pressButton('Decline');
  await pressButton('Decline invitation');

  expect(screen.queryByText(/Sample Films/)).toBeNull();
});

test('an invitation that cannot be accepted says why', async () => {
  await openProfile(buildAccount({ invitations: INVITATIONS }));

  expect(screen.getByText(/one operator only/)).toBeOnTheScreen();
  expect(screen.queryByText('Accept')).toBeNull();
});

test('pilot mode gives an approver the pilot’s tabs', async () => {
  await openProfile(buildUnregisteredAccount({ user: { role: 'approver' } }));

  fireEvent.press(screen.getByText('Pilot mode'));
  await advanceClock();

  expect(screen.getByRole('tab', { name: 'Plans' })).toBeOnTheScreen();
});

test('returning to the tab refetches the account', async () => {
  const { api } = await openProfile(
    buildAccount({ operator: buildOperator({ status: 'submitted' }) }),
  );
  await openTab('Map');
  api.records.account = buildAccount();

  await openTab('Profile');

  expect(screen.getByText('Active')).toBeOnTheScreen();
});

test('a long document list shows its first six rows', async () => {
  await openProfile(buildAccount(), 8);

  expect(screen.getAllByText('Insurance')).toHaveLength(6);
});

test('"Show all" lists every document', async () => {
  await openProfile(buildAccount(), 8);

  await pressButton('Show all 8 documents');

  expect(screen.getAllByText('Insurance')).toHaveLength(8);
});

test('pull to refresh refetches the documents', async () => {
  const { api } = await openProfile();
  api.records.documents = [buildDocument({ expiresAt: '2028-03-03' })];

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceClock();

  expect(screen.getByText(/3 Mar 2028/)).toBeOnTheScreen();
});

test('an offline start shows the persisted profile', async () => {
  const { api, adapters } = await openProfile();

  await launchSignedIn(api, { fileStore: adapters.fileStore, deviceState: { isOnline: false } });
  await openTab('Profile');

  expect(screen.getByText('Sample Surveys')).toBeOnTheScreen();
  expect(screen.getByText(/Saved copy/)).toBeOnTheScreen();
});

test('Retry loads a profile that failed to load', async () => {
  const api = createStubApi();
  const fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  await launchSignedIn(api, { fetch });
  await openTab('Profile');
  fetch.mockImplementation(api.fetch);

  await pressButton('Retry');

  expect(screen.getByText('Sample Surveys')).toBeOnTheScreen();
});
