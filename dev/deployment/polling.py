import asyncio
from collections.abc import Awaitable, Callable

POLL_INTERVAL_S = 0.05


async def wait_until(predicate: Callable[[], Awaitable[object]], timeout_s: float = 90) -> None:
    """Raise `TimeoutError` unless `predicate` returns a truthy value within `timeout_s`."""
    async with asyncio.timeout(timeout_s):
        while True:
            if await predicate():
                return
            await asyncio.sleep(POLL_INTERVAL_S)
