import {
  buildActiveFlight,
  buildClearance,
  buildClearancePlan,
} from '../../../dev/fakes/clearanceFactory';
import { buildPlan } from '../../../dev/fakes/planFactory';
import { getPassStatus } from './passStatus';

const NOW_MS = Date.parse('2027-01-09T13:32:00Z');

test.each([
  ['2027-01-09T14:59:59Z', 'notYetValid'],
  ['2027-01-09T15:00:00Z', 'valid'],
  ['2027-01-09T16:30:00Z', 'ended'],
])('at %s, an approved plan from 15:00 to 16:30 is %s', (now, expectedStatus) => {
  expect(getPassStatus(buildPlan(), false, Date.parse(now))).toBe(expectedStatus);
});

test.each([
  ['submitted', 'notApproved'],
  ['rejected', 'notApproved'],
  ['cancelled', 'notApproved'],
  ['completed', 'ended'],
  ['active', 'valid'],
] as const)('a %s plan with a granted clearance is %s', (status, expectedStatus) => {
  expect(getPassStatus(buildActiveFlight({ status }), false, NOW_MS)).toBe(expectedStatus);
});

test.each(['pending', 'refused', 'expired', 'revoked'] as const)(
  'a %s clearance counts as missing',
  (status) => {
    const plan = buildClearancePlan({ clearance: buildClearance({ status }) });

    expect(getPassStatus(plan, false, NOW_MS)).toBe('clearanceMissing');
  },
);

test('a landing order overrides a granted clearance', () => {
  expect(getPassStatus(buildActiveFlight(), true, NOW_MS)).toBe('landingOrdered');
});
