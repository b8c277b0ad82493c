"""Applies a loaded document to the stored zones."""

from dataclasses import replace
from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.feeds.config import FeedConfig
from clearway.ingestion.changes import compute_changes, has_unreadable_zones
from clearway.ingestion.holds import find_held_keys, update_hold
from clearway.ingestion.loading import LoadedFeed
from clearway.ingestion.publication import publish_zones
from clearway.ingestion.repository import list_zone_rows
from clearway.ingestion.status import record_rejections, update_zone_totals
from clearway.logs import logger
from clearway.zones.models import FeedStatus


async def apply_feed(
    session: AsyncSession, status: FeedStatus, feed: FeedConfig, loaded: LoadedFeed, now: datetime
) -> None:
    """The caller has locked `status` and commits."""
    parsed_feed = loaded.parsed_feed
    if parsed_feed is None:
        status.applied_document = loaded.document
        return

    stored_rows = await list_zone_rows(session, feed.id)
    changes = compute_changes(stored_rows, parsed_feed, now)
    held_keys = find_held_keys(
        stored_rows,
        parsed_feed,
        removed_keys=changes.removed_keys,
        current_hold=status.removal_hold,
        now=now,
    )
    removed_keys = [key for key in changes.removed_keys if key not in held_keys]
    status.removal_hold = update_hold(status.removal_hold, held_keys, now)

    rejected_records = parsed_feed.rejected_records
    status.has_unreadable_zones = has_unreadable_zones(stored_rows, rejected_records, now)
    record_rejections(status, stored_rows, rejected_records, now)

    # The same document has another result once a held zone or a kept version expires.
    retained_keys = held_keys.union(record.key for record in rejected_records)
    end_times = [
        row.valid_to
        for row in stored_rows
        if row.key in retained_keys and row.valid_to and row.valid_to > now
    ]
    reparse_at = min([loaded.document.reparse_at, *end_times])
    status.applied_document = loaded.document.model_copy(update={"reparse_at": reparse_at})

    await publish_zones(session, feed.id, replace(changes, removed_keys=removed_keys), now)
    await update_zone_totals(session, status, feed)
    logger.info(
        "feed_ingested",
        feed_id=feed.id,
        zone_count=status.zone_count,
        changed_count=len(changes.changed_zones),
        refreshed_count=len(changes.refreshed_zones),
        removed_count=len(removed_keys),
        held_count=len(held_keys),
        rejected_count=len(rejected_records),
        dropped_count=len(parsed_feed.dropped_source_ids),
    )
