"""The report on a feed file. No database access."""

import json
import re
from datetime import datetime
from pathlib import Path

from clearway.country.config import CountryConfig
from clearway.errors import StartupError
from clearway.feeds.config import FeedConfig
from clearway.feeds.parser import READERS_BY_FORMAT
from clearway.feeds.results import ParsedFeed
from clearway.ingestion.parsing import parse_country_feed, parse_standalone_feed
from clearway.ingestion.rejections import sanitize_text
from clearway.zones.enums import Restriction
from clearway.zones.freshness import MAX_EXPIRED_ZONE_PERCENT, can_feed_expire, compute_feed_expiry

ED318_MEMBER_PATTERN = re.compile(r'"(layer|limitedApplicability)"\s*:\s*[{\[]', re.IGNORECASE)


def detect_format(content: bytes) -> str:
    text = content.decode(json.detect_encoding(content), errors="replace")
    if not text.lstrip().startswith(("{", "[")):
        return "notam"
    return "ed318" if ED318_MEMBER_PATTERN.search(text) else "ed269"


def select_feed(
    configured_feeds: list[FeedConfig],
    path: Path,
    content: bytes,
    *,
    feed_id: str | None,
    feed_format: str | None,
) -> FeedConfig:
    """Select by `feed_id`, then by source, then by format. With no match, the feed has no rules."""
    if feed_format and feed_format not in READERS_BY_FORMAT:
        raise StartupError(f"format={feed_format!r} is not one of {', '.join(READERS_BY_FORMAT)}.")
    if feed_id:
        matches = [feed for feed in configured_feeds if feed.id == feed_id]
        if not matches:
            raise StartupError(f"No feed in CLEARWAY_COUNTRY_CONFIG has id={feed_id!r}.")
    else:
        matches = [
            feed for feed in configured_feeds if Path(feed.source).resolve() == path.resolve()
        ]
    feed_format = feed_format or (matches[0].format if matches else detect_format(content))
    matches = matches or [feed for feed in configured_feeds if feed.format == feed_format]
    if len(matches) > 1:
        raise StartupError(f"Pass --feed with one of {', '.join(feed.id for feed in matches)}.")
    return FeedConfig(
        id=matches[0].id if matches else path.name,
        format=feed_format,
        source=str(path),
        rules=matches[0].rules if matches else [],
    )


def parse_document(
    content: bytes, feed: FeedConfig, country_config: CountryConfig | None, now: datetime
) -> ParsedFeed:
    if country_config:
        return parse_country_feed(content, feed, country_config, now)
    return parse_standalone_feed(content, feed, now)


def format_report(feed: FeedConfig, parsed_feed: ParsedFeed, now: datetime) -> str:
    zones = [zone.content for zone in parsed_feed.zones]
    expired_count = sum(zone.valid_to is not None and zone.valid_to <= now for zone in zones)
    lines = [
        f"Feed: {feed.id}",
        f"Format: {feed.format}",
        f"Mapping rules: {len(feed.rules)}",
        f"Zones: {len(zones)} ({expired_count} expired)",
        f"Dropped by rules: {len(parsed_feed.dropped_source_ids)}",
        f"Ignored records: {len(parsed_feed.ignored_records)}",
        f"Rejected records: {len(parsed_feed.rejected_records)}",
        *(
            f"  index {record.record_index}, {record.source_id or 'no identifier'}: {record.reason}"
            for record in parsed_feed.rejected_records
        ),
    ]
    expires_at = compute_feed_expiry(
        [zone.valid_to for zone in zones if zone.restriction is not Restriction.INFO]
    )
    if can_feed_expire(feed.format) and expires_at and expires_at <= now:
        lines.append(f"Stale: over {MAX_EXPIRED_ZONE_PERCENT}% of restricting zones have expired")
    return "\n".join(map(sanitize_text, lines))
