"""The approvers' clearance queue and live flights, and a pilot's landing orders."""

from collections.abc import Sequence
from datetime import timedelta

from sqlmodel import col, select, union
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.models import UserRow
from clearway.clearance_api.schemas import (
    LandingOrderPage,
    LiveFlight,
    LiveFlightPage,
    LiveFlightQuery,
)
from clearway.clearances.enums import ClearanceStatus
from clearway.clearances.models import ClearanceRow, LandingOrderRow
from clearway.clearances.repository import IS_PENDING, build_overdue_filter
from clearway.clearances.serialization import serialize_landing_order
from clearway.pagination import PageQuery, fetch_page
from clearway.pilots.models import PilotRow
from clearway.plan_api.serialization import PlanSerializer
from clearway.plans.access import build_id_filter
from clearway.plans.enums import PlanStatus
from clearway.plans.models import PlanRow

# Measured from `PlanRow.end`. A pilot who has not acknowledged an order may still be airborne.
UNACKNOWLEDGED_FLIGHT_RETENTION = timedelta(hours=1)


async def get_clearance_queue_page(
    session: AsyncSession, serializer: PlanSerializer, query: PageQuery
) -> LiveFlightPage:
    clearances, next_cursor = await fetch_page(
        session,
        select(ClearanceRow).where(IS_PENDING, ~build_overdue_filter(serializer.now)),
        query,
        time_column=col(ClearanceRow.requested_at),
        id_column=col(ClearanceRow.id),
    )
    plan_ids = [clearance.plan_id for clearance in clearances]
    plans = await session.exec(select(PlanRow).where(build_id_filter(plan_ids)))
    sorted_plans = sorted(plans, key=lambda plan: plan_ids.index(plan.id))
    return await _build_flight_page(session, serializer, sorted_plans, next_cursor)


async def get_live_flight_page(
    session: AsyncSession, serializer: PlanSerializer, query: LiveFlightQuery
) -> LiveFlightPage:
    now = serializer.now
    active_ids = select(PlanRow.id).where(PlanRow.status == PlanStatus.ACTIVE, PlanRow.end > now)
    cleared_ids = (
        select(ClearanceRow.plan_id)
        .join(PlanRow)
        .where(
            ClearanceRow.status == ClearanceStatus.GRANTED,
            PlanRow.status == PlanStatus.APPROVED,
            PlanRow.end > now,
        )
    )
    unacknowledged_ids = (
        select(LandingOrderRow.plan_id)
        .join(PlanRow)
        .where(
            col(LandingOrderRow.acknowledged_at).is_(None),
            PlanRow.end > now - UNACKNOWLEDGED_FLIGHT_RETENTION,
        )
    )
    live_plan_ids = (
        unacknowledged_ids
        if query.unacknowledged_only
        else union(active_ids, cleared_ids, unacknowledged_ids)
    )
    plans, next_cursor = await fetch_page(
        session,
        select(PlanRow).where(col(PlanRow.id).in_(live_plan_ids)),
        query,
        time_column=col(PlanRow.start),
        id_column=col(PlanRow.id),
    )
    return await _build_flight_page(session, serializer, plans, next_cursor)


async def get_landing_order_page(
    session: AsyncSession, user: UserRow, query: PageQuery
) -> LandingOrderPage:
    orders, next_cursor = await fetch_page(
        session,
        select(LandingOrderRow).filter_by(pilot_user_id=user.id, acknowledged_at=None),
        query,
        time_column=col(LandingOrderRow.issued_at),
        id_column=col(LandingOrderRow.id),
    )
    items = [serialize_landing_order(order) for order in orders]
    return LandingOrderPage(items=items, next_cursor=next_cursor)


async def _build_flight_page(
    session: AsyncSession,
    serializer: PlanSerializer,
    plans: Sequence[PlanRow],
    next_cursor: str | None,
) -> LiveFlightPage:
    rows = await session.exec(
        select(PlanRow.id, PilotRow.phone)
        .join(PilotRow, col(PilotRow.id) == PlanRow.pilot_id)
        .where(build_id_filter([plan.id for plan in plans]))
    )
    phones_by_plan_id = dict(rows.all())
    items = [
        LiveFlight(**dict(plan), pilot_phone=phones_by_plan_id[plan.id])
        for plan in await serializer.serialize_plans(plans)
    ]
    return LiveFlightPage(items=items, next_cursor=next_cursor, server_time=serializer.now)
