"""Request rate limits, counted in each worker's memory so that a refusal needs no query."""

from collections import OrderedDict
from collections.abc import Hashable
from functools import lru_cache
from math import ceil
from time import monotonic

from fastapi.security.utils import get_authorization_scheme_param
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Receive, Scope, Send

from clearway.auth.client_address import normalize_client_address
from clearway.auth.sessions import UnauthenticatedError, decode_session_id
from clearway.errors import DomainError, ErrorCode
from clearway.middleware.error_handlers import create_error_response
from clearway.settings import Settings

WINDOW_S = 60
MAX_KEY_COUNT = 20_000
EXEMPT_PATHS = {"/health/live", "/health/ready"}
# These requests precede authentication. Their own buckets keep guests from exhausting them.
SEPARATELY_LIMITED_PATHS = {"/auth/code", "/auth/verify", "/events", "/metrics"}

_decode_session_id = lru_cache(MAX_KEY_COUNT)(decode_session_id)
_normalize_client_address = lru_cache(MAX_KEY_COUNT)(normalize_client_address)


class TokenBuckets:
    """One bucket of `capacity` tokens per key. An empty bucket refills in WINDOW_S."""

    def __init__(self, capacity: int, max_key_count: int = MAX_KEY_COUNT) -> None:
        self.capacity = capacity
        self._tokens_per_s = capacity / WINDOW_S
        self._max_key_count = max_key_count
        self._buckets: OrderedDict[Hashable, tuple[float, float]] = OrderedDict()

    def take_token(self, key: Hashable, now_s: float) -> int:
        """Return 0 if `key` had a token, or else the seconds until it has one."""
        token_count, updated_at_s = self._buckets.pop(key, (self.capacity, now_s))
        token_count = min(self.capacity, token_count + (now_s - updated_at_s) * self._tokens_per_s)
        if len(self._buckets) >= self._max_key_count:
            self._buckets.popitem(last=False)
        if token_count < 1:
            self._buckets[key] = (token_count, now_s)
            return ceil((1 - token_count) / self._tokens_per_s)
        self._buckets[key] = (token_count - 1, now_s)
        return 0


class RequestLimitMiddleware:
    """Limits a signed-in client by session and any other by address.

    Many phones share one carrier address, so its guests must not use up a pilot's requests.
    """

    def __init__(self, app: ASGIApp, settings: Settings) -> None:
        self._app = app
        self._signing_secret = settings.signing_secret
        self._address_buckets = TokenBuckets(settings.requests_per_address)
        self._session_buckets = TokenBuckets(settings.requests_per_session)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        app = self._app
        if scope["type"] != "lifespan" and scope["path"] not in EXEMPT_PATHS:
            buckets, key = self._select_bucket(scope)
            if retry_after_s := buckets.take_token(key, monotonic()):
                app = _create_refusal(buckets.capacity, retry_after_s)
        await app(scope, receive, send)

    def _select_bucket(self, scope: Scope) -> tuple[TokenBuckets, Hashable]:
        if authorization := Headers(scope=scope).get("Authorization"):
            _, token = get_authorization_scheme_param(authorization)
            try:
                return self._session_buckets, _decode_session_id(token, self._signing_secret)
            except UnauthenticatedError:
                pass  # An invalid token counts against its address.
        # Uvicorn has replaced a trusted proxy's address with the one in X-Forwarded-For.
        host = scope["client"][0] if scope.get("client") else ""
        path = scope["path"] if scope["path"] in SEPARATELY_LIMITED_PATHS else None
        return self._address_buckets, (_normalize_client_address(host), path)


def _create_refusal(max_count: int, retry_after_s: int) -> ASGIApp:
    return create_error_response(
        DomainError(
            ErrorCode.RATE_LIMITED,
            f"requests reached max_count={max_count} in window_s={WINDOW_S}",
            headers={"Retry-After": str(retry_after_s)},
        )
    )
