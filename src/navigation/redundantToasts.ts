import type { Route } from '@react-navigation/native';

import type { PushNotification } from '../platform/push';

/** These screens show a status change at the top, where a toast would cover it. */
const STATUS_ROUTE_NAMES = ['Clearance', 'FlightPass'];
/** These screens show the count of clearance requests, or return to one that does. */
const QUEUE_ROUTE_NAMES = ['Queue', 'Live', 'ClearanceReview'];

/** True if the screen of `route` already shows what `notification` reports. */
export function isToastRedundant(
  { kind, targetId, targetType }: PushNotification,
  { name, params = {} }: Pick<Route<string>, 'name' | 'params'>,
): boolean {
  // On a busy shift, a toast for every arrival in the queue would keep the screen covered.
  if (targetType === 'planReview') return kind === 'planStatus' || QUEUE_ROUTE_NAMES.includes(name);

  const isTargetPlanOpen = 'planId' in params && params.planId === targetId;
  if (!isTargetPlanOpen) return false;
  if (targetType === 'messages') return name === 'Messages';
  return (kind === 'planStatus' || kind === 'clearance') && STATUS_ROUTE_NAMES.includes(name);
}
