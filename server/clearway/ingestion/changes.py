"""The difference between a feed's stored zones and its latest document. No database access."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta

from clearway.feeds.results import ParsedFeed, ParsedZone, RejectedRecord
from clearway.zones.models import ZoneRow

# Intervals reach 120 days ahead and a flight starts at most 90 days ahead. Rewriting them weekly
# keeps a margin for feed outages without sending every scheduled zone to clients each day.
INTERVAL_REFRESH_PERIOD = timedelta(days=7)


@dataclass(frozen=True)
class ZoneChanges:
    changed_zones: list[ParsedZone] = field(default_factory=list)
    """Zones that are new or have a different content hash."""
    refreshed_zones: list[ParsedZone] = field(default_factory=list)
    """Unchanged zones whose stored inactive intervals are due for replacement."""
    removed_keys: list[str] = field(default_factory=list)

    @property
    def is_empty(self) -> bool:
        return not (self.changed_zones or self.refreshed_zones or self.removed_keys)


def compute_changes(
    stored_rows: Sequence[ZoneRow], parsed_feed: ParsedFeed, now: datetime
) -> ZoneChanges:
    rows_by_key = {row.key: row for row in stored_rows}
    changed_zones = []
    refreshed_zones = []
    for zone in parsed_feed.zones:
        row = rows_by_key.get(zone.key)
        if row is None or row.content_hash != zone.content_hash:
            changed_zones.append(zone)
        elif _needs_interval_refresh(row, zone, now):
            refreshed_zones.append(zone)
    return ZoneChanges(changed_zones, refreshed_zones, _find_removed_keys(stored_rows, parsed_feed))


def has_unreadable_zones(
    stored_rows: Sequence[ZoneRow], rejected_records: Sequence[RejectedRecord], now: datetime
) -> bool:
    """Return whether an unexpired rejected record has no unexpired version in `stored_rows`."""
    stored_keys = find_unexpired_keys(stored_rows, now)
    return any(
        not record.is_expired and record.key not in stored_keys for record in rejected_records
    )


def find_unexpired_keys(stored_rows: Sequence[ZoneRow], now: datetime) -> set[str]:
    return {row.key for row in stored_rows if row.valid_to is None or row.valid_to > now}


def find_absent_keys(stored_rows: Sequence[ZoneRow], parsed_feed: ParsedFeed) -> set[str]:
    """Return the stored keys that have neither a zone nor a rejected record in `parsed_feed`."""
    parsed_keys = {zone.key for zone in parsed_feed.zones}
    rejected_source_ids = {record.source_id for record in parsed_feed.rejected_records}
    return {
        row.key for row in stored_rows if row.source_id not in rejected_source_ids
    } - parsed_keys


def _needs_interval_refresh(row: ZoneRow, zone: ParsedZone, now: datetime) -> bool:
    is_due = now - row.intervals_expanded_at >= INTERVAL_REFRESH_PERIOD
    return is_due and bool(zone.content.inactive_intervals)


def _find_removed_keys(stored_rows: Sequence[ZoneRow], parsed_feed: ParsedFeed) -> list[str]:
    absent_keys = find_absent_keys(stored_rows, parsed_feed)
    if any(record.source_id is None for record in parsed_feed.rejected_records):
        # A rejected record without an identifier could be any zone not dropped or withdrawn.
        dropped_source_ids = set(parsed_feed.dropped_source_ids)
        dropped_keys = {row.key for row in stored_rows if row.source_id in dropped_source_ids}
        absent_keys &= dropped_keys.union(parsed_feed.withdrawn_keys)
    return sorted(absent_keys)
