from datetime import timedelta

import pytest

from clearway.accounts.cleanup import delete_expired_records
from clearway.context import get_app_context
from tests.support.accounts import PILOT, create_id, read_body
from tests.support.plan_requests import (
    cancel_plan,
    fetch_plan,
    fetch_status,
    list_notification_titles,
    submit_plan,
)


async def test_retried_cancellation_has_no_second_effect(owner, approved_plan):
    cancelled_plan = read_body(await cancel_plan(owner, approved_plan))

    assert read_body(await cancel_plan(owner, approved_plan)) == cancelled_plan


async def test_archiving_cancels_only_plans_of_that_drone(owner, approved_plan):
    other_plan = read_body(await submit_plan(owner, droneId=await owner.create_drone()))

    await owner.post(f"/drones/{owner.drone_id}/archive")

    assert await fetch_status(owner, approved_plan) == ("cancelled", "droneArchived")
    assert await fetch_status(owner, other_plan) == ("approved", None)


async def test_pilot_removal_cancels_plan(owner, pilot):
    plan = read_body(await submit_plan(pilot))

    await owner.delete(f"/pilots/{pilot.pilot_id}")

    assert await fetch_status(owner, plan) == ("cancelled", "pilotRemoved")


async def test_removed_pilot_is_notified_of_cancellation(owner, pilot):
    read_body(await submit_plan(pilot))

    await owner.delete(f"/pilots/{pilot.pilot_id}")

    assert "Plan cancelled" in await list_notification_titles(pilot)


async def test_suspension_keeps_started_plan_active(owner, approver, approved_plan, clock):
    clock.advance_time(timedelta(hours=2))

    await approver.decide_operator(owner, "suspend")

    assert await fetch_status(owner, approved_plan) == ("active", None)


@pytest.mark.usefixtures("approved_plan")
async def test_account_deletion_is_refused_during_flight(owner, clock):
    clock.advance_time(timedelta(hours=2))

    assert (await owner.delete("/account")).json()["code"] == "flightActive"


async def test_pilot_account_deletion_cancels_only_their_plans(owner, pilot, approved_plan):
    plan = read_body(await submit_plan(pilot))

    await pilot.delete("/account")

    assert await fetch_status(owner, plan) == ("cancelled", "accountDeleted")
    assert await fetch_plan(owner, approved_plan) == approved_plan


async def test_account_deletion_erases_names_from_review(owner, approver, approved_plan):
    path = f"/plans/{approved_plan['id']}"
    read_body(await owner.post(f"{path}/messages", json={"id": create_id(), "body": "Ready"}))

    await owner.delete("/account")

    review_text = str(read_body(await approver.get(f"{path}/review")))
    personal_values = [owner.email, "Sample Operator", *PILOT.values()]
    assert [value for value in personal_values if value in review_text] == []


async def test_plans_are_deleted_after_retention_period(app, users, owner, approved_plan, clock):
    await owner.delete("/account")
    clock.advance_time(timedelta(days=1095))

    await delete_expired_records(get_app_context(app))

    approver = await users.create_user(is_approver=True)
    assert (await approver.get(f"/plans/{approved_plan['id']}")).status_code == 404
