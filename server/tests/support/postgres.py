"""Temporary databases on the PostgreSQL server of DATABASE_URL, or on the local one."""

import os
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import make_url, text
from sqlmodel import SQLModel

from clearway.database import open_blocking_connection
from clearway.zones.models import ZoneRevision, ZoneRevisionCounter

SERVER_URL = make_url(os.environ.get("DATABASE_URL") or "postgresql:///postgres")


def get_database_url(database_name):
    return SERVER_URL.set(database=database_name).render_as_string(hide_password=False)


def create_database_name():
    return f"clearway_test_{uuid4().hex}"


@contextmanager
def create_temporary_database():
    database_name = create_database_name()
    _execute_on_server(f"CREATE DATABASE {database_name} TEMPLATE template0")
    try:
        yield get_database_url(database_name)
    finally:
        _execute_on_server(f"DROP DATABASE {database_name}")


async def reset_tables(database):
    """Restore the state that the migrations leave. DELETE beats TRUNCATE on small tables."""
    async with database.create_session() as session:
        for table in reversed(SQLModel.metadata.sorted_tables):
            await session.exec(table.delete())
        session.add(ZoneRevision(number=0))
        await session.flush()
        session.add(ZoneRevisionCounter(id=1, revision=0))
        await session.commit()


def _execute_on_server(statement):
    with open_blocking_connection(get_database_url("postgres")) as connection:
        connection.execution_options(isolation_level="AUTOCOMMIT").execute(text(statement))
