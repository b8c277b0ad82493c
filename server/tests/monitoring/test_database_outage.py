"""The database's port accepts connections and never answers."""

import socket

import pytest

from clearway.monitoring.probes import get_probes
from tests.support.metrics import METRICS_TOKEN, fetch_metrics
from tests.support.settings import create_settings


@pytest.fixture
def settings(tmp_path):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        database_url = f"postgresql://127.0.0.1:{listener.getsockname()[1]}/clearway"
        settings = create_settings(database_url, tmp_path)
        yield settings.model_copy(update={"metrics_token": METRICS_TOKEN})


@pytest.fixture(autouse=True)
async def run_probe_tasks(app, monkeypatch):
    monkeypatch.setattr("clearway.monitoring.probes.PROBE_TIMEOUT_S", 0.01)
    async with get_probes(app).run_tasks():
        yield


async def test_worker_is_live(client):
    assert (await client.get("/health/live")).status_code == 200


async def test_worker_is_not_ready(client):
    response = await client.get("/health/ready")

    assert (response.status_code, response.json()) == (503, {"status": "databaseUnavailable"})


async def test_metrics_report_the_outage(client):
    assert (await fetch_metrics(client))["clearway_database_up"] == 0
