/** Chart coordinates and lengths are Web Mercator metres, with y increasing northwards. */
export type Point = [x: number, y: number];

export type Box = [minX: number, minY: number, maxX: number, maxY: number];

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

/** Returns points from `from` to `to` inclusive, at most `maxStepM` apart. */
export function sampleSegment(from: Point, to: Point, maxStepM: number): Point[] {
  const stepCount = Math.max(1, Math.ceil(getDistance(from, to) / maxStepM));
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    interpolatePoint(from, to, index / stepCount),
  );
}

export function listEdges(polygon: Point[]): [Point, Point][] {
  return polygon.map((point, index) => [point, polygon[(index + 1) % polygon.length]!]);
}

export function getBoundingBox(points: Point[]): Box {
  return points.reduce<Box>(
    ([minX, minY, maxX, maxY], [x, y]) => [
      Math.min(minX, x),
      Math.min(minY, y),
      Math.max(maxX, x),
      Math.max(maxY, y),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
}

export function expandBox([minX, minY, maxX, maxY]: Box, marginM: number): Box {
  return [minX - marginM, minY - marginM, maxX + marginM, maxY + marginM];
}

export function doBoxesIntersect(first: Box, second: Box): boolean {
  return (
    first[0] <= second[2] && second[0] <= first[2] && first[1] <= second[3] && second[1] <= first[3]
  );
}
