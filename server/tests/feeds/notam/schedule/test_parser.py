from datetime import UTC, date, datetime, time

import pytest

from clearway.feeds.notam.schedule.parser import parse_schedule
from clearway.feeds.records import ALL_WEEKDAYS, DailyPeriod, SunEvent, SunTime

MON, TUE, WED, THU, FRI, SAT, SUN = ALL_WEEKDAYS
SUNRISE = SunTime(SunEvent.SUNRISE)
SUNSET = SunTime(SunEvent.SUNSET)


def parse_item_d(item_d, valid_from="2027-03-01T00:00Z", valid_to="2027-03-31T23:59Z"):
    return parse_schedule(
        item_d,
        valid_from=datetime.fromisoformat(valid_from),
        valid_to=datetime.fromisoformat(valid_to) if valid_to else None,
    )


def build_period(start, end, weekdays=ALL_WEEKDAYS, days=(), excluded_days=()):
    """`start` and `end` are UTC hours or sun times. Days are those of March 2027."""
    return DailyPeriod(
        tuple(weekdays),
        time(start, tzinfo=UTC) if isinstance(start, int) else start,
        time(end, tzinfo=UTC) if isinstance(end, int) else end,
        dates=tuple(date(2027, 3, day) for day in days),
        excluded_dates=tuple(date(2027, 3, day) for day in excluded_days),
    )


@pytest.mark.parametrize(
    ("item_d", "start", "end"),
    [
        ("0900-1400", 9, 14),
        ("DAILY 0900-1400", 9, 14),
        (" daily\r\n0900 - 1400. ", 9, 14),
        ("2100-0300", 21, 3),
        ("H24", 0, 0),
        ("1800-2359", 18, 0),
        ("1800-2400", 18, 0),
        ("SR-1400", SUNRISE, 14),
        ("HJ", SUNRISE, SUNSET),
        ("HN", SUNSET, SUNRISE),
        ("SR MINUS20-SS", SunTime(SunEvent.SUNRISE, -20), SUNSET),
        ("0900-SS PLUS 45 MIN", 9, SunTime(SunEvent.SUNSET, 45)),
    ],
)
def test_times_without_days_apply_every_day(item_d, start, end):
    assert parse_item_d(item_d) == (build_period(start, end),)


@pytest.mark.parametrize(
    ("item_d", "weekdays"),
    [
        ("EVERY TUE 0900-1400", [TUE]),
        ("TUE THU AND SAT 0900-1400", [TUE, THU, SAT]),
        ("MON WED-FRI 0900-1400", [MON, WED, THU, FRI]),
        ("SAT-MON 0900-1400", [MON, SAT, SUN]),
        ("0900-1400 TUE-WED", [TUE, WED]),
        ("TUE-THU 0900-1400 EXC WED", [TUE, THU]),
        ("DAILY EXC MON-FRI 0900-1400", [SAT, SUN]),
    ],
)
def test_weekdays_limit_the_period(item_d, weekdays):
    assert parse_item_d(item_d) == (build_period(9, 14, weekdays),)


@pytest.mark.parametrize("separator", [", ", "\n", " AND "])
def test_each_group_keeps_its_own_times(separator):
    assert parse_item_d(f"03 05-06 0700-0900 1400-1600{separator}11 1000-1200") == (
        build_period(7, 9, days=[3, 5, 6]),
        build_period(14, 16, days=[3, 5, 6]),
        build_period(10, 12, days=[11]),
    )


@pytest.mark.parametrize(
    "days",
    ["DEC 30 31 JAN 01", "DEC 30-JAN 01", "30 DEC-01 JAN", "30-JAN 01", "DEC 30 31 01", "30-01"],
)
def test_dates_continue_into_the_next_year(days):
    (period,) = parse_item_d(f"{days} H24", "2026-12-23T00:00Z", "2027-01-03T23:59Z")

    assert period.dates == (date(2026, 12, 30), date(2026, 12, 31), date(2027, 1, 1))


def test_month_applies_to_later_groups():
    periods = parse_item_d("04 HJ, APR 06 HJ, 09 HN", valid_to="2027-04-30T23:59Z")

    assert [period.dates for period in periods] == [
        (date(2027, 3, 4),),
        (date(2027, 4, 6),),
        (date(2027, 4, 9),),
    ]


