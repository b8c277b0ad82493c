"""A pilot's flying record outlasts their membership, but only as an export."""

from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.models import UserRow
from clearway.errors import NotFoundError
from clearway.flight_logs.models import FlightLogRow
from clearway.flight_logs.schemas import FormerOperator
from clearway.operators.models import OperatorRow
from clearway.pilots.membership import Member, build_former_pilot_filter
from clearway.pilots.models import PilotRow


async def list_former_operators(session: AsyncSession, user: UserRow) -> list[FormerOperator]:
    last_flight_at = func.max(FlightLogRow.actual_start)
    rows = await session.exec(
        select(OperatorRow.id, OperatorRow.legal_name, func.count(), last_flight_at)
        .select_from(OperatorRow)
        .join(PilotRow)
        .join(FlightLogRow, col(FlightLogRow.pilot_id) == PilotRow.id)
        .where(build_former_pilot_filter(user))
        .group_by(col(OperatorRow.id))
        .order_by(last_flight_at.desc(), col(OperatorRow.id))
    )
    return [
        FormerOperator(
            id=operator_id, legal_name=name or None, flight_count=flight_count, last_flight_at=time
        )
        for operator_id, name, flight_count, time in rows
    ]


async def get_former_member(session: AsyncSession, user: UserRow, operator_id: UUID) -> Member:
    """The result has a removed pilot, and authorizes nothing but an export."""
    statement = (
        select(OperatorRow, PilotRow)
        .join(PilotRow)
        .where(OperatorRow.id == operator_id, build_former_pilot_filter(user))
    )
    row = (await session.exec(statement)).first()
    if row is None:
        raise NotFoundError("former operator", operator_id)
    return Member(user, *row)
