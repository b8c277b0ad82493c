"""Ingestion of the configured feeds into the zone tables."""

import asyncio
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.country.config import CountryConfig
from clearway.database import Database
from clearway.feeds.config import FeedConfig
from clearway.feeds.errors import FeedError
from clearway.feeds.parser import parse_feed
from clearway.feeds.results import ParsedFeed
from clearway.gateways.clock import Clock
from clearway.ingestion.changes import ZoneChanges, compute_changes, has_unreadable_zones
from clearway.ingestion.publication import publish_zones
from clearway.ingestion.repository import list_zone_rows
from clearway.ingestion.sources import fetch_document
from clearway.logs import logger
from clearway.zones.freshness import compute_feed_expiry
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
        try:
            async with database.create_session() as session:
                await _ingest_feed(session, feed, country_config, clock)
        except FeedError as error:
            logger.error("feed_unusable", feed_id=feed.id, reason=str(error))
            errors_by_feed_id[feed.id] = error
        except Exception as error:
            # A defect that one feed triggers must not stop the updates of the others.
            logger.exception("feed_ingestion_failed", feed_id=feed.id)
            errors_by_feed_id[feed.id] = error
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
) -> None:
    # The lock precedes the fetch, so a concurrent ingestion cannot apply an older document last.
    status = await session.get_one(FeedStatus, feed.id, with_for_update=True)
    now = clock.now()
    stored_rows = await list_zone_rows(session, feed.id)
    try:
        parsed_feed = await _load_feed(feed, country_config, now)
        changes = compute_changes(stored_rows, parsed_feed, now)
    except FeedError as error:
        # An unusable document can still announce a zone that the stored data lacks.
        if has_unreadable_zones(stored_rows, error.rejected_records, now):
            status.has_unreadable_zones = True
            await session.commit()
        raise
    status.has_unreadable_zones = has_unreadable_zones(
        stored_rows, parsed_feed.rejected_records, now
    )
    # Plans can change during the fetch, so their re-check needs a later time than `now`.
    await publish_zones(session, feed.id, changes, clock.now())
    await _record_success(session, status, now)
    await session.commit()
    logger.info(
        "feed_ingested",
        feed_id=feed.id,
        zone_count=status.zone_count,
        changed_count=len(changes.changed_zones),
        refreshed_count=len(changes.refreshed_zones),
        removed_count=len(changes.removed_keys),
        rejected_count=len(parsed_feed.rejected_records),
        dropped_count=len(parsed_feed.dropped_source_ids),
    )


async def _load_feed(feed: FeedConfig, country_config: CountryConfig, now: datetime) -> ParsedFeed:
    parsed_feed = await asyncio.to_thread(
        parse_feed,
        await fetch_document(feed.source),
        feed=feed,
        terrain=country_config.terrain,
        time_zone=country_config.time_zone,
        now=now,
    )
    for record in parsed_feed.rejected_records:
        logger.warning(
            "feed_record_rejected",
            feed_id=feed.id,
            record_index=record.record_index,
            source_id=record.source_id,
            reason=record.reason,
        )
    return parsed_feed


async def _record_success(session: AsyncSession, status: FeedStatus, now: datetime) -> None:
    rows = await list_zone_rows(session, status.feed_id)
    status.last_success_at = now
    status.zone_count = len(rows)
    status.expires_at = compute_feed_expiry([row.valid_to for row in rows if row.is_restricting])
