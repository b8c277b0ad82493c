import asyncio
from dataclasses import dataclass
from datetime import datetime, timedelta

from clearway.checks.airspace import Airspace
from clearway.geojson import MultiPolygon
from clearway.zones.cache import ZoneCache
from clearway.zones.freshness import Freshness

MAX_SNAPSHOT_AGE = timedelta(seconds=1)


@dataclass(frozen=True)
class AirspaceSnapshot:
    airspace: Airspace
    cursor: str
    freshness: Freshness
    read_at: datetime


class AirspaceCache:
    """A worker's `Airspace`, compared with the database at most once per MAX_SNAPSHOT_AGE."""

    def __init__(self, zone_cache: ZoneCache, coverage: MultiPolygon) -> None:
        self._zone_cache = zone_cache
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
        delta = await self._zone_cache.get_reset_delta(now)
        has_zone_data = delta.data_as_of is not None
        airspace = self._find_cached_airspace(delta.cursor, has_zone_data)
        if airspace is None:
            airspace = await asyncio.to_thread(Airspace, delta.zones, self._coverage, has_zone_data)
        freshness = Freshness(delta.data_as_of, delta.feed_defect)
        return AirspaceSnapshot(airspace, delta.cursor, freshness, read_at=now)

    def _find_cached_airspace(self, cursor: str, has_zone_data: bool) -> Airspace | None:
        if self._snapshot is None or self._snapshot.cursor != cursor:
            return None
        airspace = self._snapshot.airspace
        return airspace if airspace.has_zone_data == has_zone_data else None
