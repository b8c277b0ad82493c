"""Plan requests of the clients in accounts.py."""

from datetime import timedelta

from tests.support.accounts import PILOT, create_id, read_body
from tests.support.factories import create_circle, create_record, create_square, create_window

OPEN_CENTER = (6.5, 50.5)
APPROVAL_RECORD = create_record("APPROVAL", restriction="REQ_AUTHORISATION")


def create_covering_record(identifier="NEW", **overrides):
    """Return a record of a zone around OPEN_CENTER, prohibited by default."""
    record = create_record(identifier, **overrides)
    record["geometry"][0]["horizontalProjection"] = create_square(OPEN_CENTER, 0.01)
    return record


async def activate_owner(owner, approver):
    """Give `owner` a drone, a certificate and an active operator."""
    owner.pilot_id = (await owner.get_account())["pilot"]["id"]
    owner.drone_id = await owner.create_drone()
    read_body(await owner.put(f"/pilots/{owner.pilot_id}", json=PILOT))
    read_body(await approver.decide_operator(owner, "activate"))


async def create_active_owner(users, approver):
    owner = await users.create_org_admin()
    await activate_owner(owner, approver)
    return owner


def create_plan_body(user, **overrides):
    """Return a flight at OPEN_CENTER from 2 h to 3 h after NOW."""
    return {
        "area": create_circle(OPEN_CENTER),
        "maxHeightM": 50,
        "purpose": "Roof survey",
        "droneId": user.drone_id,
        "pilotId": user.pilot_id,
        **create_window(timedelta(hours=2)),
    } | overrides


async def save_draft(user, plan_id=None, **overrides):
    body = create_plan_body(user, **overrides)
    return await user.put(f"/plans/{plan_id or create_id()}", json=body)


async def submit_plan(user, plan_id=None, **overrides):
    body = create_plan_body(user, **overrides)
    return await user.post(f"/plans/{plan_id or create_id()}/submit", json=body)


async def cancel_plan(user, plan):
    return await user.post(f"/plans/{plan['id']}/cancel")


async def decide_plan(approver, plan, action="approve", **fields):
    body = {"expectedVersion": plan["version"], **fields}
    return await approver.post(f"/plans/{plan['id']}/{action}", json=body)


async def fetch_plan(user, plan):
    return read_body(await user.get(f"/plans/{plan['id']}"))


async def fetch_status(user, plan):
    current_plan = await fetch_plan(user, plan)
    return current_plan["status"], current_plan["statusReason"]


async def list_notification_titles(user, kind="planStatus"):
    items = read_body(await user.get("/notifications"))["items"]
    return sorted(item["title"] for item in items if item["kind"] == kind)


def list_event_statuses(plan):
    return [event["toStatus"] for event in plan["events"]]
