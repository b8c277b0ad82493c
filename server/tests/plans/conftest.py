import pytest

from tests.support.accounts import PILOT, read_body
from tests.support.factories import create_circle
from tests.support.plan_requests import APPROVAL_RECORD, create_active_owner, submit_plan


@pytest.fixture
async def approver(users):
    return await users.create_user(is_approver=True)


@pytest.fixture
async def owner(users, approver, ingest_records):
    await ingest_records(APPROVAL_RECORD)
    return await create_active_owner(users, approver)


@pytest.fixture
async def pilot(users, owner):
    pilot = await users.create_org_pilot(owner)
    pilot.drone_id = owner.drone_id
    read_body(await pilot.put(f"/pilots/{pilot.pilot_id}", json=PILOT))
    return pilot


@pytest.fixture
async def approved_plan(owner):
    return read_body(await submit_plan(owner))


@pytest.fixture
async def submitted_plan(owner):
    return read_body(await submit_plan(owner, area=create_circle()))
