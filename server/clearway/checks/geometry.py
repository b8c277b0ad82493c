"""Planar geometry of the airspace check. src/domain/geometry/ is the app's counterpart.

An edge is a straight line in longitude and latitude (RFC 7946, section 3.1.1).
"""

import math
from collections.abc import Sequence

from clearway.checks.indexed_polygon import Bounds, IndexedPolygon
from clearway.geojson import Position, Ring, create_polygon

WGS84_EQUATORIAL_RADIUS_M = 6_378_137
WGS84_FLATTENING = 1 / 298.257223563
WGS84_ECCENTRICITY_SQUARED = WGS84_FLATTENING * (2 - WGS84_FLATTENING)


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


class CircleShape:
    """A circle, tested by distance in an equirectangular projection around its center."""

    def __init__(self, center: Position, radius_m: float) -> None:
        self._center = center
        self._radius_m = radius_m
        longitude, latitude = center
        self._metres_per_degree = get_metres_per_degree(latitude)
        half_width_deg = radius_m / self._metres_per_degree[0]
        half_height_deg = radius_m / self._metres_per_degree[1]
        self.bounds: Bounds = (
            longitude - half_width_deg,
            latitude - half_height_deg,
            longitude + half_width_deg,
            latitude + half_height_deg,
        )

    def intersects(self, polygon: IndexedPolygon) -> bool:
        return self._touches_boundary(polygon) or polygon.contains_position(self._center)

    def is_inside(self, polygon: IndexedPolygon) -> bool:
        """Touching the boundary of `polygon` counts as outside."""
        return polygon.contains_position(self._center) and not self._touches_boundary(polygon)

    def is_within_distance(self, position: Position, distance_m: float) -> bool:
        longitude, latitude = self._center
        x_scale, y_scale = self._metres_per_degree
        x_m, y_m = (position[0] - longitude) * x_scale, (position[1] - latitude) * y_scale
        return math.hypot(x_m, y_m) <= self._radius_m + distance_m

    def _touches_boundary(self, polygon: IndexedPolygon) -> bool:
        return polygon.has_edge_within_distance(
            self._center, self._radius_m, self._metres_per_degree
        )


class PolygonShape:
    def __init__(self, rings: Sequence[Ring]) -> None:
        self._rings = rings
        self._geometry = create_polygon(rings)
        self.bounds: Bounds = self._geometry.bounds

    def intersects(self, polygon: IndexedPolygon) -> bool:
        return bool(self._geometry.intersects(polygon.geometry))

    def is_inside(self, polygon: IndexedPolygon) -> bool:
        """Touching the boundary of `polygon` counts as outside."""
        return polygon.contains_position(self._rings[0][0]) and not self._geometry.intersects(
            polygon.geometry.boundary
        )

    def is_within_distance(self, position: Position, distance_m: float) -> bool:
        return CircleShape(position, distance_m).intersects(IndexedPolygon(self._rings))


Shape = CircleShape | PolygonShape
