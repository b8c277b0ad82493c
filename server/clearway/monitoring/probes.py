"""A worker's checks of its dependencies. Each answers within PROBE_TIMEOUT_S."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from enum import StrEnum

from fastapi import FastAPI

from clearway.checks.cache import AirspaceCache
from clearway.database import Database
from clearway.gateways.clock import Clock
from clearway.migrations.runner import get_current_revision, get_expected_revision
from clearway.monitoring.database_metrics import DatabaseMetrics, read_database_metrics
from clearway.monitoring.shared_call import SharedCall

PROBE_TIMEOUT_S = 2


class Readiness(StrEnum):
    READY = "ready"
    DATABASE_UNAVAILABLE = "databaseUnavailable"
    SCHEMA_MISMATCH = "schemaMismatch"
    LOADING_ZONES = "loadingZones"


class Probes:
    def __init__(self, database: Database, airspace_cache: AirspaceCache, clock: Clock) -> None:
        self._database = database
        self._airspace_cache = airspace_cache
        self._schema_call = SharedCall("schema", self._is_schema_current)
        self._metrics_call = SharedCall(
            "metrics", lambda: read_database_metrics(database, clock.now())
        )

    @asynccontextmanager
    async def run_tasks(self) -> AsyncIterator[None]:
        """The exit cancels the probes in progress."""
        try:
            yield
        finally:
            await self._schema_call.cancel_task()
            await self._metrics_call.cancel_task()

    async def check_readiness(self) -> Readiness:
        is_schema_current = await self._schema_call.get_result(PROBE_TIMEOUT_S)
        if is_schema_current is None:
            return Readiness.DATABASE_UNAVAILABLE
        if not is_schema_current:
            return Readiness.SCHEMA_MISMATCH
        # Only the first index counts: a rebuild would make every worker unready at the same time.
        return Readiness.READY if self._airspace_cache.has_snapshot() else Readiness.LOADING_ZONES

    async def get_database_metrics(self) -> DatabaseMetrics:
        return DatabaseMetrics(await self._metrics_call.get_result(PROBE_TIMEOUT_S))

    async def _is_schema_current(self) -> bool:
        async with self._database.create_reserved_session() as session:
            connection = await session.connection()
            current_revision = await connection.run_sync(get_current_revision)
        return current_revision == get_expected_revision()


def get_probes(app: FastAPI) -> Probes:
    probes: Probes = app.state.probes
    return probes
