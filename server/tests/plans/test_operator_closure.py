"""An owner's deletion, while the operator's plans still wait for the erasure job."""

from datetime import timedelta

import pytest

from clearway.accounts import record_erasure
from clearway.context import get_app_context
from clearway.notifications.delivery import BATCH_SIZES, deliver_batch
from clearway.notifications.enums import DeliveryChannel
from clearway.plans.schedule import advance_plans
from tests.support.accounts import read_body
from tests.support.clearance_requests import decide_clearance, fetch_statuses, request_clearance
from tests.support.factories import create_window
from tests.support.plan_requests import decide_plan, fetch_status, submit_plan

CLOSURE_TITLE = "Organization closed"


@pytest.fixture(autouse=True)
async def earliest_plan(monkeypatch, owner):
    """Fills the request's batch."""
    monkeypatch.setattr(record_erasure, "BATCH_SIZE", 1)
    return read_body(await submit_plan(owner, **create_window(timedelta(minutes=115))))


async def test_request_cancels_earliest_plan_first(owner, approver, earliest_plan, approved_plan):
    await owner.delete("/account")

    assert await fetch_status(approver, earliest_plan) == ("cancelled", "accountDeleted")
    assert await fetch_status(approver, approved_plan) == ("approved", None)


@pytest.mark.parametrize("batch_size", [1, 500])
async def test_pilot_gets_one_notification(monkeypatch, owner, pilot, batch_size):
    monkeypatch.setattr(record_erasure, "BATCH_SIZE", batch_size)
    read_body(await submit_plan(pilot))

    await owner.delete("/account")

    assert await pilot.list_values("/notifications", "title") == [CLOSURE_TITLE]


async def test_only_active_pilots_get_email(monkeypatch, app, users, mail_sender, owner, pilot):
    monkeypatch.setitem(BATCH_SIZES, DeliveryChannel.EMAIL, 10)
    second_pilot = await users.create_org_pilot(owner)
    removed_pilot = await users.create_org_pilot(owner)
    read_body(await owner.delete(f"/pilots/{removed_pilot.pilot_id}"))
    await owner.delete("/account")

    await deliver_batch(get_app_context(app), DeliveryChannel.EMAIL)

    recipients = [mail.recipient for mail in mail_sender.mails if CLOSURE_TITLE in mail.subject]
    assert sorted(recipients) == sorted([pilot.email, second_pilot.email])


async def test_waiting_plan_is_cancelled_at_start(database, clock, owner, approver, approved_plan):
    await owner.delete("/account")
    clock.advance_time(timedelta(hours=2))

    await advance_plans(database, clock)

    assert await fetch_status(approver, approved_plan) == ("cancelled", "accountDeleted")


async def test_waiting_plan_loses_clearance_at_start(
    database, clock, owner, approver, cleared_plan
):
    await owner.delete("/account")
    clock.advance_time(timedelta(minutes=15))

    await advance_plans(database, clock)

    assert await fetch_statuses(approver, cleared_plan) == ("cancelled", "revoked")


async def test_waiting_plan_cannot_be_approved(owner, approver, submitted_plan):
    await owner.delete("/account")

    assert (await decide_plan(approver, submitted_plan)).json()["code"] == "operatorSuspended"


async def test_clearance_of_waiting_plan_cannot_be_granted(owner, approver, requested_plan):
    await owner.delete("/account")

    assert (await decide_clearance(approver, requested_plan)).json()["code"] == "operatorSuspended"


async def test_clearance_of_waiting_plan_cannot_be_requested(clock, owner, pilot):
    plan = read_body(await submit_plan(pilot, category="specific"))
    clock.advance_time(timedelta(minutes=105))
    await owner.delete("/account")

    assert (await request_clearance(pilot, plan)).json()["code"] == "registrationRequired"
