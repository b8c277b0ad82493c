from datetime import timedelta

import pytest

from tests.support.accounts import read_body
from tests.support.factories import create_circle, create_square, create_window
from tests.support.plan_requests import (
    create_active_owner,
    save_draft,
    submit_plan,
)


@pytest.mark.usefixtures("approved_plan", "submitted_plan")
async def test_page_of_any_tab_counts_pending_plans(owner):
    await save_draft(owner)

    page = read_body(await owner.get("/plans?tab=past"))

    assert page["pendingCount"] == 2


@pytest.mark.usefixtures("approved_plan")
@pytest.mark.parametrize(
    ("query", "expected_count"),
    [
        ({"from": "2026-06-15T12:30:00Z", "to": "2026-06-15T12:31:00Z"}, 1),
        ({"from": "2026-06-15T13:00:00Z"}, 0),
        ({"to": "2026-06-15T14:00:00+02:00"}, 0),
    ],
)
async def test_period_filter_matches_overlapping_plans(owner, query, expected_count):
    assert len(await owner.list_values("/plans", tab="upcoming", **query)) == expected_count


async def test_past_tab_pages_from_latest_start(owner, approved_plan):
    await submit_plan(owner, **create_window(timedelta(days=1)))
    await owner.post(f"/drones/{owner.drone_id}/archive")

    cursor = read_body(await owner.get("/plans?tab=past&limit=1"))["nextCursor"]

    assert await owner.list_values("/plans", tab="past", cursor=cursor) == [approved_plan["id"]]


async def test_org_pilot_sees_only_own_plans(owner, pilot, approved_plan):
    plan = read_body(await submit_plan(owner, pilotId=pilot.pilot_id))

    assert await pilot.list_values("/plans", tab="upcoming") == [plan["id"]]
    assert (await pilot.get(f"/plans/{approved_plan['id']}")).status_code == 404


async def test_queue_lists_submitted_plans_oldest_first(owner, approver, submitted_plan, clock):
    clock.advance_time(timedelta(minutes=1))
    later_plan = read_body(await submit_plan(owner, area=create_circle()))
    await save_draft(owner)

    assert await approver.list_values("/queue/plans") == [submitted_plan["id"], later_plan["id"]]


@pytest.mark.usefixtures("submitted_plan")
@pytest.mark.parametrize(
    ("query", "expected_count"),
    [
        ({"search": " ROOF "}, 1),
        ({"search": "sample pilot"}, 1),
        ({"search": "%"}, 0),
        ({"category": "specific"}, 0),
        ({"atsCoordination": True}, 0),
        ({"needsClearance": False}, 1),
    ],
)
async def test_queue_applies_filter(approver, query, expected_count):
    page = read_body(await approver.get("/queue/plans", params=query))

    assert (len(page["items"]), page["totalCount"]) == (expected_count, expected_count)


@pytest.mark.parametrize("field", ["reference", "operatorName", "operatorRegistrationNo"])
async def test_queue_search_matches_field(approver, submitted_plan, field):
    plan_ids = await approver.list_values("/queue/plans", search=submitted_plan[field].swapcase())

    assert plan_ids == [submitted_plan["id"]]


@pytest.mark.usefixtures("submitted_plan")
async def test_only_first_queue_page_has_total_count(owner, approver):
    read_body(await submit_plan(owner, area=create_circle()))

    first_page = read_body(await approver.get("/queue/plans?limit=1"))
    query = {"cursor": first_page["nextCursor"]}
    second_page = read_body(await approver.get("/queue/plans", params=query))

    assert (first_page["totalCount"], second_page["totalCount"]) == (2, None)


@pytest.mark.parametrize(
    ("overrides", "expected_count"),
    [
        ({"area": create_circle((6.002, 50))}, 1),
        ({"area": create_square((6.002, 50), 0.001)}, 1),
        pytest.param({"area": create_circle((6.0025, 50.0016))}, 0, id="only bounding boxes"),
        ({"area": create_circle(), **create_window(timedelta(hours=3))}, 0),
    ],
)
async def test_review_lists_overlapping_plans(
    owner, approver, submitted_plan, overrides, expected_count
):
    read_body(await submit_plan(owner, **overrides))

    review = read_body(await approver.get(f"/plans/{submitted_plan['id']}/review"))

    assert len(review["overlappingPlans"]) == expected_count


async def test_review_has_only_documents_of_operator_and_pilot(
    users, owner, pilot, approver, submitted_plan
):
    expected_ids = {
        await owner.create_document(),
        await owner.create_document(type="pilotCompetency"),
    }
    await pilot.create_document(type="pilotCompetency")
    await (await users.create_submitted_owner()).create_document()

    review = read_body(await approver.get(f"/plans/{submitted_plan['id']}/review"))

    assert {document["id"] for document in review["documents"]} == expected_ids


@pytest.mark.usefixtures("approved_plan", "submitted_plan")
async def test_page_omits_other_operators_plans(users, approver):
    other_owner = await create_active_owner(users, approver)

    page = read_body(await other_owner.get("/plans?tab=upcoming"))

    assert (page["items"], page["pendingCount"]) == ([], 0)
