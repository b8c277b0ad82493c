"""The status table, and the only function that applies it."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.database.bulk_writes import ColumnValues, flush_rows, insert_rows
from clearway.errors import DomainError, ErrorCode
from clearway.live.events import LiveResource, publish_change
from clearway.notifications.enums import NotificationKind, NotificationTargetType
from clearway.notifications.service import Notice, notify_users
from clearway.plans.access import get_owner_ids_by_plan_id
from clearway.plans.clearance_completion import end_granted_clearances
from clearway.plans.clearance_revocation import revoke_open_clearances
from clearway.plans.enums import PlanActor, PlanStatus, PlanStatusReason
from clearway.plans.models import PlanEventRow, PlanRow

SOURCE_STATUSES_BY_TARGET = {
    PlanStatus.SUBMITTED: (PlanStatus.DRAFT, PlanStatus.APPROVED),
    PlanStatus.APPROVED: (PlanStatus.SUBMITTED,),
    PlanStatus.REJECTED: (PlanStatus.SUBMITTED, PlanStatus.APPROVED),
    PlanStatus.CANCELLED: (PlanStatus.DRAFT, PlanStatus.SUBMITTED, PlanStatus.APPROVED),
    PlanStatus.ACTIVE: (PlanStatus.APPROVED,),
    PlanStatus.COMPLETED: (PlanStatus.ACTIVE,),
}
CANCELLABLE_STATUSES = SOURCE_STATUSES_BY_TARGET[PlanStatus.CANCELLED]
OPEN_STATUSES = (PlanStatus.SUBMITTED, PlanStatus.APPROVED, PlanStatus.ACTIVE)
IS_UNFINISHED = col(PlanRow.status).in_((PlanStatus.DRAFT, *OPEN_STATUSES))


@dataclass(frozen=True)
class Transition:
    plan: PlanRow
    to_status: PlanStatus
    occurred_at: datetime
    reason: PlanStatusReason | None = None
    actor: PlanActor = PlanActor.SYSTEM
    actor_id: UUID | None = None
    note: str | None = None
    """An approver's conditions or rejection reason."""


async def transition_plans(
    session: AsyncSession, transitions: Sequence[Transition], now: datetime
) -> None:
    """Apply `transitions` in order, with their events, notifications and live changes.

    The caller holds each plan's row lock and commits. Only a plan's last transition notifies.
    A plan that completes or loses its approval also loses its clearance.
    """
    if not transitions:
        return
    events = [_apply_transition(transition) for transition in transitions]
    last_transitions = {transition.plan.id: transition for transition in transitions}.values()
    plans = [transition.plan for transition in last_transitions]
    await flush_rows(session, plans)
    await insert_rows(session, PlanEventRow, events)
    withdrawn_plans = [
        transition.plan
        for transition, event in zip(transitions, events, strict=True)
        if event["from_status"] == PlanStatus.APPROVED and transition.to_status != PlanStatus.ACTIVE
    ]
    await revoke_open_clearances(session, withdrawn_plans, now)
    await end_granted_clearances(session, plans)
    owner_ids_by_plan_id = await get_owner_ids_by_plan_id(session, plans)
    notices = [
        _create_notice(transition, owner_ids_by_plan_id[transition.plan.id])
        for transition in last_transitions
    ]
    await notify_users(session, notices, now=now)
    await publish_plan_changes(session, plans, owner_ids_by_plan_id)


async def publish_plan_change(session: AsyncSession, plan: PlanRow) -> None:
    await publish_plan_changes(session, [plan], await get_owner_ids_by_plan_id(session, [plan]))


async def publish_plan_changes(
    session: AsyncSession, plans: Sequence[PlanRow], owner_ids_by_plan_id: Mapping[UUID, set[UUID]]
) -> None:
    if not plans:
        return
    is_visible_to_approvers = any(plan.submitted_at is not None for plan in plans)
    await publish_change(
        session,
        LiveResource.PLANS,
        plans[0].id if len(plans) == 1 else None,
        user_ids={user_id for plan in plans for user_id in owner_ids_by_plan_id[plan.id]},
        to_approvers=is_visible_to_approvers,
    )
    if is_visible_to_approvers:
        await publish_change(session, LiveResource.QUEUE, to_approvers=True)


def require_plan_status(plan: PlanRow, *expected_statuses: PlanStatus) -> None:
    if plan.status not in expected_statuses:
        raise DomainError(
            ErrorCode.INVALID_STATUS,
            f"plan has status={plan.status}, expected {' or '.join(expected_statuses)}",
        )


def _apply_transition(transition: Transition) -> ColumnValues:
    """Modify the plan and return the values of its `PlanEventRow`."""
    plan = transition.plan
    require_plan_status(plan, *SOURCE_STATUSES_BY_TARGET[transition.to_status])
    from_status = plan.status
    plan.status = transition.to_status
    plan.status_reason = transition.reason
    plan.version += 1
    plan.updated_at = transition.occurred_at
    match transition.to_status:
        case PlanStatus.SUBMITTED:
            # A plan that returns to the queue keeps its position.
            plan.submitted_at = plan.submitted_at or transition.occurred_at
            plan.conditions = None
        case PlanStatus.APPROVED:
            plan.conditions = transition.note
        case PlanStatus.REJECTED:
            plan.conditions = None
            plan.reject_reason = transition.note
    return {
        "plan_id": plan.id,
        "version": plan.version,
        "from_status": from_status,
        "to_status": transition.to_status,
        "actor": transition.actor,
        "actor_id": transition.actor_id,
        "reason": transition.reason,
        "note": transition.note,
        "zone_revision": plan.zone_revision,
        "occurred_at": transition.occurred_at,
    }


def _create_notice(transition: Transition, owner_ids: set[UUID]) -> Notice:
    plan = transition.plan
    return Notice(
        user_ids=owner_ids - {transition.actor_id},
        kind=NotificationKind.PLAN_STATUS,
        template=_get_template(transition),
        parameters={"purpose": plan.purpose or plan.reference, "note": transition.note or ""},
        target_type=NotificationTargetType.PLAN,
        target_id=plan.id,
        sends_email=transition.reason == PlanStatusReason.ZONE_PROHIBITED,
    )


def _get_template(transition: Transition) -> str:
    if transition.to_status == PlanStatus.APPROVED and transition.note:
        return "plan_approved_with_conditions"
    if transition.to_status == PlanStatus.COMPLETED and transition.actor == PlanActor.OWNER:
        return "plan_logged"
    return f"plan_{(transition.reason or transition.to_status).name.lower()}"
