"""Routes a broadcast to sockets. Sessions and roles are read anew for each broadcast."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field, TypeAdapter
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.models import UserRow, UserSessionRow
from clearway.live.events import ChangeBroadcast
from clearway.live.hub import LiveHub
from clearway.live.schemas import CloseCode, NotificationEvent
from clearway.notifications.models import NotificationRow
from clearway.notifications.rendering import render_notification
from clearway.notifications.schemas import NotificationBroadcast


class SessionEndBroadcast(BaseModel):
    """Sent by the `broadcast_session_end` trigger, which also covers cascading deletes."""

    type: Literal["session_end"]
    session_id: UUID


Broadcast = ChangeBroadcast | NotificationBroadcast | SessionEndBroadcast

BROADCAST_ADAPTER = TypeAdapter[Broadcast](Annotated[Broadcast, Field(discriminator="type")])


async def dispatch_broadcast(
    session: AsyncSession, hub: LiveHub, payload: str, now: datetime
) -> None:
    match broadcast := BROADCAST_ADAPTER.validate_json(payload):
        case SessionEndBroadcast():
            hub.close_session_sockets(broadcast.session_id, CloseCode.UNAUTHENTICATED)
        case ChangeBroadcast(to_everyone=True):
            hub.send_to_everyone(broadcast.event)
        case ChangeBroadcast():
            await _dispatch_change(session, hub, broadcast, now)
        case NotificationBroadcast():
            await _dispatch_notifications(session, hub, broadcast, now)


async def _dispatch_change(
    session: AsyncSession, hub: LiveHub, broadcast: ChangeBroadcast, now: datetime
) -> None:
    is_recipient = col(UserRow.id).in_(broadcast.user_ids)
    session_ids = await session.exec(
        select(UserSessionRow.id)
        .join(UserRow)
        .where(
            UserSessionRow.expires_at > now,
            is_recipient | col(UserRow.is_approver) if broadcast.to_approvers else is_recipient,
        )
    )
    for session_id in session_ids:
        hub.send_to_session(session_id, broadcast.event)


async def _dispatch_notifications(
    session: AsyncSession, hub: LiveHub, broadcast: NotificationBroadcast, now: datetime
) -> None:
    rows = await session.exec(
        select(NotificationRow, UserRow, UserSessionRow.id)
        .select_from(NotificationRow)
        .join(UserRow)
        .join(UserSessionRow)
        .where(
            col(NotificationRow.id).in_(broadcast.notification_ids), UserSessionRow.expires_at > now
        )
    )
    for notification, user, session_id in rows:
        event = NotificationEvent(notification=render_notification(notification, user.language))
        hub.send_to_session(session_id, event)
