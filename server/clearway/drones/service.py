from datetime import datetime
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from clearway.drones.enums import DroneAction
from clearway.drones.models import DroneRow
from clearway.drones.schemas import Drone, DroneRequest
from clearway.errors import NotFoundError, create_field_error
from clearway.pilots.membership import Member
from clearway.pilots.models import DroneAssignmentRow, PilotRow
from clearway.pilots.service import delete_assignments, require_current_pilot


def select_visible_drones(member: Member) -> SelectOfScalar[DroneRow]:
    """The owner sees every drone; another pilot sees those that they may fly."""
    statement = select(DroneRow).where(DroneRow.operator_id == member.operator.id)
    if member.is_owner:
        return statement
    assignments = select(DroneAssignmentRow).where(DroneAssignmentRow.drone_id == DroneRow.id)
    own_assignments = assignments.where(DroneAssignmentRow.pilot_id == member.pilot.id)
    return statement.where(
        ~col(DroneRow.archived), ~assignments.exists() | own_assignments.exists()
    )


async def get_drone(session: AsyncSession, member: Member, drone_id: UUID) -> DroneRow:
    statement = select_visible_drones(member).where(DroneRow.id == drone_id)
    drone = (await session.exec(statement)).first()
    if drone is None:
        raise NotFoundError("drone", drone_id)
    return drone


async def save_drone(
    session: AsyncSession, owner: Member, drone_id: UUID, request: DroneRequest, now: datetime
) -> DroneRow:
    drone = await session.get(DroneRow, drone_id)
    if drone is not None and drone.operator_id != owner.operator.id:
        raise NotFoundError("drone", drone_id)
    await _require_unique_serial(session, owner, drone_id, request)
    values = request.model_dump(by_alias=False)
    if drone is not None:
        return drone.sqlmodel_update(values)
    drone = DroneRow(id=drone_id, operator_id=owner.operator.id, created_at=now, **values)
    session.add(drone)
    return drone


async def assign_drones(
    session: AsyncSession, admin: Member, pilot: PilotRow, drone_ids: set[UUID]
) -> None:
    require_current_pilot(pilot)
    drones = await session.exec(select_visible_drones(admin).where(col(DroneRow.id).in_(drone_ids)))
    if unknown_ids := drone_ids - {drone.id for drone in drones}:
        raise NotFoundError("drone", min(unknown_ids))
    await delete_assignments(session, pilot)
    session.add_all(
        DroneAssignmentRow(pilot_id=pilot.id, drone_id=drone_id) for drone_id in drone_ids
    )


def serialize_drone(drone: DroneRow, viewer: Member) -> Drone:
    actions = [DroneAction.EDIT, DroneAction.RESTORE if drone.archived else DroneAction.ARCHIVE]
    return Drone(**drone.model_dump(), available_actions=actions if viewer.is_owner else [])


async def _require_unique_serial(
    session: AsyncSession, owner: Member, drone_id: UUID, request: DroneRequest
) -> None:
    statement = select_visible_drones(owner).where(
        DroneRow.id != drone_id,
        func.lower(DroneRow.manufacturer) == func.lower(request.manufacturer),
        func.lower(DroneRow.serial) == func.lower(request.serial),
    )
    if duplicate := (await session.exec(statement)).first():
        detail = f"drone_id={duplicate.id} has the same manufacturer and serial={request.serial!r}"
        raise create_field_error("serial", "duplicate", detail)
