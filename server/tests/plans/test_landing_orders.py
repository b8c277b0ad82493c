from datetime import timedelta

import pytest

from clearway.context import get_app_context
from clearway.notifications.delivery import deliver_batch
from clearway.notifications.enums import DeliveryChannel
from clearway.plans.schedule import advance_plans
from tests.support.accounts import PILOT, read_body
from tests.support.clearance_requests import (
    acknowledge_order,
    decide_clearance,
    fetch_statuses,
    order_landing,
    save_temporary_zone,
)
from tests.support.factories import create_window
from tests.support.flight_log_requests import create_log
from tests.support.plan_requests import (
    create_covering_record,
    fetch_plan,
    fetch_status,
    list_notification_titles,
    submit_plan,
)


@pytest.fixture
async def pilot_flight(database, clock, pilot):
    plan = read_body(await submit_plan(pilot, **create_window()))
    await advance_plans(database, clock)
    return plan


@pytest.fixture
async def order_id(approver, pilot_flight):
    return read_body(await order_landing(approver, pilot_flight))["landingOrder"]["id"]


async def log_flight(user, plan, start="10:00", end="10:03"):
    times = {"actualStart": f"2026-06-15T{start}:00Z", "actualEnd": f"2026-06-15T{end}:00Z"}
    return await create_log(user, planId=plan["id"], **times)


@pytest.mark.usefixtures("approved_plan", "pilot_flight")
async def test_live_list_has_phone_of_active_flight(approver):
    assert await approver.list_values("/live/flights", "pilotPhone") == [PILOT["phone"]]


async def test_live_list_has_cleared_plan_before_its_start(approver, cleared_plan):
    assert await approver.list_values("/live/flights") == [cleared_plan["id"]]


@pytest.mark.usefixtures("requested_plan")
async def test_live_list_omits_plan_with_pending_clearance(approver):
    assert await approver.list_values("/live/flights") == []


@pytest.mark.usefixtures("order_id")
async def test_unacknowledged_filter_keeps_ordered_flight(approver, pilot_flight):
    plan_ids = await approver.list_values("/live/flights", unacknowledgedOnly=True)

    assert plan_ids == [pilot_flight["id"]]


@pytest.mark.usefixtures("pilot_flight")
async def test_unacknowledged_filter_omits_flight_without_order(approver):
    assert await approver.list_values("/live/flights", unacknowledgedOnly=True) == []


@pytest.mark.usefixtures("order_id")
@pytest.mark.parametrize(
    ("elapsed_min", "expected_statuses"), [(60, ["completed"]), (119, ["completed"]), (120, [])]
)
async def test_live_list_keeps_unacknowledged_flight_for_one_hour_after_end(
    database, clock, approver, elapsed_min, expected_statuses
):
    clock.advance_time(timedelta(minutes=elapsed_min))

    await advance_plans(database, clock)

    assert await approver.list_values("/live/flights", "status") == expected_statuses


async def test_live_list_omits_ended_flight_after_acknowledgement(clock, pilot, approver, order_id):
    clock.advance_time(timedelta(minutes=61))

    await acknowledge_order(pilot, order_id)

    assert await approver.list_values("/live/flights") == []


@pytest.mark.usefixtures("order_id")
async def test_live_list_keeps_unacknowledged_flight_after_log_by_another_owner(
    owner, approver, pilot_flight
):
    await log_flight(owner, pilot_flight)

    assert await approver.list_values("/live/flights") == [pilot_flight["id"]]


async def test_order_revokes_clearance_and_keeps_plan_active(approver, active_plan):
    await order_landing(approver, active_plan)

    assert await fetch_statuses(approver, active_plan) == ("active", "revoked")


@pytest.mark.usefixtures("order_id")
async def test_list_omits_other_pilots_orders(owner):
    assert await owner.list_values("/landing-orders") == []


async def test_order_requires_active_plan(approver, approved_plan):
    assert (await order_landing(approver, approved_plan)).json()["code"] == "invalidStatus"


async def test_revocation_in_flight_orders_landing(owner, approver, active_plan):
    await decide_clearance(approver, active_plan, "revoke")

    assert await owner.list_values("/landing-orders", "cause") == ["clearanceRevoked"]


@pytest.mark.parametrize("restriction", ["PROHIBITED", "REQ_AUTHORISATION", "CONDITIONAL"])
async def test_restricting_zone_orders_landing(owner, active_plan, ingest_records, restriction):
    await ingest_records(create_covering_record(restriction=restriction))

    order = (await fetch_plan(owner, active_plan))["landingOrder"]
    assert (order["cause"], order["zones"][0]["name"]) == ("zonesChanged", "Zone NEW")
    assert await fetch_statuses(owner, active_plan) == ("active", "revoked")


async def test_information_zone_keeps_clearance(owner, active_plan, ingest_records):
    await ingest_records(create_covering_record(restriction="NO_RESTRICTION"))

    assert await fetch_statuses(owner, active_plan) == ("active", "granted")


@pytest.mark.usefixtures("pilot_flight")
async def test_suspension_orders_landing(owner, pilot, approver):
    await approver.decide_operator(owner, "suspend")

    assert await pilot.list_values("/landing-orders", "cause") == ["operatorSuspended"]


