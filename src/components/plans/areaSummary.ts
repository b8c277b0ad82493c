import type { TFunction } from 'i18next';

import { getAreaBounds } from '../../domain/geometry/area';
import { getBoundsCenter } from '../../domain/geometry/bounds';
import type { Area } from '../../types/api';
import type { Position } from '../../types/geometry';

export function getAreaSummary(area: Area, t: TFunction): { title: string; center: Position } {
  return area.type === 'Circle'
    ? { title: t('plans.flight.circle', { radiusM: area.radiusM }), center: area.center }
    : { title: t('plans.flight.polygon'), center: getBoundsCenter(getAreaBounds(area)) };
}
