"""Parses a feed document: a format's reader, then the mapping rules, then normalization."""

from collections.abc import Callable, Sequence
from datetime import datetime
from zoneinfo import ZoneInfo

from shapely.geometry import shape

from clearway.feeds.config import FeedConfig
from clearway.feeds.ed269.reader import read_ed269_records
from clearway.feeds.ed318.reader import read_ed318_records
from clearway.feeds.errors import FeedError, RecordError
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
from clearway.geojson import MultiPolygon

Reader = Callable[[bytes], Sequence[SourceRecord | UnreadableRecord | IgnoredRecord]]

READERS_BY_FORMAT: dict[str, Reader] = {
    "ed269": read_ed269_records,
    "ed318": read_ed318_records,
    "notam": read_notam_records,
}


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
    coverage_shape = shape(coverage.model_dump()) if coverage else None
    for (index, record), key in zip(records.items(), keys, strict=True):
        metadata = record.metadata if isinstance(record, UnreadableRecord) else record
        rules = find_matching_rules(metadata, feed.rules) if metadata else []
        if metadata and any(rule.drop for rule in rules):
            result.dropped_source_ids.append(metadata.source_id)
            continue
        if isinstance(record, UnreadableRecord) and is_outside_coverage(record, coverage_shape):
            ignored_record = IgnoredRecord(record.source_id or "", OUTSIDE_COVERAGE_REASON)
            result.ignored_records.append(ignored_record)
            continue
        try:
            if isinstance(record, UnreadableRecord):
                raise RecordError(record.reason)
            zone = normalize_record(
                record, key=key, matching_rules=rules, terrain=terrain, time_zone=time_zone, now=now
            )
        except RecordError as error:
            is_expired = metadata is not None and _has_expired(metadata, time_zone, now)
            result.rejected_records.append(
                RejectedRecord(index, record.source_id, str(error), key, is_expired)
            )
        except FeedError as error:
            raise FeedError(f"feed={feed.id!r} source_id={record.source_id!r}: {error}") from error
        else:
            if reason := find_irrelevance_reason(zone.content, coverage_shape):
                result.ignored_records.append(IgnoredRecord(zone.content.source_id, reason))
            else:
                result.zones.append(zone)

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
