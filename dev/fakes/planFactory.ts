/** The default times agree with `TEST_NOW`, 9 January 2027 at 13:32 UTC. */
import type {
  Message,
  Notification,
  PlanAction,
  PlanDetail,
  PlanEvent,
  PlanReview,
  PlanStatus,
} from '../../src/types/api';
import {
  buildDocument,
  buildDrone,
  buildOperator,
  buildPilot,
  buildUser,
  createRecordId,
} from './accountFactory';

const SUBMITTED_AT = '2027-01-08T08:12:00Z';

export const OWNER_ACTIONS_BY_STATUS: Record<PlanStatus, PlanAction[]> = {
  draft: ['edit', 'submit', 'cancel'],
  submitted: ['cancel', 'message'],
  approved: ['cancel', 'message'],
  rejected: ['message'],
  cancelled: ['message'],
  active: ['message', 'logFlight'],
  completed: ['message', 'logFlight'],
};

/** The owner's submission. */
export function buildPlanEvent(overrides: Partial<PlanEvent> = {}): PlanEvent {
  return {
    version: 2,
    fromStatus: 'draft',
    toStatus: 'submitted',
    actor: 'owner',
    reason: null,
    note: null,
    occurredAt: SUBMITTED_AT,
    ...overrides,
  };
}

const LAST_EVENT_BY_STATUS: Record<Exclude<PlanStatus, 'draft'>, Partial<PlanEvent>> = {
  submitted: { fromStatus: 'draft', actor: 'owner', version: 2 },
  approved: { fromStatus: 'submitted', actor: 'authority', version: 3 },
  rejected: { fromStatus: 'submitted', actor: 'authority', version: 3 },
  cancelled: { fromStatus: 'submitted', actor: 'owner', version: 3 },
  active: { fromStatus: 'approved', actor: 'system', version: 4 },
  completed: { fromStatus: 'active', actor: 'system', version: 5 },
};

function buildHistory(status: PlanStatus): PlanEvent[] {
  if (status === 'draft') return [];
  const event = buildPlanEvent({ ...LAST_EVENT_BY_STATUS[status], toStatus: status });
  return [...buildHistory(event.fromStatus), event];
}

/**
 * An approved plan from 16:00 to 17:30 local time with a unique `id`, as its owner sees it. The
 * default `events`, `version` and `availableActions` follow `status`.
 */
export function buildPlan(overrides: Partial<PlanDetail> = {}): PlanDetail {
  const status = overrides.status ?? 'approved';
  const events = buildHistory(status);
  const drone = buildDrone();
  const { id: pilotId, certNo, certExpires } = buildPilot();
  return {
    id: createRecordId(),
    operatorId: buildOperator().id,
    reference: '7K4-Q2M',
    version: events.length + 1,
    status,
    statusReason: null,
    area: { type: 'Circle', center: [6.095, 49.645], radiusM: 300 },
    maxHeightM: 80,
    start: '2027-01-09T15:00:00Z',
    end: '2027-01-09T16:30:00Z',
    category: 'open',
    purpose: 'Facade survey',
    notes: '',
    droneId: drone.id,
    pilotId,
    drone,
    pilot: { name: 'Sample Pilot', certNo, certExpires },
    operatorName: buildOperator().legalName,
    operatorRegistrationNo: buildOperator().registrationNo,
    verdict: status === 'draft' ? null : 'approvalRequired',
    atsCoordination: false,
    needsClearance: false,
    zones: [],
    conditions: null,
    rejectReason: null,
    createdAt: SUBMITTED_AT,
    submittedAt: status === 'draft' ? null : SUBMITTED_AT,
    updatedAt: SUBMITTED_AT,
    unreadMessageCount: 0,
    isAwaitingReply: false,
    lastMessage: null,
    clearance: null,
    clearanceOpensAt: null,
    landingOrder: null,
    landingOrders: overrides.landingOrder ? [overrides.landingOrder] : [],
    logCount: 0,
    availableActions: OWNER_ACTIONS_BY_STATUS[status],
    events,
    submissionBlockers: [],
    reviewerId: null,
    serverTime: '2027-01-09T13:32:00Z',
    ...overrides,
  };
}

type ReviewOverrides = Partial<Omit<PlanReview, 'plan'>> & { plan?: Partial<PlanDetail> };

/** A submitted plan that the approver can decide. */
export function buildPlanReview(overrides: ReviewOverrides = {}): PlanReview {
  const pilot = buildPilot();
  return {
    operator: buildOperator(),
    pilot: { ...pilot, email: pilot.inviteEmail },
    documents: [buildDocument({ availableActions: [] })],
    overlappingPlans: [],
    isOwnOperator: false,
    ...overrides,
    plan: buildPlan({
      status: 'submitted',
      availableActions: ['message', 'approve', 'reject'],
      ...overrides.plan,
    }),
  };
}

/** An unread message from the authority, or from the default user if `isOwn` is set. */
export function buildMessage(overrides: Partial<Message> = {}): Message {
  const isOwn = overrides.isOwn ?? false;
  return {
    id: createRecordId(),
    planId: createRecordId(),
    senderId: isOwn ? buildUser().id : createRecordId(),
    senderName: isOwn ? 'Sample Admin' : null,
    isFromAuthority: !isOwn,
    isOwn,
    body: 'Can you stay below 80 m?',
    sentAt: '2027-01-09T09:40:00Z',
    readAt: null,
    ...overrides,
  };
}

/** An unread notification of an approval, with a unique `id`. */
export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: createRecordId(),
    userId: buildUser().id,
    kind: 'planStatus',
    category: 'approval',
    targetType: 'plan',
    targetId: createRecordId(),
    title: 'Plan approved',
    body: 'Facade survey is approved.',
    sentAt: '2027-01-09T09:40:00Z',
    read: false,
    ...overrides,
  };
}
