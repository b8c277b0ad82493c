import json

from tests.malformed_requests.values import JSON_FRAGMENTS, TEXTS
from tests.support.notifications import notify_user

FRAGMENTS = [*JSON_FRAGMENTS, *(json.dumps(text).encode() for text in TEXTS)]
MESSAGES = ["", b"", *FRAGMENTS, *(b'{"token": %b}' % fragment for fragment in FRAGMENTS)]


async def fetch_close_code(websocket, message):
    await websocket.send(message)
    await websocket.wait_closed()
    return websocket.close_code


async def test_malformed_first_message_closes_with_a_documented_code(open_socket):
    codes = {await fetch_close_code(await open_socket(), message) for message in MESSAGES}

    assert codes == {1009, 4401}


async def test_malformed_later_message_is_ignored(connect_user, users, database):
    user = await users.create_user()
    websocket = await connect_user(user)

    await websocket.send(b"\xff\x00")
    await notify_user(database, user)

    assert json.loads(await websocket.recv())["type"] == "notification"
