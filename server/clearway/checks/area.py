"""Schemas of a flight's area."""

from typing import Annotated, Literal

import shapely
from pydantic import Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from clearway.checks.geometry import CircleShape, PolygonShape, get_metres_per_degree
from clearway.checks.limits import (
    MAX_POLYGON_EXTENT_M,
    MAX_POLYGON_VERTEX_COUNT,
    MAX_RADIUS_M,
    MIN_POLYGON_AREA_M2,
    MIN_POLYGON_VERTEX_COUNT,
    MIN_RADIUS_M,
)
from clearway.geojson import Position, Ring, create_polygon
from clearway.schemas import STORED_VALUE_CONTEXT, ApiModel


class CircleArea(ApiModel):
    type: Literal["Circle"]
    center: Position
    radius_m: float = Field(ge=MIN_RADIUS_M, le=MAX_RADIUS_M)

    def create_shape(self) -> CircleShape:
        return CircleShape(self.center, self.radius_m)


class PolygonArea(ApiModel):
    """A GeoJSON Polygon: a closed exterior ring followed by its holes."""

    type: Literal["Polygon"]
    coordinates: list[Ring] = Field(min_length=1)

    @field_validator("coordinates")
    @classmethod
    def validate_coordinates(cls, rings: list[Ring], info: ValidationInfo) -> list[Ring]:
        # Repeating these tests would take a tenth of a plan re-check.
        if info.context is STORED_VALUE_CONTEXT:
            return rings
        for ring in rings:
            _validate_ring(ring)
        _validate_vertex_count(rings)
        polygon = create_polygon(rings)
        _validate_size(polygon)
        _validate_topology(polygon)
        return rings

    def create_shape(self) -> PolygonShape:
        return PolygonShape(self.coordinates)


Area = Annotated[CircleArea | PolygonArea, Field(discriminator="type")]


def _validate_ring(ring: Ring) -> None:
    vertex_count = len(set(ring))
    if vertex_count < MIN_POLYGON_VERTEX_COUNT:
        raise PydanticCustomError(
            "polygon_too_few_vertices",
            "distinct vertex_count={vertex_count} is below min_vertex_count={min_vertex_count}",
            {"vertex_count": vertex_count, "min_vertex_count": MIN_POLYGON_VERTEX_COUNT},
        )
    if ring[0] != ring[-1]:
        raise PydanticCustomError(
            "polygon_unclosed", "ring is not closed: its last position differs from its first"
        )


def _validate_vertex_count(rings: list[Ring]) -> None:
    vertex_count = sum(len(ring) - 1 for ring in rings)
    if vertex_count > MAX_POLYGON_VERTEX_COUNT:
        raise PydanticCustomError(
            "polygon_too_many_vertices",
            "vertex_count={vertex_count} exceeds max_vertex_count={max_vertex_count}",
            {"vertex_count": vertex_count, "max_vertex_count": MAX_POLYGON_VERTEX_COUNT},
        )


def _validate_size(polygon: shapely.Polygon) -> None:
    west, south, east, north = polygon.bounds
    longitude_scale, latitude_scale = get_metres_per_degree((south + north) / 2)
    extent_m = max((east - west) * longitude_scale, (north - south) * latitude_scale)
    if extent_m > MAX_POLYGON_EXTENT_M:
        raise PydanticCustomError(
            "polygon_too_large",
            "extent_m={extent_m} exceeds max_extent_m={max_extent_m}",
            {"extent_m": round(extent_m, 1), "max_extent_m": MAX_POLYGON_EXTENT_M},
        )
    # The lobes of a self-crossing ring cancel out in `polygon.area`, but not in the hull's area.
    if polygon.convex_hull.area * longitude_scale * latitude_scale < MIN_POLYGON_AREA_M2:
        raise PydanticCustomError(
            "polygon_degenerate",
            "polygon encloses less than min_area_m2={min_area_m2}",
            {"min_area_m2": MIN_POLYGON_AREA_M2},
        )


def _validate_topology(polygon: shapely.Polygon) -> None:
    if not polygon.exterior.is_simple:
        raise PydanticCustomError("polygon_self_crossing", "exterior ring intersects itself")
    if not polygon.is_valid:
        raise PydanticCustomError(
            "polygon_invalid_hole",
            "polygon has an invalid hole: {reason}",
            {"reason": shapely.is_valid_reason(polygon)},
        )
