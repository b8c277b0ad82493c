import pytest

from clearway.checks.coverage import Coverage, WorldCoverage
from clearway.checks.geometry import CircleShape
from clearway.geojson import MultiPolygon


def create_square(west, south, size_deg):
    east, north = west + size_deg, south + size_deg
    return [(west, south), (east, south), (east, north), (west, north), (west, south)]


# The larger square exceeds MAX_POLYGON_CELL_COUNT.
@pytest.mark.parametrize("size_deg", [2, 40])
@pytest.mark.parametrize(
    ("center", "expected"),
    [
        pytest.param((-0.5, -0.5), True, id="interior"),
        pytest.param((-0.99, 0), True, id="near the border"),
        pytest.param((-0.9995, 0), False, id="across the border"),
        pytest.param((-1.05, 0), False, id="outside"),
        pytest.param((0.55, 0.55), False, id="in a hole smaller than a cell"),
        pytest.param((0.52, 0.52), True, id="beside the hole"),
    ],
)
def test_coverage_contains_only_interior_shapes(size_deg, center, expected):
    rings = [create_square(-1, -1, size_deg), create_square(0.54, 0.54, 0.02)]
    coverage = Coverage(MultiPolygon(type="MultiPolygon", coordinates=[rings]))

    assert coverage.contains_shape(CircleShape(center, 100)) is expected


@pytest.mark.parametrize(
    ("center", "expected"),
    [((179.99, 0), True), ((179.9995, 0), False), ((-180, 0), False), ((0, 89.9995), False)],
)
def test_world_coverage_excludes_antimeridian_and_poles(center, expected):
    assert WorldCoverage().contains_shape(CircleShape(center, 100)) is expected
