"""A polygon with a bounding box hierarchy over its edges.

A circle is tested in its own projection. With Shapely that means projecting every vertex of every
candidate, whereas the hierarchy visits only the few edges near the circle.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property
from itertools import pairwise
from math import hypot

import shapely

from clearway.geojson import Position, Ring, create_polygon

LEAF_EDGE_COUNT = 8
CHILD_COUNT = 4

Bounds = tuple[float, float, float, float]
"""West, south, east and north."""


@dataclass(slots=True)
class EdgeNode:
    """A leaf has consecutive `positions` of a ring, and any other node has `children`."""

    bounds: Bounds
    first_vertex: Position
    # Equal to `first_vertex` in a node of whole rings.
    last_vertex: Position
    positions: Sequence[Position] = ()
    children: Sequence["EdgeNode"] = ()


class IndexedPolygon:
    """Threads can share it, unlike a prepared Shapely geometry."""

    def __init__(self, rings: Sequence[Ring]) -> None:
        self._rings = rings
        self._root = _create_root(rings)
        self.bounds = self._root.bounds

    @cached_property
    def geometry(self) -> shapely.Polygon:
        return create_polygon(self._rings)

    def contains_position(self, position: Position) -> bool:
        """Count the crossings of a ray to the east. The result on the boundary is unspecified."""
        x, y = position
        is_inside = False
        nodes = [self._root]
        while nodes:
            node = nodes.pop()
            west, south, east, north = node.bounds
            if y < south or y > north or x > east:
                continue
            if x < west:
                # A path has an odd crossing count exactly if its ends are on opposite sides.
                is_inside ^= (node.first_vertex[1] > y) != (node.last_vertex[1] > y)
                continue
            if node.children:
                nodes += node.children
                continue
            for (x1, y1), (x2, y2) in pairwise(node.positions):
                if (y1 > y) != (y2 > y) and x < x1 + (y - y1) * (x2 - x1) / (y2 - y1):
                    is_inside = not is_inside
        return is_inside

    def has_edge_within_distance(
        self, position: Position, distance_m: float, metres_per_degree: tuple[float, float]
    ) -> bool:
        x, y = position
        x_scale, y_scale = metres_per_degree
        nodes = [self._root]
        while nodes:
            node = nodes.pop()
            vertex_x, vertex_y = node.first_vertex
            if hypot((vertex_x - x) * x_scale, (vertex_y - y) * y_scale) <= distance_m:
                return True
            west, south, east, north = node.bounds
            x_gap = west - x if x < west else x - east if x > east else 0.0
            y_gap = south - y if y < south else y - north if y > north else 0.0
            if hypot(x_gap * x_scale, y_gap * y_scale) > distance_m:
                continue
            if node.children:
                nodes += node.children
                continue
            for (x1, y1), (x2, y2) in pairwise(node.positions):
                edge_distance_m = _get_segment_distance(
                    (x1 - x) * x_scale, (y1 - y) * y_scale, (x2 - x) * x_scale, (y2 - y) * y_scale
                )
                if edge_distance_m <= distance_m:
                    return True
        return False


def _get_segment_distance(x1: float, y1: float, x2: float, y2: float) -> float:
    """Return the distance from the origin to the segment between (`x1`, `y1`) and (`x2`, `y2`)."""
    dx, dy = x2 - x1, y2 - y1
    if x1 * dx + y1 * dy >= 0:
        return hypot(x1, y1)
    if x2 * dx + y2 * dy <= 0:
        return hypot(x2, y2)
    return abs(x1 * dy - y1 * dx) / hypot(dx, dy)


def _create_root(rings: Sequence[Ring]) -> EdgeNode:
    ring_roots = [_create_tree(_create_leaves(ring), is_path=True) for ring in rings]
    return _create_tree(ring_roots, is_path=False)


def _create_leaves(ring: Ring) -> list[EdgeNode]:
    return [
        _create_leaf(ring[index : index + LEAF_EDGE_COUNT + 1])
        for index in range(0, len(ring) - 1, LEAF_EDGE_COUNT)
    ]


def _create_tree(nodes: Sequence[EdgeNode], *, is_path: bool) -> EdgeNode:
    """`nodes` are consecutive parts of one ring if `is_path`, and whole rings otherwise."""
    while len(nodes) > 1:
        nodes = [
            _create_parent(nodes[index : index + CHILD_COUNT], is_path)
            for index in range(0, len(nodes), CHILD_COUNT)
        ]
    return nodes[0]


def _create_leaf(positions: Sequence[Position]) -> EdgeNode:
    longitudes, latitudes = zip(*positions, strict=True)
    bounds = (min(longitudes), min(latitudes), max(longitudes), max(latitudes))
    # The garbage collector stops traversing a tuple of numbers, but never a list.
    return EdgeNode(bounds, positions[0], positions[-1], positions=tuple(positions))


def _create_parent(children: Sequence[EdgeNode], is_path: bool) -> EdgeNode:
    wests, souths, easts, norths = zip(*(child.bounds for child in children), strict=True)
    bounds = (min(wests), min(souths), max(easts), max(norths))
    first_vertex = children[0].first_vertex
    last_vertex = children[-1].last_vertex if is_path else first_vertex
    return EdgeNode(bounds, first_vertex, last_vertex, children=children)