async def test_removed_pilot_can_acknowledge_order(owner, pilot, approver, pilot_flight):
    await owner.delete(f"/pilots/{pilot.pilot_id}")
    [order_id] = await pilot.list_values("/landing-orders")

    await acknowledge_order(pilot, order_id)

    order = (await fetch_plan(approver, pilot_flight))["landingOrder"]
    assert (order["cause"], order["acknowledgedAt"]) == ("pilotRemoved", "2026-06-15T10:00:00Z")


async def test_order_is_sent_by_email(app, owner, pilot, approver, pilot_flight, mail_sender):
    # The first batch has the operator's activation email.
    await deliver_batch(get_app_context(app), DeliveryChannel.EMAIL)

    await order_landing(approver, pilot_flight)
    await deliver_batch(get_app_context(app), DeliveryChannel.EMAIL)

    recipients = {mail.recipient for mail in mail_sender.mails if mail.subject == "Land now"}
    assert recipients == {owner.email, pilot.email}


@pytest.mark.usefixtures("order_id")
async def test_second_cause_adds_order_while_first_is_unacknowledged(pilot, approver):
    read_body(await save_temporary_zone(approver))

    assert sorted(await pilot.list_values("/landing-orders", "cause")) == [
        "authority",
        "zonesChanged",
    ]
    assert await list_notification_titles(pilot, "clearance") == ["Land now", "Land now"]


@pytest.mark.usefixtures("order_id")
async def test_plan_lists_reason_of_every_order(approver, pilot_flight):
    plan = read_body(await order_landing(approver, pilot_flight, reason="Fire nearby"))

    assert [order["reason"] for order in plan["landingOrders"]] == [
        "Helicopter inbound",
        "Fire nearby",
    ]


async def test_retry_before_acknowledgement_adds_no_order(pilot, approver, pilot_flight, order_id):
    read_body(await order_landing(approver, pilot_flight, order_id))

    assert await pilot.list_values("/landing-orders") == [order_id]


@pytest.mark.usefixtures("order_id")
async def test_acknowledgement_includes_earlier_orders(pilot, approver, pilot_flight):
    plan = read_body(await order_landing(approver, pilot_flight))

    await acknowledge_order(pilot, plan["landingOrder"]["id"])

    assert await pilot.list_values("/landing-orders") == []


async def test_acknowledgement_excludes_later_orders(pilot, approver, pilot_flight, order_id):
    plan = read_body(await order_landing(approver, pilot_flight))

    await acknowledge_order(pilot, order_id)

    assert await pilot.list_values("/landing-orders") == [plan["landingOrder"]["id"]]


async def test_retry_after_acknowledgement_adds_no_order(pilot, approver, pilot_flight, order_id):
    await acknowledge_order(pilot, order_id)

    read_body(await order_landing(approver, pilot_flight, order_id))

    assert await pilot.list_values("/landing-orders") == []


async def test_order_is_repeatable_after_acknowledgement(pilot, approver, pilot_flight, order_id):
    await acknowledge_order(pilot, order_id)

    plan = read_body(await order_landing(approver, pilot_flight))

    assert await pilot.list_values("/landing-orders") == [plan["landingOrder"]["id"]]


async def test_retried_acknowledgement_keeps_first_time(clock, pilot, order_id):
    order = read_body(await acknowledge_order(pilot, order_id))
    clock.advance_time(timedelta(minutes=1))

    assert read_body(await acknowledge_order(pilot, order_id)) == order


async def test_order_stays_unacknowledged_after_plan_ends(database, clock, pilot, order_id):
    clock.advance_time(timedelta(hours=2))

    await advance_plans(database, clock)

    assert await pilot.list_values("/landing-orders") == [order_id]


@pytest.mark.usefixtures("order_id")
async def test_log_by_pilot_acknowledges_all_orders(pilot, approver, pilot_flight):
    read_body(await order_landing(approver, pilot_flight))

    await log_flight(pilot, pilot_flight)

    assert await pilot.list_values("/landing-orders") == []


async def test_log_by_another_owner_only_completes_plan(owner, pilot, pilot_flight, order_id):
    await log_flight(owner, pilot_flight)

    assert await fetch_status(owner, pilot_flight) == ("completed", None)
    assert await pilot.list_values("/landing-orders") == [order_id]


async def test_log_of_earlier_flight_does_not_acknowledge_order(
    clock, pilot, approver, pilot_flight
):
    clock.advance_time(timedelta(minutes=30))
    order = read_body(await order_landing(approver, pilot_flight))["landingOrder"]

    await log_flight(pilot, pilot_flight, end="10:10")

    assert await pilot.list_values("/landing-orders") == [order["id"]]


@pytest.mark.usefixtures("order_id")
@pytest.mark.parametrize(
    ("start", "expected_deviations"), [("10:00", []), ("10:01", ["notApproved"])]
)
async def test_take_off_after_order_is_deviation(pilot, pilot_flight, start, expected_deviations):
    log = await log_flight(pilot, pilot_flight, start=start)

    assert log["deviations"] == expected_deviations
