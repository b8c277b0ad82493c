"""The elements of item D, before its dates are resolved against the NOTAM's validity."""

from dataclasses import dataclass
from datetime import UTC, time

from clearway.feeds.records import SunTime

UTC_MIDNIGHT = time(0, tzinfo=UTC)
# ICAO writes the end of a day as 2359. Some publishers write 2400.
END_OF_DAY = time(23, 59, tzinfo=UTC)


class ScheduleError(ValueError):
    """Item D is malformed, ambiguous or inconsistent with the validity."""


@dataclass(frozen=True)
class Weekday:
    index: int
    """0 is Monday."""


@dataclass(frozen=True)
class PartialDate:
    day: int
    month: int | None = None


@dataclass(frozen=True)
class DateRange:
    """Includes both bounds. A single date has equal bounds."""

    first: PartialDate
    last: PartialDate


@dataclass(frozen=True)
class TimeRange:
    start: time | SunTime
    end: time | SunTime


@dataclass(frozen=True)
class DayList:
    """Either weekdays or dates, never both."""

    weekdays: tuple[int, ...] = ()
    date_ranges: tuple[DateRange, ...] = ()


@dataclass(frozen=True)
class RepeatingRule:
    """The same times on each of several days, as in "MON-FRI 0800-1100 1300-1600"."""

    days: DayList
    time_ranges: tuple[TimeRange, ...]
    excluded_days: DayList


@dataclass(frozen=True)
class ContinuousRule:
    """One period over several days, as in "MON 0800-FRI 1600". `days` is one range, in order."""

    days: DayList
    time_range: TimeRange
    excluded_days: DayList


Rule = RepeatingRule | ContinuousRule
NO_DAYS = DayList()
