"""Turns an approver's temporary zone into the content that a feed's record yields."""

from clearway.checks.area import Area, CircleArea
from clearway.country.schemas import Authority
from clearway.errors import DomainError, ErrorCode
from clearway.feeds.errors import RecordError
from clearway.feeds.geometry import build_polygons
from clearway.feeds.normalization import hash_content
from clearway.feeds.records import Circle
from clearway.feeds.results import ParsedZone
from clearway.geojson import Polygon
from clearway.temporary_zones.models import TemporaryZoneRow
from clearway.zones.enums import ContactPurpose, HeightReference, HeightUnit, ZoneKind
from clearway.zones.schemas import PublishedLimit, Volume, ZoneContact, ZoneContent


def normalize_temporary_zone(zone: TemporaryZoneRow, authority: Authority) -> ParsedZone:
    content = ZoneContent(
        source_id=f"TMP-{zone.id.hex[:8].upper()}",
        kind=ZoneKind.TEMPORARY,
        name=zone.name,
        restriction=zone.restriction,
        rule_text=zone.reason,
        ats_coordination=False,
        heliport_clearance=False,
        volumes=[
            Volume(
                geometry=polygon,
                lower_m=zone.lower_m,
                upper_m=zone.upper_m,
                published_lower=_build_limit(zone.lower_m),
                published_upper=_build_limit(zone.upper_m),
            )
            for polygon in _build_area_polygons(zone.area)
        ],
        valid_from=zone.start,
        valid_to=zone.end,
        schedule=None,
        inactive_intervals=[],
        contacts=[
            ZoneContact(
                **dict(authority),
                service=None,
                url=None,
                purpose=ContactPurpose.INFORMATION,
                lead_time_minutes=None,
            )
        ],
    )
    return ParsedZone(str(zone.id), content, hash_content(content, periods=[]))


def _build_area_polygons(area: Area) -> list[Polygon]:
    if not isinstance(area, CircleArea):
        return build_polygons([area.coordinates])
    try:
        return build_polygons(Circle(area.center, area.radius_m))
    except RecordError as error:
        raise DomainError(ErrorCode.OUTSIDE_COVERAGE, str(error)) from error


def _build_limit(height_m: float) -> PublishedLimit:
    return PublishedLimit(value=height_m, unit=HeightUnit.METRES, reference=HeightReference.GROUND)
