from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.models import UserRow
from clearway.errors import DomainError, ErrorCode
from clearway.translations import Language


async def find_user(session: AsyncSession, email: str) -> UserRow | None:
    return (await session.exec(select(UserRow).where(UserRow.email == email))).first()


async def get_or_create_user(
    session: AsyncSession, *, email: str, now: datetime, language: Language = Language.EN
) -> UserRow:
    """`email` must be normalized. `language` applies only to a new user."""
    new_user = UserRow(email=email, language=language, created_at=now)
    await session.exec(insert(UserRow).values(new_user.model_dump()).on_conflict_do_nothing())
    return (await session.exec(select(UserRow).where(UserRow.email == email))).one()


async def grant_approver(session: AsyncSession, *, email: str, now: datetime) -> None:
    user = await get_or_create_user(session, email=email, now=now)
    user.is_approver = True


async def revoke_approver(session: AsyncSession, *, email: str) -> None:
    user = await find_user(session, email)
    if user is None:
        raise DomainError(ErrorCode.NOT_FOUND, f"no user has email={email!r}")
    user.is_approver = False
