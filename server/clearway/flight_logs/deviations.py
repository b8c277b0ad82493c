"""Compares a flight with its plan, and with the decisions that applied at its take-off."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.checks.limits import MAX_HEIGHT_M
from clearway.clearances.enums import LandingCause
from clearway.clearances.models import ClearanceRow, LandingOrderRow
from clearway.database import count_rows
from clearway.flight_logs.enums import Deviation
from clearway.flight_logs.flight_times import TIME_TOLERANCE
from clearway.flight_logs.schemas import FlightLogRequest
from clearway.operators.enums import ReviewAction
from clearway.operators.models import OperatorDecisionRow
from clearway.plans.enums import PlanStatus
from clearway.plans.models import PlanEventRow, PlanRow

APPROVED_STATUSES = (PlanStatus.APPROVED, PlanStatus.ACTIVE, PlanStatus.COMPLETED)


async def list_deviations(
    session: AsyncSession, operator_id: UUID, flight: FlightLogRequest, plan: PlanRow | None
) -> list[Deviation]:
    start, end = flight.actual_start, flight.actual_end
    flags_by_deviation = {
        Deviation.ABOVE_HEIGHT_LIMIT: flight.max_height_m > MAX_HEIGHT_M,
        Deviation.OPERATOR_SUSPENDED: await _was_suspended(session, operator_id, start)
        and await _was_suspended(session, operator_id, start + TIME_TOLERANCE),
    }
    if plan is not None:
        flags_by_deviation |= {
            Deviation.NOT_APPROVED: not await _was_approved(session, plan, start),
            Deviation.NOT_CLEARED: await _was_clearance_required(session, plan)
            and not await _was_cleared(session, plan, start),
            Deviation.ABOVE_PLANNED_HEIGHT: flight.max_height_m > plan.max_height_m,
            Deviation.OUTSIDE_WINDOW: max(plan.start - start, end - plan.end) >= TIME_TOLERANCE,
            Deviation.DIFFERENT_DRONE: plan.drone_id not in (None, flight.drone_id),
            Deviation.DIFFERENT_PILOT: plan.pilot_id not in (None, flight.pilot_id),
        }
    return [deviation for deviation in Deviation if flags_by_deviation.get(deviation)]


async def _was_suspended(session: AsyncSession, operator_id: UUID, time: datetime) -> bool:
    latest_action = await session.scalar(
        select(OperatorDecisionRow.action)
        .where(
            OperatorDecisionRow.operator_id == operator_id, OperatorDecisionRow.decided_at < time
        )
        .order_by(col(OperatorDecisionRow.reviewed_version).desc())
    )
    return latest_action == ReviewAction.SUSPEND


async def _was_approved(session: AsyncSession, plan: PlanRow, time: datetime) -> bool:
    # A landing order ends the approval without a status change. A revocation is NOT_CLEARED.
    earlier_orders = select(LandingOrderRow).where(
        LandingOrderRow.plan_id == plan.id,
        LandingOrderRow.cause != LandingCause.CLEARANCE_REVOKED,
        LandingOrderRow.issued_at <= time - TIME_TOLERANCE,
    )
    if await count_rows(session, earlier_orders) > 0:
        return False
    statuses = [
        await _get_status_at(session, plan, time),
        await _get_status_at(session, plan, time + TIME_TOLERANCE),
    ]
    return any(status in APPROVED_STATUSES for status in statuses)


async def _get_status_at(session: AsyncSession, plan: PlanRow, time: datetime) -> PlanStatus | None:
    latest_event = await session.scalar(
        select(PlanEventRow)
        .where(PlanEventRow.plan_id == plan.id, PlanEventRow.occurred_at < time)
        .order_by(col(PlanEventRow.version).desc())
    )
    return latest_event.to_status if latest_event else None


async def _was_clearance_required(session: AsyncSession, plan: PlanRow) -> bool:
    """A re-check can set `needs_clearance` on a plan that has already activated without one."""
    if plan.needs_clearance and plan.status in (PlanStatus.ACTIVE, PlanStatus.COMPLETED):
        return await count_rows(session, select(ClearanceRow).filter_by(plan_id=plan.id)) > 0
    return plan.needs_clearance


async def _was_cleared(session: AsyncSession, plan: PlanRow, time: datetime) -> bool:
    valid_clearances = select(ClearanceRow).where(
        ClearanceRow.plan_id == plan.id,
        col(ClearanceRow.valid_from) < time + TIME_TOLERANCE,
        col(ClearanceRow.valid_until) > time,
        col(ClearanceRow.revoked_at).is_(None) | (col(ClearanceRow.revoked_at) > time),
    )
    return await count_rows(session, valid_clearances) > 0
