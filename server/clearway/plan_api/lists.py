"""A member's tabs and the approvers' queue."""

from sqlalchemy import ColumnElement
from sqlmodel import col, func, literal, literal_column, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.checks.limits import MAX_FLIGHT_DURATION
from clearway.database import count_rows
from clearway.operators.models import OperatorRow
from clearway.pagination import fetch_counted_page, fetch_page
from clearway.pilots.membership import Member
from clearway.plan_api.schemas import (
    PlanPage,
    PlanQuery,
    QueuePage,
    QueuePlan,
    QueueQuery,
)
from clearway.plan_api.serialization import PlanSerializer
from clearway.plans.access import build_ownership_filter
from clearway.plans.enums import STATUSES_BY_TAB, PlanStatus, PlanTab
from clearway.plans.models import SEARCH_EXPRESSIONS, PlanRow
from clearway.plans.overlaps import get_overlap_ids_by_plan_id


async def get_plan_page(
    session: AsyncSession, serializer: PlanSerializer, member: Member | None, query: PlanQuery
) -> PlanPage:
    condition = build_ownership_filter(member)
    if query.from_time is not None:
        condition &= col(PlanRow.end) > query.from_time
        # Implied by the previous condition, but it bounds the index scan.
        condition &= col(PlanRow.start) > literal(query.from_time) - MAX_FLIGHT_DURATION
    if query.to_time is not None:
        condition &= col(PlanRow.start) < query.to_time
    plans, next_cursor = await fetch_page(
        session,
        select(PlanRow).where(condition, _build_tab_filter(query.tab)),
        query,
        time_column=col(PlanRow.start),
        id_column=col(PlanRow.id),
        is_descending=query.tab == PlanTab.PAST,
        is_filter_in_index=True,
    )
    pending_plans = select(PlanRow).where(condition, _build_tab_filter(PlanTab.PENDING))
    return PlanPage(
        items=await serializer.serialize_plans_for_member(plans, member),
        next_cursor=next_cursor,
        pending_count=None if query.cursor else await count_rows(session, pending_plans),
    )


async def get_queue_page(
    session: AsyncSession, serializer: PlanSerializer, query: QueueQuery
) -> QueuePage:
    filters = query.model_dump(
        include={"category", "ats_coordination", "needs_clearance"},
        exclude_none=True,
        by_alias=False,
    )
    statement = select(PlanRow).filter_by(status=PlanStatus.SUBMITTED, **filters)
    if query.search is not None:
        statement = statement.where(_build_search_filter(query.search))
    plans, next_cursor, total_count = await fetch_counted_page(
        session, statement, query, time_column=col(PlanRow.submitted_at), id_column=col(PlanRow.id)
    )
    overlap_ids_by_plan_id = await get_overlap_ids_by_plan_id(session, plans)
    items = [
        QueuePlan(**vars(plan), overlap_count=len(overlap_ids_by_plan_id[plan.id]))
        for plan in await serializer.serialize_plans(plans)
    ]
    return QueuePage(items=items, next_cursor=next_cursor, total_count=total_count)


def _build_tab_filter(tab: PlanTab) -> ColumnElement[bool]:
    return col(PlanRow.status).in_(STATUSES_BY_TAB[tab])


def _build_search_filter(search: str) -> ColumnElement[bool]:
    term = func.lower(search)

    def match_any(*lowercase_fields: ColumnElement[str]) -> ColumnElement[bool]:
        return or_(*(func.strpos(field, term) > 0 for field in lowercase_fields))

    operator_ids = select(OperatorRow.id).where(
        match_any(func.lower(OperatorRow.legal_name), func.lower(OperatorRow.registration_no))
    )
    has_plan_match = match_any(*map(literal_column, SEARCH_EXPRESSIONS))
    return has_plan_match | col(PlanRow.operator_id).in_(operator_ids)
