"""The age and completeness of the zone data."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.zones.enums import FeedDefect
from clearway.zones.models import FeedStatus

MAX_DATA_AGE = timedelta(hours=6)
MAX_EXPIRED_ZONE_PERCENT = 80


@dataclass(frozen=True)
class Freshness:
    data_as_of: datetime | None
    """None while a feed has had no successful ingestion, or no feed has a zone."""
    feed_defect: FeedDefect | None

    def is_stale(self, now: datetime) -> bool:
        return is_outdated(self.data_as_of, now) or self.feed_defect is not None


def is_outdated(last_success_at: datetime | None, now: datetime) -> bool:
    return last_success_at is None or now - last_success_at > MAX_DATA_AGE


def has_feed_expired(feed: FeedStatus, now: datetime) -> bool:
    return feed.expires_at is not None and feed.expires_at <= now


async def get_freshness(session: AsyncSession, now: datetime) -> Freshness:
    feeds = (await session.exec(select(FeedStatus))).all()
    success_times = [feed.last_success_at for feed in feeds if feed.last_success_at is not None]
    has_zone_data = len(success_times) == len(feeds) and any(feed.zone_count for feed in feeds)
    return Freshness(
        data_as_of=min(success_times) if has_zone_data else None,
        feed_defect=_find_feed_defect(feeds, now),
    )


def _find_feed_defect(feeds: Sequence[FeedStatus], now: datetime) -> FeedDefect | None:
    if any(has_feed_expired(feed, now) for feed in feeds):
        return FeedDefect.EXPIRED_ZONES
    if any(feed.has_unreadable_zones for feed in feeds):
        return FeedDefect.UNREADABLE_ZONES
    return None


def can_feed_expire(feed_format: str) -> bool:
    """NOTAMs are short-lived, so their expiry does not indicate an abandoned feed."""
    return feed_format != "notam"


def compute_feed_expiry(end_times: Sequence[datetime | None]) -> datetime | None:
    """Return when over MAX_EXPIRED_ZONE_PERCENT of `end_times` have passed. None means never."""
    max_expired_count = len(end_times) * MAX_EXPIRED_ZONE_PERCENT // 100
    finite_end_times = sorted(end_time for end_time in end_times if end_time is not None)
    if len(finite_end_times) <= max_expired_count:
        return None
    return finite_end_times[max_expired_count]
