"""Converts the rules of item D to daily periods."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import date, time
from typing import TypeVar

from clearway.feeds.notam.schedule.dates import (
    Validity,
    list_dates,
    resolve_date_range,
    resolve_dates,
)
from clearway.feeds.notam.schedule.syntax import (
    END_OF_DAY,
    UTC_MIDNIGHT,
    ContinuousRule,
    RepeatingRule,
    Rule,
    ScheduleError,
    TimeRange,
)
from clearway.feeds.records import ALL_WEEKDAYS, DailyPeriod

Day = TypeVar("Day", int, date)


def build_periods(rule: Rule, validity: Validity) -> list[DailyPeriod]:
    """Return the periods of `rule`. None of them starts on one of its excluded days.

    Each date range of `rule` must reach into `validity`: a period without dates means every day.
    """
    if isinstance(rule, RepeatingRule):
        periods = _build_repeating_periods(rule, validity)
    elif rule.days.weekdays:
        periods = _build_continuous_weekday_periods(rule)
    else:
        periods = _build_continuous_date_periods(rule, validity)
    excluded_dates = resolve_dates(rule.excluded_days.date_ranges, validity)
    return [
        replace(period, weekdays=tuple(sorted(weekdays)), excluded_dates=excluded_dates)
        for period in periods
        if (weekdays := set(period.weekdays) - set(rule.excluded_days.weekdays))
    ]


def _build_repeating_periods(rule: RepeatingRule, validity: Validity) -> list[DailyPeriod]:
    if rule.days.weekdays:
        return [_build_period(times, weekdays=rule.days.weekdays) for times in rule.time_ranges]
    dates = resolve_dates(rule.days.date_ranges, validity)
    return [_build_period(times, dates=dates) for times in rule.time_ranges]


def _build_continuous_weekday_periods(rule: ContinuousRule) -> list[DailyPeriod]:
    return [
        _build_period(times, weekdays=weekdays)
        for weekdays, times in _split_at_midnight(rule.days.weekdays, rule.time_range)
    ]


def _build_continuous_date_periods(rule: ContinuousRule, validity: Validity) -> list[DailyPeriod]:
    return [
        _build_period(times, dates=dates)
        for first, last in resolve_date_range(rule.days.date_ranges[0], validity)
        for dates, times in _split_at_midnight(list_dates(first, last), rule.time_range)
    ]


def _split_at_midnight(
    days: Sequence[Day], time_range: TimeRange
) -> list[tuple[Sequence[Day], TimeRange]]:
    """Split a continuous period into its first day, its whole days and its last day."""
    start, end = time_range.start, time_range.end
    if len(days) == 1:
        if not (isinstance(start, time) and isinstance(end, time) and start < end):
            raise ScheduleError(f"end={end} may not follow start={start} on day={days[0]}")
        return [(days, time_range)]
    segments = [(days[:1], TimeRange(start, UTC_MIDNIGHT))]
    if len(days) > 2:
        segments.append((days[1:-1], TimeRange(UTC_MIDNIGHT, UTC_MIDNIGHT)))
    if end != UTC_MIDNIGHT:
        segments.append((days[-1:], TimeRange(UTC_MIDNIGHT, end)))
    return segments


def _build_period(
    time_range: TimeRange, *, weekdays: Sequence[int] = ALL_WEEKDAYS, dates: Sequence[date] = ()
) -> DailyPeriod:
    start, end = time_range.start, time_range.end
    # Equal times mean 24 hours, so "2359-2359" keeps its end.
    if end == END_OF_DAY and start != END_OF_DAY:
        end = UTC_MIDNIGHT
    return DailyPeriod(tuple(weekdays), start, end, dates=tuple(dates))
