"""A private PostgreSQL cluster, which a test may stop without affecting any other."""

import asyncio
import os
import secrets
import shutil
import subprocess
from contextlib import asynccontextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.deployment.ports import LOOPBACK_HOST, find_free_port

# PostgreSQL refuses to run as root.
SYSTEM_USER = "postgres" if os.geteuid() == 0 else None


class Cluster:
    def __init__(self, directory):
        self.port = find_free_port()
        self._directory = directory
        self._password = secrets.token_hex()
        self.url = f"postgresql://clearway:{self._password}@{LOOPBACK_HOST}:{self.port}/postgres"

    async def initialize_data(self):
        password_path = self._directory / "password"
        password_path.write_text(self._password)
        if SYSTEM_USER:
            shutil.chown(self._directory, SYSTEM_USER)
            shutil.chown(password_path, SYSTEM_USER)
        await self._run_program(
            "initdb",
            *["--username=clearway", "--auth=scram-sha-256", f"--pwfile={password_path}"],
            *["--encoding=UTF8", "--no-locale", "--no-sync"],
        )

    async def start_server(self):
        # The operating system survives the stop, so recovery does not depend on fsync (-F).
        options = f"-h {LOOPBACK_HOST} -p {self.port} -k '' -F"
        await self._run_program("pg_ctl", "start", "--log=server.log", f"--options={options}")

    async def stop_server(self):
        """Stop without a checkpoint, so the next start runs crash recovery."""
        if (self._directory / "data" / "postmaster.pid").exists():
            await self._run_program("pg_ctl", "stop", "--mode=immediate")

    async def _run_program(self, name, *arguments):
        await asyncio.to_thread(
            subprocess.run,
            [_find_program(name), f"--pgdata={self._directory / 'data'}", *arguments],
            cwd=self._directory,
            user=SYSTEM_USER,
            check=True,
        )


@asynccontextmanager
async def run_cluster():
    with TemporaryDirectory(prefix="clearway-cluster-") as directory_name:
        cluster = Cluster(Path(directory_name))
        await cluster.initialize_data()
        try:
            await cluster.start_server()
            yield cluster
        finally:
            await cluster.stop_server()


def _find_program(name):
    """Debian keeps the server's programs outside PATH."""
    if path := shutil.which(name):
        return path
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip(), name)
