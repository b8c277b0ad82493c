from collections.abc import Sequence

from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.clearances.enums import ClearanceStatus
from clearway.clearances.repository import get_latest_clearances
from clearway.plans.enums import PlanStatus
from clearway.plans.models import PlanRow


async def end_granted_clearances(session: AsyncSession, plans: Sequence[PlanRow]) -> None:
    """End the clearance of each completed plan at its `updated_at`, the time of completion."""
    completion_times_by_plan_id = {
        plan.id: plan.updated_at
        for plan in plans
        if plan.status == PlanStatus.COMPLETED and plan.needs_clearance
    }
    clearances = await get_latest_clearances(session, list(completion_times_by_plan_id))
    for plan_id, clearance in clearances.items():
        if clearance.status == ClearanceStatus.GRANTED:
            clearance.status = ClearanceStatus.ENDED
            clearance.valid_until = completion_times_by_plan_id[plan_id]
