"""Creates notifications inside the transaction of the change that they report."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, literal
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.models import UserRow, UserSessionRow
from clearway.broadcasts import publish_broadcasts, split_ids
from clearway.notifications.enums import DeliveryChannel, NotificationKind, NotificationTargetType
from clearway.notifications.models import DeliveryRow, NotificationRow, PushTokenRow
from clearway.notifications.schemas import NotificationBroadcast


@dataclass(frozen=True)
class Notice:
    """One event to report to `user_ids`. `template` names a table in texts/*.toml."""

    user_ids: Collection[UUID]
    kind: NotificationKind
    template: str
    parameters: dict[str, str]
    target_type: NotificationTargetType
    target_id: UUID | str
    sends_email: bool = False


async def notify_users(session: AsyncSession, notices: Sequence[Notice], *, now: datetime) -> None:
    """Store the notifications, their outbox entries and their live events, without a commit."""
    user_ids = {user_id for notice in notices for user_id in notice.user_ids}
    if not user_ids:
        return
    push_session_ids = await _lock_recipients(session, user_ids)
    notifications: list[NotificationRow] = []
    deliveries: list[DeliveryRow] = []
    for notice in notices:
        for user_id in push_session_ids.keys() & notice.user_ids:
            notification = _create_notification(notice, user_id, now)
            notifications.append(notification)
            deliveries += [
                _create_delivery(notification, DeliveryChannel.PUSH, session_id)
                for session_id in push_session_ids[user_id]
            ]
            if notice.sends_email:
                deliveries.append(_create_delivery(notification, DeliveryChannel.EMAIL))

    session.add_all(notifications)
    await session.flush()
    session.add_all(deliveries)
    batches = split_ids(notification.id for notification in notifications)
    await publish_broadcasts(
        session, (NotificationBroadcast(notification_ids=batch) for batch in batches)
    )


async def _lock_recipients(session: AsyncSession, user_ids: set[UUID]) -> dict[UUID, list[UUID]]:
    """Map each user that still exists to their sessions with a push token.

    FOR KEY SHARE delays an account deletion that would otherwise fail the inserts.
    """
    rows = await session.exec(
        select(UserRow.id, PushTokenRow.session_id)
        .select_from(UserRow)
        .outerjoin(UserSessionRow)
        .outerjoin(PushTokenRow)
        .where(col(UserRow.id) == any_(literal(list(user_ids), ARRAY(Uuid))))
        .with_for_update(of=UserRow, read=True, key_share=True)
    )
    push_session_ids: dict[UUID, list[UUID]] = defaultdict(list)
    for user_id, session_id in rows:
        push_session_ids[user_id] += [session_id] if session_id else []
    return push_session_ids


def _create_notification(notice: Notice, user_id: UUID, now: datetime) -> NotificationRow:
    return NotificationRow(
        user_id=user_id,
        kind=notice.kind,
        template=notice.template,
        parameters=notice.parameters,
        target_type=notice.target_type,
        target_id=str(notice.target_id),
        sent_at=now,
    )


def _create_delivery(
    notification: NotificationRow, channel: DeliveryChannel, session_id: UUID | None = None
) -> DeliveryRow:
    return DeliveryRow(
        notification_id=notification.id,
        channel=channel,
        session_id=session_id,
        next_attempt_at=notification.sent_at,
    )
