"""Reads a country's outline from the TopoJSON of the world-atlas npm package."""

import json
from itertools import accumulate
from pathlib import Path
from typing import Any

from clearway.geojson import Polygon, Ring

ATLAS_PATH = Path(__file__).parents[3] / "node_modules" / "world-atlas" / "countries-10m.json"


def read_country_outline(country_name: str) -> Polygon:
    """Return the outline of a country that consists of one polygon."""
    topology = json.loads(ATLAS_PATH.read_bytes())
    geometry = next(
        geometry
        for geometry in topology["objects"]["countries"]["geometries"]
        if geometry["properties"]["name"] == country_name
    )
    rings = [_join_arcs(topology, arc_indexes) for arc_indexes in geometry["arcs"]]
    return Polygon(type="Polygon", coordinates=rings)


def _join_arcs(topology: dict[str, Any], arc_indexes: list[int]) -> Ring:
    ring: Ring = []
    for index in arc_indexes:
        # A negative index is the one's complement of an arc that runs in reverse.
        arc = _decode_arc(topology, index) if index >= 0 else _decode_arc(topology, ~index)[::-1]
        ring = ring[:-1] + arc
    return ring


def _decode_arc(topology: dict[str, Any], index: int) -> Ring:
    scale_x, scale_y = topology["transform"]["scale"]
    offset_x, offset_y = topology["transform"]["translate"]
    deltas_x, deltas_y = zip(*topology["arcs"][index], strict=True)
    return [
        (round(x * scale_x + offset_x, 5), round(y * scale_y + offset_y, 5))
        for x, y in zip(accumulate(deltas_x), accumulate(deltas_y), strict=True)
    ]
