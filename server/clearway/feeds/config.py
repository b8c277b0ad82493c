"""The feed and terrain sections of the country configuration."""

from typing import Annotated, Literal, Self

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field, model_validator

from clearway.zones.enums import Restriction, ZoneKind


class ConfigModel(BaseModel):
    """A configuration table. Unknown keys are refused, so a misspelled key is never ignored."""

    model_config = ConfigDict(
        extra="forbid",
        frozen=True,
        allow_inf_nan=False,
        str_strip_whitespace=True,
        str_min_length=1,
    )


Patterns = Annotated[
    list[str],
    Field(min_length=1),
    BeforeValidator(lambda value: [value] if isinstance(value, str) else value),
]


class RuleMatch(ConfigModel):
    """Wildcard patterns by field. Every given field must match one of its patterns."""

    identifier: Patterns | None = None
    name: Patterns | None = None
    reason: Patterns | None = None
    authority: Patterns | None = None
    message: Patterns | None = None

    @model_validator(mode="after")
    def require_pattern(self) -> Self:
        if not self.model_dump(exclude_none=True):
            raise ValueError(f"match needs at least one of {', '.join(type(self).model_fields)}")
        return self


class ZoneOverrides(ConfigModel):
    kind: ZoneKind | None = None
    name: str | None = None
    restriction: Restriction | None = None
    ats_coordination: bool | None = None
    heliport_clearance: bool | None = None


class MappingRule(ConfigModel):
    match: RuleMatch
    set: ZoneOverrides = ZoneOverrides()
    drop: bool = False

    @model_validator(mode="after")
    def require_one_action(self) -> Self:
        has_overrides = bool(self.set.model_dump(exclude_none=True))
        if has_overrides == self.drop:
            raise ValueError("a rule needs exactly one of set and drop = true")
        return self


class FeedConfig(ConfigModel):
    id: str
    format: Literal["ed269", "ed318", "notam"]
    source: str = Field(description="An http or https URL, or a file path.")
    rules: list[MappingRule] = []


class TerrainConfig(ConfigModel):
    """The lowest and highest ground in the country, above mean sea level."""

    min_elevation_m: float
    max_elevation_m: float

    @model_validator(mode="after")
    def require_ordered_elevations(self) -> Self:
        if self.min_elevation_m > self.max_elevation_m:
            raise ValueError(
                f"min_elevation_m={self.min_elevation_m:g} exceeds "
                f"max_elevation_m={self.max_elevation_m:g}"
            )
        return self
