import re

import numpy as np
import pytest
import tifffile

from clearway.country.config import load_country_config
from clearway.errors import StartupError
from clearway.feeds.heights import derive_height_band
from clearway.geojson import Polygon
from clearway.zones.schemas import PublishedLimit
from tests.feeds.builders import create_feature, create_layer, parse_feature
from tests.support.factories import COUNTRY_TOML, create_square, write_country_config

NO_DATA = -32768
# Cells of 0.1° from 6.0° E, 50.0° N, in a coverage that ends at 7° E.
ELEVATIONS_M = [
    [100, 200, 900, NO_DATA],
    [300, 950, 250, 250],
    [400, 350, 250, 50],
]
GEOGRAPHIC_KEYS = {1024: 2}
GRID_COUNTRY_TOML = COUNTRY_TOML.partition("min_elevation_m")[0] + 'grid_file = "terrain.tif"\n'


def write_grid(
    directory, elevations_m=ELEVATIONS_M, west=6.0, geo_keys=GEOGRAPHIC_KEYS, z_scale=0, metadata=""
):
    key_directory = [1, 1, 0, len(geo_keys)]
    for key, value in geo_keys.items():
        key_directory += [key, 0, 1, value]
    tifffile.imwrite(
        directory / "terrain.tif",
        np.array(elevations_m, np.int16),
        compression="lzw",
        photometric="minisblack",
        planarconfig="contig",
        extratags=[
            ("ModelPixelScaleTag", "d", 3, (0.1, 0.1, z_scale)),
            ("ModelTiepointTag", "d", 6, (0, 0, 0, west, 50, 0)),
            ("GeoKeyDirectoryTag", "H", len(key_directory), key_directory),
            ("GDAL_METADATA", "s", 0, f"<GDALMetadata>{metadata}</GDALMetadata>"),
            ("GDAL_NODATA", "s", 0, str(NO_DATA)),
        ],
    )


def load_terrain(directory):
    config_path = write_country_config(directory, country_toml=GRID_COUNTRY_TOML)
    return load_country_config(config_path).terrain


def parse_height_band(directory, polygon):
    """Return the band above ground of a volume from 1,000 m to 2,000 m above sea level."""
    layer = create_layer(lower=1000, lowerReference="AMSL", upper=2000, upperReference="AMSL")
    zone = parse_feature(create_feature(polygon | layer), terrain=load_terrain(directory))
    return zone.volumes[0].lower_m, zone.volumes[0].upper_m


def create_polygon(*rings):
    return {"type": "Polygon", "coordinates": rings}


@pytest.mark.parametrize(
    ("polygon", "expected_band"),
    [
        pytest.param(create_square((6.02, 49.98), 0.001), (900, 1900), id="inside one cell"),
        pytest.param(create_square((6.09, 49.91), 0.011), (50, 1900), id="corners of four cells"),
        pytest.param(create_square((6.19, 49.95), 0.01), (100, 1800), id="touching a cell's edge"),
        pytest.param(
            create_polygon([[6.01, 49.99], [6.15, 49.99], [6.01, 49.85]]),
            (700, 1900),
            id="summit only in the bounding box",
        ),
        pytest.param(
            create_polygon(
                *create_square((6.15, 49.85), 0.14)["coordinates"],
                *create_square((6.15, 49.85), 0.06)["coordinates"],
            ),
            (100, 1900),
            id="summit in a hole",
        ),
    ],
)
def test_floor_uses_the_highest_cell_and_ceiling_the_lowest(tmp_path, polygon, expected_band):
    write_grid(tmp_path)

    assert parse_height_band(tmp_path, polygon) == expected_band


@pytest.mark.parametrize(
    "center",
    [
        pytest.param((6.3, 49.95), id="partly without data"),
        pytest.param((6.0, 49.95), id="partly outside the grid"),
        pytest.param((5.5, 50.5), id="outside the grid"),
        pytest.param((9.0, 50.5), id="outside the grid and the coverage"),
    ],
)
def test_volume_over_unknown_terrain_has_no_floor_or_ceiling(tmp_path, center):
    write_grid(tmp_path)

    assert parse_height_band(tmp_path, create_square(center, 0.01)) == (0, None)


def test_missing_data_at_the_border_gives_the_range_of_the_whole_grid(tmp_path):
    write_grid(tmp_path, west=6.6)

    assert parse_height_band(tmp_path, create_square((7.0, 49.85), 0.01)) == (50, 1950)


def test_flight_level_floor_uses_the_grid_and_allows_for_low_pressure(tmp_path):
    write_grid(tmp_path)
    floor = PublishedLimit(value=25, unit="fl", reference="standardPressure")
    polygon = Polygon(**create_square((6.15, 49.95), 0.01))

    assert derive_height_band(floor, None, polygon, load_terrain(tmp_path)) == (107, None)


def test_tiepoint_of_a_point_raster_is_the_cell_center(tmp_path):
    write_grid(tmp_path, geo_keys=GEOGRAPHIC_KEYS | {1025: 2})

    assert parse_height_band(tmp_path, create_square((6.07, 50.02), 0.01)) == (800, 1800)


@pytest.mark.parametrize(
    ("grid_options", "expected_message"),
    [
        ({"geo_keys": {1024: 1}}, "GTModelTypeGeoKey=1 is not geographic"),
        ({"geo_keys": GEOGRAPHIC_KEYS | {4099: 9002}}, "VerticalUnitsGeoKey=9002 is not metres"),
        ({"metadata": '<Item name="SCALE" role="scale">0.1</Item>'}, "scale=0.1 is not 1"),
        ({"metadata": '<Item role="offset" sample="0">200</Item>'}, "offset=200 is not 0"),
        ({"z_scale": 2}, "scale=2 is not 1"),
        ({"west": 20}, "has no data in the coverage"),
        ({"elevations_m": [[NO_DATA, NO_DATA]]}, "has no data in the coverage"),
        ({"elevations_m": [[100, 32767]]}, "value=32767 is neither an elevation"),
        ({"elevations_m": [[[1, 2, 3]] * 2] * 2}, "shape=(2, 2, 3) is not a single band"),
    ],
)
def test_unusable_grid_is_refused(tmp_path, grid_options, expected_message):
    write_grid(tmp_path, **grid_options)

    with pytest.raises(StartupError, match=re.escape(expected_message)):
        load_terrain(tmp_path)


@pytest.mark.parametrize("byte_count", [0, 6, 100, -10])
def test_truncated_grid_file_is_refused_by_name(tmp_path, byte_count):
    write_grid(tmp_path)
    grid_path = tmp_path / "terrain.tif"
    grid_path.write_bytes(grid_path.read_bytes()[:byte_count])

    with pytest.raises(StartupError, match=re.escape("terrain.grid_file='terrain.tif'")):
        load_terrain(tmp_path)
