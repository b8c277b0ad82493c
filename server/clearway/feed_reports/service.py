from datetime import datetime

from sqlalchemy import JSON
from sqlmodel import cast, col, not_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.feed_reports.enums import FeedHealth
from clearway.feed_reports.schemas import FeedReport, HeldRemovals, HeldZone
from clearway.feeds.config import FeedConfig
from clearway.ingestion.alerts import list_alerts
from clearway.zones.feed_faults import FeedAlert
from clearway.zones.models import FeedStatus, ZoneRow


async def get_feed_report(session: AsyncSession, feed: FeedConfig, now: datetime) -> FeedReport:
    status = await session.get(FeedStatus, feed.id) or FeedStatus(feed_id=feed.id)
    alerts = list_alerts(status, now)
    return FeedReport(
        id=feed.id,
        format=feed.format,
        status=_get_health(status, alerts),
        alerts=alerts,
        last_success_at=status.last_success_at,
        last_attempt_at=status.last_attempt_at,
        last_error=status.last_error,
        zone_count=status.zone_count,
        rejected_record_count=status.rejected_record_count,
        rejected_records=status.rejected_records,
        held_removals=await _get_held_removals(session, status),
    )


def _get_health(status: FeedStatus, alerts: list[FeedAlert]) -> FeedHealth:
    if status.last_attempt_at is None:
        return FeedHealth.PENDING
    if any(alert is not FeedAlert.HELD_REMOVALS for alert in alerts):
        return FeedHealth.STALE
    if status.last_error:
        return FeedHealth.FAILING
    if status.removal_hold or status.rejected_record_count:
        return FeedHealth.NEEDS_ATTENTION
    return FeedHealth.OK


async def _get_held_removals(session: AsyncSession, status: FeedStatus) -> HeldRemovals | None:
    hold = status.removal_hold
    if hold is None:
        return None
    content = cast(ZoneRow.content_json, JSON)
    name_column = content["name"].as_string()
    rows = await session.exec(
        select(ZoneRow.id, ZoneRow.source_id, name_column, content["restriction"].as_string())
        .where(ZoneRow.feed_id == status.feed_id, col(ZoneRow.key).in_(hold.keys))
        .where(not_(col(ZoneRow.is_removed)))
        .order_by(name_column, ZoneRow.key)
    )
    zones = [
        HeldZone(id=zone_id, source_id=source_id, name=name, restriction=restriction)
        for zone_id, source_id, name, restriction in rows
    ]
    return HeldRemovals(id=hold.id, held_since=hold.held_since, zones=zones)
