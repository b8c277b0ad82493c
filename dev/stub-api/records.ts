import type {
  Account,
  CheckResponse,
  Country,
  Document,
  Drone,
  FeedReport,
  FlightLog,
  Message,
  Notification,
  OperatorDetail,
  Pilot,
  PlanDetail,
  PlanReview,
  Preflight,
  Site,
  TemporaryZone,
  TemporaryZoneImpact,
  ZoneDelta,
} from '../../src/types/api';
import { buildAccount } from '../fakes/accountFactory';
import { buildFeedReport } from '../fakes/feedFactory';
import { buildCountry } from '../fakes/zoneFactory';
import type { CaughtMail } from '../mail-catcher/inboxClient';

/** What one user sees. A test may replace any field between requests. */
export interface StubRecords {
  country: Country;
  zoneDelta: ZoneDelta;
  checkResponse: CheckResponse;
  account: Account;
  documents: Document[];
  fileByDocumentId: Record<string, Blob>;
  drones: Drone[];
  sites: Site[];
  /** GET /pilots lists only these; the other pilot routes also find `account.pilot`. */
  pilots: Pilot[];
  /** The registrations that an approver sees. */
  operators: OperatorDetail[];
  /** The user's own plans. */
  plans: PlanDetail[];
  preflight: Preflight;
  /** The plans that an approver sees. The queue lists the submitted ones in this order. */
  planReviews: PlanReview[];
  feeds: FeedReport[];
  temporaryZones: TemporaryZone[];
  temporaryZoneImpact: TemporaryZoneImpact;
  /** Of all plans. They are served by `sentAt`, newest first, as are `notifications`. */
  messages: Message[];
  notifications: Notification[];
  flightLogs: FlightLog[];
  mails: CaughtMail[];
}

export class NotFoundError extends Error {}

export function buildZoneDelta(overrides: Partial<ZoneDelta> = {}): ZoneDelta {
  return {
    cursor: 'first',
    reset: true,
    zones: [],
    removedIds: [],
    dataAsOf: new Date().toISOString(),
    feedDefect: null,
    ...overrides,
  };
}

export function buildRecords(overrides: Partial<StubRecords>): StubRecords {
  return {
    country: buildCountry(),
    zoneDelta: buildZoneDelta(),
    checkResponse: {
      verdict: null,
      unavailableReason: 'noZoneData',
      zones: [],
      atsCoordination: false,
      needsClearance: false,
      dataAsOf: null,
      isDataStale: true,
    },
    account: buildAccount(),
    documents: [],
    fileByDocumentId: {},
    drones: [],
    sites: [],
    pilots: [],
    operators: [],
    plans: [],
    preflight: { submissionBlockers: [], earliestStart: null, warnings: [] },
    planReviews: [],
    feeds: [buildFeedReport()],
    temporaryZones: [],
    temporaryZoneImpact: { planCount: 0, flightCount: 0 },
    messages: [],
    notifications: [],
    flightLogs: [],
    mails: [],
    ...overrides,
  };
}

export function getRecord<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new NotFoundError(`no record has id=${id}`);
  return item;
}

/** Returns a new array, so that a request never changes a fixture that tests share. */
export function upsertRecord<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  if (!items.some(({ id }) => id === item.id)) return [...items, item];
  return items.map((existing) => (existing.id === item.id ? item : existing));
}
