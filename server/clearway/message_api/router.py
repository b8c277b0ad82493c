from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from clearway.auth.dependencies import UserDependency
from clearway.dependencies import NowDependency, SessionDependency
from clearway.message_api import service
from clearway.messages.schemas import Message, MessagePage, MessageRequest
from clearway.messages.serialization import serialize_messages
from clearway.pagination import PageParameters
from clearway.plans.access import get_accessible_plan

router = APIRouter(tags=["messages"])


@router.get("/plans/{id}/messages")
async def list_messages(
    id: UUID, query: PageParameters, user: UserDependency, session: SessionDependency
) -> MessagePage:
    """List the plan's thread, newest first."""
    plan = await get_accessible_plan(session, id, user)
    return await service.list_messages(session, plan, user, query)


@router.post("/plans/{id}/messages")
async def send_message(
    id: UUID,
    request: MessageRequest,
    user: UserDependency,
    session: SessionDependency,
    now: NowDependency,
) -> Message:
    """A repeated request returns the stored message and notifies nobody."""
    plan = await get_accessible_plan(session, id, user)
    message = await service.send_message(session, plan, user, request, now)
    await session.commit()
    [response] = await serialize_messages(session, [message], user)
    return response


@router.post("/plans/{id}/messages/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_messages_read(
    id: UUID, user: UserDependency, session: SessionDependency, now: NowDependency
) -> None:
    """Mark as read the other side's messages and the caller's notifications of them."""
    plan = await get_accessible_plan(session, id, user)
    await service.mark_messages_read(session, plan, user, now)
    await session.commit()
