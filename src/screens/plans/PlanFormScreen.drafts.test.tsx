import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildPlan } from '../../../dev/fakes/planFactory';
import { createStubApi } from '../../../dev/stub-api/stubApi';
import { advanceClock, launchSignedIn, TEST_NOW } from '../../../dev/testing/launchApp';
import { DRONE, openPlanForm, PILOT, submitForm } from '../../../dev/testing/planFormSteps';
import { openTab, pressButton } from '../../../dev/testing/screenSteps';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

test('a draft whose delivery failed is sent again after the interval', async () => {
  const { stubApi } = await openPlanForm();
  stubApi.failNextRequest('PUT', '/plans/{id}', 'network');
  await pressButton('Save draft');

  await advanceClock(31_000);

  expect(stubApi.records.plans).toMatchObject([{ status: 'draft' }]);
});

test('a rejected draft opens with the error beside its field', async () => {
  const { stubApi } = await openPlanForm();
  stubApi.failNextRequest('PUT', '/plans/{id}', {
    status: 422,
    code: 'validationFailed',
    fieldErrors: [{ field: 'purpose', code: 'invalidCharacters' }],
  });
  await pressButton('Save draft');
  await advanceClock();

  await pressButton(/Not sent/);

  expect(screen.getByText(/contains a hidden character/)).toBeOnTheScreen();
});

test('the sign-out dialog warns about an unsent draft', async () => {
  const { device } = await openPlanForm();
  act(() => device.setState({ isOnline: false }));
  await pressButton('Save draft');

  await openTab('Profile');
  await pressButton('Settings');
  await pressButton('Sign out');

  expect(screen.getByText('1 item has not been sent')).toBeOnTheScreen();
});

test('a draft begun from My plans is shown under Pending once saved', async () => {
  await launchSignedIn(createStubApi({ drones: [DRONE], pilots: [PILOT], plans: [buildPlan()] }));
  await openTab('Plans');
  await pressButton('New flight plan');

  await pressButton('Save draft');

  expect(screen.getByRole('radio', { name: /Pending/ })).toBeChecked();
});

test('a draft from the server is submitted under its own id', async () => {
  const draft = buildPlan({
    status: 'draft',
    purpose: 'Mast inspection',
    droneId: DRONE.id,
    pilotId: PILOT.id,
    availableActions: ['edit', 'submit'],
  });
  const stubApi = createStubApi({ drones: [DRONE], pilots: [PILOT], plans: [draft] });
  await launchSignedIn(stubApi);
  await openTab('Plans');
  fireEvent.press(screen.getByRole('radio', { name: /Pending/ }));
  await pressButton(/Mast inspection/);

  await pressButton('Edit and submit');
  await submitForm();

  expect(stubApi.records.plans).toMatchObject([{ id: draft.id, purpose: 'Roof inspection' }]);
});

test('the Pending tab shows no empty state beside an unsent draft', async () => {
  const { device } = await openPlanForm();
  act(() => device.setState({ isOnline: false }));

  await pressButton('Save draft');

  expect(screen.getByText('1 draft saved on this phone')).toBeOnTheScreen();
  expect(screen.queryByText('Nothing waiting')).toBeNull();
});
