"""Turns time periods into a validity range and UTC inactive intervals.

A time published without a UTC offset may be UTC or local, so the zone is active under both.
"""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from datetime import UTC, datetime, time, timedelta, tzinfo
from zoneinfo import ZoneInfo

from clearway.feeds.records import ALL_WEEKDAYS, MIDNIGHT, DailyPeriod, TimePeriod
from clearway.zones.schemas import TimeInterval

ONE_DAY = timedelta(days=1)
EXPANSION_DURATION = timedelta(days=120)
# Publishers end a period at hh:59 or hh:59:59 where the next one starts on the hour.
MAX_IGNORED_GAP = timedelta(minutes=1)

Interval = tuple[datetime, datetime]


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
    periods: list[TimePeriod], time_zone: ZoneInfo, now: datetime
) -> list[TimeInterval]:
    """Return the gaps of the normalized `periods` from a day before `now` to 120 days after."""
    # Whole UTC days make the result the same for every ingestion of one day.
    today = datetime.combine(now.astimezone(UTC).date(), MIDNIGHT, UTC)
    window = _clip_interval(
        (today - ONE_DAY, today + ONE_DAY + EXPANSION_DURATION), get_validity(periods)
    )
    active_intervals = (
        interval for period in periods for interval in _expand_period(period, window, time_zone)
    )
    return [
        TimeInterval(start=start, end=end)
        for start, end in _find_gaps(active_intervals, window)
        if end - start > MAX_IGNORED_GAP
    ]


def _normalize_period(period: TimePeriod, time_zone: ZoneInfo) -> TimePeriod:
    start = min(_list_utc_candidates(period.start, time_zone)) if period.start else None
    end = max(_list_utc_candidates(period.end, time_zone)) if period.end else None
    if start and end and end < start:
        # Either bound may be the wrong one, so neither may end the zone.
        start, end = end, None
    if end and end == start:
        # As in a daily period, equal bounds mean a whole day.
        end += ONE_DAY
    return TimePeriod(start, end, _merge_daily_periods(period.daily_periods))


def _list_utc_candidates(value: datetime, time_zone: ZoneInfo) -> list[datetime]:
    time_zones: list[tzinfo] = [value.tzinfo] if value.tzinfo else [UTC, time_zone]
    return [value.replace(tzinfo=candidate).astimezone(UTC) for candidate in time_zones]


def _merge_daily_periods(daily_periods: tuple[DailyPeriod, ...]) -> tuple[DailyPeriod, ...]:
    """Merge the weekdays of equal times. Return none if one period fills the whole week."""
    weekdays_by_times: dict[tuple[time, time], set[int]] = defaultdict(set)
    for period in daily_periods:
        weekdays_by_times[period.start, period.end].update(period.weekdays)
    merged_periods = [
        DailyPeriod(tuple(sorted(weekdays)), start, end)
        for (start, end), weekdays in weekdays_by_times.items()
    ]
    if any(
        period.weekdays == ALL_WEEKDAYS and period.start == period.end for period in merged_periods
    ):
        return ()
    merged_periods.sort(key=lambda period: (period.weekdays, period.start.isoformat()))
    return tuple(merged_periods)


def _expand_period(period: TimePeriod, window: Interval, time_zone: ZoneInfo) -> list[Interval]:
    period_window = _clip_interval(window, period)
    if not period.daily_periods:
        return [period_window]
    return [
        _clip_interval(interval, period)
        for daily_period in period.daily_periods
        for interval in _expand_daily_period(daily_period, period_window, time_zone)
    ]


def _expand_daily_period(
    period: DailyPeriod, window: Interval, time_zone: ZoneInfo
) -> Iterator[Interval]:
    # A UTC offset and an overnight period each let a neighbouring date reach into the window.
    first_date = window[0].date() - 2 * ONE_DAY
    last_date = window[1].date() + ONE_DAY
    for day_index in range((last_date - first_date).days + 1):
        start_date = first_date + day_index * ONE_DAY
        if start_date.weekday() in period.weekdays:
            end_date = start_date if period.end > period.start else start_date + ONE_DAY
            starts = _list_utc_candidates(datetime.combine(start_date, period.start), time_zone)
            ends = _list_utc_candidates(datetime.combine(end_date, period.end), time_zone)
            yield min(starts), max(ends)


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
