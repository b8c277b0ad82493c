"""Reads the `geometry` member of an ED-269 zone."""

from typing import Annotated, Literal

from pydantic import AliasChoices, BeforeValidator, Discriminator, Field, Tag, field_validator

from clearway.feeds.ed269.fields import Code, Ed269Model, Number, read_code
from clearway.feeds.records import Circle, SourceVolume
from clearway.geojson import Latitude, Longitude, Ring
from clearway.zones.enums import HeightReference, HeightUnit
from clearway.zones.schemas import PublishedLimit

MIN_UNLIMITED_CEILING = 99_999
GROUND_CODES = {"GND", "SFC"}
UNLIMITED_CODES = {"UNL", "UNLIMITED"}
UNITS_BY_CODE = {"M": HeightUnit.METRES, "FT": HeightUnit.FEET}
REFERENCES_BY_CODE = {
    "AGL": HeightReference.GROUND,
    "GND": HeightReference.GROUND,
    "SFC": HeightReference.GROUND,
    "AMSL": HeightReference.SEA_LEVEL,
    "MSL": HeightReference.SEA_LEVEL,
}
PROJECTION_TAGS_BY_TYPE = {
    "CIRCLE": "circle",
    "POINT": "circle",
    "POLYGON": "polygon",
    "MULTIPOLYGON": "multi_polygon",
}


def _remove_altitude(position: object) -> object:
    return position[:2] if isinstance(position, list) else position


def _get_projection_tag(projection: object) -> str | None:
    if not isinstance(projection, dict):
        return None
    return PROJECTION_TAGS_BY_TYPE.get(read_code(projection.get("type")))


ReferenceCode = Literal["AGL", "GND", "SFC", "AMSL", "MSL", "WGS84"]
PublishedPosition = Annotated[
    tuple[Number[Longitude], Number[Latitude]], BeforeValidator(_remove_altitude)
]
PublishedRing = Annotated[list[PublishedPosition], Field(min_length=3)]
PublishedRings = Annotated[list[PublishedRing], Field(min_length=1)]


class CircleProjection(Ed269Model):
    center: PublishedPosition = Field(
        validation_alias=AliasChoices("center", "centre", "coordinates")
    )
    radius: Number[Annotated[float, Field(gt=0)]]


class PolygonProjection(Ed269Model):
    coordinates: PublishedRings


class MultiPolygonProjection(Ed269Model):
    coordinates: list[PublishedRings] = Field(min_length=1)


HorizontalProjection = Annotated[
    Annotated[CircleProjection, Tag("circle")]
    | Annotated[PolygonProjection, Tag("polygon")]
    | Annotated[MultiPolygonProjection, Tag("multi_polygon")],
    Discriminator(
        _get_projection_tag,
        custom_error_type="projection_type",
        custom_error_message="type should be Circle, Polygon or MultiPolygon",
    ),
]


class AirspaceVolume(Ed269Model):
    uom_dimensions: Code[Literal["M", "FT"]] = "M"
    lower_limit: Number[float] | None = None
    lower_vertical_reference: Code[ReferenceCode] | None = None
    upper_limit: Number[float] | None = None
    upper_vertical_reference: Code[ReferenceCode] = "AGL"
    horizontal_projection: HorizontalProjection

    @field_validator("lower_limit", mode="before")
    @classmethod
    def replace_ground_code(cls, value: object) -> object:
        return None if read_code(value) in GROUND_CODES else value

    @field_validator("upper_limit", mode="before")
    @classmethod
    def replace_unlimited_code(cls, value: object) -> object:
        return None if read_code(value) in UNLIMITED_CODES else value


def convert_volume(volume: AirspaceVolume) -> SourceVolume:
    unit = UNITS_BY_CODE[volume.uom_dimensions]
    lower_reference = volume.lower_vertical_reference or volume.upper_vertical_reference
    upper = _convert_limit(volume.upper_limit, unit, volume.upper_vertical_reference)
    # Publishers write 0 or 99999 where a volume has no ceiling.
    if upper and (upper.value == 0 or upper.value >= MIN_UNLIMITED_CEILING):
        upper = None
    return SourceVolume(
        projection=_convert_projection(volume.horizontal_projection),
        lower=_convert_limit(volume.lower_limit, unit, lower_reference),
        upper=upper,
    )


def _convert_limit(
    value: float | None, unit: HeightUnit, reference: ReferenceCode
) -> PublishedLimit | None:
    # An ellipsoidal height has no known height above ground without a geoid model, so it does not
    # limit the volume.
    if value is None or reference == "WGS84":
        return None
    return PublishedLimit(value=value, unit=unit, reference=REFERENCES_BY_CODE[reference])


def _convert_projection(projection: HorizontalProjection) -> Circle | list[list[Ring]]:
    if isinstance(projection, CircleProjection):
        # Publishers disagree on whether uomDimensions applies to the radius. Metres give the
        # larger circle, which contains the zone under both readings.
        return Circle(projection.center, projection.radius)
    if isinstance(projection, PolygonProjection):
        return [projection.coordinates]
    return projection.coordinates
