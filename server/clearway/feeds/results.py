from dataclasses import dataclass

from clearway.zones.schemas import ZoneContent


@dataclass(frozen=True)
class ParsedZone:
    key: str
    """Unique within the feed, and the same for this zone in the feed's next edition."""
    content: ZoneContent
    content_hash: str
    """Covers the schedule's definition but not `inactive_intervals`, which move with the clock."""


@dataclass(frozen=True)
class RejectedRecord:
    record_index: int
    source_id: str | None
    reason: str
    key: str
    """The key under which an earlier version of the record would be stored."""
    is_expired: bool


@dataclass(frozen=True)
class ParsedFeed:
    zones: list[ParsedZone]
    rejected_records: list[RejectedRecord]
    dropped_source_ids: list[str]
    """Identifiers of the records that a mapping rule dropped."""
