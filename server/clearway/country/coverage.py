"""The coverage: the territory for which the feeds list every zone."""

import shapely
from shapely.geometry import mapping, shape

from clearway.geojson import WGS84_BOUNDS, MultiPolygon, Position


def parse_coverage(geojson: str) -> MultiPolygon:
    """Return the union of the polygons in a GeoJSON geometry, Feature or FeatureCollection."""
    try:
        geometry = shapely.force_2d(shapely.from_geojson(geojson))
    except shapely.GEOSException as error:
        raise ValueError(f"invalid GeoJSON: {str(error).strip()}") from error

    parts = shapely.get_parts(geometry)
    for part in parts:
        if part.geom_type not in ("Polygon", "MultiPolygon"):
            raise ValueError(f"geometry type={part.geom_type} is not Polygon or MultiPolygon")

    # The union dissolves the borders between features, so an area may span several of them.
    union = shapely.union_all(shapely.make_valid(parts, method="structure", keep_collapsed=False))
    if union.is_empty:
        raise ValueError("document has no polygon with an area")
    if not WGS84_BOUNDS.covers(union):
        raise ValueError(f"bounds={union.bounds} are not WGS 84 longitudes and latitudes")
    return MultiPolygon.model_validate(mapping(shapely.multipolygons(shapely.get_parts(union))))


def is_within_bounding_box(position: Position, coverage: MultiPolygon) -> bool:
    return bool(shape(coverage.model_dump()).envelope.covers(shapely.Point(position)))
