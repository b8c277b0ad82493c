import pytest

from clearway.context import get_app_context
from clearway.reminders.service import send_expiry_reminders
from tests.support.accounts import DRONE, PILOT, create_id, read_body
from tests.support.clearance_requests import save_temporary_zone
from tests.support.database_dump import dump_database
from tests.support.factories import create_circle
from tests.support.flight_log_requests import create_log, fetch_log
from tests.support.plan_requests import create_active_owner, fetch_plan, submit_plan

NAME = "Sample Neighbour"


async def send_message(sender, plan, body):
    path = f"/plans/{plan['id']}/messages"
    read_body(await sender.post(path, json={"id": create_id(), "body": body}))


async def fetch_bodies(user, paths):
    return [read_body(await user.get(path)) for path in paths]


async def test_owner_deletion_erases_all_free_text(database, owner, pilot, approver):
    read_body(await owner.put(f"/drones/{owner.drone_id}", json=DRONE | {"name": NAME}))
    plan = read_body(await submit_plan(pilot, area=create_circle(), purpose=NAME, notes=NAME))
    await send_message(pilot, plan, NAME)
    await send_message(approver, plan, NAME)
    await create_log(pilot, purpose=NAME, notes=NAME)

    await owner.delete("/account")

    assert NAME not in await dump_database(database)


async def test_owner_deletion_deletes_zone_alerts_of_pilots(owner, pilot, approver):
    plan = read_body(await submit_plan(pilot, purpose=NAME))
    read_body(await save_temporary_zone(approver, area=plan["area"]))
    assert "zoneCritical" in await pilot.list_values("/notifications", "kind")

    await owner.delete("/account")

    assert "zoneCritical" not in await pilot.list_values("/notifications", "kind")


@pytest.mark.parametrize("field", ["reference", "area", "start", "maxHeightM"])
async def test_owner_deletion_keeps_flight_record(owner, approver, approved_plan, field):
    await owner.delete("/account")

    assert (await fetch_plan(approver, approved_plan))[field] == approved_plan[field]


async def test_owner_deletion_keeps_records_of_other_operator(users, owner, approver):
    plan = read_body(await submit_plan(owner, notes="With an observer"))
    await send_message(owner, plan, "Ready")
    log = await create_log(owner, purpose="Training", notes="Gusts")
    paths = [f"/plans/{plan['id']}", f"/flight-logs/{log['id']}", "/drones", "/notifications"]
    expected_bodies = await fetch_bodies(owner, paths)

    await (await create_active_owner(users, approver)).delete("/account")

    assert await fetch_bodies(owner, paths) == expected_bodies


async def test_pilot_deletion_anonymizes_their_plans(owner, pilot):
    plan = read_body(await submit_plan(pilot, notes=NAME))

    await pilot.delete("/account")

    plan = await fetch_plan(owner, plan)
    assert (plan["pilot"], plan["notes"]) == (None, "")


async def test_pilot_deletion_deletes_only_their_messages(database, owner, pilot):
    plan = read_body(await submit_plan(pilot, area=create_circle()))
    await send_message(pilot, plan, NAME)
    await send_message(owner, plan, "From the owner")

    await pilot.delete("/account")

    assert NAME not in await dump_database(database)
    assert await owner.list_values(f"/plans/{plan['id']}/messages", "body") == ["From the owner"]


async def test_pilot_deletion_keeps_records_of_organization(owner, pilot):
    plan = read_body(await submit_plan(pilot, purpose="Mast survey"))
    log = await create_log(pilot, notes="Gusts above 30 m")

    await pilot.delete("/account")

    assert (await fetch_plan(owner, plan))["purpose"] == "Mast survey"
    assert (await fetch_log(owner, log))["notes"] == "Gusts above 30 m"


async def test_pilot_deletion_deletes_reminders_with_their_name(app, database, owner, pilot):
    details = PILOT | {"name": NAME, "certExpires": "2026-06-20"}
    read_body(await pilot.put(f"/pilots/{pilot.pilot_id}", json=details))
    await send_expiry_reminders(get_app_context(app))
    assert "reminder" in await owner.list_values("/notifications", "kind")

    await pilot.delete("/account")

    assert NAME not in await dump_database(database)


async def test_approver_deletion_keeps_messages_of_authority(owner, approver, submitted_plan):
    await send_message(approver, submitted_plan, "Stay low")

    await approver.delete("/account")

    path = f"/plans/{submitted_plan['id']}/messages"
    assert await owner.list_values(path, "body") == ["Stay low"]
