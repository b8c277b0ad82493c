"""Chooses a NOTAM's area: item E's description if it is plausible, else the Q line's circle."""

import math
import re
from typing import NamedTuple

from clearway.feeds.errors import RecordError
from clearway.feeds.geometry import CIRCLE_MAX_RADIUS_M, WGS84
from clearway.feeds.notam.coordinates import METRES_PER_NAUTICAL_MILE
from clearway.feeds.notam.description import Shape, parse_description
from clearway.feeds.records import Circle
from clearway.geojson import Position, Ring

# Offices use this radius for anything at an aerodrome, whatever its size.
DEFAULT_Q_RADIUS_M = 5 * METRES_PER_NAUTICAL_MILE
# The Q line's centre is rounded to a minute of arc, and its radius to a nautical mile.
Q_ROUNDING_M = 2 * METRES_PER_NAUTICAL_MILE
MIN_EXTENT_RATIO = 0.25
MAX_EXTENT_RATIO = 2
MIN_METRES_PER_LATITUDE_DEGREE = 110_574
FURTHER_AREA_WORDING = re.compile(r"\b(?:AND|PLUS|ALSO|INCL\w*|AREAS|ZONES|EXTEN\w+)\b", re.I)


class Area(NamedTuple):
    projections: list[Circle | list[list[Ring]]]
    is_approximate: bool


def read_area(item_e: str, q_circle: Circle | None) -> Area:
    shapes = parse_description(item_e)
    if shapes and (q_circle is None or _is_plausible(shapes, q_circle, item_e)):
        return Area(
            [shape if isinstance(shape, Circle) else [[shape]] for shape in shapes],
            is_approximate=False,
        )
    if q_circle is None:
        raise RecordError("item Q has no centre and radius, and item E no plain circle or polygon")
    if q_circle.radius_m > CIRCLE_MAX_RADIUS_M:
        return Area([[[_build_bounding_ring(q_circle)]]], is_approximate=True)
    return Area([q_circle], is_approximate=True)


def build_max_extent(q_circle: Circle) -> Ring | None:
    """Return a box around any area that `read_area` can return; None across the antimeridian."""
    ring = _build_bounding_ring(Circle(q_circle.center, _get_max_extent_m(q_circle)))
    return None if any(abs(longitude) == 180 for longitude, _ in ring) else ring


def _get_max_extent_m(q_circle: Circle) -> float:
    return MAX_EXTENT_RATIO * q_circle.radius_m + Q_ROUNDING_M


def _is_plausible(shapes: list[Shape], q_circle: Circle, item_e: str) -> bool:
    """Refuse a far larger extent (a typing error), and a far smaller one beside other areas."""
    extent_m = max(_measure_extent_m(shape, q_circle.center) for shape in shapes)
    if extent_m > _get_max_extent_m(q_circle):
        return False
    is_far_smaller = q_circle.radius_m > max(DEFAULT_Q_RADIUS_M, extent_m / MIN_EXTENT_RATIO)
    return not (is_far_smaller and FURTHER_AREA_WORDING.search(item_e))


def _measure_extent_m(shape: Shape, origin: Position) -> float:
    """Return the distance from `origin` to the farthest point of `shape`."""
    if isinstance(shape, Circle):
        return _measure_distance_m(origin, shape.center) + shape.radius_m
    return max(_measure_distance_m(origin, vertex) for vertex in shape)


def _measure_distance_m(start: Position, end: Position) -> float:
    _azimuth, _back_azimuth, distance_m = WGS84.inv(*start, *end)
    return float(distance_m)


def _build_bounding_ring(circle: Circle) -> Ring:
    """Return a box around a circle too large to draw, such as radius 999 for a whole FIR."""
    longitude, latitude = circle.center
    half_height_deg = circle.radius_m / MIN_METRES_PER_LATITUDE_DEGREE
    south, north = max(latitude - half_height_deg, -90), min(latitude + half_height_deg, 90)
    half_width_deg = half_height_deg / math.cos(math.radians(max(-south, north)))
    west, east = max(longitude - half_width_deg, -180), min(longitude + half_width_deg, 180)
    return [(west, south), (east, south), (east, north), (west, north)]
