"""Open plans that share space and time. All start at the ground, so their heights overlap."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import aliased
from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.checks.area import Area, PolygonArea
from clearway.checks.indexed_polygon import IndexedPolygon
from clearway.checks.limits import MAX_FLIGHT_DURATION
from clearway.checks.schemas import CheckRequest
from clearway.plans.access import build_id_filter
from clearway.plans.models import PlanRow
from clearway.plans.transitions import OPEN_STATUSES


async def get_overlaps_by_plan_id(
    session: AsyncSession, plans: Sequence[PlanRow]
) -> defaultdict[UUID, list[PlanRow]]:
    areas_by_plan_id = {plan.id: plan.area for plan in plans}
    other_plan = aliased(PlanRow)
    candidates = await session.exec(
        select(PlanRow.id, other_plan)
        .select_from(PlanRow)
        .join(other_plan, col(other_plan.id) != PlanRow.id)
        .where(
            build_id_filter(list(areas_by_plan_id)),
            col(other_plan.status).in_(OPEN_STATUSES),
            # Implied by the next two conditions, but it bounds the index scan.
            col(other_plan.start) > col(PlanRow.start) - MAX_FLIGHT_DURATION,
            other_plan.start < PlanRow.end,
            other_plan.end > PlanRow.start,
            other_plan.west <= PlanRow.east,
            other_plan.east >= PlanRow.west,
            other_plan.south <= PlanRow.north,
            other_plan.north >= PlanRow.south,
        )
        .order_by(col(other_plan.start), col(other_plan.id))
    )
    overlaps_by_plan_id: defaultdict[UUID, list[PlanRow]] = defaultdict(list)
    for plan_id, candidate in candidates:
        if _have_intersection(areas_by_plan_id[plan_id], candidate.area):
            overlaps_by_plan_id[plan_id].append(candidate)
    return overlaps_by_plan_id


def build_concurrent_filter(start: datetime, end: datetime) -> ColumnElement[bool]:
    """Match the open plans whose window intersects the window from `start` to `end`."""
    return and_(
        col(PlanRow.status).in_(OPEN_STATUSES),
        col(PlanRow.start) > start - MAX_FLIGHT_DURATION,
        col(PlanRow.start) < end,
        col(PlanRow.end) > start,
    )


async def has_other_operator_overlap(
    session: AsyncSession, operator_id: UUID, flight: CheckRequest
) -> bool:
    west, south, east, north = flight.area.create_shape().bounds
    candidates = await session.exec(
        select(PlanRow).where(
            PlanRow.operator_id != operator_id,
            build_concurrent_filter(flight.start, flight.end),
            PlanRow.west <= east,
            PlanRow.east >= west,
            PlanRow.south <= north,
            PlanRow.north >= south,
        )
    )
    return any(_have_intersection(flight.area, candidate.area) for candidate in candidates)


def _have_intersection(first: Area, second: Area) -> bool:
    if isinstance(second, PolygonArea):
        return first.create_shape().intersects(IndexedPolygon(second.coordinates))
    return first.create_shape().is_within_distance(second.center, second.radius_m)
