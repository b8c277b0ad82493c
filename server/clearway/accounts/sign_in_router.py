from http import HTTPStatus

from fastapi import APIRouter, Request

from clearway.accounts.schemas import SignIn, SignInCodeRequest, SignInRequest
from clearway.accounts.service import get_account
from clearway.auth.client_address import normalize_client_address
from clearway.auth.codes import redeem_code, send_code
from clearway.auth.dependencies import SessionIdDependency
from clearway.auth.sessions import create_session_token, delete_session
from clearway.auth.users import get_or_create_user
from clearway.context import ContextDependency
from clearway.dependencies import NowDependency, SessionDependency, TodayDependency

router = APIRouter(tags=["auth"])


@router.post("/auth/code", status_code=HTTPStatus.NO_CONTENT)
async def request_code(
    request: SignInCodeRequest,
    http_request: Request,
    context: ContextDependency,
    session: SessionDependency,
    now: NowDependency,
) -> None:
    """Mail a sign-in code. The response does not reveal whether the email has an account."""
    client_host = http_request.client.host if http_request.client else ""
    await send_code(
        session,
        context.gateways.mail_sender,
        email=request.email,
        language=request.language,
        client_address=normalize_client_address(client_host),
        max_count_per_address=context.settings.code_requests_per_address,
        signing_secret=context.settings.signing_secret,
        now=now,
    )


@router.post("/auth/verify")
async def verify_code(
    request: SignInRequest,
    context: ContextDependency,
    session: SessionDependency,
    now: NowDependency,
    today: TodayDependency,
) -> SignIn:
    """Exchange a code for a session token. The first sign-in creates the user."""
    settings = context.settings
    await redeem_code(session, email=request.email, code=request.code, now=now)
    user = await get_or_create_user(session, email=request.email, now=now)
    user.language = request.language or user.language
    token = create_session_token(
        session, user=user, signing_secret=settings.signing_secret, now=now
    )
    account = await get_account(session, user, today=today, retention_days=settings.retention_days)
    await session.commit()
    return SignIn(token=token, account=account)


@router.delete("/auth/session", status_code=HTTPStatus.NO_CONTENT)
async def end_session(session_id: SessionIdDependency, session: SessionDependency) -> None:
    """Sign out. Also succeeds for a session that has already ended."""
    await delete_session(session, session_id)
    await session.commit()
