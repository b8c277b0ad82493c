"""One server handles secrets on its success and failure paths. The tests read its whole output."""

import asyncio
import json
import re
from pathlib import Path
from uuid import uuid4

import pytest
from sqlalchemy import text
from websockets.asyncio.client import connect

from dev.deployment.deployment import create_deployment
from dev.deployment.polling import wait_until
from dev.deployment.server_process import run_server
from tests.support.feed_server import run_feed_server
from tests.support.smtp_server import PASSWORD, UNKNOWN_RECIPIENT, USERNAME, run_smtp_server

EMAIL = "private-pilot@example.org"
LATITUDE = 49.612345
FEED_KEY = "private-feed-key"
SITE = {
    "name": "Quarry",
    "area": {"type": "Circle", "center": [6.1, LATITUDE], "radiusM": 100},
    "maxHeightM": 50,
}
FAILED_REQUEST_ID = "failed-request"

pytestmark = pytest.mark.xdist_group("logs")


@pytest.fixture(scope="module")
def smtp_server(tmp_path_factory):
    certificate_path = tmp_path_factory.mktemp("smtp") / "certificate.pem"
    with run_smtp_server("tls", certificate_path) as server:
        server.environment = {
            "SSL_CERT_FILE": str(certificate_path),
            "CLEARWAY_SMTP_PORT": str(server.server_address[1]),
            "CLEARWAY_SMTP_SECURITY": "tls",
            "CLEARWAY_SMTP_USERNAME": USERNAME,
            "CLEARWAY_SMTP_PASSWORD": PASSWORD,
        }
        yield server


@pytest.fixture(scope="module")
async def faulty_deployment(smtp_server):
    """Its feed echoes the credential, saving a site violates a constraint, and one job fails."""
    async with create_deployment(**smtp_server.environment) as deployment:
        async with deployment.context.database.create_session() as session:
            await session.exec(text("ALTER TABLE saved_site ADD CONSTRAINT refusal CHECK (false)"))
            await session.exec(text("DROP TABLE clearance CASCADE"))
            await session.commit()
        with run_feed_server() as feed_server:
            url = feed_server.set_response(f"/?key={FEED_KEY}", body=f'"{FEED_KEY}"'.encode())
            config_path = Path(deployment.environment["CLEARWAY_COUNTRY_CONFIG"])
            replace_text(config_path, "zones.json", url)
            yield deployment


@pytest.fixture(scope="module")
def secrets():
    return {
        "email": EMAIL,
        "refused_email": UNKNOWN_RECIPIENT,
        "position": str(LATITUDE),
        "feed_key": FEED_KEY,
        "smtp_password": PASSWORD,
    }


@pytest.fixture(scope="module")
async def output(faulty_deployment, smtp_server, secrets):
    async with run_server(faulty_deployment, worker_count=2) as server:
        async with server.create_client() as guest:
            await guest.post("/auth/code", json={"email": UNKNOWN_RECIPIENT})
            await guest.post("/auth/code", json={"email": EMAIL})
            code = re.search(r"\d{6}", smtp_server.messages[0].get_content())[0]
            response = await guest.post("/auth/verify", json={"email": EMAIL, "code": code})
        token = response.json()["token"]
        secrets.update(code=code, token=token)
        async with server.create_client(token) as client:
            await client.get(f"/{EMAIL}", params=secrets, headers={"X-Request-ID": EMAIL})
            await client.post("/checks", json=secrets)
            headers = {"X-Request-ID": FAILED_REQUEST_ID}
            await client.put(f"/sites/{uuid4()}", json=SITE, headers=headers)
        socket_url = f"{server.url.replace('http', 'ws')}/events?token={token}"
        async with connect(socket_url, proxy=None, open_timeout=None) as websocket:
            await websocket.send(json.dumps({"token": token}))
        await wait_until(lambda: asyncio.to_thread(has_logged, server, "feed_unusable"))
        server.process.terminate()
        await server.process.wait()
    return server.log_path.read_text()


def has_logged(server, event_name):
    return event_name in server.log_path.read_text()


def replace_text(path, old_text, new_text):
    path.write_text(path.read_text().replace(old_text, new_text))


def list_events(output, **fields):
    events = map(json.loads, output.splitlines())
    return [event for event in events if fields.items() <= event.items()]


async def test_every_line_is_a_json_event(output):
    assert all({"event", "level", "timestamp"} <= event.keys() for event in list_events(output))


@pytest.mark.parametrize(
    "name", ["code", "token", "email", "refused_email", "position", "feed_key", "smtp_password"]
)
async def test_output_omits_secret(output, secrets, name):
    assert not re.search(rf"(?<![\w.]){re.escape(secrets[name])}\b", output)


async def test_failed_request_shares_its_id_with_its_traceback(output):
    request, traceback = list_events(output, request_id=FAILED_REQUEST_ID)

    assert (request["route"], request["status"]) == ("/sites/{id}", 500)
    assert traceback["exception"][0]["error"] == "CheckViolation: sqlstate=23514 constraint=refusal"


@pytest.mark.parametrize(
    "fields",
    [
        {"event": "mail_delivery_failed", "reason": "SMTPRecipientsRefused: smtp_code=550"},
        {"event": "feed_unusable", "feed_id": "sample"},
        {"logger": "apscheduler.executors.default", "level": "error"},
    ],
)
async def test_failure_is_logged(output, fields):
    assert list_events(output, **fields)
