from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.models import UserRow
from clearway.messages.models import MessageRow
from clearway.messages.schemas import Message
from clearway.pilots.models import PilotRow


async def serialize_messages(
    session: AsyncSession, messages: Sequence[MessageRow], viewer: UserRow
) -> list[Message]:
    pilot_ids = {message.sender_pilot_id for message in messages if message.sender_pilot_id}
    names_by_pilot_id: dict[UUID | None, str | None] = {}
    if pilot_ids:
        statement = select(PilotRow.id, PilotRow.name).where(col(PilotRow.id).in_(pilot_ids))
        names_by_pilot_id.update((await session.exec(statement)).all())
    return [
        Message(
            **message.model_dump(),
            sender_name=names_by_pilot_id.get(message.sender_pilot_id),
            is_own=message.sender_id == viewer.id,
        )
        for message in messages
    ]
