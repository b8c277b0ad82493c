"""Sends every route of the OpenAPI document a seeded sample of malformed requests."""

import os
from dataclasses import replace
from random import Random

import pytest

from tests.malformed_requests.mutations import OPERATIONS, sample_mutations

SEED = os.environ.get("FUZZ_SEED", "1")
SAMPLE_SIZE = int(os.environ.get("FUZZ_SAMPLE_SIZE", "4"))
COMMON_READ_ROUTES = ["GET /account", "GET /notifications", "GET /zones"]


@pytest.fixture(autouse=True)
def reset_records(restore_records):
    restore_records()


def list_read_routes(write_route):
    tags = OPERATIONS[write_route]["tags"]
    return COMMON_READ_ROUTES + [
        route
        for route, operation in OPERATIONS.items()
        if route.startswith("GET") and operation["tags"] == tags
    ]


async def verify_request(request, valid_requests, restore_records):
    """Raise if `request` causes a server error, or stores something that cannot be read."""
    caller, _ = valid_requests[request.route]
    method, path = request.route.split()
    response = await request.send(caller)
    assert response.status_code < 500, response.text
    assert response.status_code != 429, "a rate limit hides the route's own validation"
    if method == "GET" or response.status_code == 422:
        return
    if response.is_success and method != "DELETE":
        for read_route in list_read_routes(request.route):
            reader, read_request = valid_requests[read_route]
            if read_route == f"GET {path}":
                read_request = replace(read_request, id=request.id)
            (await read_request.send(reader)).raise_for_status()
    restore_records()


async def collect_failures(route, valid_requests, restore_records):
    _, valid_request = valid_requests[route]
    failures = []
    for description, request in sample_mutations(valid_request, Random(SEED + route), SAMPLE_SIZE):
        try:
            await verify_request(request, valid_requests, restore_records)
        except Exception as error:
            failures.append(f"{description}: {error!a:.300}")
            restore_records()
    return failures


@pytest.mark.parametrize("route", OPERATIONS)
async def test_unchanged_request_succeeds(route, valid_requests):
    caller, request = valid_requests[route]

    response = await request.send(caller)

    assert response.is_success, response.text


@pytest.mark.parametrize("route", OPERATIONS)
async def test_malformed_request_is_refused_or_readable(route, valid_requests, restore_records):
    failures = await collect_failures(route, valid_requests, restore_records)

    assert not failures, "\n".join(failures)
