import math

import pytest
from pydantic import TypeAdapter, ValidationError

from clearway.checks.area import Area
from tests.checks.shared_cases import POLYGONS, SHARED_CASES, get_case_name

SQUARE_RING = POLYGONS["square"][0]


def find_error_type(area):
    try:
        TypeAdapter(Area).validate_python(area)
    except ValidationError as error:
        return error.errors()[0]["type"]
    return None


def build_polygon(*rings):
    return {"type": "Polygon", "coordinates": rings}


def close_ring(vertices):
    return vertices + vertices[:1]


def build_regular_ring(vertex_count):
    angles = [math.tau * index / vertex_count for index in range(vertex_count)]
    return close_ring([(6 + math.cos(angle) / 100, 50 + math.sin(angle) / 100) for angle in angles])


@pytest.mark.parametrize("case", SHARED_CASES["polygonValidationCases"], ids=get_case_name)
def test_polygon_validation_gives_the_shared_result(case):
    assert find_error_type(build_polygon(close_ring(case["vertices"]))) == case["serverError"]


@pytest.mark.parametrize(
    ("vertex_count", "expected_error_type"), [(100, None), (101, "polygon_too_many_vertices")]
)
def test_polygon_has_at_most_100_vertices(vertex_count, expected_error_type):
    assert find_error_type(build_polygon(build_regular_ring(vertex_count))) == expected_error_type


@pytest.mark.parametrize(
    ("rings", "expected_error_type"),
    [
        ([], "too_short"),
        ([SQUARE_RING[:-1]], "polygon_unclosed"),
        ([SQUARE_RING, []], "polygon_too_few_vertices"),
        ([SQUARE_RING, POLYGONS["distantSquare"][0]], "polygon_invalid_hole"),
        ([close_ring([(6, 50), (math.nan, 50), (6, 50.01)])], "finite_number"),
        ([close_ring([(6, 90), (6.01, 90), (6, 90.01)])], "less_than_equal"),
    ],
)
def test_malformed_polygon_is_refused(rings, expected_error_type):
    assert find_error_type(build_polygon(*rings)) == expected_error_type


@pytest.mark.parametrize(
    ("radius_m", "expected_error_type"),
    [(49.9, "greater_than_equal"), (50, None), (5000, None), (5000.1, "less_than_equal")],
)
def test_circle_radius_is_50_to_5000_m(radius_m, expected_error_type):
    circle = {"type": "Circle", "center": (6, 50), "radiusM": radius_m}

    assert find_error_type(circle) == expected_error_type
