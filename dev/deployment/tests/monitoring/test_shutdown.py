import asyncio

import pytest

from dev.deployment.deployment import create_deployment
from dev.deployment.tests.support.database import lock_table, wait_for_condition
from dev.deployment.tests.support.sockets import open_socket, receive_close_code
from dev.deployment.users import create_user_token
from dev.server.seed.users import UserKind

SERVICE_RESTART_CLOSE_CODE = 1012
EXIT_TIMEOUT_S = 120


@pytest.fixture(scope="module")
async def deployment():
    """No statement timeout ends a blocked query before the shutdown does."""
    async with create_deployment(CLEARWAY_DATABASE_TIMEOUT_S=str(2 * EXIT_TIMEOUT_S)) as deployment:
        yield deployment


@pytest.fixture
async def token(deployment):
    return await create_user_token(deployment, UserKind.NEW)


async def wait_for_blocked_query(deployment, table_name):
    await wait_for_condition(
        deployment,
        "SELECT count(*) > 0 FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock' AND query ~ :table_name",
        table_name=table_name,
    )


async def test_sigterm_closes_sockets_before_requests_finish(deployment, server, token):
    async with server.create_client(token) as client, open_socket(server, token) as websocket:
        async with lock_table(deployment, "saved_site", "ACCESS EXCLUSIVE"):
            request = asyncio.create_task(client.get("/sites"))
            await wait_for_blocked_query(deployment, "saved_site")
            server.process.terminate()
            close_code = await receive_close_code(websocket)

        assert (close_code, (await request).status_code) == (SERVICE_RESTART_CLOSE_CODE, 200)


async def test_blocked_request_and_job_do_not_prevent_the_exit(deployment, server, token):
    async with (
        server.create_client(token) as client,
        lock_table(deployment, "saved_site, flight_plan", "ACCESS EXCLUSIVE"),
    ):
        request = asyncio.create_task(client.get("/sites"))
        await wait_for_blocked_query(deployment, "saved_site")
        await wait_for_blocked_query(deployment, "flight_plan")
        server.process.terminate()
        await asyncio.wait_for(server.process.wait(), EXIT_TIMEOUT_S)
        await asyncio.gather(request, return_exceptions=True)

    assert "shutdown_timed_out" in server.log_path.read_text()
    assert "worker_stopped" in server.log_path.read_text()
