from uuid import uuid4

from clearway.live.hub import LiveHub
from clearway.live.schemas import CloseCode, PingEvent, ReadyEvent


async def test_full_queue_closes_its_socket_without_blocking_others(monkeypatch):
    monkeypatch.setattr("clearway.live.hub.MAX_QUEUED_EVENT_COUNT", 1)
    hub = LiveHub()

    with hub.open_subscription(uuid4()) as stalled, hub.open_subscription(uuid4()) as responsive:
        stalled.add_event(ReadyEvent())
        hub.send_to_everyone(PingEvent())

    assert await stalled.wait_for_close() == CloseCode.TRY_AGAIN_LATER
    assert responsive.events.get_nowait() == PingEvent()


def test_ended_session_receives_no_further_event():
    hub, session_id, user_id = LiveHub(), uuid4(), uuid4()

    with hub.open_subscription(session_id) as ended, hub.subscribe_to_user(user_id, ended):
        hub.close_session_sockets(session_id, CloseCode.UNAUTHENTICATED)
        hub.send_to_user(user_id, PingEvent())

    assert ended.events.empty()


def test_socket_limit_applies_per_session(monkeypatch):
    monkeypatch.setattr("clearway.live.hub.MAX_SESSION_SOCKET_COUNT", 1)
    hub = LiveHub()

    with hub.open_subscription(uuid4()) as oldest, hub.open_subscription(uuid4()):
        hub.send_to_everyone(PingEvent())

    assert oldest.events.get_nowait() == PingEvent()
