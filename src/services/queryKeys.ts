// The keys that both the query hooks and the services use.
export const AIRSPACE_SYNC_KEY = ['airspaceSync'];
export const FLIGHT_LOGS_KEY = ['flightLogs'];
export const NOTIFICATIONS_KEY = ['notifications'];
export const PLANS_KEY = ['plans'];
export const PLAN_DETAILS_KEY = [...PLANS_KEY, 'detail'];

export function getPlanDetailKey(planId: string): string[] {
  return [...PLAN_DETAILS_KEY, planId];
}
