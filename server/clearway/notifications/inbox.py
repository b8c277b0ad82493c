"""A user's stored notifications."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.models import UserRow
from clearway.database import count_rows
from clearway.errors import NotFoundError
from clearway.notifications.models import NotificationRow
from clearway.notifications.rendering import render_notification
from clearway.notifications.schemas import NotificationPage
from clearway.pagination import PageQuery, fetch_page

NOTIFICATION_LIFETIME = timedelta(days=90)


async def list_notifications(
    session: AsyncSession, user: UserRow, query: PageQuery
) -> NotificationPage:
    statement = select(NotificationRow).where(NotificationRow.user_id == user.id)
    notifications, next_cursor = await fetch_page(
        session,
        statement,
        query,
        time_column=col(NotificationRow.sent_at),
        id_column=col(NotificationRow.id),
        is_descending=True,
    )
    return NotificationPage(
        items=[render_notification(notification, user.language) for notification in notifications],
        next_cursor=next_cursor,
        unread_count=await count_rows(session, statement.where(~col(NotificationRow.read))),
    )


async def mark_notification_read(
    session: AsyncSession, user: UserRow, notification_id: UUID
) -> None:
    notification = await session.get(NotificationRow, notification_id)
    if notification is None or notification.user_id != user.id:
        raise NotFoundError("notification", notification_id)
    notification.read = True


async def mark_notifications_read(
    session: AsyncSession, user: UserRow, *conditions: ColumnElement[bool]
) -> int:
    """Return the number of unread notifications that matched `conditions`."""
    result = await session.exec(
        update(NotificationRow)
        .where(col(NotificationRow.user_id) == user.id, ~col(NotificationRow.read), *conditions)
        .values(read=True)
    )
    return result.rowcount


async def delete_expired_notifications(session: AsyncSession, now: datetime) -> None:
    await session.exec(
        delete(NotificationRow).where(col(NotificationRow.sent_at) <= now - NOTIFICATION_LIFETIME)
    )
