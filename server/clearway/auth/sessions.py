"""Session tokens. A token only names a row, which holds the user and the expiry time."""

from datetime import datetime, timedelta
from uuid import UUID

import jwt
from sqlmodel import bindparam, col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.models import UserRow, UserSessionRow
from clearway.database import add_row_lock
from clearway.errors import DomainError, ErrorCode

SESSION_LIFETIME = timedelta(days=90)
RENEWAL_INTERVAL = timedelta(days=1)
TOKEN_ALGORITHM = "HS256"
# Built once, because nearly every request runs it.
USER_STATEMENT = (
    select(UserRow)
    .join(UserSessionRow)
    .where(
        UserSessionRow.id == bindparam("session_id"), UserSessionRow.expires_at > bindparam("now")
    )
)


class UnauthenticatedError(DomainError):
    def __init__(self, detail: str) -> None:
        super().__init__(ErrorCode.UNAUTHENTICATED, detail, headers={"WWW-Authenticate": "Bearer"})


def create_session_token(
    session: AsyncSession, *, user: UserRow, signing_secret: str, now: datetime
) -> str:
    user_session = UserSessionRow(user_id=user.id, expires_at=now + SESSION_LIFETIME)
    session.add(user_session)
    return jwt.encode({"sid": str(user_session.id)}, signing_secret, TOKEN_ALGORITHM)


def decode_session_id(token: str, signing_secret: str) -> UUID:
    try:
        claims = jwt.decode(token, signing_secret, [TOKEN_ALGORITHM], {"require": ["sid"]})
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("bearer token is invalid") from error
    return UUID(claims["sid"])


async def get_session_user(
    session: AsyncSession, session_id: UUID, *, now: datetime, for_update: bool = False
) -> UserRow:
    statement = add_row_lock(USER_STATEMENT, UserRow) if for_update else USER_STATEMENT
    user = (await session.exec(statement, params={"session_id": session_id, "now": now})).first()
    if user is None:
        raise UnauthenticatedError("session has ended or expired")
    return user


async def get_user_session(session: AsyncSession, session_id: UUID) -> UserSessionRow:
    return _require_session(await session.get(UserSessionRow, session_id))


async def lock_session(session: AsyncSession, session_id: UUID) -> None:
    """Delay a concurrent sign-out until the transaction ends."""
    _require_session(await session.get(UserSessionRow, session_id, with_for_update=True))


async def renew_session(session: AsyncSession, session_id: UUID, now: datetime) -> None:
    """Restart the lifetime of an unexpired session, at most once per RENEWAL_INTERVAL."""
    expires_at = now + SESSION_LIFETIME
    await session.exec(
        update(UserSessionRow)
        .where(
            col(UserSessionRow.id) == session_id,
            col(UserSessionRow.expires_at) > now,
            col(UserSessionRow.expires_at) <= expires_at - RENEWAL_INTERVAL,
        )
        .values(expires_at=expires_at)
    )


async def delete_session(session: AsyncSession, session_id: UUID) -> None:
    await session.exec(delete(UserSessionRow).where(col(UserSessionRow.id) == session_id))


async def delete_expired_sessions(session: AsyncSession, now: datetime) -> None:
    await session.exec(delete(UserSessionRow).where(col(UserSessionRow.expires_at) <= now))


def _require_session(user_session: UserSessionRow | None) -> UserSessionRow:
    if user_session is None:
        raise UnauthenticatedError("session has ended")
    return user_session
