"""The number of SQL statements behind a page does not grow with its size."""

from dataclasses import dataclass
from unittest.mock import Mock

import pytest
from sqlalchemy import Engine, event

from clearway.app import create_openapi_document
from tests.support.accounts import UserClient, UserFactory, create_id, read_body
from tests.support.clearance_requests import (
    decide_clearance,
    order_landing,
    request_clearance,
    save_temporary_zone,
)
from tests.support.factories import create_circle, create_window
from tests.support.flight_log_requests import create_log
from tests.support.plan_requests import APPROVAL_RECORD, create_active_owner, submit_plan
from tests.support.site_requests import save_site

ITEM_COUNT = 3
THREAD_PLAN_ID = "00000000-0000-4000-8000-000000000001"


@dataclass(frozen=True)
class Clients:
    users: UserFactory
    owner: UserClient
    approver: UserClient


async def send_plan_message(clients, plan_id=None):
    plan = read_body(await submit_plan(clients.owner, plan_id, area=create_circle()))
    body = {"id": create_id(), "body": "Sample message"}
    read_body(await clients.owner.post(f"/plans/{plan['id']}/messages", json=body))


async def create_clearance_request(clients):
    plan = read_body(await submit_plan(clients.owner, category="specific", **create_window()))
    return read_body(await request_clearance(clients.owner, plan))


async def create_landing_order(clients):
    plan = await create_clearance_request(clients)
    read_body(await decide_clearance(clients.approver, plan))
    read_body(await order_landing(clients.approver, plan))


# The reader of each list, and a function that adds one item to it.
LIST_CASES = {
    "/documents": ("owner", lambda clients: clients.owner.create_document()),
    "/drones": ("owner", lambda clients: clients.owner.create_drone()),
    "/flight-logs": ("owner", lambda clients: create_log(clients.owner)),
    "/landing-orders": ("owner", create_landing_order),
    "/live/flights": ("approver", create_landing_order),
    "/notifications": ("approver", send_plan_message),
    "/operators": ("approver", lambda clients: clients.users.create_submitted_owner()),
    "/pilots": ("owner", lambda clients: clients.users.create_org_pilot(clients.owner)),
    "/plans": ("owner", send_plan_message),
    "/plans/{id}/messages": ("owner", lambda clients: send_plan_message(clients, THREAD_PLAN_ID)),
    "/queue/clearances": ("approver", create_clearance_request),
    "/queue/plans": ("approver", send_plan_message),
    "/sites": ("owner", lambda clients: save_site(clients.owner)),
    "/temporary-zones": ("approver", lambda clients: save_temporary_zone(clients.approver)),
}


@pytest.fixture
async def list_reader(path, users, ingest_records):
    """The client for which the list at `path` has at least ITEM_COUNT items."""
    await ingest_records(APPROVAL_RECORD)
    approver = await users.create_user(is_approver=True)
    clients = Clients(users, await create_active_owner(users, approver), approver)
    role, create_item = LIST_CASES[path]
    for _ in range(ITEM_COUNT):
        await create_item(clients)
    return getattr(clients, role)


async def count_queries(client, path, page_size):
    query = {"limit": page_size} | ({"tab": "pending"} if path == "/plans" else {})
    listener = Mock()
    event.listen(Engine, "before_cursor_execute", listener)
    response = await client.get(path.format(id=THREAD_PLAN_ID), params=query)
    event.remove(Engine, "before_cursor_execute", listener)
    assert len(read_body(response)["items"]) == page_size
    return listener.call_count


def test_every_paged_list_has_a_case():
    paged_paths = {
        path
        for path, operations in create_openapi_document()["paths"].items()
        for parameter in operations.get("get", {}).get("parameters", [])
        if parameter["name"] == "cursor"
    }

    assert paged_paths == set(LIST_CASES)


@pytest.mark.parametrize("path", LIST_CASES)
async def test_query_count_does_not_grow_with_page_size(list_reader, path):
    single_item_query_count = await count_queries(list_reader, path, page_size=1)

    assert 0 < await count_queries(list_reader, path, ITEM_COUNT) <= single_item_query_count
