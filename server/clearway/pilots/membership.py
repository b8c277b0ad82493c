"""The operator for which a user acts, and the rights that they have in it."""

from dataclasses import dataclass

from sqlalchemy import ColumnElement
from sqlmodel import bindparam, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.models import UserRow
from clearway.errors import DomainError, ErrorCode
from clearway.operators.enums import OperatorType
from clearway.operators.models import OperatorRow
from clearway.operators.service import lock_operators
from clearway.pilots.enums import PilotStatus
from clearway.pilots.models import PilotRow

IS_MEMBERSHIP = (PilotRow.user_id == bindparam("user_id"), PilotRow.status == PilotStatus.ACTIVE)
# Built once, because most requests run it.
MEMBER_STATEMENT = select(OperatorRow, PilotRow).join(PilotRow).where(*IS_MEMBERSHIP)


@dataclass(frozen=True)
class Member:
    user: UserRow
    operator: OperatorRow
    pilot: PilotRow

    @property
    def is_owner(self) -> bool:
        return self.operator.owner_user_id == self.user.id

    @property
    def is_org_admin(self) -> bool:
        return self.is_owner and self.operator.type == OperatorType.ORGANIZATION


async def find_member(
    session: AsyncSession, user: UserRow, *, for_update: bool = False
) -> Member | None:
    """`for_update` locks the operator before the read, so a concurrent removal is observed."""
    parameters = {"user_id": user.id}
    if for_update:
        statement = select(PilotRow.operator_id).where(*IS_MEMBERSHIP)
        await lock_operators(session, *await session.exec(statement, params=parameters))
    row = (await session.exec(MEMBER_STATEMENT, params=parameters)).first()
    return None if row is None else Member(user, *row)


def build_former_pilot_filter(user: UserRow) -> ColumnElement[bool]:
    return (col(PilotRow.user_id) == user.id) & (col(PilotRow.status) == PilotStatus.REMOVED)


async def is_own_operator(session: AsyncSession, user: UserRow, operator: OperatorRow) -> bool:
    member = await find_member(session, user)
    return member is not None and member.operator.id == operator.id


async def require_non_member(
    session: AsyncSession, reviewer: UserRow, operator: OperatorRow
) -> None:
    if await is_own_operator(session, reviewer, operator):
        raise DomainError(ErrorCode.OWN_OPERATOR, f"reviewer belongs to operator_id={operator.id}")


async def lock_related_operators(session: AsyncSession, user: UserRow) -> None:
    """Lock every operator that has a pilot record for `user`, in any status."""
    statement = select(PilotRow.operator_id).where(PilotRow.invite_email == user.email)
    await lock_operators(session, *await session.exec(statement))


def require_member(member: Member | None) -> Member:
    if member is None:
        raise DomainError(ErrorCode.REGISTRATION_REQUIRED, "user belongs to no operator")
    return member


def require_owner(member: Member) -> None:
    if not member.is_owner:
        raise DomainError(
            ErrorCode.FORBIDDEN,
            f"user_id={member.user.id} does not own operator_id={member.operator.id}",
        )
