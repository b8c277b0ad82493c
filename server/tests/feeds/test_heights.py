import pytest

from clearway.feeds.config import TerrainConfig
from clearway.feeds.errors import FeedError
from tests.feeds.builders import create_volume, parse_volumes

MOUNTAINOUS_TERRAIN = TerrainConfig(min_elevation_m=200, max_elevation_m=4000)


def create_sea_level_volume(lower_m, upper_m=None):
    return create_volume(
        lowerLimit=lower_m,
        lowerVerticalReference="AMSL",
        upperLimit=upper_m,
        upperVerticalReference="AMSL",
    )


def test_feet_are_converted_to_metres():
    [volume] = parse_volumes(create_volume(uomDimensions="FT", lowerLimit=100, upperLimit=400))

    assert (volume.lower_m, volume.upper_m) == (30.48, 121.92)


def test_published_limit_is_kept():
    [volume] = parse_volumes(create_sea_level_volume(2000) | {"uomDimensions": "FT"})

    assert dict(volume.published_lower) == {"value": 2000, "unit": "ft", "reference": "seaLevel"}


@pytest.mark.parametrize(("floor_m", "expected_lower_m"), [(0, 0), (300, 0), (500, 0), (580, 80)])
def test_sea_level_floor_uses_the_highest_terrain(floor_m, expected_lower_m):
    terrain = TerrainConfig(min_elevation_m=100, max_elevation_m=500)

    [volume] = parse_volumes(create_sea_level_volume(floor_m), terrain=terrain)

    assert volume.lower_m == expected_lower_m


def test_sea_level_ceiling_uses_the_lowest_terrain():
    [volume] = parse_volumes(create_sea_level_volume(0, 900), terrain=MOUNTAINOUS_TERRAIN)

    assert volume.upper_m == 700


def test_elevation_range_of_500_m_is_refused_for_a_terrain_dependent_floor():
    terrain = TerrainConfig(min_elevation_m=100, max_elevation_m=600)

    with pytest.raises(FeedError) as error_info:
        parse_volumes(create_sea_level_volume(450), terrain=terrain)

    assert str(error_info.value) == (
        "feed='national' source_id='ZONE1': a floor of 450 m above sea level needs "
        "terrain.grid_file or an elevation range under 500 m, "
        "but terrain has min_elevation_m=100 and max_elevation_m=600"
    )


@pytest.mark.parametrize(
    ("source_volume", "expected_lower_m"),
    [
        pytest.param(create_volume(lowerLimit=60), 60, id="above ground"),
        pytest.param(create_sea_level_volume(200), 0, id="at the lowest terrain"),
        pytest.param(create_sea_level_volume(4120), 120, id="above every flight"),
    ],
)
def test_large_elevation_range_is_accepted_for_a_terrain_independent_floor(
    source_volume, expected_lower_m
):
    [volume] = parse_volumes(source_volume, terrain=MOUNTAINOUS_TERRAIN)

    assert volume.lower_m == expected_lower_m


def test_floor_at_sea_level_is_ground_where_land_is_below_sea_level():
    terrain = TerrainConfig(min_elevation_m=-4, max_elevation_m=3000)

    [volume] = parse_volumes(create_sea_level_volume(0), terrain=terrain)

    assert volume.lower_m == 0


@pytest.mark.parametrize(
    ("source_volume", "expected_lower_m"),
    [
        pytest.param(create_volume(lowerLimit=150, upperLimit=40), 40, id="inverted"),
        pytest.param(create_volume(lowerLimit=50, upperLimit=50), 50, id="equal"),
        pytest.param(create_sea_level_volume(0, 60), 0, id="below the lowest terrain"),
    ],
)
def test_contradictory_limits_give_the_lower_one_and_no_ceiling(source_volume, expected_lower_m):
    [volume] = parse_volumes(source_volume)

    assert (volume.lower_m, volume.upper_m) == (expected_lower_m, None)
