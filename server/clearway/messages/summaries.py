from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.messages.models import MessageRow
from clearway.messages.participants import Participant
from clearway.messages.schemas import Message
from clearway.messages.serialization import serialize_messages


@dataclass(frozen=True)
class ThreadSummary:
    unread_count: int = 0
    last_message: Message | None = None


async def get_thread_summaries(
    session: AsyncSession, plan_ids: Collection[UUID], participant: Participant
) -> dict[UUID, ThreadSummary]:
    """Return a summary for each of `plan_ids`. The caller has checked the access."""
    plan_id = col(MessageRow.plan_id)
    unread_count = func.count().filter(participant.build_unread_condition())
    statement = (
        select(MessageRow, unread_count.over(partition_by=plan_id))
        .where(plan_id.in_(plan_ids))
        .distinct(plan_id)
        .order_by(plan_id, col(MessageRow.sent_at).desc(), col(MessageRow.id).desc())
    )
    rows = (await session.exec(statement)).all()
    messages = [message for message, _ in rows]
    last_messages = await serialize_messages(session, messages, participant.user)
    return dict.fromkeys(plan_ids, ThreadSummary()) | {
        message.plan_id: ThreadSummary(count, message)
        for message, (_, count) in zip(last_messages, rows, strict=True)
    }
