import { type FeedCase, findMismatches, type Outcome } from './feedCase';

const feedCase: FeedCase = {
  id: 'sample-1',
  area: { type: 'Circle', center: [6.13, 49.61], radiusM: 100 },
  maxHeightM: 50,
  start: '2026-06-15T10:00:00Z',
  end: '2026-06-15T11:00:00Z',
  expectedVerdict: 'prohibited',
  includedSourceIds: ['A'],
  excludedSourceIds: ['B'],
};

test.each<[Outcome, string[]]>([
  [{ verdict: 'prohibited', sourceIds: ['A', 'C'] }, []],
  [{ verdict: 'allowed', sourceIds: ['A'] }, ['verdict=allowed, expectedVerdict=prohibited']],
  [{ verdict: 'prohibited', sourceIds: [] }, ['included sourceId=A does not count']],
  [{ verdict: 'prohibited', sourceIds: ['A', 'B'] }, ['excluded sourceId=B counts']],
])('outcome %j has the mismatches %j', (outcome, expectedMismatches) => {
  expect(findMismatches(feedCase, outcome)).toEqual(expectedMismatches);
});

test('a case without expectedVerdict accepts any verdict', () => {
  const outcome: Outcome = { verdict: 'allowed', sourceIds: ['A'] };

  expect(findMismatches({ ...feedCase, expectedVerdict: null }, outcome)).toEqual([]);
});
