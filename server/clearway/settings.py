"""Settings from environment variables."""

from pathlib import Path
from typing import TypeVar

from pydantic import Field, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from clearway.database import parse_database_url
from clearway.errors import StartupError, format_validation_error


class DatabaseSettings(BaseSettings):
    """The settings of commands that need only the database."""

    model_config = SettingsConfigDict(validate_by_name=True, env_ignore_empty=True, frozen=True)

    database_url: str = Field(validation_alias="DATABASE_URL", repr=False)

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: str) -> str:
        parse_database_url(database_url)
        return database_url


class Settings(DatabaseSettings):
    country_config_path: Path = Field(validation_alias="CLEARWAY_COUNTRY_CONFIG")
    ingestion_interval_s: int = Field(
        default=300, ge=1, validation_alias="CLEARWAY_INGESTION_INTERVAL_S"
    )


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        raise StartupError(
            f"Set or correct these environment variables: {format_validation_error(error)}"
        ) from error
