from datetime import datetime
from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.models import UserRow
from clearway.errors import DomainError, ErrorCode, NotFoundError
from clearway.live.events import LiveResource, publish_change
from clearway.messages.models import MessageRow
from clearway.messages.participants import get_participant
from clearway.messages.schemas import MessagePage, MessageRequest
from clearway.messages.serialization import serialize_messages
from clearway.notifications.enums import NotificationKind, NotificationTargetType
from clearway.notifications.inbox import mark_notifications_read
from clearway.notifications.models import NotificationRow
from clearway.notifications.rendering import create_excerpt
from clearway.notifications.service import Notice, notify_users
from clearway.pagination import PageQuery, fetch_page
from clearway.pilots.enums import PilotStatus
from clearway.pilots.models import PilotRow
from clearway.plans.access import list_owner_user_ids
from clearway.plans.models import PlanEventRow, PlanRow


async def list_messages(
    session: AsyncSession, plan: PlanRow, user: UserRow, query: PageQuery
) -> MessagePage:
    messages, next_cursor = await fetch_page(
        session,
        select(MessageRow).where(MessageRow.plan_id == plan.id),
        query,
        time_column=col(MessageRow.sent_at),
        id_column=col(MessageRow.id),
        is_descending=True,
    )
    return MessagePage(
        items=await serialize_messages(session, messages, user), next_cursor=next_cursor
    )


async def send_message(
    session: AsyncSession, plan: PlanRow, user: UserRow, request: MessageRequest, now: datetime
) -> MessageRow:
    if plan.submitted_at is None:
        raise DomainError(ErrorCode.INVALID_STATUS, f"plan_id={plan.id} was never submitted")
    if message := await _find_repeated_message(session, plan, user, request):
        return message

    sender = await get_participant(session, user)
    is_from_authority = sender.is_authority_for(plan.operator_id)
    message = MessageRow(
        id=request.id,
        plan_id=plan.id,
        operator_id=plan.operator_id,
        sender_id=user.id,
        sender_pilot_id=None if is_from_authority else sender.pilot_id,
        is_from_authority=is_from_authority,
        body=request.body,
        sent_at=now,
    )
    session.add(message)
    owner_ids = await list_owner_user_ids(session, plan)
    notice = Notice(
        user_ids=owner_ids if is_from_authority else await _list_approver_ids(session, plan),
        kind=NotificationKind.MESSAGE,
        template="new_message",
        parameters={"purpose": plan.purpose, "body": create_excerpt(message.body)},
        target_type=NotificationTargetType.MESSAGES,
        target_id=plan.id,
    )
    await notify_users(session, [notice], now=now)
    await _publish_thread_change(session, plan, owner_ids)
    return message


async def mark_messages_read(
    session: AsyncSession, plan: PlanRow, user: UserRow, now: datetime
) -> None:
    """Publish only actual changes, since a client may answer each event with another request."""
    reader = await get_participant(session, user)
    result = await session.exec(
        update(MessageRow)
        .where(col(MessageRow.plan_id) == plan.id, reader.build_unread_condition())
        .values(read_at=now)
    )
    if result.rowcount > 0:
        await _publish_thread_change(session, plan, await list_owner_user_ids(session, plan))
    notification_count = await mark_notifications_read(
        session,
        user,
        col(NotificationRow.kind) == NotificationKind.MESSAGE,
        col(NotificationRow.target_id) == str(plan.id),
    )
    if notification_count > 0:
        await publish_change(session, LiveResource.NOTIFICATIONS, user_ids=[user.id])


async def _find_repeated_message(
    session: AsyncSession, plan: PlanRow, user: UserRow, request: MessageRequest
) -> MessageRow | None:
    message = await session.get(MessageRow, request.id)
    if message is None:
        return None
    if message.plan_id != plan.id or message.sender_id != user.id:
        raise NotFoundError("message", request.id)
    if message.body != request.body:
        raise DomainError(ErrorCode.VERSION_CONFLICT, f"message_id={request.id} has another body")
    return message


async def _list_approver_ids(session: AsyncSession, plan: PlanRow) -> set[UUID]:
    """Return the approvers who decided on the plan or wrote in its thread, or else all of them."""
    membership = select(PilotRow).where(
        PilotRow.user_id == UserRow.id,
        PilotRow.operator_id == plan.operator_id,
        PilotRow.status == PilotStatus.ACTIVE,
    )
    approvers = select(UserRow.id).where(col(UserRow.is_approver), ~membership.exists())
    actors = select(PlanEventRow.actor_id).where(PlanEventRow.plan_id == plan.id)
    senders = select(MessageRow.sender_id).where(MessageRow.plan_id == plan.id)
    involved_approvers = approvers.where(col(UserRow.id).in_(actors.union(senders)))
    return set(await session.exec(involved_approvers)) or set(await session.exec(approvers))


async def _publish_thread_change(
    session: AsyncSession, plan: PlanRow, owner_ids: set[UUID]
) -> None:
    """Plans and queue items include the thread's unread count and last message."""
    for resource in (LiveResource.MESSAGES, LiveResource.PLANS):
        await publish_change(session, resource, plan.id, user_ids=owner_ids, to_approvers=True)
    await publish_change(session, LiveResource.QUEUE, to_approvers=True)
