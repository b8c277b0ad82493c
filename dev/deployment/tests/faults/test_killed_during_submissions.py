from types import SimpleNamespace

import httpx
import psutil
import pytest

from dev.deployment.deployment import create_deployment
from dev.deployment.server_process import run_server
from dev.deployment.tests.support.airspace import ingest_sample_feeds
from dev.deployment.tests.support.database import (
    SUBMISSION_QUERIES,
    lock_table,
    wait_for_blocked_notifications,
    wait_for_condition,
    wait_for_empty_outbox,
)
from dev.deployment.tests.support.submissions import (
    create_approver,
    list_pushed_target_ids,
    prepare_submissions,
    send_submissions,
)

pytestmark = pytest.mark.xdist_group("killed_during_submissions")


def kill_workers(server):
    for process in psutil.Process(server.process.pid).children():
        if "--multiprocessing-fork" in process.cmdline():
            process.kill()


@pytest.fixture(scope="module")
async def scenario(push_relay):
    """Kill the workers with submissions in three states, then retry every submission twice."""
    variables = {"CLEARWAY_PUSH_RELAY_URL": push_relay.url, "CLEARWAY_DATABASE_TIMEOUT_S": "600"}
    async with create_deployment(**variables) as deployment:
        await ingest_sample_feeds(deployment)
        async with run_server(deployment, worker_count=2) as server:
            await create_approver(deployment, server)
            submissions = await prepare_submissions(deployment, server, count=9)
            acknowledged, committed, uncommitted = (
                submissions[:3],
                submissions[3:6],
                submissions[6:],
            )
            await send_submissions(server, acknowledged)
            # A submission reads `message` after its commit, to build the response.
            async with lock_table(deployment, "message", "ACCESS EXCLUSIVE"):
                committed_requests = send_submissions(server, committed)
                await wait_for_condition(deployment, "SELECT count(*) = 6 FROM flight_plan")
                await wait_for_empty_outbox(deployment)
                async with lock_table(deployment, "notification"):
                    uncommitted_requests = send_submissions(server, uncommitted)
                    await wait_for_blocked_notifications(deployment, len(uncommitted))
                    kill_workers(server)
                    interruptions = await committed_requests + await uncommitted_requests
            yield SimpleNamespace(
                deployment=deployment,
                plan_ids=sorted(submission.plan_id for submission in submissions),
                interruptions=interruptions,
                retries=await send_submissions(server, submissions * 2),
            )


async def test_interrupted_submissions_get_no_response(scenario):
    assert all(isinstance(error, httpx.TransportError) for error in scenario.interruptions)


async def test_replacement_workers_accept_retries(scenario):
    assert {response.json()["status"] for response in scenario.retries} == {"submitted"}


@pytest.mark.parametrize("list_stored_ids", SUBMISSION_QUERIES)
async def test_each_submission_is_stored_once(scenario, list_stored_ids):
    assert await list_stored_ids(scenario.deployment) == scenario.plan_ids


async def test_each_submission_is_pushed(scenario, push_relay):
    await wait_for_empty_outbox(scenario.deployment)

    assert list_pushed_target_ids(push_relay) == scenario.plan_ids
