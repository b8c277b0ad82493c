"""Builds valid polygons from published circles and rings."""

import math
from collections.abc import Sequence
from itertools import chain

import shapely
from pyproj import Geod

from clearway.feeds.errors import RecordError
from clearway.feeds.records import Circle
from clearway.geojson import (
    WGS84_BOUNDS,
    Polygon,
    Position,
    Ring,
    create_polygon,
    list_ring_coordinates,
)

COORDINATE_DECIMALS = 6
GRID_SIZE_DEG = 10**-COORDINATE_DECIMALS
COLLAPSED_RING_BUFFER_DEG = 10 * GRID_SIZE_DEG

# A circle's polygon lies between CIRCLE_MARGIN_M and CIRCLE_MAX_EXCESS_M outside the circle. The
# margin absorbs coordinate rounding, and the curvature of an edge that is straight in degrees.
CIRCLE_MARGIN_M = 0.5
CIRCLE_MAX_EXCESS_M = 1.9
CIRCLE_MAX_EDGE_LENGTH_M = 1000
CIRCLE_MIN_VERTEX_COUNT = 48
CIRCLE_MAX_RADIUS_M = 1_000_000

WGS84 = Geod(ellps="WGS84")


def build_polygons(projection: Circle | list[list[Ring]]) -> list[Polygon]:
    """Return one or more valid polygons with rounded coordinates."""
    return list(chain.from_iterable(build_polygon_lists(convert_to_ring_lists(projection))))


def convert_to_ring_lists(projection: Circle | list[list[Ring]]) -> list[list[Ring]]:
    return [[_build_circle_ring(projection)]] if isinstance(projection, Circle) else projection


def build_polygon_lists(ring_lists: Sequence[list[Ring]]) -> list[list[Polygon]]:
    """Return the valid polygons of each of `ring_lists`. A repair can give more than one."""
    # Rounding can make a valid ring touch itself, so it comes before the validity test.
    polygons = shapely.transform(
        [create_polygon(rings) for rings in ring_lists],
        lambda positions: positions.round(COORDINATE_DECIMALS),
    )
    valid_mask = shapely.is_valid(polygons)
    valid_polygons = iter(_convert_to_geojson(shapely.remove_repeated_points(polygons[valid_mask])))
    return [
        [next(valid_polygons)] if is_valid else _convert_to_geojson(_list_repaired_parts(polygon))
        for polygon, is_valid in zip(polygons, valid_mask, strict=True)
    ]


def compute_center(polygons: list[Polygon]) -> Position:
    """Return the center of the bounding box of `polygons`."""
    positions = (position for polygon in polygons for position in polygon.coordinates[0])
    longitudes, latitudes = zip(*positions, strict=True)
    return (min(longitudes) + max(longitudes)) / 2, (min(latitudes) + max(latitudes)) / 2


def _build_circle_ring(circle: Circle) -> Ring:
    """Return the ring of a geodesic polygon that circumscribes `circle`."""
    if circle.radius_m > CIRCLE_MAX_RADIUS_M:
        raise RecordError(f"radius_m={circle.radius_m} exceeds max_radius_m={CIRCLE_MAX_RADIUS_M}")
    edge_distance_m = circle.radius_m + CIRCLE_MARGIN_M
    max_half_angle = math.acos(edge_distance_m / (circle.radius_m + CIRCLE_MAX_EXCESS_M))
    vertex_count = max(
        CIRCLE_MIN_VERTEX_COUNT,
        math.ceil(math.pi / max_half_angle),
        math.ceil(math.tau * circle.radius_m / CIRCLE_MAX_EDGE_LENGTH_M),
    )
    vertex_distance_m = edge_distance_m / math.cos(math.pi / vertex_count)
    longitudes, latitudes, _ = WGS84.fwd(
        lons=[circle.center[0]] * vertex_count,
        lats=[circle.center[1]] * vertex_count,
        az=[360 * index / vertex_count for index in range(vertex_count)],
        dist=[vertex_distance_m] * vertex_count,
    )
    if max(longitudes) - min(longitudes) > 180:
        raise RecordError(
            f"circle with center={circle.center} and radius_m={circle.radius_m} "
            "crosses the antimeridian or a pole"
        )
    return list(zip(longitudes, latitudes, strict=True))


def _list_repaired_parts(polygon: shapely.Polygon) -> list[shapely.Polygon]:
    return list(_repair_polygon(polygon).geoms)


def _repair_polygon(polygon: shapely.Polygon) -> shapely.MultiPolygon:
    """Subtract each ring that lies within the preceding ones, and add every other ring."""
    area = shapely.MultiPolygon()
    for ring in shapely.get_rings(polygon):
        ring_area = _fill_ring(ring)
        operation = shapely.difference if _is_hole(ring_area, area) else shapely.union
        area = _extract_polygons(operation(area, ring_area, grid_size=GRID_SIZE_DEG))
    if area.is_empty:
        # A publisher's rounding can reduce a small zone to a point or a line, which still counts.
        outline = polygon.convex_hull.buffer(COLLAPSED_RING_BUFFER_DEG, quad_segs=1)
        return _extract_polygons(outline.intersection(WGS84_BOUNDS, grid_size=GRID_SIZE_DEG))
    return area


def _fill_ring(ring: shapely.LinearRing) -> shapely.MultiPolygon:
    """Return every face that `ring` encloses.

    `make_valid` would drop a face that the ring encloses twice, and `buffer(0)` a reversed one.
    """
    edges = shapely.union_all([ring], grid_size=GRID_SIZE_DEG)
    faces = shapely.get_parts(shapely.polygonize(shapely.get_parts(edges)))
    return _extract_polygons(shapely.union_all(faces, grid_size=GRID_SIZE_DEG))


def _is_hole(ring_area: shapely.Geometry, area: shapely.Geometry) -> bool:
    """Return whether `ring_area` is a proper part of `area`, within the rounding error."""
    is_inside = area.buffer(2 * GRID_SIZE_DEG).covers(ring_area)
    return bool(is_inside and not ring_area.covers(area))


def _extract_polygons(geometry: shapely.Geometry) -> shapely.MultiPolygon:
    """Drop the lines and points to which snapping reduces a sliver."""
    parts = shapely.get_parts(geometry)
    return shapely.MultiPolygon([part for part in parts if isinstance(part, shapely.Polygon)])


def _convert_to_geojson(polygons: Sequence[shapely.Polygon]) -> list[Polygon]:
    # The canonical form keeps the content hash independent of winding and of the first vertex.
    canonical_polygons = shapely.orient_polygons(shapely.normalize(polygons))
    return [
        Polygon(type="Polygon", coordinates=[ring.tolist() for ring in rings])
        for rings in map(list_ring_coordinates, canonical_polygons)
    ]
