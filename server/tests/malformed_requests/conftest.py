from dataclasses import replace
from shutil import copytree

import pytest
from sqlmodel import SQLModel

from clearway.app import create_app
from clearway.context import get_app_context
from clearway.database import open_blocking_connection
from clearway.gateways import create_gateways
from clearway.ingestion.service import ingest_feeds
from clearway.migrations.runner import run_migrations
from tests.malformed_requests.valid_requests import create_valid_requests
from tests.support.accounts import UserFactory
from tests.support.clock import FixedClock
from tests.support.factories import encode_feed
from tests.support.mail import RecordingMailSender
from tests.support.plan_requests import APPROVAL_RECORD
from tests.support.postgres import create_temporary_database
from tests.support.settings import create_settings

RATE_LIMITS = {"requests_per_address": 10**9, "requests_per_session": 10**9}


@pytest.fixture(scope="module")
def settings(tmp_path_factory):
    with create_temporary_database() as database_url:
        run_migrations(database_url)
        settings = create_settings(database_url, tmp_path_factory.mktemp("server"))
        yield settings.model_copy(update=RATE_LIMITS)


@pytest.fixture(scope="module")
async def valid_requests(settings):
    clock, mail_sender = FixedClock(), RecordingMailSender()
    app = create_app(settings, replace(create_gateways(settings, clock), mail_sender=mail_sender))
    context = get_app_context(app)
    # The emptied document creates a removal hold.
    for document in [encode_feed(APPROVAL_RECORD), encode_feed()]:
        settings.country_config_path.with_name("main.json").write_bytes(document)
        await ingest_feeds(context.database, context.country_config, clock)
    yield await create_valid_requests(UserFactory(app), mail_sender)
    await context.database.close_connections()


@pytest.fixture(scope="module")
def restore_records(settings, valid_requests, tmp_path_factory):
    """A function that undoes every write, which is far faster than creating the records again."""
    saved_uploads = copytree(
        settings.upload_directory, tmp_path_factory.mktemp("saved") / "uploads"
    )
    names = [table.name for table in SQLModel.metadata.sorted_tables]
    statements = [
        *(f"DELETE FROM {name}" for name in reversed(names)),
        *(f"INSERT INTO {name} TABLE saved_{name}" for name in names),
    ]
    with open_blocking_connection(settings.database_url) as connection:
        connection.execution_options(isolation_level="AUTOCOMMIT")
        for name in names:
            connection.exec_driver_sql(f"CREATE TEMPORARY TABLE saved_{name} AS TABLE {name}")

        def restore_records():
            connection.exec_driver_sql(";".join(statements))
            copytree(saved_uploads, settings.upload_directory, dirs_exist_ok=True)

        yield restore_records
