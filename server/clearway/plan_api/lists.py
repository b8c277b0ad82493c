"""A member's tabs and the approvers' queue."""

from sqlmodel import col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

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
from clearway.plans.enums import PlanStatus, PlanTab
from clearway.plans.models import PlanRow
from clearway.plans.overlaps import get_overlaps_by_plan_id

STATUSES_BY_TAB = {
    PlanTab.UPCOMING: [PlanStatus.APPROVED, PlanStatus.ACTIVE],
    PlanTab.PENDING: [PlanStatus.DRAFT, PlanStatus.SUBMITTED],
    PlanTab.PAST: [PlanStatus.REJECTED, PlanStatus.CANCELLED, PlanStatus.COMPLETED],
}


async def get_plan_page(
    session: AsyncSession, serializer: PlanSerializer, member: Member | None, query: PlanQuery
) -> PlanPage:
    condition = build_ownership_filter(member)
    if query.from_time is not None:
        condition &= col(PlanRow.end) > query.from_time
    if query.to_time is not None:
        condition &= col(PlanRow.start) < query.to_time
    plans, next_cursor = await fetch_page(
        session,
        select(PlanRow).where(condition, col(PlanRow.status).in_(STATUSES_BY_TAB[query.tab])),
        query,
        time_column=col(PlanRow.start),
        id_column=col(PlanRow.id),
        is_descending=query.tab == PlanTab.PAST,
    )
    count_statement = select(PlanRow.status, func.count()).where(condition).group_by(PlanRow.status)
    counts_by_status = dict((await session.exec(count_statement)).all())
    counts_by_tab = {
        tab.value: sum(counts_by_status.get(status, 0) for status in statuses)
        for tab, statuses in STATUSES_BY_TAB.items()
    }
    return PlanPage(
        items=await serializer.serialize_plans(plans),
        next_cursor=next_cursor,
        counts=PlanCounts(**counts_by_tab),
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
        columns = (
            col(PlanRow.reference),
            func.replace(PlanRow.reference, "-", ""),
            col(PlanRow.purpose),
            func.jsonb_extract_path_text(PlanRow.pilot, "name"),
            col(OperatorRow.legal_name),
            col(OperatorRow.registration_no),
        )
        matches = [column.icontains(query.search, autoescape=True) for column in columns]
        statement = statement.join(OperatorRow).where(or_(*matches))
    plans, next_cursor = await fetch_page(
        session, statement, query, time_column=col(PlanRow.submitted_at), id_column=col(PlanRow.id)
    )
    overlaps_by_plan_id = await get_overlaps_by_plan_id(session, plans)
    items = [
        QueuePlan(**dict(plan), overlap_count=len(overlaps_by_plan_id[plan.id]))
        for plan in await serializer.serialize_plans(plans)
    ]
    total_count = await count_rows(session, statement)
    return QueuePage(items=items, next_cursor=next_cursor, total_count=total_count)
