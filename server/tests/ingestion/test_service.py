import asyncio
from datetime import timedelta
from unittest.mock import Mock

import pytest
from structlog.testing import capture_logs

from clearway.country.config import load_country_config
from clearway.ingestion.service import ingest_feeds
from tests.support.clock import NOW
from tests.support.factories import (
    TWO_FEED_TABLES,
    create_invalid_record,
    create_record,
    encode_feed,
    format_feed_table,
    write_country_config,
)
from tests.support.responses import get_zone, list_source_ids


async def test_feed_is_ingested_from_url(feed_server, run_ingestion, fetch_delta):
    url = feed_server.set_response("/feed", body=encode_feed(create_record("A")))

    await run_ingestion(format_feed_table(source=url))

    assert list_source_ids(await fetch_delta()) == ["A"]


@pytest.mark.parametrize(
    "response_fields",
    [
        pytest.param({"status_code": 503}, id="error status"),
        pytest.param({"body": b"<html>Maintenance</html>"}, id="maintenance page"),
        pytest.param({"body": encode_feed(create_record("B"))[:-10]}, id="truncated"),
        pytest.param({"body": encode_feed(create_invalid_record("A"))}, id="no valid record"),
    ],
)
async def test_unusable_response_changes_nothing(
    feed_server, run_ingestion, fetch_delta, clock, response_fields
):
    url = feed_server.set_response("/feed", body=encode_feed(create_record("A")))
    await run_ingestion(format_feed_table(source=url))
    initial_delta = await fetch_delta()
    feed_server.set_response("/feed", **response_fields)
    clock.advance_time(timedelta(hours=1))

    result = await run_ingestion(format_feed_table(source=url))

    assert list(result.errors_by_feed_id) == ["main"]
    assert await fetch_delta() == initial_delta


async def test_exception_after_zone_writes_rolls_back_only_that_feed(
    write_feed, run_ingestion, fetch_delta, monkeypatch
):
    write_feed("first", create_record("A"))
    write_feed("second", create_record("B"))
    compute_feed_expiry = Mock(side_effect=[RuntimeError, None])
    monkeypatch.setattr("clearway.ingestion.status.compute_feed_expiry", compute_feed_expiry)

    await run_ingestion(*TWO_FEED_TABLES)

    assert list_source_ids(await fetch_delta()) == ["B"]


async def test_unusable_feed_does_not_block_next_feed(write_feed, run_ingestion, fetch_delta):
    write_feed("second", create_record("B"))

    await run_ingestion(*TWO_FEED_TABLES)

    assert list_source_ids(await fetch_delta()) == ["B"]


async def test_removal_does_not_affect_same_identifier_in_other_feed(
    write_feed, run_ingestion, fetch_delta
):
    write_feed("first", create_record("A"))
    write_feed("second", create_record("A"))
    await run_ingestion(*TWO_FEED_TABLES)
    write_feed("second", create_record("B"))

    await run_ingestion(*TWO_FEED_TABLES)

    assert list_source_ids(await fetch_delta()) == ["A", "B"]


async def test_unconfigured_feed_loses_its_zones(write_feed, run_ingestion, fetch_delta):
    write_feed("first", create_record("A"))
    write_feed("second", create_record("B"))
    await run_ingestion(*TWO_FEED_TABLES)
    initial_delta = await fetch_delta()

    await run_ingestion(format_feed_table("first"))

    delta = await fetch_delta(since=initial_delta["cursor"])
    assert delta["removedIds"] == [get_zone(initial_delta, "B")["id"]]


async def test_unconfigured_feed_does_not_affect_data_as_of(write_feed, run_ingestion, fetch_delta):
    write_feed("first", create_record())
    await run_ingestion(*TWO_FEED_TABLES)

    await run_ingestion(format_feed_table("first"))

    assert (await fetch_delta())["dataAsOf"] == "2026-06-15T10:00:00Z"


async def test_expired_zone_is_stored(ingest_records, fetch_delta):
    await ingest_records(create_record("A", valid_to=NOW - timedelta(days=1)))

    assert list_source_ids(await fetch_delta()) == ["A"]


async def test_rejected_record_is_logged(ingest_records):
    with capture_logs() as events:
        await ingest_records(create_record("A"), create_invalid_record("B"))

    expected_fields = {"event": "feed_record_rejected", "record_index": 1, "source_id": "B"}
    assert expected_fields.items() <= events[0].items()


async def test_concurrent_ingestions_write_one_revision(
    database, clock, write_feed, fetch_delta, tmp_path
):
    write_feed("main", create_record())
    country_config = load_country_config(write_country_config(tmp_path))

    await asyncio.gather(*(ingest_feeds(database, country_config, clock) for _ in range(4)))

    assert [zone["revision"] for zone in (await fetch_delta())["zones"]] == [1]
