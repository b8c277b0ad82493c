"""Operators that claim the same registration number."""

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Mapped
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from clearway.database import acquire_advisory_lock
from clearway.errors import DomainError, ErrorCode
from clearway.operators.enums import OperatorStatus
from clearway.operators.models import OperatorRow
from clearway.operators.registration_number import EU_NUMBER_PATTERN
from clearway.operators.service import IS_VISIBLE_TO_APPROVERS

IGNORED_SEPARATORS = " ./_-\u2010\u2011\u2012\u2013\u2014\u2015\u2212"
MAX_LISTED_DUPLICATES = 10
IS_ACTIVE = col(OperatorRow.status) == OperatorStatus.ACTIVE


async def list_duplicates(session: AsyncSession, operator: OperatorRow) -> list[OperatorRow]:
    statement = _select_duplicates(operator).order_by(
        IS_ACTIVE.desc(), col(OperatorRow.submitted_at), col(OperatorRow.id)
    )
    return list(await session.exec(statement.limit(MAX_LISTED_DUPLICATES)))


async def require_available_number(session: AsyncSession, operator: OperatorRow) -> None:
    """Only an active operator holds a number, so an unreviewed claim blocks nobody."""
    await acquire_advisory_lock(session, "operator_activation")
    statement = _select_duplicates(operator).where(IS_ACTIVE)
    # Only an EU number contains its issuing country. Two countries can issue any other number.
    if not EU_NUMBER_PATTERN.fullmatch(operator.registration_no):
        statement = statement.where(OperatorRow.country == operator.country)
    if holder := (await session.exec(statement)).first():
        raise DomainError(
            ErrorCode.REGISTRATION_NUMBER_IN_USE,
            f"operator_id={holder.id} is active with the same registration_no",
        )


def _select_duplicates(operator: OperatorRow) -> SelectOfScalar[OperatorRow]:
    return select(OperatorRow).where(
        IS_VISIBLE_TO_APPROVERS,
        OperatorRow.id != operator.id,
        _build_comparison_key(col(OperatorRow.registration_no))
        == _build_comparison_key(operator.registration_no),
    )


def _build_comparison_key(registration_no: Mapped[str] | str) -> ColumnElement[str]:
    return func.upper(func.translate(registration_no, IGNORED_SEPARATORS, ""))
