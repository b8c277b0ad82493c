from datetime import timedelta
from uuid import uuid4

from clearway.accounts.invitations import accept_invitation
from clearway.drones.service import assign_drones, select_visible_drones
from clearway.pilots.invitations import create_invited_pilot
from clearway.pilots.membership import Member, find_member
from clearway.pilots.models import PilotRow
from clearway.pilots.schemas import InvitationRequest, PilotRequest
from clearway.pilots.service import update_pilot
from dev.server.seed.models import SamplePilot
from dev.server.seed.seeder import Seeder


def seed_invitation(seeder: Seeder, admin: Member, sample_email: str) -> PilotRow:
    request = InvitationRequest(id=uuid4(), invite_email=seeder.resolve_email(sample_email))
    return create_invited_pilot(seeder.session, admin, request, seeder.now)


async def seed_pilot(seeder: Seeder, admin: Member, sample: SamplePilot) -> None:
    pilot = seed_invitation(seeder, admin, sample.email)
    await seed_pilot_details(seeder, admin, pilot, sample)
    user = await seeder.get_or_create_user(sample.email)
    # When a deleted organization is seeded again, its former pilot can have another operator.
    if await find_member(seeder.session, user) is None:
        await accept_invitation(seeder.session, user, pilot.id)


async def seed_pilot_details(
    seeder: Seeder, owner: Member, pilot: PilotRow, sample: SamplePilot
) -> None:
    request = PilotRequest(
        name=sample.name,
        phone=sample.phone,
        cert_no=sample.cert_no,
        cert_expires=seeder.today + timedelta(days=sample.cert_days_until_expiry),
    )
    update_pilot(pilot, request)
    drones = await seeder.session.exec(select_visible_drones(owner))
    drone_ids = {drone.id for drone in drones if drone.name in sample.drone_names}
    await assign_drones(seeder.session, owner, pilot, drone_ids)
