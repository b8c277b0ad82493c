from datetime import timedelta

import pytest

from tests.support.accounts import read_body
from tests.support.clearance_requests import decide_clearance, request_clearance
from tests.support.flight_log_requests import create_log
from tests.support.plan_requests import cancel_plan, decide_plan, submit_plan


async def list_deviations(user, plan, **overrides):
    """Log a flight within the plan's window, which is 12:00 to 13:00."""
    times = {"actualStart": "2026-06-15T12:10:00Z", "actualEnd": "2026-06-15T12:40:00Z"}
    return (await create_log(user, planId=plan["id"], **times | overrides))["deviations"]


@pytest.fixture
async def cleared_plan(clock, owner, approver):
    """Granted at 12:00."""
    plan = read_body(await submit_plan(owner, category="specific"))
    clock.advance_time(timedelta(hours=2))
    plan = read_body(await request_clearance(owner, plan))
    return read_body(await decide_clearance(approver, plan))


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"maxHeightM": 50}, []),
        ({"maxHeightM": 120}, ["abovePlannedHeight"]),
        ({"maxHeightM": 121}, ["aboveHeightLimit", "abovePlannedHeight"]),
        ({"actualStart": "2026-06-15T11:59:01Z"}, []),
        ({"actualStart": "2026-06-15T11:59:00Z"}, ["outsideWindow"]),
        ({"actualEnd": "2026-06-15T13:01:00Z"}, ["outsideWindow"]),
    ],
)
async def test_flight_is_compared_with_plan(clock, owner, approved_plan, overrides, expected):
    clock.advance_time(timedelta(hours=4))

    assert await list_deviations(owner, approved_plan, **overrides) == expected


async def test_other_drone_and_pilot_are_marked(clock, owner, pilot, approved_plan):
    clock.advance_time(timedelta(hours=4))
    overrides = {"droneId": await owner.create_drone(), "pilotId": pilot.pilot_id}

    deviations = await list_deviations(owner, approved_plan, **overrides)

    assert deviations == ["differentDrone", "differentPilot"]


async def test_flight_on_cancelled_plan_is_not_approved(clock, owner, approved_plan):
    read_body(await cancel_plan(owner, approved_plan))
    clock.advance_time(timedelta(hours=4))

    assert await list_deviations(owner, approved_plan) == ["notApproved"]


async def test_approval_after_take_off_does_not_count(clock, owner, approver, submitted_plan):
    clock.advance_time(timedelta(minutes=165))
    read_body(await decide_plan(approver, submitted_plan))

    assert await list_deviations(owner, submitted_plan) == ["notApproved"]


async def test_flight_without_required_clearance_is_marked(clock, owner):
    plan = read_body(await submit_plan(owner, category="specific"))
    clock.advance_time(timedelta(hours=4))

    assert await list_deviations(owner, plan) == ["notCleared"]


async def test_cleared_flight_has_no_deviation(clock, owner, cleared_plan):
    clock.advance_time(timedelta(hours=2))

    assert await list_deviations(owner, cleared_plan) == []


@pytest.mark.parametrize(("revocation_minute", "expected"), [(5, ["notCleared"]), (20, [])])
async def test_revocation_counts_only_before_take_off(
    clock, owner, approver, cleared_plan, revocation_minute, expected
):
    clock.advance_time(timedelta(minutes=revocation_minute))
    read_body(await decide_clearance(approver, cleared_plan, "revoke"))
    clock.advance_time(timedelta(hours=2))

    assert await list_deviations(owner, cleared_plan) == expected


@pytest.mark.parametrize(
    ("start", "expected"),
    [("2026-06-15T09:50:00Z", []), ("2026-06-15T10:10:00Z", ["operatorSuspended"])],
)
async def test_suspension_counts_only_before_take_off(clock, owner, approver, start, expected):
    read_body(await approver.decide_operator(owner, "suspend"))
    clock.advance_time(timedelta(hours=1))

    log = await create_log(owner, actualStart=start, actualEnd="2026-06-15T10:30:00Z")

    assert log["deviations"] == expected


async def test_take_off_in_the_minute_of_a_reinstatement_is_no_deviation(clock, owner, approver):
    read_body(await approver.decide_operator(owner, "suspend"))
    clock.advance_time(timedelta(minutes=10, seconds=20))
    read_body(await approver.decide_operator(owner, "reinstate"))
    clock.advance_time(timedelta(hours=1))

    log = await create_log(
        owner, actualStart="2026-06-15T10:10:00Z", actualEnd="2026-06-15T10:30:00Z"
    )

    assert log["deviations"] == []
