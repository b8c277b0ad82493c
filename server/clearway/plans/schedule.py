"""The transitions that time causes, and the row lock that applies them before any other write.

Lock order: user, operators by id, feed status, zone revision, plans by id. A transaction may
skip any of them, and locks all of its plans in one statement.
"""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.database import Database, add_row_lock
from clearway.gateways.clock import Clock
from clearway.plans.enums import PlanStatus, PlanStatusReason
from clearway.plans.models import PlanRow
from clearway.plans.transitions import OPEN_STATUSES, Transition, transition_plans


async def advance_plans(database: Database, clock: Clock) -> None:
    now = clock.now()
    has_started = col(PlanRow.status).in_(OPEN_STATUSES) & (col(PlanRow.start) <= now)
    can_activate = (col(PlanRow.status) == PlanStatus.APPROVED) & ~col(PlanRow.needs_clearance)
    async with database.create_session() as session:
        await lock_plans(session, has_started & (can_activate | (col(PlanRow.end) <= now)), now)
        await session.commit()


async def lock_plans(
    session: AsyncSession, condition: ColumnElement[bool], now: datetime
) -> Sequence[PlanRow]:
    """Lock the plans and apply their due transitions, which can falsify a status `condition`."""
    statement = select(PlanRow).where(condition).order_by(col(PlanRow.id))
    plans = (await session.exec(add_row_lock(statement, PlanRow))).all()
    transitions = [transition for plan in plans for transition in list_due_transitions(plan, now)]
    await transition_plans(session, transitions, now)
    return plans


def list_due_transitions(plan: PlanRow, now: datetime) -> list[Transition]:
    """Each transition is dated when it became due, so a late run records the same history."""
    transitions = []
    is_active = plan.status == PlanStatus.ACTIVE
    if plan.status == PlanStatus.APPROVED and not plan.needs_clearance and plan.start <= now:
        # `updated_at` is the later time if the plan was approved after its start.
        transitions.append(Transition(plan, PlanStatus.ACTIVE, max(plan.start, plan.updated_at)))
        is_active = True
    if plan.end <= now and is_active:
        transitions.append(Transition(plan, PlanStatus.COMPLETED, plan.end))
    elif plan.end <= now and plan.status in OPEN_STATUSES:
        transitions.append(
            Transition(plan, PlanStatus.CANCELLED, plan.end, PlanStatusReason.EXPIRED)
        )
    return transitions
