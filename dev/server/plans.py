"""A route that moves one plan in time, for tests that share the server's clock."""

from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter, status
from sqlmodel import col, update

from clearway.clearances.models import ClearanceRow
from clearway.dependencies import NowDependency, SessionDependency
from clearway.plans.models import PlanEventRow
from clearway.plans.schedule import lock_plan
from clearway.plans.transitions import publish_plan_change
from dev.server.clock import TimeOffset

router = APIRouter(prefix="/dev")


@router.post("/plans/{id}/shift", status_code=status.HTTP_204_NO_CONTENT)
async def shift_plan(
    id: UUID, request: TimeOffset, session: SessionDependency, now: NowDependency
) -> None:
    """Add `offsetS` to the times of the plan, its events and clearances, then apply what is due."""
    offset = timedelta(seconds=request.offset_s)
    plan = await lock_plan(session, id, now)
    plan.start += offset
    plan.end += offset
    if plan.cleared_from is not None:
        plan.cleared_from += offset
    await session.exec(
        update(PlanEventRow)
        .where(col(PlanEventRow.plan_id) == id)
        .values(occurred_at=col(PlanEventRow.occurred_at) + offset)
        .execution_options(synchronize_session=False)
    )
    await session.exec(
        update(ClearanceRow)
        .where(col(ClearanceRow.plan_id) == id)
        .values(
            requested_at=col(ClearanceRow.requested_at) + offset,
            expires_at=col(ClearanceRow.expires_at) + offset,
            decided_at=col(ClearanceRow.decided_at) + offset,
            revoked_at=col(ClearanceRow.revoked_at) + offset,
            valid_from=col(ClearanceRow.valid_from) + offset,
            valid_until=col(ClearanceRow.valid_until) + offset,
        )
        .execution_options(synchronize_session=False)
    )
    # Locking applies the due expiry and transitions.
    await lock_plan(session, id, now)
    await publish_plan_change(session, plan)
    await session.commit()
