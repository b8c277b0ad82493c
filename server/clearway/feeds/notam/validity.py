"""Reads the validity of items B and C, which are always in UTC."""

import re
import reprlib
from datetime import UTC, datetime, timedelta
from typing import NamedTuple

from clearway.feeds.errors import RecordError


class Validity(NamedTuple):
    start: datetime
    end: datetime | None = None
    is_end_estimated: bool = False
    estimated_end: datetime | None = None


def parse_validity(item_b: str, item_c: str) -> Validity:
    """A NOTAM with an estimated end stays in force until it is replaced or cancelled."""
    start = _parse_date_time("B", item_b)
    if item_c == "PERM":
        return Validity(start)
    if item_c in {"", "UFN"}:
        return Validity(start, is_end_estimated=True)
    end = _parse_date_time("C", item_c.removesuffix("EST").rstrip())
    if item_c.endswith("EST"):
        return Validity(start, is_end_estimated=True, estimated_end=end)
    return Validity(start, end)


def _parse_date_time(label: str, text: str) -> datetime:
    message = f"item {label}={reprlib.repr(text)} is not a date and time as YYMMDDhhmm"
    digits = text.replace(" ", "").removesuffix("UTC")
    if not re.fullmatch(r"\d{10}", digits):
        raise RecordError(message)
    year, month, day, hour, minute = (int(field) for field in re.findall(r"\d\d", digits))
    try:
        if (hour, minute) == (24, 0):
            return datetime(2000 + year, month, day, tzinfo=UTC) + timedelta(days=1)
        return datetime(2000 + year, month, day, hour, minute, tzinfo=UTC)
    except ValueError as error:
        raise RecordError(message) from error
