import asyncio

import pytest

from tests.support.accounts import DRONE, create_id
from tests.support.responses import list_field_errors


@pytest.fixture
async def admin(users):
    return await users.create_org_admin()


async def test_concurrent_retries_create_one_drone(admin):
    path = f"/drones/{create_id()}"

    await asyncio.gather(admin.put(path, json=DRONE), admin.put(path, json=DRONE))

    assert await admin.list_values("/drones", "serial") == ["SN1"]


async def test_duplicate_serial_is_rejected(admin):
    await admin.put(f"/drones/{create_id()}", json=DRONE)

    response = await admin.put(f"/drones/{create_id()}", json=DRONE | {"serial": " sn1"})

    assert list_field_errors(response) == [("serial", "duplicate")]


async def test_cursor_continues_after_previous_page(admin):
    drone_ids = sorted([await admin.create_drone(), await admin.create_drone()])
    cursor = (await admin.get("/drones?limit=1")).json()["nextCursor"]

    assert await admin.list_values("/drones", cursor=cursor) == drone_ids[1:]


async def test_malformed_cursor_is_rejected(admin):
    assert list_field_errors(await admin.get("/drones?cursor=é")) == [("cursor", "invalidCursor")]


async def test_org_pilot_lists_only_usable_drones(users, admin):
    [admin_pilot_id] = await admin.list_values("/pilots")
    pilot = await users.create_org_pilot(admin)
    unassigned_id, own_id, other_id, archived_id = [await admin.create_drone() for _ in range(4)]
    await admin.put(f"/pilots/{pilot.pilot_id}/drones", json={"droneIds": [own_id]})
    await admin.put(f"/pilots/{admin_pilot_id}/drones", json={"droneIds": [other_id]})
    await admin.post(f"/drones/{archived_id}/archive")

    assert set(await pilot.list_values("/drones")) == {unassigned_id, own_id}


async def test_other_operators_drone_in_body_is_not_found(users, admin):
    [pilot_id] = await admin.list_values("/pilots")
    drone_id = await (await users.create_owner()).create_drone()

    response = await admin.put(f"/pilots/{pilot_id}/drones", json={"droneIds": [drone_id]})

    assert response.status_code == 404
