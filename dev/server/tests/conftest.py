from uuid import uuid4

import pytest

from dev.server.database import drop_database, get_database_url, replace_database_name


@pytest.fixture
def unused_database_url():
    """The URL of a database that does not exist yet and is dropped after the test."""
    database_url = replace_database_name(get_database_url(), f"clearway-dev-test-{uuid4().hex}")
    yield database_url
    drop_database(database_url)
