import { buildClearance, buildClearancePlan } from '../../../dev/fakes/clearanceFactory';
import type { PlanDetail } from '../../types/api';
import { getLogAction } from './planActions';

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
