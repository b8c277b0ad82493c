"""Clearance, landing order and temporary zone requests of the clients in accounts.py."""

from datetime import timedelta

from tests.support.accounts import create_id
from tests.support.factories import create_circle, create_window
from tests.support.plan_requests import OPEN_CENTER, fetch_plan

POSITION = {"lng": OPEN_CENTER[0], "lat": OPEN_CENTER[1], "accuracyM": 5, "positionAgeS": 1}
REASON = {"reason": "Helicopter inbound"}
TEMPORARY_ZONE = {
    "name": "Rescue site",
    "area": create_circle(OPEN_CENTER, 500),
    "lowerM": 0,
    "upperM": 150,
    "restriction": "prohibited",
    **create_window(duration=timedelta(hours=24)),
    **REASON,
}


async def request_clearance(user, plan, **overrides):
    body = {"id": create_id(), **POSITION} | overrides
    return await user.post(f"/plans/{plan['id']}/clearance", json=body)


async def decide_clearance(approver, plan, action="grant"):
    body = None if action == "grant" else REASON
    return await approver.post(f"/clearances/{plan['clearance']['id']}/{action}", json=body)


async def order_landing(approver, plan, order_id=None, **overrides):
    body = {"id": order_id or create_id(), **REASON} | overrides
    return await approver.post(f"/plans/{plan['id']}/landing-orders", json=body)


async def acknowledge_order(user, order_id):
    return await user.post(f"/landing-orders/{order_id}/acknowledge")


async def save_temporary_zone(approver, zone_id=None, **overrides):
    path = f"/temporary-zones/{zone_id or create_id()}"
    return await approver.put(path, json=TEMPORARY_ZONE | overrides)


async def fetch_statuses(user, plan):
    """Return the status of the plan and that of its clearance."""
    current_plan = await fetch_plan(user, plan)
    return current_plan["status"], current_plan["clearance"]["status"]
