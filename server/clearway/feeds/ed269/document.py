"""Decodes an ED-269 document and brings its records into the standard's nested layout."""

import json
import reprlib
from typing import Any

from clearway.feeds.ed269.fields import normalize_key, wrap_in_list
from clearway.feeds.errors import FeedError

JsonObject = dict[str, Any]

RECORD_LIST_KEYS = ("features", "UASZoneList", "UASZones", "UASZoneVersion", "geozones", "zones")


def decode_records(content: bytes) -> list[object]:
    """Return the records with normalized keys, and without null or blank members."""
    try:
        document = json.loads(content, object_hook=_normalize_members)
    except (ValueError, RecursionError) as error:
        raise FeedError(f"document is not valid JSON: {error}") from error
    return [
        _convert_feature(record) if _is_geojson_feature(record) else record
        for record in _find_record_list(document)
    ]


def _normalize_members(members: JsonObject) -> JsonObject:
    return {
        normalize_key(key): value
        for key, value in members.items()
        if value is not None and not (isinstance(value, str) and not value.strip())
    }


def _find_record_list(document: object) -> list[Any]:
    if isinstance(document, list):
        return document
    if isinstance(document, dict):
        for key in map(normalize_key, RECORD_LIST_KEYS):
            if key in document:
                return wrap_in_list(document[key])
        if "geometry" in document:
            return [document]
    raise FeedError(
        f"document={reprlib.repr(document)} is neither an array of zones nor an object with "
        f"one of {', '.join(RECORD_LIST_KEYS)}"
    )


def _is_geojson_feature(record: object) -> bool:
    return isinstance(record, dict) and isinstance(record.get("properties"), dict)


def _convert_feature(feature: JsonObject) -> JsonObject:
    """Build each nested member that the feature's properties lack from the flat properties."""
    properties = feature["properties"]
    return {
        "id": feature.get("id"),
        "applicability": properties,
        "zoneauthority": {**properties, "name": properties.get("authorityname")},
        **properties,
        "geometry": [
            {"horizontalprojection": feature.get("geometry"), **volume}
            if isinstance(volume, dict)
            else volume
            for volume in wrap_in_list(properties.get("geometry", properties))
        ],
    }
