"""Reads one zone whose members are in a single object."""

import hashlib
import reprlib
from collections.abc import Callable
from dataclasses import replace

from pydantic import ValidationError
from pydantic.alias_generators import to_camel

from clearway.feeds.eurocae.applicability import read_applicability
from clearway.feeds.eurocae.authorities import read_authority_names, read_contacts
from clearway.feeds.eurocae.fields import (
    JsonObject,
    read_code,
    read_line,
    read_texts,
    select_default_language,
)
from clearway.feeds.eurocae.translations import list_rule_members, read_translations
from clearway.feeds.eurocae.volumes import PROJECTION_TAGS_BY_TYPE
from clearway.feeds.records import MultilingualTexts, SourceRecord, SourceVolume, UnreadableRecord
from clearway.zones.enums import Restriction

# The standard allows 7 characters, which publishers exceed. The limit keeps the key indexable.
MAX_IDENTIFIER_LENGTH = 255
RESTRICTIONS_BY_CODE = {
    "PROHIBITED": Restriction.PROHIBITED,
    "REQ_AUTHORISATION": Restriction.APPROVAL_REQUIRED,
    "REQ_AUTHORIZATION": Restriction.APPROVAL_REQUIRED,
    "CONDITIONAL": Restriction.CONDITIONAL,
    "NO_RESTRICTION": Restriction.INFO,
}


def read_zone(
    record: object, read_volumes: Callable[[JsonObject], list[SourceVolume]]
) -> SourceRecord | UnreadableRecord:
    """Return an `UnreadableRecord` if `read_volumes` raises a `ValidationError`."""
    if not isinstance(record, dict):
        return UnreadableRecord(None, None, f"record={reprlib.repr(record)} is not an object")
    metadata = _read_metadata(record)
    try:
        volumes = read_volumes(record)
    except ValidationError as error:
        reason = _describe_error(error)
        return UnreadableRecord(metadata.source_id or None, metadata.name, reason, metadata)
    source_id = metadata.source_id or _derive_source_id(volumes)
    return replace(metadata, source_id=source_id, name=metadata.name or source_id, volumes=volumes)


def _derive_source_id(volumes: list[SourceVolume]) -> str:
    projections = [volume.projection for volume in volumes]
    return hashlib.sha256(repr(projections).encode()).hexdigest()[:8].upper()


def _read_metadata(record: JsonObject) -> SourceRecord:
    """Return `record` without its volumes. `source_id` and `name` may be empty."""
    published_name = read_line(record.get("name"))
    source_id = read_line(record.get("identifier")) or read_line(record.get("id")) or published_name
    reason_codes = [read_code(reason) for reason in read_texts(record.get("reason"))]
    rule_members = list_rule_members(record)
    return SourceRecord(
        source_id=source_id[:MAX_IDENTIFIER_LENGTH],
        name=published_name or source_id,
        restriction=_read_restriction(record),
        reasons=reason_codes + read_texts(record.get("otherreasoninfo")),
        messages=[
            text for member in rule_members for text in read_texts(select_default_language(member))
        ],
        contacts=read_contacts(record.get("zoneauthority")),
        volumes=[],
        periods=read_applicability(record.get("applicability")),
        translations=read_translations(record.get("name"), rule_members),
        multilingual_texts=MultilingualTexts(
            names=read_texts(record.get("name")),
            authorities=read_authority_names(record.get("zoneauthority")),
            messages=[text for member in rule_members for text in read_texts(member)],
        ),
    )


def _read_restriction(record: JsonObject) -> Restriction:
    """Return the restriction. An unknown one requires approval, so that a person decides."""
    # ED-318 puts the restriction in `type`, and so do some publishers of ED-269.
    code = read_code(record.get("restriction", record.get("type")))
    return RESTRICTIONS_BY_CODE.get(code, Restriction.APPROVAL_REQUIRED)


def _describe_error(error: ValidationError) -> str:
    """Return the first fault in the form `geometry[0].lowerLimit='low': message`."""
    details = error.errors(include_url=False)[0]
    path = "".join(
        f"[{part}]" if isinstance(part, int) else f".{to_camel(part)}"
        for part in details["loc"]
        if part not in PROJECTION_TAGS_BY_TYPE.values()
    ).removeprefix(".")
    if details["type"] == "missing":
        return f"{path} is missing"
    return f"{path}={reprlib.repr(details['input'])}: {details['msg']}"
