import asyncio
import json
import socket
from contextlib import AsyncExitStack, asynccontextmanager
from unittest.mock import AsyncMock

import pytest
import uvicorn
from websockets.asyncio.client import connect

from clearway.app import create_app
from clearway.context import get_app_context


@pytest.fixture(autouse=True)
def disable_scheduled_ingestion(monkeypatch):
    """A worker's first ingestion would send events to approvers at an unpredictable time."""
    monkeypatch.setattr("clearway.background.jobs.ingest_feeds", AsyncMock())


@asynccontextmanager
async def run_worker(app):
    """Serve a separate application, with its own pool and listener, and yield its address."""
    context = get_app_context(app)
    worker_app = create_app(context.settings, context.gateways)
    server = uvicorn.Server(uvicorn.Config(worker_app, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        task = asyncio.create_task(server.serve([server_socket]))
        try:
            yield f"127.0.0.1:{server_socket.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task


@pytest.fixture
async def worker_address(app):
    async with run_worker(app) as address:
        yield address


@pytest.fixture
async def other_worker_address(app):
    async with run_worker(app) as address:
        yield address


@pytest.fixture
async def open_socket(worker_address):
    async with AsyncExitStack() as stack:
        yield lambda: stack.enter_async_context(
            connect(f"ws://{worker_address}/events", proxy=None)
        )


@pytest.fixture
def connect_user(open_socket):
    async def connect_user(user):
        websocket = await open_socket()
        await websocket.send(json.dumps({"token": user.token}))
        assert json.loads(await websocket.recv()) == {"type": "ready"}
        return websocket

    return connect_user
