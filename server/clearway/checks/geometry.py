"""Planar geometry of the airspace check. src/domain/geometry/ is the app's counterpart.

An edge is a straight line in longitude and latitude (RFC 7946, section 3.1.1).
"""

import math
from collections.abc import Sequence

import shapely

from clearway.geojson import Position, Ring

WGS84_EQUATORIAL_RADIUS_M = 6_378_137
WGS84_FLATTENING = 1 / 298.257223563
WGS84_ECCENTRICITY_SQUARED = WGS84_FLATTENING * (2 - WGS84_FLATTENING)

ORIGIN = shapely.Point(0, 0)


def get_metres_per_degree(latitude: float) -> tuple[float, float]:
    """Return the lengths of one degree of longitude and of latitude at `latitude`."""
    latitude_rad = math.radians(latitude)
    curvature_term = 1 - WGS84_ECCENTRICITY_SQUARED * math.sin(latitude_rad) ** 2
    normal_radius_m = WGS84_EQUATORIAL_RADIUS_M / math.sqrt(curvature_term)
    meridional_radius_m = normal_radius_m * (1 - WGS84_ECCENTRICITY_SQUARED) / curvature_term
    return (
        math.radians(1) * normal_radius_m * math.cos(latitude_rad),
        math.radians(1) * meridional_radius_m,
    )


def create_polygon(rings: Sequence[Ring]) -> shapely.Polygon:
    return shapely.Polygon(rings[0], rings[1:])


class CircleShape:
    """A circle, tested by distance in an equirectangular projection around its center."""

    def __init__(self, center: Position, radius_m: float) -> None:
        self._center = center
        self._radius_m = radius_m
        longitude, latitude = center
        self._metres_per_degree = get_metres_per_degree(latitude)
        half_width_deg = radius_m / self._metres_per_degree[0]
        half_height_deg = radius_m / self._metres_per_degree[1]
        self.reference_point = shapely.points(center)
        self.envelope = shapely.box(
            longitude - half_width_deg,
            latitude - half_height_deg,
            longitude + half_width_deg,
            latitude + half_height_deg,
        )

    def intersects(self, geometry: shapely.Geometry) -> bool:
        projected_geometry = shapely.transform(
            geometry, lambda positions: (positions - self._center) * self._metres_per_degree
        )
        return bool(shapely.dwithin(projected_geometry, ORIGIN, self._radius_m))

    def is_within_distance(self, position: Position, distance_m: float) -> bool:
        expanded_circle = CircleShape(self._center, self._radius_m + distance_m)
        return expanded_circle.intersects(shapely.points(position))


class PolygonShape:
    def __init__(self, rings: Sequence[Ring]) -> None:
        self._polygon = create_polygon(rings)
        self.reference_point = shapely.points(rings[0][0])
        self.envelope = self._polygon.envelope

    def intersects(self, geometry: shapely.Geometry) -> bool:
        return bool(self._polygon.intersects(geometry))

    def is_within_distance(self, position: Position, distance_m: float) -> bool:
        return CircleShape(position, distance_m).intersects(self._polygon)


Shape = CircleShape | PolygonShape


def is_shape_inside_polygon(shape: Shape, polygon: shapely.Polygon) -> bool:
    """Return whether `shape` is wholly inside `polygon` and does not touch its boundary."""
    return polygon.contains(shape.reference_point) and not shape.intersects(polygon.boundary)
