import json

import pytest
from httpx import ASGITransport, AsyncClient

from clearway.app import MAX_BODY_SIZE_BYTES
from clearway.errors import HTTP_STATUS_BY_ERROR_CODE, ErrorCode
from clearway.middleware.error_handlers import MAX_FIELD_ERROR_COUNT
from tests.support.factories import create_check_body
from tests.support.postgres import create_database_name, get_database_url
from tests.support.responses import list_field_errors
from tests.support.settings import create_settings

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture
def settings(tmp_path):
    """Settings whose database does not exist."""
    return create_settings(get_database_url(create_database_name()), tmp_path)


def test_every_error_code_has_http_status():
    assert set(HTTP_STATUS_BY_ERROR_CODE) == set(ErrorCode)


async def test_unknown_path_returns_not_found(client):
    response = await client.get("/unknown")

    assert response.status_code == 404
    assert response.json() == {"code": "notFound", "detail": "no route matches path='/unknown'"}


async def test_unsupported_method_returns_allowed_methods(client):
    response = await client.get("/checks")

    assert response.status_code == 405
    assert response.json()["code"] == "methodNotAllowed"
    assert response.headers["Allow"] == "POST"


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b'{"area": ', "jsonInvalid", id="truncated"),
        pytest.param(b'{"area": "\xff"}', "jsonInvalid", id="invalid UTF-8"),
        pytest.param(b"[" * 50_000, "jsonInvalid", id="deep nesting"),
        pytest.param(b"9" * 5_000, "jsonInvalid", id="oversized integer"),
        pytest.param(b"[]", "modelAttributesType", id="array"),
        pytest.param(b"", "missing", id="empty"),
    ],
)
async def test_malformed_body_returns_field_error_for_body(client, content, expected_code):
    response = await client.post("/checks", content=content, headers=JSON_HEADERS)

    assert response.status_code == 422
    assert list_field_errors(response) == [("body", expected_code)]


@pytest.mark.parametrize(
    "overrides", [{"area": {"type": "\ud800"}}, {"start": "\ud800"}, {"category": "\ud800"}]
)
async def test_unpaired_surrogate_fails_validation(client, overrides):
    content = json.dumps(create_check_body(**overrides))

    response = await client.post("/checks", content=content, headers=JSON_HEADERS)

    assert response.status_code == 422


async def test_field_error_count_is_limited(client):
    area = {"type": "Polygon", "coordinates": [["invalid"] * 100]}

    response = await client.post("/checks", json=create_check_body(area=area))

    assert len(list_field_errors(response)) == MAX_FIELD_ERROR_COUNT


async def test_oversized_body_is_refused(client):
    content = b" " * (MAX_BODY_SIZE_BYTES + 1)

    response = await client.post("/checks", content=content, headers=JSON_HEADERS)

    assert response.status_code == 413
    assert response.json()["code"] == "bodyTooLarge"


async def test_streamed_body_is_not_read_past_size_limit(client):
    async def generate_chunks():
        yield b" " * MAX_BODY_SIZE_BYTES
        yield b" "
        yield b"unread"

    chunks = generate_chunks()

    response = await client.post("/checks", content=chunks, headers=JSON_HEADERS)

    assert response.status_code == 413
    assert await anext(chunks) == b"unread"


async def test_unreachable_database_returns_database_unavailable(client):
    response = await client.post("/checks", json=create_check_body())

    assert response.status_code == 503
    assert response.json()["code"] == "databaseUnavailable"


async def test_unhandled_exception_returns_internal_error_without_its_message(app):
    @app.get("/failure")
    async def raise_exception():
        raise RuntimeError("confidential")

    transport = ASGITransport(app, raise_app_exceptions=False)
    async with AsyncClient(transport=transport, base_url="http://testserver") as client:
        response = await client.get("/failure")

    assert response.status_code == 500
    assert response.json() == {"code": "internalError", "detail": "unhandled server exception"}
