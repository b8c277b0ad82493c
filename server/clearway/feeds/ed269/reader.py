"""Reads EUROCAE ED-269 UAS geographical zones, as nested JSON or as GeoJSON features."""

import hashlib
import reprlib
from dataclasses import replace

from pydantic import Field, ValidationError
from pydantic.alias_generators import to_camel

from clearway.feeds.ed269.applicability import read_applicability
from clearway.feeds.ed269.authorities import read_contacts
from clearway.feeds.ed269.document import JsonObject, decode_records
from clearway.feeds.ed269.fields import Ed269Model, OneOrMany, read_code, read_line, read_texts
from clearway.feeds.ed269.volumes import PROJECTION_TAGS_BY_TYPE, AirspaceVolume, convert_volume
from clearway.feeds.records import SourceRecord, SourceVolume, UnreadableRecord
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


class RequiredMembers(Ed269Model):
    """The members whose faults reject a record. Every other member has a safe default."""

    geometry: OneOrMany[AirspaceVolume] = Field(min_length=1)


def read_ed269_records(content: bytes) -> list[SourceRecord | UnreadableRecord]:
    return [_read_record(record) for record in decode_records(content)]


def _read_record(record: object) -> SourceRecord | UnreadableRecord:
    if not isinstance(record, dict):
        return UnreadableRecord(None, None, f"record={reprlib.repr(record)} is not an object")
    metadata = _read_metadata(record)
    try:
        required_members = RequiredMembers.model_validate(record)
    except ValidationError as error:
        reason = _describe_error(error)
        return UnreadableRecord(metadata.source_id or None, metadata.name, reason, metadata)
    volumes = [convert_volume(volume) for volume in required_members.geometry]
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
    conditions = read_texts(record.get("restrictionconditions"))
    return SourceRecord(
        source_id=source_id[:MAX_IDENTIFIER_LENGTH],
        name=published_name or source_id,
        restriction=_read_restriction(record),
        reasons=reason_codes + read_texts(record.get("otherreasoninfo")),
        messages=conditions + read_texts(record.get("message")),
        contacts=read_contacts(record.get("zoneauthority")),
        volumes=[],
        periods=read_applicability(record.get("applicability")),
    )


def _read_restriction(record: JsonObject) -> Restriction:
    """Return the restriction. An unknown one requires approval, so that a person decides."""
    # Some publishers put the restriction in `type`, as the later standard ED-318 does.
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
