"""Fetches and parses a feed, unless the result would equal the last applied one."""

import asyncio
import hashlib
import pickle
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial
from pathlib import Path

import clearway
from clearway.country.config import CountryConfig
from clearway.feeds.config import FeedConfig, TerrainConfig
from clearway.feeds.errors import FeedError
from clearway.feeds.results import ParsedFeed
from clearway.feeds.terrain.grid import Terrain
from clearway.ingestion.child_process import run_in_child_process
from clearway.ingestion.parsing import parse_country_feed
from clearway.ingestion.sources import fetch_document
from clearway.zones.models import AppliedDocument, FeedStatus

# Schedules are expanded by parsing. This also limits the effect of a source's faulty validators.
REPARSE_PERIOD = timedelta(days=1)
# Up to this size, a parse takes less time than the start of a process.
MAX_THREAD_PARSE_SIZE_BYTES = 256 * 1024
PARSE_TIMEOUT_S = 150
# The source files identify a release even if its version number was not raised.
SERVER_CODE_HASH = hashlib.sha256(
    b"".join(path.read_bytes() for path in sorted(Path(clearway.__file__).parent.rglob("*.py")))
).hexdigest()


@dataclass(frozen=True)
class LoadedFeed:
    document: AppliedDocument
    parsed_feed: ParsedFeed | None
    """None if the document is unchanged."""


async def load_feed(
    feed: FeedConfig, country_config: CountryConfig, status: FeedStatus, now: datetime
) -> LoadedFeed | None:
    """Return None if the source answers that the document is not modified."""
    config_hash = await asyncio.to_thread(_hash_config, feed, country_config)
    previous = _find_reusable_document(status, config_hash, now)
    document = await fetch_document(feed.source, previous.conditional_headers if previous else None)
    if document is None:
        return None

    current = AppliedDocument(
        conditional_headers=document.conditional_headers,
        content_hash=(await asyncio.to_thread(hashlib.sha256, document.content)).hexdigest(),
        config_hash=config_hash,
        reparse_at=now + REPARSE_PERIOD,
    )
    if previous and previous.content_hash == current.content_hash:
        current.reparse_at = previous.reparse_at
        return LoadedFeed(current, parsed_feed=None)

    return LoadedFeed(current, await _parse_content(document.content, feed, country_config, now))


async def _parse_content(
    content: bytes, feed: FeedConfig, country_config: CountryConfig, now: datetime
) -> ParsedFeed:
    parse_document = partial(parse_country_feed, content, feed, country_config, now)
    try:
        async with asyncio.timeout(PARSE_TIMEOUT_S):
            if len(content) <= MAX_THREAD_PARSE_SIZE_BYTES:
                return await asyncio.to_thread(parse_document)
            return await run_in_child_process(parse_document)
    except TimeoutError as error:
        raise FeedError(f"parse exceeded timeout_s={PARSE_TIMEOUT_S}") from error


def _find_reusable_document(
    status: FeedStatus, config_hash: str, now: datetime
) -> AppliedDocument | None:
    document = status.applied_document
    # These two states need a parse to end, even if the document is the last applied one.
    if document is None or status.last_error or status.has_unreadable_zones:
        return None
    return document if document.config_hash == config_hash and now < document.reparse_at else None


def _hash_config(feed: FeedConfig, country_config: CountryConfig) -> str:
    """Cover every input of `parse_country_feed` other than `content` and `now`."""
    inputs = (
        SERVER_CODE_HASH,
        feed.model_dump_json(),
        _hash_terrain(country_config.terrain),
        country_config.time_zone.key,
        country_config.country.coverage.model_dump_json(),
    )
    return hashlib.sha256("\n".join(inputs).encode()).hexdigest()


def _hash_terrain(terrain: Terrain) -> str:
    digest = hashlib.sha256()
    if isinstance(terrain, TerrainConfig):
        digest.update(terrain.model_dump_json().encode())
    else:
        # buffer_callback receives the grid's elevation array without a copy.
        digest.update(pickle.dumps(terrain, protocol=5, buffer_callback=digest.update))
    return digest.hexdigest()
