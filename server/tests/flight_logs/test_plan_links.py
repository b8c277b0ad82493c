from datetime import timedelta

from tests.support.accounts import read_body
from tests.support.flight_log_requests import create_log, save_log
from tests.support.plan_requests import fetch_plan, save_draft


async def test_log_completes_active_plan(clock, owner, approved_plan):
    clock.advance_time(timedelta(minutes=150))

    await create_log(owner, planId=approved_plan["id"])

    assert (await fetch_plan(owner, approved_plan))["status"] == "completed"


async def test_correction_does_not_complete_plan(clock, owner, approved_plan):
    log = await create_log(owner, planId=approved_plan["id"])
    clock.advance_time(timedelta(minutes=150))

    read_body(await save_log(owner, log["id"], planId=approved_plan["id"], notes="Gusts"))

    assert (await fetch_plan(owner, approved_plan))["status"] != "completed"


async def test_plan_counts_several_logs(owner, approved_plan):
    await create_log(owner, planId=approved_plan["id"])
    await create_log(owner, planId=approved_plan["id"])

    assert (await fetch_plan(owner, approved_plan))["logCount"] == 2


async def test_unlinking_log_decrements_count(owner, approved_plan):
    log = await create_log(owner, planId=approved_plan["id"])

    read_body(await save_log(owner, log["id"], planId=None))

    assert (await fetch_plan(owner, approved_plan))["logCount"] == 0


async def test_log_copies_purpose_and_reference(owner, approved_plan):
    log = await create_log(owner, planId=approved_plan["id"])

    assert (log["purpose"], log["planReference"]) == ("Roof survey", approved_plan["reference"])


async def test_draft_plan_is_refused(owner):
    draft = read_body(await save_draft(owner))

    assert (await save_log(owner, planId=draft["id"])).json()["code"] == "invalidStatus"
