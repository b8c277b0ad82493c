from dataclasses import replace

import pytest
from sqlalchemy import text

from clearway.gateways.mail import MailError
from clearway.pilots import invitations
from tests.support.accounts import PILOT, create_id
from tests.support.responses import list_field_errors

EMAIL = "pilot@example.org"
OPEN_TRANSACTION_COUNT_QUERY = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND state = 'idle in transaction'"
)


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


async def test_invitation_mail_is_sent_outside_transaction(admin, database, mail_sender):
    transaction_counts = []

    async def count_open_transactions(_mail):
        async with database.create_session() as session:
            transaction_counts.append(await session.scalar(OPEN_TRANSACTION_COUNT_QUERY))

    mail_sender.send_mail = count_open_transactions
    await admin.invite_pilot(EMAIL)

    assert transaction_counts == [0]


async def test_invitation_mail_names_operator_to_invitee(admin, mail_sender):
    await admin.invite_pilot(EMAIL)

    [mail] = mail_sender.mails
    assert (mail.recipient, "Sample Operator" in mail.body) == (EMAIL, True)


async def test_invitation_past_daily_limit_is_refused(admin, monkeypatch):
    limit = replace(invitations.INVITATION_LIMIT, max_count=2)
    monkeypatch.setattr(invitations, "INVITATION_LIMIT", limit)
    await admin.invite_pilot("first@example.org")

    assert (await admin.invite_pilot(EMAIL)).json()["code"] == "rateLimited"


async def test_duplicate_invitation_is_rejected(admin):
    await admin.invite_pilot(EMAIL)

    assert list_field_errors(await admin.invite_pilot(EMAIL.upper())) == [
        ("inviteEmail", "duplicate")
    ]


async def test_mail_failure_leaves_no_invitation(admin, mail_sender):
    mail_sender.is_available = False

    assert (await admin.invite_pilot(EMAIL)).json()["code"] == "mailUnavailable"
    assert await admin.list_values("/pilots", "inviteEmail") == [admin.email]


async def test_mail_failure_keeps_removed_pilot_listed(admin, pilot, mail_sender):
    await admin.delete(f"/pilots/{pilot.pilot_id}")
    mail_sender.is_available = False

    await admin.invite_pilot(pilot.email)

    assert pilot.pilot_id in await admin.list_values("/pilots")


async def test_mail_failure_keeps_invitation_accepted_during_delivery(users, admin, mail_sender):
    invitee, pilot_id = await users.create_user(), create_id()

    async def accept_and_fail(_mail):
        await invitee.post(f"/pilots/{pilot_id}/accept")
        raise MailError

    mail_sender.send_mail = accept_and_fail
    await admin.invite_pilot(invitee.email, id=pilot_id)

    assert (await invitee.get_account())["user"]["role"] == "orgPilot"


async def test_removed_pilot_loses_access_immediately(admin, pilot):
    await admin.create_drone()
    document_id = await admin.create_document()

    await admin.delete(f"/pilots/{pilot.pilot_id}")

    assert await pilot.list_values("/drones") == []
    assert (await pilot.get(f"/documents/{document_id}/file")).status_code == 404


async def test_removed_pilot_cannot_accept_again(admin, pilot):
    await admin.delete(f"/pilots/{pilot.pilot_id}")

    assert (await pilot.post(f"/pilots/{pilot.pilot_id}/accept")).json()["code"] == "invalidStatus"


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


async def test_retried_removal_notifies_pilot_once(admin, pilot):
    await admin.delete(f"/pilots/{pilot.pilot_id}")

    await admin.delete(f"/pilots/{pilot.pilot_id}")

    assert await pilot.list_values("/notifications", "title") == ["Removed from your team"]
