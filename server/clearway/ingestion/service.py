"""Ingestion of the configured feeds into the zone tables."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.country.config import CountryConfig
from clearway.database import Database, acquire_advisory_lock
from clearway.feeds.config import FeedConfig
from clearway.feeds.errors import FeedError
from clearway.gateways.clock import Clock
from clearway.ingestion.alerts import send_new_alerts
from clearway.ingestion.application import apply_feed
from clearway.ingestion.changes import ZoneChanges, has_unreadable_zones
from clearway.ingestion.failures import describe_failure
from clearway.ingestion.loading import load_feed
from clearway.ingestion.publication import publish_zones
from clearway.ingestion.repository import list_zone_rows
from clearway.ingestion.status import record_rejections
from clearway.live.events import LiveResource, publish_change
from clearway.logs import logger
from clearway.zones.models import FeedStatus


@dataclass(frozen=True)
class IngestionResult:
    errors_by_feed_id: dict[str, Exception]


async def ingest_feeds(
    database: Database, country_config: CountryConfig, clock: Clock
) -> IngestionResult:
    """Ingest each feed in its own transaction. A failed feed is logged and changes no zone."""
    async with database.create_session() as session:
        await _synchronize_feed_list(session, country_config.feeds, clock.now())

    errors_by_feed_id: dict[str, Exception] = {}
    for feed in country_config.feeds:
        async with database.create_session() as session:
            if error := await _ingest_feed(session, feed, country_config, clock):
                errors_by_feed_id[feed.id] = error
            await session.commit()
    return IngestionResult(errors_by_feed_id)


async def _synchronize_feed_list(
    session: AsyncSession, feeds: list[FeedConfig], now: datetime
) -> None:
    """Register new feeds, and delete the feeds that are no longer configured with their zones."""
    feed_ids = [feed.id for feed in feeds]
    new_rows = [FeedStatus(feed_id=feed_id).model_dump() for feed_id in feed_ids]
    await session.exec(insert(FeedStatus).values(new_rows).on_conflict_do_nothing())

    obsolete_statuses = select(FeedStatus).where(col(FeedStatus.feed_id).not_in(feed_ids))
    while status := (await session.exec(obsolete_statuses.limit(1).with_for_update())).first():
        removed_keys = [row.key for row in await list_zone_rows(session, status.feed_id)]
        await publish_zones(session, status.feed_id, ZoneChanges(removed_keys=removed_keys), now)
        await session.delete(status)
        await session.commit()
        logger.info("feed_removed", feed_id=status.feed_id, removed_count=len(removed_keys))
    await session.commit()


async def _ingest_feed(
    session: AsyncSession, feed: FeedConfig, country_config: CountryConfig, clock: Clock
) -> Exception | None:
    """Run and record one attempt, and return the exception that failed it."""
    # This lock precedes the fetch, so a concurrent ingestion cannot apply an older document last.
    # The status row is locked only afterwards, so a slow source does not block a confirmation.
    await acquire_advisory_lock(session, f"feed:{feed.id}")
    status = await session.get_one(FeedStatus, feed.id)
    started_at = clock.now()
    failure = None
    try:
        loaded_feed = await load_feed(feed, country_config, status, started_at)
        await session.refresh(status, with_for_update=True)
        if loaded_feed:
            async with session.begin_nested():
                # Plans can change during the fetch, so their re-check needs the current time.
                await apply_feed(session, status, feed, loaded_feed, clock.now())
    except Exception as error:
        # A defect that one feed triggers must not stop the updates of the others.
        await session.refresh(status, with_for_update=True)
        await _record_failure(session, status, feed, error, clock.now())
        failure = error
    else:
        status.last_success_at = started_at
        status.last_error = None
    status.last_attempt_at = started_at
    await send_new_alerts(session, status, clock.now())
    await publish_change(session, LiveResource.QUEUE, to_approvers=True)
    return failure


async def _record_failure(
    session: AsyncSession, status: FeedStatus, feed: FeedConfig, error: Exception, now: datetime
) -> None:
    status.last_error = describe_failure(error, feed.source)
    if not isinstance(error, FeedError):
        logger.error("feed_ingestion_failed", feed_id=feed.id, exc_info=error)
        return
    logger.error("feed_unusable", feed_id=feed.id, reason=status.last_error.detail)
    if error.rejected_records:
        # An unusable document can still announce a zone that the stored data lacks.
        rows = await list_zone_rows(session, feed.id)
        status.has_unreadable_zones |= has_unreadable_zones(rows, error.rejected_records, now)
        record_rejections(status, rows, error.rejected_records, now)
