"""Decodes a JSON document and finds its records."""

import json
import reprlib
from typing import Any

from clearway.feeds.errors import FeedError
from clearway.feeds.eurocae.fields import JsonObject, normalize_key, wrap_in_list

RECORD_LIST_KEYS = ("features", "UASZoneList", "UASZones", "UASZoneVersion", "geozones", "zones")


def decode_records(content: bytes) -> list[Any]:
    """Return the records with normalized keys, and without null or blank members."""
    try:
        document = json.loads(content, object_hook=_normalize_members)
    except (ValueError, RecursionError) as error:
        raise FeedError(f"document is not valid JSON: {error}") from error
    return _find_record_list(document)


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
