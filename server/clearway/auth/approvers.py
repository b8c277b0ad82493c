from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.models import UserRow


async def list_approver_ids(session: AsyncSession) -> set[UUID]:
    return set(await session.exec(select(UserRow.id).where(UserRow.is_approver)))
