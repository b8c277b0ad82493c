"""The zone revision counter and its cursors."""

from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.zones.models import ZoneRevision, ZoneRevisionCounter


async def get_current_revision(session: AsyncSession) -> ZoneRevision:
    result = await session.exec(select(ZoneRevision).join(ZoneRevisionCounter))
    return result.one()


async def find_revision(session: AsyncSession, cursor: str | None) -> ZoneRevision | None:
    """Return None if `cursor` is absent, is malformed or is not in this database's history."""
    if cursor is None:
        return None
    try:
        parsed_cursor = UUID(cursor)
    except ValueError:
        return None
    result = await session.exec(select(ZoneRevision).where(ZoneRevision.cursor == parsed_cursor))
    return result.one_or_none()


async def lock_current_revision(session: AsyncSession) -> int:
    """Wait for a running publication, and block new ones until the transaction ends."""
    result = await session.exec(select(ZoneRevisionCounter.revision).with_for_update(read=True))
    return result.one()


async def create_revision(session: AsyncSession) -> ZoneRevision:
    """Increment the counter, which stays locked until the transaction of `session` ends."""
    # Row share locks bypass a waiting writer, so overlapping submissions would starve it. Table
    # locks are granted in order, and this mode still admits plain reads.
    connection = await session.connection()
    await connection.exec_driver_sql("LOCK TABLE zone_revision_counter IN EXCLUSIVE MODE")
    result = await session.exec(select(ZoneRevisionCounter))
    counter = result.one()
    revision = ZoneRevision(number=counter.revision + 1)
    session.add(revision)
    await session.flush()
    counter.revision = revision.number
    return revision
