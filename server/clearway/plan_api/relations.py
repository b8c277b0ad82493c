"""The values of other tables that a plan's response contains."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlmodel import col, exists, or_
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.models import UserRow
from clearway.clearances.models import ClearanceRow, LandingOrderRow
from clearway.clearances.repository import get_latest_clearances, get_latest_landing_orders
from clearway.messages.participants import create_participant
from clearway.messages.summaries import build_awaiting_reply_condition, build_unread_count
from clearway.operators.models import OperatorRow
from clearway.pilots.membership import Member
from clearway.plans.access import build_id_filter, build_ownership_filter
from clearway.plans.models import PlanRow

# For a join, PostgreSQL would hash every operator.
OPERATOR_NAME = (
    select(col(OperatorRow.legal_name))
    .where(col(OperatorRow.id) == PlanRow.operator_id)
    .scalar_subquery()
)
IS_AWAITING_REPLY = build_awaiting_reply_condition(col(PlanRow.id))
# False for most plans, which saves two statements.
HAS_CLEARANCE_OR_ORDER = or_(
    exists().where(col(ClearanceRow.plan_id) == PlanRow.id),
    exists().where(col(LandingOrderRow.plan_id) == PlanRow.id),
)


class PlanRelations(NamedTuple):
    operator_name: str
    is_owner: bool
    unread_message_count: int
    is_awaiting_reply: bool
    latest_clearance: ClearanceRow | None
    latest_landing_order: LandingOrderRow | None


async def get_plan_relations(
    session: AsyncSession, plan_ids: list[UUID], viewer: UserRow, member: Member | None
) -> dict[UUID, PlanRelations]:
    statement = select(
        col(PlanRow.id),
        HAS_CLEARANCE_OR_ORDER,
        OPERATOR_NAME,
        build_ownership_filter(member).is_(True),
        build_unread_count(col(PlanRow.id), create_participant(viewer, member)),
        IS_AWAITING_REPLY,
    )
    connection = await session.connection()
    rows = (await connection.execute(statement.where(build_id_filter(plan_ids)))).all()
    referenced_ids = [plan_id for plan_id, is_referenced, *_ in rows if is_referenced]
    clearances = await get_latest_clearances(session, referenced_ids)
    orders = await get_latest_landing_orders(session, referenced_ids)
    return {
        plan_id: PlanRelations(
            name,
            is_owner,
            unread_count,
            is_awaiting_reply,
            clearances.get(plan_id),
            orders.get(plan_id),
        )
        for plan_id, _, name, is_owner, unread_count, is_awaiting_reply in rows
    }
