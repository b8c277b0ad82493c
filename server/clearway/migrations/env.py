"""Alembic's entry point. Import each module that defines tables here."""

from alembic import context
from sqlalchemy import Connection
from sqlmodel import SQLModel

import clearway.accounts.models
import clearway.auth.models
import clearway.clearances.models
import clearway.documents.models
import clearway.drones.models
import clearway.flight_logs.models
import clearway.messages.models
import clearway.notifications.models
import clearway.operators.models
import clearway.pilots.models
import clearway.plans.models
import clearway.reminders.models
import clearway.sites.models
import clearway.temporary_zones.models
import clearway.zones.models  # noqa: F401
from clearway.database import open_blocking_connection
from clearway.settings import DatabaseSettings, load_settings


def run_alembic_command(connection: Connection) -> None:
    context.configure(
        connection=connection, target_metadata=SQLModel.metadata, user_module_prefix="sqlmodel."
    )
    with context.begin_transaction():
        context.run_migrations()


# runner.py passes a connection; the `alembic` command line does not.
if "connection" in context.config.attributes:
    run_alembic_command(context.config.attributes["connection"])
else:
    with open_blocking_connection(load_settings(DatabaseSettings).database_url) as connection:
        run_alembic_command(connection)
