"""The metrics that each worker records, and their sum over the workers of one server."""

import os
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from tempfile import TemporaryDirectory

from prometheus_client import CollectorRegistry, Counter, Gauge, Histogram, generate_latest
from prometheus_client.multiprocess import MultiProcessCollector, mark_process_dead

DIRECTORY_VARIABLE = "PROMETHEUS_MULTIPROC_DIR"

WORKER_REGISTRY = CollectorRegistry()
REQUEST_DURATION = Histogram(
    "clearway_http_request_duration_seconds",
    "Time from a request's headers to the end of its response.",
    ["method", "route", "status"],
    buckets=(0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10),
    registry=WORKER_REGISTRY,
)
OPEN_SOCKETS = Gauge(
    "clearway_open_sockets",
    "Open WebSocket connections.",
    multiprocess_mode="livesum",
    registry=WORKER_REGISTRY,
)
JOB_FAILURES = Counter(
    "clearway_job_failures",
    "Runs of a periodic job that raised an exception.",
    ["job_name"],
    registry=WORKER_REGISTRY,
)


@contextmanager
def enable_multiprocess_metrics() -> Iterator[None]:
    """Make the workers that start inside this context share an empty metrics directory."""
    with TemporaryDirectory(prefix="clearway-metrics-") as directory:
        os.environ[DIRECTORY_VARIABLE] = directory
        yield


def register_worker() -> None:
    """Record this worker's process id, and discard the gauges of workers that have exited.

    Uvicorn has no hook for a worker's exit, so its replacement does the cleanup.
    """
    if DIRECTORY_VARIABLE not in os.environ:
        return
    directory = Path(os.environ[DIRECTORY_VARIABLE])
    for pid_path in directory.glob("*.pid"):
        try:
            os.kill(int(pid_path.stem), 0)
        except (ProcessLookupError, PermissionError):
            # Two replacements can remove the same files.
            with suppress(FileNotFoundError):
                mark_process_dead(pid_path.stem)  # type: ignore[no-untyped-call]
                pid_path.unlink()
    (directory / f"{os.getpid()}.pid").touch()


def render_worker_metrics() -> bytes:
    if DIRECTORY_VARIABLE not in os.environ:
        return generate_latest(WORKER_REGISTRY)
    registry = CollectorRegistry()
    MultiProcessCollector(registry)  # type: ignore[no-untyped-call]
    return generate_latest(registry)
