import pytest
import shapely
from pyproj import Geod

from clearway.checks.geometry import CircleShape

RADIUS_M = 5_000
MAX_ERRORS = [(0, 0.01), (50, 0.9), (-50, 0.9), (70, 2.1)]


def create_geodesic_points(center, distance_m):
    geod = Geod(ellps="WGS84")
    return [shapely.Point(geod.fwd(*center, bearing, distance_m)[:2]) for bearing in range(360)]


@pytest.mark.parametrize(("latitude", "max_error_m"), MAX_ERRORS)
def test_circle_includes_points_inside_the_geodesic_radius(latitude, max_error_m):
    center = (10, latitude)
    points = create_geodesic_points(center, RADIUS_M - max_error_m)

    assert all(map(CircleShape(center, RADIUS_M).intersects, points))


@pytest.mark.parametrize(("latitude", "max_error_m"), MAX_ERRORS)
def test_circle_excludes_points_outside_the_geodesic_radius(latitude, max_error_m):
    center = (10, latitude)
    points = create_geodesic_points(center, RADIUS_M + max_error_m)

    assert not any(map(CircleShape(center, RADIUS_M).intersects, points))
