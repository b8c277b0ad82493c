import asyncio
import json

import pytest

from clearway.live.events import LiveResource
from tests.support.accounts import read_body
from tests.support.clearance_requests import (
    TEMPORARY_ZONE,
    acknowledge_order,
    decide_clearance,
    order_landing,
    request_clearance,
    save_temporary_zone,
)
from tests.support.factories import create_window
from tests.support.notifications import commit_change
from tests.support.plan_requests import (
    APPROVAL_RECORD,
    create_active_owner,
    submit_plan,
)

RECEIVE_TIMEOUT_S = 20


@pytest.fixture
async def owner(users, approver, ingest_records):
    await ingest_records(APPROVAL_RECORD)
    return await create_active_owner(users, approver)


@pytest.fixture
async def plan(owner):
    return read_body(await submit_plan(owner, category="specific", **create_window()))


@pytest.fixture
def collect_changes(database, connect_user):
    async def receive_until_sentinel(websocket):
        await commit_change(database, LiveResource.MESSAGES, to_everyone=True)
        resources = set()
        async with asyncio.timeout(RECEIVE_TIMEOUT_S):
            while (resource := json.loads(await websocket.recv()).get("resource")) != "messages":
                resources.add(resource)
        return resources - {None}

    async def collect_changes(user, request):
        """Return the resources that change on a socket of `user` because of `request`."""
        websocket = await connect_user(user)
        await receive_until_sentinel(websocket)
        read_body(await request)
        return await receive_until_sentinel(websocket)

    return collect_changes


async def test_clearance_request_reaches_approver(owner, approver, plan, collect_changes):
    assert await collect_changes(approver, request_clearance(owner, plan)) == {"plans", "queue"}


@pytest.mark.parametrize("action", ["grant", "refuse"])
async def test_clearance_decision_reaches_pilot(owner, approver, plan, collect_changes, action):
    plan = read_body(await request_clearance(owner, plan))

    assert await collect_changes(owner, decide_clearance(approver, plan, action)) == {"plans"}


async def test_acknowledgement_reaches_approver(owner, approver, plan, collect_changes):
    await decide_clearance(approver, read_body(await request_clearance(owner, plan)))
    order_id = read_body(await order_landing(approver, plan))["landingOrder"]["id"]

    assert await collect_changes(approver, acknowledge_order(owner, order_id)) == {"plans", "queue"}


async def test_temporary_zone_reaches_approver(approver, collect_changes):
    assert await collect_changes(approver, save_temporary_zone(approver)) == {"zones", "queue"}


async def test_impact_publishes_nothing(approver, collect_changes):
    request = approver.post("/temporary-zones/impact", json=TEMPORARY_ZONE)

    assert await collect_changes(approver, request) == set()


async def test_submitted_registration_changes_queue(users, approver, collect_changes):
    applicant = await users.create_owner()

    assert await collect_changes(approver, applicant.post("/operator/submit")) == {"queue"}


async def test_decided_registration_changes_queue(users, approver, collect_changes):
    request = approver.decide_operator(await users.create_submitted_owner(), "activate")

    assert await collect_changes(approver, request) == {"queue"}
