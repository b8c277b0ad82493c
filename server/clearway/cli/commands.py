"""The `python -m clearway` commands."""

import asyncio
import json
import sys
from collections.abc import Awaitable, Callable
from contextlib import nullcontext
from functools import partial
from pathlib import Path
from subprocess import CalledProcessError
from typing import Annotated

import typer
import uvicorn
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.app import create_openapi_document
from clearway.auth.users import grant_approver, revoke_approver
from clearway.background.shutdown import REQUEST_SHUTDOWN_TIMEOUT_S
from clearway.cli.backup import create_backup, restore_backup
from clearway.cli.feed_validation import format_report, parse_document, select_feed
from clearway.country.config import CountryConfig, load_country_config
from clearway.database import Database
from clearway.errors import DomainError, StartupError
from clearway.feeds.errors import FeedError
from clearway.fields import normalize_email
from clearway.gateways.clock import SystemClock
from clearway.ingestion.service import IngestionResult, ingest_feeds
from clearway.ingestion.sources import read_file
from clearway.live.router import MAX_SOCKET_MESSAGE_SIZE_BYTES
from clearway.logs import configure_logging, logger
from clearway.migrations.runner import require_current_schema, run_migrations
from clearway.monitoring.metrics import enable_multiprocess_metrics
from clearway.settings import DatabaseSettings, Settings, load_settings

# Uvicorn's default of 5 s kills a worker that is still importing modules on a busy host.
WORKER_HEALTH_CHECK_TIMEOUT_S = 30

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)

EmailArgument = Annotated[str, typer.Argument(metavar="EMAIL", parser=normalize_email)]


def main() -> None:
    configure_logging()
    try:
        cli()
    except (StartupError, DomainError) as error:
        sys.exit(str(error))


@cli.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=0, max=65535)] = 8000,
    worker_count: Annotated[int, typer.Option("--workers", min=1)] = 1,
) -> None:
    """Serve the HTTP API and run the periodic jobs."""
    # Prerequisites are checked here because a worker would report them as a traceback.
    try:
        settings = load_settings(Settings)
        load_country_config(settings.country_config_path)
        require_current_schema(settings.database_url)
    except StartupError as error:
        logger.critical("startup_failed", reason=str(error))
        raise typer.Exit(1) from error
    logger.info("server_starting", host=host, port=port, worker_count=worker_count)
    with enable_multiprocess_metrics() if worker_count > 1 else nullcontext():
        run_uvicorn("clearway.app:create_production_app", host, port, worker_count)


def run_uvicorn(factory_path: str, host: str, port: int, worker_count: int) -> None:
    uvicorn.run(
        factory_path,
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        ws_max_size=MAX_SOCKET_MESSAGE_SIZE_BYTES,
        log_config=None,
        access_log=False,
        timeout_graceful_shutdown=REQUEST_SHUTDOWN_TIMEOUT_S,
        timeout_worker_healthcheck=WORKER_HEALTH_CHECK_TIMEOUT_S,
    )


@cli.command("migrate")
def migrate_database() -> None:
    """Apply the pending database migrations."""
    run_migrations(load_settings(DatabaseSettings).database_url)


@cli.command("create-backup")
def create_backup_directory(
    parent_directory: Annotated[
        Path, typer.Argument(metavar="DIRECTORY", exists=True, file_okay=False)
    ],
) -> None:
    """Back up the database and the uploads into a new subdirectory, and print its path."""
    settings = load_settings(Settings)
    require_current_schema(settings.database_url)
    try:
        backup = create_backup(
            settings.database_url, settings.upload_directory, parent_directory, SystemClock().now()
        )
    except (OSError, CalledProcessError) as error:
        sys.exit(f"The backup failed: {error}")
    typer.echo(backup.directory)
    if backup.missing_file_refs:
        sys.exit(f"CLEARWAY_UPLOAD_DIRECTORY lacks file_refs={backup.missing_file_refs}")


@cli.command("restore-backup")
def restore_backup_directory(
    backup_directory: Annotated[
        Path, typer.Argument(metavar="DIRECTORY", exists=True, file_okay=False, resolve_path=True)
    ],
) -> None:
    """Restore a directory that create-backup wrote into an empty database. Every session ends."""
    settings = load_settings(Settings)
    try:
        restore_backup(settings.database_url, settings.upload_directory, backup_directory)
    except (OSError, CalledProcessError) as error:
        sys.exit(f"The restore failed: {error}")


@cli.command("ingest-feeds")
def ingest_configured_feeds() -> None:
    """Ingest every feed once. The exit status is 1 if a feed fails."""
    settings = load_settings(Settings)
    country_config = load_country_config(settings.country_config_path)
    require_current_schema(settings.database_url)
    result = asyncio.run(_run_ingestion(Database(settings.database_url), country_config))
    if result.errors_by_feed_id:
        raise typer.Exit(1)


@cli.command("validate-feed")
def validate_feed_file(
    path: Annotated[Path, typer.Argument(metavar="FILE", dir_okay=False)],
    feed_format: Annotated[
        str | None,
        typer.Option("--format", metavar="FORMAT", parser=str.lower, help="ed269, ed318 or notam."),
    ] = None,
    feed_id: Annotated[
        str | None, typer.Option("--feed", help="The configured feed whose rules apply.")
    ] = None,
    config_path: Annotated[
        Path | None, typer.Option("--country-config", envvar="CLEARWAY_COUNTRY_CONFIG")
    ] = None,
) -> None:
    """Report on a feed file. The exit status is 1 if it is unusable or has rejected records."""
    country_config = load_country_config(config_path) if config_path else None
    feeds = country_config.feeds if country_config else []
    now = SystemClock().now()
    try:
        content = read_file(path)
        feed = select_feed(feeds, path, content, feed_id=feed_id, feed_format=feed_format)
        parsed_feed = parse_document(content, feed, country_config, now)
    except FeedError as error:
        typer.echo(f"Unusable document: {error}", err=True)
        raise typer.Exit(1) from error
    typer.echo(format_report(feed, parsed_feed, now))
    if parsed_feed.rejected_records:
        raise typer.Exit(1)


@cli.command("grant-approver")
def grant_approver_role(email: EmailArgument) -> None:
    """Make a user an approver. The user is created if they have never signed in."""
    asyncio.run(_run_transaction(partial(grant_approver, email=email, now=SystemClock().now())))
    typer.echo(f"Granted the approver role to {email}.")


@cli.command("revoke-approver")
def revoke_approver_role(email: EmailArgument) -> None:
    """Revoke the approver role, with effect from the user's next request."""
    asyncio.run(_run_transaction(partial(revoke_approver, email=email)))
    typer.echo(f"Revoked the approver role of {email}.")


@cli.command("export-openapi")
def export_openapi(
    output_path: Annotated[Path, typer.Argument(metavar="FILE", dir_okay=False)],
) -> None:
    """Write the OpenAPI document. Needs no database and no configuration."""
    output_path.parent.mkdir(parents=True, exist_ok=True)
    output_path.write_text(json.dumps(create_openapi_document(), indent=2) + "\n")


async def _run_transaction(action: Callable[[AsyncSession], Awaitable[None]]) -> None:
    database_url = load_settings(DatabaseSettings).database_url
    require_current_schema(database_url)
    database = Database(database_url)
    try:
        async with database.create_session() as session:
            await action(session)
            await session.commit()
    finally:
        await database.close_connections()


async def _run_ingestion(database: Database, country_config: CountryConfig) -> IngestionResult:
    try:
        return await ingest_feeds(database, country_config, SystemClock())
    finally:
        await database.close_connections()
