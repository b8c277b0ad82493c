"""The clock starts on 15 June 2026, at 12:00 in the country's time zone."""

import asyncio
from datetime import timedelta

import pytest

from clearway.context import get_app_context
from clearway.documents.enums import DocumentType
from clearway.notifications.delivery import deliver_batch
from clearway.notifications.enums import DeliveryChannel
from clearway.reminders.service import send_expiry_reminders
from tests.support.accounts import PILOT, read_body
from tests.support.plan_requests import list_notification_titles

IN_30_DAYS = "2026-07-15"
NEXT_YEAR = "2027-07-15"
CERTIFICATE_TITLE = "Pilot certificate expires soon"


@pytest.fixture
def context(app):
    return get_app_context(app)


@pytest.fixture
async def owner(users):
    return await users.create_org_admin()


@pytest.fixture
async def pilot(users, owner):
    pilot = await users.create_org_pilot(owner)
    body = PILOT | {"certExpires": IN_30_DAYS}
    read_body(await pilot.put(f"/pilots/{pilot.pilot_id}", json=body))
    return pilot


async def count_reminders(user):
    return len(await list_notification_titles(user, "reminder"))


@pytest.mark.parametrize(
    ("expiry_date", "delay", "expected_count"),
    [
        pytest.param("2026-07-16", timedelta(hours=11), 0, id="before-local-midnight"),
        pytest.param("2026-07-16", timedelta(hours=12), 1, id="at-local-midnight"),
        pytest.param(IN_30_DAYS, timedelta(days=22), 1, id="8-days-left"),
        pytest.param(IN_30_DAYS, timedelta(days=23), 2, id="7-days-left"),
        pytest.param("2026-07-16", timedelta(days=28), 1, id="both-due"),
        pytest.param("2026-06-15", timedelta(0), 1, id="last-valid-day"),
        pytest.param("2026-06-14", timedelta(0), 0, id="expired"),
    ],
)
async def test_two_runs_send_each_due_reminder_once(
    context, clock, owner, expiry_date, delay, expected_count
):
    await owner.create_document(expiresAt=expiry_date)

    await send_expiry_reminders(context)
    clock.advance_time(delay)
    await send_expiry_reminders(context)

    assert await count_reminders(owner) == expected_count


async def test_concurrent_runs_send_one_reminder(context, owner):
    await owner.create_document(expiresAt=IN_30_DAYS)

    await asyncio.gather(send_expiry_reminders(context), send_expiry_reminders(context))

    assert await count_reminders(owner) == 1


async def test_new_expiry_date_gets_new_reminder(context, owner):
    document_id = await owner.create_document(expiresAt="2026-07-01")
    await send_expiry_reminders(context)
    read_body(await owner.upload_document(document_id, expiresAt=IN_30_DAYS))

    await send_expiry_reminders(context)

    assert await count_reminders(owner) == 2


@pytest.mark.parametrize("document_type", DocumentType)
async def test_renewed_document_gets_no_reminder(context, owner, document_type):
    await owner.create_document(type=document_type, expiresAt=IN_30_DAYS)
    await owner.create_document(type=document_type, expiresAt=NEXT_YEAR)

    await send_expiry_reminders(context)

    assert await count_reminders(owner) == 0


@pytest.mark.parametrize(
    ("document_type", "expected_count"), [("insurance", 0), ("authorisation", 1), ("other", 1)]
)
async def test_other_file_name_renews_only_single_instance_type(
    context, owner, document_type, expected_count
):
    await owner.create_document(type=document_type, expiresAt=IN_30_DAYS)
    await owner.create_document(type=document_type, expiresAt=NEXT_YEAR, fileName="second.pdf")

    await send_expiry_reminders(context)

    assert await count_reminders(owner) == expected_count


async def test_other_pilots_competency_is_no_renewal(context, users, owner):
    other_pilot = await users.create_org_pilot(owner)
    await owner.create_document(type="pilotCompetency", expiresAt=IN_30_DAYS)
    await other_pilot.create_document(type="pilotCompetency", expiresAt=NEXT_YEAR)

    await send_expiry_reminders(context)

    assert await count_reminders(owner) == 1


async def test_other_operators_insurance_is_no_renewal(context, users, owner):
    await owner.create_document(expiresAt=IN_30_DAYS)
    await (await users.create_owner()).create_document(expiresAt=NEXT_YEAR)

    await send_expiry_reminders(context)

    assert await count_reminders(owner) == 1


@pytest.mark.parametrize(
    "document_type", ["operatorRegistration", "pilotCompetency", "authorisation", "other"]
)
async def test_document_reminder_targets_document(context, owner, document_type):
    document_id = await owner.create_document(type=document_type, expiresAt=IN_30_DAYS)

    await send_expiry_reminders(context)

    assert await owner.list_values("/notifications", "targetType") == ["document"]
    assert await owner.list_values("/notifications", "targetId") == [document_id]


async def test_certificate_reminder_targets_pilot(context, owner, pilot):
    await send_expiry_reminders(context)

    assert await owner.list_values("/notifications", "targetType") == ["pilot"]
    assert await owner.list_values("/notifications", "targetId") == [pilot.pilot_id]


async def test_insurance_email_goes_only_to_owner(context, users, owner, mail_sender):
    await users.create_org_pilot(owner)
    await owner.create_document(expiresAt=IN_30_DAYS)

    await send_expiry_reminders(context)
    await deliver_batch(context, DeliveryChannel.EMAIL)

    mails = [mail for mail in mail_sender.mails if "Valid until 15 Jul 2026" in mail.body]
    assert [mail.recipient for mail in mails] == [owner.email]


async def test_certificate_reminder_goes_to_pilot_and_owner(context, owner, pilot):
    await send_expiry_reminders(context)

    assert (await count_reminders(pilot), await count_reminders(owner)) == (1, 1)


async def test_certificate_reminder_covers_document_with_same_date(context, pilot):
    await pilot.create_document(type="pilotCompetency", expiresAt=IN_30_DAYS)

    await send_expiry_reminders(context)

    assert await list_notification_titles(pilot, "reminder") == [CERTIFICATE_TITLE]


async def test_removed_pilot_causes_no_reminder(context, owner, pilot):
    await pilot.create_document(type="pilotCompetency", expiresAt="2026-07-01")
    read_body(await owner.delete(f"/pilots/{pilot.pilot_id}"))

    await send_expiry_reminders(context)

    assert await count_reminders(owner) == 0
