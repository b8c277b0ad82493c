import asyncio
import json
from uuid import uuid4

import pytest
from httpx import AsyncClient
from sqlalchemy import text

from clearway.auth.sessions import SESSION_LIFETIME
from clearway.auth.users import revoke_approver
from clearway.live.events import LiveResource, publish_change
from tests.support.accounts import create_id, read_body
from tests.support.factories import create_circle
from tests.support.notifications import (
    commit_change,
    get_user_id,
    notify_user,
)
from tests.support.plan_requests import (
    APPROVAL_RECORD,
    create_active_owner,
    decide_plan,
    submit_plan,
)
from tests.support.threads import create_thread

TIMEOUT_S = 20
ZONES_EVENT = {"type": "changed", "resource": "zones", "id": None}


@pytest.fixture
async def user(users):
    return await users.create_user()


@pytest.fixture
async def websocket(connect_user, user):
    return await connect_user(user)


async def receive_event(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), TIMEOUT_S))


async def receive_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), TIMEOUT_S)
    return websocket.close_code


async def assert_no_pending_event(database, websocket):
    """Events arrive in commit order, so a pending one would precede this broadcast."""
    await commit_change(database, LiveResource.ZONES, to_everyone=True)
    assert await receive_event(websocket) == ZONES_EVENT


async def test_event_raised_on_one_worker_reaches_socket_on_another(
    users, ingest_records, connect_user, other_worker_address
):
    thread = await create_thread(users, ingest_records)
    websocket = await connect_user(thread.owner)

    async with AsyncClient(headers=thread.approver.headers, trust_env=False) as client:
        message = {"id": create_id(), "body": "Call the tower"}
        read_body(await client.post(f"http://{other_worker_address}{thread.path}", json=message))

    notification = (await receive_event(websocket))["notification"]
    assert notification["targetId"] == thread.plan["id"]
    assert "Call the tower" in notification["body"]


async def test_plan_decision_reaches_owner(users, ingest_records, connect_user):
    await ingest_records(APPROVAL_RECORD)
    approver = await users.create_user(is_approver=True)
    owner = await create_active_owner(users, approver)
    plan = read_body(await submit_plan(owner, area=create_circle()))
    websocket = await connect_user(owner)

    read_body(await decide_plan(approver, plan, conditions="Stay below 40 m"))

    assert "Stay below 40 m" in (await receive_event(websocket))["notification"]["body"]
    expected_event = {"type": "changed", "resource": "plans", "id": plan["id"]}
    assert await receive_event(websocket) == expected_event


async def test_owner_deletion_changes_account_of_pilot(users, connect_user):
    admin = await users.create_org_admin()
    websocket = await connect_user(await users.create_org_pilot(admin))

    await admin.delete("/account")

    assert (await receive_event(websocket))["type"] == "notification"
    assert (await receive_event(websocket))["resource"] == "account"


async def test_notification_reaches_no_other_user(database, users, websocket):
    await notify_user(database, await users.create_user())

    await assert_no_pending_event(database, websocket)


async def test_rolled_back_change_is_not_sent(database, websocket):
    async with database.create_session() as session:
        await publish_change(session, LiveResource.PLANS, to_everyone=True)

    await assert_no_pending_event(database, websocket)


async def test_approver_receives_queue_change(database, users, connect_user):
    websocket = await connect_user(await users.create_user(is_approver=True))

    await commit_change(database, LiveResource.QUEUE, to_approvers=True)

    assert (await receive_event(websocket))["resource"] == "queue"


async def test_revoked_approver_receives_no_queue_change(database, users, connect_user):
    approver = await users.create_user(is_approver=True)
    websocket = await connect_user(approver)
    async with database.create_session() as session:
        await revoke_approver(session, email=approver.email)
        await session.commit()

    await commit_change(database, LiveResource.QUEUE, to_approvers=True)

    await assert_no_pending_event(database, websocket)


async def test_recipient_list_can_exceed_payload_limit(database, user, websocket):
    user_ids = [*(uuid4() for _ in range(1000)), await get_user_id(user)]

    await commit_change(database, LiveResource.PLANS, user_ids=user_ids)

    assert (await receive_event(websocket))["resource"] == "plans"


async def test_notification_text_can_exceed_payload_limit(database, user, websocket):
    await notify_user(database, user, body="🚁" * 2000)

    assert "🚁" * 2000 in (await receive_event(websocket))["notification"]["body"]


@pytest.mark.parametrize("path", ["/auth/session", "/account"])
async def test_ending_session_closes_socket(user, websocket, path):
    await user.delete(path)

    assert await receive_close_code(websocket) == 4401


async def test_session_expiry_closes_socket(database, clock, websocket):
    clock.advance_time(SESSION_LIFETIME)

    await commit_change(database, LiveResource.ZONES, to_everyone=True)

    assert await receive_close_code(websocket) == 4401


async def test_ended_session_cannot_connect(user, open_socket):
    await user.delete("/auth/session")
    websocket = await open_socket()

    await websocket.send(json.dumps({"token": user.token}))

    assert await receive_close_code(websocket) == 4401


@pytest.mark.parametrize(
    ("message", "expected_code"),
    [
        ('{"token": "invalid"}', 4401),
        ("{}", 4401),
        (b"\xff", 4401),
        pytest.param("x" * 4097, 1009, id="too_large"),
    ],
)
async def test_invalid_first_message_closes_socket(open_socket, message, expected_code):
    websocket = await open_socket()

    await websocket.send(message)

    assert await receive_close_code(websocket) == expected_code


async def test_socket_without_first_message_is_closed(open_socket, monkeypatch):
    monkeypatch.setattr("clearway.live.router.AUTHENTICATION_TIMEOUT_S", 0)

    assert await receive_close_code(await open_socket()) == 4408


async def test_idle_socket_receives_ping(user, connect_user, monkeypatch):
    monkeypatch.setattr("clearway.live.router.PING_INTERVAL_S", 0.1)

    assert await receive_event(await connect_user(user)) == {"type": "ping"}


async def test_sockets_can_outnumber_pool_connections(user, connect_user, monkeypatch):
    monkeypatch.setattr("clearway.live.hub.MAX_SESSION_SOCKET_COUNT", 30)

    websockets = await asyncio.gather(*map(connect_user, [user] * 30))

    assert len(websockets) == 30


async def test_socket_that_waits_too_long_for_admission_is_closed(
    database, user, open_socket, monkeypatch
):
    monkeypatch.setattr("clearway.live.router.ADMISSION_TIMEOUT_S", 0.1)
    blocked_websocket, waiting_websocket = await open_socket(), await open_socket()

    async with database.create_session() as session:
        await session.exec(text("LOCK TABLE user_session"))
        await blocked_websocket.send(json.dumps({"token": user.token}))
        # The pong shows that the worker has read the token.
        await (await blocked_websocket.ping())
        await waiting_websocket.send(json.dumps({"token": user.token}))

        assert await receive_close_code(waiting_websocket) == 1013


async def terminate_listener(database):
    async with database.create_session() as session:
        await session.exec(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND query = 'LISTEN broadcasts'"
            )
        )


async def test_listener_failure_closes_socket(database, websocket):
    await terminate_listener(database)

    assert await receive_close_code(websocket) == 1013


async def test_listener_reconnects(database, user, websocket, connect_user):
    await terminate_listener(database)
    await receive_close_code(websocket)
    new_websocket = await connect_user(user)

    await commit_change(database, LiveResource.ZONES, to_everyone=True)

    assert await receive_event(new_websocket) == ZONES_EVENT
