import type { Airspace } from '../../src/domain/airspace/airspace';
import { checkAirspace } from '../../src/domain/airspace/check';
import type { Area, Verdict } from '../../src/types/api';

export interface FeedCase {
  id: string;
  area: Area;
  maxHeightM: number;
  start: string;
  end: string;
  expectedVerdict: Verdict | null;
  includedSourceIds: string[];
  excludedSourceIds: string[];
}

export interface Outcome {
  verdict: Verdict | null;
  /** Of the zones that count. */
  sourceIds: string[];
}

export function runAppCheck(airspace: Airspace, feedCase: FeedCase): Outcome {
  const { verdict, matches } = checkAirspace(airspace, {
    area: feedCase.area,
    maxHeightM: feedCase.maxHeightM,
    startMs: Date.parse(feedCase.start),
    endMs: Date.parse(feedCase.end),
  });
  return { verdict, sourceIds: matches.map(({ zone }) => zone.sourceId) };
}

/** Returns one message for each expectation of `feedCase` that `outcome` does not meet. */
export function findMismatches(feedCase: FeedCase, { verdict, sourceIds }: Outcome): string[] {
  const { expectedVerdict, includedSourceIds, excludedSourceIds } = feedCase;
  const hasWrongVerdict = expectedVerdict !== null && verdict !== expectedVerdict;
  return [
    ...(hasWrongVerdict ? [`verdict=${verdict}, expectedVerdict=${expectedVerdict}`] : []),
    ...includedSourceIds
      .filter((sourceId) => !sourceIds.includes(sourceId))
      .map((sourceId) => `included sourceId=${sourceId} does not count`),
    ...excludedSourceIds
      .filter((sourceId) => sourceIds.includes(sourceId))
      .map((sourceId) => `excluded sourceId=${sourceId} counts`),
  ];
}
