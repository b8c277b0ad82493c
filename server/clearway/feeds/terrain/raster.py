"""A north-up raster of elevations in geographic coordinates."""

from dataclasses import dataclass

import numpy as np
import shapely
from numpy.typing import NDArray

from clearway.feeds.terrain.scanline import Coordinates, find_cell_spans

Elevations = NDArray[np.float32]


@dataclass(frozen=True, eq=False)
class ElevationRaster:
    elevations_m: Elevations
    """By row from the north and column from the west. A cell without data is NaN."""
    west: float
    north: float
    cell_width_deg: float
    cell_height_deg: float

    def build_envelope(self) -> shapely.Polygon:
        row_count, column_count = self.elevations_m.shape
        south = self.north - row_count * self.cell_height_deg
        east = self.west + column_count * self.cell_width_deg
        return shapely.box(self.west, south, east, self.north)

    def list_elevations(self, area: shapely.Geometry) -> Elevations:
        """Return each cell that `area` touches at least once, and a NaN beyond the raster."""
        envelope = self.build_envelope()
        if envelope.covers(area):
            return np.concatenate(self._list_row_spans(area))
        spans = self._list_row_spans(area.intersection(envelope))
        return np.concatenate([*spans, np.array([np.nan], np.float32)])

    def _list_row_spans(self, area: shapely.Geometry) -> list[Elevations]:
        if area.is_empty:
            return []
        origin = (self.west, self.north)
        cell_size = (self.cell_width_deg, -self.cell_height_deg)
        rings = [(ring - origin) / cell_size for ring in _list_rings(area)]
        return [
            self.elevations_m[row, start_column:end_column]
            for row, start_column, end_column in find_cell_spans(rings, len(self.elevations_m))
        ]


def _list_rings(area: shapely.Geometry) -> list[Coordinates]:
    if isinstance(area, shapely.Polygon):
        return [shapely.get_coordinates(ring) for ring in (area.exterior, *area.interiors)]
    if isinstance(area, shapely.Point | shapely.LineString):
        # A path that returns along itself is a ring without an interior.
        positions = shapely.get_coordinates(area)
        return [np.concatenate([positions, positions[::-1]])]
    return [ring for part in area.geoms for ring in _list_rings(part)]
