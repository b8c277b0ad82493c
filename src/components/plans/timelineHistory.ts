import type { TFunction } from 'i18next';

import type {
  Clearance,
  ClearanceStatus,
  LandingOrder,
  PlanDetail,
  PlanEvent,
} from '../../types/api';
import { getLandingOrderSummary } from '../clearance/landingOrderSummary';
import type { Tone } from '../ui/tones';
import type { ZoneNameFormatter } from '../zones/useZoneNameFormatter';
import type { TimelineEntry } from './TimelineRow';

type HistoryEntry = Pick<TimelineEntry, 'title' | 'detail' | 'tone'> & { timeMs: number };

const CLEARANCE_TONES: Record<ClearanceStatus, Tone> = {
  pending: 'accent',
  granted: 'allowed',
  refused: 'prohibited',
  expired: 'approvalRequired',
  revoked: 'prohibited',
};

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

function createClearanceEntry(
  { status, reason, requestedAt }: Clearance,
  t: TFunction,
): HistoryEntry {
  const outcome = status === 'pending' ? null : t(`clearance.phases.${status}.title`);
  return {
    title: t('plans.events.clearanceRequested'),
    detail: [outcome, reason].filter(Boolean).join(' · '),
    tone: CLEARANCE_TONES[status],
    timeMs: Date.parse(requestedAt),
  };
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

/** The status changes, the latest clearance and the latest landing order, oldest first. */
export function listHistoryEntries(
  { events, clearance, landingOrder }: PlanDetail,
  t: TFunction,
  formatZoneName: ZoneNameFormatter,
): HistoryEntry[] {
  return [
    ...events.map((event) => createEventEntry(event, t)),
    ...(clearance ? [createClearanceEntry(clearance, t)] : []),
    ...(landingOrder ? listLandingOrderEntries(landingOrder, t, formatZoneName) : []),
  ].sort((a, b) => a.timeMs - b.timeMs);
}
