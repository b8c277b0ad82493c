import secrets
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.checks.flight_window import validate_flight_window
from clearway.database import count_rows
from clearway.live.events import LiveResource, publish_change
from clearway.pilots.membership import Member
from clearway.pilots.service import get_pilot
from clearway.plans.access import list_owner_user_ids
from clearway.plans.enums import PlanStatus
from clearway.plans.fleet_snapshots import create_pilot_snapshot, get_drone_snapshot
from clearway.plans.models import PlanRow
from clearway.plans.schedule import lock_owned_plan
from clearway.plans.schemas import PlanRequest

# Omits 0, 1, I, L and O, which are easily confused.
REFERENCE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


async def save_draft(
    session: AsyncSession, member: Member, plan_id: UUID, request: PlanRequest, now: datetime
) -> PlanRow:
    """Return a plan that is no longer a draft unchanged: an offline save can arrive late."""
    if await session.get(PlanRow, plan_id) is None:
        return await _create_draft(session, member, plan_id, request, now)
    plan = await lock_owned_plan(session, member, plan_id, now)
    if plan.status == PlanStatus.DRAFT:
        await _update_draft(session, member, plan, request, now)
    return plan


async def validate_draft(
    session: AsyncSession, member: Member, request: PlanRequest, now: datetime
) -> dict[str, Any]:
    """Return the column values for `request`, whose times may be in the past."""
    validate_flight_window(request.start, request.end, now=min(now, request.start))
    west, south, east, north = request.area.create_shape().bounds
    drone = (
        await get_drone_snapshot(session, member, request.drone_id) if request.drone_id else None
    )
    pilot = await get_pilot(session, member, request.pilot_id) if request.pilot_id else None
    return dict(request) | {
        "west": west,
        "south": south,
        "east": east,
        "north": north,
        "drone": drone,
        "pilot": create_pilot_snapshot(pilot) if pilot else None,
    }


async def _create_draft(
    session: AsyncSession, member: Member, plan_id: UUID, request: PlanRequest, now: datetime
) -> PlanRow:
    plan = PlanRow(
        **await validate_draft(session, member, request, now),
        id=plan_id,
        reference=await _generate_reference(session),
        operator_id=member.operator.id,
        creator_id=member.user.id,
        created_at=now,
        updated_at=now,
    )
    session.add(plan)
    owner_ids = await list_owner_user_ids(session, plan)
    await publish_change(session, LiveResource.PLANS, plan.id, user_ids=owner_ids)
    return plan


async def _update_draft(
    session: AsyncSession, member: Member, plan: PlanRow, request: PlanRequest, now: datetime
) -> None:
    values = await validate_draft(session, member, request, now)
    previous_owner_ids = await list_owner_user_ids(session, plan)
    plan.sqlmodel_update(values)
    if session.is_modified(plan):
        plan.version += 1
        plan.updated_at = now
        owner_ids = previous_owner_ids | await list_owner_user_ids(session, plan)
        await publish_change(session, LiveResource.PLANS, plan.id, user_ids=owner_ids)


async def _generate_reference(session: AsyncSession) -> str:
    while True:
        characters = "".join(secrets.choice(REFERENCE_ALPHABET) for _ in range(6))
        reference = f"{characters[:3]}-{characters[3:]}"
        if await count_rows(session, select(PlanRow).where(PlanRow.reference == reference)) == 0:
            return reference
