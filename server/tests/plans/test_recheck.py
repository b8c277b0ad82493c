from datetime import timedelta

import pytest

from clearway.context import get_app_context
from clearway.notifications.delivery import deliver_batch
from clearway.notifications.enums import DeliveryChannel
from tests.support.accounts import read_body
from tests.support.factories import format_feed_table
from tests.support.plan_requests import (
    APPROVAL_RECORD,
    create_covering_record,
    decide_plan,
    fetch_plan,
    fetch_status,
    list_notification_titles,
    save_draft,
    submit_plan,
)


@pytest.fixture(params=[1, 2])
def batch_plan_count(request, monkeypatch):
    monkeypatch.setattr("clearway.plans.recheck.BATCH_PLAN_COUNT", request.param)


@pytest.mark.parametrize(
    ("overrides", "expected_status"),
    [
        ({}, ("rejected", "zoneProhibited")),
        ({"restriction": "REQ_AUTHORISATION"}, ("submitted", "zonesChanged")),
        ({"restriction": "NO_RESTRICTION"}, ("approved", None)),
        ({"lower_m": 50}, ("approved", None)),
    ],
)
async def test_new_zone_determines_status(
    owner, approved_plan, ingest_records, overrides, expected_status
):
    await ingest_records(create_covering_record(**overrides))

    assert await fetch_status(owner, approved_plan) == expected_status


@pytest.mark.parametrize("flag", ["ats_coordination", "heliport_clearance"])
async def test_new_flag_returns_plan_to_queue(
    owner, approved_plan, write_feed, run_ingestion, flag
):
    write_feed("main", create_covering_record(restriction="NO_RESTRICTION"))
    rules_toml = f'[[feeds.rules]]\nmatch.identifier = "NEW"\nset.{flag} = true'

    await run_ingestion(format_feed_table(rules_toml=rules_toml))

    assert await fetch_status(owner, approved_plan) == ("submitted", "zonesChanged")


@pytest.mark.usefixtures("approved_plan", "batch_plan_count")
async def test_requeued_plans_notify_approver_once(owner, approver, ingest_records):
    read_body(await submit_plan(owner))

    await ingest_records(create_covering_record(restriction="REQ_AUTHORISATION"))

    notifications = read_body(await approver.get("/notifications"))["items"]
    assert [notification["targetType"] for notification in notifications] == ["planReview"]


async def test_changed_zone_withdraws_approval(approver, submitted_plan, ingest_records):
    await decide_plan(approver, submitted_plan, conditions="Stay below 40 m")

    await ingest_records(APPROVAL_RECORD | {"message": "New rule"})

    plan = await fetch_plan(approver, submitted_plan)
    assert (plan["statusReason"], plan["conditions"]) == ("zonesChanged", None)


@pytest.mark.usefixtures("batch_plan_count")
async def test_revision_stores_each_plans_own_result(
    owner, approved_plan, submitted_plan, ingest_records
):
    await ingest_records(
        create_covering_record(restriction="REQ_AUTHORISATION"),
        APPROVAL_RECORD | {"restriction": "PROHIBITED"},
    )

    assert await fetch_status(owner, approved_plan) == ("submitted", "zonesChanged")
    assert await fetch_status(owner, submitted_plan) == ("rejected", "zoneProhibited")


async def test_changed_zone_invalidates_open_review(approver, submitted_plan, ingest_records):
    await ingest_records(APPROVAL_RECORD | {"message": "New rule"})

    assert (await decide_plan(approver, submitted_plan)).json()["code"] == "versionConflict"


@pytest.mark.parametrize("other_records", [[], [create_covering_record()]])
async def test_unchanged_zone_has_no_effect(owner, submitted_plan, ingest_records, other_records):
    await ingest_records(APPROVAL_RECORD, *other_records)

    assert await fetch_plan(owner, submitted_plan) == submitted_plan
    assert await list_notification_titles(owner, "zoneCritical") == []


async def test_removed_zone_keeps_approval(approver, submitted_plan, ingest_records):
    await decide_plan(approver, submitted_plan)

    await ingest_records(create_covering_record())

    plan = await fetch_plan(approver, submitted_plan)
    assert (plan["status"], plan["verdict"], plan["zones"]) == ("approved", "allowed", [])


@pytest.mark.usefixtures("approved_plan", "submitted_plan", "batch_plan_count")
async def test_revision_alerts_each_user_once(owner, ingest_records):
    await ingest_records(create_covering_record("A"), create_covering_record("B"))

    assert await list_notification_titles(owner, "zoneCritical") == ["Airspace changed"]


async def test_draft_is_alerted_without_status_change(owner, ingest_records):
    draft = read_body(await save_draft(owner))

    await ingest_records(create_covering_record())

    assert await fetch_status(owner, draft) == ("draft", None)
    assert await list_notification_titles(owner, "zoneCritical") == ["Airspace changed"]


async def test_active_plan_is_alerted_without_status_change(
    owner, approved_plan, ingest_records, clock
):
    clock.advance_time(timedelta(hours=2))

    await ingest_records(create_covering_record())

    assert await fetch_status(owner, approved_plan) == ("active", None)
    assert await list_notification_titles(owner, "zoneCritical") == ["Airspace changed"]


@pytest.mark.usefixtures("approved_plan")
async def test_automatic_rejection_sends_email(app, ingest_records, mail_sender):
    await ingest_records(create_covering_record())

    await deliver_batch(get_app_context(app), DeliveryChannel.EMAIL)

    assert sum("Do not fly" in mail.body for mail in mail_sender.mails) == 1
