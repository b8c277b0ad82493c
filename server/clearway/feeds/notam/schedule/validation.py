"""Rejects schedules that are well-formed but unsafe to rely on."""

from datetime import date, datetime, time

from clearway.feeds.daily_periods import ONE_DAY, is_start_date
from clearway.feeds.notam.schedule.dates import (
    MAX_DATED_VALIDITY,
    Validity,
    list_dates,
    resolve_date_range,
    resolve_dates,
)
from clearway.feeds.notam.schedule.periods import build_periods
from clearway.feeds.notam.schedule.syntax import NO_DAYS, Rule, ScheduleError
from clearway.feeds.records import DailyPeriod


def require_dates_in_validity(rules: list[Rule], validity: Validity) -> None:
    """An active date outside the validity may be a mistyped date inside it."""
    for rule in rules:
        for date_range in rule.days.date_ranges:
            if not resolve_date_range(date_range, validity):
                raise ScheduleError(f"date_range={date_range} is outside validity={validity}")


def reject_ambiguous_exclusion(rules: list[Rule], validity: Validity) -> None:
    """A final EXC may apply to its own rule or to all of them, so both readings must agree."""
    excluded_days = rules[-1].excluded_days
    if excluded_days == NO_DAYS:
        return
    excluded_dates = set(resolve_dates(excluded_days.date_ranges, validity))
    earlier_periods = (period for rule in rules[:-1] for period in build_periods(rule, validity))
    for period in earlier_periods:
        for day in _list_start_dates(period, validity):
            if day in excluded_dates or day.weekday() in excluded_days.weekdays:
                raise ScheduleError(f"excluded day={day} is active under an earlier rule")


def require_activity(periods: list[DailyPeriod], validity: Validity) -> None:
    """A NOTAM that would never be active has a mistake in its schedule or in its validity."""
    if not any(
        _overlaps_validity(period, start_date, validity)
        for period in periods
        for start_date in _list_start_dates(period, validity)
    ):
        raise ScheduleError(f"no period overlaps validity={validity}")


def _list_start_dates(period: DailyPeriod, validity: Validity) -> list[date]:
    """Include the day before `validity`, from which an overnight period can reach into it."""
    search_end = validity.start + MAX_DATED_VALIDITY
    last_date = min(validity.end or search_end, search_end).date()
    dates = list_dates(validity.start.date() - ONE_DAY, last_date)
    return [day for day in dates if is_start_date(period, day)]


def _overlaps_validity(period: DailyPeriod, start_date: date, validity: Validity) -> bool:
    if not (isinstance(period.start, time) and isinstance(period.end, time)):
        # Sun times depend on the zone's position, so only the date can be compared here.
        return start_date >= validity.start.date()
    end_date = start_date if period.end > period.start else start_date + ONE_DAY
    start = datetime.combine(start_date, period.start)
    end = datetime.combine(end_date, period.end)
    return max(start, validity.start) < min(end, validity.end or end)
