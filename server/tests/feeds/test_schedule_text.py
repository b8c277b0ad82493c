import pytest

from tests.feeds.builders import create_daily_period, create_period, parse_periods, parse_schedule


@pytest.mark.parametrize(
    ("daily_periods", "expected_text"),
    [
        (
            [create_daily_period(day) for day in ("FRI", "MON", "THU", "TUE", "WED")],
            "Mon–Fri 08:00–17:00 UTC",
        ),
        ([create_daily_period(["TUE", "THU", "FRI", "SAT"])], "Tue, Thu–Sat 08:00–17:00 UTC"),
        (
            [create_daily_period(start_time="13:00Z"), create_daily_period(end_time="11:00Z")],
            "Daily 08:00–11:00, 13:00–17:00 UTC",
        ),
        (
            [create_daily_period("SUN", "00:00Z", "00:00Z"), create_daily_period("MON")],
            "Mon 08:00–17:00; Sun 00:00–24:00 UTC",
        ),
        ([create_daily_period("ANY", "22:00+02:00", "05:00+02:00")], "Daily 22:00–05:00 UTC+02:00"),
        ([create_daily_period("ANY", "08:00", "17:00")], "Daily 08:00–17:00"),
    ],
)
def test_weekly_schedule_is_formatted_compactly(daily_periods, expected_text):
    assert parse_schedule(*daily_periods).schedule == expected_text


def test_single_period_without_daily_periods_has_no_schedule():
    assert parse_periods(create_period("2026-06-01T00:00Z", "2026-07-01T00:00Z")).schedule is None


def test_several_periods_are_listed_in_chronological_order():
    zone = parse_periods(
        create_period("2026-09-01T00:00Z", schedule=create_daily_period()),
        create_period("2026-07-01T00:00Z", "2026-07-03T12:00Z"),
        create_period("2026-06-12T08:00Z", "2026-06-12T18:00Z"),
        create_period(end="2026-05-01T00:00Z"),
    )

    assert zone.schedule.splitlines() == [
        "Until 1 May 2026 00:00 UTC",
        "12 Jun 2026 08:00–18:00 UTC",
        "1 Jul 2026 00:00 – 3 Jul 2026 12:00 UTC",
        "From 1 Sep 2026 00:00 UTC: Daily 08:00–17:00 UTC",
    ]


@pytest.mark.parametrize(
    ("language", "expected_lines"),
    [
        ("fr", ["Jusqu’au 2 mai 2026 00:00 UTC", "À partir du 2 sept. 2026 00:00 UTC"]),
        ("de", ["Bis 2. Mai 2026 00:00 UTC", "Ab 2. Sep. 2026 00:00 UTC"]),
    ],
)
def test_period_bounds_are_translated(language, expected_lines):
    zone = parse_periods(create_period("2026-09-02T00:00Z"), create_period(end="2026-05-02T00:00Z"))

    assert zone.translations[language].schedule.splitlines() == expected_lines


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [("fr", "sam.–dim. 08:00–17:00 UTC"), ("de", "Sa–So 08:00–17:00 UTC")],
)
def test_weekdays_are_translated(language, expected_text):
    zone = parse_schedule(create_daily_period(["SAT", "SUN"]))

    assert zone.translations[language].schedule == expected_text
