"""Drains the outbox. Each channel has its own loop, so a slow mail server delays no push."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from datetime import timedelta

from clearway.context import AppContext
from clearway.gateways.mail import MailError
from clearway.gateways.push import InvalidPushTokenError, Push, PushError
from clearway.logs import logger
from clearway.mail.catalogue import render_notification_mail
from clearway.notifications.enums import DeliveryChannel, NotificationCategory, NotificationKind
from clearway.notifications.outbox import (
    Delivery,
    claim_deliveries,
    delete_delivery,
    schedule_retry,
)
from clearway.notifications.push_tokens import delete_push_token
from clearway.notifications.rendering import create_excerpt, render_notification

POLL_INTERVAL_S = 1
# A late push would look like a current alert. An email must outlast an outage over a weekend.
DELIVERY_LIFETIMES = {
    DeliveryChannel.PUSH: timedelta(hours=24),
    DeliveryChannel.EMAIL: timedelta(days=7),
}
# A batch is sent concurrently. Each email occupies a thread and an SMTP connection.
BATCH_SIZES = {DeliveryChannel.PUSH: 50, DeliveryChannel.EMAIL: 2}
# iOS shows these at once, also during a Focus. A landing order is of the kind `clearance`.
TIME_SENSITIVE_KINDS = {NotificationKind.CLEARANCE, NotificationKind.ZONE_CRITICAL}
PUSH_DATA_FIELDS = {"kind", "category", "target_type", "target_id"}


@asynccontextmanager
async def run_delivery_loops(context: AppContext) -> AsyncIterator[None]:
    """The exit waits for the batches in progress."""
    shutdown = asyncio.Event()
    loops = asyncio.gather(*(_poll_outbox(context, channel, shutdown) for channel in BATCH_SIZES))
    try:
        yield
    finally:
        shutdown.set()
        await loops


async def deliver_batch(context: AppContext, channel: DeliveryChannel) -> int:
    """Attempt one batch of due deliveries and return its size."""
    clock = context.gateways.clock
    async with context.database.create_session() as session:
        deliveries = await claim_deliveries(
            session, channel, max_count=BATCH_SIZES[channel], now=clock.now()
        )
        await session.commit()
        results = await asyncio.gather(
            *(_attempt_delivery(context, channel, delivery) for delivery in deliveries)
        )
        for delivery, is_finished in zip(deliveries, results, strict=True):
            if is_finished:
                await delete_delivery(session, delivery)
            else:
                await schedule_retry(session, delivery, clock.now())
            # Locking one row at a time cannot deadlock with a cascading delete.
            await session.commit()
    return len(deliveries)


async def _poll_outbox(
    context: AppContext, channel: DeliveryChannel, shutdown: asyncio.Event
) -> None:
    while not shutdown.is_set():
        try:
            if await deliver_batch(context, channel) > 0:
                continue
        except Exception:
            logger.exception("outbox_poll_failed", channel=channel)
        with suppress(TimeoutError):
            await asyncio.wait_for(shutdown.wait(), POLL_INTERVAL_S)


async def _attempt_delivery(
    context: AppContext, channel: DeliveryChannel, delivery: Delivery
) -> bool:
    """Return False if `delivery` needs a retry."""
    log = logger.bind(
        channel=channel,
        notification_id=str(delivery.notification.id),
        attempt_count=delivery.attempt_count,
    )
    if context.gateways.clock.now() >= delivery.notification.sent_at + DELIVERY_LIFETIMES[channel]:
        log.error("delivery_expired")
        return True
    try:
        if channel == DeliveryChannel.PUSH:
            await _send_push(context, delivery)
        else:
            await _send_email(context, delivery)
    except Exception as error:
        is_expected = isinstance(error, PushError | MailError)
        log.warning("delivery_failed", reason=str(error), exc_info=not is_expected)
        return False
    return True


async def _send_push(context: AppContext, delivery: Delivery) -> None:
    push_sender, push_token = context.gateways.push_sender, delivery.push_token
    if push_sender is None or push_token is None:
        return
    notification = render_notification(delivery.notification, delivery.user.language)
    is_landing_order = notification.category == NotificationCategory.LANDING_ORDER
    push = Push(
        token=push_token.token,
        platform=push_token.platform,
        title=notification.title,
        # APNs and FCM refuse a payload above 4 kB.
        body=create_excerpt(notification.body),
        android_channel_id=notification.category if is_landing_order else notification.kind,
        data={
            "notificationId": str(notification.id),
            **notification.model_dump(mode="json", include=PUSH_DATA_FIELDS),
        },
        is_time_sensitive=notification.kind in TIME_SENSITIVE_KINDS,
    )
    try:
        await push_sender.send_push(push)
    except InvalidPushTokenError as error:
        logger.warning("push_token_removed", platform=push.platform, reason=str(error))
        async with context.database.create_session() as session:
            await delete_push_token(session, push.token)
            await session.commit()


async def _send_email(context: AppContext, delivery: Delivery) -> None:
    user = delivery.user
    notification = render_notification(delivery.notification, user.language)
    mail = render_notification_mail(
        user.email, user.language, title=notification.title, body=notification.body
    )
    await context.gateways.mail_sender.send_mail(mail)
