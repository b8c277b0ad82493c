import asyncio
from datetime import timedelta

import pytest

from tests.support.accounts import create_id, read_body

EMAIL = "pilot@example.org"


async def resend_invitation(admin, pilot_id, request_id=None):
    body = {"id": request_id or create_id()}
    return await admin.post(f"/pilots/{pilot_id}/resend-invitation", json=body)


@pytest.fixture
async def admin(users):
    return await users.create_org_admin()


@pytest.fixture
async def pilot_id(admin):
    return read_body(await admin.invite_pilot(EMAIL))["id"]


@pytest.fixture
async def rate_limited_pilot_id(admin, pilot_id):
    for _ in range(4):
        read_body(await resend_invitation(admin, pilot_id))
    return pilot_id


async def test_resend_repeats_first_mail(admin, pilot_id, mail_sender):
    await resend_invitation(admin, pilot_id)

    first_mail, second_mail = mail_sender.mails
    assert second_mail == first_mail


async def test_retried_resend_sends_one_mail(admin, pilot_id, mail_sender):
    request_id = create_id()
    await resend_invitation(admin, pilot_id, request_id)

    response = await resend_invitation(admin, pilot_id, request_id)

    assert (response.status_code, len(mail_sender.mails)) == (200, 2)


async def test_retry_after_mail_failure_sends_mail(admin, pilot_id, mail_sender):
    request_id = create_id()
    mail_sender.is_available = False
    response = await resend_invitation(admin, pilot_id, request_id)
    mail_sender.is_available = True

    await resend_invitation(admin, pilot_id, request_id)

    assert (response.json()["code"], len(mail_sender.mails)) == ("mailUnavailable", 2)


async def test_sixth_mail_in_one_day_is_refused(admin, rate_limited_pilot_id):
    assert (await resend_invitation(admin, rate_limited_pilot_id)).json()["code"] == "rateLimited"


async def test_concurrent_resends_stay_within_limit(admin, pilot_id, mail_sender):
    await asyncio.gather(*(resend_invitation(admin, pilot_id) for _ in range(8)))

    assert len(mail_sender.mails) == 5


async def test_limit_ends_after_one_day(admin, rate_limited_pilot_id, clock):
    clock.advance_time(timedelta(days=1))

    assert (await resend_invitation(admin, rate_limited_pilot_id)).status_code == 200


async def test_new_invitation_does_not_reset_limit(admin, rate_limited_pilot_id):
    await admin.delete(f"/pilots/{rate_limited_pilot_id}")

    assert (await admin.invite_pilot(EMAIL)).json()["code"] == "rateLimited"
    assert sorted(await admin.list_values("/pilots", "status")) == ["active", "removed"]


@pytest.mark.usefixtures("rate_limited_pilot_id")
async def test_limit_does_not_block_other_operator(users):
    other_admin = await users.create_org_admin()

    assert (await other_admin.invite_pilot(EMAIL)).status_code == 200


async def test_withdrawn_invitation_is_not_resent(admin, pilot_id):
    await admin.delete(f"/pilots/{pilot_id}")

    assert (await resend_invitation(admin, pilot_id)).json()["code"] == "invalidStatus"


async def test_only_invited_pilot_has_resend_action(users, admin, pilot_id):
    await users.create_org_pilot(admin)

    pilots = read_body(await admin.get("/pilots"))["items"]

    ids = [pilot["id"] for pilot in pilots if "resendInvitation" in pilot["availableActions"]]
    assert ids == [pilot_id]
