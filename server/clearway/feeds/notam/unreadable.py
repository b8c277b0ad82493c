"""Derives from the intact items of an unreadable NOTAM where and until when it can apply."""

from contextlib import suppress

from clearway.feeds.errors import RecordError
from clearway.feeds.notam.area import build_max_extent
from clearway.feeds.notam.items import find_leading_items, find_source_id
from clearway.feeds.notam.q_line import QLine, parse_q_line
from clearway.feeds.notam.subjects import can_concern_airspace
from clearway.feeds.notam.validity import parse_end, parse_start
from clearway.feeds.records import SourceRecord, TimePeriod, UnreadableRecord
from clearway.feeds.results import IgnoredRecord
from clearway.zones.enums import Restriction


def convert_unreadable_message(text: str, error: RecordError) -> UnreadableRecord | IgnoredRecord:
    source_id = find_source_id(text)
    items = find_leading_items(text)
    q_line = _find_q_line(items)
    if q_line and not can_concern_airspace(q_line):
        return IgnoredRecord(source_id or "", f"code={q_line.code} is not about airspace")
    # The metadata lets a mapping rule drop the NOTAM by its identifier or text.
    metadata = SourceRecord(
        source_id=source_id or "",
        name="",
        restriction=Restriction.APPROVAL_REQUIRED,
        reasons=[],
        messages=[text],
        contacts=[],
        volumes=[],
        periods=_find_periods(items),
    )
    max_extent = build_max_extent(q_line.circle) if q_line and q_line.circle else None
    return UnreadableRecord(source_id, None, str(error), metadata, max_extent)


def _find_q_line(items: dict[str, str]) -> QLine | None:
    try:
        return parse_q_line(items.get("Q", ""))
    except RecordError:
        return None


def _find_periods(items: dict[str, str]) -> list[TimePeriod]:
    """Return no period, which means always active, unless item C is a credible end."""
    start = end = None
    with suppress(RecordError):
        start = parse_start(items.get("B", ""))
    with suppress(RecordError):
        end = parse_end(items.get("C", "")).end
    if end is None or (start is not None and end <= start):
        return []
    return [TimePeriod(start, end)]
