"""Who may see a plan. Its owners are its creator, its pilot and the operator's owner."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, false, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.models import UserRow
from clearway.database.filters import build_in_filter
from clearway.errors import NotFoundError
from clearway.operators.models import OperatorRow
from clearway.pilots.enums import PilotStatus
from clearway.pilots.membership import Member, find_member
from clearway.pilots.models import PilotRow
from clearway.plans.models import PlanRow

# Also false for a cancelled draft.
WAS_SUBMITTED = col(PlanRow.submitted_at).is_not(None)


def build_id_filter(plan_ids: Sequence[UUID]) -> ColumnElement[bool]:
    return build_in_filter(col(PlanRow.id), plan_ids)


def build_ownership_filter(member: Member | None) -> ColumnElement[bool]:
    if member is None:
        return false()
    is_in_operator = col(PlanRow.operator_id) == member.operator.id
    if member.is_owner:
        return is_in_operator
    is_creator = col(PlanRow.creator_id) == member.user.id
    return is_in_operator & (is_creator | (col(PlanRow.pilot_id) == member.pilot.id))


async def get_plan(session: AsyncSession, plan_id: UUID, condition: ColumnElement[bool]) -> PlanRow:
    plan = (await session.exec(select(PlanRow).where(PlanRow.id == plan_id, condition))).first()
    if plan is None:
        raise NotFoundError("plan", plan_id)
    return plan


async def get_accessible_plan(session: AsyncSession, plan_id: UUID, user: UserRow) -> PlanRow:
    is_accessible = build_ownership_filter(await find_member(session, user))
    if user.is_approver:
        is_accessible |= WAS_SUBMITTED
    return await get_plan(session, plan_id, is_accessible)


async def list_owner_user_ids(session: AsyncSession, plan: PlanRow) -> set[UUID]:
    return (await get_owner_ids_by_plan_id(session, [plan]))[plan.id]


async def get_owner_ids_by_plan_id(
    session: AsyncSession, plans: Sequence[PlanRow]
) -> defaultdict[UUID, set[UUID]]:
    rows = await session.exec(
        select(PlanRow.id, PilotRow.user_id)
        .select_from(PlanRow)
        .join(OperatorRow, col(OperatorRow.id) == PlanRow.operator_id)
        .join(PilotRow, col(PilotRow.operator_id) == PlanRow.operator_id)
        .where(
            build_id_filter([plan.id for plan in plans]),
            PilotRow.status == PilotStatus.ACTIVE,
            (col(PilotRow.user_id) == OperatorRow.owner_user_id)
            | (col(PilotRow.user_id) == PlanRow.creator_id)
            | (col(PilotRow.id) == PlanRow.pilot_id),
        )
    )
    owner_ids_by_plan_id: defaultdict[UUID, set[UUID]] = defaultdict(set)
    for plan_id, user_id in rows:
        if user_id is not None:
            owner_ids_by_plan_id[plan_id].add(user_id)
    return owner_ids_by_plan_id
