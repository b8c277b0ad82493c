import asyncio
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from clearway.checks.airspace import Airspace
from clearway.database import Database
from clearway.geojson import MultiPolygon
from clearway.zones.freshness import Freshness, get_freshness
from clearway.zones.revisions import get_current_revision
from clearway.zones.service import list_zones

MAX_SNAPSHOT_AGE = timedelta(seconds=1)


@dataclass(frozen=True)
class AirspaceSnapshot:
    airspace: Airspace
    cursor: UUID
    freshness: Freshness
    read_at: datetime


class AirspaceCache:
    """A worker's `Airspace`, compared with the database at most once per MAX_SNAPSHOT_AGE."""

    def __init__(self, database: Database, coverage: MultiPolygon) -> None:
        self._database = database
        self._coverage = coverage
        self._lock = asyncio.Lock()
        self._snapshot: AirspaceSnapshot | None = None

    async def get_snapshot(self, now: datetime) -> AirspaceSnapshot:
        async with self._lock:
            # The absolute value also expires the snapshot when the clock is set back.
            if self._snapshot is None or abs(now - self._snapshot.read_at) >= MAX_SNAPSHOT_AGE:
                self._snapshot = await self._read_snapshot(now)
            return self._snapshot

    async def _read_snapshot(self, now: datetime) -> AirspaceSnapshot:
        async with self._database.create_snapshot_session() as session:
            cursor = (await get_current_revision(session)).cursor
            freshness = await get_freshness(session, now)
            has_zone_data = freshness.data_as_of is not None
            airspace = self._find_cached_airspace(cursor, has_zone_data)
            if airspace is None:
                zones = await list_zones(session)
                airspace = await asyncio.to_thread(Airspace, zones, self._coverage, has_zone_data)
        return AirspaceSnapshot(airspace, cursor, freshness, read_at=now)

    def _find_cached_airspace(self, cursor: UUID, has_zone_data: bool) -> Airspace | None:
        if self._snapshot is None or self._snapshot.cursor != cursor:
            return None
        airspace = self._snapshot.airspace
        return airspace if airspace.has_zone_data == has_zone_data else None
