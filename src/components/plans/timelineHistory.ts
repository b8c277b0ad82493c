import type { TFunction } from 'i18next';

import type { LandingOrder, PlanDetail, PlanEvent } from '../../types/api';
import { getLandingOrderSummary } from '../clearance/landingOrderSummary';
import type { Tone } from '../ui/tones';
import type { ZoneNameFormatter } from '../zones/useZoneNameFormatter';
import type { TimelineEntry } from './TimelineRow';

type HistoryEntry = Pick<TimelineEntry, 'title' | 'detail' | 'tone'> & { timeMs: number };

const CLEARANCE_TONES = {
  clearanceRequested: 'accent',
  clearanceGranted: 'allowed',
  clearanceRefused: 'prohibited',
  clearanceExpired: 'approvalRequired',
  clearanceRevoked: 'prohibited',
} as const;

type ClearanceEvent = [
  name: keyof typeof CLEARANCE_TONES,
  occurredAt: string | null,
  detail?: string | null,
];

function isReturnToReview({ fromStatus, toStatus }: PlanEvent): boolean {
  return toStatus === 'submitted' && fromStatus !== 'draft';
}

function getEventTitle(event: PlanEvent, t: TFunction): string {
  const { actor, note, toStatus } = event;
  if (isReturnToReview(event)) return t('plans.events.returnedToReview');
  if (toStatus === 'approved' && note) return t('plans.events.approvedWithConditions');
  if (actor === 'system' && (toStatus === 'approved' || toStatus === 'rejected')) {
    return t(`plans.events.automatic.${toStatus}`);
  }
  return t(toStatus === 'submitted' ? 'plans.events.submitted' : `plans.statuses.${toStatus}`);
}

function getEventTone(event: PlanEvent): Tone {
  if (isReturnToReview(event)) return 'approvalRequired';
  if (event.toStatus === 'rejected') return 'prohibited';
  return event.toStatus === 'cancelled' ? 'textSecondary' : 'allowed';
}

function createEventEntry(event: PlanEvent, t: TFunction): HistoryEntry {
  return {
    title: getEventTitle(event, t),
    detail: event.reason && t(`plans.reasons.${event.reason}.summary`),
    tone: getEventTone(event),
    timeMs: Date.parse(event.occurredAt),
  };
}

function listClearanceEntries(
  { clearance, landingOrder }: PlanDetail,
  t: TFunction,
): HistoryEntry[] {
  if (!clearance) return [];
  const { decidedAt, expiresAt, reason, requestedAt, revokedAt, status } = clearance;
  const events: ClearanceEvent[] = [
    ['clearanceRequested', requestedAt],
    status === 'refused'
      ? ['clearanceRefused', decidedAt, reason]
      : ['clearanceGranted', decidedAt],
    ['clearanceExpired', status === 'expired' ? expiresAt : null],
    // The entry of the landing order that revoked the clearance has the same reason.
    ['clearanceRevoked', revokedAt, landingOrder ? null : reason],
  ];
  return events.flatMap(([name, occurredAt, detail]) => {
    if (!occurredAt) return [];
    const title = t(`plans.events.${name}`);
    return { title, detail, tone: CLEARANCE_TONES[name], timeMs: Date.parse(occurredAt) };
  });
}

function listLandingOrderEntries(
  order: LandingOrder,
  t: TFunction,
  formatZoneName: ZoneNameFormatter,
): HistoryEntry[] {
  const orderEntry: HistoryEntry = {
    title: t('plans.events.landingOrdered'),
    detail: getLandingOrderSummary(order, formatZoneName),
    tone: 'prohibited',
    timeMs: Date.parse(order.issuedAt),
  };
  if (order.acknowledgedAt === null) return [orderEntry];
  const timeMs = Date.parse(order.acknowledgedAt);
  return [
    orderEntry,
    { title: t('plans.events.landingAcknowledged'), tone: 'textSecondary', timeMs },
  ];
}

/** The status changes, the latest clearance and the landing orders, oldest first. */
export function listHistoryEntries(
  plan: PlanDetail,
  t: TFunction,
  formatZoneName: ZoneNameFormatter,
): HistoryEntry[] {
  // The sort is stable, so a grant precedes the activation that it causes.
  return [
    ...listClearanceEntries(plan, t),
    ...plan.events.map((event) => createEventEntry(event, t)),
    ...plan.landingOrders.flatMap((order) => listLandingOrderEntries(order, t, formatZoneName)),
  ].sort((a, b) => a.timeMs - b.timeMs);
}
