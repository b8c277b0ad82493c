"""Creates the drone and pilot snapshots of plans and flight logs."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.drones.models import DroneRow
from clearway.errors import NotFoundError
from clearway.pilots.membership import Member
from clearway.pilots.models import PilotRow
from clearway.plans.snapshots import DroneSnapshot, PilotSnapshot


async def get_drone_snapshot(
    session: AsyncSession, member: Member, drone_id: UUID
) -> DroneSnapshot:
    """Accepts an archived or reassigned drone, which blocks only a submission."""
    drone = await session.get(DroneRow, drone_id)
    if drone is None or drone.operator_id != member.operator.id:
        raise NotFoundError("drone", drone_id)
    return DroneSnapshot(**drone.model_dump())


def create_pilot_snapshot(pilot: PilotRow) -> PilotSnapshot | None:
    """Return None for an anonymized pilot."""
    name = pilot.name or pilot.invite_email
    if not name:
        return None
    return PilotSnapshot(name=name, cert_no=pilot.cert_no, cert_expires=pilot.cert_expires)
