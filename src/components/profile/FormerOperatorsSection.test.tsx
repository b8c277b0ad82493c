import { screen } from '@testing-library/react-native';

import {
  buildAccount,
  buildFormerOperator,
  buildUnregisteredAccount,
} from '../../../dev/fakes/accountFactory';
import { createStubApi } from '../../../dev/stub-api/stubApi';
import { launchSignedIn, TEST_NOW } from '../../../dev/testing/launchApp';
import { openTab, pressButton } from '../../../dev/testing/screenSteps';
import type { Account } from '../../types/api';

const FORMER_OPERATOR = buildFormerOperator();

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

async function openProfile(account: Account) {
  const api = createStubApi({ account });
  const { sharing } = await launchSignedIn(api);
  await openTab('Profile');
  return { api, sharing };
}

test('the section is absent without a former operator', async () => {
  await openProfile(buildAccount());

  expect(screen.queryByText('Earlier flights')).not.toBeOnTheScreen();
});

test('a closed operator is listed beside the current one', async () => {
  await openProfile(buildAccount({ formerOperators: [buildFormerOperator({ legalName: null })] }));

  expect(screen.getByRole('button', { name: /Closed organization/ })).toHaveTextContent(
    /12 flights until 20 Nov 2026/,
  );
});

test('a user without an operator exports all flights of a former one', async () => {
  const { api, sharing } = await openProfile(
    buildUnregisteredAccount({ formerOperators: [FORMER_OPERATOR] }),
  );
  await pressButton(/Sample Films/);

  await pressButton('Share PDF');

  expect(api.requests.find(({ path }) => path === '/flight-logs/export')?.query).toMatchObject({
    formerOperatorId: FORMER_OPERATOR.id,
  });
  expect(sharing.sharedFiles).toMatchObject([{ name: 'flight-log.pdf' }]);
});
