import type { LandingOrder } from '../../types/api';
import type { ZoneNameFormatter } from '../zones/useZoneNameFormatter';

/** The approver's reason or the names of the zones. Empty when the order has neither. */
export function getLandingOrderSummary(
  { reason, zones }: LandingOrder,
  formatZoneName: ZoneNameFormatter,
): string {
  return reason ?? zones.map(formatZoneName).join(', ');
}
