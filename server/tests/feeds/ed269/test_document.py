import codecs
import json

import pytest

from clearway.feeds.errors import FeedError
from tests.feeds.builders import (
    SQUARE,
    create_daily_period,
    create_period,
    parse_content,
    parse_records,
    parse_zone,
)
from tests.support.factories import encode_feed

IDENTITY = {"identifier": "A", "name": "Harbour", "restriction": "PROHIBITED"}
LIMITS = {"uomDimensions": "FT", "lowerLimit": 100, "upperLimit": 400}
PERIOD = create_period("2026-06-01T00:00Z", "2026-07-01T00:00Z")
RECORD = IDENTITY | {
    "applicability": [PERIOD | {"schedule": [create_daily_period("MON")]}],
    "zoneAuthority": [{"name": "Port office", "phone": "+352 00"}],
    "geometry": [LIMITS | {"horizontalProjection": SQUARE}],
}
FLAT_AUTHORITY = {"authorityName": "Port office", "phone": "+352 00"}


def create_feature(properties):
    return {"type": "Feature", "geometry": SQUARE, "properties": properties}


@pytest.mark.parametrize(
    "document",
    [
        pytest.param([RECORD], id="array"),
        pytest.param(RECORD, id="single zone"),
        pytest.param({"formatVersion": "1", "UASZoneList": [RECORD]}, id="UASZoneList"),
        pytest.param({"Features": RECORD}, id="object in place of the list"),
    ],
)
def test_wrappers_give_the_same_result(document):
    assert parse_content(json.dumps(document).encode()) == parse_records(RECORD)


def test_byte_order_mark_is_ignored():
    assert parse_content(codecs.BOM_UTF8 + encode_feed(RECORD)) == parse_records(RECORD)


@pytest.mark.parametrize(
    "record",
    [
        pytest.param(
            create_feature(
                IDENTITY | LIMITS | PERIOD | create_daily_period("MON") | FLAT_AUTHORITY
            ),
            id="flat properties",
        ),
        pytest.param(create_feature(RECORD), id="nested properties"),
        pytest.param(create_feature(RECORD | {"geometry": LIMITS}), id="limits without projection"),
        pytest.param({key.upper(): value for key, value in RECORD.items()}, id="upper-case keys"),
        pytest.param(
            IDENTITY | {key: RECORD[key][0] for key in RECORD.keys() - IDENTITY.keys()},
            id="objects in place of lists",
        ),
    ],
)
def test_record_layouts_give_the_same_zone(record):
    assert parse_zone(record) == parse_zone(RECORD)


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        pytest.param(b"", "not valid JSON", id="empty"),
        pytest.param(b"<html>Back soon</html>", "not valid JSON", id="HTML"),
        pytest.param(encode_feed(RECORD)[:-20], "not valid JSON", id="truncated"),
        pytest.param(b'["\xe9"]', "can't decode byte 0xe9", id="Latin-1"),
        pytest.param(b"[" * 100_000, "not valid JSON", id="deeply nested"),
        pytest.param(b'{"status": "down"}', "neither an array of zones", id="no zone list"),
        pytest.param(b'{"features": null}', "neither an array of zones", id="null zone list"),
    ],
)
def test_unusable_document_raises_feed_error(content, expected_message):
    with pytest.raises(FeedError, match=expected_message):
        parse_content(content)
