import { screen } from '@testing-library/react-native';

import { buildUnregisteredAccount } from '../../../dev/fakes/accountFactory';
import { advanceClock, TEST_NOW } from '../../../dev/testing/launchApp';
import { openPlanForm } from '../../../dev/testing/planFormSteps';
import { fillField, pressButton } from '../../../dev/testing/screenSteps';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

test('a user without an operator sees the registration blocker and no field error', async () => {
  await openPlanForm({ account: buildUnregisteredAccount() });

  await pressButton('Submit');

  expect(screen.getByText('Complete your operator registration')).toBeOnTheScreen();
  expect(screen.queryByText('This is required.')).toBeNull();
});

test('a blocker is refreshed on return from its fix', async () => {
  const { stubApi } = await openPlanForm({
    preflight: { submissionBlockers: ['insuranceExpired'], earliestStart: null, warnings: [] },
  });
  await pressButton(/Upload a valid policy/);
  stubApi.records.preflight = { submissionBlockers: [], earliestStart: null, warnings: [] };

  await pressButton('Close');

  expect(screen.getByText('New flight plan')).toBeOnTheScreen();
  expect(screen.queryByText('Upload a valid policy')).toBeNull();
});

test('the blocker of a registration in review saves a draft', async () => {
  const { stubApi } = await openPlanForm({
    preflight: { submissionBlockers: ['operatorPending'], earliestStart: null, warnings: [] },
  });

  await pressButton(/Your registration is still being reviewed/);
  await advanceClock();

  expect(stubApi.records.plans).toMatchObject([{ status: 'draft' }]);
});

describe('a registration that is started from the form', () => {
  beforeEach(async () => {
    await openPlanForm({ account: buildUnregisteredAccount() });
    await pressButton(/Register now/);
  });

  test('continues with the remaining steps once saved', async () => {
    await fillField('Legal name', 'Sample Pilot');
    await fillField('Operator number', 'LUX0sample00009k');

    await pressButton('Save and continue');

    expect(screen.getByRole('heading', { name: 'Your registration' })).toBeOnTheScreen();
  });

  test('opens no dialog once closed unsaved', async () => {
    await pressButton('Close');

    expect(screen.queryByText('Your registration')).toBeNull();
  });
});
