from datetime import timedelta
from unittest.mock import Mock

import pytest

from clearway.country.config import load_country_config
from clearway.feeds.parser import parse_feed
from clearway.ingestion.service import ingest_feeds
from tests.support.factories import (
    COUNTRY_TOML,
    create_record,
    encode_feed,
    format_feed_table,
    write_country_config,
)

DOCUMENT = encode_feed(create_record("A"))
HTTP_DATE = "Mon, 15 Jun 2026 09:00:00 GMT"


@pytest.fixture
def parse_spy(monkeypatch):
    spy = Mock(wraps=parse_feed)
    monkeypatch.setattr("clearway.ingestion.parsing.parse_feed", spy)
    return spy


@pytest.fixture
async def feed_url(feed_server, run_ingestion):
    """The URL of a document that has been ingested once."""
    headers = {"ETag": '"1"', "Last-Modified": HTTP_DATE}
    url = feed_server.set_response("/feed", body=DOCUMENT, headers=headers)
    await run_ingestion(format_feed_table(source=url))
    return url


async def test_second_request_is_conditional(feed_url, feed_server, run_ingestion):
    await run_ingestion(format_feed_table(source=feed_url))

    headers = feed_server.request_headers[-1]
    assert (headers["If-None-Match"], headers["If-Modified-Since"]) == ('"1"', HTTP_DATE)


@pytest.mark.parametrize("response_fields", [{"status_code": 304}, {"body": DOCUMENT}])
async def test_unchanged_document_succeeds_without_parsing(
    feed_url, parse_spy, feed_server, run_ingestion, fetch_delta, clock, response_fields
):
    feed_server.set_response("/feed", **response_fields)
    clock.advance_time(timedelta(hours=1))

    await run_ingestion(format_feed_table(source=feed_url))

    assert (await fetch_delta())["dataAsOf"] == "2026-06-15T11:00:00Z"
    parse_spy.assert_not_called()


async def test_request_is_unconditional_after_a_day(feed_url, feed_server, run_ingestion, clock):
    clock.advance_time(timedelta(days=1))

    await run_ingestion(format_feed_table(source=feed_url))

    assert "If-None-Match" not in feed_server.request_headers[-1]


async def test_changed_rule_applies_to_unchanged_document(feed_url, run_ingestion, fetch_delta):
    rules_toml = 'rules = [{ match.identifier = "A", set.name = "Renamed" }]'

    await run_ingestion(format_feed_table(source=feed_url, rules_toml=rules_toml))

    assert (await fetch_delta())["zones"][0]["name"] == "Renamed"


async def test_changed_terrain_causes_parse(feed_url, parse_spy, database, clock, tmp_path):
    country_toml = COUNTRY_TOML.replace("max_elevation_m = 500", "max_elevation_m = 400")
    path = write_country_config(
        tmp_path, format_feed_table(source=feed_url), country_toml=country_toml
    )

    await ingest_feeds(database, load_country_config(path), clock)

    parse_spy.assert_called_once()


async def test_changed_server_code_causes_parse(feed_url, parse_spy, run_ingestion, monkeypatch):
    monkeypatch.setattr("clearway.ingestion.loading.SERVER_CODE_HASH", "next release")

    await run_ingestion(format_feed_table(source=feed_url))

    parse_spy.assert_called_once()
