import asyncio
from collections.abc import Iterable, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, String, any_, literal
from sqlmodel import col, not_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.zones.freshness import get_freshness
from clearway.zones.models import ZoneRevision, ZoneRow
from clearway.zones.revisions import get_current_revision
from clearway.zones.schemas import Zone, ZoneContent, ZoneDelta


async def get_delta(
    session: AsyncSession, *, base_revision: ZoneRevision | None, now: datetime
) -> ZoneDelta:
    """Return the changes after `base_revision`, or every zone if it is None.

    `session` must be a snapshot session or hold the revision lock, so that zones and cursor agree.
    """
    revision = await get_current_revision(session)
    freshness = await get_freshness(session, now)
    zones: list[Zone] = []
    removed_ids: list[UUID] = []
    if base_revision is None:
        zones = await list_zones(session, after_revision=0)
    elif base_revision.number < revision.number:
        zones = await list_zones(session, after_revision=base_revision.number)
        removed_ids = await _list_removed_ids(session, after_revision=base_revision.number)
    return ZoneDelta(
        cursor=str(revision.cursor),
        reset=base_revision is None,
        zones=zones,
        removed_ids=removed_ids,
        data_as_of=freshness.data_as_of,
        feed_defect=freshness.feed_defect,
    )


async def list_zones(session: AsyncSession, *, after_revision: int) -> list[Zone]:
    result = await session.exec(
        select(ZoneRow).where(ZoneRow.revision > after_revision, not_(col(ZoneRow.is_removed)))
    )
    return await asyncio.to_thread(_decode_zones, result.all())


async def list_zones_by_key(session: AsyncSession, feed_id: str, keys: Sequence[str]) -> list[Zone]:
    """Bypass the session's identity map, which would serve this content again after an upsert."""
    connection = await session.connection()
    result = await connection.execute(
        select(ZoneRow).where(
            ZoneRow.feed_id == feed_id,
            col(ZoneRow.key) == any_(literal(keys, ARRAY(String))),
            not_(col(ZoneRow.is_removed)),
        )
    )
    rows = (ZoneRow(**values) for values in result.mappings().all())
    return await asyncio.to_thread(_decode_zones, rows)


async def _list_removed_ids(session: AsyncSession, *, after_revision: int) -> list[UUID]:
    result = await session.exec(
        select(ZoneRow.id).where(ZoneRow.revision > after_revision, ZoneRow.is_removed)
    )
    return list(result)


def _decode_zones(rows: Iterable[ZoneRow]) -> list[Zone]:
    return [_decode_zone(row) for row in rows]


def _decode_zone(row: ZoneRow) -> Zone:
    content = ZoneContent.model_validate_json(row.content_json)
    return Zone(
        **dict(content),
        id=row.id,
        revision=row.revision,
        critical=row.is_restricting or content.ats_coordination or content.heliport_clearance,
        updated_at=row.updated_at,
    )
