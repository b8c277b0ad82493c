import asyncio
from unittest.mock import AsyncMock

import pytest

GET_SNAPSHOT = "clearway.checks.cache.AirspaceCache.get_snapshot"


@pytest.fixture(autouse=True)
def extend_probe_timeout(monkeypatch):
    monkeypatch.setattr("clearway.monitoring.probes.PROBE_TIMEOUT_S", 60)


async def fetch_readiness(client):
    response = await client.get("/health/ready")
    return response.status_code, response.json()["status"]


async def test_worker_with_migrated_database_is_ready(client):
    assert await fetch_readiness(client) == (200, "ready")


async def test_worker_with_another_schema_is_not_ready(client, monkeypatch):
    monkeypatch.setattr("clearway.monitoring.probes.get_expected_revision", lambda: "9999")

    assert await fetch_readiness(client) == (503, "schemaMismatch")


async def test_worker_without_zone_index_is_not_ready(client, monkeypatch):
    monkeypatch.setattr(GET_SNAPSHOT, AsyncMock(side_effect=TimeoutError))

    assert await fetch_readiness(client) == (503, "loadingZones")


async def test_worker_stays_ready_while_it_rebuilds_the_zone_index(client, monkeypatch):
    await fetch_readiness(client)
    rebuilt = asyncio.Event()
    monkeypatch.setattr(GET_SNAPSHOT, lambda *_: rebuilt.wait())

    readiness = await fetch_readiness(client)
    rebuilt.set()

    assert readiness == (200, "ready")
