"""Keeps a worker's airspace current, so that no request waits for a revision to be indexed."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from clearway.checks.cache import MAX_SNAPSHOT_AGE
from clearway.context import AppContext
from clearway.logs import logger

REFRESH_INTERVAL = MAX_SNAPSHOT_AGE / 2


@asynccontextmanager
async def run_airspace_refresh(context: AppContext) -> AsyncIterator[None]:
    task = asyncio.create_task(_refresh_periodically(context))
    try:
        yield
    finally:
        task.cancel()
        await asyncio.wait([task])


async def _refresh_periodically(context: AppContext) -> None:
    is_failing = False
    while True:
        await asyncio.sleep(REFRESH_INTERVAL.total_seconds())
        try:
            await context.airspace_cache.refresh_snapshot(context.gateways.clock.now())
        except Exception:
            if not is_failing:
                logger.exception("airspace_refresh_failed")
            is_failing = True
        else:
            is_failing = False
