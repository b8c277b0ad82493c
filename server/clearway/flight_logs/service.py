from datetime import datetime
from math import ceil
from typing import Any
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.errors import NotFoundError
from clearway.flight_logs.access import get_log
from clearway.flight_logs.deviations import list_deviations
from clearway.flight_logs.enums import FlightLogAction
from clearway.flight_logs.flight_times import validate_flight_times
from clearway.flight_logs.models import FlightLogRow
from clearway.flight_logs.plan_links import get_loggable_plan, update_linked_plans
from clearway.flight_logs.schemas import FlightLog, FlightLogRequest
from clearway.pilots.membership import Member
from clearway.pilots.models import PilotRow
from clearway.plans.fleet_snapshots import create_pilot_snapshot, get_drone_snapshot
from clearway.plans.models import PlanRow
from clearway.plans.snapshots import PilotSnapshot


async def save_log(
    session: AsyncSession, member: Member, log_id: UUID, request: FlightLogRequest, now: datetime
) -> FlightLogRow:
    """The caller holds the operator's lock, which serializes retries of one `log_id`."""
    validate_flight_times(request.actual_start, request.actual_end, now=now)
    if await session.get(FlightLogRow, log_id) is None:
        return await _create_log(session, member, log_id, request, now)
    log = await get_log(session, member, log_id)
    await _correct_log(session, member, log, request, now)
    return log


def serialize_log(log: FlightLogRow) -> FlightLog:
    return FlightLog(**vars(log), available_actions=[FlightLogAction.EDIT])


async def _create_log(
    session: AsyncSession, member: Member, log_id: UUID, request: FlightLogRequest, now: datetime
) -> FlightLogRow:
    plan = await get_loggable_plan(session, member, request.plan_id)
    log = FlightLogRow(
        **_get_column_values(request, plan, stored_purpose=""),
        id=log_id,
        operator_id=member.operator.id,
        drone=await get_drone_snapshot(session, member, request.drone_id),
        pilot=await _get_pilot_snapshot(session, member, request.pilot_id),
        deviations=await list_deviations(session, member.operator.id, request, plan),
        created_at=now,
    )
    session.add(log)
    await update_linked_plans(session, member, log, previous_plan_id=None, now=now)
    return log


async def _correct_log(
    session: AsyncSession,
    member: Member,
    log: FlightLogRow,
    request: FlightLogRequest,
    now: datetime,
) -> None:
    previous_plan_id = log.plan_id
    if log.plan_id is not None and log.plan_id == request.plan_id:
        # The log's pilot need not be an owner of its plan.
        plan = await session.get(PlanRow, log.plan_id)
    else:
        plan = await get_loggable_plan(session, member, request.plan_id)
    values = _get_column_values(request, plan, stored_purpose=log.purpose)
    if all(getattr(log, name) == value for name, value in values.items()):
        return

    if request.drone_id != log.drone_id:
        log.drone = await get_drone_snapshot(session, member, request.drone_id)
    if request.pilot_id != log.pilot_id:
        log.pilot = await _get_pilot_snapshot(session, member, request.pilot_id)
    log.deviations = await list_deviations(session, member.operator.id, request, plan)
    log.corrected_at = now
    log.sqlmodel_update(values)
    await update_linked_plans(session, member, log, previous_plan_id=previous_plan_id, now=now)


def _get_column_values(
    request: FlightLogRequest, plan: PlanRow | None, *, stored_purpose: str
) -> dict[str, Any]:
    own_purpose = stored_purpose if request.purpose is None else request.purpose
    return dict(request) | {
        "purpose": plan.purpose if plan else own_purpose,
        "plan_reference": plan.reference if plan else None,
        "duration_s": ceil((request.actual_end - request.actual_start).total_seconds()),
    }


async def _get_pilot_snapshot(
    session: AsyncSession, member: Member, pilot_id: UUID
) -> PilotSnapshot | None:
    """Accepts a removed pilot. Returns None for one whose account is deleted."""
    pilot = await session.get(PilotRow, pilot_id)
    is_permitted = member.is_owner or pilot_id == member.pilot.id
    if pilot is None or pilot.operator_id != member.operator.id or not is_permitted:
        raise NotFoundError("pilot", pilot_id)
    return create_pilot_snapshot(pilot)
