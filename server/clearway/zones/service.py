"""Zone queries. Each takes a snapshot session, so that its zones and its cursor agree."""

import asyncio
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import col, not_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.zones.freshness import get_freshness
from clearway.zones.models import ZoneRow
from clearway.zones.revisions import find_revision, get_current_revision
from clearway.zones.schemas import Zone, ZoneContent, ZoneDelta


async def list_zones(session: AsyncSession, *, after_revision: int = 0) -> list[Zone]:
    result = await session.exec(
        select(ZoneRow)
        .where(ZoneRow.revision > after_revision, not_(col(ZoneRow.is_removed)))
        .order_by(ZoneRow.feed_id, ZoneRow.key)
    )
    return await asyncio.to_thread(_decode_zones, result.all())


async def find_delta(session: AsyncSession, *, since: str, now: datetime) -> ZoneDelta | None:
    """Return the changes after the cursor `since`, or None if that cursor is unknown."""
    base_revision = await find_revision(session, since)
    if base_revision is None:
        return None
    zones = await list_zones(session, after_revision=base_revision.number)
    removed_ids = await _list_removed_ids(session, after_revision=base_revision.number)
    return await _create_delta(session, zones, removed_ids, reset=False, now=now)


async def get_reset_delta(session: AsyncSession, now: datetime) -> ZoneDelta:
    """Return every zone, as a delta that replaces the client's cache."""
    return await _create_delta(session, await list_zones(session), [], reset=True, now=now)


async def _create_delta(
    session: AsyncSession, zones: list[Zone], removed_ids: list[UUID], *, reset: bool, now: datetime
) -> ZoneDelta:
    revision = await get_current_revision(session)
    freshness = await get_freshness(session, now)
    return ZoneDelta(
        cursor=str(revision.cursor),
        reset=reset,
        zones=zones,
        removed_ids=removed_ids,
        data_as_of=freshness.data_as_of,
        has_expired_feed=freshness.has_expired_feed,
    )


async def _list_removed_ids(session: AsyncSession, *, after_revision: int) -> list[UUID]:
    result = await session.exec(
        select(ZoneRow.id).where(ZoneRow.revision > after_revision, ZoneRow.is_removed)
    )
    return list(result)


def _decode_zones(rows: Sequence[ZoneRow]) -> list[Zone]:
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
