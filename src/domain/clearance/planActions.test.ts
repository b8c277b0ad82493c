import { buildClearance, buildClearancePlan } from '../../../dev/fakes/clearanceFactory';
import type { PlanDetail } from '../../types/api';
import { findClearanceOpeningMs, getLogAction } from './planActions';

const NOW_MS = Date.parse('2027-01-09T13:32:00Z');

test.each<[string, string | null, Partial<PlanDetail>]>([
  ['needs no clearance', 'land', { needsClearance: false }],
  ['is cleared', 'land', { clearance: buildClearance({ status: 'granted' }) }],
  ['awaits its clearance', null, { clearance: buildClearance({ status: 'pending' }) }],
  ['has not started', null, { needsClearance: false, start: '2027-01-09T13:33:00Z' }],
  ['belongs to another user', null, { needsClearance: false, availableActions: ['message'] }],
])('an approved plan that %s has the log action %s', (_name, expectedAction, overrides) => {
  expect(getLogAction(buildClearancePlan(overrides), NOW_MS)).toBe(expectedAction);
});

test.each<[string, number | null, Partial<PlanDetail>]>([
  ['opens later', NOW_MS + 60_000, { clearanceOpensAt: '2027-01-09T13:33:00Z' }],
  ['opens now', null, { clearanceOpensAt: '2027-01-09T13:32:00Z' }],
  [
    'belongs to a plan in review',
    null,
    { status: 'submitted', clearanceOpensAt: '2027-01-09T13:33:00Z' },
  ],
])('a request window that %s has the opening time %s', (_name, expectedMs, overrides) => {
  expect(findClearanceOpeningMs(buildClearancePlan(overrides), NOW_MS)).toBe(expectedMs);
});
