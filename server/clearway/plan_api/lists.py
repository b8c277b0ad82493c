"""A member's tabs and the approvers' queue."""

from sqlalchemy import ColumnElement
from sqlmodel import col, func, literal, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.checks.limits import MAX_FLIGHT_DURATION
from clearway.database import count_rows
from clearway.operators.models import OperatorRow
from clearway.pagination import fetch_page
from clearway.pilots.membership import Member
from clearway.plan_api.schemas import (
    PlanCounts,
    PlanPage,
    PlanQuery,
    QueuePage,
    QueuePlan,
    QueueQuery,
)
from clearway.plan_api.serialization import PlanSerializer
from clearway.plans.access import build_ownership_filter
from clearway.plans.enums import STATUSES_BY_TAB, PlanStatus, PlanTab
from clearway.plans.models import PlanRow
from clearway.plans.overlaps import get_overlaps_by_plan_id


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
    )
    return PlanPage(
        items=await serializer.serialize_plans(plans),
        next_cursor=next_cursor,
        counts=await _count_plans_by_tab(session, condition),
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
        statement = statement.join(OperatorRow).where(_build_search_filter(query.search))
    plans, next_cursor = await fetch_page(
        session, statement, query, time_column=col(PlanRow.submitted_at), id_column=col(PlanRow.id)
    )
    overlaps_by_plan_id = await get_overlaps_by_plan_id(session, plans)
    items = [
        QueuePlan(**vars(plan), overlap_count=len(overlaps_by_plan_id[plan.id]))
        for plan in await serializer.serialize_plans(plans)
    ]
    is_only_page = not query.cursor and next_cursor is None
    total_count = len(plans) if is_only_page else await count_rows(session, statement)
    return QueuePage(items=items, next_cursor=next_cursor, total_count=total_count)


def _build_tab_filter(tab: PlanTab) -> ColumnElement[bool]:
    return col(PlanRow.status).in_(STATUSES_BY_TAB[tab])


async def _count_plans_by_tab(session: AsyncSession, condition: ColumnElement[bool]) -> PlanCounts:
    counts = [
        select(func.count())
        .select_from(PlanRow)
        .where(condition, _build_tab_filter(tab))
        .label(tab)
        for tab in PlanTab
    ]
    row = (await session.exec(select(*counts))).one()
    return PlanCounts.model_validate(row, from_attributes=True)


def _build_search_filter(search: str) -> ColumnElement[bool]:
    """`search` is a single line, so a match cannot span two fields."""
    searched_text = func.concat_ws(
        "\n",
        PlanRow.reference,
        func.replace(PlanRow.reference, "-", ""),
        PlanRow.purpose,
        func.jsonb_extract_path_text(PlanRow.pilot, "name"),
        OperatorRow.legal_name,
        OperatorRow.registration_no,
    )
    return func.strpos(func.lower(searched_text), func.lower(search)) > 0
