"""Reads EUROCAE ED-318 UAS geographical zones: GeoJSON features whose geometries have a layer."""

from collections.abc import Iterator

from pydantic import Field

from clearway.feeds.eurocae.document import decode_records
from clearway.feeds.eurocae.fields import (
    EurocaeModel,
    JsonObject,
    get_object,
    read_code,
    wrap_in_list,
)
from clearway.feeds.eurocae.volumes import HorizontalProjection, VerticalLimits, build_volume
from clearway.feeds.eurocae.zone import read_zone
from clearway.feeds.records import SourceRecord, SourceVolume, UnreadableRecord

DEFAULT_LAYER_UNIT = "m"
# The condition "flights that are authorized" would read as a permission in the rule text.
AUTHORIZED_CONDITION_CODES = {"AUTHORIZED", "AUTHORISED"}


class RequiredMembers(EurocaeModel):
    """The members whose faults reject a record. Every other member has a safe default."""

    geometry: list[HorizontalProjection] = Field(min_length=1)


def read_ed318_records(content: bytes) -> list[SourceRecord | UnreadableRecord]:
    return [
        read_zone(_flatten_feature(record) if isinstance(record, dict) else record, _read_volumes)
        for record in decode_records(content)
    ]


def _flatten_feature(feature: JsonObject) -> JsonObject:
    zone = feature | get_object(feature, "properties") | {"geometry": feature.get("geometry")}
    if "limitedapplicability" in zone:
        zone["applicability"] = zone["limitedapplicability"]
    if read_code(zone.get("restrictionconditions")) in AUTHORIZED_CONDITION_CODES:
        del zone["restrictionconditions"]
    return zone


def _read_volumes(zone: JsonObject) -> list[SourceVolume]:
    members = list(_flatten_geometry(zone["geometry"], get_object(zone, "layer")))
    geometries = [geometry for geometry, _ in members]
    projections = RequiredMembers.model_validate({"geometry": geometries}).geometry
    return [
        build_volume(projection, _read_layer(layer))
        for projection, (_, layer) in zip(projections, members, strict=True)
    ]


def _flatten_geometry(
    geometry: object, parent_layer: JsonObject
) -> Iterator[tuple[object, JsonObject]]:
    """Yield each geometry that is not a collection, with its own or its inherited layer."""
    for member in wrap_in_list(geometry):
        if not isinstance(member, dict):
            yield member, parent_layer
            continue
        layer = get_object(member, "layer") if "layer" in member else parent_layer
        if "geometries" in member:
            yield from _flatten_geometry(member["geometries"], layer)
        else:
            yield get_object(member, "extent") | member, layer


def _read_layer(layer: JsonObject) -> VerticalLimits:
    members = {
        "uomdimensions": layer.get("uom", DEFAULT_LAYER_UNIT),
        "lowerlimit": layer.get("lower"),
        "lowerverticalreference": layer.get("lowerreference"),
        "upperlimit": layer.get("upper"),
        "upperverticalreference": layer.get("upperreference"),
    }
    return VerticalLimits.model_validate(
        {key: value for key, value in members.items() if value is not None}
    )
