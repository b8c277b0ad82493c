import pytest

from clearway.context import get_app_context
from dev.server.logins import seed_logins


async def run_seed(app):
    await seed_logins(get_app_context(app))


async def sign_in(client, email):
    response = await client.post(f"/dev/logins/{email}/session")
    client.headers["Authorization"] = f"Bearer {response.json()['token']}"
    return response.json()["account"]


async def create_account(client, kind):
    return (await client.post("/dev/users", json={"kind": kind})).json()["account"]


@pytest.mark.usefixtures("lifespan")
async def test_startup_creates_a_login_for_each_role(client):
    logins = (await client.get("/dev/logins")).json()

    roles = [(await sign_in(client, login["email"]))["user"]["role"] for login in logins]

    assert roles == ["operator", "orgAdmin", "orgPilot", "approver"]


async def test_session_is_refused_for_an_email_that_is_not_a_test_login(client):
    response = await client.post("/dev/logins/other@example.org/session")

    assert response.status_code == 404


async def test_organization_has_a_document_in_each_status(app, client):
    await run_seed(app)
    await sign_in(client, "admin@example.org")

    documents = (await client.get("/documents")).json()["items"]

    assert {document["status"] for document in documents} == {"valid", "expiringSoon", "expired"}


async def test_second_seed_adds_no_registration(app, client):
    await run_seed(app)
    await sign_in(client, "approver@example.org")

    await run_seed(app)

    response = await client.get("/operators", params={"status": "submitted"})
    assert len(response.json()["items"]) == 2


async def test_seed_recreates_a_deleted_organization(app, client):
    await run_seed(app)
    await sign_in(client, "admin@example.org")
    (await client.delete("/account")).raise_for_status()

    await run_seed(app)

    account = await sign_in(client, "admin@example.org")
    assert account["counts"] == {"activeDrones": 3, "activePilots": 3, "invitedPilots": 1}


@pytest.mark.parametrize(
    ("kind", "expected_role", "expected_status"),
    [
        ("draftOperator", "operator", "draft"),
        ("submittedOperator", "orgAdmin", "submitted"),
        ("operator", "operator", "active"),
        ("orgAdmin", "orgAdmin", "active"),
        ("orgPilot", "orgPilot", "active"),
    ],
)
async def test_created_member_matches_its_kind(client, kind, expected_role, expected_status):
    account = await create_account(client, kind)

    assert account["user"]["role"] == expected_role
    assert account["operator"]["status"] == expected_status


@pytest.mark.parametrize(("kind", "expected_role"), [("new", "operator"), ("approver", "approver")])
async def test_created_user_without_operator_matches_its_kind(client, kind, expected_role):
    account = await create_account(client, kind)

    assert account["user"]["role"] == expected_role
    assert account["operator"] is None


async def test_created_users_share_no_operator(client):
    first_account = await create_account(client, "orgPilot")
    second_account = await create_account(client, "orgPilot")

    assert first_account["operator"]["id"] != second_account["operator"]["id"]
