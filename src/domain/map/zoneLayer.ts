import type { Zone } from '../../types/api';

export type ZoneLayer = 'prohibited' | 'approvalRequired' | 'notice';

export const STRICTNESS_BY_LAYER: Record<ZoneLayer, number> = {
  prohibited: 2,
  approvalRequired: 1,
  notice: 0,
};

export function getZoneLayer({ restriction, kind }: Pick<Zone, 'restriction' | 'kind'>): ZoneLayer {
  if (restriction === 'prohibited') return 'prohibited';
  return kind === 'notam' || restriction === 'info' ? 'notice' : 'approvalRequired';
}
