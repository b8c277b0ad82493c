"""Derives heights above ground from published limits, erring toward the zone counting."""

import math
from typing import NamedTuple

from clearway.feeds.config import TerrainConfig
from clearway.feeds.errors import FeedError
from clearway.feeds.terrain.grid import (
    UNKNOWN_ELEVATION_RANGE,
    ElevationRange,
    Terrain,
    TerrainGrid,
)
from clearway.geojson import Polygon
from clearway.zones.enums import HeightReference, HeightUnit
from clearway.zones.schemas import PublishedLimit

METRES_PER_UNIT = {HeightUnit.METRES: 1.0, HeightUnit.FEET: 0.3048, HeightUnit.FLIGHT_LEVEL: 30.48}
GROUND_LEVEL = PublishedLimit(value=0, unit=HeightUnit.METRES, reference=HeightReference.GROUND)

# From this range on, the highest summit would put the floors over the lowlands on the ground.
MAX_ELEVATION_RANGE_M = 500
# No flight is higher, so a floor that is this far above the highest summit affects no verdict.
UNREACHABLE_FLOOR_M = 120
# In the standard atmosphere, a flight level is this much lower at a QNH of 960 hPa, a deep low.
LOW_PRESSURE_ALLOWANCE_M = 455


class HeightBand(NamedTuple):
    lower_m: float
    upper_m: float | None


def derive_height_band(
    lower: PublishedLimit, upper: PublishedLimit | None, polygon: Polygon, terrain: Terrain
) -> HeightBand:
    """Return the band above ground. Contradictory limits give the lower one and no ceiling."""
    elevations = _find_elevations(lower, upper, polygon, terrain)
    if upper is None:
        return HeightBand(_derive_floor_m(lower, elevations), None)
    is_same_datum = _is_altitude(lower) == _is_altitude(upper)
    floor = min(lower, upper, key=_convert_to_metres) if is_same_datum else lower
    lower_m = _derive_floor_m(floor, elevations)
    upper_m = _derive_height_m(upper, elevations.min_elevation_m)
    return HeightBand(lower_m, upper_m if lower_m < upper_m < math.inf else None)


def _find_elevations(
    lower: PublishedLimit, upper: PublishedLimit | None, polygon: Polygon, terrain: Terrain
) -> TerrainConfig | ElevationRange:
    if not isinstance(terrain, TerrainGrid):
        return terrain
    if _is_altitude(lower) or (upper and _is_altitude(upper)):
        return terrain.find_elevation_range(polygon)
    return UNKNOWN_ELEVATION_RANGE


def _is_altitude(limit: PublishedLimit) -> bool:
    return limit.reference is not HeightReference.GROUND


def _derive_floor_m(floor: PublishedLimit, elevations: TerrainConfig | ElevationRange) -> float:
    allowance_m = LOW_PRESSURE_ALLOWANCE_M if floor.unit is HeightUnit.FLIGHT_LEVEL else 0
    # Publishers write 0 above sea level for the surface, also where some land is below sea level.
    if floor.value <= 0 or _derive_height_m(floor, elevations.min_elevation_m + allowance_m) <= 0:
        return 0
    floor_m = max(0, _derive_height_m(floor, elevations.max_elevation_m + allowance_m))
    is_reachable_altitude = _is_altitude(floor) and floor_m < UNREACHABLE_FLOOR_M
    if is_reachable_altitude and isinstance(elevations, TerrainConfig):
        _require_small_elevation_range(floor, elevations)
    return floor_m


def _require_small_elevation_range(floor: PublishedLimit, terrain: TerrainConfig) -> None:
    if terrain.max_elevation_m - terrain.min_elevation_m >= MAX_ELEVATION_RANGE_M:
        raise FeedError(
            f"a floor of {floor.value:g} {floor.unit} above sea level needs terrain.grid_file "
            f"or an elevation range under {MAX_ELEVATION_RANGE_M} m, but terrain has "
            f"min_elevation_m={terrain.min_elevation_m:g} and "
            f"max_elevation_m={terrain.max_elevation_m:g}"
        )


def _derive_height_m(limit: PublishedLimit, elevation_m: float) -> float:
    # A flight level counts as an altitude, which is exact at the standard pressure of 1013.25 hPa.
    ground_m = elevation_m if _is_altitude(limit) else 0
    # Four decimals hold a whole number of feet exactly and remove only floating-point error.
    return round(_convert_to_metres(limit) - ground_m, 4)


def _convert_to_metres(limit: PublishedLimit) -> float:
    return limit.value * METRES_PER_UNIT[limit.unit]
