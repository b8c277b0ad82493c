from collections import defaultdict
from datetime import date
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.expiry import count_days_until_expiry
from clearway.pilots.enums import PilotAction, PilotStatus
from clearway.pilots.membership import Member
from clearway.pilots.models import DroneAssignmentRow, PilotRow
from clearway.pilots.schemas import Certificate, Pilot, PilotContact
from clearway.pilots.service import get_certificate_status


async def serialize_pilots(
    session: AsyncSession, pilots: list[PilotRow], viewer: Member, today: date
) -> list[Pilot]:
    assignments = await session.exec(
        select(DroneAssignmentRow)
        .where(col(DroneAssignmentRow.pilot_id).in_([pilot.id for pilot in pilots]))
        .order_by(col(DroneAssignmentRow.drone_id))
    )
    drone_ids_by_pilot_id: dict[UUID, list[UUID]] = defaultdict(list)
    for assignment in assignments:
        drone_ids_by_pilot_id[assignment.pilot_id].append(assignment.drone_id)
    return [
        Pilot(
            **pilot.model_dump() | dict(_serialize_certificate(pilot, today)),
            is_owner=pilot.user_id == viewer.operator.owner_user_id,
            drone_ids=drone_ids_by_pilot_id[pilot.id],
            available_actions=_list_actions(pilot, viewer),
        )
        for pilot in pilots
    ]


async def serialize_pilot(
    session: AsyncSession, pilot: PilotRow, viewer: Member, today: date
) -> Pilot:
    return (await serialize_pilots(session, [pilot], viewer, today))[0]


def serialize_contact(pilot: PilotRow, today: date) -> PilotContact:
    return PilotContact(
        email=pilot.invite_email,
        name=pilot.name,
        phone=pilot.phone,
        **dict(_serialize_certificate(pilot, today)),
    )


def _serialize_certificate(pilot: PilotRow, today: date) -> Certificate:
    return Certificate(
        cert_no=pilot.cert_no,
        cert_expires=pilot.cert_expires,
        cert_status=get_certificate_status(pilot, today),
        cert_days_until_expiry=count_days_until_expiry(pilot.cert_expires, today),
    )


def _list_actions(pilot: PilotRow, viewer: Member) -> list[PilotAction]:
    if pilot.status == PilotStatus.REMOVED:
        return []
    if not viewer.is_org_admin:
        return [PilotAction.EDIT]
    actions = [PilotAction.EDIT, PilotAction.ASSIGN_DRONES]
    if pilot.status == PilotStatus.INVITED:
        actions.append(PilotAction.RESEND_INVITATION)
    if pilot.id != viewer.pilot.id:
        actions.append(PilotAction.REMOVE)
    return actions
