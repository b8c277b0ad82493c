from datetime import timedelta

import pytest

from clearway.plans.schedule import advance_plans
from tests.support.accounts import PILOT, read_body
from tests.support.clearance_requests import decide_clearance, request_clearance
from tests.support.factories import create_circle
from tests.support.plan_requests import (
    APPROVAL_RECORD,
    create_active_owner,
    fetch_plan,
    submit_plan,
)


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


@pytest.fixture
async def uncleared_plan(owner, clock):
    """An approved plan from 12:00 to 13:00 that needs a clearance. The clock moves to 11:45."""
    plan = read_body(await submit_plan(owner, category="specific"))
    clock.advance_time(timedelta(minutes=105))
    return plan


@pytest.fixture
async def requested_plan(owner, uncleared_plan):
    return read_body(await request_clearance(owner, uncleared_plan))


@pytest.fixture
async def cleared_plan(approver, requested_plan):
    return read_body(await decide_clearance(approver, requested_plan))


@pytest.fixture
async def active_plan(database, clock, owner, cleared_plan):
    clock.advance_time(timedelta(minutes=15))
    await advance_plans(database, clock)
    return await fetch_plan(owner, cleared_plan)
