from enum import StrEnum

from clearway.auth.models import UserRow
from dev.server.seed import samples
from dev.server.seed.operators import seed_approver, seed_draft_registration, seed_operator
from dev.server.seed.seeder import Seeder


class UserKind(StrEnum):
    NEW = "new"
    DRAFT_OPERATOR = "draftOperator"
    SUBMITTED_OPERATOR = "submittedOperator"
    OPERATOR = "operator"
    ORG_ADMIN = "orgAdmin"
    ORG_PILOT = "orgPilot"
    APPROVER = "approver"


async def seed_user(seeder: Seeder, kind: UserKind) -> UserRow:
    match kind:
        case UserKind.NEW:
            return await seeder.get_or_create_user("new@example.org")
        case UserKind.DRAFT_OPERATOR:
            return (await seed_draft_registration(seeder, samples.INDIVIDUAL)).user
        case UserKind.SUBMITTED_OPERATOR:
            return (await seed_operator(seeder, samples.SUBMITTED_ORGANIZATION)).user
        case UserKind.OPERATOR:
            return (await seed_operator(seeder, samples.INDIVIDUAL)).user
        case UserKind.ORG_ADMIN:
            return (await seed_operator(seeder, samples.ORGANIZATION)).user
        case UserKind.ORG_PILOT:
            await seed_operator(seeder, samples.ORGANIZATION)
            return await seeder.get_or_create_user(samples.ORG_PILOT.email)
        case UserKind.APPROVER:
            return await seed_approver(seeder)
