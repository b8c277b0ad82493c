import asyncio
import json
from dataclasses import replace
from datetime import timedelta

import pytest

from clearway.context import get_app_context
from clearway.notifications.delivery import DELIVERY_LIFETIMES, deliver_batch, run_delivery_loops
from clearway.notifications.enums import DeliveryChannel, NotificationKind
from clearway.notifications.outbox import LEASE_DURATION, claim_deliveries
from tests.support.clock import NOW
from tests.support.notifications import (
    TARGET_ID,
    commit_notices,
    create_notice,
    get_user_id,
    notify_user,
)
from tests.support.plan_requests import decide_plan
from tests.support.threads import create_thread

PUSH, EMAIL = DeliveryChannel.PUSH, DeliveryChannel.EMAIL


async def register_token(user, token, platform="ios"):
    response = await user.put("/account/push-token", json={"token": token, "platform": platform})
    response.raise_for_status()


@pytest.fixture
def settings(settings, push_relay):
    return settings.model_copy(update={"push_relay_url": push_relay.url})


@pytest.fixture
def context(app):
    return get_app_context(app)


@pytest.fixture
async def user(users):
    user = await users.create_user()
    await register_token(user, "phone")
    return user


async def test_running_loop_pushes_notification_target(context, database, user, push_relay):
    async with run_delivery_loops(context):
        await notify_user(database, user)
        await asyncio.to_thread(push_relay.request_received.wait, 60)

    [notification_id] = await user.list_values("/notifications")
    assert push_relay.notifications[0]["data"]["body"] == {
        "notificationId": notification_id,
        "kind": "message",
        "category": "message",
        "targetType": "messages",
        "targetId": TARGET_ID,
    }


@pytest.mark.parametrize(
    ("kind", "expected_level"),
    [
        (NotificationKind.CLEARANCE, "time-sensitive"),
        (NotificationKind.ZONE_CRITICAL, "time-sensitive"),
        (NotificationKind.MESSAGE, "active"),
    ],
)
async def test_kind_sets_interruption_level(
    context, database, user, push_relay, kind, expected_level
):
    await commit_notices(database, [replace(create_notice([await get_user_id(user)]), kind=kind)])

    await deliver_batch(context, PUSH)

    assert push_relay.notifications[0]["interruption_level"] == expected_level


@pytest.mark.parametrize(
    ("template", "expected_channel_id"),
    [("landing_authority", "landingOrder"), ("clearance_refused", "clearance")],
)
async def test_landing_order_has_own_android_channel(
    context, database, user, push_relay, template, expected_channel_id
):
    await register_token(user, "phone", "android")
    notice = replace(
        create_notice([await get_user_id(user)]),
        kind=NotificationKind.CLEARANCE,
        template=template,
        parameters={"purpose": "Survey", "reason": "Helicopter inbound"},
    )
    await commit_notices(database, [notice])

    await deliver_batch(context, PUSH)

    [push] = push_relay.notifications
    assert push["android"]["notification"]["channel_id"] == expected_channel_id


async def test_email_refers_to_app(context, database, user, mail_sender):
    await notify_user(database, user, sends_email=True)

    await deliver_batch(context, EMAIL)

    assert mail_sender.mails[-1].body.endswith("\n\nOpen the Clearway app for details.")


async def test_approval_pushes_conditions_to_owner(context, users, ingest_records, push_relay):
    thread = await create_thread(users, ingest_records)
    await register_token(thread.owner, "phone")

    await decide_plan(thread.approver, thread.plan, conditions="Stay below 40 m")
    await deliver_batch(context, PUSH)

    [push] = push_relay.notifications
    assert "Stay below 40 m" in push["message"]


async def test_sent_push_leaves_outbox(context, database, user, clock):
    await notify_user(database, user)
    await deliver_batch(context, PUSH)
    clock.advance_time(LEASE_DURATION)

    assert await deliver_batch(context, PUSH) == 0


@pytest.mark.parametrize(("delay_s", "expected_count"), [(3, 0), (4, 1)])
async def test_second_failure_doubles_retry_delay(
    context, database, user, clock, push_relay, delay_s, expected_count
):
    push_relay.stop_serving()
    await notify_user(database, user)
    await deliver_batch(context, PUSH)
    clock.advance_time(timedelta(seconds=2))
    await deliver_batch(context, PUSH)
    clock.advance_time(timedelta(seconds=delay_s))

    assert await deliver_batch(context, PUSH) == expected_count


