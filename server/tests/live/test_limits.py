import asyncio

import pytest
from websockets.exceptions import InvalidStatus

from clearway.live.router import MAX_DISCARDED_MESSAGE_COUNT


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"requests_per_address": 1})


async def test_connection_past_the_limit_is_refused_with_retry_after(open_socket):
    await open_socket()

    with pytest.raises(InvalidStatus) as exception_info:
        await open_socket()

    assert exception_info.value.response.status_code == 429
    assert "Retry-After" in exception_info.value.response.headers


async def test_message_flood_closes_the_socket(users, connect_user):
    websocket = await connect_user(await users.create_user())

    await asyncio.gather(*map(websocket.send, ["{}"] * (MAX_DISCARDED_MESSAGE_COUNT + 1)))
    await websocket.wait_closed()

    assert websocket.close_code == 1008
