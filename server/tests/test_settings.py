from pathlib import Path

import pytest

from clearway.errors import StartupError
from clearway.settings import Settings, load_settings


@pytest.fixture(autouse=True)
def valid_environment(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql:///clearway")
    monkeypatch.setenv("CLEARWAY_COUNTRY_CONFIG", "country.toml")
    monkeypatch.setenv("CLEARWAY_INGESTION_INTERVAL_S", "60")


def test_settings_come_from_environment():
    assert load_settings(Settings).model_dump() == {
        "database_url": "postgresql:///clearway",
        "country_config_path": Path("country.toml"),
        "ingestion_interval_s": 60,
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
