import math
from random import Random

import pytest
import shapely
from pyproj import Geod

from clearway.checks.geometry import CircleShape, get_metres_per_degree
from clearway.checks.indexed_polygon import IndexedPolygon

RADIUS_M = 5_000
MAX_ERRORS = [(0, 0.01), (50, 0.9), (-50, 0.9), (70, 2.1)]


def create_geodesic_points(center, distance_m):
    geod = Geod(ellps="WGS84")
    positions = [geod.fwd(*center, bearing, distance_m)[:2] for bearing in range(360)]
    return [IndexedPolygon([[position] * 4]) for position in positions]


def create_jagged_ring(random, vertex_count, min_radius_deg):
    angles = [math.tau * index / vertex_count for index in range(vertex_count)]
    radii = [min_radius_deg * random.uniform(1, 1.5) for _ in angles]
    ring = [
        (6 + radius * math.cos(angle), 50 + radius * math.sin(angle))
        for angle, radius in zip(angles, radii, strict=True)
    ]
    return [*ring, ring[0]]


@pytest.fixture(params=range(40))
def random(request):
    return Random(request.param)


@pytest.fixture
def polygon_with_hole(random):
    exterior = create_jagged_ring(random, random.randint(6, 600), 0.05)
    return IndexedPolygon([exterior, create_jagged_ring(random, random.randint(3, 60), 0.025)])


@pytest.fixture
def random_position(random):
    return 6 + random.uniform(-0.08, 0.08), 50 + random.uniform(-0.08, 0.08)


def measure_boundary_distance_m(polygon, position):
    scale = get_metres_per_degree(position[1])
    boundary = shapely.transform(polygon.geometry.boundary, lambda ring: (ring - position) * scale)
    return boundary.distance(shapely.Point(0, 0))


def test_containment_agrees_with_shapely(polygon_with_hole, random_position):
    expected = shapely.contains_xy(polygon_with_hole.geometry, *random_position)

    assert polygon_with_hole.contains_position(random_position) == expected


@pytest.mark.parametrize(("margin_m", "expected"), [(-0.001, False), (0.001, True)])
def test_edge_distance_agrees_with_shapely(polygon_with_hole, random_position, margin_m, expected):
    distance_m = measure_boundary_distance_m(polygon_with_hole, random_position) + margin_m
    scale = get_metres_per_degree(random_position[1])

    result = polygon_with_hole.has_edge_within_distance(random_position, distance_m, scale)

    assert result is expected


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
