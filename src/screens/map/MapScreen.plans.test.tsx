import { fireEvent, screen } from '@testing-library/react-native';

import { buildPlan } from '../../../dev/fakes/planFactory';
import { buildCountry } from '../../../dev/fakes/zoneFactory';
import { createStubApi } from '../../../dev/stub-api/stubApi';
import { advanceClock, launchSignedIn, TEST_NOW } from '../../../dev/testing/launchApp';
import { pressButton } from '../../../dev/testing/screenSteps';
import { COLORS } from '../../constants/theme';
import type { Area, PlanDetail } from '../../types/api';

const area: Area = { type: 'Circle', center: buildCountry().capital.position, radiusM: 300 };

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

async function openMap(plans: PlanDetail[]) {
  const { map } = await launchSignedIn(createStubApi({ plans }));
  await advanceClock();
  return map;
}

test('only an unfinished plan is drawn, in blue', async () => {
  const map = await openMap([buildPlan({ area }), buildPlan({ area, status: 'completed' })]);

  expect(map.getProps().polygons).toMatchObject([{ strokeColor: COLORS.plan }]);
});

test('the layer switch hides the plans', async () => {
  const map = await openMap([buildPlan({ area })]);
  await pressButton('Layers');

  fireEvent.press(screen.getByRole('switch', { name: 'My plans' }));

  expect(map.getProps().polygons).toEqual([]);
});

test('a pin opens its plan', async () => {
  await openMap([buildPlan({ area, purpose: 'Facade survey', reference: '7K4-Q2M' })]);

  await pressButton('Your plan: Facade survey');

  expect(screen.getByText('7K4-Q2M')).toBeOnTheScreen();
});

test('plans at one site share a pin that lists them', async () => {
  await openMap([
    buildPlan({ area }),
    buildPlan({ area, purpose: 'Roof inspection', reference: '9XT-4BD' }),
  ]);

  await pressButton('2 of your plans');
  await pressButton('Roof inspection');

  expect(screen.getByText('9XT-4BD')).toBeOnTheScreen();
});
