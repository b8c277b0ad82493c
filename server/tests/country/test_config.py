import re

import pytest

from clearway.country.config import load_country_config
from clearway.errors import StartupError
from tests.support.factories import COUNTRY_TOML, format_feed_table, write_country_config


def test_file_source_is_relative_to_configuration_file(tmp_path):
    config_path = write_country_config(tmp_path, format_feed_table(source="feeds/zones.json"))

    assert load_country_config(config_path).feeds[0].source == str(tmp_path / "feeds/zones.json")


@pytest.mark.parametrize(
    "source", ["https://example.org/zones", "HTTP://example.org/zones", "/srv/zones.json"]
)
def test_url_or_absolute_source_is_unchanged(tmp_path, source):
    config_path = write_country_config(tmp_path, format_feed_table(source=source))

    assert load_country_config(config_path).feeds[0].source == source


def test_byte_order_mark_is_ignored(tmp_path):
    config_path = write_country_config(tmp_path, country_toml="\ufeff" + COUNTRY_TOML)

    assert load_country_config(config_path).country.name == "Sampleland"


def test_country_code_is_converted_to_upper_case(tmp_path):
    config_path = write_country_config(tmp_path, country_toml=COUNTRY_TOML.replace("XS", "xs"))

    assert load_country_config(config_path).country.code == "XS"


def test_sample_data_flag_is_read(tmp_path):
    config_path = write_country_config(
        tmp_path, country_toml="is_sample_data = true" + COUNTRY_TOML
    )

    assert load_country_config(config_path).country.is_sample_data is True


@pytest.mark.parametrize(
    ("valid_text", "invalid_text", "expected_message"),
    [
        ("time_zone =", "timezone =", "timezone: Extra inputs are not permitted"),
        ("phone =", "fax =", "authority.fax: Extra inputs are not permitted"),
        ('name = "Sampleland"', "", "name: Field required"),
        ('"Sampleland"', "Sampleland", "line 3"),
        ('"XS"', '"XSA"', "code: String should match"),
        ("Europe/Luxembourg", "Europe/Nowhere", "time_zone: invalid timezone"),
        ("en =", "de =", "general_rules.0: key en is required"),
        ("fr =", "french =", "general_rules.0.french"),
        ("[6.1, 49.6]", "[49.6, 6.1]", "capital.position=[49.6, 6.1] is outside the coverage"),
        ("coverage.geojson", "missing.geojson", "coverage_file: [Errno 2]"),
    ],
)
def test_invalid_entry_is_named(tmp_path, valid_text, invalid_text, expected_message):
    country_toml = COUNTRY_TOML.replace(valid_text, invalid_text)

    with pytest.raises(StartupError, match=re.escape(expected_message)):
        load_country_config(write_country_config(tmp_path, country_toml=country_toml))


def test_duplicate_feed_id_is_named(tmp_path):
    config_path = write_country_config(tmp_path, format_feed_table("a"), format_feed_table("a"))

    with pytest.raises(StartupError, match="id='a' is used by 2 feeds"):
        load_country_config(config_path)


def test_configuration_without_feeds_is_refused(tmp_path):
    config_path = write_country_config(tmp_path, "", country_toml="feeds = []" + COUNTRY_TOML)

    with pytest.raises(StartupError, match="feeds: List should have at least 1 item"):
        load_country_config(config_path)


def test_missing_file_names_environment_variable(tmp_path):
    with pytest.raises(StartupError, match="CLEARWAY_COUNTRY_CONFIG"):
        load_country_config(tmp_path / "missing.toml")
