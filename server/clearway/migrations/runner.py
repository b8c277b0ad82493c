"""Alembic, run from code."""

from functools import cache

from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection, func, select

from clearway.database import get_advisory_lock_key, open_blocking_connection
from clearway.errors import StartupError


def run_migrations(database_url: str) -> None:
    """Apply the pending migrations in one transaction. Concurrent calls run in sequence."""
    with open_blocking_connection(database_url) as connection, connection.begin():
        connection.execute(select(func.pg_advisory_xact_lock(get_advisory_lock_key("migrations"))))
        command.upgrade(create_alembic_config(connection), "head")


def require_current_schema(database_url: str) -> None:
    with open_blocking_connection(database_url) as connection:
        current_revision = get_current_revision(connection)
    expected_revision = get_expected_revision()
    if current_revision != expected_revision:
        raise StartupError(
            f"The database schema has revision={current_revision}, expected {expected_revision}. "
            "Run `python -m clearway migrate`."
        )


def get_current_revision(connection: Connection) -> str | None:
    return MigrationContext.configure(connection).get_current_revision()


@cache
def get_expected_revision() -> str | None:
    return ScriptDirectory.from_config(create_alembic_config()).get_current_head()


def create_alembic_config(connection: Connection | None = None) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "clearway:migrations")
    return config
