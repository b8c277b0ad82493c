import pytest
from httpx import ASGITransport, AsyncClient

from clearway.middleware.request_limits import TokenBuckets


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"requests_per_address": 1, "requests_per_session": 1})


@pytest.fixture(autouse=True)
def freeze_time(monkeypatch):
    monkeypatch.setattr("clearway.middleware.request_limits.monotonic", lambda: 0)


async def fetch_status(app, host):
    client = AsyncClient(transport=ASGITransport(app, client=(host, 1)))
    return (await client.get("http://testserver/country")).status_code


@pytest.mark.parametrize(
    ("times_s", "expected_waits_s"),
    [
        ([0, 0, 0], [0, 0, 30]),
        ([0, 0, 15, 30], [0, 0, 15, 0]),
        ([0, 3600, 3600, 3600], [0, 0, 0, 30]),
    ],
)
def test_bucket_refills_at_a_constant_rate_up_to_its_capacity(times_s, expected_waits_s):
    buckets = TokenBuckets(capacity=2)

    assert [buckets.take_token("key", now_s) for now_s in times_s] == expected_waits_s


def test_least_recently_used_key_is_evicted():
    buckets = TokenBuckets(capacity=1, max_key_count=2)

    assert [buckets.take_token(key, 0) for key in "abacab"] == [0, 0, 60, 0, 60, 0]


async def test_request_past_the_limit_is_refused_with_retry_after(client):
    await client.get("/country")

    response = await client.get("/zones")

    assert (response.status_code, response.json()["code"]) == (429, "rateLimited")
    assert response.headers["Retry-After"] == "60"


@pytest.mark.parametrize(
    ("first_host", "second_host", "expected_status"),
    [("192.0.2.1", "192.0.2.2", 200), ("2001:db8::1", "2001:db8::2", 429)],
)
async def test_limit_applies_per_subscriber(app, first_host, second_host, expected_status):
    await fetch_status(app, first_host)

    assert await fetch_status(app, second_host) == expected_status


async def test_guests_do_not_exhaust_the_limit_of_a_session_at_their_address(client, users):
    pilot = await users.create_user()
    await client.get("/country")

    assert (await pilot.get("/landing-orders")).status_code == 200


async def test_guests_do_not_exhaust_the_sign_in_limit(client):
    await client.get("/country")

    response = await client.post("/auth/code", json={"email": "pilot@example.org"})

    assert response.status_code == 204


async def test_each_session_has_its_own_limit(users):
    first, second = await users.create_user(), await users.create_user()

    responses = [await user.get("/account") for user in (first, first, second)]

    assert [response.status_code for response in responses] == [200, 429, 200]


@pytest.mark.parametrize("authorization", [b"Bearer a.b.c", b"Bearer \xff", b"Bearer"])
async def test_invalid_token_counts_against_the_address(client, authorization):
    await client.get("/country")

    response = await client.get("/country", headers={b"Authorization": authorization})

    assert response.status_code == 429


async def test_second_authorization_header_does_not_bypass_the_session_limit(client, users):
    user = await users.create_user()
    authorization = (await user.get("/account")).request.headers["Authorization"]

    response = await client.get(
        "/account", headers=[("Authorization", authorization), ("Authorization", "Bearer other")]
    )

    assert response.status_code == 429


async def test_health_route_is_not_limited(client):
    await client.get("/health/live")

    assert (await client.get("/health/live")).status_code == 200
