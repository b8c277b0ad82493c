"""An approver's decisions on a clearance. A retry changes nothing and notifies nobody."""

from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.models import UserRow
from clearway.clearances.enums import ClearanceStatus, LandingCause
from clearway.clearances.models import ClearanceRow
from clearway.context import AppContext
from clearway.errors import DomainError, ErrorCode, NotFoundError
from clearway.plans.clearance_notices import publish_clearance_status
from clearway.plans.clearance_revocation import revoke_open_clearances
from clearway.plans.decisions import lock_reviewed_operator, require_eligibility
from clearway.plans.enums import PlanStatus
from clearway.plans.landing_orders import LandingTarget, issue_landing_orders
from clearway.plans.models import PlanRow
from clearway.plans.schedule import list_due_transitions, lock_plan
from clearway.plans.transitions import require_plan_status, transition_plans
from clearway.zones.revisions import lock_current_revision


async def grant_clearance(
    session: AsyncSession, context: AppContext, clearance_id: UUID, reviewer: UserRow, now: datetime
) -> PlanRow:
    clearance = await _get_clearance(session, clearance_id)
    operator = await lock_reviewed_operator(session, clearance.plan_id, reviewer)
    revision = await lock_current_revision(session)
    plan = await _lock_clearance(session, clearance, now)
    if clearance.status == ClearanceStatus.GRANTED and clearance.reviewer_id == reviewer.id:
        return plan
    _require_clearance_status(clearance, ClearanceStatus.PENDING)
    await require_eligibility(session, context, operator, plan, now)

    _record_decision(clearance, ClearanceStatus.GRANTED, reviewer, now)
    clearance.valid_from = plan.cleared_from = max(plan.start, now)
    clearance.valid_until = plan.end
    plan.zone_revision = revision
    await transition_plans(session, list_due_transitions(plan, now), now)
    await publish_clearance_status(session, [plan], clearance.status, now)
    return plan


async def refuse_clearance(
    session: AsyncSession, clearance_id: UUID, reviewer: UserRow, reason: str, now: datetime
) -> PlanRow:
    clearance = await _get_clearance(session, clearance_id)
    await lock_reviewed_operator(session, clearance.plan_id, reviewer)
    plan = await _lock_clearance(session, clearance, now)
    if clearance.status == ClearanceStatus.REFUSED and clearance.reviewer_id == reviewer.id:
        return plan
    _require_clearance_status(clearance, ClearanceStatus.PENDING)

    _record_decision(clearance, ClearanceStatus.REFUSED, reviewer, now)
    clearance.reason = reason
    await publish_clearance_status(session, [plan], clearance.status, now, reason)
    return plan


async def revoke_clearance(
    session: AsyncSession, clearance_id: UUID, reviewer: UserRow, reason: str, now: datetime
) -> PlanRow:
    clearance = await _get_clearance(session, clearance_id)
    await lock_reviewed_operator(session, clearance.plan_id, reviewer)
    plan = await _lock_clearance(session, clearance, now)
    if clearance.status == ClearanceStatus.REVOKED:
        return plan
    _require_clearance_status(clearance, ClearanceStatus.GRANTED)
    require_plan_status(plan, PlanStatus.APPROVED, PlanStatus.ACTIVE)

    if plan.status == PlanStatus.ACTIVE:
        cause = LandingCause.CLEARANCE_REVOKED
        await issue_landing_orders(
            session, [LandingTarget(plan)], cause, now, issuer_id=reviewer.id, reason=reason
        )
    else:
        await revoke_open_clearances(session, [plan], now, revoker_id=reviewer.id, reason=reason)
        await publish_clearance_status(session, [plan], ClearanceStatus.REVOKED, now, reason)
    return plan


async def _get_clearance(session: AsyncSession, clearance_id: UUID) -> ClearanceRow:
    clearance = await session.get(ClearanceRow, clearance_id)
    if clearance is None:
        raise NotFoundError("clearance", clearance_id)
    return clearance


async def _lock_clearance(session: AsyncSession, clearance: ClearanceRow, now: datetime) -> PlanRow:
    """Lock and return the plan, whose lock guards `clearance`, and reload `clearance`."""
    plan = await lock_plan(session, clearance.plan_id, now)
    await session.flush()
    await session.refresh(clearance)
    return plan


def _require_clearance_status(clearance: ClearanceRow, expected_status: ClearanceStatus) -> None:
    if clearance.status != expected_status:
        is_expired = clearance.status == ClearanceStatus.EXPIRED
        raise DomainError(
            ErrorCode.CLEARANCE_EXPIRED if is_expired else ErrorCode.INVALID_STATUS,
            f"clearance has status={clearance.status}, expected {expected_status}",
        )


def _record_decision(
    clearance: ClearanceRow, status: ClearanceStatus, reviewer: UserRow, now: datetime
) -> None:
    clearance.status = status
    clearance.reviewer_id = reviewer.id
    clearance.decided_at = now
