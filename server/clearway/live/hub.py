"""The open sockets of one worker."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from clearway.live.schemas import CloseCode, ServerEvent

MAX_QUEUED_EVENT_COUNT = 256


class Subscription:
    """One socket's queue. Adding to it never waits, so a slow socket delays no other."""

    def __init__(self) -> None:
        self.events: asyncio.Queue[ServerEvent] = asyncio.Queue(MAX_QUEUED_EVENT_COUNT)
        self._close_code = CloseCode.TRY_AGAIN_LATER
        self._closed = asyncio.Event()

    def add_event(self, event: ServerEvent) -> None:
        try:
            self.events.put_nowait(event)
        except asyncio.QueueFull:
            self.request_close(CloseCode.TRY_AGAIN_LATER)

    def request_close(self, code: CloseCode) -> None:
        self._close_code = code
        self._closed.set()

    async def wait_for_close(self) -> CloseCode:
        await self._closed.wait()
        return self._close_code


class LiveHub:
    def __init__(self) -> None:
        self.listening = asyncio.Event()
        self._subscriptions: dict[UUID, set[Subscription]] = {}

    @contextmanager
    def open_subscription(self, session_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        session_subscriptions = self._subscriptions.setdefault(session_id, set())
        session_subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            session_subscriptions.remove(subscription)
            if not session_subscriptions:
                del self._subscriptions[session_id]

    def has_subscriptions(self) -> bool:
        return bool(self._subscriptions)

    def send_to_session(self, session_id: UUID, event: ServerEvent) -> None:
        for subscription in self._subscriptions.get(session_id, ()):
            subscription.add_event(event)

    def send_to_everyone(self, event: ServerEvent) -> None:
        for session_id in self._subscriptions:
            self.send_to_session(session_id, event)

    def close_session_sockets(self, session_id: UUID, code: CloseCode) -> None:
        for subscription in self._subscriptions.get(session_id, ()):
            subscription.request_close(code)

    def close_all_sockets(self, code: CloseCode) -> None:
        for session_id in self._subscriptions:
            self.close_session_sockets(session_id, code)
