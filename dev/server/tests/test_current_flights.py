from datetime import timedelta

import pytest

from clearway.context import get_app_context
from dev.server.logins import seed_logins


@pytest.fixture(autouse=True)
async def approver_session(app, client):
    await client.post("/dev/ingest")
    await seed_logins(get_app_context(app))
    response = await client.post("/dev/logins/approver@example.org/session")
    client.headers["Authorization"] = f"Bearer {response.json()['token']}"


async def list_items(client, path):
    return (await client.get(path)).json()["items"]


async def shift_plan(client, plan, offset_s):
    await client.post(f"/dev/plans/{plan['id']}/shift", json={"offsetS": offset_s})
    return (await client.get(f"/plans/{plan['id']}")).json()


@pytest.mark.parametrize("elapsed_min", [0, 30, 150])
async def test_later_seed_leaves_one_request_and_one_flight(app, client, clock, elapsed_min):
    clock.offset = timedelta(minutes=elapsed_min)

    await seed_logins(get_app_context(app))

    assert len(await list_items(client, "/queue/clearances")) == 1
    assert len(await list_items(client, "/live/flights")) == 1


async def test_shift_expires_request(client):
    [plan] = await list_items(client, "/queue/clearances")

    assert (await shift_plan(client, plan, -600))["clearance"]["status"] == "expired"


async def test_shift_activates_cleared_plan(client):
    [plan] = await list_items(client, "/queue/clearances")
    await client.post(f"/clearances/{plan['clearance']['id']}/grant")

    plan = await shift_plan(client, plan, -600)

    assert (plan["status"], plan["clearance"]["validFrom"]) == ("active", plan["start"])
