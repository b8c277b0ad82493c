from collections.abc import Collection, Sequence

from clearway.feeds.results import RejectedRecord
from clearway.zones.feed_faults import RejectedFeedRecord

MAX_REPORTED_RECORD_COUNT = 100
MAX_TEXT_LENGTH = 500


def report_rejected_records(
    records: Sequence[RejectedRecord], unexpired_keys: Collection[str]
) -> list[RejectedFeedRecord]:
    """Return at most MAX_REPORTED_RECORD_COUNT of `records`, those whose zone is missing first."""
    ordered = sorted(records, key=lambda record: record.is_expired or record.key in unexpired_keys)
    return [
        RejectedFeedRecord(
            record_index=record.record_index,
            source_id=record.source_id and sanitize_text(record.source_id),
            reason=sanitize_text(record.reason),
            is_previous_version_kept=record.key in unexpired_keys,
            is_expired=record.is_expired,
        )
        for record in ordered[:MAX_REPORTED_RECORD_COUNT]
    ]


def sanitize_text(text: str) -> str:
    """Truncate a document's text, and blank the characters that JSONB or a terminal mishandles."""
    return "".join(
        character if character.isprintable() else " " for character in text[:MAX_TEXT_LENGTH]
    )
