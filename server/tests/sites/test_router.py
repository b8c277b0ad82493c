import asyncio

import pytest
from sqlmodel import select

from clearway.database import count_rows
from clearway.sites.models import SiteRow
from tests.support.accounts import read_body
from tests.support.factories import ZONE_CENTER, create_circle, create_square
from tests.support.site_requests import SITE, save_site


@pytest.fixture
def single_site_limit(monkeypatch):
    monkeypatch.setattr("clearway.sites.service.MAX_SITE_COUNT", 1)


@pytest.mark.parametrize("area", [SITE["area"], create_square(ZONE_CENTER, 0.01)])
async def test_list_returns_saved_area(user, area):
    await save_site(user, area=area)

    assert await user.list_values("/sites", "area") == [area]


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"name": "  "}, "name"),
        ({"name": "x" * 61}, "name"),
        ({"maxHeightM": 121}, "maxHeightM"),
        ({"area": create_circle(radius_m=5001)}, "area.radiusM"),
    ],
)
async def test_save_names_invalid_field(user, overrides, expected_field):
    response = await save_site(user, **overrides)

    assert [error["field"] for error in response.json()["fieldErrors"]] == [expected_field]


@pytest.mark.usefixtures("single_site_limit")
async def test_rename_succeeds_at_limit(user, site):
    await save_site(user, site["id"], name=" North  pit ")

    assert await user.list_values("/sites", "name") == ["North pit"]


@pytest.mark.usefixtures("single_site_limit")
async def test_concurrent_saves_cannot_exceed_limit(user):
    responses = await asyncio.gather(save_site(user), save_site(user))

    assert {response.json().get("code") for response in responses} == {None, "siteLimitReached"}


async def test_delete_removes_site(user, site):
    await user.delete(f"/sites/{site['id']}")

    assert await user.list_values("/sites") == []


async def test_other_user_cannot_overwrite_site(users, user, site):
    read_body(await save_site(await users.create_user(), site["id"], name="Other"))

    assert await user.list_values("/sites", "name") == ["Quarry"]


async def test_other_user_cannot_delete_site(users, user, site):
    await (await users.create_user()).delete(f"/sites/{site['id']}")

    assert await user.list_values("/sites") == [site["id"]]


@pytest.mark.usefixtures("site")
async def test_account_deletion_removes_sites(database, user):
    await user.delete("/account")

    async with database.create_session() as session:
        assert await count_rows(session, select(SiteRow)) == 0
