"""Routes a broadcast to sockets. Each query here delays all later broadcasts."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field, TypeAdapter
from sqlmodel import col, select

from clearway.auth.models import UserRow
from clearway.database import Database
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


async def dispatch_broadcast(database: Database, hub: LiveHub, payload: str) -> None:
    match broadcast := BROADCAST_ADAPTER.validate_json(payload):
        case SessionEndBroadcast():
            hub.close_session_sockets(broadcast.session_id, CloseCode.UNAUTHENTICATED)
        case ChangeBroadcast(to_everyone=True):
            hub.send_to_everyone(broadcast.event)
        case ChangeBroadcast():
            for user_id in broadcast.user_ids:
                hub.send_to_user(user_id, broadcast.event)
        case NotificationBroadcast():
            await _dispatch_notifications(database, hub, broadcast)


async def _dispatch_notifications(
    database: Database, hub: LiveHub, broadcast: NotificationBroadcast
) -> None:
    notification_ids = [
        notification_id
        for notification_id, user_id in broadcast.user_ids_by_notification_id.items()
        if hub.has_user(user_id)
    ]
    if not notification_ids:
        return
    async with database.create_reserved_session() as session:
        rows = await session.exec(
            select(NotificationRow, UserRow)
            .join(UserRow)
            .where(col(NotificationRow.id).in_(notification_ids))
        )
        for notification, user in rows:
            event = NotificationEvent(notification=render_notification(notification, user.language))
            hub.send_to_user(user.id, event)
