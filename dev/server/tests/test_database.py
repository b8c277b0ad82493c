import pytest
from sqlalchemy import inspect

from clearway.database import open_blocking_connection
from clearway.errors import StartupError
from clearway.migrations.runner import run_migrations
from dev.server.database import (
    create_database_if_missing,
    drop_database,
    get_database_url,
    replace_database_name,
)


def list_table_names(database_url):
    with open_blocking_connection(database_url) as connection:
        return inspect(connection).get_table_names()


def test_missing_database_is_created(unused_database_url):
    create_database_if_missing(unused_database_url)

    assert list_table_names(unused_database_url) == []


def test_existing_database_keeps_its_tables(unused_database_url):
    create_database_if_missing(unused_database_url)
    run_migrations(unused_database_url)

    create_database_if_missing(unused_database_url)

    assert "alembic_version" in list_table_names(unused_database_url)


def test_dropped_database_no_longer_exists(unused_database_url):
    create_database_if_missing(unused_database_url)

    drop_database(unused_database_url)

    with pytest.raises(StartupError, match="does not exist"):
        list_table_names(unused_database_url)


def test_unreachable_server_is_reported_in_one_line(tmp_path):
    with pytest.raises(StartupError, match=r"^Cannot use PostgreSQL .* set DATABASE_URL\.$"):
        create_database_if_missing(f"postgresql:///clearway?host={tmp_path}")


def test_replacing_the_database_name_keeps_the_connection_parameters():
    database_url = "postgresql://pilot:p%40ss@localhost:5433/first?sslmode=require"

    replaced_url = replace_database_name(database_url, "second")

    assert replaced_url == "postgresql://pilot:p%40ss@localhost:5433/second?sslmode=require"


@pytest.mark.parametrize(
    ("database_url", "expected_message"),
    [
        ("mysql:///clearway", "must start with postgresql://"),
        ("postgresql://localhost", "must end with a database name"),
    ],
)
def test_invalid_database_url_is_refused(monkeypatch, database_url, expected_message):
    monkeypatch.setenv("DATABASE_URL", database_url)

    with pytest.raises(StartupError, match=expected_message):
        get_database_url()
