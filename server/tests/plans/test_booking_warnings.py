from datetime import timedelta

import pytest

from tests.support.accounts import read_body
from tests.support.factories import create_circle, create_window
from tests.support.plan_requests import (
    OPEN_CENTER,
    cancel_plan,
    create_active_owner,
    create_plan_body,
    save_draft,
    submit_plan,
)


@pytest.fixture
async def other_owner(users, approver, owner):
    return await create_active_owner(users, approver)


async def fetch_preflight(user, **overrides):
    return read_body(await user.post("/plans/preflight", json=create_plan_body(user, **overrides)))


async def fetch_warnings(user, **overrides):
    return (await fetch_preflight(user, **overrides))["warnings"]


@pytest.mark.parametrize(
    ("overrides", "expected_warnings"),
    [
        ({}, ["droneBooked", "pilotBooked"]),
        ({"area": create_circle()}, ["droneBooked", "pilotBooked"]),
        ({"pilotId": None}, ["droneBooked"]),
        ({"droneId": None}, ["pilotBooked"]),
        (create_window(timedelta(hours=1)), []),
        (create_window(timedelta(hours=3)), []),
    ],
)
async def test_open_plan_books_its_drone_and_pilot(
    owner, approved_plan, overrides, expected_warnings
):
    assert await fetch_warnings(owner, **overrides) == expected_warnings


async def test_colleague_with_same_drone_gets_only_drone_warning(pilot, approved_plan):
    assert await fetch_warnings(pilot) == ["droneBooked"]


async def test_plan_does_not_conflict_with_itself(owner, approved_plan):
    assert await fetch_warnings(owner, planId=approved_plan["id"]) == []


async def test_draft_books_nothing(owner):
    read_body(await save_draft(owner))

    assert await fetch_warnings(owner) == []


async def test_cancelled_plan_books_nothing(owner, approved_plan):
    read_body(await cancel_plan(owner, approved_plan))

    assert await fetch_warnings(owner) == []


async def test_warning_does_not_block_submission(owner, approved_plan):
    assert read_body(await submit_plan(owner))["status"] == "approved"


async def test_overlap_discloses_only_its_code(owner, other_owner, approved_plan):
    read_body(await submit_plan(owner))

    assert await fetch_preflight(other_owner) == {
        "submissionBlockers": [],
        "earliestStart": None,
        "warnings": ["otherOperatorOverlap"],
    }


async def test_plan_id_of_another_operator_has_no_effect(other_owner, approved_plan):
    assert await fetch_warnings(other_owner, planId=approved_plan["id"]) == ["otherOperatorOverlap"]


async def test_intersecting_bounding_boxes_are_no_overlap(owner, other_owner):
    area = create_circle(OPEN_CENTER) | {"radiusM": 500}
    read_body(await submit_plan(owner, area=area))

    assert await fetch_warnings(other_owner, area=area | {"center": [6.512, 50.508]}) == []


async def test_user_without_operator_gets_no_warning(users, owner, approved_plan):
    user = await users.create_user()

    response = await user.post("/plans/preflight", json=create_plan_body(owner))

    assert read_body(response)["warnings"] == []
