"""The queue of pushes and emails. Delivery is at least once."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.models import UserRow, UserSessionRow
from clearway.notifications.enums import DeliveryChannel
from clearway.notifications.models import DeliveryRow, NotificationRow, PushTokenRow

LEASE_DURATION = timedelta(seconds=90)
MAX_RETRY_DELAY_S = 60


@dataclass(frozen=True)
class Delivery:
    id: UUID
    attempt_count: int
    notification: NotificationRow
    user: UserRow
    push_token: PushTokenRow | None


async def claim_deliveries(
    session: AsyncSession, channel: DeliveryChannel, *, max_count: int, now: datetime
) -> list[Delivery]:
    """Lease due entries, so that no lock is held during a send and a crash loses none."""
    is_current_session = (col(UserSessionRow.id) == DeliveryRow.session_id) & (
        col(UserSessionRow.expires_at) > now
    )
    rows = await session.exec(
        select(DeliveryRow, NotificationRow, UserRow, PushTokenRow)
        .select_from(DeliveryRow)
        .join(NotificationRow)
        .join(UserRow)
        .outerjoin(UserSessionRow, is_current_session)
        .outerjoin(PushTokenRow)
        .where(DeliveryRow.channel == channel, DeliveryRow.next_attempt_at <= now)
        .order_by(col(DeliveryRow.attempt_count), col(DeliveryRow.next_attempt_at))
        .limit(max_count)
        .with_for_update(of=DeliveryRow, skip_locked=True)
    )
    deliveries = []
    for row, notification, user, push_token in rows:
        row.attempt_count += 1
        row.next_attempt_at = now + LEASE_DURATION
        deliveries.append(Delivery(row.id, row.attempt_count, notification, user, push_token))
    return deliveries


async def schedule_retry(session: AsyncSession, delivery: Delivery, now: datetime) -> None:
    delay = timedelta(seconds=min(2**delivery.attempt_count, MAX_RETRY_DELAY_S))
    await session.exec(
        update(DeliveryRow)
        .where(col(DeliveryRow.id) == delivery.id)
        .values(next_attempt_at=now + delay)
    )


async def delete_delivery(session: AsyncSession, delivery: Delivery) -> None:
    await session.exec(delete(DeliveryRow).where(col(DeliveryRow.id) == delivery.id))
