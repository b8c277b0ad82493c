import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from clearway.checks.geometry import PolygonShape
from clearway.context import get_app_context
from clearway.zones.cache import ZoneCache
from tests.support.clock import NOW
from tests.support.factories import create_record, format_feed_table

ONE_SECOND_LATER = NOW + timedelta(seconds=1)
WORLD = PolygonShape([[(-180, -90), (180, -90), (0, 90), (-180, -90)]])


@pytest.fixture
def cache(app):
    return get_app_context(app).airspace_cache


@pytest.mark.parametrize(("elapsed_s", "expected_rebuild"), [(0.9, False), (1, True), (-60, True)])
async def test_new_revision_is_loaded_once_snapshot_expires(
    cache, ingest_records, elapsed_s, expected_rebuild
):
    await ingest_records(create_record("A"))
    initial_snapshot = await cache.get_snapshot(NOW)
    await ingest_records(create_record("B"))

    snapshot = await cache.get_snapshot(NOW + timedelta(seconds=elapsed_s))

    assert (snapshot.airspace is not initial_snapshot.airspace) is expected_rebuild


async def test_unchanged_revision_updates_only_freshness(cache, ingest_records, clock):
    await ingest_records(create_record())
    initial_snapshot = await cache.get_snapshot(NOW)
    clock.advance_time(timedelta(seconds=1))
    await ingest_records(create_record())

    snapshot = await cache.get_snapshot(ONE_SECOND_LATER)

    assert snapshot.airspace is initial_snapshot.airspace
    assert snapshot.freshness.data_as_of == ONE_SECOND_LATER


async def test_added_feed_without_data_invalidates_airspace(cache, ingest_records, run_ingestion):
    await ingest_records(create_record())
    await cache.get_snapshot(NOW)

    await run_ingestion(format_feed_table("main"), format_feed_table("missing"))

    assert (await cache.get_snapshot(ONE_SECOND_LATER)).airspace.has_zone_data is False


async def test_new_revision_reuses_indexed_polygon_of_unchanged_zone(cache, ingest_records):
    await ingest_records(create_record("A"))
    [initial_volume] = (await cache.get_snapshot(NOW)).airspace.find_candidate_volumes(WORLD)
    await ingest_records(create_record("A"), create_record("B"))

    volumes = (await cache.get_snapshot(ONE_SECOND_LATER)).airspace.find_candidate_volumes(WORLD)

    assert initial_volume.polygon in [volume.polygon for volume in volumes]


async def test_new_revision_indexes_changed_zone_again(cache, ingest_records):
    await ingest_records(create_record("A", lower_m=100))
    await cache.get_snapshot(NOW)
    await ingest_records(create_record("A", lower_m=0))

    [volume] = (await cache.get_snapshot(ONE_SECOND_LATER)).airspace.find_candidate_volumes(WORLD)

    assert volume.lower_m == 0


@pytest.mark.parametrize(("elapsed_s", "expected_wait"), [(4.9, False), (5, True)])
async def test_request_waits_for_running_refresh_only_past_fallback_age(
    cache, elapsed_s, expected_wait
):
    await cache.get_snapshot(NOW)
    later = NOW + timedelta(seconds=elapsed_s)

    refreshed_snapshot, snapshot = await asyncio.gather(
        cache.refresh_snapshot(later), cache.get_snapshot(later)
    )

    assert (snapshot is refreshed_snapshot) is expected_wait


async def test_new_revision_discards_serialized_summaries(cache, ingest_records):
    await ingest_records(create_record("A"))
    initial_snapshot = await cache.get_snapshot(NOW)
    await ingest_records(create_record("B"))

    snapshot = await cache.refresh_snapshot(NOW)

    assert snapshot.serializer is not initial_snapshot.serializer


async def test_waiting_requests_share_one_slow_refresh(cache):
    first, second = await asyncio.gather(
        cache.get_snapshot(NOW), cache.get_snapshot(NOW + timedelta(seconds=4))
    )

    assert second is first


async def test_waiting_requests_share_one_failed_refresh(cache, monkeypatch):
    async def fail_after_suspension(_now):
        await asyncio.sleep(0)
        raise TimeoutError

    read_zones = AsyncMock(side_effect=fail_after_suspension)
    monkeypatch.setattr(ZoneCache, "get_reset_delta", read_zones)

    await asyncio.gather(cache.get_snapshot(NOW), cache.get_snapshot(NOW), return_exceptions=True)

    assert read_zones.await_count == 1
