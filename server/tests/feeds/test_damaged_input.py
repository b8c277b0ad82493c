"""Property tests: damaged input gives valid zones, rejected records or a FeedError."""

import copy
import operator
from functools import reduce

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from clearway.feeds.errors import FeedError
from clearway.geojson import create_polygon
from tests.feeds.builders import (
    SQUARE,
    create_daily_period,
    create_feature,
    create_layer,
    create_period,
    create_texts,
    create_volume,
    parse_content,
    parse_records,
)
from tests.support.factories import create_record, encode_feed

PERIOD = create_period("2026-06-01T00:00Z", "2026-07-01T00:00Z")
AUTHORITY = {"phone": "+352 00", "email": "a@example.org", "siteURL": "", "intervalBefore": "P1D"}
NESTED_RECORD = create_record(
    reason=["NATURE"],
    message="Call first.",
    zoneAuthority=[AUTHORITY],
    applicability=[PERIOD | {"schedule": [create_daily_period(["MON"])]}],
    geometry=[create_volume(), create_volume({"type": "Circle", "center": [6, 50], "radius": 90})],
)
FLAT_FEATURE = {
    "geometry": SQUARE,
    "properties": {"identifier": "FLAT", "lowerLimit": 0} | PERIOD | AUTHORITY,
}
CIRCLE = {"type": "Point", "coordinates": [6, 50], "extent": {"subType": "Circle", "radius": 90}}
LAYERED_FEATURE = create_feature(
    {"type": "GeometryCollection", "geometries": [CIRCLE | create_layer(), SQUARE]},
    name=create_texts(fr="Parc", en="Park"),
    message=create_texts(de="<p>Erst anrufen.</p>"),
    zoneAuthority=[AUTHORITY | {"name": create_texts(en="Sample Authority")}],
    limitedApplicability=[
        PERIOD | {"schedule": [{"day": ["MON"], "startEvent": "SR", "endTime": "17:00Z"}]}
    ],
)
RECORDS_BY_FORMAT = {"ed269": [NESTED_RECORD, FLAT_FEATURE], "ed318": [LAYERED_FEATURE]}

BOUNDARY_VALUES = [
    *(0, -1, 90, 180, 1e-300, 1e308, 10**400),
    *("", "\x00", "\ud800", "&#0;", "NaN", "24:00", "23:59-23:59", "P999999999D"),
    *("<!--<![x]>", "<a href='>", "<script>", "<!doctype [>"),
    *("0001-01-01T00:00+14:00", "9999-12-31T24:00-12:00", "2999-12-31"),
]
JSON_SCALARS = st.one_of(
    st.sampled_from(BOUNDARY_VALUES), st.none(), st.booleans(), st.floats(), st.text(max_size=8)
)
JSON_VALUES = JSON_SCALARS | st.recursive(
    JSON_SCALARS,
    lambda values: st.lists(values) | st.dictionaries(st.sampled_from(["type", "text"]), values),
    max_leaves=4,
)
PROPERTY_SETTINGS = settings(max_examples=500, deadline=None, database=None)


def list_paths(value):
    if not isinstance(value, dict | list):
        return []
    items = value.items() if isinstance(value, dict) else enumerate(value)
    return [(key, *path) for key, child in items for path in [(), *list_paths(child)]]


@st.composite
def draw_damaged_record(draw, feed_format):
    record = copy.deepcopy(draw(st.sampled_from(RECORDS_BY_FORMAT[feed_format])))
    for _ in range(draw(st.integers(1, 3))):
        *parent_path, key = draw(st.sampled_from(list_paths(record)))
        reduce(operator.getitem, parent_path, record)[key] = draw(JSON_VALUES)
    return record


@st.composite
def draw_damaged_document(draw, feed_format):
    content = encode_feed(*RECORDS_BY_FORMAT[feed_format])
    start = draw(st.integers(0, len(content)))
    return (
        content[:start] + draw(st.binary(max_size=3)) + content[start + draw(st.integers(0, 9)) :]
    )


def parse_zones_unless_unusable(content, feed_format):
    try:
        return parse_content(content, feed_format=feed_format).zones
    except FeedError:
        return []


def is_storable(zone):
    polygons = [create_polygon(volume.geometry.coordinates) for volume in zone.content.volumes]
    has_valid_geometry = polygons and all(polygon.is_valid for polygon in polygons)
    return has_valid_geometry and "\\u0000" not in zone.content.model_dump_json()


@pytest.mark.parametrize("feed_format", RECORDS_BY_FORMAT)
@seed(269)
@PROPERTY_SETTINGS
@given(data=st.data())
def test_damaged_record_is_either_storable_or_rejected(feed_format, data):
    record = data.draw(draw_damaged_record(feed_format))

    result = parse_records(record, RECORDS_BY_FORMAT[feed_format][0], feed_format=feed_format)

    assert len(result.zones) + len(result.rejected_records) == 2
    assert all(map(is_storable, result.zones))
    assert all(rejected.reason.isprintable() for rejected in result.rejected_records)


@pytest.mark.parametrize("feed_format", RECORDS_BY_FORMAT)
@seed(269)
@PROPERTY_SETTINGS
@given(data=st.data())
def test_damaged_document_gives_storable_zones_or_a_feed_error(feed_format, data):
    content = data.draw(draw_damaged_document(feed_format))

    assert all(map(is_storable, parse_zones_unless_unusable(content, feed_format)))
