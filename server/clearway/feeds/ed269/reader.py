"""Reads EUROCAE ED-269 UAS geographical zones, as nested JSON or as GeoJSON features."""

from pydantic import Field

from clearway.feeds.eurocae.document import decode_records
from clearway.feeds.eurocae.fields import EurocaeModel, JsonObject, OneOrMany, wrap_in_list
from clearway.feeds.eurocae.volumes import HorizontalProjection, VerticalLimits, build_volume
from clearway.feeds.eurocae.zone import read_zone
from clearway.feeds.records import SourceRecord, SourceVolume, UnreadableRecord


class AirspaceVolume(VerticalLimits):
    horizontal_projection: HorizontalProjection


class RequiredMembers(EurocaeModel):
    """The members whose faults reject a record. Every other member has a safe default."""

    geometry: OneOrMany[AirspaceVolume] = Field(min_length=1)


def read_ed269_records(content: bytes) -> list[SourceRecord | UnreadableRecord]:
    records = (
        _convert_feature(record) if _is_geojson_feature(record) else record
        for record in decode_records(content)
    )
    return [read_zone(record, _read_volumes) for record in records]


def _read_volumes(zone: JsonObject) -> list[SourceVolume]:
    volumes = RequiredMembers.model_validate(zone).geometry
    return [build_volume(volume.horizontal_projection, volume) for volume in volumes]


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
