"""The signed-in user's overview of their account."""

from datetime import date

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.accounts.enums import AccountAction, ChecklistStep, Role
from clearway.accounts.invitations import can_join_operator, list_invitations
from clearway.accounts.schemas import Account, AccountCounts, ChecklistItem, User
from clearway.auth.models import UserRow
from clearway.database import count_rows
from clearway.documents.service import has_valid_insurance, list_writable_types
from clearway.drones.models import DroneRow
from clearway.drones.service import select_visible_drones
from clearway.expiry import ExpiryStatus
from clearway.flight_logs.former_operators import list_former_operators
from clearway.operators.enums import OperatorStatus
from clearway.operators.service import serialize_operator
from clearway.pilots.enums import PilotStatus
from clearway.pilots.membership import Member, find_member
from clearway.pilots.models import PilotRow
from clearway.pilots.serialization import serialize_pilot
from clearway.pilots.service import get_certificate_status, select_visible_pilots


async def get_account(
    session: AsyncSession, user: UserRow, *, today: date, retention_days: int
) -> Account:
    member = await find_member(session, user)
    invitations = await list_invitations(session, user)
    counts = await _count_records(session, member) if member else AccountCounts()
    actions = _list_actions(member)
    if invitations and await can_join_operator(session, member):
        actions.append(AccountAction.ACCEPT_INVITATION)
    return Account(
        user=User(
            **user.model_dump(),
            role=_get_role(user, member),
            operator_id=member.operator.id if member else None,
        ),
        operator=serialize_operator(member.operator) if member else None,
        pilot=await serialize_pilot(session, member.pilot, member, today) if member else None,
        invitations=invitations,
        former_operators=await list_former_operators(session, user),
        checklist=await _build_checklist(session, member, counts, today),
        counts=counts,
        available_actions=actions,
        uploadable_document_types=list_writable_types(member) if member else [],
        retention_days=retention_days,
    )


def _get_role(user: UserRow, member: Member | None) -> Role:
    if user.is_approver:
        return Role.APPROVER
    if member is None:
        return Role.OPERATOR
    if member.is_org_admin:
        return Role.ORG_ADMIN
    return Role.OPERATOR if member.is_owner else Role.ORG_PILOT


def _list_actions(member: Member | None) -> list[AccountAction]:
    if member is None:
        return [AccountAction.REGISTER]
    actions = [AccountAction.UPLOAD_DOCUMENT]
    if member.is_owner:
        actions.append(AccountAction.ADD_DRONE)
    if member.is_owner and member.operator.status == OperatorStatus.DRAFT:
        actions += [AccountAction.EDIT_REGISTRATION, AccountAction.SUBMIT_REGISTRATION]
    if member.is_org_admin:
        actions.append(AccountAction.MANAGE_PILOTS)
    return actions


async def _count_records(session: AsyncSession, member: Member) -> AccountCounts:
    drones = select_visible_drones(member)
    pilots = select_visible_pilots(member)
    return AccountCounts(
        active_drones=await count_rows(session, drones.where(~col(DroneRow.archived))),
        active_pilots=await count_rows(
            session, pilots.where(PilotRow.status == PilotStatus.ACTIVE)
        ),
        invited_pilots=await count_rows(
            session, pilots.where(PilotRow.status == PilotStatus.INVITED)
        ),
    )


async def _build_checklist(
    session: AsyncSession, member: Member | None, counts: AccountCounts, today: date
) -> list[ChecklistItem]:
    if member is None:
        steps = [step for step in ChecklistStep if step != ChecklistStep.INSURANCE]
        return [ChecklistItem(step=step, is_done=False) for step in steps]

    operator = member.operator
    certificate_status = get_certificate_status(member.pilot, today)
    is_done_by_step = {
        ChecklistStep.CERTIFICATE: certificate_status not in (None, ExpiryStatus.EXPIRED),
        ChecklistStep.DRONE: counts.active_drones > 0,
        ChecklistStep.ACTIVATION: operator.status == OperatorStatus.ACTIVE,
    }
    if member.is_owner:
        is_done_by_step[ChecklistStep.REGISTRATION] = True
        is_done_by_step[ChecklistStep.SUBMISSION] = operator.status != OperatorStatus.DRAFT
    # An admin whose team does the flying needs no certificate.
    if member.is_org_admin and counts.active_pilots > 1 and certificate_status is None:
        del is_done_by_step[ChecklistStep.CERTIFICATE]
    if operator.has_uploaded_insurance:
        is_done_by_step[ChecklistStep.INSURANCE] = await has_valid_insurance(
            session, operator.id, today
        )
    return [
        ChecklistItem(step=step, is_done=is_done_by_step[step])
        for step in ChecklistStep
        if step in is_done_by_step
    ]
