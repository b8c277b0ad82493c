"""Calls every route as every kind of caller, on the records of one organization."""

import pytest

from clearway.app import create_openapi_document
from tests.support.accounts import create_id, read_body
from tests.support.clearance_requests import (
    order_landing,
    request_clearance,
    save_temporary_zone,
)
from tests.support.factories import create_circle, create_window
from tests.support.flight_log_requests import create_log, create_log_body
from tests.support.plan_requests import APPROVAL_RECORD, activate_owner, submit_plan
from tests.support.route_cases import (
    ALL_ROUTE_CASES,
    CLEARANCE_REQUEST,
    FLIGHT_LOG_ROUTE_CASES,
    FLIGHT_ROUTE_CASES,
    PLAN_ROUTE_CASES,
    ROUTE_CASES,
    Statuses,
)


@pytest.fixture
async def callers(client, users):
    admin = await users.create_org_admin()
    return {
        "guest": client,
        "unregistered": await users.create_user(),
        "other_individual": await users.create_owner(),
        "other_org_admin": await users.create_owner(type="organization"),
        "approver": await users.create_user(is_approver=True),
        "org_pilot": await users.create_org_pilot(admin),
        "org_admin": admin,
    }


@pytest.fixture
async def record_ids(callers):
    """Maps the first segment of a path to the value of its `{id}`."""
    admin = callers["org_admin"]
    return {
        "feeds": "main",
        "operators": admin.operator_id,
        "documents": await admin.create_document(),
        "drones": await admin.create_drone(),
        "sites": create_id(),
        "pilots": callers["org_pilot"].pilot_id,
    }


@pytest.fixture
async def plan_record_ids(callers, ingest_records):
    admin = callers["org_admin"]
    await ingest_records(APPROVAL_RECORD)
    await activate_owner(admin, callers["approver"])
    plan = read_body(await submit_plan(admin, area=create_circle()))
    [notification_id] = await admin.list_values("/notifications")
    return {"plans": plan["id"], "notifications": notification_id}


@pytest.fixture
async def flight_record_ids(callers, plan_record_ids):
    admin, approver = callers["org_admin"], callers["approver"]
    plan = read_body(await submit_plan(admin, category="specific", **create_window()))
    read_body(await request_clearance(admin, plan, **CLEARANCE_REQUEST))
    flight = read_body(await submit_plan(admin, **create_window()))
    return plan_record_ids | {
        "plans": plan["id"],
        "clearances": CLEARANCE_REQUEST["id"],
        "landing-orders": read_body(await order_landing(approver, flight))["landingOrder"]["id"],
        "temporary-zones": read_body(await save_temporary_zone(approver, restriction="info"))["id"],
    }


async def collect_statuses(route, callers, record_ids):
    case = ALL_ROUTE_CASES[route]
    method, template = route.split()
    path = template.format(id=record_ids.get(template.split("/")[1]))
    for action in case.prior_decisions:
        read_body(await callers["approver"].decide_operator(callers["org_admin"], action))
    responses = [
        await callers[name].request(method, path, **case.arguments) for name in Statuses._fields
    ]
    return Statuses(*(response.status_code for response in responses))


def test_table_has_every_openapi_route():
    paths = create_openapi_document()["paths"]

    assert {f"{method.upper()} {path}" for path in paths for method in paths[path]} == set(
        ALL_ROUTE_CASES
    )


@pytest.mark.parametrize("route", ROUTE_CASES)
async def test_route_returns_expected_status_per_caller(route, callers, record_ids):
    assert await collect_statuses(route, callers, record_ids) == ROUTE_CASES[route].expected


@pytest.mark.parametrize("route", PLAN_ROUTE_CASES)
async def test_plan_route_returns_expected_status_per_caller(route, callers, plan_record_ids):
    statuses = await collect_statuses(route, callers, plan_record_ids)

    assert statuses == PLAN_ROUTE_CASES[route].expected


@pytest.mark.parametrize("route", FLIGHT_LOG_ROUTE_CASES)
async def test_flight_log_route_returns_expected_status_per_caller(route, callers):
    admin = callers["org_admin"]
    await activate_owner(admin, callers["approver"])
    method, path = route.format(id=(await create_log(admin))["id"]).split()
    body = create_log_body(admin)

    responses = [await callers[name].request(method, path, json=body) for name in Statuses._fields]

    statuses = Statuses(*(response.status_code for response in responses))
    assert statuses == FLIGHT_LOG_ROUTE_CASES[route].expected


@pytest.mark.parametrize("route", FLIGHT_ROUTE_CASES)
async def test_flight_route_returns_expected_status_per_caller(route, callers, flight_record_ids):
    statuses = await collect_statuses(route, callers, flight_record_ids)

    assert statuses == FLIGHT_ROUTE_CASES[route].expected


@pytest.mark.parametrize("resource", ["documents", "drones", "pilots"])
async def test_list_omits_other_operators_records(resource, callers, record_ids):
    assert record_ids[resource] not in await callers["other_org_admin"].list_values(f"/{resource}")


async def test_production_app_has_no_dev_route(app):
    assert [path for path in app.openapi()["paths"] if path.startswith("/dev")] == []
