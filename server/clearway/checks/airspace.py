"""The airspace check.

The app repeats it in src/domain/airspace/ to answer offline. Both implementations run the cases
in tests/checks/airspace_cases.json.
"""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from itertools import chain
from typing import Protocol
from uuid import UUID

from clearway.checks.activity import ZoneActivity
from clearway.checks.area import Area
from clearway.checks.bounds_index import BoundsIndex
from clearway.checks.coverage import Coverage, WorldCoverage
from clearway.checks.enums import Category, UnavailableReason, Verdict
from clearway.checks.geometry import Shape
from clearway.checks.indexed_polygon import IndexedPolygon
from clearway.geojson import MultiPolygon
from clearway.zones.enums import Restriction
from clearway.zones.schemas import Zone, ZoneName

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


class MatchedZone(Protocol):
    """The fields that determine and name the result once a zone is known to count."""

    id: UUID
    name: str
    restriction: Restriction
    heliport_clearance: bool

    @property
    def translations(self) -> Mapping[str, ZoneName]: ...


@dataclass(frozen=True, slots=True)
class IndexedVolume:
    zone: Zone
    activity: ZoneActivity
    lower_m: float
    polygon: IndexedPolygon


class Airspace:
    """A spatial index of zones. `coverage=None` means no coverage limit.

    It reuses the indexed volumes of `previous` for the `Zone` objects that both contain.
    `previous` must have the same `coverage`.
    """

    def __init__(
        self,
        zones: Sequence[Zone],
        coverage: MultiPolygon | None,
        has_zone_data: bool,
        previous: "Airspace | None" = None,
    ) -> None:
        self.has_zone_data = has_zone_data
        # An IndexedVolume keeps its zone alive, so no other object can have that zone's identity.
        reusable_volumes = previous._volumes_by_zone_identity if previous else {}
        self._volumes_by_zone_identity: dict[int, list[IndexedVolume]] = {
            id(zone): reusable_volumes.get(id(zone)) or _index_zone(zone)
            for zone in sorted(zones, key=get_zone_sort_key)
        }
        self._volumes = list(chain.from_iterable(self._volumes_by_zone_identity.values()))
        self._index = BoundsIndex([volume.polygon.bounds for volume in self._volumes])
        self._coverage: Coverage | WorldCoverage
        if previous:
            self._coverage = previous._coverage
        else:
            self._coverage = WorldCoverage() if coverage is None else Coverage(coverage)

    def find_candidate_volumes(self, shape: Shape) -> list[IndexedVolume]:
        """Return the volumes whose bounding box intersects that of `shape`, in zone sort order."""
        return [self._volumes[index] for index in sorted(self._index.find_indices(shape.bounds))]

    def has_candidate_volume(self, bounds: Sequence[float]) -> bool:
        """Return whether a volume's bounding box intersects (west, south, east, north)."""
        return len(self._index.find_indices(bounds)) > 0

    def covers_shape(self, shape: Shape) -> bool:
        return self._coverage.contains_shape(shape)


def _index_zone(zone: Zone) -> list[IndexedVolume]:
    """Omit the volumes below the ground, where no flight can enter them."""
    activity = ZoneActivity(zone)
    return [
        IndexedVolume(zone, activity, volume.lower_m, IndexedPolygon(volume.geometry.coordinates))
        for volume in zone.volumes
        if volume.upper_m is None or volume.upper_m >= 0
    ]


@dataclass(slots=True)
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
    start_s, end_s = start.timestamp(), end.timestamp()
    zones: list[Zone] = []
    for candidate in airspace.find_candidate_volumes(shape):
        is_matched = zones and zones[-1] is candidate.zone
        if (
            not is_matched
            # A floor equal to max_height_m does not count: Swiss control zones start at exactly
            # 120 m so that a flight at 120 m is free.
            and candidate.lower_m < max_height_m
            and candidate.activity.is_active(start_s, end_s)
            and shape.intersects(candidate.polygon)
        ):
            zones.append(candidate.zone)
    return zones
