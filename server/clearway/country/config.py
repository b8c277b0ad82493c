"""The country configuration, read from the TOML file named by CLEARWAY_COUNTRY_CONFIG."""

import tomllib
from collections import Counter
from dataclasses import dataclass
from pathlib import Path
from typing import Annotated
from zoneinfo import ZoneInfo

from pydantic import AfterValidator, Discriminator, Field, Tag, ValidationError, field_validator

from clearway.country.coverage import is_within_bounding_box, parse_coverage
from clearway.country.schemas import Authority, Capital, Country
from clearway.errors import StartupError, format_validation_error
from clearway.feeds.config import ConfigModel, FeedConfig, TerrainConfig
from clearway.feeds.terrain.geotiff import read_geotiff
from clearway.feeds.terrain.grid import Terrain, TerrainGrid
from clearway.geojson import MultiPolygon, Position


def _require_english(texts_by_language: dict[str, str]) -> dict[str, str]:
    if "en" not in texts_by_language:
        raise ValueError("key en is required")
    return texts_by_language


LanguageCode = Annotated[str, Field(pattern=r"^[a-z]{2}$")]
GeneralRule = Annotated[dict[LanguageCode, str], AfterValidator(_require_english)]


class CapitalTable(ConfigModel):
    name: str
    position: Position


class AuthorityTable(ConfigModel):
    name: str
    phone: str
    email: str


class TerrainGridTable(ConfigModel):
    grid_file: str


def _get_terrain_tag(table: object) -> str:
    return "grid" if isinstance(table, dict) and "grid_file" in table else "range"


TerrainTable = Annotated[
    Annotated[TerrainGridTable, Tag("grid")] | Annotated[TerrainConfig, Tag("range")],
    Discriminator(_get_terrain_tag),
]


class CountryFile(ConfigModel):
    """The TOML document as written."""

    code: str = Field(pattern=r"^[A-Za-z]{2}$")
    name: str
    time_zone: ZoneInfo
    coverage_file: str
    is_sample_data: bool = False
    capital: CapitalTable
    authority: AuthorityTable
    general_rules: list[GeneralRule] = Field(default_factory=list)
    terrain: TerrainTable
    feeds: list[FeedConfig] = Field(min_length=1)

    @field_validator("feeds")
    @classmethod
    def require_unique_ids(cls, feeds: list[FeedConfig]) -> list[FeedConfig]:
        for feed_id, feed_count in Counter(feed.id for feed in feeds).items():
            if feed_count > 1:
                raise ValueError(f"id={feed_id!r} is used by {feed_count} feeds")
        return feeds


@dataclass(frozen=True)
class CountryConfig:
    """A `CountryFile` with its coverage and terrain loaded and its file sources made absolute."""

    country: Country
    time_zone: ZoneInfo
    terrain: Terrain
    feeds: list[FeedConfig]


def load_country_config(path: Path) -> CountryConfig:
    try:
        return _read_country_config(path.absolute())
    except (OSError, ValueError) as error:
        reason = format_validation_error(error) if isinstance(error, ValidationError) else error
        raise StartupError(
            f"Cannot load the country configuration {path} ({reason}). "
            "Correct the file or CLEARWAY_COUNTRY_CONFIG."
        ) from error


def is_http_url(source: str) -> bool:
    return source.lower().startswith(("http://", "https://"))


def _read_country_config(path: Path) -> CountryConfig:
    country_file = CountryFile.model_validate(tomllib.loads(path.read_text("utf-8-sig")))
    coverage = _read_coverage(path.parent / country_file.coverage_file)
    if not is_within_bounding_box(country_file.capital.position, coverage):
        raise ValueError(
            f"capital.position={list(country_file.capital.position)} is outside the coverage; "
            "the order is [longitude, latitude]"
        )
    return CountryConfig(
        country=Country(
            code=country_file.code.upper(),
            name=country_file.name,
            capital=Capital.model_validate(country_file.capital, from_attributes=True),
            time_zone=country_file.time_zone.key,
            coverage=coverage,
            authority=Authority.model_validate(country_file.authority, from_attributes=True),
            general_rules=country_file.general_rules,
            is_sample_data=country_file.is_sample_data,
        ),
        time_zone=country_file.time_zone,
        terrain=_load_terrain(country_file.terrain, path.parent, coverage),
        feeds=[_resolve_source(feed, path.parent) for feed in country_file.feeds],
    )


def _read_coverage(path: Path) -> MultiPolygon:
    try:
        return parse_coverage(path.read_text("utf-8-sig"))
    except (OSError, ValueError) as error:
        raise ValueError(f"coverage_file: {error}") from error


def _load_terrain(table: TerrainTable, config_directory: Path, coverage: MultiPolygon) -> Terrain:
    if isinstance(table, TerrainConfig):
        return table
    try:
        return TerrainGrid(read_geotiff(config_directory / table.grid_file), coverage)
    except (OSError, ValueError) as error:
        raise ValueError(f"terrain.grid_file={table.grid_file!r}: {error}") from error


def _resolve_source(feed: FeedConfig, config_directory: Path) -> FeedConfig:
    if is_http_url(feed.source):
        return feed
    return feed.model_copy(update={"source": str(config_directory / feed.source)})
