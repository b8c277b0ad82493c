from uuid import uuid4

import httpx
import pytest

from clearway.context import get_app_context
from clearway.migrations.runner import run_migrations
from clearway.settings import Settings
from dev.server.app import allow_loopback_origins, create_dev_app
from dev.server.clock import AdjustableClock
from dev.server.database import (
    create_database_if_missing,
    drop_database,
    get_database_url,
    replace_database_name,
)
from dev.server.environment import create_environment
from dev.server.sample_country.writer import write_sample_country
from tests.support.clock import NOW, FixedClock


@pytest.fixture
def unused_database_url():
    """The URL of a database that does not exist yet and is dropped after the test."""
    database_url = replace_database_name(get_database_url(), f"clearway-dev-test-{uuid4().hex}")
    yield database_url
    drop_database(database_url)


@pytest.fixture
def clock():
    return AdjustableClock(FixedClock())


@pytest.fixture
async def app(unused_database_url, tmp_path, clock, monkeypatch):
    create_database_if_missing(unused_database_url)
    run_migrations(unused_database_url)
    for name, value in create_environment(tmp_path, smtp_port=8025).items():
        monkeypatch.setenv(name, value)
    settings = Settings(
        database_url=unused_database_url, country_config_path=write_sample_country(tmp_path, NOW)
    )
    app = create_dev_app(settings, clock)
    yield app
    await get_app_context(app).database.close_connections()


@pytest.fixture
async def client(app):
    transport = httpx.ASGITransport(allow_loopback_origins(app))
    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
        yield client


@pytest.fixture
async def lifespan(app, client):
    async with app.router.lifespan_context(app):
        yield
        # This request queues behind the scheduler's first run, which shutdown would interrupt.
        await client.post("/dev/ingest")
