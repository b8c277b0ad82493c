import pytest

from dev.deployment.deployment import create_deployment
from dev.deployment.server_process import run_server


async def fetch_status(client, forwarded_for):
    response = await client.post("/auth/verify", headers={"X-Forwarded-For": forwarded_for})
    return response.status_code


@pytest.mark.parametrize(
    ("trusted_proxy", "expected_statuses"),
    [("127.0.0.1", [422, 422, 429]), ("127.0.0.2", [422, 429, 429])],
)
async def test_only_a_trusted_proxy_selects_the_limited_address(trusted_proxy, expected_statuses):
    variables = {"CLEARWAY_REQUESTS_PER_ADDRESS": "1", "FORWARDED_ALLOW_IPS": trusted_proxy}
    headers = ["192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.1"]

    async with (
        create_deployment(**variables) as deployment,
        run_server(deployment) as server,
        server.create_client() as client,
    ):
        statuses = [await fetch_status(client, header) for header in headers]

    assert statuses == expected_statuses
