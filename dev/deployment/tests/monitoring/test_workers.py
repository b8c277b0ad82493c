"""Two workers, each of which is made to accept connections by suspending the other."""

import json
import os
import signal
from contextlib import AsyncExitStack, contextmanager

import pytest

from dev.deployment.deployment import create_deployment
from dev.deployment.polling import wait_until
from dev.deployment.server_process import run_server
from dev.deployment.tests.support.sockets import open_socket
from dev.deployment.users import create_user_token
from dev.server.seed.users import UserKind
from tests.support.metrics import METRICS_TOKEN, fetch_metrics

REQUEST_COUNT = (
    'clearway_http_request_duration_seconds_count{method="GET",route="/health/live",status="200"}'
)


@pytest.fixture(scope="module")
async def deployment():
    async with create_deployment(CLEARWAY_METRICS_TOKEN=METRICS_TOKEN) as deployment:
        yield deployment


@pytest.fixture
async def server(deployment):
    async with run_server(deployment, worker_count=2) as server:
        await wait_for_workers(server, started_count=2)
        yield server


def list_worker_pids(server):
    lines = server.log_path.read_text().splitlines()
    return [json.loads(line)["pid"] for line in lines if "worker_started" in line]


async def wait_for_workers(server, started_count):
    async def have_started():
        return len(list_worker_pids(server)) == started_count

    await wait_until(have_started)


@contextmanager
def suspend_process(pid):
    os.kill(pid, signal.SIGSTOP)
    yield
    os.kill(pid, signal.SIGCONT)


@pytest.fixture
async def use_each_worker(deployment, server):
    """Send one request to each worker, and keep one socket open on each."""
    token = await create_user_token(deployment, UserKind.NEW)
    async with AsyncExitStack() as stack:
        for pid in list_worker_pids(server):
            client = await stack.enter_async_context(server.create_client())
            with suspend_process(pid):
                await client.get("/health/live")
                await stack.enter_async_context(open_socket(server, token))
        yield


async def fetch_totals(server):
    async with server.create_client() as client:
        metrics = await fetch_metrics(client)
    return {"requests": metrics[REQUEST_COUNT], "sockets": metrics["clearway_open_sockets"]}


async def test_metrics_are_summed_over_workers(server, use_each_worker):
    assert await fetch_totals(server) == {"requests": 2, "sockets": 2}


async def test_killed_worker_keeps_its_requests_and_loses_its_sockets(server, use_each_worker):
    os.kill(list_worker_pids(server)[0], signal.SIGKILL)
    await wait_for_workers(server, started_count=3)

    assert await fetch_totals(server) == {"requests": 2, "sockets": 1}
