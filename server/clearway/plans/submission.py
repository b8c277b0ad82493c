from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.checks.enums import Verdict
from clearway.checks.limits import START_TOLERANCE
from clearway.context import AppContext
from clearway.errors import DomainError, ErrorCode
from clearway.pilots.membership import Member
from clearway.plans.airspace import (
    check_flight,
    create_zone_snapshots,
    get_content_hashes,
    set_plan_zones,
)
from clearway.plans.blockers import list_submission_blockers, require_no_blockers
from clearway.plans.drafts import save_draft
from clearway.plans.enums import PlanActor, PlanStatus, PlanStatusReason
from clearway.plans.models import PlanRow
from clearway.plans.review_requests import notify_approvers
from clearway.plans.schedule import lock_owned_plan
from clearway.plans.schemas import PlanRequest
from clearway.plans.transitions import Transition, require_plan_status, transition_plans
from clearway.zones.models import ZoneRow
from clearway.zones.revisions import lock_current_revision


async def submit_plan(
    session: AsyncSession,
    context: AppContext,
    *,
    member: Member,
    plan_id: UUID,
    request: PlanRequest | None,
    now: datetime,
) -> PlanRow:
    """Submit `request`, or the stored draft if it is None. The caller holds the operator's lock."""
    revision = await lock_current_revision(session)
    if request is None:
        stored_plan = await lock_owned_plan(session, member, plan_id, now)
        request = PlanRequest.model_validate(stored_plan, from_attributes=True)
    # Saving also refreshes the drone and pilot snapshots.
    plan = await save_draft(session, member, plan_id, request, now)
    if plan.submitted_at is not None:
        _require_same_content(plan, request, plan.submitted_at)
        return plan
    require_plan_status(plan, PlanStatus.DRAFT)
    if now - START_TOLERANCE <= plan.start < now < plan.end:
        plan.start = now

    snapshot = await context.airspace_cache.get_current_snapshot(session, now)
    result = check_flight(snapshot.airspace, plan)
    time_zone = context.country_config.time_zone
    require_no_blockers(
        await list_submission_blockers(session, member.operator, plan, result, time_zone, now)
    )
    zone_ids = [zone.id for zone in result.zones]
    hashes_by_zone_id = await get_content_hashes(session, col(ZoneRow.id).in_(zone_ids))
    set_plan_zones(plan, create_zone_snapshots(result.zones, hashes_by_zone_id), revision)

    transitions = _list_transitions(plan, member, snapshot.freshness.is_stale(now), now)
    await transition_plans(session, transitions, now)
    if plan.status == PlanStatus.SUBMITTED:
        await notify_approvers(session, [plan], now)
    return plan


def _require_same_content(plan: PlanRow, request: PlanRequest, submitted_at: datetime) -> None:
    """An edited retry must not succeed, or its sender would take the edits as submitted."""
    stored_request = PlanRequest.model_validate(plan, from_attributes=True)
    time_fields = {"start", "end"}
    # A flight that starts "now" has later times in each retry.
    starts_immediately = plan.start - submitted_at <= START_TOLERANCE
    max_time_shift = START_TOLERANCE if starts_immediately else timedelta(0)
    time_shift = max(abs(request.start - plan.start), abs(request.end - plan.end))
    if time_shift > max_time_shift or (
        request.model_dump(exclude=time_fields) != stored_request.model_dump(exclude=time_fields)
    ):
        raise DomainError(
            ErrorCode.PLAN_ALREADY_SUBMITTED, f"plan_id={plan.id} was submitted with other values"
        )


def _list_transitions(
    plan: PlanRow, member: Member, is_data_stale: bool, now: datetime
) -> list[Transition]:
    is_allowed = plan.verdict == Verdict.ALLOWED
    reason = PlanStatusReason.STALE_DATA if is_allowed and is_data_stale else None
    transitions = [
        Transition(plan, PlanStatus.SUBMITTED, now, reason, PlanActor.OWNER, member.user.id)
    ]
    if is_allowed and not is_data_stale:
        transitions.append(Transition(plan, PlanStatus.APPROVED, now))
    return transitions
