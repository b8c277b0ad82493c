from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.factories import create_record, format_feed_table
from tests.support.postgres import reset_tables
from tests.support.responses import get_zone, list_source_ids


async def test_request_without_cursor_returns_every_zone(ingest_records, fetch_delta):
    await ingest_records(create_record("A"), create_record("B"))

    delta = await fetch_delta()

    assert delta["reset"] is True
    assert list_source_ids(delta) == ["A", "B"]


async def test_current_cursor_returns_only_freshness(ingest_records, fetch_delta, clock):
    await ingest_records(create_record())
    cursor = (await fetch_delta())["cursor"]
    clock.advance_time(timedelta(hours=1))
    await ingest_records(create_record())

    assert await fetch_delta(since=cursor) == {
        "cursor": cursor,
        "reset": False,
        "zones": [],
        "removedIds": [],
        "dataAsOf": "2026-06-15T11:00:00Z",
        "feedDefect": None,
    }


async def test_delta_has_changes_of_all_later_revisions(ingest_records, fetch_delta):
    await ingest_records(create_record("A"), create_record("B"))
    cursor = (await fetch_delta())["cursor"]
    await ingest_records(create_record("A"), create_record("B", upper_m=60))
    await ingest_records(create_record("A"), create_record("B", upper_m=60), create_record("C"))

    assert list_source_ids(await fetch_delta(since=cursor)) == ["B", "C"]


async def test_delta_lists_id_of_removed_zone(ingest_records, fetch_delta):
    await ingest_records(create_record("A"), create_record("B"))
    initial_delta = await fetch_delta()
    await ingest_records(create_record("A"))

    delta = await fetch_delta(since=initial_delta["cursor"])

    assert delta["zones"] == []
    assert delta["removedIds"] == [get_zone(initial_delta, "B")["id"]]


async def test_delta_omits_removal_that_precedes_cursor(ingest_records, fetch_delta):
    await ingest_records(create_record("A"), create_record("B"))
    await ingest_records(create_record("A"))
    cursor = (await fetch_delta())["cursor"]

    assert (await fetch_delta(since=cursor))["removedIds"] == []


async def test_republished_zone_replaces_its_tombstone(ingest_records, fetch_delta):
    await ingest_records(create_record("A"), create_record("B"))
    initial_delta = await fetch_delta()
    await ingest_records(create_record("A"))
    await ingest_records(create_record("A"), create_record("B"))

    delta = await fetch_delta(since=initial_delta["cursor"])

    assert get_zone(delta, "B")["id"] == get_zone(initial_delta, "B")["id"]
    assert delta["removedIds"] == []


@pytest.mark.parametrize(
    "cursor", ["", "1", "\x00", "é" * 32, pytest.param(str(uuid4()), id="unknown UUID")]
)
async def test_unknown_cursor_resets_client(ingest_records, fetch_delta, cursor):
    await ingest_records(create_record("A"))

    delta = await fetch_delta(since=cursor)

    assert delta["reset"] is True
    assert list_source_ids(delta) == ["A"]


async def test_cursor_from_other_history_resets_client_at_same_revision_number(
    database, ingest_records, fetch_delta
):
    await ingest_records(create_record("A"))
    cursor = (await fetch_delta())["cursor"]
    await reset_tables(database)
    await ingest_records(create_record("B"))

    delta = await fetch_delta(since=cursor)

    assert delta["reset"] is True
    assert list_source_ids(delta) == ["B"]


@pytest.mark.parametrize(
    ("accept_encoding", "expected_encoding"), [("gzip, br", "gzip"), ("identity", None)]
)
async def test_reset_follows_accept_encoding(
    client, ingest_records, accept_encoding, expected_encoding
):
    await ingest_records(create_record("A"))

    response = await client.get("/zones", headers={"Accept-Encoding": accept_encoding})

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert list_source_ids(response.json()) == ["A"]


async def test_delta_is_compressed(client, ingest_records, fetch_delta):
    cursor = (await fetch_delta())["cursor"]
    await ingest_records(create_record())

    response = await client.get("/zones", params={"since": cursor})

    assert response.headers["Content-Encoding"] == "gzip"


@pytest.mark.parametrize(
    ("overrides_toml", "expected_critical"),
    [
        ('restriction = "info"', False),
        ('restriction = "conditional"', True),
        ('restriction = "info", ats_coordination = true', True),
        ('restriction = "info", heliport_clearance = true', True),
    ],
)
async def test_zone_is_critical_when_it_restricts_or_sets_flag(
    write_feed, run_ingestion, fetch_delta, overrides_toml, expected_critical
):
    write_feed("main", create_record("A"))
    rules_toml = f'rules = [{{ match.identifier = "A", set = {{ {overrides_toml} }} }}]'
    await run_ingestion(format_feed_table(rules_toml=rules_toml))

    assert (await fetch_delta())["zones"][0]["critical"] is expected_critical
