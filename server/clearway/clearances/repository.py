from collections.abc import Sequence
from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.clearances.enums import ClearanceStatus
from clearway.clearances.models import ClearanceRow, LandingOrderRow
from clearway.database.filters import build_in_filter

RowT = TypeVar("RowT", ClearanceRow, LandingOrderRow)

IS_PENDING = col(ClearanceRow.status) == ClearanceStatus.PENDING


def build_overdue_filter(now: datetime) -> ColumnElement[bool]:
    return IS_PENDING & (col(ClearanceRow.expires_at) <= now)


async def get_latest_clearances(
    session: AsyncSession, plan_ids: Sequence[UUID]
) -> dict[UUID, ClearanceRow]:
    """Map plan ids to clearances. Only a plan's latest clearance can be open."""
    return {row.plan_id: row for row in await _list_rows(session, ClearanceRow, plan_ids)}


async def get_latest_landing_orders(
    session: AsyncSession, plan_ids: Sequence[UUID]
) -> dict[UUID, LandingOrderRow]:
    """Map plan ids to orders. If a plan's latest order is acknowledged, so are the others."""
    return {order.plan_id: order for order in await list_landing_orders(session, plan_ids)}


async def list_landing_orders(
    session: AsyncSession, plan_ids: Sequence[UUID]
) -> Sequence[LandingOrderRow]:
    """The orders of each plan are oldest first."""
    return await _list_rows(session, LandingOrderRow, plan_ids)


async def _list_rows(
    session: AsyncSession, table: type[RowT], plan_ids: Sequence[UUID]
) -> Sequence[RowT]:
    if not plan_ids:
        return []
    rows = await session.exec(
        select(table)
        .where(build_in_filter(col(table.plan_id), plan_ids))
        .order_by(col(table.sequence_number))
        # A row may have been loaded before its plan was locked.
        .execution_options(populate_existing=True)
    )
    return rows.all()
