"""Conflicts with other open plans. They never block a submission."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.plans.enums import BookingWarning
from clearway.plans.models import PlanRow
from clearway.plans.overlaps import build_concurrent_filter, has_other_operator_overlap
from clearway.plans.schemas import PreflightRequest


async def list_booking_warnings(
    session: AsyncSession, operator_id: UUID, request: PreflightRequest
) -> list[BookingWarning]:
    statement = select(PlanRow.drone_id, PlanRow.pilot_id).where(
        PlanRow.operator_id == operator_id,
        col(PlanRow.id).is_distinct_from(request.plan_id),
        build_concurrent_filter(request.start, request.end),
    )
    bookings = (await session.exec(statement)).all()
    warnings = []
    if request.drone_id and any(drone_id == request.drone_id for drone_id, _ in bookings):
        warnings.append(BookingWarning.DRONE_BOOKED)
    if request.pilot_id and any(pilot_id == request.pilot_id for _, pilot_id in bookings):
        warnings.append(BookingWarning.PILOT_BOOKED)
    # `plan_id` does not apply here, so the result cannot confirm another operator's plan id.
    if await has_other_operator_overlap(session, operator_id, request):
        warnings.append(BookingWarning.OTHER_OPERATOR_OVERLAP)
    return warnings
