"""GeoJSON geometry schemas (RFC 7946). A position is (longitude, latitude) in WGS 84."""

from typing import Annotated, Literal

from pydantic import Field

from clearway.schemas import ApiModel

Longitude = Annotated[float, Field(ge=-180, le=180)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Position = tuple[Longitude, Latitude]
Ring = list[Position]


class Polygon(ApiModel):
    """A closed exterior ring followed by its holes."""

    type: Literal["Polygon"]
    coordinates: list[Ring]


class MultiPolygon(ApiModel):
    type: Literal["MultiPolygon"]
    coordinates: list[list[Ring]]
