import asyncio
import json
from contextlib import asynccontextmanager, suppress

from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from dev.deployment.ports import LOOPBACK_HOST

EVENT_TIMEOUT_S = 90


@asynccontextmanager
async def open_socket(server, token):
    """Reconnect until the server sends `ready`, as the app does."""
    url = f"ws://{LOOPBACK_HOST}:{server.port}/events"
    async with asyncio.timeout(EVENT_TIMEOUT_S):
        while True:
            websocket = await connect(url, proxy=None, open_timeout=None, max_queue=None)
            with suppress(ConnectionClosed):
                await websocket.send(json.dumps({"token": token}))
                await receive_event(websocket, "ready")
                break
    async with websocket:
        yield websocket


async def receive_event(websocket, event_type):
    async with asyncio.timeout(EVENT_TIMEOUT_S):
        while True:
            event = json.loads(await websocket.recv())
            if event["type"] == event_type:
                return event


async def receive_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), EVENT_TIMEOUT_S)
    return websocket.close_code
