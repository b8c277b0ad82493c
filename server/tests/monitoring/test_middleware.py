import re
from unittest.mock import ANY

import pytest
from httpx import ASGITransport, AsyncClient
from structlog.testing import capture_logs

REQUEST_ID = "proxy-request-1"


async def test_well_formed_request_id_is_kept(client):
    response = await client.get("/country", headers={"X-Request-ID": REQUEST_ID})

    assert response.headers["X-Request-ID"] == REQUEST_ID


@pytest.mark.parametrize("request_id", [b"", b"a" * 65, b"pilot@example.org", b"caf\xe9-request"])
async def test_malformed_request_id_is_replaced(client, request_id):
    response = await client.get("/country", headers={b"X-Request-ID": request_id})

    assert re.fullmatch("[0-9a-f]{32}", response.headers["X-Request-ID"])


async def test_internal_error_returns_the_request_id(app):
    app.add_api_route("/defect", lambda: 1 / 0)
    client = AsyncClient(transport=ASGITransport(app, raise_app_exceptions=False))

    response = await client.get("http://testserver/defect", headers={"X-Request-ID": REQUEST_ID})

    assert (response.status_code, response.headers["X-Request-ID"]) == (500, REQUEST_ID)


@pytest.mark.parametrize(
    ("method", "path", "expected"),
    [
        ("GET", "/drones/1?lat=49.6", {"method": "GET", "route": "/drones/{id}", "status": 401}),
        ("PURGE", "/pilot@example.org", {"method": "OTHER", "route": "unmatched", "status": 404}),
    ],
)
async def test_request_is_logged_once_with_its_route_template(client, method, path, expected):
    with capture_logs() as events:
        await client.request(method, path)

    assert events == [
        {"event": "request_finished", "log_level": "info", "duration_ms": ANY, **expected}
    ]
