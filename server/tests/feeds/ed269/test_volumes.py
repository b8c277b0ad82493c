import pytest

from tests.feeds.builders import SQUARE, create_volume, parse_volumes

TRIANGLE = {"type": "Polygon", "coordinates": [[[6, 50], [6.5, 50], [6, 51], [6, 50]]]}
CIRCLE = {"type": "Circle", "center": [6, 50], "radius": 304.8}


def test_each_volume_keeps_its_own_limits():
    volumes = parse_volumes(create_volume(upperLimit=50), create_volume(TRIANGLE, lowerLimit=50))

    assert [(volume.lower_m, volume.upper_m) for volume in volumes] == [(0, 50), (50, 120)]


def test_multi_polygon_gives_one_volume_per_polygon():
    coordinates = [SQUARE["coordinates"], TRIANGLE["coordinates"]]

    volumes = parse_volumes(create_volume({"type": "MultiPolygon", "coordinates": coordinates}))

    assert volumes == parse_volumes(create_volume(SQUARE), create_volume(TRIANGLE))


@pytest.mark.parametrize(
    "change",
    [
        pytest.param({"type": "POLYGON"}, id="upper-case type"),
        pytest.param({"coordinates": [[[6, 50, 0], [6.5, 50], [6, 51, 120]]]}, id="altitudes"),
        pytest.param({"coordinates": [[["6", "50"], ["6,5", "50.0"], ["6", "51"]]]}, id="strings"),
    ],
)
def test_polygon_variants_give_the_same_volume(change):
    assert parse_volumes(create_volume(TRIANGLE | change)) == parse_volumes(create_volume(TRIANGLE))


@pytest.mark.parametrize(
    "volume",
    [
        pytest.param(create_volume(CIRCLE, uomDimensions="ft"), id="limits in feet"),
        pytest.param(create_volume(CIRCLE | {"radius": "304.8"}), id="string radius"),
        pytest.param(
            create_volume({"type": "Point", "coordinates": [6, 50, 0], "radius": 304.8}), id="point"
        ),
    ],
)
def test_circle_variants_give_the_same_geometry(volume):
    [expected_volume] = parse_volumes(create_volume(CIRCLE))

    assert parse_volumes(volume)[0].geometry == expected_volume.geometry


@pytest.mark.parametrize(
    ("lower_limit", "expected_lower_m"),
    [("30", 30), (" 30.5 ", 30.5), ("30,5", 30.5), (None, 0), ("", 0), ("gnd", 0), (-10, 0)],
)
def test_floor_is_read(lower_limit, expected_lower_m):
    [volume] = parse_volumes(create_volume(lowerLimit=lower_limit))

    assert volume.lower_m == expected_lower_m


@pytest.mark.parametrize("upper_limit", [None, "", 0, 99999, "99999", 304_800, "UNL"])
def test_ceiling_is_unlimited(upper_limit):
    [volume] = parse_volumes(create_volume(lowerLimit=30, upperLimit=upper_limit))

    assert (volume.lower_m, volume.upper_m, volume.published_upper) == (30, None, None)


def test_unitless_floor_is_in_feet_and_unitless_ceiling_in_metres():
    [volume] = parse_volumes({"horizontalProjection": SQUARE, "lowerLimit": 30, "upperLimit": 90})

    assert (volume.lower_m, volume.upper_m) == (9.144, 90)


def test_floor_without_reference_takes_that_of_the_ceiling():
    [volume] = parse_volumes(
        create_volume(lowerLimit=110, lowerVerticalReference=None, upperVerticalReference="msl")
    )

    assert volume.published_lower.reference == "seaLevel"


def test_ellipsoidal_heights_do_not_limit_the_volume():
    [volume] = parse_volumes(
        create_volume(lowerLimit=90, lowerVerticalReference="WGS84", upperVerticalReference="WGS84")
    )

    assert (volume.lower_m, volume.upper_m) == (0, None)


@pytest.mark.parametrize(
    ("change", "expected_band_m"),
    [
        ({"upperLimit": "FL95"}, (30, None)),
        ({"upperLimit": "120 m"}, (30, None)),
        ({"upperLimit": float("nan")}, (30, None)),
        ({"upperVerticalReference": "STD"}, (30, None)),
        ({"lowerLimit": "low"}, (0, 120)),
        ({"lowerLimit": "1,500"}, (0, 120)),
        ({"lowerLimit": True}, (0, 120)),
        ({"lowerLimit": float("inf")}, (0, 120)),
        ({"lowerVerticalReference": "QFE"}, (0, 120)),
        ({"lowerVerticalReference": {}}, (0, 120)),
        ({"uomDimensions": "FEET"}, (9.144, 36.576)),
        ({"uomDimensions": "NM"}, (0, None)),
        ({"uomDimensions": None, "upperLimit": 20}, (0, None)),
    ],
)
def test_nonstandard_limit_keeps_the_volume(change, expected_band_m):
    [volume] = parse_volumes(create_volume(lowerLimit=30) | change)

    assert (volume.lower_m, volume.upper_m) == expected_band_m
