"""A thread has two sides: the plan's operator and the authority."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, literal
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.models import UserRow
from clearway.messages.models import MessageRow
from clearway.pilots.membership import Member, find_member


@dataclass(frozen=True)
class Participant:
    user: UserRow
    operator_id: UUID | None
    pilot_id: UUID | None

    def is_authority_for(self, operator_id: UUID) -> bool:
        """An approver is on the operator's side in the threads of their own operator."""
        return self.user.is_approver and operator_id != self.operator_id

    def build_unread_condition(self) -> ColumnElement[bool]:
        """Match the other side's messages that nobody on this participant's side has read."""
        is_authority = and_(
            literal(self.user.is_approver),
            col(MessageRow.operator_id).is_distinct_from(self.operator_id),
        )
        return and_(
            col(MessageRow.read_at).is_(None), col(MessageRow.is_from_authority) != is_authority
        )


async def get_participant(session: AsyncSession, user: UserRow) -> Participant:
    return create_participant(user, await find_member(session, user))


def create_participant(user: UserRow, member: Member | None) -> Participant:
    if member is None:
        return Participant(user, operator_id=None, pilot_id=None)
    return Participant(user, operator_id=member.operator.id, pilot_id=member.pilot.id)
