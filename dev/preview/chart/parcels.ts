/**
 * Illustrative streets and fields. The cells of a Voronoi diagram are halved recursively, more
 * often where the population is dense. The cuts become streets and the pieces become parcels.
 */
import { Delaunay } from 'd3-delaunay';

import type { SpatialIndex, Town } from './chartData';
import { displacePoint, hashIntegers, sampleNoise } from './noise';
import {
  type Box,
  doBoxesIntersect,
  expandBox,
  getBoundingBox,
  getDistance,
  interpolatePoint,
  listEdges,
  type Point,
  sampleSegment,
} from './planarGeometry';

const CELL_SPACING_M = 2_600;
const MAX_FIELD_EDGE_M = 560;
const MAX_CITY_BLOCK_EDGE_M = 290;
const MAX_DISPLACEMENT_M = 300;
const CURVE_STEP_M = 110;
const MIN_BUILT_UP_DENSITY = 0.3;
const MAX_MAIN_CUT_DEPTH = 1;

export interface Parcel {
  outline: Point[];
  landUse: 'builtUp' | 'field' | 'forest';
  /** In [0, 1). Selects among the land use's colours. */
  variation: number;
}

interface Subdivision {
  lanes: Point[][];
  streets: Point[][];
  parcels: Parcel[];
}

function createVoronoiCells(box: Box): Point[][] {
  // Sites beyond this margin cannot change a cell that intersects `box`.
  const extent = expandBox(box, 4 * CELL_SPACING_M);
  const [minColumn, minRow, maxColumn, maxRow] = extent.map((coordinate) =>
    Math.floor(coordinate / CELL_SPACING_M),
  ) as Box;

  const sites: Point[] = [];
  for (let column = minColumn; column <= maxColumn; column++) {
    for (let row = minRow; row <= maxRow; row++) {
      const x = column + hashIntegers(column, row, 0);
      const y = row + hashIntegers(column, row, 1);
      sites.push([x * CELL_SPACING_M, y * CELL_SPACING_M]);
    }
  }
  const closedCells = Delaunay.from(sites).voronoi(extent).cellPolygons();
  // The subdivision must not depend on the tile, but rounding errors and the first vertex do.
  return Array.from(closedCells, (closedCell) => {
    const cell = closedCell.slice(1).map(([x, y]): Point => [Math.round(x), Math.round(y)]);
    const [minX] = getBoundingBox(cell);
    const firstIndex = cell.findIndex(([x]) => x === minX);
    return [...cell.slice(firstIndex), ...cell.slice(0, firstIndex)];
  });
}

function createCurve([from, to]: [Point, Point]): Point[] {
  return sampleSegment(from, to, CURVE_STEP_M).map((point) =>
    displacePoint(displacePoint(point, 3_400, 240), 900, 32),
  );
}

/** Returns about 1 in a town centre and 0 in open country. */
function getPopulationDensity(point: Point, towns: SpatialIndex<Town>): number {
  const density = towns
    .findIntersecting([...point, ...point])
    .reduce(
      (sum, town) => sum + Math.exp(-((getDistance(point, town.center) / town.radiusM) ** 2)),
      0,
    );
  return Math.min(1, density * (1 + 0.6 * sampleNoise(point, 1_700)));
}

/** Cuts the convex `polygon` at right angles to `edge`, through the point at `fraction` of it. */
function splitPolygon(polygon: Point[], edge: [Point, Point], fraction: number) {
  const [from, to] = edge;
  const origin = interpolatePoint(from, to, fraction);
  const getOffset = ([x, y]: Point) =>
    (x - origin[0]) * (to[0] - from[0]) + (y - origin[1]) * (to[1] - from[1]);

  const halves: [Point[], Point[]] = [[], []];
  const cut: Point[] = [];
  for (const [start, end] of listEdges(polygon)) {
    const startOffset = getOffset(start);
    const endOffset = getOffset(end);
    halves[startOffset < 0 ? 0 : 1].push(start);
    if (startOffset < 0 !== endOffset < 0) {
      const crossing = interpolatePoint(start, end, startOffset / (startOffset - endOffset));
      for (const points of [...halves, cut]) points.push(crossing);
    }
  }
  return { halves, cut: cut as [Point, Point] };
}

function getLandUse(center: Point, density: number): Parcel['landUse'] {
  if (density >= MIN_BUILT_UP_DENSITY) return 'builtUp';
  return sampleNoise(center, 7_000) + 0.5 * sampleNoise(center, 2_300) > 0.25 ? 'forest' : 'field';
}

export function subdivideLand(box: Box, towns: SpatialIndex<Town>, minEdgeM: number): Subdivision {
  const paddedBox = expandBox(box, MAX_DISPLACEMENT_M);
  const subdivision: Subdivision = { lanes: [], streets: [], parcels: [] };
  const isVisible = (polygon: Point[]) => doBoxesIntersect(getBoundingBox(polygon), paddedBox);

  function subdividePolygon(polygon: Point[], depth: number): void {
    const [minX, minY, maxX, maxY] = getBoundingBox(polygon);
    const center: Point = [(minX + maxX) / 2, (minY + maxY) / 2];
    const variation = hashIntegers(...center.map(Math.round));
    const density = getPopulationDensity(center, towns);
    const landUse = getLandUse(center, density);
    const longestEdge = listEdges(polygon).reduce((longest, edge) =>
      getDistance(...edge) > getDistance(...longest) ? edge : longest,
    );

    const maxEdgeM = MAX_FIELD_EDGE_M + (MAX_CITY_BLOCK_EDGE_M - MAX_FIELD_EDGE_M) * density;
    if (getDistance(...longestEdge) <= Math.max(maxEdgeM, minEdgeM)) {
      const outline = listEdges(polygon).flatMap(createCurve);
      subdivision.parcels.push({ outline, landUse, variation });
      return;
    }

    const { halves, cut } = splitPolygon(polygon, longestEdge, 0.35 + 0.3 * variation);
    const isMainCut = depth <= MAX_MAIN_CUT_DEPTH;
    if (landUse === 'builtUp' && isMainCut) subdivision.lanes.push(createCurve(cut));
    else if (landUse === 'builtUp' || isMainCut) subdivision.streets.push(createCurve(cut));
    for (const half of halves.filter(isVisible)) subdividePolygon(half, depth + 1);
  }

  for (const cell of createVoronoiCells(box).filter(isVisible)) {
    // Adjacent cells list their shared edge in opposite directions.
    const eastwardEdges = listEdges(cell).filter(([from, to]) => from[0] < to[0]);
    subdivision.lanes.push(...eastwardEdges.map(createCurve));
    subdividePolygon(cell, 0);
  }
  return subdivision;
}
