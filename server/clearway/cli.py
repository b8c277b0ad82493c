"""The `python -m clearway` commands."""

import asyncio
import json
import sys
from pathlib import Path
from typing import Annotated

import typer
import uvicorn

from clearway.app import create_openapi_document
from clearway.country.config import CountryConfig, load_country_config
from clearway.database import Database
from clearway.errors import StartupError
from clearway.gateways.clock import SystemClock
from clearway.ingestion.service import IngestionResult, ingest_feeds
from clearway.logs import configure_logging
from clearway.migrations.runner import require_current_schema, run_migrations
from clearway.settings import DatabaseSettings, Settings, load_settings

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


def main() -> None:
    configure_logging()
    try:
        cli()
    except StartupError as error:
        sys.exit(str(error))


@cli.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=0, max=65535)] = 8000,
    worker_count: Annotated[int, typer.Option("--workers", min=1)] = 1,
) -> None:
    """Serve the HTTP API and run the periodic jobs."""
    # Prerequisites are checked here because a worker would report them as a traceback.
    settings = load_settings(Settings)
    load_country_config(settings.country_config_path)
    require_current_schema(settings.database_url)
    uvicorn.run(
        "clearway.app:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
    )


@cli.command("migrate")
def migrate_database() -> None:
    """Apply the pending database migrations."""
    run_migrations(load_settings(DatabaseSettings).database_url)


@cli.command("ingest-feeds")
def ingest_configured_feeds() -> None:
    """Ingest every feed once. The exit status is 1 if a feed fails."""
    settings = load_settings(Settings)
    country_config = load_country_config(settings.country_config_path)
    require_current_schema(settings.database_url)
    result = asyncio.run(_run_ingestion(Database(settings.database_url), country_config))
    if result.errors_by_feed_id:
        raise typer.Exit(1)


@cli.command("export-openapi")
def export_openapi(
    output_path: Annotated[Path, typer.Argument(metavar="FILE", dir_okay=False)],
) -> None:
    """Write the OpenAPI document. Needs no database and no configuration."""
    output_path.parent.mkdir(parents=True, exist_ok=True)
    output_path.write_text(json.dumps(create_openapi_document(), indent=2) + "\n")


async def _run_ingestion(database: Database, country_config: CountryConfig) -> IngestionResult:
    try:
        return await ingest_feeds(database, country_config, SystemClock())
    finally:
        await database.close_connections()
