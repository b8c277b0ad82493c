"""The records of a release snapshot, created through the API."""

from clearway.context import get_app_context
from clearway.ingestion.service import ingest_feeds
from tests.support.accounts import UserFactory, create_id, read_body
from tests.support.clearance_requests import (
    decide_clearance,
    request_clearance,
    save_temporary_zone,
)
from tests.support.factories import create_circle, create_window, encode_feed
from tests.support.flight_log_requests import create_log
from tests.support.plan_requests import (
    APPROVAL_RECORD,
    create_active_owner,
    decide_plan,
    save_draft,
    submit_plan,
)
from tests.support.site_requests import save_site

OWNER_PATHS = (
    "/account",
    "/documents",
    "/drones",
    "/flight-logs",
    "/landing-orders",
    "/notifications",
    "/pilots",
    "/sites",
    "/zones",
)
APPROVER_PATHS = ("/feeds", "/notifications", "/temporary-zones")


async def create_sample_records(app, feed_directory):
    """Return the user and the path of each GET request that reads the records."""
    await ingest_sample_feed(get_app_context(app), feed_directory)
    users = UserFactory(app)
    approver = await users.create_user(is_approver=True)
    owner = await create_active_owner(users, approver)
    await create_operator_records(users, owner)
    draft = read_body(await save_draft(owner, area=create_circle()))
    approved_plan = await create_approved_plan(owner, approver)
    flight = await create_flight_with_landing_order(owner, approver)
    return [
        *((owner, path) for path in OWNER_PATHS),
        *((owner, f"/plans/{plan['id']}") for plan in (draft, approved_plan, flight)),
        (owner, f"/plans/{approved_plan['id']}/messages"),
        *((approver, path) for path in APPROVER_PATHS),
        (approver, f"/operators/{owner.operator_id}"),
    ]


async def ingest_sample_feed(context, feed_directory):
    (feed_directory / "main.json").write_bytes(encode_feed(APPROVAL_RECORD))
    await ingest_feeds(context.database, context.country_config, context.gateways.clock)


async def create_operator_records(users, owner):
    pilot = await users.create_org_pilot(owner)
    assignment = {"droneIds": [owner.drone_id]}
    read_body(await owner.put(f"/pilots/{pilot.pilot_id}/drones", json=assignment))
    read_body(await owner.put(f"/pilots/{owner.pilot_id}/drones", json=assignment))
    await owner.create_document(expiresAt="2030-01-01")
    await create_log(owner, maxHeightM=130, incident=True, notes="Sample note")
    read_body(await save_site(owner))


async def create_approved_plan(owner, approver):
    plan = read_body(await submit_plan(owner, area=create_circle()))
    message = {"id": create_id(), "body": "Sample text"}
    read_body(await approver.post(f"/plans/{plan['id']}/messages", json=message))
    return read_body(await decide_plan(approver, plan, conditions="Sample condition"))


async def create_flight_with_landing_order(owner, approver):
    plan = read_body(await submit_plan(owner, category="specific", **create_window()))
    read_body(await decide_clearance(approver, read_body(await request_clearance(owner, plan))))
    read_body(await save_temporary_zone(approver))
    return plan
