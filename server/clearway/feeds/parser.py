"""Parses a feed document: a format's reader, then the mapping rules, then normalization."""

from collections.abc import Callable, Sequence
from datetime import datetime
from typing import NamedTuple
from zoneinfo import ZoneInfo

from shapely.geometry import shape

from clearway.feeds.config import FeedConfig, MappingRule
from clearway.feeds.ed269.reader import read_ed269_records
from clearway.feeds.ed318.reader import read_ed318_records
from clearway.feeds.errors import FeedError
from clearway.feeds.keys import assign_keys
from clearway.feeds.mapping_rules import find_matching_rules
from clearway.feeds.normalization import normalize_record
from clearway.feeds.notam.reader import read_notam_records
from clearway.feeds.notam.relevance import (
    OUTSIDE_COVERAGE_REASON,
    find_irrelevance_reason,
    is_outside_coverage,
)
from clearway.feeds.records import SourceRecord, UnreadableRecord
from clearway.feeds.results import IgnoredRecord, ParsedFeed, RejectedRecord, WithdrawnRecord
from clearway.feeds.schedules import get_validity, normalize_periods
from clearway.feeds.terrain.grid import Terrain
from clearway.feeds.volumes import RecordWithVolumes, build_volumes
from clearway.geojson import MultiPolygon

Reader = Callable[[bytes], Sequence[SourceRecord | UnreadableRecord | IgnoredRecord]]

READERS_BY_FORMAT: dict[str, Reader] = {
    "ed269": read_ed269_records,
    "ed318": read_ed318_records,
    "notam": read_notam_records,
}


class RetainedRecord(NamedTuple):
    """A record that no mapping rule drops."""

    record_index: int
    key: str
    record: SourceRecord | UnreadableRecord
    matching_rules: list[MappingRule]


def parse_feed(
    content: bytes,
    *,
    feed: FeedConfig,
    terrain: Terrain,
    time_zone: ZoneInfo,
    now: datetime,
    coverage: MultiPolygon | None = None,
) -> ParsedFeed:
    """Return the zones of `content`, including expired ones, without irrelevant NOTAMs.

    Raises FeedError if the document is unreadable, if it has only rejected records, or if
    `terrain` is too coarse for one of its floors.
    """
    entries = READERS_BY_FORMAT[feed.format](content)
    records = {
        index: entry for index, entry in enumerate(entries) if not isinstance(entry, IgnoredRecord)
    }
    keys = assign_keys(list(records.values()))
    result = ParsedFeed(
        zones=[],
        rejected_records=[],
        dropped_source_ids=[],
        ignored_records=[entry for entry in entries if isinstance(entry, IgnoredRecord)],
        withdrawn_keys=[entry.source_id for entry in entries if isinstance(entry, WithdrawnRecord)],
    )
    retained_records = []
    for (index, record), key in zip(records.items(), keys, strict=True):
        metadata = record.metadata if isinstance(record, UnreadableRecord) else record
        rules = find_matching_rules(metadata, feed.rules) if metadata else []
        if metadata and any(rule.drop for rule in rules):
            result.dropped_source_ids.append(metadata.source_id)
        else:
            retained_records.append(RetainedRecord(index, key, record, rules))

    coverage_shape = shape(coverage.model_dump()) if coverage else None
    outcomes = build_volumes([retained.record for retained in retained_records], terrain, feed.id)
    for (index, key, _, rules), outcome in zip(retained_records, outcomes, strict=True):
        if isinstance(outcome, RecordWithVolumes):
            source, volumes = outcome
            zone = normalize_record(
                source, volumes, key=key, matching_rules=rules, time_zone=time_zone, now=now
            )
            if reason := find_irrelevance_reason(zone.content, coverage_shape):
                result.ignored_records.append(IgnoredRecord(zone.content.source_id, reason))
            else:
                result.zones.append(zone)
        elif is_outside_coverage(outcome, coverage_shape):
            ignored_record = IgnoredRecord(outcome.source_id or "", OUTSIDE_COVERAGE_REASON)
            result.ignored_records.append(ignored_record)
        else:
            metadata = outcome.metadata
            is_expired = metadata is not None and _has_expired(metadata, time_zone, now)
            result.rejected_records.append(
                RejectedRecord(index, outcome.source_id, outcome.reason, key, is_expired)
            )

    # An error report in JSON, or a changed format, must not pass for an up-to-date feed.
    if records and len(result.rejected_records) == len(entries):
        raise FeedError(
            f"every record is rejected (record_count={len(records)}); "
            f"the first: {result.rejected_records[0].reason}",
            result.rejected_records,
        )
    return result


def _has_expired(record: SourceRecord, time_zone: ZoneInfo, now: datetime) -> bool:
    end = get_validity(normalize_periods(record.periods, time_zone)).end
    return end is not None and end <= now
