import pytest

from tests.support.accounts import PDF, PILOT, create_id


@pytest.fixture
async def admin(users):
    return await users.create_owner(type="organization")


async def update_details(user, document_id, **fields):
    body = {"type": "insurance", **fields}
    return await user.put(f"/documents/{document_id}/details", json=body)


async def get_operator_version(owner):
    return (await owner.get_account())["operator"]["version"]


async def test_update_changes_expiry_date(admin):
    document_id = await admin.create_document(expiresAt="2020-01-01")

    await update_details(admin, document_id, expiresAt="2030-01-01")

    assert await admin.list_values("/documents", "expiresAt") == ["2030-01-01"]


async def test_update_keeps_file(admin):
    document_id = await admin.create_document()

    await update_details(admin, document_id, expiresAt="2030-01-01")

    assert (await admin.get(f"/documents/{document_id}/file")).content == PDF


async def test_update_of_unknown_document_is_not_found(admin):
    assert (await update_details(admin, create_id())).status_code == 404


@pytest.mark.parametrize(
    ("expiry_date", "expected_increment"), [("2030-01-01", 0), ("2031-01-01", 1)]
)
async def test_only_changed_details_invalidate_open_review(admin, expiry_date, expected_increment):
    document_id = await admin.create_document(expiresAt="2030-01-01")
    version = await get_operator_version(admin)

    await update_details(admin, document_id, expiresAt=expiry_date)

    assert await get_operator_version(admin) == version + expected_increment


async def test_changing_type_to_insurance_makes_valid_policy_required(admin):
    document_id = await admin.create_document(type="other")

    await update_details(admin, document_id, type="insurance", expiresAt="2020-01-01")

    assert {"step": "insurance", "isDone": False} in (await admin.get_account())["checklist"]


async def test_org_pilot_cannot_change_own_document_to_insurance(users, admin):
    pilot = await users.create_org_pilot(admin)
    document_id = await pilot.create_document(type="pilotCompetency")

    assert (await update_details(pilot, document_id, type="insurance")).status_code == 403


async def test_admin_reassigns_document_to_pilot(users, admin):
    pilot = await users.create_org_pilot(admin)
    document_id = await admin.create_document(type="pilotCompetency")

    await update_details(admin, document_id, type="pilotCompetency", pilotId=pilot.pilot_id)

    assert await pilot.list_values("/documents") == [document_id]


async def test_competency_document_names_its_pilot(users, admin):
    pilot = await users.create_org_pilot(admin)
    await pilot.put(f"/pilots/{pilot.pilot_id}", json={**PILOT, "name": "Sample Inspector"})

    await pilot.create_document(type="pilotCompetency")

    assert await admin.list_values("/documents", "pilotName") == ["Sample Inspector"]
