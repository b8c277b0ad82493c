from dataclasses import replace

import pytest
from httpx import ASGITransport, AsyncClient

from clearway.app import create_app
from clearway.context import get_app_context
from clearway.country.config import load_country_config
from clearway.database import Database
from clearway.errors import StartupError
from clearway.gateways import create_gateways
from clearway.ingestion.service import ingest_feeds
from clearway.migrations.runner import run_migrations
from tests.support.accounts import UserFactory
from tests.support.clock import FixedClock
from tests.support.factories import encode_feed, write_country_config
from tests.support.feed_server import run_feed_server
from tests.support.mail import RecordingMailSender
from tests.support.postgres import create_temporary_database, reset_tables
from tests.support.push_relay import run_push_relay
from tests.support.settings import create_settings


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session")
def database_url():
    try:
        with create_temporary_database() as url:
            run_migrations(url)
            yield url
    except StartupError as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture
def unmigrated_database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
async def database(database_url):
    database = Database(database_url)
    await reset_tables(database)
    yield database
    await database.close_connections()


@pytest.fixture
def clock():
    return FixedClock()


@pytest.fixture
def settings(database, database_url, tmp_path):
    return create_settings(database_url, tmp_path)


@pytest.fixture
def mail_sender():
    return RecordingMailSender()


@pytest.fixture
def users(app):
    return UserFactory(app)


@pytest.fixture
async def approver(users):
    return await users.create_user(is_approver=True)


@pytest.fixture
async def app(settings, clock, mail_sender):
    """The application without its lifespan, so no job runs."""
    app = create_app(settings, replace(create_gateways(settings, clock), mail_sender=mail_sender))
    yield app
    await get_app_context(app).database.close_connections()


@pytest.fixture
async def client(app):
    async with AsyncClient(transport=ASGITransport(app), base_url="http://testserver") as client:
        yield client


@pytest.fixture
def feed_server():
    with run_feed_server() as server:
        yield server


@pytest.fixture
def push_relay():
    with run_push_relay() as relay:
        yield relay


@pytest.fixture
def write_feed(tmp_path):
    def write_feed(feed_id, *records):
        (tmp_path / f"{feed_id}.json").write_bytes(encode_feed(*records))

    return write_feed


@pytest.fixture
def run_ingestion(database, clock, tmp_path):
    async def run_ingestion(*feed_tables):
        country_config = load_country_config(write_country_config(tmp_path, *feed_tables))
        return await ingest_feeds(database, country_config, clock)

    return run_ingestion


@pytest.fixture
def ingest_records(write_feed, run_ingestion):
    async def ingest_records(*records):
        """Ingest `records` as the whole document of the only feed."""
        write_feed("main", *records)
        return await run_ingestion()

    return ingest_records


@pytest.fixture
def fetch_delta(client):
    async def fetch_delta(**query):
        response = await client.get("/zones", params=query)
        return response.raise_for_status().json()

    return fetch_delta
