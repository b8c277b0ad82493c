import { screen } from '@testing-library/react-native';

import { buildAccount, buildPilot } from '../../../dev/fakes/accountFactory';
import { createStubApi, type StubApi } from '../../../dev/stub-api/stubApi';
import { launchSignedIn, TEST_NOW } from '../../../dev/testing/launchApp';
import { fillField, openTab, pressButton } from '../../../dev/testing/screenSteps';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

async function openPilots(stubApi: StubApi) {
  await launchSignedIn(stubApi);
  await openTab('Profile');
  await pressButton('Pilots');
}

async function invitePilot(email: string) {
  await pressButton('Invite a pilot');
  await fillField('Email address', email);
  await pressButton('Send invitation');
}

test('an active pilot shows their certificate number and expiry', async () => {
  const pilot = buildPilot({
    certNo: 'LUX-RP-1',
    certExpires: '2027-01-27',
    certStatus: 'expiringSoon',
    certDaysUntilExpiry: 18,
  });

  await openPilots(createStubApi({ pilots: [pilot] }));

  expect(screen.getByRole('button', { name: /Sample Pilot/ })).toHaveTextContent(
    /LUX-RP-1.*Expires 27 Jan 2027.*18 days/,
  );
});

test('an admin without other pilots is asked to invite some', async () => {
  await openPilots(createStubApi({ pilots: [buildAccount().pilot!] }));

  expect(screen.getByText('Build your team')).toBeOnTheScreen();
});

test('a sent invitation appears in the list', async () => {
  await openPilots(createStubApi());

  await invitePilot('invitee@example.org');

  expect(screen.getByRole('button', { name: /invitee@example.org/ })).toHaveTextContent(/Invited/);
});

test('a refused address stays in the form with the reason', async () => {
  const stubApi = createStubApi();
  stubApi.failNextRequest('POST', '/pilots', {
    status: 422,
    code: 'validationFailed',
    fieldErrors: [{ field: 'inviteEmail', code: 'invalidEmail' }],
  });
  await openPilots(stubApi);

  await invitePilot('invitee@');

  expect(screen.getByText(/Enter an email address like/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('invitee@');
});
