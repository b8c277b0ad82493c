from datetime import datetime, timedelta

import pytest

from tests.support.clock import NOW


@pytest.mark.usefixtures("lifespan")
async def test_first_response_has_the_ingested_zones(client):
    response = await client.get("/zones")

    assert datetime.fromisoformat(response.json()["dataAsOf"]) == NOW


async def test_clock_offset_replaces_the_previous_offset(client, clock):
    await client.put("/dev/clock", json={"offsetS": 3600})

    await client.put("/dev/clock", json={"offsetS": -60})

    assert clock.now() == NOW - timedelta(seconds=60)


async def test_clock_offset_out_of_range_is_refused(client):
    response = await client.put("/dev/clock", json={"offsetS": 1e15})

    assert response.status_code == 422


async def test_ingestion_uses_the_adjusted_clock(client):
    await client.put("/dev/clock", json={"offsetS": 3600})

    await client.post("/dev/ingest")

    response = await client.get("/zones")
    assert datetime.fromisoformat(response.json()["dataAsOf"]) == NOW + timedelta(hours=1)


async def test_ingestion_reports_unreadable_feeds(client, tmp_path):
    (tmp_path / "zones.json").unlink()

    response = await client.post("/dev/ingest")

    assert response.json() == {"failedFeedIds": ["sample"]}


@pytest.mark.parametrize(
    ("origin", "expected_status"),
    [
        ("http://127.0.0.1:8081", 200),
        ("http://localhost:8181", 200),
        ("http://localhost.example.org:8081", 400),
    ],
)
async def test_preflight_accepts_only_loopback_origins(client, origin, expected_status):
    headers = {"Origin": origin, "Access-Control-Request-Method": "PUT"}

    response = await client.options("/dev/clock", headers=headers)

    assert response.status_code == expected_status
