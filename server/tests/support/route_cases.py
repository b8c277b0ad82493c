"""A valid request for every route, and the status that each kind of caller gets."""

from dataclasses import dataclass, field
from typing import NamedTuple

from tests.support.accounts import DRONE, PDF, PILOT, REGISTRATION, create_id
from tests.support.clearance_requests import (
    POSITION,
    REASON,
    TEMPORARY_ZONE,
)
from tests.support.site_requests import SITE


class Statuses(NamedTuple):
    guest: int
    unregistered: int
    other_individual: int
    other_org_admin: int
    approver: int
    org_pilot: int
    org_admin: int


@dataclass
class RouteCase:
    """The callers run in the order of `Statuses`, against the same records."""

    expected: Statuses
    arguments: dict = field(default_factory=dict)
    prior_decisions: tuple = ()


PUBLIC = Statuses(200, 200, 200, 200, 200, 200, 200)
SIGNED_IN = Statuses(401, 200, 200, 200, 200, 200, 200)
SIGNED_IN_NO_CONTENT = Statuses(401, 204, 204, 204, 204, 204, 204)
APPROVER = Statuses(401, 403, 403, 403, 200, 403, 403)
MEMBER = Statuses(401, 409, 404, 404, 409, 200, 200)
MEMBER_OR_APPROVER = Statuses(401, 404, 404, 404, 200, 200, 200)
OWNER = Statuses(401, 409, 404, 404, 409, 403, 200)
ORG_ADMIN = Statuses(401, 409, 403, 404, 409, 403, 200)
PLAN_OWNER = Statuses(401, 409, 404, 404, 409, 404, 200)
PLAN_OWNER_OR_APPROVER = Statuses(401, 404, 404, 404, 200, 404, 200)
INVITEE = Statuses(401, 404, 404, 404, 404, 200, 404)

CHECK = {
    "area": {"type": "Circle", "center": [6.2, 49.6], "radiusM": 100},
    "maxHeightM": 50,
    "start": "2026-06-15T10:00:00Z",
    "end": "2026-06-15T11:00:00Z",
}
EMAIL = "pilot@example.org"
CLEARANCE_REQUEST = {"id": create_id(), **POSITION}


def create_decision_case(*prior_decisions):
    body = {"expectedVersion": 3 + len(prior_decisions), "reason": "Sample reason"}
    return RouteCase(APPROVER, {"json": body}, prior_decisions)


