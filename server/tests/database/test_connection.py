import pytest
from psycopg.errors import QueryCanceled

from clearway.database.connection import IDLE_TRANSACTION_TIMEOUT_S, open_connection
from clearway.ingestion.loading import PARSE_TIMEOUT_S
from clearway.ingestion.sources import FETCH_TIMEOUT_S

LOCK_QUERY = "SELECT true FROM pg_advisory_xact_lock(1)"


@pytest.fixture
async def connection(database_url):
    async with await open_connection(database_url, timeout_s=60) as connection:
        yield connection


async def test_lock_wait_ends_at_timeout(database_url, connection):
    await connection.execute(LOCK_QUERY)

    async with await open_connection(database_url, timeout_s=0.5) as waiting_connection:
        with pytest.raises(QueryCanceled):
            await waiting_connection.execute(LOCK_QUERY)


async def test_idle_transaction_loses_its_locks(database_url, connection, monkeypatch):
    monkeypatch.setattr("clearway.database.connection.IDLE_TRANSACTION_TIMEOUT_S", 2)
    idle_connection = await open_connection(database_url, timeout_s=60)
    await idle_connection.execute(LOCK_QUERY)

    cursor = await connection.execute(LOCK_QUERY)
    await idle_connection.close()

    assert await cursor.fetchone() == (True,)


def test_idle_transaction_timeout_outlasts_feed_fetch_and_parse():
    assert IDLE_TRANSACTION_TIMEOUT_S > FETCH_TIMEOUT_S + PARSE_TIMEOUT_S
