"""The metrics that each scrape reads from PostgreSQL. Every host reports the same values."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from math import inf

from prometheus_client.core import GaugeMetricFamily, Metric
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.clearances.enums import ClearanceStatus
from clearway.clearances.models import ClearanceRow
from clearway.database import Database, count_rows
from clearway.notifications.enums import DeliveryChannel
from clearway.notifications.models import DeliveryRow, NotificationRow
from clearway.zones.freshness import get_freshness
from clearway.zones.models import FeedStatus


@dataclass(frozen=True)
class DatabaseMetrics:
    """A Prometheus collector. `metrics` is None if the database did not answer."""

    metrics: list[Metric] | None

    def collect(self) -> Iterator[Metric]:
        yield GaugeMetricFamily(
            "clearway_database_up", "1 if PostgreSQL answered.", self.metrics is not None
        )
        yield from self.metrics or ()


async def read_database_metrics(database: Database, now: datetime) -> list[Metric]:
    async with database.create_reserved_session() as session:
        return [
            *await _read_feed_metrics(session, now),
            *await _read_outbox_metrics(session, now),
            await _read_clearance_metric(session),
        ]


async def _read_feed_metrics(session: AsyncSession, now: datetime) -> list[Metric]:
    age = GaugeMetricFamily(
        "clearway_feed_age_seconds", "Time since the last successful ingestion.", labels=["feed"]
    )
    rows = await session.exec(select(FeedStatus.feed_id, FeedStatus.last_success_at))
    for feed_id, succeeded_at in rows:
        age.add_metric([feed_id], (now - succeeded_at).total_seconds() if succeeded_at else inf)
    staleness = GaugeMetricFamily(
        "clearway_zone_data_stale",
        "1 while verdicts carry a warning and no plan is approved automatically.",
        (await get_freshness(session, now)).is_stale(now),
    )
    return [age, staleness]


async def _read_outbox_metrics(session: AsyncSession, now: datetime) -> list[Metric]:
    depth = GaugeMetricFamily("clearway_outbox_depth", "Unsent deliveries.", labels=["channel"])
    oldest_age = GaugeMetricFamily(
        "clearway_outbox_oldest_age_seconds",
        "Age of the oldest unsent delivery.",
        labels=["channel"],
    )
    for channel in DeliveryChannel:
        statement = (
            select(func.count(), func.min(col(NotificationRow.sent_at)))
            .join_from(DeliveryRow, NotificationRow)
            .where(DeliveryRow.channel == channel)
        )
        delivery_count, oldest_sent_at = (await session.exec(statement)).one()
        depth.add_metric([channel], delivery_count)
        oldest_age.add_metric([channel], (now - (oldest_sent_at or now)).total_seconds())
    return [depth, oldest_age]


async def _read_clearance_metric(session: AsyncSession) -> Metric:
    pending = select(ClearanceRow).where(ClearanceRow.status == ClearanceStatus.PENDING)
    return GaugeMetricFamily(
        "clearway_pending_clearances",
        "Take-off clearance requests without a decision.",
        await count_rows(session, pending),
    )
