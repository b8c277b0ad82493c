import pytest
from typer.testing import CliRunner

from clearway.cli.commands import cli
from clearway.cli.feed_validation import detect_format
from tests.support.factories import (
    TWO_FEED_TABLES,
    create_invalid_record,
    create_record,
    encode_feed,
    format_feed_table,
    write_country_config,
)

DOCUMENT = encode_feed(create_record("A"))


@pytest.fixture
def validate_feed(tmp_path):
    def validate_feed(content, *options, config_path=""):
        path = tmp_path / "candidate"
        path.write_bytes(content)
        environment = {"DATABASE_URL": None, "CLEARWAY_COUNTRY_CONFIG": str(config_path)}
        return CliRunner().invoke(cli, ["validate-feed", str(path), *options], env=environment)

    return validate_feed


@pytest.mark.parametrize(
    ("content", "expected_exit_code", "expected_text"),
    [
        (DOCUMENT, 0, "Zones: 1"),
        (encode_feed(create_record("A"), create_invalid_record("B")), 1, "index 1, B: "),
        (DOCUMENT[:-5], 1, "Unusable document"),
        (b"<html>Maintenance</html>", 1, "Unusable document"),
    ],
    ids=["valid", "rejected record", "truncated", "maintenance page"],
)
def test_file_is_reported(validate_feed, content, expected_exit_code, expected_text):
    result = validate_feed(content)

    assert result.exit_code == expected_exit_code
    assert expected_text in result.output


@pytest.mark.parametrize(
    ("content", "expected_format"),
    [
        (b'\xef\xbb\xbf {"features": []}', "ed269"),
        (b'{"features": [{"geometry": {"layer": {}}}]}', "ed318"),
        (b"A0001/26 NOTAMN", "notam"),
    ],
)
def test_format_is_detected(content, expected_format):
    assert detect_format(content) == expected_format


def test_format_option_overrides_detection(validate_feed):
    assert "not valid JSON" in validate_feed(b"text", "--format", "ED269").output


def test_configured_rules_apply(validate_feed, tmp_path):
    feed_table = format_feed_table(rules_toml='rules = [{ match.identifier = "A", drop = true }]')

    result = validate_feed(DOCUMENT, config_path=write_country_config(tmp_path, feed_table))

    assert "Dropped by rules: 1" in result.output


def test_ambiguous_feed_is_refused(validate_feed, tmp_path):
    result = validate_feed(DOCUMENT, config_path=write_country_config(tmp_path, *TWO_FEED_TABLES))

    assert "--feed with one of first, second" in str(result.exception)
