import pytest


@pytest.fixture
async def approver(users):
    return await users.create_user(is_approver=True)
