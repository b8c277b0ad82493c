import numpy as np
import shapely

from clearway.checks.bounds_index import CELL_SIZE_DEG, Cell, list_cells
from clearway.checks.geometry import Shape
from clearway.checks.indexed_polygon import IndexedPolygon
from clearway.geojson import MultiPolygon, create_polygon

# Limits the memory for one polygon. A larger one is always tested by its edges.
MAX_POLYGON_CELL_COUNT = 100_000
# Exceeds the rounding error of a cell's bounds.
CELL_MARGIN_DEG = 1e-6


class Coverage:
    """The area with zone data. Only a shape near its border is tested against its edges."""

    def __init__(self, outline: MultiPolygon) -> None:
        # The mainland precedes the islands, since most checks end there.
        ring_lists = sorted(outline.coordinates, key=lambda rings: -create_polygon(rings).area)
        self._polygons = [IndexedPolygon(rings) for rings in ring_lists]
        self._interior_cells = {
            cell for rings in ring_lists for cell in _list_interior_cells(create_polygon(rings))
        }

    def contains_shape(self, shape: Shape) -> bool:
        """Touching the border counts as outside."""
        cells = list_cells(shape.bounds)
        if cells and self._interior_cells.issuperset(cells):
            return True
        return any(map(shape.is_inside, self._polygons))


class WorldCoverage:
    def contains_shape(self, shape: Shape) -> bool:
        """Planar geometry does not wrap, so a shape on the antimeridian or a pole is outside."""
        west, south, east, north = shape.bounds
        return west > -180 and south > -90 and east < 180 and north < 90


def _list_interior_cells(polygon: shapely.Polygon) -> list[Cell]:
    cells = list_cells(polygon.bounds, MAX_POLYGON_CELL_COUNT)
    if cells is None:
        return []
    wests, souths = np.transpose(cells) * CELL_SIZE_DEG - CELL_MARGIN_DEG
    size_deg = CELL_SIZE_DEG + 2 * CELL_MARGIN_DEG
    boxes = shapely.box(wests, souths, wests + size_deg, souths + size_deg)
    shapely.prepare(polygon)
    return [cells[index] for index in np.flatnonzero(shapely.contains_properly(polygon, boxes))]
