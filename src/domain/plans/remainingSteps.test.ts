import { buildActiveFlight, buildLandingOrder } from '../../../dev/fakes/clearanceFactory';
import { listRemainingSteps } from './remainingSteps';

test.each([
  ['submitted', true, ['decision', 'clearance', 'flight']],
  ['approved', true, ['clearance', 'flight']],
  ['approved', false, ['flight']],
  ['active', true, ['landing']],
  ['rejected', true, []],
] as const)(
  'status=%s with needsClearance=%s leaves %j',
  (status, needsClearance, expectedSteps) => {
    expect(
      listRemainingSteps({ status, needsClearance, clearance: null, landingOrder: null }),
    ).toEqual(expectedSteps);
  },
);

test('a flight with a landing order has no remaining step', () => {
  expect(listRemainingSteps(buildActiveFlight({ landingOrder: buildLandingOrder() }))).toEqual([]);
});
