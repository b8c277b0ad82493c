from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from tests.support.accounts import read_body
from tests.support.plan_requests import decide_plan, fetch_plan, list_notification_titles
from tests.support.responses import list_field_errors


async def test_conditions_reach_owner(owner, approver, submitted_plan):
    await decide_plan(approver, submitted_plan, conditions="Stay below 40 m")

    assert (await fetch_plan(owner, submitted_plan))["conditions"] == "Stay below 40 m"
    assert await list_notification_titles(owner) == ["Plan approved with conditions"]


async def test_rejection_reason_reaches_owner(owner, approver, submitted_plan):
    await decide_plan(approver, submitted_plan, "reject", reason="Air show")

    plan = await fetch_plan(owner, submitted_plan)
    assert (plan["status"], plan["rejectReason"]) == ("rejected", "Air show")


async def test_rejection_requires_reason(approver, submitted_plan):
    response = await decide_plan(approver, submitted_plan, "reject", reason=" ")

    assert list_field_errors(response) == [("reason", "stringTooShort")]


@pytest.mark.parametrize(
    ("action", "expected_title"), [("approve", "Plan approved"), ("reject", "Plan rejected")]
)
async def test_retried_decision_notifies_once(
    owner, approver, submitted_plan, action, expected_title
):
    await decide_plan(approver, submitted_plan, action, reason="Air show")

    read_body(await decide_plan(approver, submitted_plan, action, reason="Air show"))

    assert await list_notification_titles(owner) == [expected_title]


async def test_approval_checks_eligibility_again(owner, approver, submitted_plan):
    await owner.create_document(expiresAt="2026-06-14")

    assert (await decide_plan(approver, submitted_plan)).json()["code"] == "insuranceExpired"


async def test_approver_cannot_decide_on_own_operator(users, pilot, submitted_plan):
    approver = await users.create_user(pilot.email, is_approver=True)

    assert (await decide_plan(approver, submitted_plan)).json()["code"] == "ownOperator"


async def test_ended_plan_cannot_be_approved_before_job_runs(approver, submitted_plan, clock):
    clock.advance_time(timedelta(hours=3))

    assert (await decide_plan(approver, submitted_plan)).status_code == 409


async def test_notification_failure_rolls_back_transition(
    owner, approver, submitted_plan, monkeypatch
):
    monkeypatch.setattr(
        "clearway.plans.transitions.notify_users", AsyncMock(side_effect=RuntimeError)
    )

    with pytest.raises(RuntimeError):
        await decide_plan(approver, submitted_plan)

    assert await fetch_plan(owner, submitted_plan) == submitted_plan


async def test_decided_plan_names_reviewer(approver, submitted_plan):
    plan = read_body(await decide_plan(approver, submitted_plan))

    assert plan["reviewerId"] == (await approver.get_account())["user"]["id"]


async def test_automatically_approved_plan_has_no_reviewer(approved_plan):
    assert approved_plan["reviewerId"] is None
