import asyncio
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.checks.airspace import Airspace
from clearway.checks.serialization import CheckSerializer
from clearway.errors import DomainError, ErrorCode
from clearway.geojson import MultiPolygon
from clearway.zones.cache import ZoneCache
from clearway.zones.freshness import Freshness
from clearway.zones.schemas import ZoneDelta

MAX_SNAPSHOT_AGE = timedelta(seconds=1)
# Applies while a refresh is running, because a national feed's revision takes a second to index.
MAX_FALLBACK_SNAPSHOT_AGE = timedelta(seconds=5)


@dataclass(frozen=True)
class AirspaceSnapshot:
    airspace: Airspace
    serializer: CheckSerializer
    freshness: Freshness
    read_at: datetime

    def is_newer_than(self, max_age: timedelta, now: datetime) -> bool:
        # The absolute value also expires the snapshot when the clock is set back.
        return abs(now - self.read_at) < max_age


class AirspaceCache:
    """A worker's `Airspace`, rebuilt when the zone revision changes."""

    def __init__(self, zone_cache: ZoneCache, coverage: MultiPolygon) -> None:
        self._zone_cache = zone_cache
        self._coverage = coverage
        self._snapshot_lock = asyncio.Lock()
        self._snapshot: AirspaceSnapshot | None = None
        self._failed_refresh_count = 0
        self._airspace_lock = asyncio.Lock()
        self._airspace_key: tuple[str, bool] | None = None
        self._airspace = Airspace([], coverage, has_zone_data=False)
        self._serializer = CheckSerializer()

    def has_snapshot(self) -> bool:
        return self._snapshot is not None

    async def get_snapshot(self, now: datetime) -> AirspaceSnapshot:
        """Return a snapshot within MAX_SNAPSHOT_AGE, or MAX_FALLBACK_SNAPSHOT_AGE."""
        max_age = MAX_FALLBACK_SNAPSHOT_AGE if self._snapshot_lock.locked() else MAX_SNAPSHOT_AGE
        if self._snapshot and self._snapshot.is_newer_than(max_age, now):
            return self._snapshot
        return await self.refresh_snapshot(now, max_age)

    async def refresh_snapshot(
        self, now: datetime, max_age: timedelta = timedelta(0)
    ) -> AirspaceSnapshot:
        """Wait for a running refresh, then replace the snapshot if it has reached `max_age`."""
        previous_failure_count = self._failed_refresh_count
        async with self._snapshot_lock:
            # If each waiter retried in turn, the nth would wait for n database timeouts.
            if self._failed_refresh_count != previous_failure_count:
                raise DomainError(ErrorCode.DATABASE_UNAVAILABLE, "the zone refresh failed")
            if self._snapshot is None or not self._snapshot.is_newer_than(max_age, now):
                self._snapshot = await self._create_snapshot(await self._read_zones(now), now)
            return self._snapshot

    async def get_current_snapshot(self, session: AsyncSession, now: datetime) -> AirspaceSnapshot:
        """Return the snapshot of the revision that `session` has locked."""
        delta = await self._zone_cache.read_reset_delta(session, now)
        return await self._create_snapshot(delta, now)

    async def _read_zones(self, now: datetime) -> ZoneDelta:
        try:
            return await self._zone_cache.get_reset_delta(now)
        except Exception:
            self._failed_refresh_count += 1
            raise

    async def _create_snapshot(self, delta: ZoneDelta, now: datetime) -> AirspaceSnapshot:
        has_zone_data = delta.data_as_of is not None
        freshness = Freshness(delta.data_as_of, delta.feed_defect)
        async with self._airspace_lock:
            if self._airspace_key != (delta.cursor, has_zone_data):
                self._airspace = await asyncio.to_thread(
                    Airspace, delta.zones, self._coverage, has_zone_data, self._airspace
                )
                self._serializer = CheckSerializer()
                self._airspace_key = (delta.cursor, has_zone_data)
            return AirspaceSnapshot(self._airspace, self._serializer, freshness, read_at=now)
