from datetime import timedelta

import pytest

from clearway.plans.schedule import advance_plans
from tests.support.accounts import read_body
from tests.support.plan_requests import (
    cancel_plan,
    fetch_plan,
    fetch_status,
    list_event_statuses,
    submit_plan,
)


async def test_plan_activates_at_start(database, clock, owner, approved_plan):
    clock.advance_time(timedelta(hours=2))

    await advance_plans(database, clock)

    assert await fetch_status(owner, approved_plan) == ("active", None)


@pytest.mark.parametrize("first_run_min", [60, 120, 150, 600])
async def test_history_is_independent_of_job_time(
    database, clock, owner, approved_plan, first_run_min
):
    clock.advance_time(timedelta(minutes=first_run_min))
    await advance_plans(database, clock)
    clock.advance_time(timedelta(days=1))
    await advance_plans(database, clock)

    events = (await fetch_plan(owner, approved_plan))["events"]

    assert [(item["toStatus"], item["occurredAt"]) for item in events[2:]] == [
        ("active", "2026-06-15T12:00:00Z"),
        ("completed", "2026-06-15T13:00:00Z"),
    ]


async def test_undecided_plan_expires_at_end(database, clock, owner, submitted_plan):
    clock.advance_time(timedelta(hours=3))

    await advance_plans(database, clock)

    assert await fetch_status(owner, submitted_plan) == ("cancelled", "expired")


async def test_plan_without_required_clearance_never_activates(database, clock, owner):
    plan = read_body(await submit_plan(owner, category="specific"))
    clock.advance_time(timedelta(hours=3))

    await advance_plans(database, clock)

    assert list_event_statuses(await fetch_plan(owner, plan)) == [
        "submitted",
        "approved",
        "cancelled",
    ]


async def test_started_plan_cannot_be_cancelled_before_job_runs(clock, owner, approved_plan):
    clock.advance_time(timedelta(hours=2))

    assert (await fetch_plan(owner, approved_plan))["availableActions"] == ["message", "logFlight"]
    assert (await cancel_plan(owner, approved_plan)).json()["code"] == "invalidStatus"
