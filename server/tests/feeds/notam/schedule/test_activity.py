"""Checks item D through the expansion into inactive intervals."""

from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest

from clearway.feeds.daily_periods import Location
from clearway.feeds.notam.schedule.parser import parse_schedule
from clearway.feeds.records import TimePeriod
from clearway.feeds.schedules import expand_inactive_intervals, normalize_periods

LOCATION = Location((6.1, 49.6), ZoneInfo("Europe/Luxembourg"))
VALID_FROM = datetime(2026, 12, 23, tzinfo=UTC)
VALID_TO = datetime(2027, 1, 3, 23, 59, tzinfo=UTC)


def is_active(item_d, timestamp):
    daily_periods = parse_schedule(item_d, valid_from=VALID_FROM, valid_to=VALID_TO)
    period = TimePeriod(VALID_FROM, VALID_TO, daily_periods)
    periods = normalize_periods([period], LOCATION.time_zone)
    return not any(
        interval.start <= datetime.fromisoformat(timestamp) < interval.end
        for interval in expand_inactive_intervals(periods, LOCATION, VALID_FROM)
    )


@pytest.mark.parametrize(
    ("timestamp", "expected"),
    [("2026-12-27T12:00Z", True), ("2026-12-29T12:00Z", False), ("2027-01-02T12:00Z", True)],
)
def test_only_listed_dates_are_active_across_the_year_boundary(timestamp, expected):
    assert is_active("DEC 23 27 JAN 02 H24", timestamp) is expected


@pytest.mark.parametrize(
    ("timestamp", "expected"),
    [("2026-12-31T02:00Z", False), ("2027-01-01T02:00Z", True), ("2027-01-01T03:30Z", False)],
)
def test_overnight_period_ends_on_the_next_day(timestamp, expected):
    assert is_active("DEC 31 2100-0300", timestamp) is expected


def test_times_are_not_read_as_local():
    assert not is_active("0900-1400", "2026-12-28T09:30+01:00")


def test_period_until_2359_includes_the_last_minute():
    assert is_active("1800-2359", "2026-12-28T23:59:30Z")
