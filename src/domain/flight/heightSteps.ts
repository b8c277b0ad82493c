import { MAX_HEIGHT_M, MIN_HEIGHT_M } from '../../constants/limits';

const STEP_SIZE_M = 5;

/** With a stop at every metre, a thumb could not hit a zone's floor such as 50 m. */
export const HEIGHT_STEPS_M = Array.from(
  { length: MAX_HEIGHT_M },
  (_, index) => MIN_HEIGHT_M + index,
).filter((heightM) => heightM < STEP_SIZE_M || heightM % STEP_SIZE_M === 0);
