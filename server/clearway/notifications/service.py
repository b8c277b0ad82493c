"""Creates notifications inside the transaction of the change that they report."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.models import UserRow, UserSessionRow
from clearway.database.broadcasts import publish_broadcasts, split_ids
from clearway.database.bulk_writes import ColumnValues, insert_rows
from clearway.database.filters import build_in_filter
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
    user_ids_by_notification_id: dict[UUID, UUID] = {}
    notifications: list[ColumnValues] = []
    deliveries: list[ColumnValues] = []
    for notice in notices:
        for user_id in push_session_ids.keys() & notice.user_ids:
            notification_id = uuid4()
            user_ids_by_notification_id[notification_id] = user_id
            notifications.append(_build_notification(notice, notification_id, user_id, now))
            deliveries += _build_deliveries(notice, notification_id, push_session_ids[user_id], now)

    await insert_rows(session, NotificationRow, notifications)
    await insert_rows(session, DeliveryRow, deliveries)
    batches = (
        {notification_id: user_ids_by_notification_id[notification_id] for notification_id in ids}
        for ids in split_ids(user_ids_by_notification_id)
    )
    await publish_broadcasts(
        session, (NotificationBroadcast(user_ids_by_notification_id=batch) for batch in batches)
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
        .where(build_in_filter(col(UserRow.id), user_ids))
        .with_for_update(of=UserRow, read=True, key_share=True)
    )
    push_session_ids: dict[UUID, list[UUID]] = defaultdict(list)
    for user_id, session_id in rows:
        push_session_ids[user_id] += [session_id] if session_id else []
    return push_session_ids


def _build_notification(
    notice: Notice, notification_id: UUID, user_id: UUID, now: datetime
) -> ColumnValues:
    return {
        "id": notification_id,
        "user_id": user_id,
        "kind": notice.kind,
        "template": notice.template,
        "parameters": notice.parameters,
        "target_type": notice.target_type,
        "target_id": str(notice.target_id),
        "sent_at": now,
        "read": False,
    }


def _build_deliveries(
    notice: Notice, notification_id: UUID, push_session_ids: Sequence[UUID], now: datetime
) -> list[ColumnValues]:
    destinations: list[tuple[DeliveryChannel, UUID | None]] = [
        (DeliveryChannel.PUSH, session_id) for session_id in push_session_ids
    ]
    if notice.sends_email:
        destinations.append((DeliveryChannel.EMAIL, None))
    return [
        {
            "id": uuid4(),
            "notification_id": notification_id,
            "channel": channel,
            "session_id": session_id,
            "attempt_count": 0,
            "next_attempt_at": now,
        }
        for channel, session_id in destinations
    ]
