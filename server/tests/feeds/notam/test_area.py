import pytest
from shapely.geometry import Point, shape

from clearway.feeds.notam.area import read_area
from clearway.feeds.notam.description import parse_description
from clearway.feeds.records import Circle
from tests.feeds.notam.bulletins import CENTER, CIRCLE, OPEN_TRIANGLE, TRIANGLE, parse_zone

Q_CIRCLE = Circle((6.1, 49.75), 20_000)


@pytest.mark.parametrize(
    ("text", "expected_radius_m"),
    [
        (CIRCLE, 1852),
        (f"WI 0,5 NM RADIUS OF {CENTER} (3NM NE MERSCH)", 926),
        (f"PSN: {CENTER}, RADIUS 1.2KM", 1200),
        (f"A CIRCLE WITH A RADIUS OF 1,500M CENTERED AT {CENTER}", 1500),
        (f"2KM AROUND {CENTER}", 2000),
        (f"WI 2KM OF {CENTER}", 2000),
        (f"0.16NM (300M) RADIUS CIRCLE CENTRED ON PSN {CENTER}", 300),
        (f"{CIRCLE}. NO ENTRY EXC POLICE FLIGHTS", 1852),
    ],
)
def test_plain_circle_is_read(text, expected_radius_m):
    assert parse_description(text) == [Circle((6.1, 49.75), expected_radius_m)]


@pytest.mark.parametrize(
    ("position", "expected_center"),
    [
        ("4945N00606E", (6.1, 49.75)),
        ("494536S 0060636W", (-6.11, -49.76)),
        ("494501.8N 0060601,8E", (6.1005, 49.7505)),
        ("4945.6N 00606.6E", (6.11, 49.76)),
        ("N49 45 36.0 E006 06 36.0", (6.11, 49.76)),
        ("49°45'36\"N 006°06'36\"E", (6.11, 49.76)),
        ("494\n536N0060636E", (6.11, 49.76)),
    ],
)
def test_position_formats_are_read(position, expected_center):
    [circle] = parse_description(f"1NM RADIUS OF {position}")

    assert circle.center == pytest.approx(expected_center)


@pytest.mark.parametrize(
    "text",
    [
        TRIANGLE.replace(" - ", "\n"),
        f"AREA BOUNDED BY {OPEN_TRIANGLE}.",
        f"{OPEN_TRIANGLE} BACK TO 494400N 0060500E",
        " - ".join(reversed(TRIANGLE.split(" - "))),
    ],
)
def test_spellings_of_a_polygon_give_the_same_volume(text):
    zone = parse_zone(text=text)

    assert not zone.notam.is_approximate
    assert zone.volumes == parse_zone(text=TRIANGLE).volumes


def test_each_of_several_plain_areas_is_a_volume():
    assert len(parse_zone(text=f"AREA 1: {CIRCLE}\nAREA 2: {TRIANGLE}").volumes) == 2


@pytest.mark.parametrize(
    "text",
    [
        "AREA ELR92 ACTIVE",
        f"PSN {CENTER}",
        f"AREA {OPEN_TRIANGLE} THEN AN ARC TO THE START",
        f"AREA {OPEN_TRIANGLE} AND ALONG THE BORDER",
        f"AREA {OPEN_TRIANGLE} - DIKIR",
        f"AREA DIKIR - {OPEN_TRIANGLE}",
        f"AREA {OPEN_TRIANGLE} - 494300N 00606",
        f"AREA {OPEN_TRIANGLE} - 497300N 0060600E",
        f"AREA {OPEN_TRIANGLE} - 494600N 0060500E",
        f"AREA 1NM EITHER SIDE OF {OPEN_TRIANGLE}",
        f"CORRIDOR {TRIANGLE}",
        f"MASTS AT {OPEN_TRIANGLE}",
        f"{CIRCLE}, EXCLUDING THE CTR",
        f"{CIRCLE} EXC ELR92A",
        f"{TRIANGLE} SAUF LF-R92",
        f"{TRIANGLE} A L'EXCLUSION DE LA CTR",
        f"{CIRCLE} EXCEPT {TRIANGLE}",
        f"{CIRCLE} AND AT 494700N 0060900E",
        f"{CIRCLE} AND 2NM RADIUS AROUND THE CASTLE",
        f"{CIRCLE} UP TO 500FT AGL, {TRIANGLE} ABOVE IT",
        f"NORTHERN HALF OF {CIRCLE}",
        f"2NM NORTH OF {CENTER} RADIUS 500M",
        f"READ {CIRCLE}",
        f"AREA 1 500M RADIUS OF {CENTER}",
    ],
)
def test_description_that_is_not_understood_whole_gives_the_q_circle(text):
    assert read_area(text, Q_CIRCLE) == ([Q_CIRCLE], True)


@pytest.mark.parametrize(
    "text", ["1NM RADIUS OF 484500N 0060600E", f"500NM RADIUS OF {CENTER}", f"ELR92 AND {CIRCLE}"]
)
def test_description_that_is_implausible_gives_the_q_circle(text):
    assert read_area(text, Q_CIRCLE) == ([Q_CIRCLE], True)


def test_single_small_circle_is_exact_inside_a_large_q_circle():
    assert not read_area(CIRCLE, Q_CIRCLE).is_approximate


def test_radius_999_covers_a_whole_region():
    [volume] = parse_zone(text="WHOLE FIR", q_circle="4945N00606E999").volumes

    assert shape(volume.geometry.model_dump()).contains(Point(30, 50))
