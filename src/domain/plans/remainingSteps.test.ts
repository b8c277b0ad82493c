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
    expect(listRemainingSteps({ status, needsClearance, clearance: null })).toEqual(expectedSteps);
  },
);
