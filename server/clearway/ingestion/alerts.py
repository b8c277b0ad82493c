"""The conditions of a feed that approvers are told about."""

from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.approvers import list_approver_ids
from clearway.notifications.enums import NotificationKind, NotificationTargetType
from clearway.notifications.service import Notice, notify_users
from clearway.zones.feed_faults import FeedAlert
from clearway.zones.freshness import has_feed_expired, is_outdated
from clearway.zones.models import FeedStatus

TEMPLATES_BY_ALERT = {
    FeedAlert.STALE: "feed_stale",
    FeedAlert.EXPIRED_ZONES: "feed_expired_zones",
    FeedAlert.UNREADABLE_ZONES: "feed_unreadable_zones",
    FeedAlert.HELD_REMOVALS: "feed_held_removals",
}


def list_alerts(status: FeedStatus, now: datetime) -> list[FeedAlert]:
    if status.last_attempt_at is None:
        return []
    conditions = {
        FeedAlert.STALE: is_outdated(status.last_success_at, now),
        FeedAlert.EXPIRED_ZONES: has_feed_expired(status, now),
        FeedAlert.UNREADABLE_ZONES: status.has_unreadable_zones,
        FeedAlert.HELD_REMOVALS: status.removal_hold is not None,
    }
    return [alert for alert, is_active in conditions.items() if is_active]


async def send_new_alerts(session: AsyncSession, status: FeedStatus, now: datetime) -> None:
    """Notify approvers of each condition that began since the last call. `status` is locked."""
    alerts = list_alerts(status, now)
    new_alerts = [alert for alert in alerts if alert not in status.sent_alerts]
    status.sent_alerts = alerts
    if not new_alerts:
        return
    approver_ids = await list_approver_ids(session)
    notices = [
        Notice(
            user_ids=approver_ids,
            kind=NotificationKind.ZONE_CRITICAL,
            template=TEMPLATES_BY_ALERT[alert],
            parameters={"feed_id": status.feed_id},
            target_type=NotificationTargetType.FEEDS,
            target_id=status.feed_id,
            sends_email=True,
        )
        for alert in new_alerts
    ]
    await notify_users(session, notices, now=now)
