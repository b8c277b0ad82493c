"""What a flight log does to its plan."""

from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.models import UserRow
from clearway.clearances.repository import get_latest_landing_orders
from clearway.plans.enums import PlanActor, PlanStatus
from clearway.plans.landing_orders import record_acknowledgement
from clearway.plans.schedule import lock_plan
from clearway.plans.transitions import Transition, publish_plan_change, transition_plans


async def complete_plan_after_flight(
    session: AsyncSession, plan_id: UUID, *, actor: UserRow, now: datetime
) -> None:
    """Complete an active plan. If `actor` is its pilot, also acknowledge its landing order."""
    plan = await lock_plan(session, plan_id, now)
    if plan.status == PlanStatus.ACTIVE:
        transition = Transition(
            plan, PlanStatus.COMPLETED, now, actor=PlanActor.OWNER, actor_id=actor.id
        )
        await transition_plans(session, [transition], now)
    order = (await get_latest_landing_orders(session, [plan_id])).get(plan_id)
    if order is not None and order.pilot_user_id == actor.id:
        await record_acknowledgement(session, plan, order, now)


async def record_log_count(
    session: AsyncSession, plan_id: UUID, log_count: int, now: datetime
) -> None:
    plan = await lock_plan(session, plan_id, now)
    if plan.log_count != log_count:
        plan.log_count = log_count
        await publish_plan_change(session, plan)
