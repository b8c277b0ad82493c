"""An approver's decision on a plan."""

from dataclasses import dataclass
from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.models import UserRow
from clearway.context import AppContext
from clearway.operators.models import OperatorRow
from clearway.operators.service import lock_operators
from clearway.pilots.membership import require_non_member
from clearway.plans.access import WAS_SUBMITTED, get_plan
from clearway.plans.airspace import check_flight
from clearway.plans.blockers import list_approval_blockers, require_no_blockers
from clearway.plans.enums import PlanActor, PlanStatus
from clearway.plans.models import PlanEventRow, PlanRow
from clearway.plans.schedule import lock_plan
from clearway.plans.transitions import Transition, require_plan_status, transition_plans
from clearway.versions import require_version
from clearway.zones.revisions import lock_current_revision


@dataclass(frozen=True)
class Decision:
    reviewer: UserRow
    status: Literal[PlanStatus.APPROVED, PlanStatus.REJECTED]
    expected_version: int
    note: str | None


async def decide_plan(
    session: AsyncSession, context: AppContext, plan_id: UUID, decision: Decision, now: datetime
) -> PlanRow:
    operator = await lock_reviewed_operator(session, plan_id, decision.reviewer)
    revision = await lock_current_revision(session)
    plan = await lock_plan(session, plan_id, now)
    if await _is_recorded(session, plan, decision):
        return plan
    require_version("plan", plan.version, decision.expected_version)
    require_plan_status(plan, PlanStatus.SUBMITTED)

    if decision.status == PlanStatus.APPROVED:
        await require_eligibility(session, context, operator, plan, now)
    plan.zone_revision = revision
    transition = Transition(
        plan,
        decision.status,
        now,
        actor=PlanActor.AUTHORITY,
        actor_id=decision.reviewer.id,
        note=decision.note,
    )
    await transition_plans(session, [transition], now)
    return plan


async def lock_reviewed_operator(
    session: AsyncSession, plan_id: UUID, reviewer: UserRow
) -> OperatorRow:
    """Lock the plan's operator, which must not be the reviewer's own."""
    operator_id = (await get_plan(session, plan_id, WAS_SUBMITTED)).operator_id
    await lock_operators(session, operator_id)
    operator = await session.get_one(OperatorRow, operator_id)
    await require_non_member(session, reviewer, operator)
    return operator


async def require_eligibility(
    session: AsyncSession, context: AppContext, operator: OperatorRow, plan: PlanRow, now: datetime
) -> None:
    """The caller holds the locks of the operator, the zone revision and the plan."""
    snapshot = await context.airspace_cache.get_current_snapshot(session, now)
    result = check_flight(snapshot.airspace, plan)
    time_zone = context.country_config.time_zone
    require_no_blockers(await list_approval_blockers(session, operator, plan, result, time_zone))


async def _is_recorded(session: AsyncSession, plan: PlanRow, decision: Decision) -> bool:
    statement = select(PlanEventRow).where(
        PlanEventRow.plan_id == plan.id,
        PlanEventRow.version - 1 == decision.expected_version,
        PlanEventRow.actor_id == decision.reviewer.id,
        PlanEventRow.to_status == decision.status,
        PlanEventRow.note == decision.note,
    )
    return (await session.exec(statement)).first() is not None
