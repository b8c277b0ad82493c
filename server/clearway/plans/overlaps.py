"""Open plans that share space and time. All start at the ground, so their heights overlap."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import aliased
from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from clearway.checks.area import Area, PolygonArea
from clearway.checks.indexed_polygon import IndexedPolygon
from clearway.checks.limits import MAX_FLIGHT_DURATION
from clearway.checks.schemas import CheckRequest
from clearway.database.filters import build_parameter_filter
from clearway.plans.models import PlanRow
from clearway.plans.transitions import OPEN_STATUSES


async def get_overlap_ids_by_plan_id(
    session: AsyncSession, plans: Sequence[PlanRow]
) -> defaultdict[UUID, list[UUID]]:
    areas_by_plan_id = {plan.id: plan.area for plan in plans}
    candidates = await session.exec(
        _select_candidates(), params={"plan_ids": list(areas_by_plan_id)}
    )
    overlap_ids_by_plan_id: defaultdict[UUID, list[UUID]] = defaultdict(list)
    for plan_id, candidate_id, candidate_area in candidates:
        if _have_intersection(areas_by_plan_id[plan_id], candidate_area):
            overlap_ids_by_plan_id[plan_id].append(candidate_id)
    return overlap_ids_by_plan_id


@cache
def _select_candidates() -> Select[tuple[UUID, UUID, Area]]:
    """Cached, because building an alias takes longer than running the statement."""
    other_plan = aliased(PlanRow)
    return (
        select(col(PlanRow.id), col(other_plan.id), col(other_plan.area))
        .select_from(PlanRow)
        .join(other_plan, col(other_plan.id) != PlanRow.id)
        .where(
            build_parameter_filter(col(PlanRow.id), "plan_ids"),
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
    )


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
