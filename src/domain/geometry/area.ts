import type { Area } from '../../types/api';
import type { Bounds } from '../../types/geometry';
import { getCircleBounds } from './circle';
import { getPolygonBounds } from './polygon';

export function getAreaBounds(area: Area): Bounds {
  return area.type === 'Circle'
    ? getCircleBounds(area.center, area.radiusM)
    : getPolygonBounds(area.coordinates);
}
