from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from clearway.auth.dependencies import ApproverDependency, UserDependency
from clearway.clearance_api import decisions, landing, lists, requests
from clearway.clearance_api.schemas import (
    ClearanceRequest,
    LandingOrderPage,
    LandingOrderRequest,
    LiveFlightPage,
    LiveFlightQuery,
    ReasonRequest,
)
from clearway.clearances.schemas import LandingOrder
from clearway.clearances.serialization import serialize_landing_order
from clearway.context import ContextDependency
from clearway.dependencies import NowDependency, SessionDependency
from clearway.pagination import PageParameters
from clearway.pilots.dependencies import MemberDependency
from clearway.plan_api.schemas import PlanDetail
from clearway.plan_api.serialization import SerializerDependency

router = APIRouter(tags=["clearances"])


@router.post("/plans/{id}/clearance")
async def request_clearance(
    id: UUID,
    request: ClearanceRequest,
    member: MemberDependency,
    session: SessionDependency,
    serializer: SerializerDependency,
    now: NowDependency,
) -> PlanDetail:
    plan = await requests.request_clearance(session, member, id, request, now)
    await session.commit()
    return await serializer.serialize_detail(plan)


@router.get("/queue/clearances")
async def list_queued_clearances(
    query: PageParameters,
    _reviewer: ApproverDependency,
    session: SessionDependency,
    serializer: SerializerDependency,
) -> LiveFlightPage:
    """List the plans with a pending request, oldest request first."""
    return await lists.get_clearance_queue_page(session, serializer, query)


@router.post("/clearances/{id}/grant")
async def grant_clearance(
    id: UUID,
    reviewer: ApproverDependency,
    context: ContextDependency,
    session: SessionDependency,
    serializer: SerializerDependency,
    now: NowDependency,
) -> PlanDetail:
    plan = await decisions.grant_clearance(session, context, id, reviewer, now)
    await session.commit()
    return await serializer.serialize_detail(plan)


@router.post("/clearances/{id}/refuse")
async def refuse_clearance(
    id: UUID,
    request: ReasonRequest,
    reviewer: ApproverDependency,
    session: SessionDependency,
    serializer: SerializerDependency,
    now: NowDependency,
) -> PlanDetail:
    plan = await decisions.refuse_clearance(session, id, reviewer, request.reason, now)
    await session.commit()
    return await serializer.serialize_detail(plan)


@router.post("/clearances/{id}/revoke")
async def revoke_clearance(
    id: UUID,
    request: ReasonRequest,
    reviewer: ApproverDependency,
    session: SessionDependency,
    serializer: SerializerDependency,
    now: NowDependency,
) -> PlanDetail:
    """Revoke a granted clearance. For an active plan this is a landing order."""
    plan = await decisions.revoke_clearance(session, id, reviewer, request.reason, now)
    await session.commit()
    return await serializer.serialize_detail(plan)


@router.get("/live/flights")
async def list_live_flights(
    query: Annotated[LiveFlightQuery, Query()],
    _reviewer: ApproverDependency,
    session: SessionDependency,
    serializer: SerializerDependency,
) -> LiveFlightPage:
    """List by start the active and cleared plans, and recent ones with an unacknowledged order."""
    return await lists.get_live_flight_page(session, serializer, query)


@router.post("/plans/{id}/landing-orders")
async def order_landing(
    id: UUID,
    request: LandingOrderRequest,
    reviewer: ApproverDependency,
    session: SessionDependency,
    serializer: SerializerDependency,
    now: NowDependency,
) -> PlanDetail:
    """The order is stored and sent even if an earlier one is unacknowledged."""
    plan = await landing.order_landing(session, id, reviewer, request, now)
    await session.commit()
    return await serializer.serialize_detail(plan)


@router.get("/landing-orders")
async def list_landing_orders(
    query: PageParameters, user: UserDependency, session: SessionDependency
) -> LandingOrderPage:
    """List the unacknowledged orders for the caller's own flights, oldest first."""
    return await lists.get_landing_order_page(session, user, query)


@router.post("/landing-orders/{id}/acknowledge")
async def acknowledge_landing_order(
    id: UUID, user: UserDependency, session: SessionDependency, now: NowDependency
) -> LandingOrder:
    """Also acknowledges the earlier orders for the same plan."""
    order = await landing.acknowledge_landing_order(session, id, user, now)
    await session.commit()
    return serialize_landing_order(order)
