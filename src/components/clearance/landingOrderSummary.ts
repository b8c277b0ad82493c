import type { LandingOrder } from '../../types/api';

/** The approver's reason or the names of the zones. Empty when the order has neither. */
export function getLandingOrderSummary({ reason, zones }: LandingOrder): string {
  return reason ?? zones.map(({ name }) => name).join(', ');
}
