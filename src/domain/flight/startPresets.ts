import { addDays, addHours, setHours, startOfDay } from 'date-fns';

const MORNING_HOUR = 9;
const EVENING_HOUR = 19;

interface StartPreset {
  name: 'now' | 'inTwoHours' | 'tonight' | 'tomorrow';
  timeMs: number;
}

/** The start times that one tap selects, earliest first and no two the same. */
export function listStartPresets(nowMs: number): StartPreset[] {
  const inTwoHoursMs = addHours(nowMs, 2).getTime();
  const eveningMs = setHours(startOfDay(nowMs), EVENING_HOUR).getTime();
  const presets: StartPreset[] = [
    { name: 'now', timeMs: nowMs },
    { name: 'inTwoHours', timeMs: inTwoHoursMs },
    { name: 'tomorrow', timeMs: setHours(startOfDay(addDays(nowMs, 1)), MORNING_HOUR).getTime() },
  ];

  if (eveningMs > nowMs && eveningMs !== inTwoHoursMs) {
    presets.push({ name: 'tonight', timeMs: eveningMs });
  }
  return presets.sort((first, second) => first.timeMs - second.timeMs);
}