async def test_push_is_retried_after_server_error(context, database, user, clock, push_relay):
    push_relay.status_code = 503
    await notify_user(database, user)
    await deliver_batch(context, PUSH)
    clock.advance_time(timedelta(seconds=2))

    await deliver_batch(context, PUSH)

    assert push_relay.list_tokens() == ["phone", "phone"]


async def test_expired_push_is_not_sent(context, database, user, push_relay):
    await notify_user(database, user, now=NOW - DELIVERY_LIFETIMES[PUSH])

    await deliver_batch(context, PUSH)

    assert push_relay.notifications == []


async def test_invalid_token_is_removed(context, database, user, push_relay):
    push_relay.set_push_error("BadDeviceToken")
    await notify_user(database, user)
    await deliver_batch(context, PUSH)

    await notify_user(database, user)

    assert await deliver_batch(context, PUSH) == 0


async def test_entry_locked_by_another_worker_is_skipped(context, database, user):
    await notify_user(database, user)

    async with database.create_session() as session:
        await claim_deliveries(session, PUSH, max_count=1, now=NOW)

        assert await deliver_batch(context, PUSH) == 0


@pytest.mark.parametrize(("delay", "expected_count"), [(timedelta(0), 0), (LEASE_DURATION, 1)])
async def test_entry_of_crashed_worker_is_due_after_lease(
    context, database, user, clock, delay, expected_count
):
    await notify_user(database, user)
    async with database.create_session() as session:
        await claim_deliveries(session, PUSH, max_count=1, now=NOW)
        await session.commit()
    clock.advance_time(delay)

    assert await deliver_batch(context, PUSH) == expected_count


async def test_each_session_gets_push(context, database, users, user, push_relay):
    await register_token(await users.create_user(user.email), "tablet")
    await notify_user(database, user)

    await deliver_batch(context, PUSH)

    assert sorted(push_relay.list_tokens()) == ["phone", "tablet"]


async def test_new_token_replaces_token_of_session(context, database, user, push_relay):
    await register_token(user, "rotated")
    await notify_user(database, user)

    await deliver_batch(context, PUSH)

    assert push_relay.list_tokens() == ["rotated"]


async def test_token_moves_to_latest_session(context, database, users, user, push_relay):
    next_user = await users.create_user()
    await notify_user(database, user, body="For the previous user")
    await register_token(next_user, "phone")
    await notify_user(database, next_user, body="For the next user")

    await deliver_batch(context, PUSH)

    [push] = push_relay.notifications
    assert "For the next user" in push["message"]


async def test_sign_out_drops_queued_push(context, database, user, push_relay):
    await notify_user(database, user)
    await user.delete("/auth/session")

    await deliver_batch(context, PUSH)

    assert push_relay.notifications == []


async def test_long_text_fits_push_payload(context, database, user, push_relay):
    await notify_user(database, user, body="🚁" * 2000)

    await deliver_batch(context, PUSH)

    assert len(json.dumps(push_relay.notifications[0], ensure_ascii=False).encode()) < 4096


async def test_email_is_retried_after_failure(context, database, user, clock, mail_sender):
    mail_sender.is_available = False
    await notify_user(database, user, body="Land {now}", sends_email=True)
    await deliver_batch(context, EMAIL)
    mail_sender.is_available = True
    clock.advance_time(timedelta(seconds=2))

    await deliver_batch(context, EMAIL)

    [mail] = mail_sender.mails
    assert mail.recipient == user.email
    assert "Land {now}" in mail.body


@pytest.mark.parametrize(("outage_days", "expected_count"), [(3, 1), (7, 0)])
async def test_email_is_retried_for_seven_days(
    context, database, user, mail_sender, outage_days, expected_count
):
    await notify_user(database, user, now=NOW - timedelta(days=outage_days), sends_email=True)

    await deliver_batch(context, EMAIL)

    assert len(mail_sender.mails) == expected_count


async def test_ordinary_notice_queues_no_email(context, database, user):
    await notify_user(database, user)

    assert await deliver_batch(context, EMAIL) == 0
