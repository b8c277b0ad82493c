"""A north-up raster of elevations in geographic coordinates."""

from dataclasses import dataclass
from functools import cached_property

import numpy as np
import shapely
from numpy.typing import NDArray

from clearway.feeds.terrain.scanline import Coordinates, find_cell_spans
from clearway.geojson import Polygon, convert_ring_to_array, create_polygon, list_ring_coordinates

Elevations = NDArray[np.float32]


@dataclass(frozen=True, eq=False)
class ElevationRaster:
    elevations_m: Elevations
    """By row from the north and column from the west. A cell without data is NaN."""
    west: float
    north: float
    cell_width_deg: float
    cell_height_deg: float

    @cached_property
    def bounds(self) -> tuple[float, float, float, float]:
        row_count, column_count = self.elevations_m.shape
        south = self.north - row_count * self.cell_height_deg
        east = self.west + column_count * self.cell_width_deg
        return self.west, south, east, self.north

    @cached_property
    def envelope(self) -> shapely.Polygon:
        return shapely.box(*self.bounds)

    def list_polygon_elevations(self, polygon: Polygon) -> Elevations:
        """Like `list_elevations`, but without the cost of Shapely for a polygon in the raster."""
        rings = [convert_ring_to_array(ring) for ring in polygon.coordinates]
        if ((self.bounds[:2] <= rings[0]) & (rings[0] <= self.bounds[2:])).all():
            return np.concatenate(self._list_row_spans(rings))
        return self.list_elevations(create_polygon(polygon.coordinates))

    def list_elevations(self, area: shapely.Geometry) -> Elevations:
        """Return each cell that `area` touches, and a NaN beyond the raster."""
        if self.envelope.covers(area):
            return np.concatenate(self._list_row_spans(_list_rings(area)))
        clipped_area = area.intersection(self.envelope)
        spans = [] if clipped_area.is_empty else self._list_row_spans(_list_rings(clipped_area))
        return np.concatenate([*spans, np.array([np.nan], np.float32)])

    def _list_row_spans(self, rings: list[Coordinates]) -> list[Elevations]:
        origin = (self.west, self.north)
        cell_size = (self.cell_width_deg, -self.cell_height_deg)
        cell_rings = [(ring - origin) / cell_size for ring in rings]
        spans = find_cell_spans(cell_rings, *self.elevations_m.shape)
        elevations_m = self.elevations_m.ravel()
        return [elevations_m[span] for span in spans]


def _list_rings(area: shapely.Geometry) -> list[Coordinates]:
    if isinstance(area, shapely.Polygon):
        return list_ring_coordinates(area)
    if isinstance(area, shapely.Point | shapely.LineString):
        # A path that returns along itself is a ring without an interior.
        positions = shapely.get_coordinates(area)
        return [np.concatenate([positions, positions[::-1]])]
    return [ring for part in area.geoms for ring in _list_rings(part)]
