"""The id, log line and metrics of each request."""

import random
import re
from functools import cache
from http import HTTPMethod
from time import perf_counter

from prometheus_client import Histogram
from starlette.status import HTTP_101_SWITCHING_PROTOCOLS, HTTP_500_INTERNAL_SERVER_ERROR
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from clearway.logs import current_request_id, logger
from clearway.monitoring.metrics import OPEN_SOCKETS, REQUEST_DURATION

REQUEST_ID_HEADER = b"x-request-id"
# Excludes "." and "@", so that an id cannot be a session token, a coordinate or an email address.
REQUEST_ID_PATTERN = re.compile(rb"[A-Za-z0-9_-]{8,64}")
KNOWN_METHODS = frozenset(method.value for method in HTTPMethod)
RESPONSE_START_TYPES = {"http.response.start", "websocket.accept", "websocket.http.response.start"}


class MonitoringMiddleware:
    """Records the route's template, never the path, query string, headers or client address."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app
        # The module's logger is a proxy that would assemble a new logger for each event.
        self._logger = logger.bind()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            await self._handle_request(scope, receive, send)
        elif scope["type"] == "websocket":
            with OPEN_SOCKETS.track_inprogress():
                await self._handle_request(scope, receive, send)
        else:
            await self._app(scope, receive, send)

    async def _handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        started_at_s = perf_counter()
        request_id = _get_request_id(scope)
        # Not reset: the 500 handler and Uvicorn's traceback come later in the request's own task.
        current_request_id.set(request_id)
        status = HTTP_500_INTERNAL_SERVER_ERROR

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] in RESPONSE_START_TYPES:
                status = message.get("status") or HTTP_101_SWITCHING_PROTOCOLS
                header = (REQUEST_ID_HEADER, request_id.encode())
                message["headers"] = [*message.get("headers", ()), header]
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        finally:
            self._record_request(scope, int(status), perf_counter() - started_at_s)

    def _record_request(self, scope: Scope, status: int, duration_s: float) -> None:
        # Labels come from finite sets, so that a client cannot create time series.
        route = scope["route"].path if "route" in scope else "unmatched"
        method = scope.get("method", "GET")
        if method not in KNOWN_METHODS:
            method = "OTHER"
        # A socket's lifetime is not a latency.
        if status != HTTP_101_SWITCHING_PROTOCOLS:
            _get_histogram(method, route, status).observe(duration_s)
        self._logger.info(
            "request_finished",
            method=method,
            route=route,
            status=status,
            duration_ms=round(duration_s * 1000, 2),
        )


def _get_request_id(scope: Scope) -> str:
    incoming_id: bytes = dict(scope["headers"]).get(REQUEST_ID_HEADER, b"")
    if REQUEST_ID_PATTERN.fullmatch(incoming_id):
        return incoming_id.decode()
    return random.randbytes(16).hex()


@cache
def _get_histogram(method: str, route: str, status: int) -> Histogram:
    return REQUEST_DURATION.labels(method, route, status)
