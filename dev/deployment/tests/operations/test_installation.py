"""Uses every kind of package data. .ci/install-test runs this against installed packages."""

import re

import pytest

from dev.deployment.deployment import create_deployment
from dev.deployment.server_process import run_server
from dev.deployment.tests.support.commands import recreate_database, run_cli
from tests.support.accounts import REGISTRATION, create_id, read_body
from tests.support.smtp_server import PASSWORD, USERNAME, run_smtp_server

APPROVER_EMAIL = "approver@example.org"

pytestmark = pytest.mark.xdist_group("installation")


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    return tmp_path_factory.mktemp("smtp") / "certificate.pem"


@pytest.fixture(scope="module")
def smtp_server(certificate_path):
    with run_smtp_server("starttls", certificate_path) as smtp_server:
        yield smtp_server


@pytest.fixture(scope="module")
async def server(smtp_server, certificate_path):
    async with create_deployment(
        CLEARWAY_SMTP_PORT=str(smtp_server.server_address[1]),
        CLEARWAY_SMTP_SECURITY="starttls",
        CLEARWAY_SMTP_USERNAME=USERNAME,
        CLEARWAY_SMTP_PASSWORD=PASSWORD,
        SSL_CERT_FILE=str(certificate_path),
    ) as deployment:
        recreate_database(deployment)
        await run_cli(deployment, "migrate")
        await run_cli(deployment, "grant-approver", APPROVER_EMAIL)
        async with run_server(deployment) as server:
            yield server


async def sign_in_user(server, smtp_server, email):
    async with server.create_client() as client:
        body = {"email": email, "language": "de"}
        (await client.post("/auth/code", json=body)).raise_for_status()
        mail = [mail for mail in smtp_server.messages if mail["To"] == email][-1]
        body["code"] = re.search(r"\d{6}", mail.get_content())[0]
        return read_body(await client.post("/auth/verify", json=body))["token"]


@pytest.fixture(scope="module")
async def owner(server, smtp_server):
    token = await sign_in_user(server, smtp_server, "owner@example.org")
    async with server.create_client(token) as owner:
        read_body(await owner.put("/operator", json={"id": create_id(), **REGISTRATION}))
        yield owner


async def test_decision_notifies_the_owner(server, smtp_server, owner):
    token = await sign_in_user(server, smtp_server, APPROVER_EMAIL)
    read_body(await owner.post("/operator/submit"))
    operator = read_body(await owner.get("/account"))["operator"]

    async with server.create_client(token) as approver:
        body = {"expectedVersion": operator["version"], "reason": "Sample reason"}
        read_body(await approver.post(f"/operators/{operator['id']}/return", json=body))

    [notification] = read_body(await owner.get("/notifications"))["items"]
    assert "Sample reason" in notification["body"]


@pytest.mark.parametrize(("export_format", "expected_text"), [("csv", "Drohne"), ("html", "@page")])
async def test_logbook_is_exported(owner, export_format, expected_text):
    query = {"format": export_format, "language": "de"}

    response = await owner.get("/flight-logs/export", params=query)

    assert expected_text in response.text
