"""Expands a daily period into UTC intervals.

A time published without a UTC offset may be UTC or local, and a sun event that does not occur has
no time. Each gives several candidates, and the zone is active under all of them.
"""

from collections.abc import Iterator
from datetime import UTC, date, datetime, time, timedelta, tzinfo
from typing import NamedTuple
from zoneinfo import ZoneInfo

from clearway.feeds.records import DailyPeriod, SunEvent, SunTime
from clearway.feeds.sun import compute_event_time, compute_mean_solar_noon
from clearway.geojson import Position

ONE_DAY = timedelta(days=1)
ONE_MINUTE = timedelta(minutes=1)
EVENING_EVENTS = {SunEvent.SUNSET, SunEvent.CIVIL_DUSK}
# A later start, as in 2200-SS, may be the local midnight before the next day's sunset.
MAX_AFTERNOON_DURATION = timedelta(hours=8)

Interval = tuple[datetime, datetime]


class Location(NamedTuple):
    position: Position
    time_zone: ZoneInfo


def expand_daily_period(
    period: DailyPeriod, window: Interval, location: Location
) -> Iterator[Interval]:
    # A UTC offset and an overnight period each let a neighbouring date reach into the window.
    first_date = window[0].date() - 2 * ONE_DAY
    last_date = window[1].date() + ONE_DAY
    for day_index in range((last_date - first_date).days + 1):
        start_date = first_date + day_index * ONE_DAY
        if is_start_date(period, start_date):
            start, end = _build_interval(period, start_date, location)
            if start < end:
                yield start, end


def list_utc_candidates(value: datetime, time_zone: ZoneInfo) -> list[datetime]:
    time_zones: list[tzinfo] = [value.tzinfo] if value.tzinfo else [UTC, time_zone]
    return [value.replace(tzinfo=candidate).astimezone(UTC) for candidate in time_zones]


def is_start_date(period: DailyPeriod, day: date) -> bool:
    return (
        day.weekday() in period.weekdays
        and (not period.dates or day in period.dates)
        and day not in period.excluded_dates
    )


def _build_interval(period: DailyPeriod, start_date: date, location: Location) -> Interval:
    starts = _list_time_candidates(period.start, start_date, location)
    ends = _list_time_candidates(period.end, start_date, location)
    if isinstance(period.start, time) and isinstance(period.end, time):
        is_overnight = period.end <= period.start
    elif isinstance(period.start, time) and _is_evening_event(period.end):
        # 1600-SS is empty on a day whose sunset is before 16:00.
        noon = compute_mean_solar_noon(start_date, location.position)
        is_overnight = max(min(ends), noon + MAX_AFTERNOON_DURATION) <= max(starts)
    else:
        is_overnight = min(ends) <= max(starts)
    if is_overnight:
        ends = _list_time_candidates(period.end, start_date + ONE_DAY, location)
    return min(starts), max(ends)


def _is_evening_event(value: time | SunTime) -> bool:
    return isinstance(value, SunTime) and value.event in EVENING_EVENTS


def _list_time_candidates(value: time | SunTime, day: date, location: Location) -> list[datetime]:
    if isinstance(value, time):
        return list_utc_candidates(datetime.combine(day, value), location.time_zone)
    event_time = compute_event_time(value.event, day, location.position)
    if event_time is None:
        noon = compute_mean_solar_noon(day, location.position)
        bounds = (noon - ONE_DAY / 2, noon + ONE_DAY / 2)
    else:
        # An almanac may round the event to either of the adjacent minutes.
        bounds = (event_time, event_time + ONE_MINUTE)
    offset = value.offset_min * ONE_MINUTE
    return [bound.replace(second=0, microsecond=0) + offset for bound in bounds]
