"""The airspace check.

The app repeats it in src/domain/airspace/ to answer offline. Both implementations run the cases
in tests/checks/airspace_cases.json.
"""

from bisect import bisect_right
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

import shapely

from clearway.checks.area import Area
from clearway.checks.enums import Category, UnavailableReason, Verdict
from clearway.checks.geometry import Shape, create_polygon, is_shape_inside_polygon
from clearway.geojson import MultiPolygon
from clearway.zones.enums import Restriction
from clearway.zones.schemas import Volume, Zone

RESTRICTIONS_STRICTEST_FIRST = (
    Restriction.PROHIBITED,
    Restriction.APPROVAL_REQUIRED,
    Restriction.CONDITIONAL,
    Restriction.INFO,
)
VERDICT_BY_RESTRICTION = {
    Restriction.PROHIBITED: Verdict.PROHIBITED,
    Restriction.APPROVAL_REQUIRED: Verdict.APPROVAL_REQUIRED,
    Restriction.CONDITIONAL: Verdict.APPROVAL_REQUIRED,
    Restriction.INFO: Verdict.ALLOWED,
}
CLEARANCE_CATEGORIES = (Category.SPECIFIC, Category.CERTIFIED)

# Planar geometry does not wrap, so an area across the antimeridian or a pole is never covered.
WORLD_POLYGON = shapely.box(-180, -90, 180, 90)


class MatchedZone(Protocol):
    """The fields that determine the result once a zone is known to count."""

    id: UUID
    name: str
    restriction: Restriction
    heliport_clearance: bool


@dataclass(frozen=True)
class IndexedVolume:
    zone: Zone
    volume: Volume
    polygon: shapely.Polygon


class Airspace:
    """A spatial index of zones. `coverage=None` means no coverage limit.

    Its geometries stay unprepared, because prepared ones cannot be shared between threads.
    """

    def __init__(
        self, zones: Sequence[Zone], coverage: MultiPolygon | None, has_zone_data: bool
    ) -> None:
        self.has_zone_data = has_zone_data
        self._volumes = [
            IndexedVolume(zone, volume, create_polygon(volume.geometry.coordinates))
            for zone in zones
            for volume in zone.volumes
        ]
        self._tree = shapely.STRtree([volume.polygon for volume in self._volumes])
        self._coverage_polygons = (
            [WORLD_POLYGON]
            if coverage is None
            else [create_polygon(rings) for rings in coverage.coordinates]
        )

    def find_candidate_volumes(self, shape: Shape) -> list[IndexedVolume]:
        """Return the volumes whose bounding box intersects that of `shape`."""
        return [self._volumes[index] for index in self._tree.query(shape.envelope)]

    def has_candidate_volume(self, bounds: Sequence[float]) -> bool:
        """Return whether a volume's bounding box intersects (west, south, east, north)."""
        return len(self._tree.query(shapely.box(*bounds))) > 0

    def covers_shape(self, shape: Shape) -> bool:
        return any(is_shape_inside_polygon(shape, polygon) for polygon in self._coverage_polygons)


@dataclass(frozen=True)
class CheckResult:
    """Exactly one of `verdict` and `unavailable_reason` is set. `zones` is strictest first."""

    verdict: Verdict | None
    unavailable_reason: UnavailableReason | None
    zones: list[Zone]
    ats_coordination: bool
    needs_clearance: bool


def check_airspace(
    airspace: Airspace,
    *,
    area: Area,
    max_height_m: float,
    start: datetime,
    end: datetime,
    category: Category | None = None,
) -> CheckResult:
    """Check a flight in `area`, from the ground to `max_height_m`, during [`start`, `end`)."""
    shape = area.create_shape()
    zones = _find_matching_zones(airspace, shape, max_height_m, start, end)
    unavailable_reason = _find_unavailable_reason(airspace, shape)
    return CheckResult(
        verdict=get_verdict(zones) if unavailable_reason is None else None,
        unavailable_reason=unavailable_reason,
        zones=zones,
        ats_coordination=any(zone.ats_coordination for zone in zones),
        needs_clearance=is_clearance_needed(zones, category),
    )


def get_verdict(zones: Sequence[MatchedZone]) -> Verdict:
    """`zones` must be sorted by `get_zone_sort_key`."""
    return VERDICT_BY_RESTRICTION[zones[0].restriction] if zones else Verdict.ALLOWED


def is_clearance_needed(zones: Sequence[MatchedZone], category: Category | None) -> bool:
    return category in CLEARANCE_CATEGORIES or any(zone.heliport_clearance for zone in zones)


def get_zone_sort_key(zone: MatchedZone) -> tuple[int, str, UUID]:
    return RESTRICTIONS_STRICTEST_FIRST.index(zone.restriction), zone.name, zone.id


def _find_unavailable_reason(airspace: Airspace, shape: Shape) -> UnavailableReason | None:
    if not airspace.has_zone_data:
        return UnavailableReason.NO_ZONE_DATA
    if not airspace.covers_shape(shape):
        return UnavailableReason.OUTSIDE_COVERAGE
    return None


def _find_matching_zones(
    airspace: Airspace, shape: Shape, max_height_m: float, start: datetime, end: datetime
) -> list[Zone]:
    zones_by_id: dict[UUID, Zone] = {}
    for candidate in airspace.find_candidate_volumes(shape):
        if (
            candidate.zone.id not in zones_by_id
            and _overlaps_height_band(candidate.volume, max_height_m)
            and _is_zone_active(candidate.zone, start, end)
            and shape.intersects(candidate.polygon)
        ):
            zones_by_id[candidate.zone.id] = candidate.zone
    return sorted(zones_by_id.values(), key=get_zone_sort_key)


def _overlaps_height_band(volume: Volume, max_height_m: float) -> bool:
    # A floor equal to max_height_m does not count: Swiss control zones start at exactly 120 m
    # so that a flight at 120 m is free.
    return volume.lower_m < max_height_m and (volume.upper_m is None or volume.upper_m >= 0)


def _is_zone_active(zone: Zone, start: datetime, end: datetime) -> bool:
    """Return whether `zone` is active at `start` or at any later time before `end`."""
    active_time = _find_first_active_time(zone, start)
    return active_time is not None and (active_time == start or active_time < end)


def _find_first_active_time(zone: Zone, start: datetime) -> datetime | None:
    time = start if zone.valid_from is None else max(start, zone.valid_from)
    intervals = zone.inactive_intervals
    index = bisect_right(intervals, time, key=lambda interval: interval.end)
    if index < len(intervals) and intervals[index].start <= time:
        time = intervals[index].end
    return time if zone.valid_to is None or time < zone.valid_to else None
