"""Erasure, in batches, of the records that an account accumulates without limit.

The request erases one batch of each step, which is all that most accounts have, and a job erases
the rest. A step selects only the rows that it has yet to erase, so an interrupted job resumes.
"""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import partial
from uuid import UUID

from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from clearway.accounts import log_erasure, plan_erasure
from clearway.accounts.models import ErasureRow
from clearway.auth.models import UserRow
from clearway.database import Database
from clearway.database.filters import build_in_filter
from clearway.gateways.clock import Clock
from clearway.notifications.models import NotificationRow
from clearway.operators.service import lock_operators
from clearway.pilots.models import PilotRow
from clearway.plans.models import PlanEventRow

BATCH_SIZE = 500


@dataclass(frozen=True)
class ErasureStep:
    select_ids: Callable[[ErasureRow], SelectOfScalar[UUID]]
    erase_rows: Callable[[AsyncSession, ErasureRow, Sequence[UUID]], Awaitable[None]]


async def erase_first_batches(session: AsyncSession, erasure: ErasureRow, now: datetime) -> bool:
    """Return whether the erasure is complete. The caller has locked the user's operators."""
    is_complete = True
    for step in _list_steps(now):
        row_ids = (await session.exec(step.select_ids(erasure).limit(BATCH_SIZE))).all()
        if row_ids:
            await step.erase_rows(session, erasure, row_ids)
        is_complete &= len(row_ids) < BATCH_SIZE
    return is_complete


async def complete_erasures(database: Database, clock: Clock) -> None:
    async with database.create_session() as session:
        for erasure in (await session.exec(select(ErasureRow))).all():
            await _complete_erasure(session, erasure, clock.now())


async def _complete_erasure(session: AsyncSession, erasure: ErasureRow, now: datetime) -> None:
    """Commit each batch, so that the operators' other writes wait for one batch at most."""
    statement = select(PilotRow.operator_id).where(col(PilotRow.id).in_(erasure.pilot_ids))
    operator_ids = (await session.exec(statement)).all()
    for step in _list_steps(now):
        row_ids = (await session.exec(step.select_ids(erasure))).all()
        for index in range(0, len(row_ids), BATCH_SIZE):
            await lock_operators(session, *operator_ids)
            await step.erase_rows(session, erasure, row_ids[index : index + BATCH_SIZE])
            await session.commit()
    await session.exec(delete(UserRow).filter_by(id=erasure.user_id))
    await session.commit()


def _list_steps(now: datetime) -> list[ErasureStep]:
    cancel_plans = partial(plan_erasure.cancel_plans, now=now)
    return [
        ErasureStep(plan_erasure.select_cancellable_plan_ids, cancel_plans),
        ErasureStep(plan_erasure.select_identifying_plan_ids, plan_erasure.anonymize_plans),
        # Follows the plans, because a new log copies its plan's pilot.
        ErasureStep(log_erasure.select_identifying_log_ids, log_erasure.anonymize_logs),
        # The foreign keys would apply these two in the one statement that deletes the user.
        ErasureStep(_select_event_plan_ids, _clear_event_actors),
        ErasureStep(_select_notification_ids, _delete_notifications),
    ]


def _select_event_plan_ids(erasure: ErasureRow) -> SelectOfScalar[UUID]:
    return select(PlanEventRow.plan_id).where(PlanEventRow.actor_id == erasure.user_id)


async def _clear_event_actors(
    session: AsyncSession, erasure: ErasureRow, plan_ids: Sequence[UUID]
) -> None:
    await session.exec(
        update(PlanEventRow)
        .where(build_in_filter(col(PlanEventRow.plan_id), plan_ids))
        .filter_by(actor_id=erasure.user_id)
        .values(actor_id=None)
    )


def _select_notification_ids(erasure: ErasureRow) -> SelectOfScalar[UUID]:
    return select(NotificationRow.id).where(NotificationRow.user_id == erasure.user_id)


async def _delete_notifications(
    session: AsyncSession, _erasure: ErasureRow, notification_ids: Sequence[UUID]
) -> None:
    is_in_batch = build_in_filter(col(NotificationRow.id), notification_ids)
    await session.exec(delete(NotificationRow).where(is_in_batch))
