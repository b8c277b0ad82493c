import type { Footprint } from './footprint';
import { getOutline } from './outline';

// Each polygon is a native view.
const MAX_POLYGON_COUNT = 200;
const MAX_VERTEX_COUNT = 10_000;
/** Finding an outline that fits a smaller remainder would simplify every zone in view. */
const MIN_FREE_VERTEX_COUNT = 200;

/** Collects the footprints that one viewport draws. */
export class PolygonBudget {
  readonly footprints: Footprint[] = [];
  private vertexCount = 0;

  constructor(private readonly zoom: number) {}

  isFull(): boolean {
    return (
      this.footprints.length === MAX_POLYGON_COUNT ||
      MAX_VERTEX_COUNT - this.vertexCount < MIN_FREE_VERTEX_COUNT
    );
  }

  /** Adds all of `footprints` or, if they do not fit, none. Returns whether they fit. */
  tryAddFootprints(footprints: Footprint[]): boolean {
    if (this.footprints.length + footprints.length > MAX_POLYGON_COUNT) return false;
    const vertexCount = footprints.reduce(
      (count, footprint) => count + getOutline(footprint, this.zoom).vertexCount,
      this.vertexCount,
    );
    if (vertexCount > MAX_VERTEX_COUNT) return false;

    this.footprints.push(...footprints);
    this.vertexCount = vertexCount;
    return true;
  }
}
