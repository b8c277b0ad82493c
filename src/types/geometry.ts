/** WGS 84 degrees, in GeoJSON order. */
export type Position = [longitude: number, latitude: number];

/** A closed ring: the last position repeats the first. */
export type Ring = Position[];

export type Bounds = [west: number, south: number, east: number, north: number];

export interface Viewport {
  bounds: Bounds;
  widthPx: number;
}
