import asyncio
from datetime import timedelta

from structlog.testing import capture_logs

from clearway.zones.cache import DeltaResponseCache, ResetResponseCache, ZoneCache
from tests.support.clock import NOW
from tests.support.factories import create_record
from tests.support.responses import list_source_ids


async def test_new_revision_reuses_unchanged_zone(database, ingest_records):
    cache = ZoneCache(database)
    await ingest_records(create_record("A"))
    [initial_zone] = (await cache.get_reset_delta(NOW)).zones

    await ingest_records(create_record("A"), create_record("B"))

    assert (await cache.get_reset_delta(NOW)).zones[0] is initial_zone


async def test_zone_added_and_removed_between_requests_is_omitted(ingest_records, fetch_delta):
    await fetch_delta()

    await ingest_records(create_record("A"))
    await ingest_records(create_record("B"))

    assert list_source_ids(await fetch_delta()) == ["B"]


async def test_concurrent_requests_share_one_body(database):
    cache = ResetResponseCache(ZoneCache(database))

    bodies = await asyncio.gather(cache.get_compressed_body(NOW), cache.get_compressed_body(NOW))

    assert bodies[0] is bodies[1]


async def test_new_revision_replaces_body(ingest_records, fetch_delta):
    await ingest_records(create_record("A"))
    await fetch_delta()

    await ingest_records(create_record("B"))

    assert list_source_ids(await fetch_delta()) == ["B"]


async def test_new_freshness_replaces_body(ingest_records, fetch_delta, clock):
    await ingest_records(create_record())
    await fetch_delta()
    clock.advance_time(timedelta(hours=1))

    await ingest_records(create_record())

    assert (await fetch_delta())["dataAsOf"] == "2026-06-15T11:00:00Z"


async def test_new_freshness_serializes_no_zone(ingest_records, fetch_delta, clock):
    await ingest_records(create_record())
    await fetch_delta()
    clock.advance_time(timedelta(hours=1))
    await ingest_records(create_record())

    with capture_logs() as logs:
        await fetch_delta()

    assert "zones_serialized" not in [log["event"] for log in logs]


async def test_concurrent_delta_requests_share_one_body(database, ingest_records, fetch_delta):
    cache = DeltaResponseCache(database)
    since = (await fetch_delta())["cursor"]
    await ingest_records(create_record())

    bodies = await asyncio.gather(
        cache.get_compressed_body(since, NOW), cache.get_compressed_body(since, NOW)
    )

    assert bodies[0] is bodies[1]


async def test_new_revision_replaces_cached_delta(client, ingest_records, fetch_delta):
    since = (await fetch_delta())["cursor"]
    await ingest_records(create_record("A"))
    await client.get("/zones", params={"since": since})
    await ingest_records(create_record("B"))

    response = await client.get("/zones", params={"since": since})

    assert list_source_ids(response.json()) == ["B"]
