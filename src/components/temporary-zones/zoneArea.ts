import { getAreaBounds } from '../../domain/geometry/area';
import { getBoundsCenter } from '../../domain/geometry/bounds';
import type { Area } from '../../types/api';
import type { Position } from '../../types/geometry';

const DEFAULT_RADIUS_M = 500;

export function createZoneCircle(center: Position): Area {
  return { type: 'Circle', center, radiusM: DEFAULT_RADIUS_M };
}

export function getZoneCenter(area: Area): Position {
  return area.type === 'Circle' ? area.center : getBoundsCenter(getAreaBounds(area));
}
