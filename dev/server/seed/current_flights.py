"""One waiting clearance request and one active flight, dated from the current time."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from sqlmodel import col

from clearway.checks.area import CircleArea
from clearway.checks.enums import Category
from clearway.clearance_api.decisions import grant_clearance
from clearway.clearance_api.requests import request_clearance
from clearway.clearance_api.schemas import ClearanceRequest
from clearway.clearances.repository import get_latest_clearances
from clearway.pilots.membership import Member
from clearway.plans.decisions import Decision, decide_plan
from clearway.plans.enums import PlanStatus
from clearway.plans.models import PlanRow
from clearway.plans.schedule import lock_plans
from clearway.plans.schemas import PlanRequest
from clearway.plans.submission import submit_plan
from clearway.plans.transitions import OPEN_STATUSES
from dev.server.seed import samples
from dev.server.seed.plans import find_drone_id, skip_refused_sample
from dev.server.seed.seeder import Seeder

SUBMISSION_AGE = timedelta(hours=2)
FLIGHT_DURATION = timedelta(hours=2)


@dataclass(frozen=True)
class CurrentFlight:
    purpose: str
    pilot_email: str
    drone_name: str
    area: CircleArea
    start_offset: timedelta
    is_granted: bool


CURRENT_FLIGHTS = (
    CurrentFlight(
        purpose="Power line inspection",
        pilot_email=samples.ORG_PILOT.email,
        drone_name=samples.SURVEY_DRONE.name,
        area=CircleArea(type="Circle", center=(6.06, 49.59), radius_m=300),
        start_offset=timedelta(minutes=-5),
        is_granted=True,
    ),
    CurrentFlight(
        purpose="Church spire survey",
        pilot_email=samples.INDIVIDUAL.owner.email,
        drone_name=samples.MINI_DRONE.name,
        area=CircleArea(type="Circle", center=(6.023, 49.627), radius_m=150),
        start_offset=timedelta(minutes=5),
        is_granted=False,
    ),
)


async def seed_current_flights(seeder: Seeder) -> None:
    if not seeder.context.country_config.country.is_sample_data:
        return
    for sample in CURRENT_FLIGHTS:
        if pilot := await seeder.find_member(sample.pilot_email):
            async with skip_refused_sample(seeder, sample.purpose):
                plan = await _find_open_plan(seeder, pilot, sample)
                plan = plan or await _create_approved_plan(seeder, pilot, sample)
                await _seed_missing_clearance(seeder, pilot, plan, sample)


async def _find_open_plan(seeder: Seeder, pilot: Member, sample: CurrentFlight) -> PlanRow | None:
    is_sample = (col(PlanRow.pilot_id) == pilot.pilot.id) & (col(PlanRow.purpose) == sample.purpose)
    plans = await lock_plans(seeder.session, is_sample, seeder.now)
    return next((plan for plan in plans if plan.status in OPEN_STATUSES), None)


async def _create_approved_plan(seeder: Seeder, pilot: Member, sample: CurrentFlight) -> PlanRow:
    session, context = seeder.session, seeder.context
    start = seeder.now.replace(second=0, microsecond=0) + sample.start_offset
    request = PlanRequest(
        area=sample.area,
        max_height_m=60,
        start=start,
        end=start + FLIGHT_DURATION,
        category=Category.SPECIFIC,
        purpose=sample.purpose,
        drone_id=await find_drone_id(seeder, pilot, sample.drone_name),
        pilot_id=pilot.pilot.id,
    )
    submitted_at = seeder.now - SUBMISSION_AGE
    plan = await submit_plan(
        session, context, member=pilot, plan_id=uuid4(), request=request, now=submitted_at
    )
    if plan.status == PlanStatus.SUBMITTED:
        approver = await seeder.get_or_create_user(samples.APPROVER_EMAIL)
        decision = Decision(approver, PlanStatus.APPROVED, plan.version, note=None)
        await decide_plan(session, context, plan.id, decision, submitted_at)
    return plan


async def _seed_missing_clearance(
    seeder: Seeder, pilot: Member, plan: PlanRow, sample: CurrentFlight
) -> None:
    clearance = (await get_latest_clearances(seeder.session, [plan.id])).get(plan.id)
    if plan.status != PlanStatus.APPROVED or (clearance and clearance.is_open(seeder.now)):
        return
    lng, lat = sample.area.center
    request = ClearanceRequest(id=uuid4(), lat=lat, lng=lng, accuracy_m=5, position_age_s=1)
    await request_clearance(seeder.session, pilot, plan.id, request, seeder.now)
    if sample.is_granted:
        approver = await seeder.get_or_create_user(samples.APPROVER_EMAIL)
        await grant_clearance(seeder.session, seeder.context, request.id, approver, seeder.now)
