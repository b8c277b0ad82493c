"""Reads a GeoTIFF of elevations in metres."""

import re
from pathlib import Path
from typing import Any

import numpy as np
from tifffile import TiffFile, TiffPage

from clearway.feeds.terrain.raster import ElevationRaster, Elevations

# Every server process holds the raster in memory, at 4 bytes a cell.
MAX_CELL_COUNT = 100_000_000
# Beyond the deepest trench and the highest summit, a value is an undeclared no-data marker.
MIN_ELEVATION_M = -11_000
MAX_ELEVATION_M = 9_000

# GeoKey values of the OGC GeoTIFF standard.
MODEL_TYPE_GEOGRAPHIC = 2
RASTER_PIXEL_IS_POINT = 2
UNIT_METRE = 9001
UNIT_DEGREE = 9102

GDAL_SCALING_ITEM = re.compile(r'role="(scale|offset)"[^>]*>([^<]+)<')
IDENTITY_SCALING = {"scale": 1, "offset": 0}


def read_geotiff(path: Path) -> ElevationRaster:
    """Raise OSError or ValueError if `path` is not a usable grid."""
    try:
        with TiffFile(path) as tiff:
            return _read_page(tiff.pages.first)
    except (OSError, ValueError):
        raise
    except Exception as error:
        # tifffile and its codecs have no common exception type for a damaged file.
        raise ValueError(f"TIFF file is damaged: {error!r}") from error


def _read_page(page: TiffPage) -> ElevationRaster:
    geo_keys = page.geotiff_tags or {}
    _validate_geo_keys(geo_keys)
    _require_unscaled_values(geo_keys, page.tags.valueof("GDAL_METADATA", ""))
    cell_width_deg, cell_height_deg = geo_keys["ModelPixelScale"][:2]
    column, row, _, longitude, latitude, _ = geo_keys["ModelTiepoint"]
    if geo_keys.get("GTRasterTypeGeoKey") == RASTER_PIXEL_IS_POINT:
        # The tiepoint is the cell's center instead of its corner.
        column, row = column + 0.5, row + 0.5
    return ElevationRaster(
        elevations_m=_read_elevations(page),
        west=longitude - column * cell_width_deg,
        north=latitude + row * cell_height_deg,
        cell_width_deg=cell_width_deg,
        cell_height_deg=cell_height_deg,
    )


def _validate_geo_keys(geo_keys: dict[str, Any]) -> None:
    if (model_type := geo_keys.get("GTModelTypeGeoKey")) != MODEL_TYPE_GEOGRAPHIC:
        raise ValueError(
            f"GTModelTypeGeoKey={model_type} is not geographic; reproject the grid to EPSG:4326"
        )
    if (unit := geo_keys.get("GeogAngularUnitsGeoKey", UNIT_DEGREE)) != UNIT_DEGREE:
        raise ValueError(f"GeogAngularUnitsGeoKey={unit} is not degrees")
    if (unit := geo_keys.get("VerticalUnitsGeoKey", UNIT_METRE)) != UNIT_METRE:
        raise ValueError(f"VerticalUnitsGeoKey={unit} is not metres")
    pixel_scale = geo_keys.get("ModelPixelScale")
    if not pixel_scale or min(pixel_scale[:2]) <= 0 or "ModelTiepoint" not in geo_keys:
        raise ValueError(f"grid with ModelPixelScale={pixel_scale} is not north-up with a tiepoint")


def _require_unscaled_values(geo_keys: dict[str, Any], gdal_metadata: str) -> None:
    # A Z scale of 0 means that the file has no vertical transformation.
    model_scaling = [
        ("scale", geo_keys["ModelPixelScale"][2] or 1),
        ("offset", geo_keys["ModelTiepoint"][5]),
    ]
    for role, value in [*model_scaling, *GDAL_SCALING_ITEM.findall(gdal_metadata)]:
        if float(value) != IDENTITY_SCALING[role]:
            raise ValueError(
                f"{role}={float(value):g} is not {IDENTITY_SCALING[role]}; "
                "convert the grid with gdal_translate -unscale -ot Float32"
            )


def _read_elevations(page: TiffPage) -> Elevations:
    if page.ndim != 2:
        raise ValueError(f"shape={page.shape} is not a single band")
    if page.size > MAX_CELL_COUNT:
        raise ValueError(f"cell_count={page.size} exceeds max_cell_count={MAX_CELL_COUNT}")
    values = page.asarray()
    elevations_m = values.astype(np.float32)
    if (no_data_text := page.tags.valueof("GDAL_NODATA")) is not None:
        elevations_m[values == float(no_data_text)] = np.nan
    invalid_values = values[(elevations_m < MIN_ELEVATION_M) | (elevations_m > MAX_ELEVATION_M)]
    if invalid_values.size:
        raise ValueError(
            f"value={invalid_values[0]} is neither an elevation in metres "
            f"nor GDAL_NODATA={no_data_text}"
        )
    return elevations_m
