from datetime import timedelta

import pytest

from clearway.accounts.cleanup import delete_expired_records
from clearway.context import get_app_context
from tests.support.accounts import PILOT
from tests.support.database_dump import dump_database


async def test_individual_deletion_erases_personal_data(users, database):
    owner = await users.create_submitted_owner()
    [pilot_id] = await owner.list_values("/pilots")
    await owner.put(f"/pilots/{pilot_id}", json=PILOT)
    await owner.create_document()

    await owner.delete("/account")

    dump = await dump_database(database)
    personal_values = [owner.email, "Sample Operator", "OP-1", *PILOT.values()]
    assert [value for value in personal_values if value in dump] == []


async def test_deletion_deletes_files(users, settings):
    owner = await users.create_submitted_owner()
    await owner.create_document()

    await owner.delete("/account")

    assert list(settings.upload_directory.iterdir()) == []


async def test_deletion_ends_every_session(users):
    first_device = await users.create_user()
    second_device = await users.create_user(first_device.email)

    await first_device.delete("/account")

    assert (await second_device.get("/account")).status_code == 401


async def test_org_admin_deletion_removes_pilots(users):
    admin = await users.create_org_admin()
    pilot = await users.create_org_pilot(admin)

    await admin.delete("/account")

    assert (await pilot.get_account())["operator"] is None


async def test_org_pilot_deletion_erases_only_their_data(users, database):
    admin = await users.create_org_admin()
    pilot = await users.create_org_pilot(admin)
    insurance_id = await admin.create_document()
    await pilot.create_document(type="pilotCompetency")

    await pilot.delete("/account")

    assert await admin.list_values("/documents") == [insurance_id]
    assert pilot.email not in await dump_database(database)


async def test_approver_deletion_keeps_decisions(users):
    owner = await users.create_submitted_owner()
    approver = await users.create_user(is_approver=True)
    await approver.decide_operator(owner, "activate")

    await approver.delete("/account")

    assert (await owner.get_account())["operator"]["status"] == "active"


@pytest.mark.parametrize(("age_days", "is_retained"), [(1094, True), (1095, False)])
async def test_records_are_purged_after_retention_period(
    app, users, database, clock, age_days, is_retained
):
    owner = await users.create_owner()
    drone_id = await owner.create_drone()
    await owner.delete("/account")
    clock.advance_time(timedelta(days=age_days))

    await delete_expired_records(get_app_context(app))

    assert (drone_id in await dump_database(database)) == is_retained


async def test_deletion_of_pilot_with_document_invalidates_open_review(users):
    admin = await users.create_org_admin()
    pilot = await users.create_org_pilot(admin)
    approver = await users.create_user(is_approver=True)
    await pilot.create_document(type="pilotCompetency")
    reviewed_version = (await admin.get_account())["operator"]["version"]
    await pilot.delete("/account")

    response = await approver.decide_operator(admin, "activate", expectedVersion=reviewed_version)

    assert response.json()["code"] == "versionConflict"
