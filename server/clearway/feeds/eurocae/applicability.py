"""Reads ED-269's `applicability` and ED-318's `limitedApplicability`.

Nothing here rejects a record: a date or a schedule that is not understood leaves the zone active.
"""

import re
from datetime import datetime, time, timedelta

from clearway.feeds.eurocae.fields import JsonObject, read_code, read_line, read_texts, wrap_in_list
from clearway.feeds.records import (
    ALL_WEEKDAYS,
    MIDNIGHT,
    DailyPeriod,
    SunEvent,
    SunTime,
    TimePeriod,
)

NOT_PERMANENT_CODES = {"", "NO", "N", "FALSE", "0"}
DAILY_PERIOD_KEYS = {"day", "starttime", "endtime", "startevent", "endevent"}
SUN_EVENTS_BY_CODE = {
    "BMCT": SunEvent.CIVIL_DAWN,
    "SR": SunEvent.SUNRISE,
    "SS": SunEvent.SUNSET,
    "EECT": SunEvent.CIVIL_DUSK,
}
WEEKDAY_NAMES = ("MONDAY", "TUESDAY", "WEDNESDAY", "THURSDAY", "FRIDAY", "SATURDAY", "SUNDAY")
WEEKDAYS_BY_CODE = {
    code: weekday for weekday, name in enumerate(WEEKDAY_NAMES) for code in (name, name[:3])
}
# Other years, such as 0001, 1970 and 9999, are a database's placeholders for a missing date.
PLAUSIBLE_YEARS = range(1971, 3000)
DATE_WITHOUT_TIME = re.compile(r"(?P<date>\d{4}-?\d{2}-?\d{2}) ?(?P<offset>[Zz]|[+-][\d:]+)?")
HOUR_24 = re.compile(r"(^|[T ])24:00")
ONE_DIGIT_HOUR = re.compile(r"^(\d:)")


def read_applicability(value: object) -> list[TimePeriod]:
    return [
        _read_period(period) if isinstance(period, dict) else TimePeriod()
        for period in wrap_in_list(value)
    ]


def _read_period(period: JsonObject) -> TimePeriod:
    daily_periods = _read_schedule(period)
    if read_code(period.get("permanent")) not in NOT_PERMANENT_CODES:
        return TimePeriod(daily_periods=daily_periods)
    start = _parse_datetime(read_line(period.get("startdatetime")))
    end_text = read_line(period.get("enddatetime"))
    end = _parse_datetime(end_text)
    if end and DATE_WITHOUT_TIME.fullmatch(end_text):
        end += timedelta(days=1)
    return TimePeriod(start, end, daily_periods)


def _parse_datetime(text: str) -> datetime | None:
    if match := DATE_WITHOUT_TIME.fullmatch(text):
        # fromisoformat would read the UTC offset's sign as the separator before a time.
        text = match.expand(r"\g<date>T00:00\g<offset>")
    iso_text, day_count = HOUR_24.subn(r"\g<1>00:00", text.upper())
    try:
        value = datetime.fromisoformat(iso_text)
    except ValueError:
        return None
    return value + timedelta(days=day_count) if value.year in PLAUSIBLE_YEARS else None


def _read_schedule(period: JsonObject) -> tuple[DailyPeriod, ...]:
    """Return every daily period, or none if one of them is not understood."""
    entries = wrap_in_list(period.get("schedule", [])) + wrap_in_list(period.get("dailyperiod", []))
    if flat_entry := {key: period[key] for key in DAILY_PERIOD_KEYS & period.keys()}:
        entries.append(flat_entry)
    try:
        return tuple(_parse_daily_period(entry) for entry in entries)
    except ValueError:
        return ()


def _parse_daily_period(entry: object) -> DailyPeriod:
    if not isinstance(entry, dict) or entry.keys() - DAILY_PERIOD_KEYS:
        raise ValueError(f"daily period has members other than {sorted(DAILY_PERIOD_KEYS)}")
    weekdays = _parse_weekdays(entry.get("day", []))
    if entry.keys() <= {"day"}:
        return DailyPeriod(weekdays, MIDNIGHT, MIDNIGHT)
    start = _parse_sun_time(entry, "start") or _parse_time(read_line(entry.get("starttime")))
    end = _parse_sun_time(entry, "end") or _parse_end_time(read_line(entry.get("endtime")))
    if isinstance(start, time) and isinstance(end, time) and start.utcoffset() != end.utcoffset():
        raise ValueError(f"startTime={start} and endTime={end} have different UTC offsets")
    return DailyPeriod(weekdays, start, end)


def _parse_sun_time(entry: JsonObject, bound_name: str) -> SunTime | None:
    if f"{bound_name}event" not in entry:
        return None
    code = read_code(entry[f"{bound_name}event"])
    if code not in SUN_EVENTS_BY_CODE or f"{bound_name}time" in entry:
        raise ValueError(f"{bound_name}Event={code!r} is unknown or comes with a {bound_name}Time")
    return SunTime(SUN_EVENTS_BY_CODE[code])


def _parse_weekdays(value: object) -> tuple[int, ...]:
    if not all(isinstance(item, str | None) for item in wrap_in_list(value)):
        raise ValueError("day has an item that is not a string")
    codes = set(re.findall(r"[^\s,;]+", " ".join(read_texts(value)).upper()))
    if not codes or "ANY" in codes:
        return ALL_WEEKDAYS
    if unknown_codes := codes - WEEKDAYS_BY_CODE.keys():
        raise ValueError(f"day has unknown_codes={unknown_codes}")
    return tuple(sorted({WEEKDAYS_BY_CODE[code] for code in codes}))


def _parse_time(text: str) -> time:
    return time.fromisoformat(ONE_DIGIT_HOUR.sub(r"0\1", text.upper()))


def _parse_end_time(text: str) -> time:
    """Read 24:00, 23:59 and 23:59:59 as midnight: publishers use all three for the day's end."""
    end = _parse_time(HOUR_24.sub("00:00", text))
    return MIDNIGHT.replace(tzinfo=end.tzinfo) if (end.hour, end.minute) == (23, 59) else end
