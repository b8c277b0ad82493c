from datetime import timedelta

import pytest
from pyproj import Geod

from clearway.plans.schedule import advance_plans
from tests.support.accounts import read_body
from tests.support.clearance_requests import decide_clearance, fetch_statuses, request_clearance
from tests.support.factories import create_circle, create_square, create_window
from tests.support.plan_requests import (
    OPEN_CENTER,
    fetch_plan,
    list_notification_titles,
    submit_plan,
)

SQUARE = create_square(OPEN_CENTER, 0.001)
SQUARE_EAST_EDGE = (OPEN_CENTER[0] + 0.001, OPEN_CENTER[1])


def create_position_east_of(origin, distance_m):
    lng, lat, _ = Geod(ellps="WGS84").fwd(*origin, 90, distance_m)
    return {"lng": lng, "lat": lat}


@pytest.mark.parametrize(
    ("seconds_after_opening", "expected_code"),
    [(-1, "clearanceTooEarly"), (0, None), (75 * 60 - 1, None), (75 * 60, "invalidStatus")],
)
async def test_window_spans_15_min_before_start_until_end(
    clock, owner, uncleared_plan, seconds_after_opening, expected_code
):
    clock.advance_time(timedelta(seconds=seconds_after_opening))

    assert (await request_clearance(owner, uncleared_plan)).json().get("code") == expected_code


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"positionAgeS": 30, "accuracyM": 100}, None),
        ({"positionAgeS": 30.1}, "positionStale"),
        ({"accuracyM": 100.1}, "positionImprecise"),
        ({"accuracyM": -1}, "validationFailed"),
    ],
)
async def test_position_must_be_recent_and_accurate(
    owner, uncleared_plan, overrides, expected_code
):
    response = await request_clearance(owner, uncleared_plan, **overrides)

    assert response.json().get("code") == expected_code


@pytest.mark.parametrize(
    ("area", "position", "expected_code"),
    [
        (create_circle(OPEN_CENTER, 100), create_position_east_of(OPEN_CENTER, 199), None),
        (
            create_circle(OPEN_CENTER, 100),
            create_position_east_of(OPEN_CENTER, 201),
            "positionTooFar",
        ),
        (SQUARE, create_position_east_of(SQUARE_EAST_EDGE, 99), None),
        (SQUARE, create_position_east_of(SQUARE_EAST_EDGE, 101), "positionTooFar"),
    ],
)
async def test_position_must_be_within_100_m_of_area(owner, area, position, expected_code):
    plan = read_body(await submit_plan(owner, area=area, category="specific", **create_window()))

    assert (await request_clearance(owner, plan, **position)).json().get("code") == expected_code


async def test_only_pilot_is_offered_request(owner, pilot):
    plan = read_body(await submit_plan(pilot, category="specific", **create_window()))

    assert "requestClearance" in plan["availableActions"]
    assert "requestClearance" not in (await fetch_plan(owner, plan))["availableActions"]


async def test_owner_cannot_request_for_another_pilot(owner, pilot):
    plan = read_body(await submit_plan(pilot, category="specific", **create_window()))

    assert (await request_clearance(owner, plan)).json()["code"] == "notPlanPilot"


async def test_submitted_plan_refuses_request(clock, owner):
    plan = read_body(await submit_plan(owner, area=create_circle(), category="specific"))
    clock.advance_time(timedelta(minutes=110))

    assert (await request_clearance(owner, plan)).json()["code"] == "invalidStatus"


async def test_plan_that_needs_no_clearance_refuses_request(owner, approved_plan):
    assert (await request_clearance(owner, approved_plan)).json()["code"] == "invalidStatus"


async def test_second_open_request_is_refused(owner, requested_plan):
    response = await request_clearance(owner, requested_plan)

    assert response.json()["code"] == "clearanceAlreadyRequested"


async def test_retried_request_notifies_approver_once(owner, approver, requested_plan):
    response = await request_clearance(owner, requested_plan, id=requested_plan["clearance"]["id"])

    assert read_body(response) == requested_plan
    assert await list_notification_titles(approver, "clearance") == ["Take-off clearance requested"]


async def test_request_is_repeatable_after_refusal(owner, approver, requested_plan):
    await decide_clearance(approver, requested_plan, "refuse")

    read_body(await request_clearance(owner, requested_plan))

    assert await fetch_statuses(owner, requested_plan) == ("approved", "pending")


async def test_request_is_repeatable_after_expiry(clock, owner, requested_plan):
    clock.advance_time(timedelta(minutes=10))

    await request_clearance(owner, requested_plan)

    assert await fetch_statuses(owner, requested_plan) == ("approved", "pending")


@pytest.mark.parametrize(("age_s", "expected_status"), [(599, "pending"), (600, "expired")])
async def test_request_expires_after_10_min_before_job_runs(
    clock, owner, requested_plan, age_s, expected_status
):
    clock.advance_time(timedelta(seconds=age_s))

    assert await fetch_statuses(owner, requested_plan) == ("approved", expected_status)


@pytest.mark.usefixtures("requested_plan")
async def test_queue_omits_expired_request(clock, approver):
    clock.advance_time(timedelta(minutes=10))

    assert await approver.list_values("/queue/clearances") == []


async def test_expired_request_cannot_be_granted(clock, approver, requested_plan):
    clock.advance_time(timedelta(minutes=10))

    assert (await decide_clearance(approver, requested_plan)).json()["code"] == "clearanceExpired"


@pytest.mark.parametrize("delay_min", [10, 600])
async def test_expiry_is_independent_of_job_time(database, clock, owner, requested_plan, delay_min):
    clock.advance_time(timedelta(minutes=delay_min))

    await advance_plans(database, clock)
    await advance_plans(database, clock)

    clearance = (await fetch_plan(owner, requested_plan))["clearance"]
    assert clearance == requested_plan["clearance"] | {"status": "expired"}
    assert await list_notification_titles(owner, "clearance") == ["Clearance request expired"]


async def test_queue_lists_oldest_request_first(clock, owner, approver, requested_plan):
    later_plan = read_body(await submit_plan(owner, category="specific"))
    clock.advance_time(timedelta(minutes=1))

    await request_clearance(owner, later_plan)

    assert await approver.list_values("/queue/clearances") == [
        requested_plan["id"],
        later_plan["id"],
    ]
