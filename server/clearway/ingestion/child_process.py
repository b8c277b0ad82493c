"""Runs CPU-bound work in a process, because a thread would compete with requests for the GIL."""

import asyncio
import gc
import multiprocessing
import os
import signal
from collections.abc import Callable
from concurrent.futures import ProcessPoolExecutor
from threading import Thread
from typing import TypeVar

ResultT = TypeVar("ResultT")


async def run_in_child_process(function: Callable[[], ResultT]) -> ResultT:
    """`function` and its result must be picklable. The process ends with the call."""
    # A fork would inherit the worker's sockets and any lock that another thread holds.
    executor = ProcessPoolExecutor(1, multiprocessing.get_context("spawn"), _initialize_child)
    try:
        return await asyncio.get_running_loop().run_in_executor(executor, function)
    finally:
        executor.shutdown(wait=False)


def _initialize_child() -> None:
    # A terminal interrupts the whole process group, and the worker handles the shutdown.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    # The process is too short-lived to need cycle collection, which takes a sixth of a parse.
    gc.disable()
    Thread(target=_exit_with_parent, daemon=True).start()


def _exit_with_parent() -> None:
    """The child of a killed worker would otherwise wait for its next task forever."""
    if parent := multiprocessing.parent_process():
        parent.join()
        os._exit(1)
