from datetime import datetime
from uuid import UUID

from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.database import add_row_lock
from clearway.errors import DomainError, ErrorCode
from clearway.operators.enums import OperatorStatus
from clearway.operators.models import OperatorDecisionRow, OperatorRow
from clearway.operators.schemas import Operator

IS_VISIBLE_TO_APPROVERS = (col(OperatorRow.status) != OperatorStatus.DRAFT) & (
    col(OperatorRow.deleted_at).is_(None)
)


def serialize_operator(operator: OperatorRow) -> Operator:
    return Operator.model_validate(operator, from_attributes=True)


async def lock_operators(session: AsyncSession, *operator_ids: UUID) -> None:
    """Lock in id order, which prevents deadlocks."""
    statement = select(OperatorRow).where(col(OperatorRow.id).in_(operator_ids))
    result = await session.exec(add_row_lock(statement.order_by(col(OperatorRow.id)), OperatorRow))
    result.all()


def require_operator_status(operator: OperatorRow, expected_status: OperatorStatus) -> None:
    if operator.status != expected_status:
        raise DomainError(
            ErrorCode.INVALID_STATUS,
            f"operator has status={operator.status}, expected {expected_status}",
        )


def submit_operator(operator: OperatorRow, now: datetime) -> None:
    if operator.status == OperatorStatus.SUBMITTED:
        return
    require_operator_status(operator, OperatorStatus.DRAFT)
    operator.status = OperatorStatus.SUBMITTED
    operator.status_reason = None
    operator.submitted_at = now
    operator.version += 1


def invalidate_open_review(operator: OperatorRow) -> None:
    """Activation and reinstatement hold only for the documents that the approver saw."""
    if operator.status != OperatorStatus.ACTIVE:
        operator.version += 1


async def anonymize_operator(session: AsyncSession, operator: OperatorRow, now: datetime) -> None:
    operator.legal_name = ""
    operator.registration_no = ""
    operator.status = OperatorStatus.SUSPENDED
    operator.status_reason = None
    operator.deleted_at = now
    operator.version += 1
    await session.exec(
        update(OperatorDecisionRow)
        .where(col(OperatorDecisionRow.operator_id) == operator.id)
        .values(reason=None)
    )


async def purge_operators(session: AsyncSession, *, deleted_before: datetime) -> None:
    await session.exec(delete(OperatorRow).where(col(OperatorRow.deleted_at) <= deleted_before))
