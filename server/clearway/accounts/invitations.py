"""The invitee's side of an invitation."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.accounts.schemas import Invitation
from clearway.auth.models import UserRow
from clearway.database import count_rows
from clearway.documents.service import select_visible_documents
from clearway.drones.service import select_visible_drones
from clearway.errors import DomainError, ErrorCode, NotFoundError
from clearway.operators.enums import OperatorStatus
from clearway.operators.models import OperatorRow
from clearway.pilots.enums import PilotStatus
from clearway.pilots.membership import Member, find_member, lock_related_operators
from clearway.pilots.models import PilotRow
from clearway.pilots.service import count_other_pilots, deactivate_pilot, require_current_pilot
from clearway.plans.access import build_ownership_filter
from clearway.plans.models import PlanRow


async def list_invitations(session: AsyncSession, user: UserRow) -> list[Invitation]:
    rows = await session.exec(
        select(PilotRow.id, OperatorRow.legal_name)
        .join(OperatorRow)
        .where(PilotRow.invite_email == user.email, PilotRow.status == PilotStatus.INVITED)
        .order_by(col(PilotRow.created_at), col(PilotRow.id))
    )
    return [Invitation(pilot_id=pilot_id, operator_name=name) for pilot_id, name in rows]


async def can_join_operator(session: AsyncSession, member: Member | None) -> bool:
    """True without an operator, or with only an own draft that has no records."""
    return member is None or (
        member.is_owner
        and member.operator.status == OperatorStatus.DRAFT
        and await count_other_pilots(session, member) == 0
        and await count_rows(session, select_visible_drones(member)) == 0
        and await count_rows(session, select_visible_documents(member)) == 0
        and await count_rows(session, select(PlanRow).where(build_ownership_filter(member))) == 0
    )


async def accept_invitation(session: AsyncSession, user: UserRow, pilot_id: UUID) -> None:
    pilot = await _get_invitation_for_update(session, user, pilot_id)
    require_current_pilot(pilot)
    if pilot.status == PilotStatus.ACTIVE:
        return
    member = await find_member(session, user)
    if not await can_join_operator(session, member):
        raise DomainError(ErrorCode.ALREADY_MEMBER, f"user_id={user.id} has another operator")
    if member is not None:
        _copy_personal_details(member.pilot, pilot)
        await session.delete(member.operator)
        await session.flush()
    pilot.user_id = user.id
    pilot.status = PilotStatus.ACTIVE


async def decline_invitation(session: AsyncSession, user: UserRow, pilot_id: UUID) -> None:
    pilot = await _get_invitation_for_update(session, user, pilot_id)
    if pilot.status == PilotStatus.ACTIVE:
        raise DomainError(ErrorCode.INVALID_STATUS, f"pilot_id={pilot_id} has status=active")
    await deactivate_pilot(session, pilot)


async def _get_invitation_for_update(
    session: AsyncSession, user: UserRow, pilot_id: UUID
) -> PilotRow:
    await lock_related_operators(session, user)
    pilot = await session.get(PilotRow, pilot_id)
    if pilot is None or pilot.invite_email != user.email:
        raise NotFoundError("pilot", pilot_id)
    return pilot


def _copy_personal_details(source: PilotRow, target: PilotRow) -> None:
    target.name = target.name or source.name
    target.phone = target.phone or source.phone
    if target.cert_no is None and target.cert_expires is None:
        target.cert_no = source.cert_no
        target.cert_expires = source.cert_expires
