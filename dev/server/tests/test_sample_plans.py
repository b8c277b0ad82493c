from collections import Counter
from datetime import timedelta

import pytest

from clearway.context import get_app_context
from dev.server.logins import seed_logins


@pytest.fixture
def run_seed(app, client):
    async def ingest_and_seed():
        await client.post("/dev/ingest")
        await seed_logins(get_app_context(app))

    return ingest_and_seed


async def sign_in(client, path, body=None):
    response = await client.post(path, json=body)
    client.headers["Authorization"] = f"Bearer {response.json()['token']}"


async def count_statuses(client, tab):
    response = await client.get("/plans", params={"tab": tab})
    return Counter(plan["status"] for plan in response.json()["items"])


async def count_future_plans(client, clock):
    counts = {}
    for tab in ("upcoming", "pending", "past"):
        response = await client.get("/plans", params={"tab": tab, "from": clock.now().isoformat()})
        counts[tab] = len(response.json()["items"])
    return counts


@pytest.fixture
async def admin_session(client, run_seed):
    await run_seed()
    await sign_in(client, "/dev/logins/admin@example.org/session")


@pytest.mark.usefixtures("admin_session")
async def test_organization_has_plans_in_each_tab(client):
    assert await count_statuses(client, "upcoming") == {"approved": 5, "active": 1}
    assert await count_statuses(client, "pending") == {"submitted": 2, "draft": 1}
    assert await count_statuses(client, "past") == {"completed": 1, "rejected": 1, "cancelled": 1}


# The local times are 12:00, 14:30 and 23:54.
@pytest.mark.parametrize("offset_h", [0, 2.5, 11.9])
async def test_queue_has_the_same_plans_at_any_time_of_day(client, clock, run_seed, offset_h):
    clock.offset = timedelta(hours=offset_h)
    await run_seed()
    await sign_in(client, "/dev/logins/approver@example.org/session")

    plans = (await client.get("/queue/plans")).json()["items"]

    assert [(plan["zones"][0]["name"], plan["overlapCount"]) for plan in plans] == [
        ("Findel approach, runway 24", 0),
        ("City hospital heliport", 1),
        ("European quarter, Kirchberg", 0),
    ]


@pytest.mark.usefixtures("admin_session")
@pytest.mark.parametrize("elapsed_days", [0, 4])
async def test_later_seed_replaces_only_the_ended_plans(client, clock, run_seed, elapsed_days):
    clock.offset = timedelta(days=elapsed_days)

    await run_seed()

    assert await count_future_plans(client, clock) == {"upcoming": 6, "pending": 3, "past": 0}


@pytest.mark.usefixtures("admin_session")
async def test_seed_stores_only_the_draft_after_the_insurance_expires(client, clock, run_seed):
    clock.offset = timedelta(days=20)

    await run_seed()

    assert await count_future_plans(client, clock) == {"upcoming": 0, "pending": 1, "past": 0}


@pytest.mark.parametrize(
    ("options", "expected_counts"), [({}, {}), ({"withPlans": True}, {"approved": 5})]
)
async def test_created_user_has_plans_only_on_request(client, options, expected_counts):
    await client.post("/dev/ingest")

    await sign_in(client, "/dev/users", {"kind": "orgAdmin"} | options)

    assert await count_statuses(client, "upcoming") == expected_counts
