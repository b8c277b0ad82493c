import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { ZoneDelta } from '../../types/api';

const MAX_DATA_AGE_MS = 6 * millisecondsInHour;

/** A sync older than this, as after time in the background, no longer makes the map live. */
const MAX_SYNC_AGE_MS = 3 * millisecondsInMinute;

export type ConnectionStatus = 'live' | 'updating' | 'offline' | 'unreachable';
export type DataDefect = 'missing' | 'tooOld' | NonNullable<ZoneDelta['feedDefect']>;

export interface Freshness {
  connection: ConnectionStatus;
  defect: DataDefect | null;
  dataAsOfMs: number | null;
  /** True when a verdict must carry the "may be outdated" warning. */
  mayBeOutdated: boolean;
}

interface FreshnessInput {
  dataAsOf: string | null;
  feedDefect: ZoneDelta['feedDefect'];
  isConnected: boolean;
  hasSyncFailed: boolean;
  lastSyncMs: number;
  nowMs: number;
}

function getConnectionStatus(input: FreshnessInput): ConnectionStatus {
  if (!input.isConnected) return 'offline';
  if (input.hasSyncFailed) return 'unreachable';
  return input.nowMs - input.lastSyncMs > MAX_SYNC_AGE_MS ? 'updating' : 'live';
}

function findDataDefect({ dataAsOf, feedDefect, nowMs }: FreshnessInput): DataDefect | null {
  if (dataAsOf === null) return 'missing';
  if (nowMs - Date.parse(dataAsOf) > MAX_DATA_AGE_MS) return 'tooOld';
  return feedDefect;
}

export function getFreshness(input: FreshnessInput): Freshness {
  const connection = getConnectionStatus(input);
  const defect = findDataDefect(input);

  return {
    connection,
    defect,
    dataAsOfMs: input.dataAsOf === null ? null : Date.parse(input.dataAsOf),
    mayBeOutdated: connection !== 'live' || defect !== null,
  };
}
