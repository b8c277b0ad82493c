"""`python -m clearway serve` as a child process on the loopback interface."""

import asyncio
import os
import signal
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import httpx

from dev.deployment.deployment import Deployment
from dev.deployment.polling import wait_until
from dev.deployment.ports import LOOPBACK_HOST, find_free_port

REQUEST_TIMEOUT_S = 120
# .ci/install-test selects a virtual environment outside the checkout.
SERVER_PYTHON_PATH = os.environ.get("SERVER_PYTHON_PATH", sys.executable)


@dataclass(frozen=True)
class ServerProcess:
    process: asyncio.subprocess.Process
    port: int
    log_path: Path

    @property
    def url(self) -> str:
        return f"http://{LOOPBACK_HOST}:{self.port}"

    def create_client(self, token: str | None = None) -> httpx.AsyncClient:
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        return httpx.AsyncClient(
            base_url=self.url, headers=headers, timeout=REQUEST_TIMEOUT_S, trust_env=False
        )


@asynccontextmanager
async def run_server(
    deployment: Deployment, *, worker_count: int = 1, port: int | None = None
) -> AsyncIterator[ServerProcess]:
    """Yield once a worker answers. The exit kills every process of the server."""
    port = port or find_free_port()
    log_path = deployment.directory / f"server-{port}.log"
    with log_path.open("ab") as log_file:
        process = await asyncio.create_subprocess_exec(
            *[SERVER_PYTHON_PATH, "-m", "clearway", "serve"],
            *["--port", str(port), "--workers", str(worker_count)],
            env={**os.environ, **deployment.environment},
            stdout=log_file,
            stderr=log_file,
            process_group=0,
        )
    server = ServerProcess(process, port, log_path)
    try:
        async with server.create_client() as client:
            await wait_until(lambda: _is_serving(server, client))
        yield server
    finally:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        await process.wait()


async def _is_serving(server: ServerProcess, client: httpx.AsyncClient) -> bool:
    if server.process.returncode is not None:
        raise RuntimeError(
            f"the server exited with status={server.process.returncode}: "
            f"{server.log_path.read_text()}"
        )
    try:
        return (await client.get("/country")).is_success
    except httpx.TransportError:
        return False
