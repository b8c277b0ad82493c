import asyncio
import gzip
from datetime import datetime
from uuid import UUID

from clearway.database import Database
from clearway.zones.freshness import Freshness, get_freshness
from clearway.zones.revisions import get_current_revision
from clearway.zones.schemas import ZoneDelta
from clearway.zones.service import get_reset_delta

GZIP_LEVEL = 6


class ResetResponseCache:
    """A worker's gzipped JSON of all zones, rebuilt when the revision or the freshness changes."""

    def __init__(self, database: Database) -> None:
        self._database = database
        self._lock = asyncio.Lock()
        self._cache_key: tuple[UUID, Freshness] | None = None
        self._compressed_body = b""

    async def get_compressed_body(self, now: datetime) -> bytes:
        async with self._lock, self._database.create_snapshot_session() as session:
            revision = await get_current_revision(session)
            cache_key = (revision.cursor, await get_freshness(session, now))
            if cache_key != self._cache_key:
                delta = await get_reset_delta(session, now)
                self._compressed_body = await asyncio.to_thread(_compress_delta, delta)
                self._cache_key = cache_key
            return self._compressed_body


def _compress_delta(delta: ZoneDelta) -> bytes:
    return gzip.compress(delta.model_dump_json().encode(), GZIP_LEVEL)
