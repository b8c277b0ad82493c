"""An approver's landing order, and the pilot's acknowledgement."""

from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.models import UserRow
from clearway.clearance_api.schemas import LandingOrderRequest
from clearway.clearances.enums import LandingCause
from clearway.clearances.models import LandingOrderRow
from clearway.clearances.repository import list_landing_orders
from clearway.errors import NotFoundError
from clearway.plans.decisions import lock_reviewed_operator
from clearway.plans.enums import PlanStatus
from clearway.plans.landing_orders import (
    LandingTarget,
    issue_landing_orders,
    record_acknowledgements,
)
from clearway.plans.models import PlanRow
from clearway.plans.schedule import lock_plan
from clearway.plans.transitions import require_plan_status


async def order_landing(
    session: AsyncSession,
    plan_id: UUID,
    reviewer: UserRow,
    request: LandingOrderRequest,
    now: datetime,
) -> PlanRow:
    await lock_reviewed_operator(session, plan_id, reviewer)
    plan = await lock_plan(session, plan_id, now)
    if stored_order := await session.get(LandingOrderRow, request.id):
        if stored_order.plan_id != plan.id:
            raise NotFoundError("landing order", request.id)
        return plan
    require_plan_status(plan, PlanStatus.ACTIVE)
    target = LandingTarget(plan, order_id=request.id)
    await issue_landing_orders(
        session, [target], LandingCause.AUTHORITY, now, issuer_id=reviewer.id, reason=request.reason
    )
    return plan


async def acknowledge_landing_order(
    session: AsyncSession, order_id: UUID, user: UserRow, now: datetime
) -> LandingOrderRow:
    order = await session.get(LandingOrderRow, order_id)
    if order is None or order.pilot_user_id != user.id:
        raise NotFoundError("landing order", order_id)
    plan = await lock_plan(session, order.plan_id, now)
    orders = await list_landing_orders(session, [plan.id])
    await record_acknowledgements(session, plan, orders[: order.sequence_number], now)
    return order
