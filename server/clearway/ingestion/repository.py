"""Queries on one feed's zones. The caller holds the feed's lock and commits."""

import asyncio
from collections.abc import Sequence
from datetime import datetime
from uuid import uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import defer
from sqlmodel import col, not_, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.database.bulk_writes import ColumnValues, build_source_table
from clearway.feeds.results import ParsedZone
from clearway.ingestion.changes import ZoneChanges
from clearway.zones.enums import Restriction
from clearway.zones.models import ZoneRow

# Keeps each statement far below its timeout, whatever the size of the feed.
BATCH_ZONE_COUNT = 250


async def list_zone_rows(session: AsyncSession, feed_id: str) -> Sequence[ZoneRow]:
    """Return the feed's current zones without their `content_json`."""
    result = await session.exec(
        select(ZoneRow)
        .where(ZoneRow.feed_id == feed_id, not_(col(ZoneRow.is_removed)))
        .options(defer(ZoneRow.content_json, raiseload=True))  # type: ignore[arg-type]
        .execution_options(populate_existing=True)
    )
    return result.all()


async def write_changes(
    session: AsyncSession, feed_id: str, changes: ZoneChanges, revision: int, now: datetime
) -> None:
    async def upsert_zones(zones: list[ParsedZone], preserved_columns: set[str]) -> None:
        for index in range(0, len(zones), BATCH_ZONE_COUNT):
            batch = zones[index : index + BATCH_ZONE_COUNT]
            rows = await asyncio.to_thread(_encode_zones, batch, feed_id, revision, now)
            await _upsert_rows(session, rows, preserved_columns)

    await upsert_zones(changes.changed_zones, preserved_columns={"id"})
    await upsert_zones(changes.refreshed_zones, preserved_columns={"id", "updated_at"})
    await session.exec(
        update(ZoneRow)
        .where(col(ZoneRow.feed_id) == feed_id, col(ZoneRow.key).in_(changes.removed_keys))
        .values(is_removed=True, revision=revision, updated_at=now)
    )


def _encode_zones(
    zones: list[ParsedZone], feed_id: str, revision: int, now: datetime
) -> list[ColumnValues]:
    return [
        {
            "id": uuid4(),
            "feed_id": feed_id,
            "key": zone.key,
            "revision": revision,
            "is_removed": False,
            "content_json": zone.content.model_dump_json(),
            "content_hash": zone.content_hash,
            "updated_at": now,
            "intervals_expanded_at": now,
            "source_id": zone.content.source_id,
            "is_restricting": zone.content.restriction is not Restriction.INFO,
            "valid_to": zone.content.valid_to,
        }
        for zone in zones
    ]


async def _upsert_rows(
    session: AsyncSession, rows: list[ColumnValues], preserved_columns: set[str]
) -> None:
    statement = insert(ZoneRow).from_select(
        list(rows[0]), build_source_table(ZoneRow, rows).select()
    )
    new_values = {
        column.name: column for column in statement.excluded if column.name not in preserved_columns
    }
    await session.exec(
        statement.on_conflict_do_update(index_elements=["feed_id", "key"], set_=new_values)
    )
