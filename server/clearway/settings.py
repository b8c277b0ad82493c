"""Settings from environment variables."""

from pathlib import Path
from typing import Literal, TypeVar

from email_validator import validate_email
from pydantic import Field, HttpUrl, ValidationError, field_validator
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
    database_timeout_s: int = Field(
        default=30, ge=1, le=3600, validation_alias="CLEARWAY_DATABASE_TIMEOUT_S"
    )
    # RFC 7518 requires an HS256 key of at least 256 bits.
    signing_secret: str = Field(
        min_length=32, validation_alias="CLEARWAY_SIGNING_SECRET", repr=False
    )
    upload_directory: Path = Field(validation_alias="CLEARWAY_UPLOAD_DIRECTORY")
    smtp_host: str = Field(validation_alias="CLEARWAY_SMTP_HOST")
    smtp_port: int = Field(default=587, ge=1, le=65535, validation_alias="CLEARWAY_SMTP_PORT")
    smtp_security: Literal["tls", "starttls", "none"] = Field(
        default="starttls", validation_alias="CLEARWAY_SMTP_SECURITY"
    )
    smtp_username: str = Field(default="", validation_alias="CLEARWAY_SMTP_USERNAME")
    smtp_password: str = Field(default="", validation_alias="CLEARWAY_SMTP_PASSWORD", repr=False)
    mail_from: str = Field(validation_alias="CLEARWAY_MAIL_FROM")
    push_relay_url: HttpUrl | None = Field(
        default=None, validation_alias="CLEARWAY_PUSH_RELAY_URL", repr=False
    )
    push_ios_topic: str = Field(
        default="aero.clearway.app", validation_alias="CLEARWAY_PUSH_IOS_TOPIC"
    )
    code_requests_per_address: int = Field(
        default=60, ge=1, validation_alias="CLEARWAY_CODE_REQUESTS_PER_ADDRESS"
    )
    requests_per_address: int = Field(
        default=1200, ge=1, validation_alias="CLEARWAY_REQUESTS_PER_ADDRESS"
    )
    requests_per_session: int = Field(
        default=600, ge=1, validation_alias="CLEARWAY_REQUESTS_PER_SESSION"
    )
    metrics_token: str | None = Field(
        default=None, min_length=32, validation_alias="CLEARWAY_METRICS_TOKEN", repr=False
    )
    retention_days: int = Field(
        default=1095, ge=0, le=36500, validation_alias="CLEARWAY_RETENTION_DAYS"
    )

    @field_validator("mail_from")
    @classmethod
    def validate_mail_from(cls, mail_from: str) -> str:
        validate_email(
            mail_from, allow_display_name=True, allow_smtputf8=False, check_deliverability=False
        )
        return mail_from

    @field_validator("smtp_username", "smtp_password")
    @classmethod
    def validate_smtp_credential(cls, credential: str) -> str:
        if not credential.isascii():
            raise ValueError("smtplib supports only ASCII credentials")
        return credential


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        raise StartupError(
            f"Set or correct these environment variables: {format_validation_error(error)}"
        ) from error
