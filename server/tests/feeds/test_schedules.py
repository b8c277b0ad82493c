from datetime import UTC, datetime, timedelta

import pytest

from tests.feeds.builders import (
    WEDNESDAY_NOON,
    create_daily_period,
    create_period,
    parse_periods,
    parse_schedule,
)


def format_gaps(zone):
    return [
        f"{interval.start:%a %d %b %H:%M} to {interval.end:%a %d %b %H:%M %Z}"
        for interval in zone.inactive_intervals
    ]


@pytest.mark.parametrize(
    ("daily_periods", "expected_gap"),
    [
        pytest.param(
            [create_daily_period(["MON", "FRI"], "08:00Z", "17:00Z")],
            "Fri 12 Jun 17:00 to Mon 15 Jun 08:00 UTC",
            id="weekend",
        ),
        pytest.param(
            [create_daily_period("FRI", "22:00Z", "02:00Z")],
            "Sat 13 Jun 02:00 to Fri 19 Jun 22:00 UTC",
            id="overnight",
        ),
        pytest.param(
            [create_daily_period("MON", "22:00Z", "02:00Z")],
            "Tue 09 Jun 02:00 to Mon 15 Jun 22:00 UTC",
            id="overnight into the first day",
        ),
        pytest.param(
            [create_daily_period("FRI", "01:00+02:00", "09:00+02:00")],
            "Fri 12 Jun 07:00 to Thu 18 Jun 23:00 UTC",
            id="weekday in the published offset",
        ),
        pytest.param(
            [create_daily_period(["SAT", "SUN"], "00:00Z", "00:00Z")],
            "Mon 15 Jun 00:00 to Sat 20 Jun 00:00 UTC",
            id="whole days",
        ),
        pytest.param(
            [create_daily_period("ANY", "06:00Z", "20:00Z"), create_daily_period("ANY", "09:00Z")],
            "Wed 10 Jun 20:00 to Thu 11 Jun 06:00 UTC",
            id="overlapping periods",
        ),
        pytest.param(
            [create_daily_period("ANY", "08:00", "17:00")],
            "Wed 10 Jun 17:00 to Thu 11 Jun 06:00 UTC",
            id="no offset is both local and UTC",
        ),
    ],
)
def test_weekly_schedule_expands_to_utc_gaps(daily_periods, expected_gap):
    assert expected_gap in format_gaps(parse_schedule(*daily_periods))


def test_time_without_offset_follows_daylight_saving_time():
    zone = parse_schedule(
        create_daily_period("SUN", "08:00", "17:00"), now=datetime(2026, 10, 12, tzinfo=UTC)
    )

    assert format_gaps(zone)[1:3] == [
        "Sun 11 Oct 17:00 to Sun 18 Oct 06:00 UTC",
        "Sun 18 Oct 17:00 to Sun 25 Oct 07:00 UTC",
    ]


def test_gaps_span_whole_days_from_yesterday_to_120_days_ahead():
    intervals = parse_schedule(create_daily_period()).inactive_intervals

    assert intervals[0].start == WEDNESDAY_NOON - timedelta(days=1, hours=12)
    assert intervals[-1].end == WEDNESDAY_NOON + timedelta(days=120, hours=12)


def test_gaps_stay_within_the_validity():
    period = create_period("2026-06-11T00:00Z", "2026-06-11T20:00Z", schedule=create_daily_period())

    assert format_gaps(parse_periods(period)) == [
        "Thu 11 Jun 00:00 to Thu 11 Jun 08:00 UTC",
        "Thu 11 Jun 17:00 to Thu 11 Jun 20:00 UTC",
    ]


def test_expired_zone_has_no_gaps():
    period = create_period("2025-01-01T00:00Z", "2025-02-01T00:00Z", schedule=create_daily_period())

    assert parse_periods(period).inactive_intervals == []


def test_several_periods_give_one_validity_with_a_gap():
    zone = parse_periods(
        create_period("2026-06-20T08:00Z", "2026-06-20T18:00Z"),
        create_period("2026-06-12T08:00Z", "2026-06-12T18:00Z"),
    )

    assert zone.valid_from == datetime(2026, 6, 12, 8, tzinfo=UTC)
    assert zone.valid_to == datetime(2026, 6, 20, 18, tzinfo=UTC)
    assert format_gaps(zone) == ["Fri 12 Jun 18:00 to Sat 20 Jun 08:00 UTC"]


def test_gap_between_distant_periods_fills_the_expanded_range():
    zone = parse_periods(create_period(end="2026-01-01T00:00Z"), create_period("2027-01-01T00:00Z"))

    assert format_gaps(zone) == ["Tue 09 Jun 00:00 to Fri 09 Oct 00:00 UTC"]


def test_periods_one_second_apart_have_no_gap():
    zone = parse_periods(
        create_period(end="2026-06-12T00:59:59Z"), create_period("2026-06-12T01:00:00Z")
    )

    assert zone.inactive_intervals == []


def test_permanent_period_overrides_the_others():
    zone = parse_periods(create_period(end="2026-01-01T00:00Z"), {"permanent": "YES"})

    assert (zone.valid_to, zone.schedule, zone.inactive_intervals) == (None, None, [])


def test_period_that_ends_before_its_start_is_active_from_the_earlier_time():
    zone = parse_periods(create_period("2026-12-01T00:00Z", "2026-03-01T00:00Z"))

    assert (zone.valid_from, zone.valid_to) == (datetime(2026, 3, 1, tzinfo=UTC), None)


def test_period_with_equal_bounds_lasts_one_day():
    zone = parse_periods(create_period("2026-06-12T00:00Z", "2026-06-12T00:00Z"))

    assert zone.valid_to == datetime(2026, 6, 13, tzinfo=UTC)
