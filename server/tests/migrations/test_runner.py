import importlib
from pathlib import Path

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect
from sqlmodel import SQLModel

import clearway
from clearway.database import open_blocking_connection
from clearway.migrations.runner import create_alembic_config, run_migrations


@pytest.fixture
def all_models():
    """Import every models module, including one that migrations/env.py omits."""
    for path in Path(clearway.__file__).parent.glob("*/models.py"):
        importlib.import_module(f"clearway.{path.parent.name}.models")


@pytest.mark.usefixtures("all_models")
def test_migrations_match_models(database_url):
    with open_blocking_connection(database_url) as connection:
        differences = compare_metadata(MigrationContext.configure(connection), SQLModel.metadata)

    assert differences == []


async def test_repeated_migration_keeps_cursor(database_url, fetch_delta):
    delta = await fetch_delta()

    run_migrations(database_url)

    assert (await fetch_delta())["cursor"] == delta["cursor"]


def test_downgrade_removes_every_table(unmigrated_database_url):
    run_migrations(unmigrated_database_url)

    with open_blocking_connection(unmigrated_database_url) as connection:
        command.downgrade(create_alembic_config(connection), "base")

        assert inspect(connection).get_table_names() == ["alembic_version"]
