import type { Volume } from '../../types/api';
import type { Position, Ring } from '../../types/geometry';
import { getBoundsCenter } from '../geometry/bounds';
import { findEdgesInBounds, getPolygonBounds, isPositionInPolygon } from '../geometry/polygon';

/** The midpoint of the widest interior span of the parallel through the center of the bounds. */
function findInteriorPosition(rings: Ring[]): Position {
  const center = getBoundsCenter(getPolygonBounds(rings));
  const [, latitude] = center;
  const crossingLongitudes = findEdgesInBounds(rings, [-Infinity, latitude, Infinity, latitude])
    .filter(({ start, end }) => start[1] > latitude !== end[1] > latitude)
    .map(
      ({ start, end }) =>
        start[0] + ((end[0] - start[0]) * (latitude - start[1])) / (end[1] - start[1]),
    )
    .sort((first, second) => first - second);
  const [widestSpan] = crossingLongitudes
    .map((west, index) => ({ west, width: (crossingLongitudes[index + 1] ?? west) - west }))
    .filter((_, index) => index % 2 === 0)
    .sort((first, second) => second.width - first.width);

  return widestSpan ? [widestSpan.west + widestSpan.width / 2, latitude] : center;
}

/** Returns `preferredPosition` if it is inside `volumes`, and otherwise a position that is. */
export function findPositionInVolumes(volumes: Volume[], preferredPosition?: Position): Position {
  const polygons = volumes.map((volume) => volume.geometry.coordinates);
  if (
    preferredPosition &&
    polygons.some((rings) => isPositionInPolygon(preferredPosition, rings))
  ) {
    return preferredPosition;
  }
  const [firstPolygon] = polygons;
  if (firstPolygon === undefined) throw new Error('volumes is empty');
  return findInteriorPosition(firstPolygon);
}
