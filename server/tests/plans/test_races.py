from tests.support.accounts import read_body
from tests.support.locks import run_race
from tests.support.plan_requests import (
    APPROVAL_RECORD,
    cancel_plan,
    create_covering_record,
    decide_plan,
    fetch_status,
    list_event_statuses,
    submit_plan,
)


async def test_submission_during_publication_sees_new_zone(database, owner, ingest_records):
    _, response = await run_race(
        database, ingest_records(create_covering_record()), submit_plan(owner), blocked_table="zone"
    )

    assert response.json()["code"] == "areaProhibited"


async def test_publication_during_submission_rejects_plan(database, owner, ingest_records):
    response, _ = await run_race(
        database,
        submit_plan(owner),
        ingest_records(create_covering_record()),
        blocked_table="plan_event",
    )

    assert await fetch_status(owner, read_body(response)) == ("rejected", "zoneProhibited")


async def test_publication_during_approval_returns_plan_to_queue(
    database, approver, submitted_plan, ingest_records
):
    await run_race(
        database,
        decide_plan(approver, submitted_plan),
        ingest_records(APPROVAL_RECORD | {"message": "New rule"}),
        blocked_table="plan_event",
    )

    assert await fetch_status(approver, submitted_plan) == ("submitted", "zonesChanged")


async def test_approval_during_cancellation_conflicts(database, owner, approver, submitted_plan):
    _, response = await run_race(
        database,
        cancel_plan(owner, submitted_plan),
        decide_plan(approver, submitted_plan),
        blocked_table="plan_event",
    )

    assert response.json()["code"] == "versionConflict"
    assert await fetch_status(owner, submitted_plan) == ("cancelled", None)


async def test_cancellation_during_approval_follows_it(database, owner, approver, submitted_plan):
    _, response = await run_race(
        database,
        decide_plan(approver, submitted_plan),
        cancel_plan(owner, submitted_plan),
        blocked_table="plan_event",
    )

    assert list_event_statuses(read_body(response)) == ["submitted", "approved", "cancelled"]


async def test_second_of_two_approvers_conflicts(database, users, approver, submitted_plan):
    other_approver = await users.create_user(is_approver=True)

    _, response = await run_race(
        database,
        decide_plan(approver, submitted_plan),
        decide_plan(other_approver, submitted_plan, "reject", reason="Air show"),
        blocked_table="plan_event",
    )

    assert response.json()["code"] == "versionConflict"
    assert await fetch_status(approver, submitted_plan) == ("approved", None)


async def test_suspension_during_submission_cancels_plan(database, owner, approver):
    response, _ = await run_race(
        database,
        submit_plan(owner),
        approver.decide_operator(owner, "suspend"),
        blocked_table="plan_event",
    )

    assert await fetch_status(owner, read_body(response)) == ("cancelled", "operatorSuspended")
