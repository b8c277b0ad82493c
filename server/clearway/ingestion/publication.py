from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.ingestion.changes import ZoneChanges
from clearway.ingestion.repository import write_changes
from clearway.live.events import LiveResource, publish_change
from clearway.plans.recheck import RecheckResult, recheck_plans
from clearway.zones.revisions import create_revision


async def publish_zones(
    session: AsyncSession, feed_id: str, changes: ZoneChanges, now: datetime
) -> RecheckResult:
    """Write `changes` as one revision and re-check the plans. Empty `changes` have no effect.

    Call it at most once per transaction, to preserve the lock order.
    """
    if changes.is_empty:
        return RecheckResult()
    revision = (await create_revision(session)).number
    await write_changes(session, feed_id, changes, revision, now)
    await publish_change(session, LiveResource.ZONES, to_everyone=True)
    return await recheck_plans(session, revision, now)
