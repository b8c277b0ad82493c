"""Runs CPU-bound work in a process, because a thread would compete with requests for the GIL.

`ProcessPoolExecutor` cannot kill its process before Python 3.14, and the interpreter's exit waits
for it.
"""

import asyncio
import gc
import multiprocessing
import signal
from collections.abc import Callable
from contextlib import suppress
from multiprocessing.connection import Connection
from typing import TypeVar

ResultT = TypeVar("ResultT")


async def run_in_child_process(function: Callable[[], ResultT]) -> ResultT:
    """`function` and its result must be picklable. A cancellation kills the process."""
    # A fork would inherit the worker's sockets and any lock that another thread holds.
    context = multiprocessing.get_context("spawn")
    connection, child_connection = context.Pipe()
    process = context.Process(target=_serve_call, args=[child_connection])
    with child_connection:
        process.start()
    try:
        return await asyncio.to_thread(_request_call, connection, function)
    finally:
        process.kill()
        await asyncio.to_thread(process.join)


def _request_call(connection: Connection, function: Callable[[], ResultT]) -> ResultT:
    with connection:
        connection.send(function)
        outcome: ResultT | Exception = connection.recv()
    if isinstance(outcome, Exception):
        raise outcome
    return outcome


def _serve_call(connection: Connection) -> None:
    # A terminal interrupts the whole process group, and the worker handles the shutdown.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    # The process is too short-lived to need cycle collection, which takes a sixth of a parse.
    gc.disable()
    # The connection is lost when the worker is killed.
    with suppress(EOFError, OSError):
        function = connection.recv()
        try:
            outcome = function()
        except Exception as error:
            outcome = error
        connection.send(outcome)
