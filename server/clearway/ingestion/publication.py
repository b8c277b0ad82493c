from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.ingestion.changes import ZoneChanges
from clearway.ingestion.repository import write_changes
from clearway.live.events import LiveResource, publish_change
from clearway.notifications.service import notify_users
from clearway.notifications.zone_alerts import create_zone_notices
from clearway.plans.recheck import RecheckResult, recheck_plans
from clearway.sites.zone_alerts import find_site_matches, list_site_alerts
from clearway.zones.revisions import create_revision


async def publish_zones(
    session: AsyncSession, feed_id: str, changes: ZoneChanges, now: datetime
) -> RecheckResult:
    """Write `changes` as one revision, re-check the plans and alert the affected users.

    Empty `changes` have no effect. Call it at most once per transaction, to keep the lock order.
    """
    if changes.is_empty:
        return RecheckResult()
    revision = (await create_revision(session)).number
    zone_keys = [zone.key for zone in changes.changed_zones] + changes.removed_keys
    previous_matches = await find_site_matches(session, feed_id, zone_keys, now)
    await write_changes(session, feed_id, changes, revision, now)
    current_matches = await find_site_matches(session, feed_id, zone_keys, now)
    await publish_change(session, LiveResource.ZONES, to_everyone=True)
    result, plan_alerts = await recheck_plans(session, revision, now)
    site_alerts = list_site_alerts(previous_matches, current_matches)
    await notify_users(session, create_zone_notices(plan_alerts + site_alerts), now=now)
    return result