ROUTE_CASES = {
    "GET /country": RouteCase(PUBLIC),
    "GET /zones": RouteCase(PUBLIC),
    "POST /checks": RouteCase(PUBLIC, {"json": CHECK}),
    # The sixth request for one email reaches the hourly limit.
    "POST /auth/code": RouteCase(Statuses(*[204] * 5, 429, 429), {"json": {"email": EMAIL}}),
    "POST /auth/verify": RouteCase(
        Statuses(*[401] * 7), {"json": {"email": EMAIL, "code": "000000"}}
    ),
    "DELETE /auth/session": RouteCase(SIGNED_IN_NO_CONTENT),
    "GET /account": RouteCase(SIGNED_IN),
    "PATCH /account": RouteCase(SIGNED_IN, {"json": {"language": "fr"}}),
    "DELETE /account": RouteCase(SIGNED_IN_NO_CONTENT),
    # The first signed-in caller takes the id, so it is another operator's for the rest.
    "PUT /operator": RouteCase(
        Statuses(401, 200, 404, 404, 404, 403, 404), {"json": {"id": create_id(), **REGISTRATION}}
    ),
    "POST /operator/submit": RouteCase(Statuses(401, 409, 200, 200, 409, 403, 200)),
    "GET /operators": RouteCase(APPROVER),
    "GET /operators/{id}": RouteCase(APPROVER),
    "POST /operators/{id}/activate": create_decision_case(),
    "POST /operators/{id}/return": create_decision_case(),
    "POST /operators/{id}/suspend": create_decision_case("activate"),
    "POST /operators/{id}/reinstate": create_decision_case("activate", "suspend"),
    "GET /documents": RouteCase(SIGNED_IN),
    "GET /documents/{id}": RouteCase(MEMBER_OR_APPROVER),
    "GET /documents/{id}/file": RouteCase(MEMBER_OR_APPROVER),
    "PUT /documents/{id}": RouteCase(OWNER, {"data": {"type": "other"}, "files": {"file": PDF}}),
    "PUT /documents/{id}/details": RouteCase(OWNER, {"json": {"type": "other"}}),
    "DELETE /documents/{id}": RouteCase(OWNER._replace(org_admin=204)),
    "GET /drones": RouteCase(SIGNED_IN),
    "GET /drones/{id}": RouteCase(MEMBER),
    "PUT /drones/{id}": RouteCase(OWNER, {"json": DRONE}),
    "POST /drones/{id}/archive": RouteCase(OWNER),
    "POST /drones/{id}/restore": RouteCase(OWNER),
    "GET /sites": RouteCase(SIGNED_IN),
    "PUT /sites/{id}": RouteCase(SIGNED_IN, {"json": SITE}),
    "DELETE /sites/{id}": RouteCase(SIGNED_IN_NO_CONTENT),
    "GET /pilots": RouteCase(SIGNED_IN),
    # The other organization's admin takes the id first.
    "POST /pilots": RouteCase(
        Statuses(401, 409, 403, 200, 409, 403, 404),
        {"json": {"id": create_id(), "inviteEmail": EMAIL}},
    ),
    "GET /pilots/{id}": RouteCase(MEMBER),
    "PUT /pilots/{id}": RouteCase(MEMBER, {"json": PILOT}),
    "DELETE /pilots/{id}": RouteCase(ORG_ADMIN),
    "PUT /pilots/{id}/drones": RouteCase(ORG_ADMIN, {"json": {"droneIds": []}}),
    # The admin is authorized, but the pilot has accepted.
    "POST /pilots/{id}/resend-invitation": RouteCase(
        ORG_ADMIN._replace(org_admin=409), {"json": {"id": create_id()}}
    ),
    "POST /pilots/{id}/accept": RouteCase(INVITEE),
    "POST /pilots/{id}/decline": RouteCase(INVITEE._replace(org_pilot=409)),
    "GET /plans": RouteCase(SIGNED_IN, {"params": {"tab": "pending"}}),
    "POST /plans/preflight": RouteCase(SIGNED_IN, {"json": CHECK}),
    "GET /queue/plans": RouteCase(APPROVER),
    "GET /feeds": RouteCase(APPROVER),
    # The approver is authorized, but the feed has no such hold.
    "POST /feeds/{id}/confirm-removals": RouteCase(
        APPROVER._replace(approver=409), {"json": {"holdId": create_id()}}
    ),
    "GET /flight-logs": RouteCase(SIGNED_IN),
    "GET /flight-logs/summary": RouteCase(SIGNED_IN),
    "GET /flight-logs/export": RouteCase(
        Statuses(401, 409, 200, 200, 409, 200, 200), {"params": {"format": "html"}}
    ),
    "GET /notifications": RouteCase(SIGNED_IN),
    "POST /notifications/read": RouteCase(SIGNED_IN_NO_CONTENT),
    "PUT /account/push-token": RouteCase(
        SIGNED_IN_NO_CONTENT, {"json": {"token": "sample", "platform": "ios"}}
    ),
}
# These run on a submitted plan that the admin created and flies.
PLAN_ROUTE_CASES = {
    "GET /plans/{id}": RouteCase(PLAN_OWNER_OR_APPROVER),
    "PUT /plans/{id}": RouteCase(PLAN_OWNER, {"json": CHECK}),
    # The other operators are drafts, and registration is checked first.
    "POST /plans/{id}/submit": RouteCase(Statuses(401, 409, 409, 409, 409, 404, 200)),
    "POST /plans/{id}/cancel": RouteCase(PLAN_OWNER),
    "GET /plans/{id}/review": RouteCase(APPROVER),
    "POST /plans/{id}/approve": RouteCase(APPROVER, {"json": {"expectedVersion": 2}}),
    "POST /plans/{id}/reject": RouteCase(
        APPROVER, {"json": {"expectedVersion": 2, "reason": "Sample reason"}}
    ),
    "GET /plans/{id}/messages": RouteCase(PLAN_OWNER_OR_APPROVER),
    # The approver takes the message's id first.
    "POST /plans/{id}/messages": RouteCase(
        PLAN_OWNER_OR_APPROVER._replace(org_admin=404),
        {"json": {"id": create_id(), "body": "Sample text"}},
    ),
    "POST /plans/{id}/messages/read": RouteCase(Statuses(401, 404, 404, 404, 204, 404, 204)),
    "POST /notifications/{id}/read": RouteCase(Statuses(401, 404, 404, 404, 404, 404, 204)),
}
# These run on a log of the admin's flight.
FLIGHT_LOG_ROUTE_CASES = {
    "GET /flight-logs/{id}": RouteCase(PLAN_OWNER),
    "PUT /flight-logs/{id}": RouteCase(PLAN_OWNER),
}
# These run on the admin's plan with a pending clearance, and an order for another of their flights.
FLIGHT_ROUTE_CASES = {
    "POST /plans/{id}/clearance": RouteCase(PLAN_OWNER, {"json": CLEARANCE_REQUEST}),
    "GET /queue/clearances": RouteCase(APPROVER),
    "POST /clearances/{id}/grant": RouteCase(APPROVER),
    "POST /clearances/{id}/refuse": RouteCase(APPROVER, {"json": REASON}),
    # The approver is authorized for these two, but the clearance is not granted.
    "POST /clearances/{id}/revoke": RouteCase(APPROVER._replace(approver=409), {"json": REASON}),
    "POST /plans/{id}/landing-orders": RouteCase(
        APPROVER._replace(approver=409), {"json": {"id": create_id(), **REASON}}
    ),
    "GET /live/flights": RouteCase(APPROVER),
    "GET /landing-orders": RouteCase(SIGNED_IN),
    "POST /landing-orders/{id}/acknowledge": RouteCase(Statuses(401, 404, 404, 404, 404, 404, 200)),
    "GET /temporary-zones": RouteCase(APPROVER),
    "POST /temporary-zones/impact": RouteCase(APPROVER, {"json": TEMPORARY_ZONE}),
    "PUT /temporary-zones/{id}": RouteCase(APPROVER, {"json": TEMPORARY_ZONE}),
    "POST /temporary-zones/{id}/end": RouteCase(APPROVER),
}
ALL_ROUTE_CASES = ROUTE_CASES | PLAN_ROUTE_CASES | FLIGHT_LOG_ROUTE_CASES | FLIGHT_ROUTE_CASES
