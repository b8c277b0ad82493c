"""A worker's LISTEN connection."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager

from clearway.context import AppContext
from clearway.database.broadcasts import BROADCAST_CHANNEL
from clearway.database.connection import open_connection
from clearway.live.dispatch import dispatch_broadcast
from clearway.live.hub import LiveHub
from clearway.live.schemas import CloseCode
from clearway.logs import logger

RECONNECT_DELAY_S = 1
HEARTBEAT_INTERVAL_S = 5


@asynccontextmanager
async def run_listener(context: AppContext, hub: LiveHub) -> AsyncIterator[None]:
    task = asyncio.create_task(_maintain_connection(context, hub))
    try:
        yield
    finally:
        task.cancel()
        await asyncio.wait([task])


async def _maintain_connection(context: AppContext, hub: LiveHub) -> None:
    while True:
        try:
            await _receive_broadcasts(context, hub)
        except Exception:
            logger.exception("listener_failed")
        # PostgreSQL does not replay missed broadcasts. Each client refetches when it reconnects.
        hub.listening.clear()
        hub.close_all_sockets(CloseCode.TRY_AGAIN_LATER)
        await asyncio.sleep(RECONNECT_DELAY_S)


async def _receive_broadcasts(context: AppContext, hub: LiveHub) -> None:
    connection = await open_connection(context.settings.database_url, HEARTBEAT_INTERVAL_S)
    async with connection:
        await connection.set_autocommit(True)
        while True:
            # A repeated LISTEN has no effect, but fails if the server has stopped responding.
            await connection.execute(f"LISTEN {BROADCAST_CHANNEL}")
            hub.listening.set()
            async with aclosing(connection.notifies(timeout=HEARTBEAT_INTERVAL_S)) as broadcasts:
                async for broadcast in broadcasts:
                    await dispatch_broadcast(context.database, hub, broadcast.payload)
