"""Tells connected apps which data to fetch again."""

from collections.abc import Iterable
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.approvers import list_approver_ids
from clearway.database.broadcasts import publish_broadcasts, split_ids
from clearway.schemas import ApiModel


class LiveResource(StrEnum):
    PLANS = "plans"
    MESSAGES = "messages"
    QUEUE = "queue"
    ZONES = "zones"
    ACCOUNT = "account"
    NOTIFICATIONS = "notifications"


class ChangedEvent(ApiModel):
    type: Literal["changed"] = "changed"
    resource: LiveResource
    id: UUID | None


class ChangeBroadcast(BaseModel):
    type: Literal["change"] = "change"
    event: ChangedEvent
    user_ids: list[UUID] = []
    to_everyone: bool = False


async def publish_change(
    session: AsyncSession,
    resource: LiveResource,
    resource_id: UUID | None = None,
    *,
    user_ids: Iterable[UUID] = (),
    to_approvers: bool = False,
    to_everyone: bool = False,
) -> None:
    """Send a `ChangedEvent` to the recipients' sockets when `session` commits."""
    event = ChangedEvent(resource=resource, id=resource_id)
    if to_everyone:
        await publish_broadcasts(session, [ChangeBroadcast(event=event, to_everyone=True)])
        return
    recipient_ids = set(user_ids)
    if to_approvers:
        recipient_ids |= await list_approver_ids(session)
    await publish_broadcasts(
        session,
        (ChangeBroadcast(event=event, user_ids=batch) for batch in split_ids(recipient_ids)),
    )
