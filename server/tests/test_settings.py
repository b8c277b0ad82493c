from pathlib import Path

import pytest

from clearway.errors import StartupError
from clearway.settings import Settings, load_settings
from tests.support.settings import ACCOUNT_ENVIRONMENT


@pytest.fixture(autouse=True)
def valid_environment(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql:///clearway")
    monkeypatch.setenv("CLEARWAY_COUNTRY_CONFIG", "country.toml")
    monkeypatch.setenv("CLEARWAY_INGESTION_INTERVAL_S", "60")
    for name, value in ACCOUNT_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def test_settings_come_from_environment():
    assert load_settings(Settings).model_dump() == {
        "database_url": "postgresql:///clearway",
        "country_config_path": Path("country.toml"),
        "ingestion_interval_s": 60,
        "database_timeout_s": 30,
        "signing_secret": "s" * 32,
        "upload_directory": Path("uploads"),
        "smtp_host": "127.0.0.1",
        "smtp_port": 587,
        "smtp_security": "starttls",
        "smtp_username": "",
        "smtp_password": "",
        "push_relay_url": None,
        "push_ios_topic": "aero.clearway.app",
        "mail_from": "Clearway <no-reply@example.org>",
        "code_requests_per_address": 60,
        "requests_per_address": 1200,
        "requests_per_session": 600,
        "metrics_token": None,
        "retention_days": 1095,
    }


def test_argument_overrides_environment():
    assert Settings(database_url="postgresql:///other").database_url == "postgresql:///other"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", ""),
        ("DATABASE_URL", "mysql:///clearway"),
        ("DATABASE_URL", "postgresql://localhost:port/clearway"),
        ("CLEARWAY_COUNTRY_CONFIG", ""),
        ("CLEARWAY_INGESTION_INTERVAL_S", "0"),
        ("CLEARWAY_INGESTION_INTERVAL_S", "5m"),
        ("CLEARWAY_SIGNING_SECRET", ""),
        ("CLEARWAY_SIGNING_SECRET", "s" * 31),
        ("CLEARWAY_METRICS_TOKEN", "m" * 31),
        ("CLEARWAY_SMTP_SECURITY", "ssl"),
        ("CLEARWAY_MAIL_FROM", "Clearway"),
    ],
)
def test_missing_or_invalid_variable_is_named(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(StartupError, match=name):
        load_settings(Settings)


def test_error_omits_database_password(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://clearway:secret/clearway")

    with pytest.raises(StartupError) as exception_info:
        load_settings(Settings)

    assert "secret" not in str(exception_info.value)
