import { screen } from '@testing-library/react-native';

import {
  buildAccount,
  buildFormerOperator,
  buildOrgPilotAccount,
  buildUnregisteredAccount,
} from '../../../dev/fakes/accountFactory';
import { createStubApi, type StubApi } from '../../../dev/stub-api/stubApi';
import { launchSignedIn, TEST_NOW } from '../../../dev/testing/launchApp';
import { openTab, pressButton } from '../../../dev/testing/screenSteps';
import { SESSION_SECRET_KEY } from '../../services/session';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

async function openAccountDeletion(api: StubApi) {
  const fakes = await launchSignedIn(api);
  await openTab('Profile');
  await pressButton('Settings');
  await pressButton('Delete account');
  return fakes;
}

async function confirmDeletion() {
  await pressButton('Delete my account');
  await pressButton('Delete permanently');
}

test.each([
  ['an admin', 'Your pilots lose access', buildAccount()],
  ['a pilot', 'You leave your organization', buildOrgPilotAccount()],
  [
    'an approver',
    'You stop being an approver',
    buildUnregisteredAccount({ user: { role: 'approver' } }),
  ],
  [
    'a former pilot',
    'You lose your earlier flights',
    buildUnregisteredAccount({ formerOperators: [buildFormerOperator()] }),
  ],
])('%s is told "%s"', async (_, expectedText, account) => {
  await openAccountDeletion(createStubApi({ account }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [1095, '3 years'],
  [400, '400 days'],
])('a retention period of %i days reads "%s"', async (retentionDays, expectedText) => {
  await openAccountDeletion(createStubApi({ account: buildAccount({ retentionDays }) }));

  expect(screen.getByText(expectedText, { exact: false })).toBeOnTheScreen();
});

test('a confirmed deletion returns to the guest profile', async () => {
  await openAccountDeletion(createStubApi());

  await confirmDeletion();

  expect(screen.getByText('You’re a guest')).toBeOnTheScreen();
});

test('a failed deletion keeps the session and says why', async () => {
  const api = createStubApi();
  api.failNextRequest('DELETE', '/account', { status: 503, code: 'databaseUnavailable' });
  const { adapters } = await openAccountDeletion(api);

  await confirmDeletion();

  expect(screen.getByText(/unavailable right now/)).toBeOnTheScreen();
  expect(await adapters.secureStore.readSecret(SESSION_SECRET_KEY)).not.toBeNull();
});
