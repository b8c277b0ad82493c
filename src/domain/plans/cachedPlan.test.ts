import {
  buildActiveFlight,
  buildClearance,
  buildLandingOrder,
} from '../../../dev/fakes/clearanceFactory';
import { applyChangeNotice, isPlanOutdated, reconcilePlanDetail } from './cachedPlan';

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

test.each([
  ['is equal', false, {}],
  ['has become active', false, { status: 'active', version: 4 }],
  ['predates the approval', false, { status: 'submitted', version: 2 }],
  ['is outdated', true, { isOutdated: true }],
  ['is active and outdated', true, { status: 'active', version: 4, isOutdated: true }],
  ['has been rejected', true, { status: 'rejected', version: 4 }],
  ['has a landing order', true, { landingOrder: buildLandingOrder() }],
] as const)('an approved plan whose detail %s is outdated: %s', (_state, expected, changes) => {
  const plan = { ...DETAIL, status: 'approved' as const };

  expect(isPlanOutdated(plan, { ...plan, ...changes })).toBe(expected);
});

describe('a plan fetched at 13:32:00', () => {
  test.each(['2027-01-09T13:32:01Z', undefined])(
    'is outdated by a notice with sentAt=%s',
    (sentAt) => {
      expect(applyChangeNotice(DETAIL, sentAt).isOutdated).toBe(true);
    },
  );

  test('is unchanged by an earlier notice', () => {
    expect(applyChangeNotice(DETAIL, '2027-01-09T13:31:59Z')).toBe(DETAIL);
  });
});

test('a notice leaves a plan that awaits its clearance unchanged', () => {
  const detail = { ...DETAIL, clearance: buildClearance({ status: 'pending' }) };

  expect(applyChangeNotice(detail, undefined)).toBe(detail);
});
