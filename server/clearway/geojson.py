"""GeoJSON geometries (RFC 7946). A position is (longitude, latitude) in WGS 84."""

from collections.abc import Sequence
from itertools import chain
from typing import Annotated, Literal

import numpy as np
import shapely
from numpy.typing import NDArray
from pydantic import Field

from clearway.schemas import ApiModel

Longitude = Annotated[float, Field(ge=-180, le=180)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Position = tuple[Longitude, Latitude]
Ring = list[Position]

WGS84_BOUNDS = shapely.box(-180, -90, 180, 90)


class Polygon(ApiModel):
    """A closed exterior ring followed by its holes."""

    type: Literal["Polygon"]
    coordinates: list[Ring]


class MultiPolygon(ApiModel):
    type: Literal["MultiPolygon"]
    coordinates: list[list[Ring]]


def create_polygon(rings: Sequence[Ring]) -> shapely.Polygon:
    exterior, *holes = (shapely.linearrings(convert_ring_to_array(ring)) for ring in rings)
    return shapely.Polygon(exterior, holes)


def list_ring_coordinates(polygon: shapely.Polygon) -> list[NDArray[np.float64]]:
    """Return the positions of the exterior ring, followed by those of each hole."""
    # Extracting a ring takes longer than reading its coordinates.
    rings = shapely.get_rings(polygon) if shapely.get_num_interior_rings(polygon) else [polygon]
    return [shapely.get_coordinates(ring) for ring in rings]


def convert_ring_to_array(ring: Ring) -> NDArray[np.float64]:
    # Shapely and NumPy take several times as long to convert nested sequences.
    return np.fromiter(chain.from_iterable(ring), float).reshape(-1, 2)
