"""The open sockets of one worker."""

import asyncio
from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager
from uuid import UUID

from fastapi import FastAPI

from clearway.live.schemas import CloseCode, ServerEvent

MAX_QUEUED_EVENT_COUNT = 256
MAX_SESSION_SOCKET_COUNT = 4


class Subscription:
    """One socket's queue. Adding to it never waits, so a slow socket delays no other."""

    def __init__(self) -> None:
        self.events: asyncio.Queue[ServerEvent] = asyncio.Queue(MAX_QUEUED_EVENT_COUNT)
        self._close_code = CloseCode.TRY_AGAIN_LATER
        self._closed = asyncio.Event()

    def add_event(self, event: ServerEvent) -> None:
        if self._closed.is_set():
            return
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


SubscriptionIndex = dict[UUID, list[Subscription]]


class LiveHub:
    def __init__(self) -> None:
        self.listening = asyncio.Event()
        self.admission_lock = asyncio.Lock()
        self._subscriptions_by_session_id: SubscriptionIndex = {}
        self._subscriptions_by_user_id: SubscriptionIndex = {}

    @contextmanager
    def open_subscription(self, session_id: UUID) -> Iterator[Subscription]:
        """Past MAX_SESSION_SOCKET_COUNT, close the session's oldest sockets.

        A phone that changes networks leaves half-open sockets, and reads only its newest.
        """
        index = self._subscriptions_by_session_id
        with _register_subscription(index, session_id, Subscription()) as subscription:
            for old_subscription in index[session_id][:-MAX_SESSION_SOCKET_COUNT]:
                old_subscription.request_close(CloseCode.REPLACED)
            yield subscription

    def subscribe_to_user(
        self, user_id: UUID, subscription: Subscription
    ) -> AbstractContextManager[Subscription]:
        return _register_subscription(self._subscriptions_by_user_id, user_id, subscription)

    def has_user(self, user_id: UUID) -> bool:
        return user_id in self._subscriptions_by_user_id

    def send_to_user(self, user_id: UUID, event: ServerEvent) -> None:
        for subscription in self._subscriptions_by_user_id.get(user_id, ()):
            subscription.add_event(event)

    def send_to_everyone(self, event: ServerEvent) -> None:
        for subscriptions in self._subscriptions_by_session_id.values():
            for subscription in subscriptions:
                subscription.add_event(event)

    def close_session_sockets(self, session_id: UUID, code: CloseCode) -> None:
        for subscription in self._subscriptions_by_session_id.get(session_id, ()):
            subscription.request_close(code)

    def close_all_sockets(self, code: CloseCode) -> None:
        for session_id in self._subscriptions_by_session_id:
            self.close_session_sockets(session_id, code)


def get_live_hub(app: FastAPI) -> LiveHub:
    hub: LiveHub = app.state.live_hub
    return hub


@contextmanager
def _register_subscription(
    index: SubscriptionIndex, key: UUID, subscription: Subscription
) -> Iterator[Subscription]:
    index.setdefault(key, []).append(subscription)
    try:
        yield subscription
    finally:
        index[key].remove(subscription)
        if not index[key]:
            del index[key]
