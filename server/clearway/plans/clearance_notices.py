from collections.abc import Sequence
from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.clearances.enums import ClearanceStatus
from clearway.notifications.enums import NotificationKind, NotificationTargetType
from clearway.notifications.service import Notice, notify_users
from clearway.plans.access import get_owner_ids_by_plan_id
from clearway.plans.models import PlanRow
from clearway.plans.transitions import publish_plan_changes


async def publish_clearance_status(
    session: AsyncSession,
    plans: Sequence[PlanRow],
    status: ClearanceStatus,
    now: datetime,
    reason: str | None = None,
) -> None:
    """Notify the plans' owners and publish the live changes."""
    if not plans:
        return
    owner_ids_by_plan_id = await get_owner_ids_by_plan_id(session, plans)
    notices = [
        Notice(
            user_ids=owner_ids_by_plan_id[plan.id],
            kind=NotificationKind.CLEARANCE,
            template=_get_template(plan, status, now),
            parameters={"purpose": plan.purpose, "reason": reason or ""},
            target_type=NotificationTargetType.PLAN,
            target_id=plan.id,
        )
        for plan in plans
    ]
    await notify_users(session, notices, now=now)
    await publish_plan_changes(session, plans, owner_ids_by_plan_id)


def _get_template(plan: PlanRow, status: ClearanceStatus, now: datetime) -> str:
    if status == ClearanceStatus.GRANTED and now < plan.start:
        return "clearance_granted_before_start"
    return f"clearance_{status}"
