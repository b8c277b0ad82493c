from datetime import UTC, datetime

import pytest

from tests.feeds.notam.bulletins import create_notam, parse_zone


@pytest.mark.parametrize(
    "text",
    [
        "CONDITIONS: A) CALL FIRST B) STAY LOW C) LAND ON REQUEST",
        "SEE THE LIST (ANNEX Q) BEFORE FLIGHT",
        "RULES:\nD) NO NIGHT FLIGHT\nE) NO SWARMS\nF) NO KITES\nG) NO ROCKETS",
        "CORRECTS Q) EBBU/QWPLW/IV/M/W/000/010/4900N00600E001 B) 2601010000",
        "FORMERLY F) FL100 G) FL200 BY DAY",
        "AREA ACTIVE (SECTOR B)",
    ],
)
@pytest.mark.parametrize("limits", ["F) GND G) 1000FT AGL", None])
def test_labels_inside_item_e_stay_text(text, limits):
    assert parse_zone(text=text, limits=limits).rule_text == text


def test_unpaired_closing_parenthesis_is_not_text():
    assert parse_zone(text="AREA (NORTH) ACTIVE)", limits=None).rule_text == "AREA (NORTH) ACTIVE"


def test_rule_text_joins_wrapped_lines_and_keeps_list_items():
    zone = parse_zone(text="CLOSED TO\nDRONES:\n- BY DAY\n2. AT\nNIGHT\n------\nRMK: CALL")

    assert zone.rule_text == "CLOSED TO DRONES:\n- BY DAY\n2. AT NIGHT\nRMK: CALL"


def test_original_text_is_kept():
    assert parse_zone().notam.original_text == create_notam()


@pytest.mark.parametrize("end", ["2703152359 EST", "2703152359EST", "2703152359\nest"])
def test_estimated_end_is_utc_and_does_not_end_the_zone(end):
    zone = parse_zone(end=end)

    assert (zone.valid_to, zone.notam.is_end_estimated) == (None, True)
    assert zone.notam.estimated_end == datetime(2027, 3, 15, 23, 59, tzinfo=UTC)


@pytest.mark.parametrize(
    ("end", "expected_valid_to"),
    [
        ("PERM", None),
        ("2606301600", datetime(2026, 6, 30, 16, tzinfo=UTC)),
        ("2606302400", datetime(2026, 7, 1, tzinfo=UTC)),
    ],
)
def test_definite_end_is_not_estimated(end, expected_valid_to):
    zone = parse_zone(end=end)

    assert (zone.valid_to, zone.notam.is_end_estimated) == (expected_valid_to, False)


def test_schedule_gives_inactive_intervals():
    interval = parse_zone(schedule="DAILY 0800-1600").inactive_intervals[1]

    assert (interval.start.hour, interval.end.hour) == (16, 8)


def test_schedule_that_is_not_understood_is_shown_and_always_active():
    zone = parse_zone(schedule="0800-1600 AND ON REQUEST")

    assert (zone.schedule, zone.inactive_intervals) == ("0800-1600 AND ON REQUEST", [])
    assert not zone.notam.is_schedule_understood


@pytest.mark.parametrize(
    ("item_g", "expected_upper_m"),
    [
        ("1500M ASFC", 1500),
        ("800FT SFC", 243.84),
        ("800 FT GND", 243.84),
        ("1,500M AGL", 1500),
        ("1 500 M AGL", 1500),
        ("22,5M AGL", 22.5),
        ("600M AMSL", 500),
        ("600M", 600),
        ("UNL", None),
    ],
)
def test_item_g_gives_the_ceiling_above_ground(item_g, expected_upper_m):
    [volume] = parse_zone(limits=f"F) SFC G) {item_g}").volumes

    assert volume.upper_m == expected_upper_m


@pytest.mark.parametrize("item_g", ["FL095", "FL 95", "fl95"])
def test_flight_level_is_kept_as_published(item_g):
    limit = parse_zone(limits=f"F) SFC G) {item_g}").volumes[0].published_upper

    assert (limit.value, limit.unit, limit.reference) == (95, "fl", "standardPressure")


@pytest.mark.parametrize(
    ("limits", "expected_values"),
    [
        (None, (10, 50)),
        ("F) GND", (0, 50)),
        ("G) FL070", (10, 70)),
        ("F) GND G) SEE AIP", (0, 50)),
        ("F) SEE AIP G) FL070", (10, 70)),
    ],
)
def test_missing_limit_comes_from_the_q_line(limits, expected_values):
    [volume] = parse_zone(q_limits="010/050", limits=limits).volumes

    assert (volume.published_lower.value, volume.published_upper.value) == expected_values


@pytest.mark.parametrize("q_limits", ["000/999", "   /   "])
def test_default_q_line_limits_are_unlimited(q_limits):
    [volume] = parse_zone(q_limits=q_limits, limits=None).volumes

    assert (volume.lower_m, volume.upper_m) == (0, None)


@pytest.mark.parametrize(
    "items",
    [
        {"limits": "F) 300M G) 900M AGL"},
        {"text": "LOWER LIMIT PARTLY 200M AGL", "limits": "F) GND G) 900M AGL"},
        {"text": "UPPER LIMIT 50M AGL AT NIGHT", "limits": "G) 900M AGL"},
    ],
)
def test_partly_given_limit_never_shrinks_the_zone(items):
    [volume] = parse_zone(**items).volumes

    assert (volume.lower_m, volume.upper_m) == (0, 900)


@pytest.mark.parametrize(
    "items",
    [{"limits": "F) GROUND G) FL090"}, {"text": "AREA ACTIVE SFC-FL090", "limits": None}],
)
def test_stated_surface_floor_overrides_the_q_line(items):
    assert parse_zone(q_limits="045/090", **items).volumes[0].lower_m == 0


@pytest.mark.parametrize("number", ["A0001/2026", "1A0001/26"])
def test_longer_notam_number_is_read(number):
    assert parse_zone(header=f"{number} NOTAMN").notam.number == number


@pytest.mark.parametrize("end", ["2606301600 UTC", "26 06 30 1600"])
def test_date_with_spaces_or_utc_suffix_is_read(end):
    assert parse_zone(end=end).valid_to == datetime(2026, 6, 30, 16, tzinfo=UTC)
