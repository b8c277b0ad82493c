"""The link between a log and its plan."""

from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.database import count_rows
from clearway.errors import DomainError, ErrorCode
from clearway.flight_logs.flight_times import TIME_TOLERANCE
from clearway.flight_logs.models import FlightLogRow
from clearway.pilots.membership import Member
from clearway.plans.access import build_id_filter, build_ownership_filter, get_plan
from clearway.plans.completion import complete_plan_after_flight, record_log_count
from clearway.plans.enums import PlanStatus
from clearway.plans.models import PlanRow
from clearway.plans.schedule import lock_plans


async def get_loggable_plan(
    session: AsyncSession, member: Member, plan_id: UUID | None
) -> PlanRow | None:
    if plan_id is None:
        return None
    plan = await get_plan(session, plan_id, build_ownership_filter(member))
    if plan.status == PlanStatus.DRAFT:
        raise DomainError(ErrorCode.INVALID_STATUS, f"plan_id={plan_id} has status=draft")
    return plan


async def update_linked_plans(
    session: AsyncSession,
    member: Member,
    log: FlightLogRow,
    *,
    previous_plan_id: UUID | None,
    now: datetime,
) -> None:
    """Only a new link completes a plan, so correcting an earlier flight never ends a later one."""
    if log.plan_id == previous_plan_id:
        return
    plan_ids = [linked_id for linked_id in (log.plan_id, previous_plan_id) if linked_id is not None]
    for plan in await lock_plans(session, build_id_filter(plan_ids), now):
        log_count = await count_rows(session, select(FlightLogRow).filter_by(plan_id=plan.id))
        await record_log_count(session, plan, log_count)
        if plan.id == log.plan_id:
            landed_before = log.actual_end + TIME_TOLERANCE
            await complete_plan_after_flight(
                session, plan, actor=member.user, landed_before=landed_before, now=now
            )
