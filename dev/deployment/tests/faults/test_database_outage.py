from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import replace
from types import SimpleNamespace

import pytest
from sqlalchemy import make_url

from clearway.live.schemas import CloseCode
from dev.deployment.deployment import create_deployment
from dev.deployment.server_process import run_server
from dev.deployment.tests.support.airspace import (
    append_prohibited_zone,
    ingest_sample_feeds,
    wait_for_changed_verdict,
)
from dev.deployment.tests.support.cluster import run_cluster
from dev.deployment.tests.support.database import (
    SUBMISSION_QUERIES,
    list_plan_ids,
    lock_table,
    wait_for_blocked_notifications,
    wait_for_empty_outbox,
)
from dev.deployment.tests.support.sockets import (
    open_socket,
    receive_close_code,
    receive_event,
)
from dev.deployment.tests.support.submissions import (
    create_approver,
    get_error,
    list_pushed_target_ids,
    prepare_submissions,
    send_submissions,
)
from dev.deployment.tests.support.tcp_proxy import run_tcp_proxy


@asynccontextmanager
async def prepare_restart(cluster, deployment):
    async with run_server(deployment) as server:
        yield server, cluster.stop_server, cluster.start_server


@asynccontextmanager
async def prepare_stall(cluster, deployment):
    async with run_tcp_proxy(cluster.port) as proxy:
        await proxy.start_forwarding()
        url = make_url(deployment.environment["DATABASE_URL"]).set(port=proxy.port)
        environment = {
            **deployment.environment,
            "DATABASE_URL": url.render_as_string(hide_password=False),
            "CLEARWAY_DATABASE_TIMEOUT_S": "5",
        }
        async with run_server(replace(deployment, environment=environment)) as server:
            yield server, proxy.stall_connections, proxy.start_forwarding


@pytest.fixture(
    scope="module",
    params=[
        pytest.param(prepare_restart, id="restart", marks=pytest.mark.xdist_group("restart")),
        pytest.param(prepare_stall, id="stall", marks=pytest.mark.xdist_group("stall")),
    ],
)
async def outage(request, push_relay):
    """Interrupt three of six submissions with an outage, and yield once it has ended."""
    variables = {"CLEARWAY_PUSH_RELAY_URL": push_relay.url, "CLEARWAY_INGESTION_INTERVAL_S": "1"}
    async with AsyncExitStack() as stack:
        enter_context = stack.enter_async_context
        cluster = await enter_context(run_cluster())
        deployment = await enter_context(create_deployment(DATABASE_URL=cluster.url, **variables))
        await ingest_sample_feeds(deployment)
        server, start_outage, end_outage = await enter_context(request.param(cluster, deployment))
        token = await create_approver(deployment, server)
        client = await enter_context(server.create_client())
        websocket = await enter_context(open_socket(server, token))
        acknowledged = await prepare_submissions(deployment, server, count=3)
        interrupted = await prepare_submissions(deployment, server, count=3)
        await send_submissions(server, acknowledged)
        await wait_for_empty_outbox(deployment)

        async with lock_table(deployment, "notification"):
            interrupted_requests = send_submissions(server, interrupted)
            await wait_for_blocked_notifications(deployment)
            await start_outage()
        outage = SimpleNamespace(
            deployment=deployment,
            server=server,
            client=client,
            approver_token=token,
            submissions=acknowledged + interrupted,
            acknowledged_ids=sorted(submission.plan_id for submission in acknowledged),
            new_response=await client.get("/zones"),
            interrupted_responses=await interrupted_requests,
            close_code=await receive_close_code(websocket),
        )
        await end_outage()
        outage.surviving_ids = await list_plan_ids(deployment)
        yield outage


@pytest.fixture(scope="module")
async def recovery(outage, push_relay):
    """Reconnect to the same worker, retry every submission and then change the feed."""
    deployment = outage.deployment
    async with open_socket(outage.server, outage.approver_token) as websocket:
        retries = await send_submissions(outage.server, outage.submissions)
        event = await receive_event(websocket, "notification")
    await wait_for_empty_outbox(deployment)
    stored_ids = {query: await query(deployment) for query in SUBMISSION_QUERIES}
    pushed_ids = list_pushed_target_ids(push_relay)
    append_prohibited_zone(deployment)
    return SimpleNamespace(
        plan_ids=sorted(submission.plan_id for submission in outage.submissions),
        retries=retries,
        event=event,
        stored_ids=stored_ids,
        pushed_ids=pushed_ids,
        verdict=await wait_for_changed_verdict(outage.client),
    )


async def test_interrupted_submissions_are_refused(outage):
    assert set(map(get_error, outage.interrupted_responses)) == {(503, "databaseUnavailable")}


async def test_new_request_is_refused(outage):
    assert get_error(outage.new_response) == (503, "databaseUnavailable")


async def test_socket_is_closed_so_that_client_refetches(outage):
    assert outage.close_code == CloseCode.TRY_AGAIN_LATER


async def test_exactly_the_acknowledged_plans_survive(outage):
    assert outage.surviving_ids == outage.acknowledged_ids


async def test_first_retry_succeeds(recovery):
    assert {response.status_code for response in recovery.retries} == {200}


@pytest.mark.parametrize("query", SUBMISSION_QUERIES)
async def test_each_submission_is_stored_once(recovery, query):
    assert recovery.stored_ids[query] == recovery.plan_ids


async def test_listener_resumes(recovery):
    assert recovery.event["notification"]["targetId"] in recovery.plan_ids


async def test_push_delivery_resumes(recovery):
    assert set(recovery.pushed_ids) >= set(recovery.plan_ids)


async def test_scheduled_ingestion_resumes(recovery):
    assert recovery.verdict == "prohibited"
