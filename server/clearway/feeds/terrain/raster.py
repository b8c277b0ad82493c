"""A north-up raster of elevations in geographic coordinates."""

import math
from dataclasses import dataclass

import numpy as np
import shapely
from numpy.typing import NDArray

# Keeps the cells that a geometry touches only along their edge, whatever the rounding error.
EDGE_TOLERANCE_CELLS = 1e-6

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
        """Return the cells that `area` touches, and a NaN if it extends beyond the raster."""
        envelope = self.build_envelope()
        if envelope.covers(area):
            return np.concatenate(self._list_row_spans(area))
        spans = self._list_row_spans(area.intersection(envelope))
        return np.concatenate([*spans, np.array([np.nan], np.float32)])

    def _list_row_spans(self, area: shapely.Geometry) -> list[Elevations]:
        """Clip `area` to each row: a connected part touches every cell between its bounds."""
        if area.is_empty:
            return []
        origin = (self.west, self.north)
        cell_size = (self.cell_width_deg, -self.cell_height_deg)
        cell_area = shapely.transform(area, lambda positions: (positions - origin) / cell_size)
        left, top, right, bottom = cell_area.bounds
        rows = np.arange(len(self.elevations_m))[_build_cell_slice(top, bottom)]
        row_boxes = shapely.box(
            left - 1, rows - EDGE_TOLERANCE_CELLS, right + 1, rows + 1 + EDGE_TOLERANCE_CELLS
        )
        parts, row_indices = shapely.get_parts(
            shapely.intersection(cell_area, row_boxes), return_index=True
        )
        return [
            self.elevations_m[row, _build_cell_slice(bounds[0], bounds[2])]
            for row, bounds in zip(rows[row_indices], shapely.bounds(parts).tolist(), strict=True)
            if not math.isnan(bounds[0])
        ]


def _build_cell_slice(start: float, end: float) -> slice:
    first_index = max(0, math.floor(start - EDGE_TOLERANCE_CELLS))
    return slice(first_index, math.floor(end + EDGE_TOLERANCE_CELLS) + 1)
