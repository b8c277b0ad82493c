"""The database, directory and environment variables that a production server needs."""

from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

from clearway.context import AppContext, create_context
from clearway.database import COMMAND_TIMEOUT_S
from clearway.gateways import create_gateways
from clearway.gateways.clock import SystemClock
from clearway.migrations.runner import run_migrations
from clearway.settings import Settings
from dev.deployment.ports import find_free_port
from dev.server.database import (
    create_database_if_missing,
    drop_database,
    get_database_url,
    replace_database_name,
)
from dev.server.environment import create_environment
from dev.server.sample_country.writer import write_sample_country


class DeploymentSettings(Settings, extra="ignore"):
    """Accepts the variables that only libraries read, such as FORWARDED_ALLOW_IPS."""


@dataclass(frozen=True)
class Deployment:
    directory: Path
    environment: Mapping[str, str]
    # Lets the calling process seed and inspect the deployment's database.
    context: AppContext


@asynccontextmanager
async def create_deployment(**variables: str) -> AsyncIterator[Deployment]:
    """Yield a migrated, empty deployment of the sample country.

    `variables` override the default environment. `DATABASE_URL` selects only the PostgreSQL
    server: the database on it is always new, and is dropped at exit.
    """
    server_url = variables.get("DATABASE_URL") or get_database_url()
    database_url = replace_database_name(server_url, f"clearway_temporary_{uuid4().hex}")
    create_database_if_missing(database_url)
    try:
        run_migrations(database_url)
        with TemporaryDirectory(prefix="clearway-") as directory_name:
            directory = Path(directory_name)
            environment = _create_defaults(directory) | variables | {"DATABASE_URL": database_url}
            # Bulk seeding can exceed a worker's statement timeout.
            settings = DeploymentSettings.model_validate(
                {**environment, "CLEARWAY_DATABASE_TIMEOUT_S": COMMAND_TIMEOUT_S}
            )
            context = create_context(settings, create_gateways(settings, SystemClock()))
            try:
                yield Deployment(directory, environment, context)
            finally:
                await context.database.close_connections()
    finally:
        drop_database(database_url)


def _create_defaults(directory: Path) -> dict[str, str]:
    config_path = write_sample_country(directory / "sample-country", SystemClock().now())
    environment = create_environment(directory, smtp_port=find_free_port())
    return environment | {"CLEARWAY_COUNTRY_CONFIG": str(config_path)}
