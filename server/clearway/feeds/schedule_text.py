"""Formats normalized time periods for display, for example "Mon–Fri 06:00–21:00 UTC".

A record whose daily periods have dates or sun time offsets supplies its own `schedule_text`.
"""

from datetime import UTC, datetime, time
from itertools import groupby

from clearway.feeds.records import ALL_WEEKDAYS, DailyPeriod, SunEvent, SunTime, TimePeriod

WEEKDAY_LABELS = ("Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun")
SUN_EVENT_LABELS = {
    SunEvent.CIVIL_DAWN: "civil dawn",
    SunEvent.SUNRISE: "sunrise",
    SunEvent.SUNSET: "sunset",
    SunEvent.CIVIL_DUSK: "civil dusk",
}
OPEN_START = datetime.min.replace(tzinfo=UTC)


def format_schedule(periods: list[TimePeriod]) -> str | None:
    """Return one line per period. A single period's dates are left to the zone's validity."""
    if len(periods) == 1:
        return _format_daily_periods(periods[0].daily_periods) or None
    sorted_periods = sorted(periods, key=lambda period: period.start or OPEN_START)
    return "\n".join(_format_period(period) for period in sorted_periods)


def _format_period(period: TimePeriod) -> str:
    parts = [_format_bounds(period.start, period.end), _format_daily_periods(period.daily_periods)]
    return ": ".join(part for part in parts if part)


def _format_bounds(start: datetime | None, end: datetime | None) -> str:
    if start and end and start.date() == end.date():
        return f"{_format_datetime(start)}–{end:%H:%M} UTC"
    if start and end:
        return f"{_format_datetime(start)} – {_format_datetime(end)} UTC"
    if start:
        return f"From {_format_datetime(start)} UTC"
    if end:
        return f"Until {_format_datetime(end)} UTC"
    return ""


def _format_datetime(value: datetime) -> str:
    return f"{value.day} {value:%b %Y %H:%M}"


def _format_daily_periods(daily_periods: tuple[DailyPeriod, ...]) -> str:
    """Name each set of weekdays before its times, and each UTC offset after its times."""
    parts = []
    for offset_name, offset_periods in groupby(daily_periods, _get_offset_name):
        text = "; ".join(
            f"{_format_weekdays(weekdays)} {', '.join(map(_format_times, periods))}"
            for weekdays, periods in groupby(offset_periods, lambda period: period.weekdays)
        )
        parts.append(f"{text} {offset_name}" if offset_name else text)
    return "; ".join(parts)


def _get_offset_name(period: DailyPeriod) -> str | None:
    clock_times = [value for value in (period.start, period.end) if isinstance(value, time)]
    return clock_times[0].tzname() if clock_times else None


def _format_times(period: DailyPeriod) -> str:
    end_text = _format_time(period.end)
    return f"{_format_time(period.start)}–{'24:00' if end_text == '00:00' else end_text}"


def _format_time(value: time | SunTime) -> str:
    return f"{value:%H:%M}" if isinstance(value, time) else SUN_EVENT_LABELS[value.event]


def _format_weekdays(weekdays: tuple[int, ...]) -> str:
    if weekdays == ALL_WEEKDAYS:
        return "Daily"
    range_starts = [WEEKDAY_LABELS[day] for day in weekdays if day - 1 not in weekdays]
    range_ends = [WEEKDAY_LABELS[day] for day in weekdays if day + 1 not in weekdays]
    return ", ".join(
        start if start == end else f"{start}–{end}"
        for start, end in zip(range_starts, range_ends, strict=True)
    )
