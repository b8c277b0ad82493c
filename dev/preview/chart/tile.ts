import { type Coords, CRS, point as leafletPoint } from 'leaflet';

import type { Box, Point } from './planarGeometry';

export const TILE_SIZE_PX = 256;

/** Between zoom levels, Leaflet enlarges a tile by up to √2. */
const OVERSAMPLING_FACTOR = 1.5;
const MAX_PIXEL_RATIO = 3;

export interface Tile {
  context: CanvasRenderingContext2D;
  zoom: number;
  box: Box;
  metersPerPx: number;
}

function getTileCorner(column: number, row: number, zoom: number): Point {
  const pixel = leafletPoint(column, row).multiplyBy(TILE_SIZE_PX);
  const { x, y } = CRS.EPSG3857.project(CRS.EPSG3857.pointToLatLng(pixel, zoom));
  return [x, y];
}

export function createTile({ x: column, y: row, z: zoom }: Coords): Tile {
  const pixelRatio = Math.min(MAX_PIXEL_RATIO, window.devicePixelRatio * OVERSAMPLING_FACTOR);
  const canvas = document.createElement('canvas');
  canvas.width = canvas.height = Math.round(TILE_SIZE_PX * pixelRatio);
  // This option selects CPU rendering, which is faster than a headless browser's emulated GPU.
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.lineJoin = 'bevel';
  context.scale(canvas.width / TILE_SIZE_PX, canvas.height / TILE_SIZE_PX);

  const box: Box = [
    ...getTileCorner(column, row + 1, zoom),
    ...getTileCorner(column + 1, row, zoom),
  ];
  return { context, zoom, box, metersPerPx: (box[2] - box[0]) / TILE_SIZE_PX };
}

// One path per line, because rasterizing many small paths is faster than one large path.
function tracePath({ context, box, metersPerPx }: Tile, line: Point[]): void {
  context.beginPath();
  for (const [x, y] of line) context.lineTo((x - box[0]) / metersPerPx, (box[3] - y) / metersPerPx);
}

export function fillPolygon(tile: Tile, ring: Point[], color: string): void {
  tracePath(tile, ring);
  tile.context.fillStyle = color;
  tile.context.fill();
}

export function strokeLine(tile: Tile, line: Point[], color: string, widthPx: number): void {
  tracePath(tile, line);
  tile.context.strokeStyle = color;
  tile.context.lineWidth = widthPx;
  tile.context.stroke();
}
