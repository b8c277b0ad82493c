"""The drone and pilot routes that also cancel plans."""

from uuid import UUID

from fastapi import APIRouter
from sqlmodel import col

from clearway.dependencies import NowDependency, SessionDependency, TodayDependency
from clearway.drones.schemas import Drone
from clearway.drones.service import get_drone, serialize_drone
from clearway.live.events import LiveResource, publish_change
from clearway.pilots.dependencies import OrgAdminDependency, OwnerDependency
from clearway.pilots.notices import notify_pilot_removal
from clearway.pilots.schemas import Pilot
from clearway.pilots.serialization import serialize_pilot
from clearway.pilots.service import deactivate_pilot, get_removable_pilot
from clearway.plans.cancellation import cancel_matching_plans
from clearway.plans.enums import PlanStatusReason
from clearway.plans.models import PlanRow

router = APIRouter()


@router.post("/drones/{id}/archive", tags=["drones"])
async def archive_drone(
    id: UUID, owner: OwnerDependency, session: SessionDependency, now: NowDependency
) -> Drone:
    """Archive a drone and cancel its plans that are not yet active."""
    drone = await get_drone(session, owner, id)
    reason = PlanStatusReason.DRONE_ARCHIVED
    await cancel_matching_plans(session, col(PlanRow.drone_id) == id, reason, now)
    drone.archived = True
    await session.commit()
    return serialize_drone(drone, owner)


@router.delete("/pilots/{id}", tags=["pilots"])
async def remove_pilot(
    id: UUID,
    admin: OrgAdminDependency,
    session: SessionDependency,
    now: NowDependency,
    today: TodayDependency,
) -> Pilot:
    """Remove a pilot or withdraw an invitation. Their plans are cancelled, or ordered to land."""
    pilot = await get_removable_pilot(session, admin, id)
    # The cancellation comes first, because only an active pilot is notified.
    reason = PlanStatusReason.PILOT_REMOVED
    await cancel_matching_plans(session, col(PlanRow.pilot_id) == id, reason, now)
    await notify_pilot_removal(session, pilot, now)
    await deactivate_pilot(session, pilot)
    if pilot.user_id is not None:
        await publish_change(session, LiveResource.ACCOUNT, user_ids={pilot.user_id})
    await session.commit()
    return await serialize_pilot(session, pilot, admin, today)
