from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.models import UserRow
from clearway.notifications.enums import NotificationKind, NotificationTargetType
from clearway.notifications.service import Notice, notify_users
from clearway.pilots.enums import PilotStatus
from clearway.pilots.membership import Member
from clearway.pilots.models import PilotRow


async def notify_pilot_removal(session: AsyncSession, pilot: PilotRow, now: datetime) -> None:
    """Call before deactivating `pilot`. A retry or a withdrawn invitation notifies nobody."""
    if pilot.status != PilotStatus.ACTIVE or pilot.user_id is None:
        return
    notice = _create_notice("pilot_removed", {pilot.user_id}, pilot.operator_id)
    await notify_users(session, [notice], now=now)


async def notify_operator_closure(session: AsyncSession, owner: Member, now: datetime) -> None:
    """Call before deactivating the operator's pilots."""
    statement = (
        select(UserRow.id)
        .join(PilotRow)
        .where(
            PilotRow.operator_id == owner.operator.id,
            PilotRow.status == PilotStatus.ACTIVE,
            PilotRow.id != owner.pilot.id,
        )
    )
    user_ids = (await session.exec(statement)).all()
    notice = _create_notice("operator_closed", user_ids, owner.operator.id)
    await notify_users(session, [notice], now=now)


def _create_notice(template: str, user_ids: Collection[UUID], operator_id: UUID) -> Notice:
    return Notice(
        user_ids=user_ids,
        kind=NotificationKind.MESSAGE,
        template=template,
        parameters={},
        target_type=NotificationTargetType.PROFILE,
        target_id=operator_id,
        sends_email=True,
    )
