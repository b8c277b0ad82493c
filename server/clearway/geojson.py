"""GeoJSON geometries (RFC 7946). A position is (longitude, latitude) in WGS 84."""

from collections.abc import Sequence
from typing import Annotated, Literal

import shapely
from pydantic import Field

from clearway.schemas import ApiModel

Longitude = Annotated[float, Field(ge=-180, le=180)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Position = tuple[Longitude, Latitude]
Ring = list[Position]

WGS84_BOUNDS = shapely.box(-180, -90, 180, 90)


class Polygon(ApiModel):
    """A closed exterior ring followed by its holes."""

    type: Literal["Polygon"]
    coordinates: list[Ring]


class MultiPolygon(ApiModel):
    type: Literal["MultiPolygon"]
    coordinates: list[list[Ring]]


def create_polygon(rings: Sequence[Ring]) -> shapely.Polygon:
    # shapely.Polygon would convert a list's positions one at a time.
    exterior, *holes = (shapely.linearrings(ring) for ring in rings)
    return shapely.Polygon(exterior, holes)
