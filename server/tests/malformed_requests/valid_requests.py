"""Records on which every route succeeds, and the caller and request for each route."""

from dataclasses import replace

from tests.malformed_requests.mutations import RouteRequest
from tests.support.accounts import create_id, read_body
from tests.support.clearance_requests import (
    decide_clearance,
    order_landing,
    request_clearance,
    save_temporary_zone,
)
from tests.support.factories import create_circle, create_window
from tests.support.feed_requests import fetch_hold_id
from tests.support.flight_log_requests import create_log, create_log_body
from tests.support.plan_requests import create_active_owner, create_plan_body, submit_plan
from tests.support.route_cases import ALL_ROUTE_CASES, EMAIL

INVITEE_ROUTES = ["POST /pilots/{id}/accept", "POST /pilots/{id}/decline"]
INVITATION_ROUTES = [*INVITEE_ROUTES, "POST /pilots/{id}/resend-invitation"]


async def create_valid_requests(users, mail_sender):
    """Return a pair of a caller and a request by route. The feed must have a removal hold."""
    approver = await users.create_user(is_approver=True)
    admin = await create_active_owner(users, approver)
    invitee = await users.create_user()
    invitation = read_body(await admin.invite_pilot(invitee.email))
    # The admin's active flights would block an account deletion.
    callers = dict.fromkeys([*INVITEE_ROUTES, "PUT /operator", "DELETE /account"], invitee)
    callers["POST /operator/submit"] = await users.create_owner()
    # A key is a route, or the first path segment of the remaining routes.
    record_ids = {
        "feeds": "main",
        "operators": admin.operator_id,
        "documents": await admin.create_document(),
        "drones": await admin.create_drone(),
        "pilots": (await users.create_org_pilot(admin)).pilot_id,
        **dict.fromkeys(INVITATION_ROUTES, invitation["id"]),
        **await _create_reviewed_operators(users, approver),
        **await _create_flight_records(admin, approver),
    }
    bodies = await _create_bodies(admin, approver, mail_sender)

    valid_requests = {}
    for route, case in ALL_ROUTE_CASES.items():
        record_id = record_ids.get(route) or record_ids.get(route.split("/")[1], create_id())
        request = RouteRequest(route, id=record_id, **case.arguments)
        caller = callers.get(route, approver if case.expected.org_admin == 403 else admin)
        valid_requests[route] = caller, replace(request, json=bodies.get(route, request.json))
    return valid_requests


async def _create_reviewed_operators(users, approver):
    operator_ids = {}
    for route, case in ALL_ROUTE_CASES.items():
        if route.startswith("POST /operators/"):
            owner = await users.create_org_admin()
            await owner.create_document()
            for action in case.prior_decisions:
                read_body(await approver.decide_operator(owner, action))
            operator_ids[route] = owner.operator_id
    return operator_ids


async def _create_flight_records(admin, approver):
    async def create_current_plan(**overrides):
        return read_body(await submit_plan(admin, **create_window(), **overrides))

    async def create_clearance():
        plan = await create_current_plan(category="specific")
        return read_body(await request_clearance(admin, plan))

    zone = read_body(await save_temporary_zone(approver, restriction="info"))
    cleared_plan = read_body(await decide_clearance(approver, await create_clearance()))
    ordered_plan = read_body(await order_landing(approver, await create_current_plan()))
    return {
        "temporary-zones": zone["id"],
        "plans": read_body(await submit_plan(admin, area=create_circle()))["id"],
        "PUT /plans/{id}": create_id(),
        "POST /plans/{id}/submit": create_id(),
        "POST /plans/{id}/clearance": (await create_current_plan(category="specific"))["id"],
        "POST /plans/{id}/landing-orders": (await create_current_plan())["id"],
        "clearances": (await create_clearance())["clearance"]["id"],
        "POST /clearances/{id}/revoke": cleared_plan["clearance"]["id"],
        "landing-orders": ordered_plan["landingOrder"]["id"],
        "flight-logs": (await create_log(admin))["id"],
        "notifications": (await admin.list_values("/notifications"))[0],
    }


async def _create_bodies(admin, approver, mail_sender):
    """Return the bodies that depend on records."""
    await admin.post("/auth/code", json={"email": EMAIL})
    plan_routes = ["PUT /plans/{id}", "POST /plans/{id}/submit", "POST /plans/preflight"]
    return {
        "POST /auth/verify": {"email": EMAIL, "code": mail_sender.get_latest_code()},
        "POST /feeds/{id}/confirm-removals": {"holdId": await fetch_hold_id(approver)},
        "PUT /flight-logs/{id}": create_log_body(admin),
        **dict.fromkeys(plan_routes, create_plan_body(admin)),
    }
