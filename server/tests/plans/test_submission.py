import asyncio
from datetime import timedelta

import pytest

from clearway.errors import HTTP_STATUS_BY_ERROR_CODE, ErrorCode
from clearway.plans.enums import SubmissionBlocker
from tests.support.accounts import DRONE, PILOT, create_id, read_body
from tests.support.factories import (
    create_check_body,
    create_circle,
    create_window,
)
from tests.support.plan_requests import (
    create_active_owner,
    create_covering_record,
    create_plan_body,
    fetch_plan,
    list_event_statuses,
    list_notification_titles,
    save_draft,
    submit_plan,
)


async def test_allowed_plan_is_approved_at_once(approved_plan):
    assert list_event_statuses(approved_plan) == ["submitted", "approved"]


async def test_restricted_plan_waits_for_approver(submitted_plan):
    assert submitted_plan["verdict"] == "approvalRequired"
    assert submitted_plan["status"] == "submitted"


@pytest.mark.usefixtures("submitted_plan")
async def test_restricted_plan_notifies_approver(approver):
    assert await list_notification_titles(approver) == ["New plan to review"]


async def test_request_cannot_set_verdict_or_status(owner):
    response = await submit_plan(owner, area=create_circle(), verdict="allowed", status="approved")

    assert read_body(response)["status"] == "submitted"


async def test_stale_data_sends_allowed_plan_to_approver(owner, clock):
    clock.advance_time(timedelta(hours=7))

    plan = read_body(await submit_plan(owner, **create_window(timedelta(hours=7))))

    assert (plan["status"], plan["statusReason"]) == ("submitted", "staleData")


async def test_missing_zone_data_blocks_submission(users, approver):
    owner = await create_active_owner(users, approver)

    assert (await submit_plan(owner)).json()["code"] == "noZoneData"


async def test_submission_ignores_cached_airspace(owner, ingest_records):
    await owner.post("/plans/preflight", json=create_plan_body(owner))
    await ingest_records(create_covering_record())

    assert (await submit_plan(owner)).json()["code"] == "areaProhibited"


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"droneId": None}, "droneRequired"),
        ({"pilotId": None}, "pilotRequired"),
        ({"purpose": " "}, "purposeRequired"),
        ({"area": create_circle((9, 50))}, "outsideCoverage"),
        (create_window(timedelta(seconds=-301)), "startInPast"),
        ({"area": create_circle(), **create_window(timedelta(minutes=59))}, "startTooSoon"),
    ],
)
async def test_blocked_submission_stores_nothing(owner, overrides, expected_code):
    response = await submit_plan(owner, **overrides)

    assert response.json()["code"] == expected_code
    assert await owner.list_values("/plans", tab="pending") == []


@pytest.mark.parametrize("blocker", SubmissionBlocker)
def test_blocker_is_conflict_error_code(blocker):
    assert HTTP_STATUS_BY_ERROR_CODE[ErrorCode(blocker)] == 409


async def test_start_within_tolerance_means_now(owner):
    plan = read_body(await submit_plan(owner, **create_window(timedelta(minutes=-5))))

    assert plan["start"] == "2026-06-15T10:00:00Z"


async def test_lead_time_of_exactly_one_hour_is_accepted(owner):
    response = await submit_plan(owner, area=create_circle(), **create_window(timedelta(hours=1)))

    assert response.status_code == 200


@pytest.mark.parametrize("factory_name", ["create_user", "create_owner"])
async def test_registration_error_precedes_field_errors(users, factory_name):
    user = await getattr(users, factory_name)()

    response = await user.post(f"/plans/{create_id()}/submit", json={"maxHeightM": 500})

    assert response.json()["code"] == "registrationRequired"


async def test_unreviewed_registration_blocks_submission(users):
    owner = await users.create_submitted_owner()

    response = await owner.post(f"/plans/{create_id()}/submit", json=create_check_body())

    assert response.json()["code"] == "operatorPending"


async def test_suspension_blocks_submission(owner, approver):
    await approver.decide_operator(owner, "suspend")

    assert (await submit_plan(owner)).json()["code"] == "operatorSuspended"


@pytest.mark.parametrize(
    ("expiry_date", "expected_code"), [("2026-06-17", None), ("2026-06-16", "insuranceExpired")]
)
async def test_insurance_must_be_valid_on_flight_date(owner, expiry_date, expected_code):
    await owner.create_document(expiresAt=expiry_date)

    response = await submit_plan(owner, start="2026-06-17T10:00Z", end="2026-06-17T11:00Z")

    assert response.json().get("code") == expected_code


