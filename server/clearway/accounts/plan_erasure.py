"""What an account deletion does to plans."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, func, or_, select, update
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from clearway.accounts.models import ErasureRow
from clearway.accounts.text_erasure import build_anonymous_drone
from clearway.errors import DomainError, ErrorCode
from clearway.plans.access import build_id_filter
from clearway.plans.cancellation import cancel_matching_plans
from clearway.plans.enums import PlanStatus, PlanStatusReason
from clearway.plans.models import PlanRow
from clearway.plans.schedule import lock_plans
from clearway.plans.transitions import CANCELLABLE_STATUSES, IS_UNFINISHED, OPEN_STATUSES


async def require_no_active_plan(session: AsyncSession, erasure: ErasureRow, now: datetime) -> None:
    """Also locks, in one statement, every unfinished plan that the erasure modifies."""
    is_erased = _build_erased_filter(erasure)
    is_creator = col(PlanRow.creator_id) == erasure.user_id
    await _lock_plan_rows(session, (is_erased | is_creator) & IS_UNFINISHED)
    has_started = col(PlanRow.status).in_(OPEN_STATUSES) & (col(PlanRow.start) <= now)
    # A job can have activated a plan that starts after `now`.
    is_active = col(PlanRow.status) == PlanStatus.ACTIVE
    for plan in await lock_plans(session, is_erased & (has_started | is_active), now):
        if plan.status == PlanStatus.ACTIVE:
            raise DomainError(ErrorCode.FLIGHT_ACTIVE, f"plan_id={plan.id} has status=active")


def select_cancellable_plan_ids(erasure: ErasureRow) -> SelectOfScalar[UUID]:
    """The earliest of the plans that approvers see come first."""
    return (
        select(PlanRow.id)
        .where(_build_erased_filter(erasure), col(PlanRow.status).in_(CANCELLABLE_STATUSES))
        .order_by(col(PlanRow.status) == PlanStatus.DRAFT, col(PlanRow.start))
    )


async def cancel_plans(
    session: AsyncSession, erasure: ErasureRow, plan_ids: Sequence[UUID], now: datetime
) -> None:
    is_cancelled = build_id_filter(plan_ids) & _build_erased_filter(erasure)
    await cancel_matching_plans(session, is_cancelled, PlanStatusReason.ACCOUNT_DELETED, now)


def select_identifying_plan_ids(erasure: ErasureRow) -> SelectOfScalar[UUID]:
    """Select the plans that `anonymize_plans` would change."""
    has_pilot_data = col(PlanRow.pilot).is_not(None) | (col(PlanRow.notes) != "")
    has_operator_text = or_(
        PlanRow.purpose != PlanRow.reference, col(PlanRow.drone) != build_anonymous_drone(PlanRow)
    )
    return select(PlanRow.id).where(
        or_(
            _build_erased_filter(erasure) & has_pilot_data,
            (col(PlanRow.operator_id) == erasure.owned_operator_id) & has_operator_text,
            PlanRow.creator_id == erasure.user_id,
        )
    )


async def anonymize_plans(
    session: AsyncSession, erasure: ErasureRow, plan_ids: Sequence[UUID]
) -> None:
    """Update each plan once, as a second update of a row would recheck all of its foreign keys."""
    await _lock_plan_rows(session, build_id_filter(plan_ids))
    is_owned = col(PlanRow.operator_id) == erasure.owned_operator_id
    is_flown = col(PlanRow.pilot_id).in_(erasure.pilot_ids).is_(True)
    without_creator = (
        update(PlanRow)
        .where(build_id_filter(plan_ids))
        .values(creator_id=func.nullif(PlanRow.creator_id, erasure.user_id))
    )
    # Notes often hold contact data.
    without_pilot = without_creator.values(pilot=None, notes="")
    without_texts = without_pilot.values(
        purpose=PlanRow.reference, drone=build_anonymous_drone(PlanRow)
    )
    await session.exec(without_texts.where(is_owned))
    await session.exec(without_pilot.where(~is_owned, is_flown))
    await session.exec(without_creator.where(~is_owned, ~is_flown))


def _build_erased_filter(erasure: ErasureRow) -> ColumnElement[bool]:
    """Match the plans that the user flies, and all of an operator that they own."""
    return or_(
        PlanRow.operator_id == erasure.owned_operator_id,
        col(PlanRow.pilot_id).in_(erasure.pilot_ids),
    )


async def _lock_plan_rows(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    plan_ids = select(PlanRow.id).where(condition).order_by(col(PlanRow.id))
    await session.exec(plan_ids.with_for_update(key_share=True))
