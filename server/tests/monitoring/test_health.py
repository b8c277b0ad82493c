import pytest

from clearway.context import get_app_context


@pytest.fixture(autouse=True)
def extend_probe_timeout(monkeypatch):
    monkeypatch.setattr("clearway.monitoring.probes.PROBE_TIMEOUT_S", 60)


async def fetch_readiness(client):
    response = await client.get("/health/ready")
    return response.status_code, response.json()["status"]


async def test_worker_with_zone_index_is_ready(app, client, clock):
    await get_app_context(app).airspace_cache.refresh_snapshot(clock.now())

    assert await fetch_readiness(client) == (200, "ready")


async def test_worker_without_zone_index_is_not_ready(client):
    assert await fetch_readiness(client) == (503, "loadingZones")


async def test_worker_with_another_schema_is_not_ready(client, monkeypatch):
    monkeypatch.setattr("clearway.monitoring.probes.get_expected_revision", lambda: "9999")

    assert await fetch_readiness(client) == (503, "schemaMismatch")
