from datetime import UTC, datetime

import pytest

from tests.feeds.builders import (
    create_daily_period,
    create_period,
    parse_periods,
    parse_schedule,
    parse_zone,
)
from tests.support.factories import create_record

PAST_PERIOD = create_period("2020-01-01T00:00Z", "2021-01-01T00:00Z")


def is_always_active(zone):
    return not (zone.valid_from or zone.valid_to or zone.schedule or zone.inactive_intervals)


@pytest.mark.parametrize(
    "applicability",
    [
        None,
        [],
        "weekdays",
        [{"permanent": "NO"}],
        [PAST_PERIOD | {"permanent": "YES"}],
        [PAST_PERIOD | {"permanent": True}],
        [PAST_PERIOD, "weekdays"],
        [create_period("", "")],
        [create_period("01/02/2030", "01/02/2020")],
        [create_period("0001-01-01T00:00:00", "1970-01-01T00:00:00Z")],
        [create_period(end="9999-12-31T23:59:59Z")],
    ],
)
def test_zone_without_usable_dates_is_always_active(applicability):
    assert is_always_active(parse_zone(create_record(applicability=applicability)))


@pytest.mark.parametrize("permanent", ["NO", "no", False, None])
def test_dates_apply_unless_the_period_is_permanent(permanent):
    zone = parse_periods(PAST_PERIOD | {"permanent": permanent})

    assert zone.valid_to == datetime(2021, 1, 1, tzinfo=UTC)


@pytest.mark.parametrize(
    "end",
    [
        "2026-07-01T00:00:00.00Z",
        "2026-07-01t00:00z",
        "2026-07-01T02:00:00.000+02:00",
        "2026-07-01 02:00+0200",
        "2026-06-30T24:00:00Z",
        "2026-07-01T00:00:00",
        "2026-06-30",
    ],
)
def test_end_date_formats_give_the_same_time(end):
    assert parse_periods(create_period(end=end)).valid_to == datetime(2026, 7, 1, tzinfo=UTC)


def test_start_without_offset_is_the_earlier_of_local_and_utc():
    zone = parse_periods(create_period("2026-07-01T08:00"))

    assert zone.valid_from == datetime(2026, 7, 1, 6, tzinfo=UTC)


@pytest.mark.parametrize("key", ["schedule", "dailyPeriod"])
def test_schedule_of_a_permanent_period_applies(key):
    zone = parse_periods(PAST_PERIOD | {"permanent": "YES", key: [create_daily_period()]})

    assert (zone.valid_to, zone.schedule) == (None, "Daily 08:00–17:00 UTC")


@pytest.mark.parametrize(
    "daily_period",
    [
        create_daily_period(["SAT", "SUN"], "08:00:00.00Z", "24:00:00.00Z"),
        create_daily_period(["sun", "Saturday"], "8:00z", "23:59z"),
        create_daily_period("SAT, SUN", "0800Z", "23:59:59+00:00"),
        create_daily_period(["SAT", "SUN", ""], "08:00+0000", "00:00Z"),
    ],
)
def test_daily_period_formats_give_the_same_schedule(daily_period):
    assert parse_schedule(daily_period).schedule == "Sat–Sun 08:00–24:00 UTC"


@pytest.mark.parametrize(
    "daily_period",
    [
        create_daily_period([""], "", ""),
        create_daily_period([], None, None),
        create_daily_period(["Any"], "00:00:00.00+02:00", "00:00:00.00+02:00"),
        create_daily_period(["ANY"], "00:00:00Z", "23:59:59Z"),
    ],
)
def test_schedule_for_the_whole_week_is_always_active(daily_period):
    assert is_always_active(parse_schedule(daily_period))


def test_day_without_times_is_the_whole_day():
    assert parse_schedule({"day": ["SUN"]}).schedule == "Sun 00:00–24:00"


@pytest.mark.parametrize(
    "daily_period",
    [
        create_daily_period(["MON", "HOL"]),
        create_daily_period([1, 2]),
        create_daily_period(start_time="sunrise"),
        create_daily_period(end_time="25:00Z"),
        create_daily_period(end_time=None),
        create_daily_period(end_time="17:00+02:00"),
        {"day": ["SAT"], "startEvent": "MOONRISE", "endEvent": "SR"},
        "weekends",
    ],
)
def test_schedule_with_one_unreadable_period_is_always_active(daily_period):
    assert is_always_active(parse_schedule(create_daily_period("FRI"), daily_period))


@pytest.mark.parametrize(
    ("date", "expected_start", "expected_end"),
    [
        ("2027-01-09+01:00", "2027-01-08T23:00Z", "2027-01-09T23:00Z"),
        ("2027-01-09-0500", "2027-01-09T05:00Z", "2027-01-10T05:00Z"),
        ("2027-01-09Z", "2027-01-09T00:00Z", "2027-01-10T00:00Z"),
    ],
)
def test_date_with_utc_offset_covers_the_whole_day(date, expected_start, expected_end):
    zone = parse_periods(create_period(date, date))

    assert zone.valid_from == datetime.fromisoformat(expected_start)
    assert zone.valid_to == datetime.fromisoformat(expected_end)
