import { act } from '@testing-library/react-native';

import type { Position } from '../../src/types/geometry';
import { buildDrone, buildPilot } from '../fakes/accountFactory';
import type { StubRecords } from '../stub-api/records';
import { createStubApi } from '../stub-api/stubApi';
import { advanceClock, launchSignedIn } from './launchApp';
import { fillField, pressButton } from './screenSteps';

export const CENTER: Position = [6.13, 49.61];
export const DRONE = buildDrone({ name: 'Survey One' });
export const PILOT = buildPilot();

export async function openPlanForm(records: Partial<StubRecords> = {}) {
  const stubApi = createStubApi({ drones: [DRONE], pilots: [PILOT], ...records });
  const fakes = await launchSignedIn(stubApi);
  act(() => fakes.map.getProps().onLongPress(CENTER));
  await pressButton('Plan this flight');
  await advanceClock(500);
  await advanceClock();
  return { stubApi, ...fakes };
}

export async function submitForm() {
  await fillField('Purpose', 'Roof inspection');
  await pressButton('Submit');
}
