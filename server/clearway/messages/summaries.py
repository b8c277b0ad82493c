"""What a plan's response says about its thread. The caller has checked the access."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Mapped
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.models import UserRow
from clearway.messages.models import MessageRow
from clearway.messages.participants import Participant
from clearway.messages.schemas import Message
from clearway.messages.serialization import serialize_messages

LAST_MESSAGE_STATEMENT = (
    select(MessageRow).order_by(col(MessageRow.sent_at).desc(), col(MessageRow.id).desc()).limit(1)
)


async def find_last_message(
    session: AsyncSession, plan_id: UUID, viewer: UserRow
) -> Message | None:
    rows = await session.exec(LAST_MESSAGE_STATEMENT.where(MessageRow.plan_id == plan_id))
    messages = await serialize_messages(session, rows.all(), viewer)
    return messages[0] if messages else None


def build_unread_count(plan_id: Mapped[UUID], participant: Participant) -> ColumnElement[int]:
    is_unread = participant.build_unread_condition()
    return (
        select(func.count()).where(col(MessageRow.plan_id) == plan_id, is_unread).scalar_subquery()
    )


def build_awaiting_reply_condition(plan_id: Mapped[UUID]) -> ColumnElement[bool]:
    last_message = LAST_MESSAGE_STATEMENT.where(col(MessageRow.plan_id) == plan_id)
    is_from_authority = last_message.with_only_columns(col(MessageRow.is_from_authority))
    return is_from_authority.scalar_subquery().is_(True)
