import { fireEvent, screen } from '@testing-library/react-native';

import { buildUnregisteredAccount } from '../../../dev/fakes/accountFactory';
import { createStubApi, type StubApi } from '../../../dev/stub-api/stubApi';
import { launchSignedIn, TEST_NOW } from '../../../dev/testing/launchApp';
import { fillField, openTab, pressButton } from '../../../dev/testing/screenSteps';

let api: StubApi;

beforeEach(async () => {
  jest.useFakeTimers({ now: TEST_NOW });
  api = createStubApi({ account: buildUnregisteredAccount() });
  await launchSignedIn(api);
  await openTab('Profile');
  await pressButton('Register as an operator');
  await fillField('Legal name', 'Sample Pilot');
  await fillField('Operator number', 'FIN87astrdge12k8');
});

test('the defaults are an individual in the deployment’s country', async () => {
  await pressButton('Save and continue');

  expect(screen.getByText(`Individual · ${api.records.country.code}`)).toBeOnTheScreen();
});

test('a country is chosen by its name', async () => {
  await pressButton(/^Country of registration/);
  await fillField('Search countries', 'finl');
  fireEvent.press(screen.getByText('Finland'));

  await pressButton('Save and continue');

  expect(api.records.account.operator?.country).toBe('FI');
});

test('a blank name is refused without a request', async () => {
  await fillField('Legal name', '  ');

  await pressButton('Save and continue');

  expect(screen.getByText('This is required.')).toBeOnTheScreen();
  expect(api.records.account.operator).toBeNull();
});

test('a field error from the server is shown', async () => {
  api.failNextRequest('PUT', '/operator', {
    status: 422,
    code: 'validationFailed',
    fieldErrors: [{ field: 'registrationNo', code: 'invalidChecksum' }],
  });

  await pressButton('Save and continue');

  expect(screen.getByText(/secret characters don’t match/)).toBeOnTheScreen();
});

test('Retry sends the same id and values', async () => {
  api.failNextRequest('PUT', '/operator', 'network');
  await pressButton('Save and continue');

  await pressButton('Retry');

  const bodies = api.requests.filter(({ path }) => path === '/operator').map(({ body }) => body);
  expect(bodies).toEqual([expect.objectContaining({ id: expect.any(String) }), bodies[0]]);
});

test('"Keep editing" keeps the input', async () => {
  await pressButton('Close');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Legal name')).toHaveDisplayValue('Sample Pilot');
});

test('"Discard" closes the form', async () => {
  await pressButton('Close');

  await pressButton('Discard');

  expect(screen.getByText('Welcome to Clearway')).toBeOnTheScreen();
});
