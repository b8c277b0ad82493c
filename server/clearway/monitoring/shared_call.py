import asyncio
from collections.abc import Awaitable, Callable
from typing import Generic, TypeVar

from clearway.logs import logger
from clearway.logs.exceptions import describe_exception

ResultT = TypeVar("ResultT")


class SharedCall(Generic[ResultT]):
    """Runs `action` in at most one task, which concurrent callers share.

    A caller's timeout does not cancel the task, because cancelling a query waits for PostgreSQL.
    """

    def __init__(self, name: str, action: Callable[[], Awaitable[ResultT]]) -> None:
        self._name = name
        self._action = action
        self._task: asyncio.Task[ResultT | None] | None = None

    async def get_result(self, timeout_s: float) -> ResultT | None:
        """Return None if `action` raises or exceeds `timeout_s`."""
        if self._task is None or self._task.done():
            self._task = asyncio.create_task(self._run_action())
        task = self._task
        await asyncio.wait([task], timeout=timeout_s)
        return task.result() if task.done() else None

    async def cancel_task(self) -> None:
        if self._task is not None:
            self._task.cancel()
            await asyncio.wait([self._task])

    async def _run_action(self) -> ResultT | None:
        try:
            return await self._action()
        except Exception as error:
            logger.warning("probe_failed", probe=self._name, reason=describe_exception(error))
            return None
