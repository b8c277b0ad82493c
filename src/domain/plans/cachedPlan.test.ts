import { buildActiveFlight, buildClearance } from '../../../dev/fakes/clearanceFactory';
import { reconcilePlanDetail } from './cachedPlan';

const DETAIL = buildActiveFlight({ version: 3 });

test('a newer listed plan replaces the fields of the detail', () => {
  const listedPlan = { ...DETAIL, version: 4, status: 'submitted' as const };

  expect(reconcilePlanDetail(DETAIL, listedPlan).status).toBe('submitted');
});

test.each([
  ['is no longer listed', undefined],
  ['is listed with an older version', { ...DETAIL, version: 2 }],
  ['is listed with a reused version', { ...DETAIL, updatedAt: '2027-01-09T13:31:45Z' }],
  [
    'is listed with another clearance',
    { ...DETAIL, clearance: buildClearance({ status: 'revoked' }) },
  ],
])('a plan that %s is outdated', (_change, listedPlan) => {
  expect(reconcilePlanDetail(DETAIL, listedPlan).isOutdated).toBe(true);
});

test('an equal listed plan changes nothing', () => {
  expect(reconcilePlanDetail(DETAIL, { ...DETAIL })).toBe(DETAIL);
});