async def test_other_operators_insurance_does_not_count(users, owner):
    await owner.create_document(expiresAt="2026-06-14")
    await (await users.create_owner()).create_document(expiresAt="2027-06-14")

    assert (await submit_plan(owner)).json()["code"] == "insuranceExpired"


async def test_document_of_other_type_is_no_insurance(owner):
    await owner.create_document(expiresAt="2026-06-14")
    await owner.create_document(type="other", expiresAt="2027-06-14")

    assert (await submit_plan(owner)).json()["code"] == "insuranceExpired"


async def test_deleting_expired_insurance_keeps_block(owner):
    document_id = await owner.create_document(expiresAt="2026-06-14")
    await owner.delete(f"/documents/{document_id}")

    assert (await submit_plan(owner)).json()["code"] == "insuranceExpired"


async def test_archived_drone_blocks_submission(owner):
    await owner.post(f"/drones/{owner.drone_id}/archive")

    assert (await submit_plan(owner)).json()["code"] == "droneArchived"


async def test_drone_assigned_to_other_pilot_blocks_submission(owner, pilot):
    await owner.put(f"/pilots/{owner.pilot_id}/drones", json={"droneIds": [owner.drone_id]})

    assert (await submit_plan(pilot)).json()["code"] == "droneNotAssigned"


async def test_invited_pilot_blocks_submission(owner):
    invitation = read_body(await owner.invite_pilot("invitee@example.org"))

    assert (await submit_plan(owner, pilotId=invitation["id"])).json()["code"] == "pilotNotActive"


@pytest.mark.parametrize(
    ("expiry_date", "end", "expected_blockers"),
    [
        ("2026-06-15", "2026-06-15T22:00:00Z", []),
        ("2026-06-15", "2026-06-15T22:01:00Z", ["certificateExpired"]),
        (None, "2026-06-15T22:00:00Z", ["certificateMissing"]),
    ],
)
async def test_certificate_is_valid_until_local_midnight(
    owner, expiry_date, end, expected_blockers
):
    await owner.put(f"/pilots/{owner.pilot_id}", json=PILOT | {"certExpires": expiry_date})

    assert read_body(await save_draft(owner, end=end))["submissionBlockers"] == expected_blockers


async def test_preflight_lists_blockers_and_earliest_start(owner):
    response = await owner.post("/plans/preflight", json=create_check_body())

    assert response.json() == {
        "submissionBlockers": ["droneRequired", "pilotRequired", "startTooSoon", "purposeRequired"],
        "earliestStart": "2026-06-15T11:10:00Z",
        "warnings": [],
    }


async def test_plan_detail_has_operator_registration_number(owner, approved_plan):
    operator = (await owner.get_account())["operator"]

    assert approved_plan["operatorRegistrationNo"] == operator["registrationNo"]


async def test_retried_submission_has_no_second_effect(owner, approved_plan):
    assert read_body(await submit_plan(owner, approved_plan["id"])) == approved_plan
    assert await list_notification_titles(owner) == ["Plan approved"]


async def test_edited_retry_is_refused(owner, approved_plan):
    response = await submit_plan(owner, approved_plan["id"], maxHeightM=120)

    assert response.json()["code"] == "planAlreadySubmitted"


async def test_more_concurrent_submissions_than_pooled_connections_succeed(owner):
    responses = await asyncio.gather(*(submit_plan(owner) for _ in range(20)))

    assert {response.status_code for response in responses} == {200}


async def test_plan_keeps_drone_details_after_rename(owner, approved_plan):
    read_body(await owner.put(f"/drones/{owner.drone_id}", json=DRONE | {"name": "Renamed"}))

    assert (await fetch_plan(owner, approved_plan))["drone"]["name"] == "Survey"


async def test_retry_with_edited_future_start_is_refused(owner, approved_plan):
    window = create_window(timedelta(hours=2, minutes=5))

    response = await submit_plan(owner, approved_plan["id"], **window)

    assert response.json()["code"] == "planAlreadySubmitted"


async def test_retry_of_immediate_flight_accepts_later_times(owner, clock):
    plan = read_body(await submit_plan(owner, **create_window()))
    clock.advance_time(timedelta(minutes=1))

    response = await submit_plan(owner, plan["id"], **create_window(timedelta(minutes=1)))

    assert read_body(response)["start"] == plan["start"]
