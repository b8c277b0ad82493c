"""Saved sites for the owners of the active sample operators."""

from uuid import uuid4

from clearway.checks.area import CircleArea
from clearway.database import count_rows
from clearway.sites.schemas import SiteRequest
from clearway.sites.service import save_site, select_sites
from dev.server.seed.samples import INDIVIDUAL, ORGANIZATION
from dev.server.seed.seeder import Seeder

SAMPLE_SITES = (
    SiteRequest(
        name="Training field",
        area=CircleArea(type="Circle", center=(6.1, 49.75), radius_m=200),
        max_height_m=60,
    ),
    SiteRequest(
        name="Office roof",
        area=CircleArea(type="Circle", center=(6.1007, 49.6255), radius_m=100),
        max_height_m=80,
    ),
)


async def seed_missing_sites(seeder: Seeder) -> None:
    for operator in (ORGANIZATION, INDIVIDUAL):
        owner = await seeder.find_member(operator.owner.email)
        if owner is None or await count_rows(seeder.session, select_sites(owner.user.id)) > 0:
            continue
        for site in SAMPLE_SITES:
            await save_site(seeder.session, owner.user.id, uuid4(), site, seeder.now)
