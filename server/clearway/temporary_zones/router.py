from uuid import UUID

from fastapi import APIRouter

from clearway.auth.dependencies import ApproverDependency
from clearway.context import ContextDependency
from clearway.dependencies import NowDependency, SessionDependency
from clearway.pagination import PageParameters
from clearway.temporary_zones import service
from clearway.temporary_zones.schemas import (
    TemporaryZone,
    TemporaryZoneImpact,
    TemporaryZonePage,
    TemporaryZoneRequest,
)

router = APIRouter(tags=["temporary zones"])


@router.get("/temporary-zones")
async def list_temporary_zones(
    query: PageParameters,
    _approver: ApproverDependency,
    session: SessionDependency,
    now: NowDependency,
) -> TemporaryZonePage:
    """List the zones that have not ended, earliest start first."""
    zones, next_cursor = await service.list_unended_zones(session, query, now)
    items = [TemporaryZone(**dict(zone)) for zone in zones]
    return TemporaryZonePage(items=items, next_cursor=next_cursor)


@router.post("/temporary-zones/impact")
async def compute_temporary_zone_impact(
    request: TemporaryZoneRequest,
    approver: ApproverDependency,
    context: ContextDependency,
    session: SessionDependency,
    now: NowDependency,
) -> TemporaryZoneImpact:
    """Return what publishing the zone would do now. Nothing is stored."""
    result = await service.compute_impact(session, context, request, approver, now)
    return TemporaryZoneImpact(plan_count=result.plan_count, flight_count=result.flight_count)


@router.put("/temporary-zones/{id}")
async def save_temporary_zone(
    id: UUID,
    request: TemporaryZoneRequest,
    approver: ApproverDependency,
    context: ContextDependency,
    session: SessionDependency,
    now: NowDependency,
) -> TemporaryZone:
    """Publish a zone, or replace one that has not ended, and re-check the plans."""
    zone = await service.save_temporary_zone(
        session, context, zone_id=id, request=request, publisher=approver, now=now
    )
    await session.commit()
    return TemporaryZone(**dict(zone))


@router.post("/temporary-zones/{id}/end")
async def end_temporary_zone(
    id: UUID, approver: ApproverDependency, session: SessionDependency, now: NowDependency
) -> TemporaryZone:
    zone = await service.end_temporary_zone(session, id, approver, now)
    await session.commit()
    return TemporaryZone(**dict(zone))
