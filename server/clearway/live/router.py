import asyncio
from datetime import datetime
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from clearway.auth.models import UserSessionRow
from clearway.auth.sessions import UnauthenticatedError, decode_session_id, get_user_session
from clearway.context import AppContext, ContextDependency
from clearway.gateways.clock import Clock
from clearway.live.hub import LiveHub, Subscription, get_live_hub
from clearway.live.schemas import (
    AuthenticationMessage,
    CloseCode,
    PingEvent,
    ReadyEvent,
    ServerEvent,
)

AUTHENTICATION_TIMEOUT_S = 10
LISTENER_TIMEOUT_S = 5
# The app abandons a socket that is not ready by then.
ADMISSION_TIMEOUT_S = 10
CLOSE_TIMEOUT_S = 5
PING_INTERVAL_S = 25
MAX_SOCKET_MESSAGE_SIZE_BYTES = 4096
MAX_DISCARDED_MESSAGE_COUNT = 20

router = APIRouter()


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: ContextDependency) -> None:
    """The token comes in the first message, because a URL would put it in access logs."""
    try:
        await websocket.accept()
        close_code = await _serve_socket(websocket, context)
        async with asyncio.timeout(CLOSE_TIMEOUT_S):
            await websocket.close(close_code)
    except* (WebSocketDisconnect, TimeoutError):
        pass  # The client has disconnected or has stopped reading.


async def _serve_socket(websocket: WebSocket, context: AppContext) -> CloseCode:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_S):
            message = await _receive_message(websocket)
    except TimeoutError:
        return CloseCode.AUTHENTICATION_TIMEOUT
    if len(message) > MAX_SOCKET_MESSAGE_SIZE_BYTES:
        return CloseCode.MESSAGE_TOO_BIG
    try:
        token = AuthenticationMessage.model_validate_json(message).token
        session_id = decode_session_id(token, context.settings.signing_secret)
        return await _serve_session(websocket, context, session_id)
    except (ValidationError, UnauthenticatedError):
        return CloseCode.UNAUTHENTICATED
    except (SQLAlchemyError, TimeoutError):
        return CloseCode.TRY_AGAIN_LATER


async def _serve_session(websocket: WebSocket, context: AppContext, session_id: UUID) -> CloseCode:
    clock = context.gateways.clock
    hub = get_live_hub(websocket.app)
    # The subscription precedes the session query, so a sign-out between the two is not missed.
    with hub.open_subscription(session_id) as subscription:
        async with asyncio.timeout(LISTENER_TIMEOUT_S):
            await hub.listening.wait()
        user_session = await _admit_session(context, hub, session_id)
        expires_at = user_session.expires_at
        with hub.subscribe_to_user(user_session.user_id, subscription):
            async with asyncio.TaskGroup() as tasks:
                sender = tasks.create_task(_send_events(websocket, subscription, expires_at, clock))
                receiver = tasks.create_task(_discard_messages(websocket, subscription))
                close_code = await subscription.wait_for_close()
                sender.cancel()
                receiver.cancel()
        return close_code


async def _admit_session(context: AppContext, hub: LiveHub, session_id: UUID) -> UserSessionRow:
    """Look up one session at a time.

    An app refetches its data once its socket is ready. After a restart, the lock keeps those
    requests from filling the connection pool.
    """
    async with asyncio.timeout(ADMISSION_TIMEOUT_S) as timeout, hub.admission_lock:
        # Cancelling a query would discard its connection.
        timeout.reschedule(None)
        async with context.database.create_reserved_session() as session:
            return await get_user_session(session, session_id)


async def _send_events(
    websocket: WebSocket, subscription: Subscription, expires_at: datetime, clock: Clock
) -> None:
    event: ServerEvent = ReadyEvent()
    loop = asyncio.get_running_loop()
    ping_deadline = loop.time() + PING_INTERVAL_S
    while clock.now() < expires_at:
        await websocket.send_text(event.model_dump_json())
        try:
            async with asyncio.timeout_at(ping_deadline):
                event = await subscription.events.get()
        except TimeoutError:
            event = PingEvent()
            ping_deadline = loop.time() + PING_INTERVAL_S
    subscription.request_close(CloseCode.UNAUTHENTICATED)


async def _discard_messages(websocket: WebSocket, subscription: Subscription) -> None:
    """Read until `WebSocketDisconnect` is raised. The app sends nothing after its token."""
    for _ in range(MAX_DISCARDED_MESSAGE_COUNT + 1):
        await _receive_message(websocket)
    subscription.request_close(CloseCode.TOO_MANY_MESSAGES)


async def _receive_message(websocket: WebSocket) -> bytes:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("bytes") or (message.get("text") or "").encode()
