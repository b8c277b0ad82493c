import { buildPlan } from '../../../dev/fakes/planFactory';
import {
  addTakeOff,
  createRecordedFlight,
  resolveLegs,
  setLanding,
  sumFlightTimeMs,
} from './recordedFlight';

const PLAN = buildPlan({ start: '2027-01-09T10:00:00Z', end: '2027-01-09T12:00:00Z' });

function parseTime(time: string) {
  return Date.parse(`2027-01-09T${time}Z`);
}

test('ground time is not flight time', () => {
  const landedFlight = setLanding(createRecordedFlight(PLAN, 'first'), parseTime('10:20'));
  const flight = addTakeOff(landedFlight, 'second', parseTime('10:50'));

  expect(sumFlightTimeMs(resolveLegs(flight, parseTime('11:00')))).toBe(30 * 60_000);
});

test('a leg without a landing ends with its plan', () => {
  const legs = resolveLegs(createRecordedFlight(PLAN, 'first'), parseTime('18:00'));

  expect(legs).toMatchObject([{ endMs: parseTime('12:00') }]);
});

test('a landing after the end of the plan is kept', () => {
  const flight = setLanding(createRecordedFlight(PLAN, 'first'), parseTime('12:05'));

  expect(resolveLegs(flight, parseTime('18:00'))).toMatchObject([{ endMs: parseTime('12:05') }]);
});

test.each([
  ['10:30:50', '10:40:10', '10:30', '10:40'],
  ['10:30:10', '10:40:50', '10:30', '10:40'],
  ['10:30:10', '10:30:50', '10:30', '10:31'],
])('a leg from %s to %s resolves to %s–%s', (start, end, expectedStart, expectedEnd) => {
  const legs = [{ id: 'first', startMs: parseTime(start), endMs: parseTime(end) }];

  expect(resolveLegs({ plan: PLAN, legs }, parseTime('11:00'))).toMatchObject([
    { startMs: parseTime(expectedStart), endMs: parseTime(expectedEnd) },
  ]);
});

test('a leg that was extended to 1 min does not overlap the next one', () => {
  const landedFlight = setLanding(createRecordedFlight(PLAN, 'first'), parseTime('10:00:20'));
  const flight = addTakeOff(landedFlight, 'second', parseTime('10:00:40'));

  expect(resolveLegs(flight, parseTime('10:10'))).toMatchObject([
    { endMs: parseTime('10:01') },
    { startMs: parseTime('10:01') },
  ]);
});
