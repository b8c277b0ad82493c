"""The airspace check of a plan, and its stored result."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.checks.airspace import (
    Airspace,
    CheckResult,
    check_airspace,
    get_verdict,
    is_clearance_needed,
)
from clearway.plans.models import PlanRow
from clearway.plans.schemas import PlanRequest
from clearway.plans.snapshots import ZoneSnapshot
from clearway.zones.models import ZoneRow
from clearway.zones.schemas import Zone

Flight = PlanRow | PlanRequest


def check_flight(airspace: Airspace, flight: Flight) -> CheckResult:
    return check_airspace(
        airspace,
        area=flight.area,
        max_height_m=flight.max_height_m,
        start=flight.start,
        end=flight.end,
        category=flight.category,
    )


async def get_content_hashes(
    session: AsyncSession, condition: ColumnElement[bool]
) -> dict[UUID, str]:
    rows = await session.exec(select(ZoneRow.id, ZoneRow.content_hash).where(condition))
    return dict(rows.all())


def create_zone_snapshots(
    zones: Sequence[Zone], hashes_by_zone_id: Mapping[UUID, str]
) -> list[ZoneSnapshot]:
    return [ZoneSnapshot(**dict(zone), content_hash=hashes_by_zone_id[zone.id]) for zone in zones]


def set_plan_zones(plan: PlanRow, zones: list[ZoneSnapshot], revision: int) -> None:
    """`zones` must be sorted strictest first."""
    plan.zones = zones
    plan.zone_revision = revision
    plan.verdict = get_verdict(zones)
    plan.ats_coordination = any(zone.ats_coordination for zone in zones)
    plan.needs_clearance = is_clearance_needed(zones, plan.category)
