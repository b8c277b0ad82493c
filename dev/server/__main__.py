"""The development server. Run it from the repository root with `python -m dev.server`."""

import os
import sys
from pathlib import Path
from typing import Annotated

import typer
import uvicorn

from clearway.errors import StartupError
from clearway.gateways.clock import SystemClock
from clearway.migrations.runner import run_migrations
from clearway.settings import Settings, load_settings
from dev.server.app import allow_loopback_origins, create_dev_app
from dev.server.clock import AdjustableClock
from dev.server.database import (
    create_database_if_missing,
    drop_database,
    get_database_url,
    replace_database_name,
)
from dev.server.environment import create_environment
from dev.server.logs import configure_console_logging
from dev.server.sample_country.writer import write_sample_country

# dev/mail-catcher/ports.ts applies the same offset.
SMTP_PORT_OFFSET = 25

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@cli.command()
def serve_api(
    host: str = "127.0.0.1",
    port: int = 8000,
    data_directory: Path = Path("dev/.data"),
    fresh_database: Annotated[
        str | None,
        typer.Option(help="Drop, create and use this database on the server of DATABASE_URL."),
    ] = None,
) -> None:
    """Prepare the database and the country, then serve the API with the /dev routes."""
    clock = AdjustableClock(SystemClock())
    database_url = get_database_url()
    if fresh_database:
        database_url = replace_database_name(database_url, fresh_database)
        drop_database(database_url)
    create_database_if_missing(database_url)
    run_migrations(database_url)

    # The settings are read from the environment, as in production.
    os.environ["DATABASE_URL"] = database_url
    os.environ.update(create_environment(data_directory, smtp_port=port + SMTP_PORT_OFFSET))
    if not os.environ.get("CLEARWAY_COUNTRY_CONFIG"):
        config_path = write_sample_country(data_directory / "sample-country", clock.now())
        os.environ["CLEARWAY_COUNTRY_CONFIG"] = str(config_path)

    app = create_dev_app(load_settings(Settings), clock)
    uvicorn.run(allow_loopback_origins(app), host=host, port=port, log_level="warning")


def main() -> None:
    configure_console_logging()
    try:
        cli()
    except StartupError as error:
        sys.exit(str(error))


if __name__ == "__main__":
    main()
