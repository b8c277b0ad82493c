// Web Mercator zoom levels: the world is TILE_SIZE_PX * 2 ** zoom pixels wide.
import type { Bounds, Viewport } from '../../types/geometry';
import { getOrCompute, memoizeByIdentity } from '../memoize';

export const TILE_SIZE_PX = 256;
export const MAX_ZOOM = 20;

/** Returns the nearest integer zoom level. */
export function getZoom({ bounds: [west, , east], widthPx }: Viewport): number {
  const widthDeg = east > west ? east - west : east - west + 360;
  const zoom = Math.round(Math.log2((widthPx * getDegreesPerPixel(0)) / widthDeg));
  return Math.max(0, Math.min(MAX_ZOOM, zoom));
}

/** In degrees of longitude. */
export function getDegreesPerPixel(zoom: number): number {
  return 360 / (TILE_SIZE_PX * 2 ** zoom);
}

/** The ratio, on screen, of one degree of latitude to one of longitude at the center of `bounds`. */
export function getLatitudeScale(bounds: Bounds): number {
  const latitude = (bounds[1] + bounds[3]) / 2;
  return 1 / Math.cos((latitude * Math.PI) / 180);
}

/** Returns the distance from the equator on screen, in degrees of longitude. */
export function projectLatitude(latitude: number): number {
  return (Math.asinh(Math.tan((latitude * Math.PI) / 180)) * 180) / Math.PI;
}

/** Returns the longer side of `bounds` on screen, in degrees of longitude. */
export function getScreenExtentDeg(bounds: Bounds): number {
  return Math.max(bounds[2] - bounds[0], (bounds[3] - bounds[1]) * getLatitudeScale(bounds));
}

/** Caches `compute` for each zoom level, for the lifetime of its immutable first argument. */
export function memoizeByZoom<Key extends object, Value extends object>(
  compute: (key: Key, zoom: number) => Value,
): (key: Key, zoom: number) => Value {
  const getCache = memoizeByIdentity<Key, Map<number, Value>>(() => new Map());
  return (key, zoom) => getOrCompute(getCache(key), zoom, () => compute(key, zoom));
}
