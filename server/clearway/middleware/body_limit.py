from dataclasses import dataclass
from http import HTTPStatus

from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

SCOPE_KEY = "clearway.body_limit"


@dataclass
class BodyLimit:
    max_size_bytes: int


def extend_body_limit(request: Request, extra_size_bytes: int) -> None:
    """Raise the limit of `request`. Call it before the body is read."""
    request.scope[SCOPE_KEY].max_size_bytes += extra_size_bytes


class BodyLimitMiddleware:
    """Stops reading a request body once it exceeds `max_size_bytes`.

    Starlette's `RequestBodyLimitMiddleware` answers in plain text, bypassing the error handlers.
    """

    def __init__(self, app: ASGIApp, max_size_bytes: int) -> None:
        self._app = app
        self._max_size_bytes = max_size_bytes

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        limit = scope[SCOPE_KEY] = BodyLimit(self._max_size_bytes)
        size_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal size_bytes
            message = await receive()
            size_bytes += len(message.get("body", b""))
            if size_bytes > limit.max_size_bytes:
                # FastAPI turns any other exception class into a 400 while it reads a body.
                raise HTTPException(
                    HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
                    f"request body exceeds max_size_bytes={limit.max_size_bytes}",
                )
            return message

        await self._app(scope, receive_within_limit, send)
