from contextlib import AsyncExitStack
from types import SimpleNamespace

import pytest

from clearway.notifications.outbox import LEASE_DURATION
from dev.deployment.deployment import create_deployment
from dev.deployment.polling import wait_until
from dev.deployment.ports import LOOPBACK_HOST
from dev.deployment.server_process import run_server
from dev.deployment.tests.support.airspace import append_prohibited_zone, ingest_sample_feeds
from dev.deployment.tests.support.database import wait_for_condition, wait_for_empty_outbox
from dev.deployment.tests.support.submissions import (
    get_error,
    list_pushed_target_ids,
    prepare_submission,
    register_push_token,
    send_submissions,
)
from dev.deployment.tests.support.tcp_proxy import run_tcp_proxy
from tests.support.accounts import read_body
from tests.support.smtp_server import PASSWORD, USERNAME, run_smtp_server

pytestmark = pytest.mark.xdist_group("gateway_outage")


@pytest.fixture(scope="module")
async def gateways(push_relay, tmp_path_factory):
    certificate_path = tmp_path_factory.mktemp("smtp") / "certificate.pem"
    with (
        run_smtp_server("starttls", certificate_path) as smtp_server,
        pytest.MonkeyPatch.context() as monkeypatch,
    ):
        monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
        async with (
            run_tcp_proxy(smtp_server.server_address[1]) as smtp_proxy,
            run_tcp_proxy(push_relay.server_port) as relay_proxy,
        ):
            variables = {
                "CLEARWAY_PUSH_RELAY_URL": f"http://{LOOPBACK_HOST}:{relay_proxy.port}",
                "CLEARWAY_SMTP_PORT": str(smtp_proxy.port),
                "CLEARWAY_SMTP_SECURITY": "starttls",
                "CLEARWAY_SMTP_USERNAME": USERNAME,
                "CLEARWAY_SMTP_PASSWORD": PASSWORD,
            }
            yield SimpleNamespace(
                variables=variables, proxies=[smtp_proxy, relay_proxy], mails=smtp_server.messages
            )


async def request_code(client):
    return await client.post("/auth/code", json={"email": "guest@example.org", "language": "en"})


async def stall_deliveries(proxies):
    async def has_stalled_connections():
        return all(proxy.connection_count for proxy in proxies)

    for proxy in proxies:
        await proxy.stall_connections()
    await wait_until(has_stalled_connections)


@pytest.fixture(scope="module")
async def scenario(gateways):
    """Cancel a plan while both gateways refuse connections. They then stall, and then recover."""
    async with AsyncExitStack() as stack:
        deployment = await stack.enter_async_context(create_deployment(**gateways.variables))
        await ingest_sample_feeds(deployment)
        server = await stack.enter_async_context(run_server(deployment))
        submission = await prepare_submission(deployment, server)
        client = await stack.enter_async_context(server.create_client(submission.token))
        await send_submissions(server, [submission])
        await register_push_token(server, submission.token)

        earliest_lease_end = deployment.context.gateways.clock.now() + LEASE_DURATION
        append_prohibited_zone(deployment)
        await ingest_sample_feeds(deployment)
        code_responses = {"refusing": await request_code(client)}
        # A failed attempt replaces the lease with a shorter retry delay.
        await wait_for_condition(
            deployment,
            "SELECT count(DISTINCT channel) = 2 FROM notification_delivery"
            " WHERE attempt_count > 0 AND next_attempt_at < :lease_end",
            lease_end=earliest_lease_end,
        )

        await stall_deliveries(gateways.proxies)
        inbox = read_body(await client.get("/notifications"))["items"]
        [cancellation] = [item for item in inbox if item["targetId"] == submission.plan_id]
        code_responses["stalled"] = await request_code(client)

        for proxy in gateways.proxies:
            await proxy.start_forwarding()
        await wait_for_empty_outbox(deployment)
        yield SimpleNamespace(
            client=client,
            plan_id=submission.plan_id,
            code_responses=code_responses,
            cancellation=cancellation,
            mail_subjects=[mail["Subject"] for mail in gateways.mails],
        )


@pytest.mark.parametrize("smtp_state", ["refusing", "stalled"])
async def test_sign_in_code_is_refused(scenario, smtp_state):
    assert get_error(scenario.code_responses[smtp_state]) == (503, "mailUnavailable")


async def test_inbox_has_notification_during_outage(scenario):
    assert scenario.cancellation["kind"] == "planStatus"


async def test_push_arrives_after_outage(scenario, push_relay):
    assert scenario.plan_id in list_pushed_target_ids(push_relay)


async def test_email_arrives_once_after_outage(scenario):
    assert scenario.mail_subjects == [scenario.cancellation["title"]]


async def test_sign_in_code_is_sent_after_outage(scenario):
    assert (await request_code(scenario.client)).status_code == 204
