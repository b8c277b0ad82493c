"""Routes that return a session without a sign-in code."""

import secrets
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI

from clearway.accounts.schemas import SignIn
from clearway.accounts.service import get_account
from clearway.auth.models import UserRow
from clearway.auth.sessions import create_session_token
from clearway.context import AppContext, ContextDependency, get_app_context
from clearway.dependencies import SessionDependency
from clearway.errors import DomainError, ErrorCode
from clearway.schemas import ApiModel
from dev.server.seed import samples
from dev.server.seed.current_flights import seed_current_flights
from dev.server.seed.flight_logs import seed_missing_flight_logs
from dev.server.seed.operators import seed_missing_accounts
from dev.server.seed.plans import seed_missing_plans
from dev.server.seed.seeder import Seeder
from dev.server.seed.sites import seed_missing_sites
from dev.server.seed.users import UserKind, seed_user


class Login(ApiModel):
    label: str
    email: str


class UserRequest(ApiModel):
    kind: UserKind
    with_plans: bool = False
    with_flight_logs: bool = False


LOGINS = [
    Login(label="Individual", email=samples.INDIVIDUAL.owner.email),
    Login(label="Org admin", email=samples.ORGANIZATION.owner.email),
    Login(label="Org pilot", email=samples.ORG_PILOT.email),
    Login(label="Approver", email=samples.APPROVER_EMAIL),
]


async def seed_logins(context: AppContext) -> None:
    async with context.database.create_session() as session:
        seeder = Seeder(session, context)
        await seed_missing_accounts(seeder)
        await seed_missing_plans(seeder)
        await seed_current_flights(seeder)
        await seed_missing_flight_logs(seeder)
        await seed_missing_sites(seeder)
        await session.commit()


@asynccontextmanager
async def _seed_before_serving(app: FastAPI) -> AsyncIterator[None]:
    await seed_logins(get_app_context(app))
    yield


router = APIRouter(prefix="/dev", lifespan=_seed_before_serving)


@router.get("/logins")
async def list_logins() -> list[Login]:
    return LOGINS


@router.post("/logins/{email}/session")
async def create_login_session(
    email: str, context: ContextDependency, session: SessionDependency
) -> SignIn:
    if email not in {login.email for login in LOGINS}:
        raise DomainError(ErrorCode.NOT_FOUND, f"no test login has email={email!r}")
    seeder = Seeder(session, context)
    return await _start_session(seeder, await seeder.get_or_create_user(email))


@router.post("/users")
async def create_user(
    request: UserRequest, context: ContextDependency, session: SessionDependency
) -> SignIn:
    seeder = Seeder(session, context, subaddress=secrets.token_hex(4))
    user = await seed_user(seeder, request.kind)
    if request.with_plans:
        await seed_missing_plans(seeder)
    if request.with_flight_logs:
        await seed_missing_flight_logs(seeder)
    return await _start_session(seeder, user)


async def _start_session(seeder: Seeder, user: UserRow) -> SignIn:
    session, settings = seeder.session, seeder.context.settings
    token = create_session_token(
        session, user=user, signing_secret=settings.signing_secret, now=seeder.now
    )
    account = await get_account(
        session, user, today=seeder.today, retention_days=settings.retention_days
    )
    await session.commit()
    return SignIn(token=token, account=account)
