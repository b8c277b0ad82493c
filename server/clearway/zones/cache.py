"""A worker's in-memory copies of the zones. Every call returns the current revision."""

import asyncio
from collections import OrderedDict
from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.database import Database
from clearway.zones.compression import CompressedDelta
from clearway.zones.freshness import Freshness, get_freshness
from clearway.zones.revisions import find_revision, get_current_revision
from clearway.zones.schemas import Zone, ZoneDelta
from clearway.zones.service import get_delta

MAX_CACHED_DELTA_COUNT = 16


class ZoneCache:
    """The decoded zones. Deltas update them, because decoding a national feed takes seconds."""

    def __init__(self, database: Database) -> None:
        self._database = database
        self._lock = asyncio.Lock()
        self._cursor: str | None = None
        self._zones_by_id: dict[UUID, Zone] = {}

    async def get_reset_delta(self, now: datetime) -> ZoneDelta:
        """Return every zone, with the current cursor and freshness."""
        async with self._database.create_reserved_session() as session:
            # Connect before locking: the lock's waiters can hold every pooled connection.
            await session.connection()
            return await self.read_reset_delta(session, now)

    async def read_reset_delta(self, session: AsyncSession, now: datetime) -> ZoneDelta:
        """`session` must be a snapshot session or hold the revision lock."""
        async with self._lock:
            base_revision = await find_revision(session, self._cursor)
            delta = await get_delta(session, base_revision=base_revision, now=now)
            self._apply_delta(delta)
            zones = list(self._zones_by_id.values())
        return delta.model_copy(update={"reset": True, "zones": zones, "removed_ids": []})

    def _apply_delta(self, delta: ZoneDelta) -> None:
        if delta.reset:
            self._zones_by_id.clear()
        for zone_id in delta.removed_ids:
            self._zones_by_id.pop(zone_id, None)
        self._zones_by_id.update((zone.id, zone) for zone in delta.zones)
        self._cursor = delta.cursor


class ResetResponseCache:
    """The response with every zone, serialized once per revision."""

    def __init__(self, zone_cache: ZoneCache) -> None:
        self._zone_cache = zone_cache
        self._lock = asyncio.Lock()
        self._compressed_delta: CompressedDelta | None = None

    async def get_compressed_body(self, now: datetime) -> bytes:
        async with self._lock:
            delta = await self._zone_cache.get_reset_delta(now)
            if self._compressed_delta is None or self._compressed_delta.cursor != delta.cursor:
                self._compressed_delta = await asyncio.to_thread(CompressedDelta, delta)
            return self._compressed_delta.get_body(Freshness(delta.data_as_of, delta.feed_defect))


class DeltaResponseCache:
    """The latest non-empty deltas. After a revision, most phones request the same one at once."""

    def __init__(self, database: Database) -> None:
        self._database = database
        self._lock = asyncio.Lock()
        self._deltas_by_since: OrderedDict[str, CompressedDelta] = OrderedDict()

    async def get_compressed_body(self, since: str, now: datetime) -> bytes:
        async with self._lock, self._database.create_reserved_session() as session:
            cursor = str((await get_current_revision(session)).cursor)
            compressed_delta = self._deltas_by_since.pop(since, None)
            if compressed_delta is None or compressed_delta.cursor != cursor:
                base_revision = await find_revision(session, since)
                delta = await get_delta(session, base_revision=base_revision, now=now)
                compressed_delta = await asyncio.to_thread(CompressedDelta, delta)
            self._deltas_by_since[since] = compressed_delta
            if len(self._deltas_by_since) > MAX_CACHED_DELTA_COUNT:
                self._deltas_by_since.popitem(last=False)
            return compressed_delta.get_body(await get_freshness(session, now))
