from datetime import timedelta

import pytest

from clearway.plans.schedule import advance_plans
from tests.support.accounts import PILOT, read_body
from tests.support.clearance_requests import (
    decide_clearance,
    fetch_statuses,
    request_clearance,
    save_temporary_zone,
)
from tests.support.factories import create_window, format_feed_table
from tests.support.flight_log_requests import create_log
from tests.support.locks import run_race
from tests.support.plan_requests import (
    APPROVAL_RECORD,
    cancel_plan,
    create_covering_record,
    decide_plan,
    fetch_plan,
    list_notification_titles,
    submit_plan,
)

FLIGHT_TIMES = {"actualStart": "2026-06-15T12:00:00Z", "actualEnd": "2026-06-15T12:10:00Z"}
HELIPORT_FEED_TABLE = format_feed_table(
    rules_toml='rules = [{ match = { identifier = "NEW" }, set = { heliport_clearance = true } }]'
)


async def test_grant_before_start_is_valid_for_plan_window(cleared_plan):
    assert cleared_plan["status"] == "approved"
    assert cleared_plan["clearance"]["validFrom"] == cleared_plan["start"]
    assert cleared_plan["clearance"]["validUntil"] == cleared_plan["end"]


async def test_grant_after_start_activates_plan(clock, owner, approver, uncleared_plan):
    clock.advance_time(timedelta(minutes=20))
    plan = read_body(await request_clearance(owner, uncleared_plan))

    plan = read_body(await decide_clearance(approver, plan))

    assert (plan["status"], plan["clearance"]["validFrom"]) == ("active", "2026-06-15T12:05:00Z")


async def test_late_job_dates_activation_at_start(database, clock, owner, cleared_plan):
    clock.advance_time(timedelta(days=1))

    await advance_plans(database, clock)

    events = (await fetch_plan(owner, cleared_plan))["events"]
    assert (events[2]["toStatus"], events[2]["occurredAt"]) == ("active", cleared_plan["start"])


@pytest.mark.parametrize("action", ["grant", "refuse"])
async def test_clearance_has_decision_time(clock, approver, requested_plan, action):
    clock.advance_time(timedelta(minutes=2))

    plan = read_body(await decide_clearance(approver, requested_plan, action))

    assert plan["clearance"]["decidedAt"] == "2026-06-15T11:47:00Z"


async def test_revocation_keeps_decision_time(clock, approver, cleared_plan):
    clock.advance_time(timedelta(minutes=2))

    clearance = read_body(await decide_clearance(approver, cleared_plan, "revoke"))["clearance"]

    assert clearance["decidedAt"] == "2026-06-15T11:45:00Z"
    assert clearance["revokedAt"] == "2026-06-15T11:47:00Z"


async def test_log_ends_clearance(clock, owner, active_plan):
    clock.advance_time(timedelta(minutes=20))

    await create_log(owner, planId=active_plan["id"], **FLIGHT_TIMES)

    clearance = (await fetch_plan(owner, active_plan))["clearance"]
    assert (clearance["status"], clearance["validUntil"]) == ("ended", "2026-06-15T12:20:00Z")


@pytest.mark.parametrize(
    ("start", "expected_deviations"), [("12:15", []), ("12:25", ["notCleared"])]
)
async def test_ended_clearance_covers_only_earlier_take_offs(
    clock, owner, active_plan, start, expected_deviations
):
    clock.advance_time(timedelta(minutes=20))
    await create_log(owner, planId=active_plan["id"], **FLIGHT_TIMES)
    clock.advance_time(timedelta(minutes=10))
    times = {"actualStart": f"2026-06-15T{start}:00Z", "actualEnd": "2026-06-15T12:30:00Z"}

    log = await create_log(owner, planId=active_plan["id"], **times)

    assert log["deviations"] == expected_deviations


async def test_plan_end_ends_clearance(database, clock, owner, active_plan):
    clock.advance_time(timedelta(hours=2))

    await advance_plans(database, clock)

    clearance = (await fetch_plan(owner, active_plan))["clearance"]
    assert (clearance["status"], clearance["validUntil"]) == ("ended", active_plan["end"])


async def test_completion_keeps_revocation(database, clock, owner, approver, active_plan):
    await decide_clearance(approver, active_plan, "revoke")
    clock.advance_time(timedelta(hours=2))

    await advance_plans(database, clock)

    assert await fetch_statuses(owner, active_plan) == ("completed", "revoked")


async def test_grant_checks_eligibility_again(owner, approver, requested_plan):
    await owner.put(f"/pilots/{owner.pilot_id}", json=PILOT | {"certExpires": "2020-01-01"})

    assert (await decide_clearance(approver, requested_plan)).json()["code"] == "certificateExpired"


