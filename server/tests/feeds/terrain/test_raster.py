from random import Random

import numpy as np
import pytest
import shapely

from clearway.feeds.terrain.raster import ElevationRaster

SIDE_CELL_COUNT = 20
# Each cell's elevation is its index in CELL_BOXES.
CELL_INDICES = np.arange(SIDE_CELL_COUNT**2, dtype=np.float32)
RASTER = ElevationRaster(
    CELL_INDICES.reshape(SIDE_CELL_COUNT, -1), west=0, north=0, cell_width_deg=1, cell_height_deg=1
)
ROWS, COLUMNS = np.divmod(CELL_INDICES, SIDE_CELL_COUNT)
CELL_BOXES = shapely.box(COLUMNS, -ROWS - 1, COLUMNS + 1, -ROWS)


def create_convex_polygon(random):
    """Half-cell coordinates put vertices on cell edges and on the center lines of rows."""
    positions = [(random.randint(-4, 44) / 2, random.randint(-44, 4) / 2) for _ in range(8)]
    return shapely.MultiPoint(positions).convex_hull


@pytest.mark.parametrize("seed", range(30))
def test_touched_cells_agree_with_shapely(seed):
    polygon = create_convex_polygon(Random(seed))
    area = polygon.difference(shapely.box(8, -12, 12, -8))

    elevations_m = RASTER.list_elevations(area)

    expected_elevations_m = CELL_INDICES[shapely.intersects(area, CELL_BOXES)]
    assert set(elevations_m[~np.isnan(elevations_m)]) == set(expected_elevations_m)
