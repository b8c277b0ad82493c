"""The child process imports this module, so it must not depend on the database or HTTP layers."""

from datetime import datetime

from clearway.country.config import CountryConfig
from clearway.feeds.config import FeedConfig
from clearway.feeds.parser import parse_feed
from clearway.feeds.results import ParsedFeed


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
