from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.sessions import lock_session
from clearway.notifications.models import PushTokenRow
from clearway.notifications.schemas import PushTokenRequest


async def save_push_token(
    session: AsyncSession, session_id: UUID, request: PushTokenRequest
) -> None:
    """Take the token from any other session, so a device gets only its current user's pushes."""
    await lock_session(session, session_id)
    await session.exec(delete(PushTokenRow).where(col(PushTokenRow.session_id) == session_id))
    values = {"session_id": session_id, "platform": request.platform}
    await session.exec(
        insert(PushTokenRow)
        .values(token=request.token, **values)
        .on_conflict_do_update(index_elements=["token"], set_=values)
    )


async def delete_push_token(session: AsyncSession, token: str) -> None:
    await session.exec(delete(PushTokenRow).where(col(PushTokenRow.token) == token))
