"""Retrieval of a feed's document from a URL or a file."""

import asyncio
import gzip
import io
import zlib
from collections.abc import Mapping
from contextlib import aclosing
from dataclasses import dataclass, field
from http import HTTPStatus
from pathlib import Path

import httpx

from clearway.country.config import is_http_url
from clearway.ingestion.failures import SourceError
from clearway.zones.feed_faults import FeedFailureCode

FETCH_TIMEOUT_S = 120
MAX_DOCUMENT_SIZE_BYTES = 100 * 1024 * 1024
MAX_REDIRECT_COUNT = 5
CONDITIONAL_HEADERS_BY_VALIDATOR = {"ETag": "If-None-Match", "Last-Modified": "If-Modified-Since"}


@dataclass(frozen=True)
class Document:
    content: bytes
    conditional_headers: dict[str, str] = field(default_factory=dict)
    """Request headers to which the source answers 304 while the document is unchanged."""


async def fetch_document(
    source: str,
    conditional_headers: Mapping[str, str] | None = None,
    *,
    timeout_s: float = FETCH_TIMEOUT_S,
    max_size_bytes: int = MAX_DOCUMENT_SIZE_BYTES,
) -> Document | None:
    """Return the document at `source`, or None if it is not modified. Raises `SourceError`.

    `timeout_s` limits the whole transfer, and `max_size_bytes` the decompressed document.
    """
    try:
        async with asyncio.timeout(timeout_s):
            if is_http_url(source):
                return await _download_document(source, conditional_headers or {}, max_size_bytes)
            return Document(await asyncio.to_thread(read_file, Path(source), max_size_bytes))
    except TimeoutError as error:
        message = f"transfer exceeded timeout_s={timeout_s}"
        raise SourceError(FeedFailureCode.TIMEOUT, message) from error
    except httpx.InvalidURL:
        # The exception's message quotes part of the URL, which can be a password.
        raise SourceError(FeedFailureCode.UNREACHABLE, "source is not a valid URL") from None
    except httpx.HTTPError as error:
        message = f"{type(error).__name__}: {error}"
        raise SourceError(FeedFailureCode.UNREACHABLE, message) from error


def read_file(path: Path, max_size_bytes: int = MAX_DOCUMENT_SIZE_BYTES) -> bytes:
    try:
        with path.open("rb") as file:
            content = file.read(max_size_bytes + 1)
    except OSError as error:
        raise SourceError(FeedFailureCode.UNREACHABLE, str(error)) from error
    _validate_size(len(content), max_size_bytes)
    return content


async def _download_document(
    url: str, conditional_headers: Mapping[str, str], max_size_bytes: int
) -> Document | None:
    headers = {"Accept-Encoding": "gzip", **conditional_headers}
    # The constructor reads the CA certificates from disk.
    async with await asyncio.to_thread(httpx.AsyncClient, timeout=None) as client:
        request = client.build_request("GET", url, headers=headers)
        # With follow_redirects, httpx would read a redirect's body without a size limit.
        for _ in range(MAX_REDIRECT_COUNT + 1):
            async with aclosing(await client.send(request, stream=True)) as response:
                if response.status_code == HTTPStatus.NOT_MODIFIED and conditional_headers:
                    return None
                if response.next_request is None:
                    return await _read_response(response, max_size_bytes)
                request = response.next_request
    raise SourceError(
        FeedFailureCode.UNREACHABLE, f"source exceeded max_redirect_count={MAX_REDIRECT_COUNT}"
    )


async def _read_response(response: httpx.Response, max_size_bytes: int) -> Document:
    if response.status_code != HTTPStatus.OK:
        message = f"source answered with status_code={response.status_code}"
        raise SourceError(FeedFailureCode.HTTP_STATUS, message)
    body = bytearray()
    # aiter_bytes would decompress each chunk whole before its size can be checked.
    async for chunk in response.aiter_raw():
        body += chunk
        _validate_size(len(body), max_size_bytes)
    content = bytes(body)
    if "gzip" in response.headers.get("Content-Encoding", "").lower():
        content = await asyncio.to_thread(_decompress_body, content, max_size_bytes)
    conditional_headers = {
        header: value
        for validator, header in CONDITIONAL_HEADERS_BY_VALIDATOR.items()
        if (value := response.headers.get(validator)) and value.isascii()
    }
    return Document(content, conditional_headers)


def _decompress_body(body: bytes, max_size_bytes: int) -> bytes:
    try:
        content = gzip.GzipFile(fileobj=io.BytesIO(body)).read(max_size_bytes + 1)
    except (OSError, EOFError, zlib.error) as error:
        message = f"body is not valid gzip: {error}"
        raise SourceError(FeedFailureCode.UNUSABLE_DOCUMENT, message) from error
    _validate_size(len(content), max_size_bytes)
    return content


def _validate_size(size_bytes: int, max_size_bytes: int) -> None:
    if size_bytes > max_size_bytes:
        message = f"document exceeds max_size_bytes={max_size_bytes}"
        raise SourceError(FeedFailureCode.TOO_LARGE, message)
