import { MAX_HEIGHT_M, MIN_HEIGHT_M } from '../../constants/limits';

const STEP_SIZE_M = 5;

/** With a stop at every metre, a thumb could not hit a zone's floor such as 50 m. */
export const HEIGHT_STEPS_M = Array.from(
  { length: MAX_HEIGHT_M },
  (_, index) => MIN_HEIGHT_M + index,
).filter((heightM) => heightM < STEP_SIZE_M || heightM % STEP_SIZE_M === 0);

/** `heightM` replaces the step below it, so the step count does not change during a drag. */
export function getHeightStepsM(heightM: number): number[] {
  const replacedIndex = HEIGHT_STEPS_M.findLastIndex((stepM) => stepM <= heightM);
  return HEIGHT_STEPS_M.map((stepM, index) => (index === replacedIndex ? heightM : stepM));
}
