"""Records this version's stored data and its responses, for test_upgrade.py."""

import asyncio
import json
from dataclasses import replace
from importlib.metadata import version
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlmodel import SQLModel, func, select

from clearway.app import create_app
from clearway.context import get_app_context
from clearway.database import open_blocking_connection
from clearway.gateways import create_gateways
from clearway.migrations.runner import get_expected_revision, run_migrations
from tests.releases.sample_records import create_sample_records
from tests.support.accounts import read_body
from tests.support.clock import FixedClock
from tests.support.mail import RecordingMailSender
from tests.support.postgres import create_temporary_database
from tests.support.settings import create_settings

# A later release may reword these, because they are rendered on each read.
NOTIFICATION_TEXT_FIELDS = ("title", "body")


def read_tables(database_url):
    with open_blocking_connection(database_url) as connection:
        return {
            table.name: connection.scalars(select(func.to_json(table.table_valued()))).all()
            for table in SQLModel.metadata.sorted_tables
        }


async def record_response(user, path):
    body = read_body(await user.get(path))
    if path == "/notifications":
        body["items"] = [
            {name: value for name, value in item.items() if name not in NOTIFICATION_TEXT_FIELDS}
            for item in body["items"]
        ]
    is_approver = (await user.get_account())["user"]["role"] == "approver"
    return {"email": user.email, "isApprover": is_approver, "path": path, "body": body}


async def create_snapshot(database_url, directory):
    run_migrations(database_url)
    settings = create_settings(database_url, directory)
    gateways = replace(create_gateways(settings, FixedClock()), mail_sender=RecordingMailSender())
    app = create_app(settings, gateways)
    try:
        requests = await create_sample_records(app, directory)
        responses = [await record_response(user, path) for user, path in requests]
    finally:
        await get_app_context(app).database.close_connections()
    return {
        "revision": get_expected_revision(),
        "tables": read_tables(database_url),
        "uploads": {path.name: path.read_text() for path in settings.upload_directory.iterdir()},
        "responses": responses,
    }


def main():
    with create_temporary_database() as database_url, TemporaryDirectory() as directory:
        snapshot = asyncio.run(create_snapshot(database_url, Path(directory)))
    with (Path(__file__).parent / f"{version('clearway')}.json").open("x") as output_file:
        json.dump(snapshot, output_file, indent=2)


if __name__ == "__main__":
    main()
