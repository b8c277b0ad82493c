"""The transitions that time causes, and the row lock that applies them before any other write.

Lock order: user, operators by id, feed status, zone revision, plans by id. A transaction may
skip any of them, and locks all of its plans in one statement.
"""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, select, union
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.clearances.enums import ClearanceStatus
from clearway.clearances.limits import REQUEST_LEAD_TIME
from clearway.clearances.models import ClearanceRow
from clearway.clearances.repository import build_overdue_filter, get_latest_clearances
from clearway.database import Database, add_row_lock
from clearway.errors import NotFoundError
from clearway.gateways.clock import Clock
from clearway.pilots.enums import PilotStatus
from clearway.pilots.membership import Member
from clearway.pilots.models import PilotRow
from clearway.plans.access import build_id_filter, build_ownership_filter
from clearway.plans.clearance_notices import publish_clearance_status
from clearway.plans.enums import PlanStatus, PlanStatusReason
from clearway.plans.models import PlanRow
from clearway.plans.transitions import OPEN_STATUSES, Transition, transition_plans


async def advance_plans(database: Database, clock: Clock) -> None:
    now = clock.now()
    has_started = col(PlanRow.status).in_(OPEN_STATUSES) & (col(PlanRow.start) <= now)
    is_cleared = ~col(PlanRow.needs_clearance) | col(PlanRow.cleared_from).is_not(None)
    can_activate = (col(PlanRow.status) == PlanStatus.APPROVED) & is_cleared
    due_plan_ids = union(
        select(PlanRow.id).where(has_started, can_activate | (col(PlanRow.end) <= now)),
        select(ClearanceRow.plan_id).where(build_overdue_filter(now)),
    )
    async with database.create_session() as session:
        await lock_plans(session, col(PlanRow.id).in_(due_plan_ids), now)
        await session.commit()


async def lock_plan(
    session: AsyncSession, plan_id: UUID, now: datetime, *conditions: ColumnElement[bool]
) -> PlanRow:
    plans = await lock_plans(session, and_(col(PlanRow.id) == plan_id, *conditions), now)
    if not plans:
        raise NotFoundError("plan", plan_id)
    return plans[0]


async def lock_owned_plan(
    session: AsyncSession, member: Member, plan_id: UUID, now: datetime
) -> PlanRow:
    return await lock_plan(session, plan_id, now, build_ownership_filter(member))


async def lock_plans(
    session: AsyncSession, condition: ColumnElement[bool], now: datetime
) -> Sequence[PlanRow]:
    """Lock the plans and apply their due transitions, which can falsify a status `condition`."""
    statement = select(PlanRow).where(condition).order_by(col(PlanRow.id))
    plans = (await session.exec(add_row_lock(statement, PlanRow))).all()
    await _cancel_started_plans_of_deleted_accounts(session, plans, now)
    await _expire_clearances(session, plans, now)
    transitions = [transition for plan in plans for transition in list_due_transitions(plan, now)]
    await transition_plans(session, transitions, now)
    return plans


def list_due_transitions(plan: PlanRow, now: datetime) -> list[Transition]:
    """Each transition is dated when it became due, so a late run records the same history."""
    transitions = []
    is_active = plan.status == PlanStatus.ACTIVE
    is_cleared = not plan.needs_clearance or plan.cleared_from is not None
    if plan.status == PlanStatus.APPROVED and is_cleared and plan.start <= now:
        # `updated_at` is the later time if the plan was approved after its start.
        activated_at = plan.cleared_from or max(plan.start, plan.updated_at)
        transitions.append(Transition(plan, PlanStatus.ACTIVE, activated_at))
        is_active = True
    if plan.end <= now and is_active:
        transitions.append(Transition(plan, PlanStatus.COMPLETED, plan.end))
    elif plan.end <= now and plan.status in OPEN_STATUSES:
        transitions.append(
            Transition(plan, PlanStatus.CANCELLED, plan.end, PlanStatusReason.EXPIRED)
        )
    return transitions


def get_clearance_opening_time(plan: PlanRow) -> datetime | None:
    return plan.start - REQUEST_LEAD_TIME if plan.needs_clearance else None


async def _cancel_started_plans_of_deleted_accounts(
    session: AsyncSession, plans: Sequence[PlanRow], now: datetime
) -> None:
    """Prevent the activation of a plan that a batched account erasure has yet to cancel.

    No other approved plan has a removed pilot.
    """
    plans_by_id = {
        plan.id: plan for plan in plans if plan.status == PlanStatus.APPROVED and plan.start <= now
    }
    if not plans_by_id:
        return
    plan_ids = await session.exec(
        select(PlanRow.id)
        .join(PilotRow, col(PilotRow.id) == PlanRow.pilot_id)
        .where(build_id_filter(list(plans_by_id)), PilotRow.status == PilotStatus.REMOVED)
    )
    reason = PlanStatusReason.ACCOUNT_DELETED
    transitions = [
        Transition(plans_by_id[plan_id], PlanStatus.CANCELLED, now, reason) for plan_id in plan_ids
    ]
    await transition_plans(session, transitions, now)


async def _expire_clearances(
    session: AsyncSession, plans: Sequence[PlanRow], now: datetime
) -> None:
    plans_by_id = {
        plan.id: plan
        for plan in plans
        if plan.status == PlanStatus.APPROVED and plan.needs_clearance
    }
    affected_plans = []
    for plan_id, clearance in (await get_latest_clearances(session, list(plans_by_id))).items():
        if clearance.is_overdue(now):
            clearance.status = ClearanceStatus.EXPIRED
            affected_plans.append(plans_by_id[plan_id])
    await publish_clearance_status(session, affected_plans, ClearanceStatus.EXPIRED, now)
