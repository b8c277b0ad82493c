import asyncio
from datetime import timedelta

from clearway.zones.cache import ResetResponseCache
from tests.support.clock import NOW
from tests.support.factories import create_record
from tests.support.responses import list_source_ids


async def test_concurrent_requests_share_one_body(database):
    cache = ResetResponseCache(database)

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
