"""Backs up a running server, destroys its data, and restores it as docs/deployment.md describes."""

import asyncio
import shutil
from types import SimpleNamespace

import pytest

from dev.deployment.deployment import create_deployment
from dev.deployment.server_process import run_server
from dev.deployment.tests.support.airspace import create_flight, ingest_sample_feeds
from dev.deployment.tests.support.commands import recreate_database, run_cli
from dev.deployment.tests.support.database import list_values, lock_table, wait_for_condition
from dev.deployment.users import create_user_token
from dev.server.seed.users import UserKind
from tests.support.accounts import PDF, PNG, create_id, read_body
from tests.support.clearance_requests import save_temporary_zone

DOCUMENT_PATH = f"/documents/{create_id()}"
IS_DUMP_BLOCKED_QUERY = (
    "SELECT count(*) = 1 FROM pg_stat_activity WHERE datname = current_database()"
    " AND application_name = 'pg_dump' AND wait_event_type = 'Lock'"
)

pytestmark = pytest.mark.xdist_group("backup")


async def upload_document(client, content):
    read_body(await client.put(DOCUMENT_PATH, data={"type": "other"}, files={"file": content}))


async def create_backup_during_replacement(deployment, owner):
    """Replace a PDF by a PNG after the database snapshot and before the files are archived."""
    await upload_document(owner, PDF)
    async with (
        asyncio.TaskGroup() as tasks,
        lock_table(deployment, "saved_site", "ACCESS EXCLUSIVE"),
    ):
        backup = tasks.create_task(run_cli(deployment, "create-backup", deployment.directory))
        await wait_for_condition(deployment, IS_DUMP_BLOCKED_QUERY)
        await upload_document(owner, PNG)
    return backup.result().stdout.strip()


async def fetch_delta(server, **query):
    async with server.create_client() as client:
        return read_body(await client.get("/zones", params=query))


async def publish_zone(server, approver_token, name):
    async with server.create_client(approver_token) as approver:
        read_body(await save_temporary_zone(approver, name=name, **create_flight()))


def get_latest_zone(delta):
    return max(delta["zones"], key=lambda zone: zone["revision"])


@pytest.fixture(scope="module")
async def restored_deployment():
    async with create_deployment() as deployment:
        await ingest_sample_feeds(deployment)
        yield deployment


@pytest.fixture(scope="module")
async def previous_state(restored_deployment):
    """The backup, and what clients obtained before and after it."""
    deployment = restored_deployment
    approver_token = await create_user_token(deployment, UserKind.APPROVER)
    state = SimpleNamespace(owner_token=await create_user_token(deployment, UserKind.OPERATOR))
    async with run_server(deployment) as server, server.create_client(state.owner_token) as owner:
        state.backup_delta = await fetch_delta(server)
        state.backup_directory = await create_backup_during_replacement(deployment, owner)
        await publish_zone(server, approver_token, "Before restore")
        state.lost_delta = await fetch_delta(server)
    return state


@pytest.fixture(scope="module")
async def server(restored_deployment, previous_state):
    recreate_database(restored_deployment)
    shutil.rmtree(restored_deployment.context.settings.upload_directory)
    await run_cli(restored_deployment, "restore-backup", previous_state.backup_directory)
    approver_token = await create_user_token(restored_deployment, UserKind.APPROVER)
    async with run_server(restored_deployment) as server:
        await publish_zone(server, approver_token, "After restore")
        yield server


@pytest.mark.usefixtures("server")
async def test_every_restored_document_has_its_file(restored_deployment):
    file_refs = await list_values(restored_deployment, "SELECT file_ref FROM document")

    upload_directory = restored_deployment.context.settings.upload_directory
    assert {path.name for path in upload_directory.iterdir()} == set(file_refs)


async def test_document_replaced_during_backup_has_its_earlier_file(server, restored_deployment):
    approver_token = await create_user_token(restored_deployment, UserKind.APPROVER)

    async with server.create_client(approver_token) as approver:
        response = await approver.get(f"{DOCUMENT_PATH}/file")

    assert response.content == PDF


async def test_cursor_from_before_the_backup_gets_a_delta(server, previous_state):
    delta = await fetch_delta(server, since=previous_state.backup_delta["cursor"])

    assert not delta["reset"]
    assert [zone["name"] for zone in delta["zones"]] == ["After restore"]


async def test_cursor_of_a_reused_revision_number_gets_a_reset(server, previous_state):
    lost_zone = get_latest_zone(previous_state.lost_delta)

    delta = await fetch_delta(server, since=previous_state.lost_delta["cursor"])

    zone = get_latest_zone(delta)
    assert delta["reset"]
    assert (zone["revision"], zone["name"]) == (lost_zone["revision"], "After restore")


async def test_restore_ends_a_session_of_the_backup(server, previous_state):
    async with server.create_client(previous_state.owner_token) as client:
        response = await client.get("/account")

    assert (response.status_code, response.json()["code"]) == (401, "unauthenticated")


async def test_backup_reports_a_missing_file_and_saves_the_rest(deployment):
    await create_user_token(deployment, UserKind.OPERATOR)
    missing_path = next(deployment.context.settings.upload_directory.iterdir())
    missing_path.unlink()

    result = await run_cli(deployment, "create-backup", deployment.directory, expected_status=1)

    assert missing_path.name in result.stderr
    assert len(list(deployment.directory.glob("*Z/database.dump"))) == 1
