"""Retrieval of a feed's document from a URL or a file."""

import asyncio
from http import HTTPStatus
from pathlib import Path

import httpx

from clearway.country.config import is_http_url
from clearway.feeds.errors import FeedError

FETCH_TIMEOUT_S = 120
MAX_DOCUMENT_SIZE_BYTES = 100 * 1024 * 1024
MAX_REDIRECT_COUNT = 5


async def fetch_document(
    source: str,
    *,
    timeout_s: float = FETCH_TIMEOUT_S,
    max_size_bytes: int = MAX_DOCUMENT_SIZE_BYTES,
) -> bytes:
    """Return the document at `source`, or raise `FeedError`.

    `timeout_s` limits the whole transfer, and `max_size_bytes` the decompressed document.
    Error messages omit a URL, because it can hold a credential.
    """
    try:
        async with asyncio.timeout(timeout_s):
            if is_http_url(source):
                return await _download_document(source, max_size_bytes)
            return await asyncio.to_thread(_read_file, Path(source), max_size_bytes)
    except TimeoutError as error:
        raise FeedError(f"transfer exceeded timeout_s={timeout_s}") from error
    except (httpx.HTTPError, httpx.InvalidURL, OSError) as error:
        raise FeedError(f"{type(error).__name__}: {error}") from error


async def _download_document(url: str, max_size_bytes: int) -> bytes:
    # The constructor reads the CA certificates from disk.
    client = await asyncio.to_thread(
        httpx.AsyncClient, follow_redirects=True, max_redirects=MAX_REDIRECT_COUNT, timeout=None
    )
    async with client, client.stream("GET", url) as response:
        if response.status_code != HTTPStatus.OK:
            raise FeedError(f"source answered with status_code={response.status_code}")
        document = bytearray()
        async for chunk in response.aiter_bytes():
            document += chunk
            _validate_size(len(document), max_size_bytes)
    return bytes(document)


def _read_file(path: Path, max_size_bytes: int) -> bytes:
    _validate_size(path.stat().st_size, max_size_bytes)
    return path.read_bytes()


def _validate_size(size_bytes: int, max_size_bytes: int) -> None:
    if size_bytes > max_size_bytes:
        raise FeedError(f"document exceeds max_size_bytes={max_size_bytes}")
