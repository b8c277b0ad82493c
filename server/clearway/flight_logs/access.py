"""The operator's owner sees every log; another pilot sees the logs of their own flights."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, false, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.errors import NotFoundError
from clearway.flight_logs.models import FlightLogRow
from clearway.flight_logs.schemas import FlightLogFilters
from clearway.pilots.enums import PilotStatus
from clearway.pilots.membership import Member, build_former_pilot_filter
from clearway.pilots.models import PilotRow


def build_log_filter(member: Member | None, filters: FlightLogFilters) -> ColumnElement[bool]:
    condition = _build_visibility_filter(member)
    if filters.from_time is not None:
        condition &= col(FlightLogRow.actual_start) >= filters.from_time
    if filters.to_time is not None:
        condition &= col(FlightLogRow.actual_start) < filters.to_time
    if filters.drone_id is not None:
        condition &= col(FlightLogRow.drone_id) == filters.drone_id
    if filters.pilot_id is not None:
        condition &= col(FlightLogRow.pilot_id) == filters.pilot_id
    if filters.incident is not None:
        condition &= col(FlightLogRow.incident) == filters.incident
    return condition


async def get_log(session: AsyncSession, member: Member, log_id: UUID) -> FlightLogRow:
    statement = select(FlightLogRow).where(
        FlightLogRow.id == log_id, _build_visibility_filter(member)
    )
    log = (await session.exec(statement)).first()
    if log is None:
        raise NotFoundError("flight log", log_id)
    return log


def _build_visibility_filter(member: Member | None) -> ColumnElement[bool]:
    if member is None:
        return false()
    is_in_operator = col(FlightLogRow.operator_id) == member.operator.id
    if member.pilot.status == PilotStatus.REMOVED:
        # A former member has one pilot record for each time that they joined.
        pilot_ids = select(PilotRow.id).where(build_former_pilot_filter(member.user))
        return is_in_operator & col(FlightLogRow.pilot_id).in_(pilot_ids)
    if member.is_owner:
        return is_in_operator
    return is_in_operator & (col(FlightLogRow.pilot_id) == member.pilot.id)
