"""The child process imports this module, so it must not depend on the database or HTTP layers."""

from datetime import datetime
from zoneinfo import ZoneInfo

from clearway.country.config import CountryConfig
from clearway.feeds.config import FeedConfig, TerrainConfig
from clearway.feeds.parser import parse_feed
from clearway.feeds.results import ParsedFeed

SEA_LEVEL_TERRAIN = TerrainConfig(min_elevation_m=0, max_elevation_m=0)


def parse_country_feed(
    content: bytes, feed: FeedConfig, country_config: CountryConfig, now: datetime
) -> ParsedFeed:
    return parse_feed(
        content,
        feed=feed,
        terrain=country_config.terrain,
        time_zone=country_config.time_zone,
        now=now,
        coverage=country_config.country.coverage,
    )


def parse_standalone_feed(content: bytes, feed: FeedConfig, now: datetime) -> ParsedFeed:
    """Parse without a country: in UTC, with the ground at sea level and no coverage limit."""
    return parse_feed(
        content, feed=feed, terrain=SEA_LEVEL_TERRAIN, time_zone=ZoneInfo("UTC"), now=now
    )
