import pytest

from dev.deployment.deployment import create_deployment
from dev.deployment.server_process import run_server


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture
async def deployment():
    async with create_deployment() as deployment:
        yield deployment


@pytest.fixture
async def server(deployment):
    async with run_server(deployment) as server:
        yield server
