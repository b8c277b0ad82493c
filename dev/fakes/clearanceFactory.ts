/** The default times agree with `TEST_NOW`, 9 January 2027 at 13:32 UTC. */
import type { Clearance, LandingOrder, PlanDetail } from '../../src/types/api';
import { createRecordId } from './accountFactory';
import { buildPlan } from './planFactory';

const PLAN_START = '2027-01-09T13:15:00Z';
const PLAN_END = '2027-01-09T14:45:00Z';
const REQUESTED_AT = '2027-01-09T13:30:00Z';

/** A pending request with 8 min left. With `status: 'granted'`, it is valid at `TEST_NOW`. */
export function buildClearance(overrides: Partial<Clearance> = {}): Clearance {
  const isGranted = overrides.status === 'granted';
  return {
    id: createRecordId(),
    planId: createRecordId(),
    requestedAt: REQUESTED_AT,
    lat: 49.645,
    lng: 6.095,
    status: 'pending',
    expiresAt: '2027-01-09T13:40:00Z',
    decidedAt: isGranted || overrides.status === 'refused' ? REQUESTED_AT : null,
    validFrom: isGranted ? REQUESTED_AT : null,
    validUntil: isGranted ? PLAN_END : null,
    revokedAt: overrides.status === 'revoked' ? REQUESTED_AT : null,
    reason: null,
    ...overrides,
  };
}

/** An approver's order that the pilot has not acknowledged. */
export function buildLandingOrder(overrides: Partial<LandingOrder> = {}): LandingOrder {
  return {
    id: createRecordId(),
    planId: createRecordId(),
    cause: 'authority',
    reason: 'A rescue helicopter is on its way.',
    zones: [],
    issuedAt: '2027-01-09T13:31:00Z',
    acknowledgedAt: null,
    ...overrides,
  };
}

/** An approved plan from 14:15 to 15:45 local time whose pilot can request a clearance. */
export function buildClearancePlan(overrides: Partial<PlanDetail> = {}): PlanDetail {
  return buildPlan({
    start: PLAN_START,
    end: PLAN_END,
    needsClearance: true,
    clearanceOpensAt: '2027-01-09T13:00:00Z',
    availableActions: ['cancel', 'message', 'requestClearance'],
    ...overrides,
  });
}

/** The plan of `buildClearancePlan` after its clearance was granted. */
export function buildActiveFlight(overrides: Partial<PlanDetail> = {}): PlanDetail {
  return buildClearancePlan({
    status: 'active',
    clearance: buildClearance({ status: 'granted' }),
    availableActions: ['message', 'logFlight'],
    ...overrides,
  });
}
