"""Selects the NOTAMs that concern low-level airspace in the coverage."""

import shapely
from shapely.geometry import shape

from clearway.feeds.records import UnreadableRecord
from clearway.zones.schemas import ZoneContent

# About 1,000 ft. The margin over the highest flight lets pilots see what is just above them.
MAX_FLOOR_M = 305
OUTSIDE_COVERAGE_REASON = "outside the coverage"


def is_outside_coverage(record: UnreadableRecord, coverage: shapely.Geometry | None) -> bool:
    if coverage is None or record.max_extent is None:
        return False
    return not coverage.intersects(shapely.Polygon(record.max_extent))


def find_irrelevance_reason(zone: ZoneContent, coverage: shapely.Geometry | None) -> str | None:
    """Return why `zone` is left out, or None to keep it. Every geozone is kept."""
    if zone.notam is None:
        return None
    polygons = (shape(volume.geometry.model_dump()) for volume in zone.volumes)
    if coverage is not None and not any(coverage.intersects(polygon) for polygon in polygons):
        return OUTSIDE_COVERAGE_REASON
    floor_m = min(volume.lower_m for volume in zone.volumes)
    if floor_m > MAX_FLOOR_M:
        return f"floor_m={floor_m:.0f} exceeds max_floor_m={MAX_FLOOR_M}"
    return None
