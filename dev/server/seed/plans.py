"""Selects the sample plans that are missing, and dates them."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import select

from clearway.database import count_rows
from clearway.drones.service import select_visible_drones
from clearway.errors import DomainError
from clearway.logs import logger
from clearway.pilots.membership import Member
from clearway.plans.blockers import APPROVAL_LEAD_TIME
from clearway.plans.models import PlanRow
from clearway.plans.schemas import PlanRequest
from dev.server.seed.models import SamplePlan, SampleWindow
from dev.server.seed.plan_history import seed_plan_history
from dev.server.seed.plan_samples import PLANS_BY_OWNER_EMAIL
from dev.server.seed.seeder import Seeder


async def seed_missing_plans(seeder: Seeder) -> None:
    """Store each past sample once, and each future sample again after its flight has ended."""
    if not seeder.context.country_config.country.is_sample_data:
        return
    for owner_email, samples in PLANS_BY_OWNER_EMAIL.items():
        owner = await seeder.find_member(owner_email)
        if owner is None:
            continue
        for sample in samples:
            if not await _is_stored(seeder, owner, sample):
                await _seed_plan(seeder, owner, sample)


async def _is_stored(seeder: Seeder, owner: Member, sample: SamplePlan) -> bool:
    statement = select(PlanRow).filter_by(operator_id=owner.operator.id, purpose=sample.purpose)
    if sample.window.day_offset >= 0:
        statement = statement.where(PlanRow.end > seeder.now)
    return await count_rows(seeder.session, statement) > 0


async def _seed_plan(seeder: Seeder, owner: Member, sample: SamplePlan) -> None:
    creator = await seeder.find_member(sample.pilot.email)
    if creator is None or creator.operator.id != owner.operator.id:
        return
    request = await _build_request(seeder, creator, sample)
    async with skip_refused_sample(seeder, sample.purpose):
        await seed_plan_history(seeder, creator, sample, request)


@asynccontextmanager
async def skip_refused_sample(seeder: Seeder, purpose: str) -> AsyncIterator[None]:
    """Roll back a sample that the operator can no longer submit, as with an archived drone."""
    try:
        async with seeder.session.begin_nested():
            yield
    except DomainError as error:
        logger.warning("sample_plan_skipped", purpose=purpose, reason=error.detail)


async def find_drone_id(seeder: Seeder, member: Member, drone_name: str) -> UUID | None:
    drones = await seeder.session.exec(select_visible_drones(member))
    return {drone.name: drone.id for drone in drones}.get(drone_name)


async def _build_request(seeder: Seeder, creator: Member, sample: SamplePlan) -> PlanRequest:
    start, end = _resolve_window(seeder, sample.window)
    return PlanRequest(
        area=sample.area,
        max_height_m=sample.max_height_m,
        start=start,
        end=end,
        category=sample.category,
        purpose=sample.purpose,
        notes=sample.notes,
        drone_id=await find_drone_id(seeder, creator, sample.drone.name),
        pilot_id=creator.pilot.id,
    )


def _resolve_window(seeder: Seeder, window: SampleWindow) -> tuple[datetime, datetime]:
    """A flight of today moves to tomorrow if it starts too soon for an approval."""
    flight_date = seeder.today + timedelta(days=window.day_offset)
    start = datetime.combine(flight_date, window.start, seeder.context.country_config.time_zone)
    if window.day_offset == 0 and start < seeder.now + APPROVAL_LEAD_TIME:
        start += timedelta(days=1)
    return start, datetime.combine(start.date(), window.end, start.tzinfo)
