"""Turns a record of any feed format into zone content."""

import hashlib
from datetime import datetime
from zoneinfo import ZoneInfo

from pydantic import TypeAdapter

from clearway.feeds.config import MappingRule, TerrainConfig
from clearway.feeds.geometry import build_polygons
from clearway.feeds.heights import GROUND_LEVEL, derive_height_band
from clearway.feeds.mapping_rules import apply_overrides
from clearway.feeds.records import SourceRecord, SourceVolume, TimePeriod
from clearway.feeds.results import ParsedZone
from clearway.feeds.schedule_text import format_schedule
from clearway.feeds.schedules import expand_inactive_intervals, get_validity, normalize_periods
from clearway.feeds.text import join_distinct_paragraphs
from clearway.zones.enums import ZoneKind
from clearway.zones.schemas import Volume, ZoneContent

PERIODS_ADAPTER = TypeAdapter(list[TimePeriod])


def normalize_record(
    record: SourceRecord,
    *,
    key: str,
    matching_rules: list[MappingRule],
    terrain: TerrainConfig,
    time_zone: ZoneInfo,
    now: datetime,
) -> ParsedZone:
    periods = normalize_periods(record.periods, time_zone)
    validity = get_validity(periods)
    published_content = ZoneContent(
        source_id=record.source_id,
        kind=ZoneKind.GEOZONE,
        name=record.name,
        restriction=record.restriction,
        rule_text=join_distinct_paragraphs(record.messages),
        ats_coordination=False,
        heliport_clearance=False,
        volumes=[volume for source in record.volumes for volume in _build_volumes(source, terrain)],
        valid_from=validity.start,
        valid_to=validity.end,
        schedule=format_schedule(periods),
        inactive_intervals=expand_inactive_intervals(periods, time_zone, now),
        contacts=record.contacts,
    )
    content = apply_overrides(published_content, matching_rules)
    return ParsedZone(key=key, content=content, content_hash=hash_content(content, periods))


def _build_volumes(source: SourceVolume, terrain: TerrainConfig) -> list[Volume]:
    """Return one volume for each polygon of `source`."""
    published_lower = source.lower or GROUND_LEVEL
    lower_m, upper_m = derive_height_band(published_lower, source.upper, terrain)
    return [
        Volume(
            geometry=polygon,
            lower_m=lower_m,
            upper_m=upper_m,
            published_lower=published_lower,
            published_upper=source.upper,
        )
        for polygon in build_polygons(source.projection)
    ]


def hash_content(content: ZoneContent, periods: list[TimePeriod]) -> str:
    content_json = content.model_dump_json(exclude={"inactive_intervals"})
    return hashlib.sha256(content_json.encode() + PERIODS_ADAPTER.dump_json(periods)).hexdigest()
