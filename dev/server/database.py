"""Creation of the development and end-to-end test databases."""

import getpass
import os
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, NullPool, create_engine, make_url, text
from sqlalchemy.exc import DBAPIError

from clearway.database import parse_database_url
from clearway.errors import StartupError

DEFAULT_DATABASE_URL = "postgresql:///clearway_dev"
MAINTENANCE_DATABASE = "postgres"


def get_database_url() -> str:
    database_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    try:
        _get_database_name(database_url)
    except ValueError as error:
        raise StartupError(f"DATABASE_URL is invalid: {error}.") from error
    return database_url


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def create_database_if_missing(database_url: str) -> None:
    database_name = _get_database_name(database_url)
    query = text("SELECT true FROM pg_database WHERE datname = :name")
    with open_maintenance_connection(database_url) as connection:
        if not connection.scalar(query, {"name": database_name}):
            quoted_name = connection.dialect.identifier_preparer.quote(database_name)
            connection.exec_driver_sql(
                f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0"
            )


def drop_database(database_url: str) -> None:
    database_name = _get_database_name(database_url)
    # WITH (FORCE) fails for an ordinary role while an autovacuum worker is connected.
    query = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = :name AND usename = current_user"
    )
    with open_maintenance_connection(database_url) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(database_name)
        connection.execute(query, {"name": database_name})
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name}")


@contextmanager
def open_maintenance_connection(database_url: str) -> Iterator[Connection]:
    """Connect to the server of `database_url`, whose own database need not exist."""
    url = parse_database_url(database_url).set(database=MAINTENANCE_DATABASE)
    engine = create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    try:
        with engine.connect() as connection:
            yield connection
    except DBAPIError as error:
        reason = str(error.orig).splitlines()[0]
        raise StartupError(_describe_failure(reason, url.username or getpass.getuser())) from error


def _get_database_name(database_url: str) -> str:
    database_name = parse_database_url(database_url).database
    if not database_name:
        raise ValueError("URL must end with a database name")
    return database_name


def _describe_failure(reason: str, role_name: str) -> str:
    # libpq reports no SQLSTATE for a failed connection, so the text is all there is to match.
    if f'role "{role_name}" does not exist' in reason:
        return (
            f'PostgreSQL has no role "{role_name}". '
            f"Run `sudo -u postgres createuser --createdb {role_name}` or set DATABASE_URL."
        )
    if "permission denied to create database" in reason:
        return (
            f'PostgreSQL role "{role_name}" may not create databases. '
            f'As a superuser, run `ALTER ROLE "{role_name}" CREATEDB`.'
        )
    return f"Cannot use PostgreSQL ({reason}). Start it or set DATABASE_URL."
