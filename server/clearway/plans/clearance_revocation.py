from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.clearances.enums import ClearanceStatus
from clearway.clearances.repository import get_latest_clearances
from clearway.database.bulk_writes import flush_rows
from clearway.plans.models import PlanRow


async def revoke_open_clearances(
    session: AsyncSession,
    plans: Sequence[PlanRow],
    now: datetime,
    *,
    revoker_id: UUID | None = None,
    reason: str | None = None,
) -> None:
    """The caller holds each plan's row lock, notifies and publishes the change."""
    plans_by_id = {plan.id: plan for plan in plans if plan.needs_clearance}
    latest_clearances = await get_latest_clearances(session, list(plans_by_id))
    clearances = [clearance for clearance in latest_clearances.values() if clearance.is_open(now)]
    for clearance in clearances:
        clearance.status = ClearanceStatus.REVOKED
        clearance.reason = reason
        clearance.revoker_id = revoker_id
        clearance.revoked_at = now
        plans_by_id[clearance.plan_id].cleared_from = None
    await flush_rows(session, clearances)
    await flush_rows(session, [plans_by_id[clearance.plan_id] for clearance in clearances])
