from collections.abc import Sequence
from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.approvers import list_approver_ids
from clearway.notifications.enums import NotificationKind, NotificationTargetType
from clearway.notifications.service import Notice, notify_users
from clearway.plans.access import get_owner_ids_by_plan_id
from clearway.plans.models import PlanRow


async def notify_approvers(
    session: AsyncSession,
    plans: Sequence[PlanRow],
    now: datetime,
    *,
    kind: NotificationKind = NotificationKind.PLAN_STATUS,
    template: str = "review_requested",
) -> None:
    """Notify each approver once, of the earliest flight in `plans` that they do not own."""
    if not plans:
        return
    remaining_ids = await list_approver_ids(session)
    owner_ids_by_plan_id = await get_owner_ids_by_plan_id(session, plans)
    notices = []
    for plan in sorted(plans, key=lambda plan: plan.start):
        if recipient_ids := remaining_ids - owner_ids_by_plan_id[plan.id]:
            remaining_ids -= recipient_ids
            notices.append(
                Notice(
                    user_ids=recipient_ids,
                    kind=kind,
                    template=template,
                    parameters={"purpose": plan.purpose},
                    target_type=NotificationTargetType.PLAN_REVIEW,
                    target_id=plan.id,
                )
            )
    await notify_users(session, notices, now=now)
