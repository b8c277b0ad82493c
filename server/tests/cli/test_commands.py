import asyncio
import json
import os
import subprocess
import sys
from pathlib import Path

import pytest
from structlog.testing import capture_logs
from typer.testing import CliRunner

from clearway.cli.commands import cli
from tests.support.factories import create_record, write_country_config
from tests.support.postgres import create_database_name, get_database_url
from tests.support.settings import ACCOUNT_ENVIRONMENT

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"


@pytest.fixture
def run_command(unmigrated_database_url, tmp_path):
    environment = {
        **ACCOUNT_ENVIRONMENT,
        "DATABASE_URL": unmigrated_database_url,
        "CLEARWAY_COUNTRY_CONFIG": str(write_country_config(tmp_path)),
    }
    return lambda *arguments: CliRunner().invoke(cli, arguments, env=environment)


def test_export_openapi_reproduces_committed_document_without_settings(tmp_path):
    output_path = tmp_path / "openapi.json"
    environment = {"DATABASE_URL": None, "CLEARWAY_COUNTRY_CONFIG": None}

    CliRunner().invoke(cli, ["export-openapi", str(output_path)], env=environment)

    assert json.loads(output_path.read_text()) == json.loads(OPENAPI_PATH.read_text())


def test_ingest_feeds_succeeds_after_migrate(run_command, write_feed):
    write_feed("main", create_record())
    run_command("migrate")

    assert run_command("ingest-feeds").exit_code == 0


def test_ingest_feeds_fails_when_feed_file_is_missing(run_command):
    run_command("migrate")

    assert run_command("ingest-feeds").exit_code == 1


def test_ingest_feeds_requires_migrated_database(run_command):
    assert "python -m clearway migrate" in str(run_command("ingest-feeds").exception)


def test_serve_logs_that_it_requires_migrated_database(run_command):
    with capture_logs() as events:
        result = run_command("serve")

    assert result.exit_code == 1
    assert "python -m clearway migrate" in events[0]["reason"]


@pytest.fixture
def run_role_command(database_url):
    environment = {"DATABASE_URL": database_url}
    return lambda *arguments: asyncio.to_thread(CliRunner().invoke, cli, arguments, env=environment)


async def test_grant_approver_applies_to_open_session(users, run_role_command):
    user = await users.create_user()

    await run_role_command("grant-approver", f" {user.email.upper()} ")

    assert (await user.get_account())["user"]["role"] == "approver"


async def test_revoke_approver_applies_to_open_session(users, run_role_command):
    approver = await users.create_user(is_approver=True)

    await run_role_command("revoke-approver", approver.email)

    assert (await approver.get("/operators")).status_code == 403


async def test_grant_approver_rejects_malformed_email(run_role_command):
    assert (await run_role_command("grant-approver", "approver")).exit_code == 2


def test_unreachable_database_is_reported_in_one_line():
    environment = os.environ | {"DATABASE_URL": get_database_url(create_database_name())}

    process = subprocess.run(
        [sys.executable, "-m", "clearway", "migrate"],
        env=environment,
        capture_output=True,
        text=True,
    )

    assert process.returncode == 1
    assert len(process.stderr.splitlines()) == 1
    assert "DATABASE_URL" in process.stderr
