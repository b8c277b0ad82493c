"""Tells connected apps which data to fetch again."""

from collections.abc import Iterable
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.broadcasts import publish_broadcasts, split_ids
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
    user_ids: list[UUID]
    to_approvers: bool = False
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
    first_batch, *other_batches = split_ids(user_ids) or [[]]
    broadcasts = [
        ChangeBroadcast(
            event=event, user_ids=first_batch, to_approvers=to_approvers, to_everyone=to_everyone
        ),
        *(ChangeBroadcast(event=event, user_ids=batch) for batch in other_batches),
    ]
    await publish_broadcasts(session, broadcasts)
