from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.notifications.enums import NotificationKind, NotificationTargetType
from clearway.notifications.service import Notice, notify_users
from clearway.pilots.enums import PilotStatus
from clearway.pilots.models import PilotRow


async def notify_pilot_removal(session: AsyncSession, pilot: PilotRow, now: datetime) -> None:
    """Call before deactivating `pilot`. A retry or a withdrawn invitation notifies nobody."""
    if pilot.status != PilotStatus.ACTIVE or pilot.user_id is None:
        return
    notice = Notice(
        user_ids={pilot.user_id},
        kind=NotificationKind.MESSAGE,
        template="pilot_removed",
        parameters={},
        target_type=NotificationTargetType.PROFILE,
        target_id=pilot.operator_id,
        sends_email=True,
    )
    await notify_users(session, [notice], now=now)
