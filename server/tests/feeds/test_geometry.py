import pytest
import shapely
from hypothesis import given, seed, settings
from hypothesis import strategies as st
from pyproj import Geod

from clearway.feeds.errors import RecordError
from clearway.feeds.geometry import build_polygons
from clearway.feeds.records import Circle
from clearway.geojson import create_polygon

OUTER_RING = [(0, 0), (4, 0), (4, 4), (0, 4), (0, 0)]
INNER_RING = [(1, 1), (3, 1), (3, 3), (1, 3), (1, 1)]


def build_area(projection):
    polygons = [create_polygon(polygon.coordinates) for polygon in build_polygons(projection)]
    return shapely.MultiPolygon(polygons)


def measure_boundary_distances_m(circle):
    """Return the distances from the center to every vertex and every edge's midpoint."""
    vertices = shapely.get_coordinates(build_area(circle))
    positions = [*vertices, *(vertices[1:] + vertices[:-1]) / 2]
    geod = Geod(ellps="WGS84")
    return [geod.inv(*circle.center, *position)[2] for position in positions]


@pytest.mark.parametrize("latitude", [-21, 0, 49.6, 70])
@pytest.mark.parametrize("radius_m", [1, 50, 400, 1500, 9260, 1_000_000])
def test_circle_is_circumscribed_within_two_metres(latitude, radius_m):
    distances_m = measure_boundary_distances_m(Circle((6, latitude), radius_m))

    assert radius_m < min(distances_m) <= max(distances_m) <= radius_m + 2


@pytest.mark.parametrize(
    ("circle", "expected_message"),
    [
        (Circle((6, 50), 2_000_000), "radius_m=2000000 exceeds max_radius_m="),
        (Circle((179.999, 0), 500), "crosses the antimeridian or a pole"),
        (Circle((6, 89.999), 500), "crosses the antimeridian or a pole"),
    ],
)
def test_circle_without_a_planar_polygon_is_refused(circle, expected_message):
    with pytest.raises(RecordError, match=expected_message):
        build_polygons(circle)


@pytest.mark.parametrize(
    ("rings", "expected_area"),
    [
        pytest.param([OUTER_RING[:-1]], 16, id="unclosed"),
        pytest.param([OUTER_RING[::-1]], 16, id="clockwise"),
        pytest.param([OUTER_RING, INNER_RING], 12, id="hole"),
        pytest.param([[(0, 0), (4, 4), (4, 0), (0, 4)]], 8, id="self-intersection"),
        pytest.param([OUTER_RING + OUTER_RING], 16, id="traced twice"),
        pytest.param([OUTER_RING + INNER_RING], 16, id="face enclosed twice"),
        pytest.param([[*OUTER_RING, (-2, -2)], INNER_RING], 12, id="spike and hole"),
        pytest.param([OUTER_RING, OUTER_RING], 16, id="exterior repeated as hole"),
        pytest.param([INNER_RING, OUTER_RING], 16, id="hole listed first"),
        pytest.param([OUTER_RING, [(5, 0), (7, 0), (7, 2)]], 18, id="hole outside exterior"),
    ],
)
def test_rings_keep_their_enclosed_area(rings, expected_area):
    area = build_area([rings])

    assert (area.is_valid, area.area) == (True, expected_area)


@pytest.mark.parametrize(
    "ring",
    [
        pytest.param([(6, 50), (6, 50), (6, 50)], id="point"),
        pytest.param([(6, 50), (6.0001, 50), (6, 50)], id="line"),
        pytest.param([(6, 50), (6.0001, 50), (6, 50.0000001)], id="sliver"),
        pytest.param([(180, 0), (180, 1), (180, 0)], id="on the antimeridian"),
    ],
)
def test_ring_without_area_becomes_a_polygon_around_it(ring):
    assert build_area([[ring]]).covers(shapely.MultiPoint(ring))


def test_coordinates_are_rounded_but_not_simplified():
    [polygon] = build_polygons([[[(6, 50), (6.1, 50), (6.2, 50), (6.12345678, 50.12345612)]]])

    assert set(polygon.coordinates[0]) == {(6, 50), (6.1, 50), (6.2, 50), (6.123457, 50.123456)}


@st.composite
def draw_ring(draw):
    step_deg = draw(st.sampled_from([3e-7, 1e-5, 1e-2]))
    offsets = draw(st.lists(st.tuples(st.integers(0, 30), st.integers(0, 30)), min_size=3))
    return [(6 + x * step_deg, 50 + y * step_deg) for x, y in offsets]


@seed(269)
@settings(max_examples=300, deadline=None, database=None)
@given(st.lists(draw_ring(), min_size=1, max_size=3))
def test_any_rings_give_a_valid_area(rings):
    area = build_area([rings])

    assert area.is_valid
    assert area.area > 0


@seed(269)
@settings(max_examples=300, deadline=None, database=None)
@given(draw_ring())
def test_repair_loses_no_area_beyond_the_rounding_error(ring):
    interior = shapely.make_valid(shapely.Polygon(ring)).buffer(-2e-6)

    assert interior.difference(build_area([[ring]])).is_empty
