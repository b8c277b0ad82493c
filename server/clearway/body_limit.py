from http import HTTPStatus

from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send


class BodyLimitMiddleware:
    """Stops reading a request body once it exceeds `max_size_bytes`.

    Starlette's `RequestBodyLimitMiddleware` answers in plain text, bypassing the error handlers.
    """

    def __init__(self, app: ASGIApp, max_size_bytes: int) -> None:
        self._app = app
        self._max_size_bytes = max_size_bytes

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        size_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal size_bytes
            message = await receive()
            size_bytes += len(message.get("body", b""))
            if size_bytes > self._max_size_bytes:
                # FastAPI turns any other exception class into a 400 while it reads a body.
                raise HTTPException(
                    HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
                    f"request body exceeds max_size_bytes={self._max_size_bytes}",
                )
            return message

        await self._app(scope, receive_within_limit, send)
