"""A worker's LISTEN connection."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager

from psycopg import AsyncConnection

from clearway.broadcasts import BROADCAST_CHANNEL
from clearway.context import AppContext
from clearway.database import CONNECT_TIMEOUT_S
from clearway.live.dispatch import dispatch_broadcast
from clearway.live.schemas import CloseCode
from clearway.logs import logger

RECONNECT_DELAY_S = 1


@asynccontextmanager
async def run_listener(context: AppContext) -> AsyncIterator[None]:
    task = asyncio.create_task(_maintain_connection(context))
    try:
        yield
    finally:
        task.cancel()
        await asyncio.wait([task])


async def _maintain_connection(context: AppContext) -> None:
    while True:
        try:
            await _receive_broadcasts(context)
        except Exception:
            logger.exception("listener_failed")
        # PostgreSQL does not replay missed broadcasts. Each client refetches when it reconnects.
        context.live_hub.listening.clear()
        context.live_hub.close_all_sockets(CloseCode.TRY_AGAIN_LATER)
        await asyncio.sleep(RECONNECT_DELAY_S)


async def _receive_broadcasts(context: AppContext) -> None:
    hub = context.live_hub
    # The connection only reads, so without keepalives it would never detect a dead peer.
    connection = await AsyncConnection.connect(
        context.settings.database_url,
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_S,
        keepalives_idle=10,
        keepalives_interval=5,
        keepalives_count=3,
    )
    async with connection, aclosing(connection.notifies()) as broadcasts:
        await connection.execute(f"LISTEN {BROADCAST_CHANNEL}")
        hub.listening.set()
        async for broadcast in broadcasts:
            if hub.has_subscriptions():
                now = context.gateways.clock.now()
                async with context.database.create_session() as session:
                    await dispatch_broadcast(session, hub, broadcast.payload, now)
