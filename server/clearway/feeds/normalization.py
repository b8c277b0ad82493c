"""Turns a record of any feed format into zone content."""

import hashlib
from datetime import datetime
from zoneinfo import ZoneInfo

from pydantic import TypeAdapter

from clearway.feeds.config import MappingRule
from clearway.feeds.daily_periods import Location
from clearway.feeds.geometry import compute_center
from clearway.feeds.mapping_rules import apply_overrides
from clearway.feeds.records import SourceRecord, TimePeriod
from clearway.feeds.results import ParsedZone
from clearway.feeds.schedule_text import add_schedule_translations, format_schedule
from clearway.feeds.schedules import expand_inactive_intervals, get_validity, normalize_periods
from clearway.feeds.text import join_distinct_paragraphs
from clearway.translations import Language
from clearway.zones.enums import Restriction
from clearway.zones.schemas import Volume, ZoneContent

PERIODS_ADAPTER = TypeAdapter(list[TimePeriod])


def normalize_record(
    record: SourceRecord,
    volumes: list[Volume],
    *,
    key: str,
    matching_rules: list[MappingRule],
    time_zone: ZoneInfo,
    now: datetime,
) -> ParsedZone:
    periods = normalize_periods(record.periods, time_zone)
    validity = get_validity(periods)
    location = Location(compute_center([volume.geometry for volume in volumes]), time_zone)
    published_content = ZoneContent(
        source_id=record.source_id,
        kind=record.kind,
        name=record.name,
        restriction=record.restriction,
        rule_text=join_distinct_paragraphs(record.messages),
        ats_coordination=False,
        heliport_clearance=False,
        volumes=volumes,
        valid_from=validity.start,
        valid_to=validity.end,
        schedule=record.schedule_text or format_schedule(periods, Language.EN),
        inactive_intervals=expand_inactive_intervals(periods, location, now),
        contacts=record.contacts,
        translations=record.translations,
        notam=record.notam,
    )
    content = _limit_approximate_restriction(apply_overrides(published_content, matching_rules))
    content_hash = hash_content(content, periods)
    # Added after hashing: a changed hash rechecks plans, which a reworded translation must not.
    if record.schedule_text is None:
        content.translations = add_schedule_translations(content.translations, periods)
    return ParsedZone(key=key, content=content, content_hash=content_hash)


def _limit_approximate_restriction(content: ZoneContent) -> ZoneContent:
    """Keep an approximate outline from rejecting a plan automatically."""
    is_approximate = content.notam is not None and content.notam.is_approximate
    if is_approximate and content.restriction is Restriction.PROHIBITED:
        return content.model_copy(update={"restriction": Restriction.APPROVAL_REQUIRED})
    return content


def hash_content(content: ZoneContent, periods: list[TimePeriod]) -> str:
    content_json = content.model_dump_json(
        exclude={"inactive_intervals": True, "translations": {"__all__": {"schedule"}}}
    )
    return hashlib.sha256(content_json.encode() + PERIODS_ADAPTER.dump_json(periods)).hexdigest()
