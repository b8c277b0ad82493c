"""The time limits of a graceful shutdown."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, asynccontextmanager

from clearway.logs import logger

REQUEST_SHUTDOWN_TIMEOUT_S = 15
COMPONENT_SHUTDOWN_TIMEOUT_S = 10


@asynccontextmanager
async def limit_shutdown_time(
    component_name: str, component: AbstractAsyncContextManager[object]
) -> AsyncIterator[None]:
    """Enter `component`, and cancel its exit after COMPONENT_SHUTDOWN_TIMEOUT_S."""
    try:
        async with asyncio.timeout(None) as timeout, component:
            yield
            timeout.reschedule(asyncio.get_running_loop().time() + COMPONENT_SHUTDOWN_TIMEOUT_S)
    except TimeoutError:
        logger.warning("shutdown_timed_out", component=component_name)
