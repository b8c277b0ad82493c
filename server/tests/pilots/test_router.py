import pytest
from sqlmodel import select

from clearway.operators.models import OperatorRow
from tests.support.accounts import PILOT, create_id
from tests.support.responses import list_field_errors

EMAIL = "pilot@example.org"


@pytest.fixture
async def admin(users):
    return await users.create_org_admin()


@pytest.fixture
async def pilot(users, admin):
    return await users.create_org_pilot(admin)


async def answer_invitation(admin, invitee, action):
    pilot_id = (await admin.invite_pilot(invitee.email)).json()["id"]
    return await invitee.post(f"/pilots/{pilot_id}/{action}")


async def test_retried_invitation_sends_one_mail(admin, mail_sender):
    pilot_id = create_id()
    await admin.invite_pilot(EMAIL, id=pilot_id)

    response = await admin.invite_pilot(EMAIL, id=pilot_id)

    assert (response.json()["status"], len(mail_sender.mails)) == ("invited", 1)


async def test_invitation_mail_holds_no_operator_lock(admin, database, mail_sender):
    async def lock_operators_without_waiting(_mail):
        async with database.create_session() as session:
            await session.exec(select(OperatorRow).with_for_update(nowait=True))

    mail_sender.send_mail = lock_operators_without_waiting

    assert (await admin.invite_pilot(EMAIL)).status_code == 200


async def test_duplicate_invitation_is_rejected(admin):
    await admin.invite_pilot(EMAIL)

    assert list_field_errors(await admin.invite_pilot(EMAIL.upper())) == [
        ("inviteEmail", "duplicate")
    ]


async def test_mail_failure_leaves_no_invitation(admin, mail_sender):
    mail_sender.is_available = False

    assert (await admin.invite_pilot(EMAIL)).json()["code"] == "mailUnavailable"
    assert await admin.list_values("/pilots", "inviteEmail") == [admin.email]


async def test_removed_pilot_loses_access_immediately(admin, pilot):
    await admin.create_drone()
    document_id = await admin.create_document()

    await admin.delete(f"/pilots/{pilot.pilot_id}")

    assert await pilot.list_values("/drones") == []
    assert (await pilot.get(f"/documents/{document_id}/file")).status_code == 404
    assert (await pilot.post(f"/pilots/{pilot.pilot_id}/accept")).status_code == 409


async def test_new_invitation_supersedes_removed_pilot(admin, pilot):
    await admin.delete(f"/pilots/{pilot.pilot_id}")

    await answer_invitation(admin, pilot, "accept")

    assert await admin.list_values("/pilots", "status") == ["active", "active"]


async def test_declined_invitation_is_removed(users, admin):
    await answer_invitation(admin, await users.create_user(), "decline")

    assert sorted(await admin.list_values("/pilots", "status")) == ["active", "removed"]


async def test_acceptance_discards_empty_draft(users, admin):
    response = await answer_invitation(admin, await users.create_owner(), "accept")

    assert response.json()["user"]["role"] == "orgPilot"


async def test_draft_with_drone_blocks_acceptance(users, admin):
    invitee = await users.create_owner()
    await invitee.create_drone()

    assert (await answer_invitation(admin, invitee, "accept")).json()["code"] == "alreadyMember"


async def test_org_pilot_lists_only_own_record(pilot):
    assert await pilot.list_values("/pilots") == [pilot.pilot_id]


@pytest.mark.parametrize("phone", ["12345", "call me", "352+000000"])
async def test_malformed_phone_is_rejected(pilot, phone):
    response = await pilot.put(f"/pilots/{pilot.pilot_id}", json=PILOT | {"phone": phone})

    assert list_field_errors(response) == [("phone", "invalidPhone")]
