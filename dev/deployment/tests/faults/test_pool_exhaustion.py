from dataclasses import replace
from types import SimpleNamespace
from uuid import UUID

import pytest

from dev.deployment.deployment import create_deployment
from dev.deployment.server_process import run_server
from dev.deployment.tests.support.airspace import check_flight, ingest_sample_feeds
from dev.deployment.tests.support.database import (
    SUBMISSION_QUERIES,
    lock_table,
    wait_for_condition,
)
from dev.deployment.tests.support.sockets import open_socket, receive_event
from dev.deployment.tests.support.submissions import prepare_submission, send_submissions
from dev.deployment.users import create_user_token
from dev.server.seed.users import UserKind
from tests.support.accounts import create_id, read_body
from tests.support.notifications import TARGET_ID, commit_notices, create_notice

pytestmark = pytest.mark.xdist_group("pool_exhaustion")

MAIN_POOL_CONNECTION_COUNT = 15


@pytest.fixture(scope="module")
async def scenario():
    """Block more submissions than the pool has connections. No timeout releases one."""
    async with create_deployment(CLEARWAY_DATABASE_TIMEOUT_S="600") as deployment:
        await ingest_sample_feeds(deployment)
        token = await create_user_token(deployment, UserKind.APPROVER)
        async with (
            run_server(deployment) as server,
            server.create_client(token) as client,
            open_socket(server, token) as websocket,
        ):
            user_id = UUID(read_body(await client.get("/account"))["user"]["id"])
            submission = await prepare_submission(deployment, server)
            plan_ids = sorted(create_id() for _ in range(MAIN_POOL_CONNECTION_COUNT + 5))
            async with lock_table(deployment, "plan_event"):
                requests = send_submissions(
                    server, [replace(submission, plan_id=plan_id) for plan_id in plan_ids]
                )
                await wait_for_exhausted_pool(deployment)
                await commit_notices(deployment.context.database, [create_notice([user_id])])
                scenario = SimpleNamespace(
                    deployment=deployment,
                    plan_ids=plan_ids,
                    check_response=await check_flight(client),
                    zones_response=await client.get("/zones"),
                    event=await receive_event(websocket, "notification"),
                )
            scenario.responses = await requests
            yield scenario


async def wait_for_exhausted_pool(deployment):
    """Count open transactions, because a job holds a connection without waiting for a lock."""
    await wait_for_condition(
        deployment,
        "SELECT count(xact_start) >= :count FROM pg_stat_activity"
        " WHERE datname = current_database()",
        # The table lock and this query add one each.
        count=MAIN_POOL_CONNECTION_COUNT + 2,
    )


async def test_check_is_answered(scenario):
    assert scenario.check_response.status_code == 200


async def test_zones_are_served(scenario):
    assert scenario.zones_response.status_code == 200


async def test_notification_reaches_socket(scenario):
    assert scenario.event["notification"]["targetId"] == TARGET_ID


async def test_blocked_submissions_succeed_after_lock_is_released(scenario):
    assert {response.status_code for response in scenario.responses} == {200}


@pytest.mark.parametrize("list_stored_ids", SUBMISSION_QUERIES)
async def test_each_submission_is_stored_once(scenario, list_stored_ids):
    assert await list_stored_ids(scenario.deployment) == scenario.plan_ids
