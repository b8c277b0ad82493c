"""The data that each release stored opens whole after the migrations. Never edit a snapshot."""

import json
from pathlib import Path

import pytest
from alembic import command
from sqlalchemy import text

from clearway.database import open_blocking_connection
from clearway.migrations.runner import create_alembic_config, run_migrations
from tests.support.accounts import PDF, read_body
from tests.support.settings import create_settings

SNAPSHOT_PATHS = sorted(Path(__file__).parent.glob("*.json"))


def create_schema(database_url, revision):
    with open_blocking_connection(database_url) as connection, connection.begin():
        command.upgrade(create_alembic_config(connection), revision)


def restore_tables(database_url, snapshot):
    with open_blocking_connection(database_url) as connection, connection.begin():
        for name in reversed(snapshot["tables"]):
            connection.execute(text(f"DELETE FROM {name}"))
        for name, rows in snapshot["tables"].items():
            row_query = f"SELECT * FROM json_populate_recordset(NULL::{name}, :rows)"
            connection.execute(text(f"INSERT INTO {name} {row_query}"), {"rows": json.dumps(rows)})


def restore_uploads(upload_directory, snapshot):
    upload_directory.mkdir()
    for name, content in snapshot["uploads"].items():
        (upload_directory / name).write_text(content)


def omit_new_fields(value, recorded_value):
    if isinstance(recorded_value, dict):
        return {name: omit_new_fields(value[name], item) for name, item in recorded_value.items()}
    if isinstance(recorded_value, list) and len(value) == len(recorded_value):
        return [omit_new_fields(*pair) for pair in zip(value, recorded_value, strict=True)]
    return value


async def repeat_request(users, recorded_response):
    user = await users.create_user(recorded_response["email"], recorded_response["isApprover"])
    body = read_body(await user.get(recorded_response["path"]))
    return recorded_response | {"body": omit_new_fields(body, recorded_response["body"])}


@pytest.fixture(params=SNAPSHOT_PATHS, ids=lambda path: path.stem)
def snapshot(request):
    return json.loads(request.param.read_bytes())


@pytest.fixture
def settings(snapshot, unmigrated_database_url, tmp_path):
    settings = create_settings(unmigrated_database_url, tmp_path)
    create_schema(settings.database_url, snapshot["revision"])
    restore_tables(settings.database_url, snapshot)
    restore_uploads(settings.upload_directory, snapshot)
    run_migrations(settings.database_url)
    return settings


async def test_upgraded_records_give_the_recorded_responses(snapshot, users):
    responses = [await repeat_request(users, response) for response in snapshot["responses"]]

    assert responses == snapshot["responses"]


async def test_upgraded_document_has_its_file(snapshot, approver):
    [document] = snapshot["tables"]["document"]

    response = await approver.get(f"/documents/{document['id']}/file")

    assert response.content == PDF