@pytest.mark.parametrize("action", ["grant", "refuse", "revoke"])
async def test_approver_cannot_decide_for_own_operator(users, owner, requested_plan, action):
    await users.create_user(owner.email, is_approver=True)

    assert (await decide_clearance(owner, requested_plan, action)).json()["code"] == "ownOperator"


@pytest.mark.parametrize(
    ("action", "expected_title"), [("grant", "Clearance granted"), ("refuse", "Clearance refused")]
)
async def test_retried_decision_has_no_second_effect(
    owner, approver, requested_plan, action, expected_title
):
    plan = read_body(await decide_clearance(approver, requested_plan, action))

    assert read_body(await decide_clearance(approver, requested_plan, action)) == plan
    assert await list_notification_titles(owner, "clearance") == [expected_title]


async def test_revocation_before_start_prevents_activation(database, clock, approver, cleared_plan):
    await decide_clearance(approver, cleared_plan, "revoke")
    clock.advance_time(timedelta(minutes=20))

    await advance_plans(database, clock)

    assert await fetch_statuses(approver, cleared_plan) == ("approved", "revoked")


async def test_reapproved_plan_needs_new_clearance(database, clock, approver, cleared_plan):
    await save_temporary_zone(approver, restriction="approvalRequired")
    read_body(await decide_plan(approver, await fetch_plan(approver, cleared_plan)))
    clock.advance_time(timedelta(minutes=20))

    await advance_plans(database, clock)

    assert await fetch_statuses(approver, cleared_plan) == ("approved", "revoked")


async def test_lifted_zone_does_not_override_refusal(
    database, clock, owner, approver, write_feed, run_ingestion, ingest_records
):
    write_feed("main", create_covering_record(restriction="NO_RESTRICTION"))
    await run_ingestion(HELIPORT_FEED_TABLE)
    plan = read_body(await submit_plan(owner, **create_window()))
    await decide_clearance(approver, read_body(await request_clearance(owner, plan)), "refuse")

    await ingest_records(APPROVAL_RECORD)
    await advance_plans(database, clock)

    assert await fetch_statuses(owner, plan) == ("approved", "refused")


async def test_grant_during_publication_conflicts(
    database, approver, requested_plan, ingest_records
):
    _, response = await run_race(
        database,
        ingest_records(create_covering_record()),
        decide_clearance(approver, requested_plan),
        blocked_table="zone",
    )

    assert response.json()["code"] == "invalidStatus"
    assert await fetch_statuses(approver, requested_plan) == ("rejected", "revoked")


async def test_publication_during_grant_revokes_clearance(
    database, approver, requested_plan, ingest_records
):
    response, _ = await run_race(
        database,
        decide_clearance(approver, requested_plan),
        ingest_records(create_covering_record()),
        blocked_table="clearance",
    )

    assert response.is_success
    assert await fetch_statuses(approver, requested_plan) == ("rejected", "revoked")


async def test_publication_during_activating_grant_orders_landing(
    database, owner, approver, ingest_records
):
    plan = read_body(await submit_plan(owner, category="specific", **create_window()))
    plan = read_body(await request_clearance(owner, plan))

    await run_race(
        database,
        decide_clearance(approver, plan),
        ingest_records(create_covering_record()),
        blocked_table="clearance",
    )

    assert await owner.list_values("/landing-orders", "cause") == ["zonesChanged"]


async def test_grant_during_cancellation_conflicts(database, owner, approver, requested_plan):
    _, response = await run_race(
        database,
        cancel_plan(owner, requested_plan),
        decide_clearance(approver, requested_plan),
        blocked_table="plan_event",
    )

    assert response.json()["code"] == "invalidStatus"
    assert await fetch_statuses(owner, requested_plan) == ("cancelled", "revoked")


async def test_cancellation_during_grant_revokes_clearance(
    database, owner, approver, requested_plan
):
    response, _ = await run_race(
        database,
        decide_clearance(approver, requested_plan),
        cancel_plan(owner, requested_plan),
        blocked_table="clearance",
    )

    assert response.is_success
    assert await fetch_statuses(owner, requested_plan) == ("cancelled", "revoked")


async def test_heliport_zone_added_in_flight_causes_no_deviation(
    owner, clock, write_feed, run_ingestion
):
    plan = read_body(await submit_plan(owner, **create_window()))
    clock.advance_time(timedelta(minutes=20))
    write_feed("main", create_covering_record(restriction="NO_RESTRICTION"))
    await run_ingestion(HELIPORT_FEED_TABLE)

    log = await create_log(
        owner, planId=plan["id"], actualStart=plan["start"], actualEnd=clock.now().isoformat()
    )

    assert read_body(await owner.get(f"/plans/{plan['id']}"))["needsClearance"]
    assert log["deviations"] == []
