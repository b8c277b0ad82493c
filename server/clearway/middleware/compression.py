from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES, GZipMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

# Higher levels at least double the CPU time, and save a page of plans about 1 kB.
GZIP_LEVEL = 2
# A PDF file is already compressed.
EXCLUDED_CONTENT_TYPES = (*DEFAULT_EXCLUDED_CONTENT_TYPES, "application/pdf")


class CompressionMiddleware:
    """Compresses only the responses to GET, as the others are too small to repay the CPU time."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app
        self._compressing_app = GZipMiddleware(
            app, compresslevel=GZIP_LEVEL, exclude_content_types=EXCLUDED_CONTENT_TYPES
        )

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        app = self._compressing_app if scope.get("method") == "GET" else self._app
        await app(scope, receive, send)
