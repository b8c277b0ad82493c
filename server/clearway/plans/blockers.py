"""The rules that prevent the submission or the approval of a plan."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.checks.airspace import CheckResult
from clearway.checks.enums import Verdict
from clearway.checks.limits import START_TOLERANCE
from clearway.documents.service import has_valid_insurance
from clearway.drones.models import DroneRow
from clearway.errors import DomainError, ErrorCode
from clearway.expiry import ExpiryStatus
from clearway.operators.enums import OperatorStatus
from clearway.operators.models import OperatorRow
from clearway.pilots.enums import PilotStatus
from clearway.pilots.models import DroneAssignmentRow, PilotRow
from clearway.pilots.service import get_certificate_status
from clearway.plans.airspace import Flight
from clearway.plans.enums import SubmissionBlocker

APPROVAL_LEAD_TIME = timedelta(hours=1)
START_STEP_MIN = 5

BLOCKER_BY_OPERATOR_STATUS = {
    OperatorStatus.DRAFT: SubmissionBlocker.REGISTRATION_REQUIRED,
    OperatorStatus.SUBMITTED: SubmissionBlocker.OPERATOR_PENDING,
    OperatorStatus.SUSPENDED: SubmissionBlocker.OPERATOR_SUSPENDED,
}


async def list_approval_blockers(
    session: AsyncSession,
    operator: OperatorRow,
    flight: Flight,
    result: CheckResult,
    time_zone: ZoneInfo,
) -> list[SubmissionBlocker]:
    # A flight across midnight needs documents that are valid on its last day. `end` is exclusive.
    flight_date = (flight.end - timedelta.resolution).astimezone(time_zone).date()
    blockers = (
        BLOCKER_BY_OPERATOR_STATUS.get(operator.status),
        await _find_insurance_blocker(session, operator, flight_date),
        await _find_drone_blocker(session, flight),
        await _find_pilot_blocker(session, flight.pilot_id, flight_date),
        _find_airspace_blocker(result),
    )
    return [blocker for blocker in blockers if blocker is not None]


async def list_submission_blockers(
    session: AsyncSession,
    operator: OperatorRow,
    flight: Flight,
    result: CheckResult,
    time_zone: ZoneInfo,
    now: datetime,
) -> list[SubmissionBlocker]:
    blockers = await list_approval_blockers(session, operator, flight, result, time_zone)
    if now - flight.start > START_TOLERANCE or flight.end <= now:
        blockers.append(SubmissionBlocker.START_IN_PAST)
    elif result.verdict == Verdict.APPROVAL_REQUIRED and flight.start - now < APPROVAL_LEAD_TIME:
        blockers.append(SubmissionBlocker.START_TOO_SOON)
    if not flight.purpose:
        blockers.append(SubmissionBlocker.PURPOSE_REQUIRED)
    return blockers


def require_no_blockers(blockers: Sequence[SubmissionBlocker]) -> None:
    if blockers:
        raise DomainError(ErrorCode(blockers[0]), f"plan has blockers={','.join(blockers)}")


def compute_earliest_start(now: datetime) -> datetime:
    """Return a round time that satisfies APPROVAL_LEAD_TIME for at least START_STEP_MIN."""
    time = now + APPROVAL_LEAD_TIME + timedelta(minutes=2 * START_STEP_MIN)
    return time.replace(minute=time.minute - time.minute % START_STEP_MIN, second=0, microsecond=0)


async def _find_insurance_blocker(
    session: AsyncSession, operator: OperatorRow, flight_date: date
) -> SubmissionBlocker | None:
    if not operator.has_uploaded_insurance:
        return None
    is_insured = await has_valid_insurance(session, operator.id, flight_date)
    return None if is_insured else SubmissionBlocker.INSURANCE_EXPIRED


async def _find_drone_blocker(session: AsyncSession, flight: Flight) -> SubmissionBlocker | None:
    if flight.drone_id is None:
        return SubmissionBlocker.DRONE_REQUIRED
    drone = await session.get_one(DroneRow, flight.drone_id)
    if drone.archived:
        return SubmissionBlocker.DRONE_ARCHIVED
    statement = select(DroneAssignmentRow.pilot_id).where(DroneAssignmentRow.drone_id == drone.id)
    assigned_pilot_ids = set(await session.exec(statement))
    if flight.pilot_id and assigned_pilot_ids and flight.pilot_id not in assigned_pilot_ids:
        return SubmissionBlocker.DRONE_NOT_ASSIGNED
    return None


async def _find_pilot_blocker(
    session: AsyncSession, pilot_id: UUID | None, flight_date: date
) -> SubmissionBlocker | None:
    if pilot_id is None:
        return SubmissionBlocker.PILOT_REQUIRED
    pilot = await session.get_one(PilotRow, pilot_id)
    if pilot.status != PilotStatus.ACTIVE:
        return SubmissionBlocker.PILOT_NOT_ACTIVE
    certificate_status = get_certificate_status(pilot, flight_date)
    if certificate_status is None:
        return SubmissionBlocker.CERTIFICATE_MISSING
    if certificate_status == ExpiryStatus.EXPIRED:
        return SubmissionBlocker.CERTIFICATE_EXPIRED
    return None


def _find_airspace_blocker(result: CheckResult) -> SubmissionBlocker | None:
    if result.unavailable_reason is not None:
        return SubmissionBlocker(result.unavailable_reason)
    return SubmissionBlocker.AREA_PROHIBITED if result.verdict == Verdict.PROHIBITED else None
