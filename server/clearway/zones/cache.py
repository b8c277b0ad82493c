"""A worker's in-memory copies of the zones. Every call returns the current revision."""

import asyncio
import gzip
from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.database import Database
from clearway.zones.enums import FeedDefect
from clearway.zones.revisions import find_revision
from clearway.zones.schemas import Zone, ZoneDelta
from clearway.zones.service import get_delta

GZIP_LEVEL = 6


class ZoneCache:
    """The decoded zones. Deltas update them, because decoding a national feed takes seconds."""

    def __init__(self, database: Database) -> None:
        self._database = database
        self._lock = asyncio.Lock()
        self._cursor: str | None = None
        self._zones_by_id: dict[UUID, Zone] = {}

    async def get_reset_delta(self, now: datetime) -> ZoneDelta:
        """Return every zone, with the current cursor and freshness."""
        async with self._database.create_snapshot_session() as session:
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
    """The gzipped JSON of every zone, rebuilt when the revision or the freshness changes."""

    def __init__(self, zone_cache: ZoneCache) -> None:
        self._zone_cache = zone_cache
        self._lock = asyncio.Lock()
        self._cache_key: tuple[str, datetime | None, FeedDefect | None] | None = None
        self._compressed_body = b""

    async def get_compressed_body(self, now: datetime) -> bytes:
        async with self._lock:
            delta = await self._zone_cache.get_reset_delta(now)
            cache_key = (delta.cursor, delta.data_as_of, delta.feed_defect)
            if cache_key != self._cache_key:
                self._compressed_body = await asyncio.to_thread(_compress_delta, delta)
                self._cache_key = cache_key
            return self._compressed_body


def _compress_delta(delta: ZoneDelta) -> bytes:
    return gzip.compress(delta.model_dump_json().encode(), GZIP_LEVEL)
