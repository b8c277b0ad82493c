import pytest

from tests.support.accounts import DRONE, read_body
from tests.support.database_dump import dump_database
from tests.support.flight_log_requests import create_log, export_logs, fetch_summary
from tests.support.notifications import get_user_id
from tests.support.plan_requests import create_active_owner

FORMATS = ["csv", "html"]
PURPOSES = ["Bridge", "Quarry", "Mast"]


@pytest.fixture(autouse=True)
async def pilot_log(owner, pilot):
    await create_log(owner, purpose="Quarry")
    return await create_log(pilot, purpose="Bridge")


async def remove_pilot(owner, pilot):
    read_body(await owner.delete(f"/pilots/{pilot.pilot_id}"))


async def join_operator(owner, pilot):
    pilot.pilot_id = read_body(await owner.invite_pilot(pilot.email))["id"]
    pilot.drone_id = owner.drone_id
    read_body(await pilot.post(f"/pilots/{pilot.pilot_id}/accept"))


async def export_former_logs(pilot, owner, export_format="csv", **query):
    return await export_logs(pilot, export_format, formerOperatorId=owner.operator_id, **query)


def list_purposes(response):
    return [purpose for purpose in PURPOSES if purpose in response.raise_for_status().text]


async def list_former_values(user, field):
    return [operator[field] for operator in (await user.get_account())["formerOperators"]]


async def test_account_lists_operator_after_removal(owner, pilot, pilot_log):
    await remove_pilot(owner, pilot)

    assert (await pilot.get_account())["formerOperators"] == [
        {
            "id": owner.operator_id,
            "legalName": "Sample Operator",
            "flightCount": 1,
            "lastFlightAt": pilot_log["actualStart"],
        }
    ]


async def test_account_omits_current_membership(pilot):
    assert await list_former_values(pilot, "id") == []


async def test_account_omits_operator_without_own_flights(users, owner):
    other_pilot = await users.create_org_pilot(owner)

    await remove_pilot(owner, other_pilot)

    assert await list_former_values(other_pilot, "id") == []


@pytest.mark.parametrize("export_format", FORMATS)
async def test_removed_pilot_exports_only_own_flights(owner, pilot, export_format):
    await remove_pilot(owner, pilot)

    assert list_purposes(await export_former_logs(pilot, owner, export_format)) == ["Bridge"]


async def test_report_omits_later_drone_name(owner, pilot):
    await remove_pilot(owner, pilot)
    read_body(await owner.put(f"/drones/{owner.drone_id}", json=DRONE | {"name": "Renamed"}))

    response = await export_former_logs(pilot, owner, "html")

    assert "Renamed" not in response.raise_for_status().text


async def test_pilot_filter_cannot_select_other_removed_pilot(users, owner, pilot):
    other_pilot = await users.create_org_pilot(owner)
    await remove_pilot(owner, other_pilot)
    await remove_pilot(owner, pilot)

    assert list_purposes(await export_former_logs(other_pilot, owner, pilotId=pilot.pilot_id)) == []


async def test_export_omits_other_former_operator(users, approver, owner, pilot):
    other_owner = await create_active_owner(users, approver)
    await remove_pilot(owner, pilot)
    await join_operator(other_owner, pilot)
    await create_log(pilot, purpose="Mast")
    await remove_pilot(other_owner, pilot)

    assert list_purposes(await export_former_logs(pilot, owner)) == ["Bridge"]


async def test_owner_of_new_operator_exports_only_own_former_flights(owner, pilot):
    await remove_pilot(owner, pilot)
    read_body(await pilot.save_registration())

    assert list_purposes(await export_former_logs(pilot, owner)) == ["Bridge"]


async def test_former_flights_are_in_no_other_route(owner, pilot, pilot_log):
    await remove_pilot(owner, pilot)
    read_body(await pilot.save_registration())
    query = {"formerOperatorId": owner.operator_id}

    assert (await pilot.get(f"/flight-logs/{pilot_log['id']}", params=query)).status_code == 404
    assert await pilot.list_values("/flight-logs", **query) == []
    assert (await fetch_summary(pilot, **query))["totals"]["flightCount"] == 0


async def test_invitee_who_never_accepted_gets_not_found(users, owner):
    invitee = await users.create_user()
    invitee.pilot_id = read_body(await owner.invite_pilot(invitee.email))["id"]
    await create_log(owner, pilotId=invitee.pilot_id)
    await remove_pilot(owner, invitee)

    assert (await export_former_logs(invitee, owner)).status_code == 404


async def test_rejoined_pilot_exports_each_flight_once(owner, pilot):
    await remove_pilot(owner, pilot)
    await join_operator(owner, pilot)
    await create_log(pilot, purpose="Mast")

    assert list_purposes(await export_former_logs(pilot, owner)) == ["Bridge"]
    assert list_purposes(await export_logs(pilot, "csv")) == ["Mast"]


async def test_memberships_of_one_operator_are_combined(owner, pilot):
    await remove_pilot(owner, pilot)
    await join_operator(owner, pilot)
    await create_log(pilot, purpose="Mast")
    await remove_pilot(owner, pilot)

    assert await list_former_values(pilot, "flightCount") == [2]
    assert list_purposes(await export_former_logs(pilot, owner)) == ["Bridge", "Mast"]


async def test_closed_operator_is_listed_without_name(owner, pilot):
    await owner.delete("/account")

    assert await list_former_values(pilot, "legalName") == [None]


async def test_report_labels_closed_operator(owner, pilot):
    await owner.delete("/account")

    assert "Closed organization" in (await export_former_logs(pilot, owner, "html")).text


@pytest.mark.parametrize("export_format", FORMATS)
async def test_export_of_closed_operator_names_pilot_by_email(owner, pilot, export_format):
    await owner.delete("/account")

    text = (await export_former_logs(pilot, owner, export_format)).text

    assert (pilot.email in text, "Deleted account" in text) == (True, False)


async def test_account_deletion_unlinks_flights_of_closed_operator(database, owner, pilot):
    user_id = await get_user_id(pilot)
    await owner.delete("/account")

    await pilot.delete("/account")

    assert str(user_id) not in await dump_database(database)


async def test_new_account_with_same_email_has_no_former_operator(users, owner, pilot):
    await remove_pilot(owner, pilot)
    await pilot.delete("/account")

    assert await list_former_values(await users.create_user(pilot.email), "id") == []
