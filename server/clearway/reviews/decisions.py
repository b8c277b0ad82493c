"""An approver's decisions on an operator."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.models import UserRow
from clearway.errors import DomainError, ErrorCode, NotFoundError, create_field_error
from clearway.gateways.mail import Mail
from clearway.mail.catalogue import MailTemplate, render_mail
from clearway.operators.enums import OperatorStatus, ReviewAction
from clearway.operators.models import OperatorDecisionRow, OperatorRow
from clearway.operators.service import (
    IS_VISIBLE_TO_APPROVERS,
    lock_operators,
    require_operator_status,
)
from clearway.pilots.membership import find_member
from clearway.reviews.schemas import DecisionRequest


@dataclass(frozen=True)
class Transition:
    source: OperatorStatus
    target: OperatorStatus
    mail_template: MailTemplate

    @property
    def requires_reason(self) -> bool:
        return self.target != OperatorStatus.ACTIVE


TRANSITIONS = {
    ReviewAction.ACTIVATE: Transition(
        OperatorStatus.SUBMITTED, OperatorStatus.ACTIVE, MailTemplate.OPERATOR_ACTIVATED
    ),
    ReviewAction.RETURN: Transition(
        OperatorStatus.SUBMITTED, OperatorStatus.DRAFT, MailTemplate.OPERATOR_RETURNED
    ),
    ReviewAction.SUSPEND: Transition(
        OperatorStatus.ACTIVE, OperatorStatus.SUSPENDED, MailTemplate.OPERATOR_SUSPENDED
    ),
    ReviewAction.REINSTATE: Transition(
        OperatorStatus.SUSPENDED, OperatorStatus.ACTIVE, MailTemplate.OPERATOR_REINSTATED
    ),
}


async def get_reviewable_operator(session: AsyncSession, operator_id: UUID) -> OperatorRow:
    statement = select(OperatorRow).where(OperatorRow.id == operator_id, IS_VISIBLE_TO_APPROVERS)
    operator = (await session.exec(statement)).first()
    if operator is None:
        raise NotFoundError("operator", operator_id)
    return operator


async def is_own_operator(session: AsyncSession, reviewer: UserRow, operator: OperatorRow) -> bool:
    member = await find_member(session, reviewer)
    return member is not None and member.operator.id == operator.id


async def decide_operator(
    session: AsyncSession,
    *,
    operator_id: UUID,
    action: ReviewAction,
    request: DecisionRequest,
    reviewer: UserRow,
    now: datetime,
) -> tuple[OperatorRow, Mail | None]:
    """Return the operator and the mail for its owner. A retry changes nothing and has no mail."""
    transition = TRANSITIONS[action]
    if transition.requires_reason and request.reason is None:
        raise create_field_error("reason", "missing", f"action={action} requires a reason")
    decision = OperatorDecisionRow(
        operator_id=operator_id,
        reviewed_version=request.expected_version,
        reviewer_id=reviewer.id,
        action=action,
        reason=request.reason,
        decided_at=now,
    )
    await lock_operators(session, operator_id)
    if await _is_latest_decision(session, decision):
        return await session.get_one(OperatorRow, operator_id), None

    operator = await get_reviewable_operator(session, operator_id)
    if await is_own_operator(session, reviewer, operator):
        raise DomainError(ErrorCode.OWN_OPERATOR, f"reviewer belongs to operator_id={operator_id}")
    if operator.version != request.expected_version:
        raise DomainError(
            ErrorCode.VERSION_CONFLICT,
            f"operator has version={operator.version}, expected {request.expected_version}",
        )
    require_operator_status(operator, transition.source)
    operator.status = transition.target
    operator.status_reason = request.reason if transition.requires_reason else None
    operator.version += 1
    session.add(decision)
    return operator, await _render_owner_mail(session, operator, transition.mail_template)


async def _is_latest_decision(session: AsyncSession, decision: OperatorDecisionRow) -> bool:
    statement = (
        select(OperatorDecisionRow)
        .filter_by(**decision.model_dump(exclude={"decided_at"}))
        .join(OperatorRow)
        .where(OperatorRow.version == OperatorDecisionRow.reviewed_version + 1)
    )
    return (await session.exec(statement)).first() is not None


async def _render_owner_mail(
    session: AsyncSession, operator: OperatorRow, template: MailTemplate
) -> Mail:
    owner = await session.get_one(UserRow, operator.owner_user_id)
    return render_mail(
        template,
        owner.email,
        owner.language,
        operator_name=operator.legal_name,
        reason=operator.status_reason,
    )
