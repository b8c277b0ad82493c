import { CRS, latLng, point as leafletPoint } from 'leaflet';

import type { ChartData, Town } from './chartData';
import { sampleNoise } from './noise';
import type { ChartPalette, RoadClass } from './palettes';
import { subdivideLand } from './parcels';
import type { Point } from './planarGeometry';
import { findRoads } from './roads';
import { fillPolygon, strokeLine, type Tile, TILE_SIZE_PX } from './tile';

const MIN_HIGHWAY_ZOOM = 5;
const MIN_ROAD_ZOOM = 8;
const MIN_PARCEL_ZOOM = 11;
const MAX_HIGHWAY_LENGTH_M = 170_000;
const MAX_ROAD_LENGTH_M = 28_000;
const MIN_HIGHWAY_POPULATION = 6_000;
const MIN_PARCEL_EDGE_PX = 14;
const MIN_TOWN_RADIUS_PX = 1;
const TEXTURE_CELL_SIZE_PX = 4;
const TOWN_OUTLINE_POINT_COUNT = 20;

/** Widths at zoom 12. */
const ROAD_WIDTHS_PX: Record<RoadClass, number> = {
  street: 0.6,
  lane: 0.9,
  road: 1.3,
  highway: 1.9,
};

function drawLandTexture({ context, box, metersPerPx }: Tile, color: string): void {
  const cellSizeM = TEXTURE_CELL_SIZE_PX * metersPerPx;
  // A margin of one cell lets the interpolation continue across tile edges.
  const cellCount = TILE_SIZE_PX / TEXTURE_CELL_SIZE_PX + 2;
  const texture = new OffscreenCanvas(cellCount, cellCount).getContext('2d')!;
  texture.fillStyle = color;
  for (let row = 0; row < cellCount; row++) {
    for (let column = 0; column < cellCount; column++) {
      const point: Point = [box[0] + column * cellSizeM, box[3] - row * cellSizeM];
      const noise =
        0.35 * sampleNoise(point, 32 * cellSizeM) +
        0.3 * sampleNoise(point, 8 * cellSizeM) +
        0.2 * sampleNoise(point, 4 * cellSizeM);
      texture.globalAlpha = Math.min(1, Math.max(0, 0.25 + noise));
      texture.fillRect(column, row, 1, 1);
    }
  }

  const sizePx = cellCount * TEXTURE_CELL_SIZE_PX;
  context.drawImage(texture.canvas, -TEXTURE_CELL_SIZE_PX, -TEXTURE_CELL_SIZE_PX, sizePx, sizePx);
}

function createTownOutline({ center, radiusM }: Town, scale: number): Point[] {
  return Array.from({ length: TOWN_OUTLINE_POINT_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / TOWN_OUTLINE_POINT_COUNT;
    const getPoint = (distanceM: number): Point => [
      center[0] + distanceM * Math.cos(angle),
      center[1] + distanceM * Math.sin(angle),
    ];
    const noise = sampleNoise(getPoint(radiusM * scale), 1.3 * radiusM);
    return getPoint(radiusM * scale * (1 + 0.3 * noise));
  });
}

function drawBuiltUpAreas(tile: Tile, chart: ChartData, palette: ChartPalette): void {
  const towns = chart.towns
    .findIntersecting(tile.box)
    .filter((town) => town.radiusM >= MIN_TOWN_RADIUS_PX * tile.metersPerPx);
  for (const scale of [1.4, 1, 0.6]) {
    for (const town of towns)
      fillPolygon(tile, createTownOutline(town, scale), palette.builtUpArea);
  }
}

function drawRoad(tile: Tile, line: Point[], roadClass: RoadClass, palette: ChartPalette): void {
  const widthPx = ROAD_WIDTHS_PX[roadClass] * 1.22 ** (tile.zoom - 12);
  strokeLine(tile, line, palette.roads[roadClass], widthPx);
}

function drawParcelsAndStreets(tile: Tile, chart: ChartData, palette: ChartPalette): void {
  const minEdgeM = MIN_PARCEL_EDGE_PX * tile.metersPerPx;
  const { parcels, streets, lanes } = subdivideLand(tile.box, chart.towns, minEdgeM);
  for (const { outline, landUse, variation } of parcels) {
    const colors = palette.parcels[landUse];
    fillPolygon(tile, outline, colors[Math.floor(variation * colors.length)]!);
  }
  for (const street of streets) drawRoad(tile, street, 'street', palette);
  for (const lane of lanes) drawRoad(tile, lane, 'lane', palette);
}

function drawRoadsBetweenTowns(tile: Tile, chart: ChartData, palette: ChartPalette): void {
  const roads =
    tile.zoom >= MIN_ROAD_ZOOM
      ? findRoads(chart.towns, tile.box, MAX_ROAD_LENGTH_M)
      : findRoads(chart.cities, tile.box, MAX_HIGHWAY_LENGTH_M);
  for (const { line, population } of roads) {
    drawRoad(tile, line, population >= MIN_HIGHWAY_POPULATION ? 'highway' : 'road', palette);
  }
}

function drawGraticule(tile: Tile, palette: ChartPalette): void {
  const [minX, minY, maxX, maxY] = tile.box;
  const stepDeg = 2 ** (9 - tile.zoom);
  const southWest = CRS.EPSG3857.unproject(leafletPoint(minX, minY));
  // A tile spans less than `stepDeg`, so at most one meridian and one parallel cross it.
  const { x, y } = CRS.EPSG3857.project(
    latLng(
      Math.ceil(southWest.lat / stepDeg) * stepDeg,
      Math.ceil(southWest.lng / stepDeg) * stepDeg,
    ),
  );
  const meridian: Point[] = [
    [x, minY],
    [x, maxY],
  ];
  const parallel: Point[] = [
    [minX, y],
    [maxX, y],
  ];
  for (const line of [meridian, parallel]) strokeLine(tile, line, palette.graticule, 0.6);
}

export function drawTile(tile: Tile, chart: ChartData, palette: ChartPalette): void {
  const { context, box, zoom } = tile;
  for (const ring of chart.landRings.findIntersecting(box)) fillPolygon(tile, ring, palette.land);

  // Clips the following layers to the land.
  context.globalCompositeOperation = 'source-atop';
  if (zoom >= MIN_PARCEL_ZOOM) {
    drawParcelsAndStreets(tile, chart, palette);
  } else {
    drawLandTexture(tile, palette.landTexture);
    drawBuiltUpAreas(tile, chart, palette);
  }
  if (zoom >= MIN_HIGHWAY_ZOOM) drawRoadsBetweenTowns(tile, chart, palette);

  context.globalCompositeOperation = 'destination-over';
  context.fillStyle = palette.water;
  context.fillRect(0, 0, TILE_SIZE_PX, TILE_SIZE_PX);

  context.globalCompositeOperation = 'source-over';
  drawGraticule(tile, palette);
  for (const line of chart.borders.findIntersecting(box))
    strokeLine(tile, line, palette.border, 1.1);
}
