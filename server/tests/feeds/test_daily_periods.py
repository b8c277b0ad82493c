from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

import pytest

from clearway.feeds.daily_periods import Location
from clearway.feeds.records import ALL_WEEKDAYS, DailyPeriod, SunEvent, SunTime, TimePeriod
from clearway.feeds.schedules import expand_inactive_intervals, normalize_periods

# On 1 January 2015 the sun rose there at 08:06 UTC and set at 16:01 UTC.
LONDON = (-0.1278, 51.5074)
LONGYEARBYEN = (15.6, 78.2)
SUNRISE = SunTime(SunEvent.SUNRISE)
SUNSET = SunTime(SunEvent.SUNSET)
UTC_MIDNIGHT = time(0, tzinfo=UTC)
THURSDAY = date(2015, 1, 1)
FRIDAY = date(2015, 1, 2)


def is_active(daily_period, utc_time, position=LONDON):
    instant = datetime.fromisoformat(f"{utc_time}Z")
    location = Location(position, ZoneInfo("UTC"))
    periods = normalize_periods([TimePeriod(daily_periods=(daily_period,))], location.time_zone)
    gaps = expand_inactive_intervals(periods, location, instant)
    return not any(gap.start <= instant < gap.end for gap in gaps)


@pytest.mark.parametrize(
    ("start", "end", "inactive_time", "active_time"),
    [
        (SUNRISE, SUNSET, "08:04", "08:06"),
        (SUNRISE, SUNSET, "16:03", "16:01"),
        (SUNSET, SUNRISE, "08:08", "08:05"),
        (SunTime(SunEvent.SUNRISE, -30), SUNSET, "07:34", "07:36"),
        (SUNRISE, SunTime(SunEvent.SUNSET, 30), "16:33", "16:31"),
        (SUNSET, time(2, tzinfo=UTC), "02:00", "01:59"),
        (time(12, tzinfo=UTC), SUNSET, "11:59", "12:00"),
    ],
)
def test_activity_changes_at_the_period_bound(start, end, inactive_time, active_time):
    period = DailyPeriod(ALL_WEEKDAYS, start, end)

    assert not is_active(period, f"2015-01-01T{inactive_time}")
    assert is_active(period, f"2015-01-01T{active_time}")


@pytest.mark.parametrize("bounds", [(SUNRISE, SUNSET), (SUNSET, SUNRISE)])
@pytest.mark.parametrize(
    "utc_time", ["2026-06-21T11:00", "2026-06-21T23:00", "2026-12-21T11:00", "2026-12-21T23:00"]
)
def test_period_is_active_throughout_a_day_without_its_event(bounds, utc_time):
    assert is_active(DailyPeriod(ALL_WEEKDAYS, *bounds), utc_time, LONGYEARBYEN)


@pytest.mark.parametrize(
    ("weekdays", "date_fields"),
    [
        (ALL_WEEKDAYS, {"dates": (THURSDAY,)}),
        (ALL_WEEKDAYS, {"excluded_dates": (FRIDAY,)}),
        (ALL_WEEKDAYS, {"dates": (THURSDAY, FRIDAY), "excluded_dates": (FRIDAY,)}),
        ((THURSDAY.weekday(),), {"dates": (THURSDAY, FRIDAY)}),
    ],
)
def test_dates_and_exclusions_select_the_days(weekdays, date_fields):
    period = DailyPeriod(weekdays, UTC_MIDNIGHT, UTC_MIDNIGHT, **date_fields)

    assert is_active(period, f"{THURSDAY}T12:00")
    assert not is_active(period, f"{FRIDAY}T12:00")


def test_overnight_period_continues_into_an_excluded_date():
    period = DailyPeriod(ALL_WEEKDAYS, SUNSET, SUNRISE, excluded_dates=(FRIDAY,))

    assert is_active(period, f"{FRIDAY}T03:00")


@pytest.mark.parametrize("utc_time", ["2015-01-01T12:00", "2015-01-01T17:30"])
def test_afternoon_period_is_empty_when_the_sun_sets_before_its_start(utc_time):
    assert not is_active(DailyPeriod(ALL_WEEKDAYS, time(17, tzinfo=UTC), SUNSET), utc_time)


@pytest.mark.parametrize("bounds", [(time(23, tzinfo=UTC), SUNSET), (SUNRISE, time(1, tzinfo=UTC))])
def test_period_with_a_bound_near_midnight_runs_overnight(bounds):
    assert is_active(DailyPeriod(ALL_WEEKDAYS, *bounds), "2015-01-01T12:00")
