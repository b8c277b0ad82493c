import type { Clearance, ClearanceStatus, Plan } from '../../types/api';
import { findPositionBlocker, type MeasuredPosition, type PositionBlocker } from './position';

type RequestPhase = 'notRequested' | 'refused' | 'expired' | 'revoked';

export type RequestBlocker =
  | PositionBlocker
  | { type: 'tooEarly'; opensAtMs: number }
  | { type: 'notPilot' | 'offline' | 'permissionRequired' | 'permissionDenied' | 'locating' };

/** Counts down from `startMs` to `endMs`. */
export interface CountdownState {
  kind: 'countdown';
  phase: 'pending' | 'notYetValid' | 'granted';
  startMs: number;
  endMs: number;
}

export interface RequestState {
  kind: 'request';
  phase: RequestPhase;
  blocker: RequestBlocker | null;
}

/** No request is possible. */
export interface ClosedState {
  kind: 'closed';
  phase: 'landingOrdered' | 'revoked' | 'ended' | 'notApproved' | 'notRequired';
}

export type ClearanceState = CountdownState | RequestState | ClosedState;

export interface ClearanceInput {
  plan: Plan;
  /** An order can reach the device before the plan that contains it. */
  hasLandingOrder: boolean;
  location: {
    permission: 'undetermined' | 'granted' | 'denied' | null;
    fix: MeasuredPosition | null;
    hasFailed: boolean;
  };
  isConnected: boolean;
  /** On the server's clock. */
  nowMs: number;
}

/** True if the plan needs no clearance or has been granted one. */
export function isCleared(plan: Pick<Plan, 'needsClearance' | 'clearance'>): boolean {
  return !plan.needsClearance || plan.clearance?.status === 'granted';
}

/** A request expires at `expiresAt`, even if the server has not reported that yet. */
export function getClearanceStatus(
  { status, expiresAt }: Clearance,
  nowMs: number,
): ClearanceStatus {
  return status === 'pending' && nowMs >= Date.parse(expiresAt) ? 'expired' : status;
}

function findRequestBlocker(input: ClearanceInput): RequestBlocker | null {
  const { plan, location, isConnected, nowMs } = input;
  const opensAtMs = Date.parse(plan.clearanceOpensAt ?? plan.start);
  // The server withholds the action until it has seen a pending request expire.
  const mayRequest =
    plan.availableActions.includes('requestClearance') || plan.clearance?.status === 'pending';

  if (nowMs < opensAtMs) return { type: 'tooEarly', opensAtMs };
  if (!isConnected) return { type: 'offline' };
  if (!mayRequest) return { type: 'notPilot' };
  if (location.permission === 'undetermined') return { type: 'permissionRequired' };
  if (location.permission === 'denied') return { type: 'permissionDenied' };
  if (location.fix === null && !location.hasFailed) return { type: 'locating' };
  return findPositionBlocker(plan.area, location.fix);
}

function findClosedPhase(input: ClearanceInput): ClosedState['phase'] | null {
  const { plan, hasLandingOrder, nowMs } = input;
  const isRevoked = plan.clearance?.status === 'revoked';

  if (plan.status === 'completed' || nowMs >= Date.parse(plan.end)) return 'ended';
  if (isRevoked && plan.status !== 'approved') return 'revoked';
  if (hasLandingOrder || plan.landingOrder) return 'landingOrdered';
  if (plan.status !== 'approved' && plan.status !== 'active') return 'notApproved';
  return plan.needsClearance ? null : 'notRequired';
}

function getGrantedState(plan: Plan, clearance: Clearance, nowMs: number): ClearanceState {
  const validFromMs = Date.parse(clearance.validFrom ?? plan.start);
  const validUntilMs = Date.parse(clearance.validUntil ?? plan.end);

  if (nowMs >= validUntilMs) return { kind: 'closed', phase: 'ended' };
  // The server activates a plan only once its clearance is valid, and `nowMs` can lag behind it.
  if (plan.status === 'active' || nowMs >= validFromMs) {
    return { kind: 'countdown', phase: 'granted', startMs: validFromMs, endMs: validUntilMs };
  }
  const startMs = Date.parse(clearance.requestedAt);
  return { kind: 'countdown', phase: 'notYetValid', startMs, endMs: validFromMs };
}

/** Only the phases `granted` and `notRequired` permit a take-off. */
export function getClearanceState(input: ClearanceInput): ClearanceState {
  const { plan, nowMs } = input;
  const { clearance } = plan;
  const closedPhase = findClosedPhase(input);

  if (closedPhase) return { kind: 'closed', phase: closedPhase };
  if (!clearance) {
    return { kind: 'request', phase: 'notRequested', blocker: findRequestBlocker(input) };
  }
  const status = getClearanceStatus(clearance, nowMs);
  if (status === 'granted') return getGrantedState(plan, clearance, nowMs);
  if (status === 'ended') return { kind: 'closed', phase: status };
  if (status === 'pending') {
    const startMs = Date.parse(clearance.requestedAt);
    return { kind: 'countdown', phase: status, startMs, endMs: Date.parse(clearance.expiresAt) };
  }
  return { kind: 'request', phase: status, blocker: findRequestBlocker(input) };
}
