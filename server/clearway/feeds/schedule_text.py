"""Formats normalized time periods for display, for example "Mon–Fri 06:00–21:00 UTC".

A record whose daily periods have dates or sun time offsets supplies its own `schedule_text`.
"""

from datetime import UTC, datetime, time
from importlib.resources import files
from itertools import groupby

from pydantic import BaseModel

from clearway.feeds.records import ALL_WEEKDAYS, DailyPeriod, SunEvent, SunTime, TimePeriod
from clearway.translations import Language, load_catalogue
from clearway.zones.schemas import ZoneText


class ScheduleLabels(BaseModel):
    daily: str
    weekdays: list[str]
    months: list[str]
    date: str
    open_end: str
    open_start: str
    separator: str
    sun_events: dict[SunEvent, str]


LABELS_BY_LANGUAGE = {
    language: ScheduleLabels(**texts)
    for language, texts in load_catalogue(files("clearway.feeds") / "schedule_texts").items()
}
OPEN_START = datetime.min.replace(tzinfo=UTC)


def format_schedule(periods: list[TimePeriod], language: Language) -> str | None:
    """Return one line per period. A single period's dates are left to the zone's validity."""
    labels = LABELS_BY_LANGUAGE[language]
    if len(periods) == 1:
        return _format_daily_periods(periods[0].daily_periods, labels) or None
    sorted_periods = sorted(periods, key=lambda period: period.start or OPEN_START)
    return "\n".join(_format_period(period, labels) for period in sorted_periods)


def add_schedule_translations(
    translations: dict[str, ZoneText], periods: list[TimePeriod]
) -> dict[str, ZoneText]:
    """Return `translations` with the schedule in each language but English, the zone's default."""
    merged_translations = dict(translations)
    for language in Language:
        if language is not Language.EN and (schedule := format_schedule(periods, language)):
            text = translations.get(language, ZoneText())
            merged_translations[language.value] = text.model_copy(update={"schedule": schedule})
    return merged_translations


def _format_period(period: TimePeriod, labels: ScheduleLabels) -> str:
    parts = [
        _format_bounds(period.start, period.end, labels),
        _format_daily_periods(period.daily_periods, labels),
    ]
    return labels.separator.join(part for part in parts if part)


def _format_bounds(start: datetime | None, end: datetime | None, labels: ScheduleLabels) -> str:
    if start and end and start.date() == end.date():
        return f"{_format_datetime(start, labels)}–{end:%H:%M} UTC"
    if start and end:
        return f"{_format_datetime(start, labels)} – {_format_datetime(end, labels)} UTC"
    if start:
        return labels.open_end.format(time=f"{_format_datetime(start, labels)} UTC")
    if end:
        return labels.open_start.format(time=f"{_format_datetime(end, labels)} UTC")
    return ""


def _format_datetime(value: datetime, labels: ScheduleLabels) -> str:
    month = labels.months[value.month - 1]
    return f"{labels.date.format(day=value.day, month=month, year=value.year)} {value:%H:%M}"


def _format_daily_periods(daily_periods: tuple[DailyPeriod, ...], labels: ScheduleLabels) -> str:
    """Name each set of weekdays before its times, and each UTC offset after its times."""
    parts = []
    for offset_name, offset_periods in groupby(daily_periods, _get_offset_name):
        text = "; ".join(
            f"{_format_weekdays(weekdays, labels)} "
            + ", ".join(_format_times(period, labels) for period in periods)
            for weekdays, periods in groupby(offset_periods, lambda period: period.weekdays)
        )
        parts.append(f"{text} {offset_name}" if offset_name else text)
    return "; ".join(parts)


def _get_offset_name(period: DailyPeriod) -> str | None:
    clock_times = [value for value in (period.start, period.end) if isinstance(value, time)]
    return clock_times[0].tzname() if clock_times else None


def _format_times(period: DailyPeriod, labels: ScheduleLabels) -> str:
    end_text = _format_time(period.end, labels)
    return f"{_format_time(period.start, labels)}–{'24:00' if end_text == '00:00' else end_text}"


def _format_time(value: time | SunTime, labels: ScheduleLabels) -> str:
    return f"{value:%H:%M}" if isinstance(value, time) else labels.sun_events[value.event]


def _format_weekdays(weekdays: tuple[int, ...], labels: ScheduleLabels) -> str:
    if weekdays == ALL_WEEKDAYS:
        return labels.daily
    range_starts = [labels.weekdays[day] for day in weekdays if day - 1 not in weekdays]
    range_ends = [labels.weekdays[day] for day in weekdays if day + 1 not in weekdays]
    return ", ".join(
        start if start == end else f"{start}–{end}"
        for start, end in zip(range_starts, range_ends, strict=True)
    )
