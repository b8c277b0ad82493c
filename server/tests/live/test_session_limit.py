import json

import pytest

from clearway.live.events import LiveResource
from clearway.live.hub import MAX_SESSION_SOCKET_COUNT
from tests.support.notifications import commit_change


@pytest.fixture
async def websockets(users, connect_user):
    """One socket more than a session may have, oldest first."""
    user = await users.create_user()
    return [await connect_user(user) for _ in range(MAX_SESSION_SOCKET_COUNT + 1)]


async def test_socket_past_the_limit_closes_the_oldest(websockets):
    await websockets[0].wait_closed()

    assert websockets[0].close_code == 4409


@pytest.mark.parametrize("index", [1, MAX_SESSION_SOCKET_COUNT])
async def test_newer_socket_still_receives_events(database, websockets, index):
    await commit_change(database, LiveResource.ZONES, to_everyone=True)

    assert json.loads(await websockets[index].recv())["resource"] == "zones"
