import type { Plan } from '../../types/api';
import { getClearanceState } from '../clearance/clearanceState';

export type PassStatus =
  | 'valid'
  | 'notYetValid'
  | 'clearanceMissing'
  | 'landingOrdered'
  | 'ended'
  | 'notApproved'
  | 'outdated';

export function hasFlightPass({ status }: Plan): boolean {
  return status === 'approved' || status === 'active';
}

/** Only `valid` permits a flight. `nowMs` is on the server's clock. */
export function getPassStatus(
  plan: Plan & { isOutdated?: boolean },
  hasLandingOrder: boolean,
  nowMs: number,
): PassStatus {
  const { phase } = getClearanceState({
    plan,
    hasLandingOrder,
    nowMs,
    // The location and the connection affect only a request's blocker, never the phase.
    location: { permission: null, fix: null, hasFailed: false },
    isConnected: false,
  });

  if (!hasFlightPass(plan)) return plan.status === 'completed' ? 'ended' : 'notApproved';
  if (phase === 'ended') return 'ended';
  if (hasLandingOrder) return 'landingOrdered';
  if (plan.isOutdated) return 'outdated';
  if (phase === 'notRequired') {
    return plan.status === 'active' || nowMs >= Date.parse(plan.start) ? 'valid' : 'notYetValid';
  }
  if (phase === 'notYetValid') return 'notYetValid';
  return phase === 'granted' ? 'valid' : 'clearanceMissing';
}
