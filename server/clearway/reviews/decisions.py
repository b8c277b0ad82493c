"""An approver's decisions on an operator."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.models import UserRow
from clearway.errors import NotFoundError, create_field_error
from clearway.live.events import LiveResource, publish_change
from clearway.notifications.enums import NotificationKind, NotificationTargetType
from clearway.notifications.service import Notice, notify_users
from clearway.operators.duplicates import require_available_number
from clearway.operators.enums import OperatorStatus, ReviewAction
from clearway.operators.models import OperatorDecisionRow, OperatorRow
from clearway.operators.service import (
    IS_VISIBLE_TO_APPROVERS,
    lock_operators,
    require_operator_status,
)
from clearway.pilots.enums import PilotStatus
from clearway.pilots.membership import require_non_member
from clearway.pilots.models import PilotRow
from clearway.plans.cancellation import cancel_matching_plans
from clearway.plans.enums import PlanStatusReason
from clearway.plans.models import PlanRow
from clearway.reviews.schemas import OperatorDecisionRequest
from clearway.versions import require_version


@dataclass(frozen=True)
class Transition:
    source: OperatorStatus
    target: OperatorStatus
    template: str

    @property
    def requires_reason(self) -> bool:
        return self.target != OperatorStatus.ACTIVE


TRANSITIONS = {
    ReviewAction.ACTIVATE: Transition(
        OperatorStatus.SUBMITTED, OperatorStatus.ACTIVE, "operator_activated"
    ),
    ReviewAction.RETURN: Transition(
        OperatorStatus.SUBMITTED, OperatorStatus.DRAFT, "operator_returned"
    ),
    ReviewAction.SUSPEND: Transition(
        OperatorStatus.ACTIVE, OperatorStatus.SUSPENDED, "operator_suspended"
    ),
    ReviewAction.REINSTATE: Transition(
        OperatorStatus.SUSPENDED, OperatorStatus.ACTIVE, "operator_reinstated"
    ),
}


async def get_reviewable_operator(session: AsyncSession, operator_id: UUID) -> OperatorRow:
    statement = select(OperatorRow).where(OperatorRow.id == operator_id, IS_VISIBLE_TO_APPROVERS)
    operator = (await session.exec(statement)).first()
    if operator is None:
        raise NotFoundError("operator", operator_id)
    return operator


async def decide_operator(
    session: AsyncSession,
    *,
    operator_id: UUID,
    action: ReviewAction,
    request: OperatorDecisionRequest,
    reviewer: UserRow,
    now: datetime,
) -> OperatorRow:
    """A retry changes nothing and notifies nobody."""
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
        return await session.get_one(OperatorRow, operator_id)

    operator = await get_reviewable_operator(session, operator_id)
    await require_non_member(session, reviewer, operator)
    require_version("operator", operator.version, request.expected_version)
    require_operator_status(operator, transition.source)
    if transition.target == OperatorStatus.ACTIVE:
        await require_available_number(session, operator)
    operator.status = transition.target
    operator.status_reason = request.reason if transition.requires_reason else None
    operator.version += 1
    session.add(decision)
    if action == ReviewAction.SUSPEND:
        is_in_operator = col(PlanRow.operator_id) == operator_id
        await cancel_matching_plans(
            session, is_in_operator, PlanStatusReason.OPERATOR_SUSPENDED, now
        )
    await _publish_decision(session, operator, transition.template, now)
    return operator


async def _is_latest_decision(session: AsyncSession, decision: OperatorDecisionRow) -> bool:
    statement = (
        select(OperatorDecisionRow)
        .filter_by(**decision.model_dump(exclude={"decided_at"}))
        .join(OperatorRow)
        .where(OperatorRow.version == OperatorDecisionRow.reviewed_version + 1)
    )
    return (await session.exec(statement)).first() is not None


async def _publish_decision(
    session: AsyncSession, operator: OperatorRow, template: str, now: datetime
) -> None:
    member_statement = (
        select(UserRow.id)
        .join(PilotRow)
        .where(PilotRow.operator_id == operator.id, PilotRow.status == PilotStatus.ACTIVE)
    )
    member_ids = set(await session.exec(member_statement))
    is_active = operator.status == OperatorStatus.ACTIVE
    target_type = NotificationTargetType.PLAN_LIST if is_active else NotificationTargetType.PROFILE
    notice = Notice(
        user_ids=member_ids & {operator.owner_user_id},
        kind=NotificationKind.MESSAGE,
        template=template,
        parameters={"operator_name": operator.legal_name, "reason": operator.status_reason or ""},
        target_type=target_type,
        target_id=operator.id,
        sends_email=True,
    )
    await notify_users(session, [notice], now=now)
    await publish_change(session, LiveResource.ACCOUNT, user_ids=member_ids)
    await publish_change(session, LiveResource.QUEUE, to_approvers=True)
