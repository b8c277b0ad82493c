"""Updates of a feed's locked `FeedStatus` row."""

from collections.abc import Sequence
from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.feeds.config import FeedConfig
from clearway.feeds.results import RejectedRecord
from clearway.ingestion.changes import find_unexpired_keys
from clearway.ingestion.rejections import report_rejected_records
from clearway.ingestion.repository import list_zone_rows
from clearway.logs import logger
from clearway.zones.freshness import can_feed_expire, compute_feed_expiry
from clearway.zones.models import FeedStatus, ZoneRow


async def update_zone_totals(session: AsyncSession, status: FeedStatus, feed: FeedConfig) -> None:
    rows = await list_zone_rows(session, feed.id)
    end_times = [row.valid_to for row in rows if row.is_restricting]
    status.zone_count = len(rows)
    status.expires_at = compute_feed_expiry(end_times) if can_feed_expire(feed.format) else None


def record_rejections(
    status: FeedStatus,
    stored_rows: Sequence[ZoneRow],
    records: Sequence[RejectedRecord],
    now: datetime,
) -> None:
    unexpired_keys = find_unexpired_keys(stored_rows, now)
    status.rejected_record_count = len(records)
    status.rejected_records = report_rejected_records(records, unexpired_keys)
    for record in status.rejected_records:
        logger.warning(
            "feed_record_rejected",
            feed_id=status.feed_id,
            record_index=record.record_index,
            source_id=record.source_id,
            reason=record.reason,
        )
