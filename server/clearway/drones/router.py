from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlmodel import col

from clearway.dependencies import NowDependency, SessionDependency, TodayDependency
from clearway.drones import service
from clearway.drones.models import DroneRow
from clearway.drones.schemas import Drone, DronePage, DroneQuery, DroneRequest
from clearway.pagination import fetch_page
from clearway.pilots.dependencies import (
    MemberDependency,
    OptionalMemberDependency,
    OrgAdminDependency,
    OwnerDependency,
)
from clearway.pilots.schemas import DroneAssignmentRequest, Pilot
from clearway.pilots.serialization import serialize_pilot
from clearway.pilots.service import get_pilot

router = APIRouter(tags=["drones"])


@router.get("/drones")
async def list_drones(
    query: Annotated[DroneQuery, Query()],
    member: OptionalMemberDependency,
    session: SessionDependency,
) -> DronePage:
    """The owner gets every drone; an organization's pilot gets those that they may fly."""
    if member is None:
        return DronePage(items=[], next_cursor=None)
    statement = service.select_visible_drones(member)
    if query.archived is not None:
        statement = statement.where(DroneRow.archived == query.archived)
    drones, next_cursor = await fetch_page(
        session, statement, query, time_column=col(DroneRow.created_at), id_column=col(DroneRow.id)
    )
    items = [service.serialize_drone(drone, member) for drone in drones]
    return DronePage(items=items, next_cursor=next_cursor)


@router.get("/drones/{id}")
async def get_drone(id: UUID, member: MemberDependency, session: SessionDependency) -> Drone:
    return service.serialize_drone(await service.get_drone(session, member, id), member)


@router.put("/drones/{id}")
async def save_drone(
    id: UUID,
    request: DroneRequest,
    owner: OwnerDependency,
    session: SessionDependency,
    now: NowDependency,
) -> Drone:
    drone = await service.save_drone(session, owner, id, request, now)
    await session.commit()
    return service.serialize_drone(drone, owner)


@router.post("/drones/{id}/restore")
async def restore_drone(id: UUID, owner: OwnerDependency, session: SessionDependency) -> Drone:
    drone = await service.get_drone(session, owner, id)
    drone.archived = False
    await session.commit()
    return service.serialize_drone(drone, owner)


@router.put("/pilots/{id}/drones")
async def assign_drones(
    id: UUID,
    request: DroneAssignmentRequest,
    admin: OrgAdminDependency,
    session: SessionDependency,
    today: TodayDependency,
) -> Pilot:
    """Replace the pilot's assignments. A drone that is assigned to nobody is open to all."""
    pilot = await get_pilot(session, admin, id)
    await service.assign_drones(session, admin, pilot, set(request.drone_ids))
    await session.commit()
    return await serialize_pilot(session, pilot, admin, today)
