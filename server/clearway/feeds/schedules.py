"""Turns time periods into a validity range and UTC inactive intervals."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from clearway.feeds.daily_periods import (
    ONE_DAY,
    Interval,
    Location,
    expand_daily_period,
    list_utc_candidates,
)
from clearway.feeds.records import ALL_WEEKDAYS, MIDNIGHT, DailyPeriod, TimePeriod
from clearway.zones.schemas import TimeInterval

EXPANSION_DURATION = timedelta(days=120)
# Publishers end a period at hh:59 or hh:59:59 where the next one starts on the hour.
MAX_IGNORED_GAP = timedelta(minutes=1)


def normalize_periods(periods: list[TimePeriod], time_zone: ZoneInfo) -> list[TimePeriod]:
    """Return at least one period, each with UTC bounds and merged daily periods."""
    normalized_periods = [_normalize_period(period, time_zone) for period in periods]
    always_active = TimePeriod()
    if not normalized_periods or always_active in normalized_periods:
        return [always_active]
    return list(dict.fromkeys(normalized_periods))


def get_validity(periods: list[TimePeriod]) -> TimePeriod:
    """Return the shortest period that covers the normalized `periods`."""
    starts = [period.start for period in periods if period.start]
    ends = [period.end for period in periods if period.end]
    return TimePeriod(
        start=min(starts) if len(starts) == len(periods) else None,
        end=max(ends) if len(ends) == len(periods) else None,
    )


def expand_inactive_intervals(
    periods: list[TimePeriod], location: Location, now: datetime
) -> list[TimeInterval]:
    """Return the gaps of the normalized `periods` from a day before `now` to 120 days after."""
    # Whole UTC days make the result the same for every ingestion of one day.
    today = datetime.combine(now.astimezone(UTC).date(), MIDNIGHT, UTC)
    window = _clip_interval(
        (today - ONE_DAY, today + ONE_DAY + EXPANSION_DURATION), get_validity(periods)
    )
    active_intervals = (
        interval for period in periods for interval in _expand_period(period, window, location)
    )
    return [
        TimeInterval(start=start, end=end)
        for start, end in _find_gaps(active_intervals, window)
        if end - start > MAX_IGNORED_GAP
    ]


def _normalize_period(period: TimePeriod, time_zone: ZoneInfo) -> TimePeriod:
    start = min(list_utc_candidates(period.start, time_zone)) if period.start else None
    end = max(list_utc_candidates(period.end, time_zone)) if period.end else None
    if start and end and end < start:
        # Either bound may be the wrong one, so neither may end the zone.
        start, end = end, None
    if end and end == start:
        # As in a daily period, equal bounds mean a whole day.
        end += ONE_DAY
    return TimePeriod(start, end, _merge_daily_periods(period.daily_periods))


def _merge_daily_periods(daily_periods: tuple[DailyPeriod, ...]) -> tuple[DailyPeriod, ...]:
    """Merge periods that differ only in weekdays. Return none if one period fills every day."""
    weekdays_by_period: dict[DailyPeriod, set[int]] = defaultdict(set)
    for period in daily_periods:
        weekdays_by_period[replace(period, weekdays=())].update(period.weekdays)
    merged_periods = [
        replace(period, weekdays=tuple(sorted(weekdays)))
        for period, weekdays in weekdays_by_period.items()
    ]
    if any(
        period == DailyPeriod(ALL_WEEKDAYS, period.start, period.start) for period in merged_periods
    ):
        return ()
    merged_periods.sort(key=lambda period: (period.weekdays, str(period.start)))
    return tuple(merged_periods)


def _expand_period(period: TimePeriod, window: Interval, location: Location) -> list[Interval]:
    period_window = _clip_interval(window, period)
    if not period.daily_periods:
        return [period_window]
    return [
        _clip_interval(interval, period)
        for daily_period in period.daily_periods
        for interval in expand_daily_period(daily_period, period_window, location)
    ]


def _clip_interval(interval: Interval, period: TimePeriod) -> Interval:
    """Limit `interval` to the bounds of `period`. An empty result does not end after its start."""
    start, end = interval
    return max(start, period.start or start), min(end, period.end or end)


def _find_gaps(intervals: Iterable[Interval], window: Interval) -> Iterator[Interval]:
    gap_start, window_end = window
    for start, end in sorted(intervals):
        if start >= min(end, window_end):
            continue
        if start > gap_start:
            yield gap_start, start
        gap_start = max(gap_start, end)
    if window_end > gap_start:
        yield gap_start, window_end
