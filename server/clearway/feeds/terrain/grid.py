"""Finds the lowest and highest ground under a volume."""

import math
from typing import NamedTuple

import numpy as np
from shapely.geometry import shape

from clearway.feeds.config import TerrainConfig
from clearway.feeds.terrain.raster import ElevationRaster, Elevations
from clearway.geojson import MultiPolygon, Polygon, create_polygon

# A grid that is clipped to a generalized outline of the country lacks cells along the border.
BORDER_WIDTH_CELLS = 2


class ElevationRange(NamedTuple):
    min_elevation_m: float
    max_elevation_m: float


UNKNOWN_ELEVATION_RANGE = ElevationRange(-math.inf, math.inf)


class TerrainGrid:
    def __init__(self, raster: ElevationRaster, coverage: MultiPolygon) -> None:
        coverage_area = shape(coverage.model_dump())
        if np.isnan(raster.list_elevations(coverage_area.envelope)).all():
            raise ValueError(
                f"grid with bounds={raster.envelope.bounds} has no data in the coverage"
            )
        self._raster = raster
        self._total_range = _compute_range(raster.elevations_m)
        cell_diagonal_deg = math.hypot(raster.cell_width_deg, raster.cell_height_deg)
        self._interior = coverage_area.buffer(-BORDER_WIDTH_CELLS * cell_diagonal_deg)

    def find_elevation_range(self, polygon: Polygon) -> ElevationRange:
        """Return the range of the cells that `polygon` touches.

        Missing data widens it: to the whole grid's range at or beyond the coverage's border, and
        without limit inside the coverage.
        """
        elevations_m = self._raster.list_polygon_elevations(polygon)
        is_missing = np.isnan(elevations_m)
        if not is_missing.any():
            return _compute_range(elevations_m)
        if is_missing.all():
            return UNKNOWN_ELEVATION_RANGE
        interior_area = create_polygon(polygon.coordinates).intersection(self._interior)
        has_interior_gap = (
            not interior_area.is_empty
            and np.isnan(self._raster.list_elevations(interior_area)).any()
        )
        return UNKNOWN_ELEVATION_RANGE if has_interior_gap else self._total_range


Terrain = TerrainConfig | TerrainGrid


def _compute_range(elevations_m: Elevations) -> ElevationRange:
    """Ignore the cells without data."""
    return ElevationRange(
        float(np.fmin.reduce(elevations_m, None)), float(np.fmax.reduce(elevations_m, None))
    )
