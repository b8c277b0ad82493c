import asyncio
import os
import subprocess

from dev.deployment.server_process import SERVER_PYTHON_PATH
from dev.server.database import create_database_if_missing, drop_database


async def run_cli(deployment, *arguments, expected_status=0):
    command = [SERVER_PYTHON_PATH, "-m", "clearway", *arguments]
    environment = {**os.environ, **deployment.environment}
    result = await asyncio.to_thread(
        subprocess.run, command, env=environment, capture_output=True, text=True
    )
    assert result.returncode == expected_status, result.stderr
    return result


def recreate_database(deployment):
    drop_database(deployment.environment["DATABASE_URL"])
    create_database_if_missing(deployment.environment["DATABASE_URL"])
