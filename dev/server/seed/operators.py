"""Stores sample operators through the server's own services."""

from uuid import uuid4

from clearway.accounts.registration import save_registration
from clearway.auth.models import UserRow
from clearway.auth.users import find_user, grant_approver
from clearway.drones.service import save_drone
from clearway.operators.enums import OperatorStatus, ReviewAction
from clearway.operators.schemas import OperatorRequest
from clearway.operators.service import submit_operator
from clearway.pilots.membership import Member
from clearway.reviews.decisions import decide_operator
from clearway.reviews.schemas import OperatorDecisionRequest
from dev.server.seed.documents import seed_document
from dev.server.seed.models import SampleOperator
from dev.server.seed.pilots import seed_invitation, seed_pilot, seed_pilot_details
from dev.server.seed.samples import APPROVER_EMAIL, OPERATORS
from dev.server.seed.seeder import Seeder


async def seed_missing_accounts(seeder: Seeder) -> None:
    """Store the approver and each sample operator whose owner has no account."""
    await seed_approver(seeder)
    for sample in OPERATORS:
        if await find_user(seeder.session, seeder.resolve_email(sample.owner.email)) is None:
            await seed_operator(seeder, sample)


async def seed_approver(seeder: Seeder) -> UserRow:
    user = await seeder.get_or_create_user(APPROVER_EMAIL)
    await grant_approver(seeder.session, email=user.email, now=seeder.now)
    return user


async def seed_draft_registration(seeder: Seeder, sample: SampleOperator) -> Member:
    user = await seeder.get_or_create_user(sample.owner.email)
    request = OperatorRequest(
        id=uuid4(),
        type=sample.type,
        legal_name=sample.legal_name,
        registration_no=seeder.resolve_registration_no(sample.registration_no),
        country=seeder.context.country_config.country.code,
    )
    return await save_registration(seeder.session, user, request, seeder.now)


async def seed_operator(seeder: Seeder, sample: SampleOperator) -> Member:
    """Store `sample` with all its records and return its owner."""
    owner = await seed_draft_registration(seeder, sample)
    for drone in sample.drones:
        await save_drone(seeder.session, owner, uuid4(), drone, seeder.now)
    await seed_pilot_details(seeder, owner, owner.pilot, sample.owner)
    for document in sample.documents:
        await seed_document(seeder, owner, document)
    for pilot in sample.pilots:
        await seed_pilot(seeder, owner, pilot)
    for email in sample.invited_emails:
        seed_invitation(seeder, owner, email)

    submit_operator(owner.operator, seeder.now)
    if sample.status == OperatorStatus.ACTIVE:
        await decide_operator(
            seeder.session,
            operator_id=owner.operator.id,
            action=ReviewAction.ACTIVATE,
            request=OperatorDecisionRequest(expected_version=owner.operator.version),
            reviewer=await seed_approver(seeder),
            now=seeder.now,
        )
    return owner
