import pytest

from tests.support.accounts import read_body
from tests.support.site_requests import save_site


@pytest.fixture
async def user(users):
    return await users.create_user()


@pytest.fixture
async def site(user):
    return read_body(await save_site(user))
