"""A pilot's request for take-off clearance."""

from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.checks.area import Area
from clearway.clearance_api.schemas import ClearanceRequest
from clearway.clearances.limits import (
    MAX_AREA_DISTANCE_M,
    MAX_POSITION_AGE_S,
    MAX_POSITION_ERROR_M,
    REQUEST_TIMEOUT,
)
from clearway.clearances.models import ClearanceRow
from clearway.clearances.repository import get_latest_clearances
from clearway.errors import DomainError, ErrorCode, NotFoundError
from clearway.notifications.enums import NotificationKind
from clearway.pilots.membership import Member
from clearway.plans.enums import PlanStatus
from clearway.plans.models import PlanRow
from clearway.plans.review_requests import notify_approvers
from clearway.plans.schedule import get_clearance_opening_time, lock_owned_plan
from clearway.plans.transitions import publish_plan_change, require_plan_status


async def request_clearance(
    session: AsyncSession, member: Member, plan_id: UUID, request: ClearanceRequest, now: datetime
) -> PlanRow:
    plan = await lock_owned_plan(session, member, plan_id, now)
    if plan.pilot_id != member.pilot.id:
        raise DomainError(
            ErrorCode.NOT_PLAN_PILOT, f"plan has pilot_id={plan.pilot_id}, not {member.pilot.id}"
        )
    if stored_clearance := await session.get(ClearanceRow, request.id):
        if stored_clearance.plan_id != plan.id:
            raise NotFoundError("clearance", request.id)
        return plan

    _require_open_window(plan, now)
    latest_clearance = (await get_latest_clearances(session, [plan.id])).get(plan.id)
    if latest_clearance is not None and latest_clearance.is_open(now):
        raise DomainError(
            ErrorCode.CLEARANCE_ALREADY_REQUESTED,
            f"clearance_id={latest_clearance.id} has status={latest_clearance.status}",
        )
    _require_valid_position(plan.area, request)
    session.add(
        ClearanceRow(
            id=request.id,
            plan_id=plan.id,
            sequence_number=latest_clearance.sequence_number + 1 if latest_clearance else 1,
            requested_at=now,
            lat=request.lat,
            lng=request.lng,
            expires_at=min(now + REQUEST_TIMEOUT, plan.end),
        )
    )
    await notify_approvers(
        session, [plan], now, kind=NotificationKind.CLEARANCE, template="clearance_requested"
    )
    await publish_plan_change(session, plan)
    return plan


def _require_open_window(plan: PlanRow, now: datetime) -> None:
    # A locked plan whose end has passed is no longer approved.
    require_plan_status(plan, PlanStatus.APPROVED)
    opens_at = get_clearance_opening_time(plan)
    if opens_at is None:
        raise DomainError(ErrorCode.INVALID_STATUS, "plan has needs_clearance=False")
    if now < opens_at:
        raise DomainError(ErrorCode.CLEARANCE_TOO_EARLY, f"now={now} precedes opens_at={opens_at}")


def _require_valid_position(area: Area, request: ClearanceRequest) -> None:
    if request.position_age_s > MAX_POSITION_AGE_S:
        raise DomainError(
            ErrorCode.POSITION_STALE,
            f"position_age_s={request.position_age_s} exceeds max_age_s={MAX_POSITION_AGE_S}",
        )
    if request.accuracy_m > MAX_POSITION_ERROR_M:
        raise DomainError(
            ErrorCode.POSITION_IMPRECISE,
            f"accuracy_m={request.accuracy_m} exceeds max_error_m={MAX_POSITION_ERROR_M}",
        )
    position = (request.lng, request.lat)
    if not area.create_shape().is_within_distance(position, MAX_AREA_DISTANCE_M):
        raise DomainError(
            ErrorCode.POSITION_TOO_FAR,
            f"position={position} is over max_distance_m={MAX_AREA_DISTANCE_M} from the area",
        )
