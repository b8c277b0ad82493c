import { fireEvent, screen } from '@testing-library/react-native';

import { buildOrgPilotAccount } from '../../../dev/fakes/accountFactory';
import { createStubApi, type StubApi } from '../../../dev/stub-api/stubApi';
import { launchSignedIn, TEST_NOW } from '../../../dev/testing/launchApp';
import { fillField, openTab, pressButton } from '../../../dev/testing/screenSteps';

const ACCOUNT = buildOrgPilotAccount();

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

async function openOwnPilotForm(stubApi: StubApi) {
  await launchSignedIn(stubApi);
  await openTab('Profile');
  await pressButton(/My pilot details/);
}

test('a pilot saves their own certificate from Profile', async () => {
  const stubApi = createStubApi({ account: ACCOUNT, pilots: [ACCOUNT.pilot!] });
  await openOwnPilotForm(stubApi);

  await fillField('Certificate number', 'LUX-RP-2');
  await pressButton(/Certificate expiry/);
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(2031, 4, 20));
  await pressButton('Save');

  expect(stubApi.records.account.pilot).toMatchObject({
    certNo: 'LUX-RP-2',
    certExpires: '2031-05-20',
  });
});

test('an expiry date without a certificate number is refused', async () => {
  await openOwnPilotForm(createStubApi({ account: ACCOUNT, pilots: [ACCOUNT.pilot!] }));
  await fillField('Certificate number', '');

  await pressButton('Save');

  expect(screen.getByText('This is required.')).toBeOnTheScreen();
});

test('a record that no longer exists shows an error instead of the form', async () => {
  await openOwnPilotForm(createStubApi({ account: ACCOUNT, pilots: [] }));

  expect(screen.getByText('This is no longer available.')).toBeOnTheScreen();
});
