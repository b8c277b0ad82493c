import json

import pytest
from shapely.geometry import shape

from clearway.country.coverage import parse_coverage
from tests.support.factories import create_square

SQUARE = create_square((6, 50), 1)


def create_feature(geometry):
    return {"type": "Feature", "properties": {}, "geometry": geometry}


def create_collection(*geometries):
    return {"type": "FeatureCollection", "features": list(map(create_feature, geometries))}


@pytest.mark.parametrize(
    "document",
    [
        SQUARE,
        {"type": "MultiPolygon", "coordinates": [SQUARE["coordinates"]]},
        create_feature(SQUARE),
        create_collection(SQUARE),
        {"type": "Polygon", "coordinates": [[[*xy, 300] for xy in SQUARE["coordinates"][0]]]},
    ],
    ids=["Polygon", "MultiPolygon", "Feature", "FeatureCollection", "with elevations"],
)
def test_document_variants_give_same_coverage(document):
    coverage = parse_coverage(json.dumps(document))

    assert shape(coverage.model_dump()).equals(shape(SQUARE))


@pytest.mark.parametrize(("second_center", "expected_polygon_count"), [((8, 50), 1), ((9, 50), 2)])
def test_only_adjacent_features_are_merged(second_center, expected_polygon_count):
    document = create_collection(SQUARE, create_square(second_center, 1))

    assert len(parse_coverage(json.dumps(document)).coordinates) == expected_polygon_count


def test_enclave_remains_hole():
    rings = SQUARE["coordinates"] + create_square((6, 50), 0.1)["coordinates"]

    coverage = parse_coverage(json.dumps({"type": "Polygon", "coordinates": rings}))

    assert len(coverage.coordinates[0]) == 2


@pytest.mark.parametrize(
    ("document", "expected_message"),
    [
        ({"type": "Topology"}, "invalid GeoJSON"),
        ({"type": "Point", "coordinates": [6, 50]}, "type=Point"),
        (create_collection(), "no polygon"),
        (create_square((2_600_000, 1_200_000), 1_000), "not WGS 84"),
    ],
)
def test_unusable_document_is_refused(document, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        parse_coverage(json.dumps(document))
