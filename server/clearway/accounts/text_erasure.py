"""Erasure of free text, which can hold names, and of the notifications that quote it."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import String, cast, col, delete, func, select, tuple_, update
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.documents.models import DocumentRow
from clearway.drones.models import DroneRow
from clearway.flight_logs.models import FlightLogRow
from clearway.messages.models import MessageRow
from clearway.notifications.enums import NotificationKind, NotificationTargetType
from clearway.notifications.models import NotificationRow
from clearway.pilots.models import PilotRow
from clearway.plans.models import PlanRow

TARGET_ID = col(NotificationRow.target_id)
PARAMETERS = col(NotificationRow.parameters)


async def delete_sent_messages(session: AsyncSession, user_id: UUID) -> None:
    """What the user wrote as an approver belongs to the authority, and stays."""
    is_own = (col(MessageRow.sender_id) == user_id) & ~col(MessageRow.is_from_authority)
    message_keys = select(cast(MessageRow.plan_id, String), MessageRow.sent_at).where(is_own)
    await _delete_notifications(
        session,
        col(NotificationRow.target_type) == NotificationTargetType.MESSAGES,
        tuple_(TARGET_ID, col(NotificationRow.sent_at)).in_(message_keys),
    )
    await session.exec(delete(MessageRow).where(is_own))


async def delete_reminders(
    session: AsyncSession, pilots: Sequence[PilotRow], documents: Sequence[DocumentRow]
) -> None:
    """An operator's owner has reminders that quote a pilot's name, email or file name."""
    subject_ids = [pilot.id for pilot in pilots] + [document.id for document in documents]
    await _delete_notifications(
        session,
        col(NotificationRow.kind) == NotificationKind.REMINDER,
        TARGET_ID.in_([str(subject_id) for subject_id in subject_ids]),
    )


async def erase_operator_texts(session: AsyncSession, operator_id: UUID) -> None:
    """Must precede the erasure of the plans' purposes, by which zone alerts are matched."""
    await _delete_operator_notifications(session, operator_id)
    await session.exec(delete(MessageRow).filter_by(operator_id=operator_id))
    await session.exec(
        update(DroneRow).filter_by(operator_id=operator_id).values(name=DroneRow.model)
    )


def build_anonymous_drone(table: type[PlanRow] | type[FlightLogRow]) -> ColumnElement[object]:
    """Return the drone snapshot of `table` with its model as its name."""
    snapshot = cast(table.drone, JSONB)
    return cast(snapshot.concat(func.jsonb_build_object("name", snapshot["model"])), JSONB)


async def _delete_operator_notifications(session: AsyncSession, operator_id: UUID) -> None:
    is_own_plan = col(PlanRow.operator_id) == operator_id
    plan_ids = select(cast(PlanRow.id, String)).where(is_own_plan)
    await _delete_notifications(session, TARGET_ID.in_(plan_ids))
    # A zone alert quotes a plan's purpose, but its target is the zone.
    member_ids = select(PilotRow.user_id).where(PilotRow.operator_id == operator_id)
    await _delete_notifications(
        session,
        col(NotificationRow.user_id).in_(member_ids),
        col(NotificationRow.target_type) == NotificationTargetType.ZONE,
        PARAMETERS["purpose"].astext.in_(select(PlanRow.purpose).where(is_own_plan)),
    )


async def _delete_notifications(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    await session.exec(delete(NotificationRow).where(*conditions))