def test_date_recurs_in_each_year_of_the_validity():
    (period,) = parse_item_d("MAR 09 H24", valid_to="2028-03-31T23:59Z")

    assert period.dates == (date(2027, 3, 9), date(2028, 3, 9))


def test_date_range_may_start_in_the_year_before_the_validity():
    (period,) = parse_item_d("DEC 01-MAR 02 H24")

    assert (period.dates[0], period.dates[-1]) == (date(2026, 12, 1), date(2027, 3, 2))


def test_overnight_period_may_start_on_the_day_before_the_validity():
    periods = parse_item_d("09 2100-0300", valid_from="2027-03-10T01:00Z")

    assert periods == (build_period(21, 3, days=[9]),)


@pytest.mark.parametrize("item_d", ["09 0700-12 1900", "MAR 09 0700 - MAR 12 1900"])
def test_continuous_date_range_includes_the_nights(item_d):
    assert parse_item_d(item_d) == (
        build_period(7, 0, days=[9]),
        build_period(0, 0, days=[10, 11]),
        build_period(0, 19, days=[12]),
    )


def test_continuous_weekday_range_includes_the_nights():
    assert parse_item_d("SAT 1700-TUE 0400") == (
        build_period(17, 0, [SAT]),
        build_period(0, 0, [MON, SUN]),
        build_period(0, 4, [TUE]),
    )


def test_continuous_range_until_0000_omits_its_last_day():
    assert parse_item_d("SAT 1700-SUN 0000") == (build_period(17, 0, [SAT]),)


def test_exclusion_applies_to_its_own_group():
    assert parse_item_d("0700-1900 EXC MAR 09 16-17, MAR 09 1000-1200") == (
        build_period(7, 19, excluded_days=[9, 16, 17]),
        build_period(10, 12, days=[9]),
    )


def test_excluded_date_outside_the_validity_has_no_effect():
    assert parse_item_d("0700-1900 EXC MAY 01") == (build_period(7, 19),)


@pytest.mark.parametrize(
    "item_d",
    [
        "",
        "TUE 0900-1400, OTHER TIMES BY ARRANGEMENT",
        "TUE 0900-1400 LOCAL",
        "TUE 0900-1400,",
        "TUE 0900-1400 AND",
        "TUE 0900-",
        "TUE 0900-2500",
        "TUE 0960-1400",
        "TUE-12 0900-1400",
        "SR MINUS-SS",
        "MAR 0900-1400",
        "MAR 09 32 H24",
        "FEB 30 MAR 09 H24",
        "TUE 1400-TUE 0900",
        pytest.param("0900-1400 " * 201, id="over the length limit"),
    ],
)
def test_malformed_schedule_is_not_understood(item_d):
    assert parse_item_d(item_d) is None


@pytest.mark.parametrize("item_d", ["MON-FRI 0900-1400 EXC HOL", "SAT SUN HOL 0900-1400"])
def test_public_holidays_are_not_understood(item_d):
    assert parse_item_d(item_d) is None


@pytest.mark.parametrize(
    "item_d",
    [
        "TUE 0700-0900, 1400-1600",
        "0700-0900, 1400-1600 TUE",
        "0700-0900 TUE 1400-1600",
        "TUE, THU 0700-0900",
        "TUE MAR 09 0700-0900",
        "TUE 0700-0900, THU 1400-1600 EXC MAR 09",
        "01-20 0700-0900 EXC 09 25 1400-1600",
    ],
)
def test_ambiguous_grouping_is_not_understood(item_d):
    assert parse_item_d(item_d) is None


def test_day_that_fits_two_months_is_not_understood():
    assert parse_item_d("09 H24", valid_to="2027-04-30T23:59Z") is None


def test_active_date_outside_the_validity_is_not_understood():
    assert parse_item_d("MAR 09 MAY 10 H24") is None


@pytest.mark.parametrize("item_d", ["JUN 09 H24", "FRI HJ", "0500-0800", "H24 EXC TUE"])
def test_schedule_that_is_never_active_is_not_understood(item_d):
    assert parse_item_d(item_d, "2027-03-09T08:00Z", "2027-03-09T18:00Z") is None


def test_dates_in_an_open_validity_are_not_understood():
    assert parse_item_d("MAR 09 H24", valid_to=None) is None


def test_weekdays_in_an_open_validity_are_understood():
    assert parse_item_d("TUE H24", valid_to=None) == (build_period(0, 0, [TUE]),)
