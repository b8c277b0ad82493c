from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from clearway.auth.dependencies import UserDependency
from clearway.context import ContextDependency
from clearway.dependencies import NowDependency, SessionDependency
from clearway.errors import DomainError, ErrorCode
from clearway.operators.enums import OperatorStatus
from clearway.pilots.dependencies import MemberDependency, OptionalMemberDependency
from clearway.pilots.membership import Member, find_member
from clearway.plan_api.lists import get_plan_page
from clearway.plan_api.preflight import run_preflight
from clearway.plan_api.schemas import PlanDetail, PlanPage, PlanQuery
from clearway.plan_api.serialization import SerializerDependency
from clearway.plans import cancellation, drafts, submission
from clearway.plans.access import get_accessible_plan
from clearway.plans.booking_warnings import list_booking_warnings
from clearway.plans.enums import SubmissionBlocker
from clearway.plans.schemas import PlanRequest, Preflight, PreflightRequest

router = APIRouter(tags=["plans"])


async def _get_registered_member(member: MemberDependency) -> Member:
    """As a dependency, its error precedes the body's field errors."""
    if member.operator.status == OperatorStatus.DRAFT:
        raise DomainError(ErrorCode.REGISTRATION_REQUIRED, "operator has status=draft")
    return member


@router.get("/plans")
async def list_plans(
    query: Annotated[PlanQuery, Query()],
    member: OptionalMemberDependency,
    session: SessionDependency,
    serializer: SerializerDependency,
) -> PlanPage:
    """List the caller's plans by start time: latest first for `past`, otherwise earliest first."""
    return await get_plan_page(session, serializer, member, query)


@router.post("/plans/preflight")
async def check_plan(
    request: PreflightRequest,
    user: UserDependency,
    context: ContextDependency,
    session: SessionDependency,
    now: NowDependency,
) -> Preflight:
    """Return what would block the submission, and the booking warnings. Nothing is stored."""
    member = await find_member(session, user)
    if member is None or member.operator.status == OperatorStatus.DRAFT:
        blockers = [SubmissionBlocker.REGISTRATION_REQUIRED]
        return Preflight(submission_blockers=blockers, earliest_start=None, warnings=[])
    await drafts.validate_draft(session, member, request, now)
    result = await run_preflight(session, context, member.operator, request, now)
    return Preflight(
        submission_blockers=result.submission_blockers,
        earliest_start=result.earliest_start,
        warnings=await list_booking_warnings(session, member.operator.id, request),
    )


@router.get("/plans/{id}")
async def get_plan(
    id: UUID, user: UserDependency, session: SessionDependency, serializer: SerializerDependency
) -> PlanDetail:
    return await serializer.serialize_detail(await get_accessible_plan(session, id, user))


@router.put("/plans/{id}")
async def save_draft(
    id: UUID,
    request: PlanRequest,
    member: MemberDependency,
    session: SessionDependency,
    serializer: SerializerDependency,
    now: NowDependency,
) -> PlanDetail:
    """Create or replace a draft. A plan that is no longer a draft is returned unchanged."""
    plan = await drafts.save_draft(session, member, id, request, now)
    await session.commit()
    return await serializer.serialize_detail(plan)


@router.post("/plans/{id}/submit")
async def submit_plan(
    id: UUID,
    member: Annotated[Member, Depends(_get_registered_member)],
    context: ContextDependency,
    session: SessionDependency,
    serializer: SerializerDependency,
    now: NowDependency,
    request: PlanRequest | None = None,
) -> PlanDetail:
    """Submit the body, or the stored draft without one. The first blocker is the 409's `code`."""
    plan = await submission.submit_plan(
        session, context, member=member, plan_id=id, request=request, now=now
    )
    await session.commit()
    return await serializer.serialize_detail(plan)


@router.post("/plans/{id}/cancel")
async def cancel_plan(
    id: UUID,
    member: MemberDependency,
    session: SessionDependency,
    serializer: SerializerDependency,
    now: NowDependency,
) -> PlanDetail:
    plan = await cancellation.cancel_plan(session, member, id, now)
    await session.commit()
    return await serializer.serialize_detail(plan)
