"""Reads a volume's horizontal projection and vertical limits."""

from typing import Annotated

from pydantic import AliasChoices, BeforeValidator, Discriminator, Field, Tag

from clearway.feeds.eurocae.fields import Code, EurocaeModel, Number, OptionalNumber, read_code
from clearway.feeds.records import Circle, SourceVolume
from clearway.geojson import Latitude, Longitude, Ring
from clearway.zones.enums import HeightReference, HeightUnit
from clearway.zones.schemas import PublishedLimit

MIN_UNLIMITED_CEILING = 99_999
UNITS_BY_CODE = {
    **dict.fromkeys(("M", "METRE", "METRES", "METER", "METERS"), HeightUnit.METRES),
    **dict.fromkeys(("FT", "FOOT", "FEET"), HeightUnit.FEET),
}
# WGS84 and STD are absent: their height above ground needs a geoid model or the air pressure.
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


PublishedPosition = Annotated[
    tuple[Number[Longitude], Number[Latitude]], BeforeValidator(_remove_altitude)
]
PublishedRing = Annotated[list[PublishedPosition], Field(min_length=3)]
PublishedRings = Annotated[list[PublishedRing], Field(min_length=1)]


class CircleProjection(EurocaeModel):
    center: PublishedPosition = Field(
        validation_alias=AliasChoices("center", "centre", "coordinates")
    )
    radius: Number[Annotated[float, Field(gt=0)]]


class PolygonProjection(EurocaeModel):
    coordinates: PublishedRings


class MultiPolygonProjection(EurocaeModel):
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


class VerticalLimits(EurocaeModel):
    """No member can fail validation."""

    uom_dimensions: Code[str] | None = None
    lower_limit: OptionalNumber = None
    lower_vertical_reference: Code[str] | None = None
    upper_limit: OptionalNumber = None
    upper_vertical_reference: Code[str] = "AGL"


def build_volume(projection: HorizontalProjection, limits: VerticalLimits) -> SourceVolume:
    lower_unit, upper_unit = _get_limit_units(limits)
    lower_reference = limits.lower_vertical_reference
    if lower_reference is None:
        lower_reference = limits.upper_vertical_reference
    upper = _convert_limit(limits.upper_limit, upper_unit, limits.upper_vertical_reference)
    # Publishers write 0 or 99999 where a volume has no ceiling.
    if upper and (upper.value == 0 or upper.value >= MIN_UNLIMITED_CEILING):
        upper = None
    return SourceVolume(
        projection=_convert_projection(projection),
        lower=_convert_limit(limits.lower_limit, lower_unit, lower_reference),
        upper=upper,
    )


def _get_limit_units(limits: VerticalLimits) -> tuple[HeightUnit | None, HeightUnit | None]:
    """Return the units of the floor and the ceiling. None means unknown."""
    if limits.uom_dimensions is not None:
        unit = UNITS_BY_CODE.get(limits.uom_dimensions)
        return unit, unit
    if limits.lower_limit and limits.upper_limit and limits.lower_limit >= limits.upper_limit:
        # Different units could make these contradictory limits pass as a valid band.
        return None, None
    # Feet give the lower floor and metres the higher ceiling, so the band covers both units.
    return HeightUnit.FEET, HeightUnit.METRES


def _convert_limit(
    value: float | None, unit: HeightUnit | None, reference_code: str
) -> PublishedLimit | None:
    """Return None, which does not limit the volume, if the value, unit or reference is unknown."""
    reference = REFERENCES_BY_CODE.get(reference_code)
    if value is None or unit is None or reference is None:
        return None
    return PublishedLimit(value=value, unit=unit, reference=reference)


def _convert_projection(projection: HorizontalProjection) -> Circle | list[list[Ring]]:
    if isinstance(projection, CircleProjection):
        # Publishers disagree on whether uomDimensions applies to the radius. Metres give the
        # larger circle, which contains the zone under both readings.
        return Circle(projection.center, projection.radius)
    if isinstance(projection, PolygonProjection):
        return [projection.coordinates]
    return projection.coordinates
