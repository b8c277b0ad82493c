"""Reads the validity of items B and C, which are always in UTC."""

import re
import reprlib
from datetime import UTC, datetime, timedelta
from typing import NamedTuple

from clearway.feeds.errors import RecordError
from clearway.feeds.notam.schedule.tokens import MONTH_NAMES

# Briefings can spell a time as "2026 JUN 01 08:00".
SPELLED_DATE_TIME = re.compile(rf"20(\d\d)({'|'.join(MONTH_NAMES)})(\d\d)(\d\d):(\d\d)")


class Validity(NamedTuple):
    start: datetime | None = None
    end: datetime | None = None
    is_end_estimated: bool = False
    estimated_end: datetime | None = None


def parse_validity(item_b: str, item_c: str) -> Validity:
    start = parse_start(item_b)
    return parse_end(item_c)._replace(start=start)


def parse_start(item_b: str) -> datetime | None:
    """WIE means "with immediate effect", and WEF "with effect from" (ICAO Doc 8400)."""
    return None if item_b == "WIE" else _parse_date_time("B", item_b.removeprefix("WEF"))


def parse_end(item_c: str) -> Validity:
    """A NOTAM with an estimated end stays in force until it is replaced or cancelled."""
    if item_c == "PERM":
        return Validity()
    if item_c in {"", "UFN"}:
        return Validity(is_end_estimated=True)
    end = _parse_date_time("C", item_c.removesuffix("EST").rstrip())
    if item_c.endswith("EST"):
        return Validity(is_end_estimated=True, estimated_end=end)
    return Validity(end=end)


def _parse_date_time(label: str, text: str) -> datetime:
    message = f"item {label}={reprlib.repr(text)} is not a date and time as YYMMDDhhmm"
    digits = text.replace(" ", "").removesuffix("UTC")
    if match := SPELLED_DATE_TIME.fullmatch(digits):
        digits = f"{match[1]}{MONTH_NAMES.index(match[2]) + 1:02}{match[3]}{match[4]}{match[5]}"
    if not re.fullmatch(r"\d{10}", digits):
        raise RecordError(message)
    year, month, day, hour, minute = (int(field) for field in re.findall(r"\d\d", digits))
    try:
        if (hour, minute) == (24, 0):
            return datetime(2000 + year, month, day, tzinfo=UTC) + timedelta(days=1)
        return datetime(2000 + year, month, day, hour, minute, tzinfo=UTC)
    except ValueError as error:
        raise RecordError(message) from error
