"""Infers the year, and the month where it is omitted, from the NOTAM's validity."""

from calendar import monthrange
from dataclasses import dataclass
from datetime import date, datetime, timedelta

from clearway.feeds.daily_periods import ONE_DAY
from clearway.feeds.notam.schedule.syntax import DateRange, ScheduleError

MAX_DATED_VALIDITY = timedelta(days=5 * 366)


@dataclass(frozen=True)
class Validity:
    """Items B and C in UTC. An `end` of None is open."""

    start: datetime
    end: datetime | None


def resolve_dates(date_ranges: tuple[DateRange, ...], validity: Validity) -> tuple[date, ...]:
    """Return every date of those `date_ranges` that reach into `validity`, in order."""
    dates = {
        day
        for date_range in date_ranges
        for first, last in resolve_date_range(date_range, validity)
        for day in list_dates(first, last)
    }
    return tuple(sorted(dates))


def resolve_date_range(date_range: DateRange, validity: Validity) -> list[tuple[date, date]]:
    """Return the first and last date of each occurrence of `date_range` in `validity`."""
    if validity.end is None or validity.end - validity.start > MAX_DATED_VALIDITY:
        raise ScheduleError(f"validity={validity} does not determine the year of {date_range}")
    start_date, end_date = validity.start.date(), validity.end.date()
    candidates = _list_candidates(date_range, range(start_date.year - 1, end_date.year + 1))
    if not candidates:
        raise ScheduleError(f"date_range={date_range} does not exist")
    matches = [
        (first, last) for first, last in candidates if first <= end_date and last >= start_date
    ]
    if len(matches) > 1 and date_range.first.month is None and date_range.last.month is None:
        raise ScheduleError(f"date_range={date_range} fits {len(matches)} months of the validity")
    # An overnight period can reach into the validity from the previous day.
    return matches or [(first, last) for first, last in candidates if last == start_date - ONE_DAY]


def list_dates(first: date, last: date) -> list[date]:
    return [first + offset * ONE_DAY for offset in range((last - first).days + 1)]


def _list_candidates(date_range: DateRange, years: range) -> list[tuple[date, date]]:
    months = [date_range.first.month] if date_range.first.month else range(1, 13)
    candidates = []
    for year in years:
        for month in months:
            first = _build_date(year, month, date_range.first.day)
            last = _build_last_date(date_range, year, month)
            if first and last and first <= last:
                candidates.append((first, last))
    return candidates


def _build_last_date(date_range: DateRange, first_year: int, first_month: int) -> date | None:
    """Return the end of `date_range`, or None if it cannot start in `first_month`."""
    first, last = date_range.first, date_range.last
    nearest_month = first_month if last.day >= first.day else first_month % 12 + 1
    last_month = last.month or nearest_month
    if first.month is None and last_month != nearest_month:
        return None
    last_year = first_year if last_month >= first_month else first_year + 1
    return _build_date(last_year, last_month, last.day)


def _build_date(year: int, month: int, day: int) -> date | None:
    _, day_count = monthrange(year, month)
    return date(year, month, day) if day <= day_count else None
