import type { Plan } from '../../types/api';
import { isCleared } from './clearanceState';

/** How the plan links to its clearance screen, or null if it does not. */
export function getClearanceAction(plan: Plan): 'request' | 'show' | null {
  const { availableActions, clearance, needsClearance, status } = plan;

  if (status === 'active') return clearance ? 'show' : null;
  if (status !== 'approved' || !needsClearance) return null;
  if (clearance?.status === 'pending' || clearance?.status === 'granted') return 'show';
  return availableActions.includes('requestClearance') ? 'request' : 'show';
}

/** When the plan's clearance can first be requested, or null unless that is after `nowMs`. */
export function findClearanceOpeningMs(plan: Plan, nowMs: number): number | null {
  const { clearanceOpensAt, needsClearance, status } = plan;

  if (status !== 'approved' || !needsClearance || clearanceOpensAt === null) return null;
  const opensAtMs = Date.parse(clearanceOpensAt);
  return nowMs < opensAtMs ? opensAtMs : null;
}

/** The server activates such a plan, but a device without a connection does not learn of it. */
function isActivationDue(plan: Plan, nowMs: number): boolean {
  return plan.status === 'approved' && isCleared(plan) && Date.parse(plan.start) <= nowMs;
}

export function getLogAction(plan: Plan, nowMs: number): 'land' | 'log' | null {
  const { availableActions, logCount, status } = plan;

  // Only the owners of an approved plan have the action `cancel`.
  if (isActivationDue(plan, nowMs) && availableActions.includes('cancel')) return 'land';
  if (!availableActions.includes('logFlight')) return null;
  if (status === 'active') return 'land';
  return status === 'completed' && logCount === 0 ? 'log' : null;
}
