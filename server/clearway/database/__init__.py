"""PostgreSQL connections, sessions and advisory locks."""

from collections.abc import Iterator
from contextlib import contextmanager
from functools import partial
from typing import TypeVar

from sqlalchemy import URL, ColumnElement, Connection, NullPool, create_engine, func, make_url
from sqlalchemy.exc import ArgumentError, DBAPIError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel import SQLModel, select, true
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from clearway.database.connection import CONNECT_TIMEOUT_S, open_connection
from clearway.errors import StartupError

# A command can wait for the feed lock of a worker's ingestion.
COMMAND_TIMEOUT_S = 600

RowT = TypeVar("RowT", bound=SQLModel)


class Database:
    """A worker's connection pools. They connect on first use."""

    def __init__(self, database_url: str, timeout_s: float = COMMAND_TIMEOUT_S) -> None:
        """`timeout_s` limits each statement and each wait for a pooled connection."""
        self._engine = _create_engine(database_url, timeout_s, pool_size=5, max_overflow=10)
        self._snapshot_engine = _create_snapshot_engine(self._engine)
        self._reserved_engine = _create_snapshot_engine(
            _create_engine(database_url, timeout_s, pool_size=3, max_overflow=0)
        )

    def create_session(self) -> AsyncSession:
        return AsyncSession(self._engine, expire_on_commit=False)

    def create_snapshot_session(self) -> AsyncSession:
        """Return a read-only session whose queries all see the same committed state."""
        return AsyncSession(self._snapshot_engine)

    def create_reserved_session(self) -> AsyncSession:
        """Return a snapshot session from a separate pool, for short reads of zones and events.

        Writes that wait for a lock, and exports, can occupy the whole main pool.
        """
        return AsyncSession(self._reserved_engine)

    async def close_connections(self) -> None:
        await self._engine.dispose()
        await self._reserved_engine.dispose()


def _create_engine(
    database_url: str, timeout_s: float, *, pool_size: int, max_overflow: int
) -> AsyncEngine:
    return create_async_engine(
        parse_database_url(database_url),
        async_creator=partial(open_connection, database_url, timeout_s),
        pool_size=pool_size,
        max_overflow=max_overflow,
        pool_timeout=timeout_s,
        pool_pre_ping=True,
        hide_parameters=True,
    )


def _create_snapshot_engine(engine: AsyncEngine) -> AsyncEngine:
    return engine.execution_options(isolation_level="REPEATABLE READ", postgresql_readonly=True)


def parse_database_url(database_url: str) -> URL:
    """Convert a plain `postgresql://` URL into SQLAlchemy's URL for psycopg."""
    if not database_url.startswith(("postgresql://", "postgres://")):
        raise ValueError("URL must start with postgresql://")
    try:
        url = make_url(database_url)
    except (ArgumentError, ValueError) as error:
        raise ValueError(
            "URL must have the form postgresql://USER:PASSWORD@HOST:PORT/NAME"
        ) from error
    query = {"connect_timeout": str(CONNECT_TIMEOUT_S), **url.query}
    return url.set(drivername="postgresql+psycopg", query=query)


@contextmanager
def open_blocking_connection(database_url: str) -> Iterator[Connection]:
    """Open an unpooled connection, for work that precedes the event loop."""
    engine = create_engine(parse_database_url(database_url), poolclass=NullPool)
    try:
        connection = engine.connect()
    except DBAPIError as error:
        reason = str(error.orig).splitlines()[0]
        raise StartupError(
            f"Cannot connect to the database ({reason}). "
            "Start PostgreSQL, create the database or correct DATABASE_URL."
        ) from error
    with connection:
        yield connection


def get_advisory_lock_key(lock_name: str) -> ColumnElement[int]:
    return func.hashtextextended(lock_name, 0)


async def acquire_advisory_lock(session: AsyncSession, lock_name: str) -> None:
    """Wait for the lock and hold it until the transaction ends."""
    await session.exec(select(func.pg_advisory_xact_lock(get_advisory_lock_key(lock_name))))


def add_row_lock(statement: SelectOfScalar[RowT], table: type[RowT]) -> SelectOfScalar[RowT]:
    """Lock and reload the rows. FOR NO KEY UPDATE does not block inserts that reference them."""
    locking_statement = statement.with_for_update(of=table, key_share=True)
    return locking_statement.execution_options(populate_existing=True)


async def count_rows(session: AsyncSession, statement: SelectOfScalar[RowT]) -> int:
    # SQLAlchemy would build a proxy for each of the table's columns in the subquery.
    rows = statement.with_only_columns(true(), maintain_column_froms=True).subquery()
    return (await session.exec(select(func.count()).select_from(rows))).one()
