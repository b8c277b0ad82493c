"""The effects of a flight log on its plan. The caller holds the plan's row lock."""

from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.models import UserRow
from clearway.clearances.repository import list_landing_orders
from clearway.plans.enums import PlanActor, PlanStatus
from clearway.plans.landing_orders import record_acknowledgements
from clearway.plans.models import PlanRow
from clearway.plans.transitions import Transition, publish_plan_change, transition_plans


async def complete_plan_after_flight(
    session: AsyncSession, plan: PlanRow, *, actor: UserRow, landed_before: datetime, now: datetime
) -> None:
    """Complete an active plan, and acknowledge its landing orders if `actor` is the pilot.

    An order issued at or after `landed_before` stays open: a log from the offline outbox can
    arrive during a later flight.
    """
    if plan.status == PlanStatus.ACTIVE:
        transition = Transition(
            plan, PlanStatus.COMPLETED, now, actor=PlanActor.OWNER, actor_id=actor.id
        )
        await transition_plans(session, [transition], now)
    orders = [
        order
        for order in await list_landing_orders(session, [plan.id])
        if order.pilot_user_id == actor.id and order.issued_at < landed_before
    ]
    await record_acknowledgements(session, plan, orders, now)


async def record_log_count(session: AsyncSession, plan: PlanRow, log_count: int) -> None:
    if plan.log_count != log_count:
        plan.log_count = log_count
        await publish_plan_change(session, plan)
