/** Illustrative roads: curved links between neighbouring towns. */
import type { SpatialIndex, Town } from './chartData';
import { displacePoint } from './noise';
import {
  type Box,
  doBoxesIntersect,
  expandBox,
  getBoundingBox,
  getDistance,
  interpolatePoint,
  type Point,
  sampleSegment,
} from './planarGeometry';

const NEIGHBOR_COUNT = 10;
const STEP_COUNT = 36;

interface Road {
  line: Point[];
  /** The geometric mean of the populations at its ends. */
  population: number;
}

function createCurve(from: Point, to: Point): Point[] {
  const lengthM = getDistance(from, to);
  return sampleSegment(from, to, lengthM / STEP_COUNT).map((point, index, points) => {
    const amplitudeM = 0.07 * lengthM * Math.sin((Math.PI * index) / (points.length - 1));
    const curvePoint = displacePoint(point, lengthM * 0.9, amplitudeM);
    return displacePoint(curvePoint, lengthM * 0.27, amplitudeM * 0.22);
  });
}

/** Returns the edges of the Gabriel graph that lead eastwards from `town`, so each occurs once. */
function createRoadsFromTown(town: Town, towns: SpatialIndex<Town>, maxLengthM: number): Road[] {
  const neighbors = towns
    .findNearest(town.center, NEIGHBOR_COUNT)
    .filter((other) => other !== town);

  function isLinked(neighbor: Town): boolean {
    const lengthM = getDistance(town.center, neighbor.center);
    const midpoint = interpolatePoint(town.center, neighbor.center, 0.5);
    const hasTownBetween = neighbors.some(
      (other) => other !== neighbor && getDistance(other.center, midpoint) < lengthM / 2,
    );
    return neighbor.center[0] > town.center[0] && lengthM <= maxLengthM && !hasTownBetween;
  }

  return neighbors.filter(isLinked).map((neighbor) => ({
    line: createCurve(town.center, neighbor.center),
    population: Math.sqrt(town.population * neighbor.population),
  }));
}

/** Returns every road between `towns` that can cross `box`. */
export function findRoads(towns: SpatialIndex<Town>, box: Box, maxLengthM: number): Road[] {
  return towns
    .findIntersecting(expandBox(box, maxLengthM))
    .flatMap((town) => createRoadsFromTown(town, towns, maxLengthM))
    .filter((road) => doBoxesIntersect(getBoundingBox(road.line), box));
}
