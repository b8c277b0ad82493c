import type { Plan } from '../../types/api';

/** How the plan links to its clearance screen, or null if it does not. */
export function getClearanceAction(plan: Plan): 'request' | 'show' | null {
  const { availableActions, clearance, needsClearance, status } = plan;

  if (status === 'active') return clearance ? 'show' : null;
  if (status !== 'approved' || !needsClearance) return null;
  if (clearance?.status === 'pending' || clearance?.status === 'granted') return 'show';
  return availableActions.includes('requestClearance') ? 'request' : 'show';
}

export function getLogAction({ availableActions, logCount, status }: Plan): 'land' | 'log' | null {
  if (!availableActions.includes('logFlight')) return null;
  if (status === 'active') return 'land';
  return status === 'completed' && logCount === 0 ? 'log' : null;
}
