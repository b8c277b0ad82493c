from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.clearances.enums import LandingCause
from clearway.pilots.membership import Member
from clearway.plans.enums import PlanActor, PlanStatus, PlanStatusReason
from clearway.plans.landing_orders import LandingTarget, issue_landing_orders
from clearway.plans.models import PlanRow
from clearway.plans.schedule import lock_owned_plan, lock_plans
from clearway.plans.transitions import (
    CANCELLABLE_STATUSES,
    IS_UNFINISHED,
    Transition,
    transition_plans,
)

LANDING_CAUSE_BY_REASON = {
    PlanStatusReason.OPERATOR_SUSPENDED: LandingCause.OPERATOR_SUSPENDED,
    PlanStatusReason.PILOT_REMOVED: LandingCause.PILOT_REMOVED,
}


async def cancel_plan(
    session: AsyncSession, member: Member, plan_id: UUID, now: datetime
) -> PlanRow:
    plan = await lock_owned_plan(session, member, plan_id, now)
    if plan.status != PlanStatus.CANCELLED:
        transition = Transition(
            plan, PlanStatus.CANCELLED, now, actor=PlanActor.OWNER, actor_id=member.user.id
        )
        await transition_plans(session, [transition], now)
    return plan


async def cancel_matching_plans(
    session: AsyncSession, condition: ColumnElement[bool], reason: PlanStatusReason, now: datetime
) -> None:
    """An active plan is not cancelled. It gets a landing order if `reason` requires one."""
    plans = await lock_plans(session, condition & IS_UNFINISHED, now)
    await cancel_locked_plans(session, plans, reason, now)
    if cause := LANDING_CAUSE_BY_REASON.get(reason):
        targets = [LandingTarget(plan) for plan in plans if plan.status == PlanStatus.ACTIVE]
        await issue_landing_orders(session, targets, cause, now)


async def cancel_locked_plans(
    session: AsyncSession, plans: Sequence[PlanRow], reason: PlanStatusReason, now: datetime
) -> None:
    """Active and finished plans keep their status."""
    transitions = [
        Transition(plan, PlanStatus.CANCELLED, now, reason)
        for plan in plans
        if plan.status in CANCELLABLE_STATUSES
    ]
    await transition_plans(session, transitions, now)
