import type { FeedReport, HeldRemovals, RejectedFeedRecord, Zone } from '../../src/types/api';

/** A healthy feed that was read at the current time. */
export function buildFeedReport(overrides: Partial<FeedReport> = {}): FeedReport {
  const now = new Date().toISOString();
  return {
    id: 'geozones',
    format: 'ed269',
    status: 'ok',
    alerts: [],
    lastSuccessAt: now,
    lastAttemptAt: now,
    lastError: null,
    zoneCount: 42,
    rejectedRecordCount: overrides.rejectedRecords?.length ?? 0,
    rejectedRecords: [],
    heldRemovals: null,
    ...overrides,
  };
}

export function buildRejectedRecord(
  overrides: Partial<RejectedFeedRecord> = {},
): RejectedFeedRecord {
  return {
    recordIndex: 6,
    sourceId: 'SAMPLE-7',
    reason: 'geometry: List should have at least 1 item',
    isPreviousVersionKept: true,
    isExpired: false,
    ...overrides,
  };
}

/** As on the server, the hold's `id` changes with its set of zones. */
export function buildFeedWithHold(heldZones: Zone[]): FeedReport {
  const heldRemovals: HeldRemovals = {
    id: heldZones.map(({ id }) => id).join(),
    heldSince: new Date().toISOString(),
    zones: heldZones.map(({ id, sourceId, name, restriction }) => ({
      id,
      sourceId,
      name,
      restriction,
    })),
  };
  return buildFeedReport({ status: 'needsAttention', alerts: ['heldRemovals'], heldRemovals });
}
