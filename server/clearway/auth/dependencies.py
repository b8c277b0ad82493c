from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from clearway.auth.models import UserRow
from clearway.auth.sessions import (
    UnauthenticatedError,
    decode_session_id,
    get_session_user,
    renew_session,
)
from clearway.context import ContextDependency
from clearway.dependencies import NowDependency, SessionDependency
from clearway.errors import DomainError, ErrorCode

bearer_scheme = HTTPBearer(auto_error=False)


def is_write_request(request: Request) -> bool:
    return request.method != "GET"


async def get_session_id(
    context: ContextDependency,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> UUID:
    if credentials is None:
        raise UnauthenticatedError("Authorization header has no bearer token")
    return decode_session_id(credentials.credentials, context.settings.signing_secret)


SessionIdDependency = Annotated[UUID, Depends(get_session_id)]


async def renew_current_session(
    session: SessionDependency, session_id: SessionIdDependency, now: NowDependency
) -> None:
    await renew_session(session, session_id, now)
    await session.commit()


async def _get_user(
    request: Request,
    session: SessionDependency,
    session_id: SessionIdDependency,
    now: NowDependency,
) -> UserRow:
    """A write locks the user's row, so a retry waits for the request that it repeats."""
    return await get_session_user(
        session, session_id, now=now, for_update=is_write_request(request)
    )


UserDependency = Annotated[UserRow, Depends(_get_user)]


async def _get_approver(user: UserDependency) -> UserRow:
    if not user.is_approver:
        raise DomainError(ErrorCode.FORBIDDEN, f"user_id={user.id} is not an approver")
    return user


ApproverDependency = Annotated[UserRow, Depends(_get_approver)]
