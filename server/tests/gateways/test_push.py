from dataclasses import replace

import pytest

from clearway.gateways.push import (
    InvalidPushTokenError,
    Push,
    PushError,
    PushPlatform,
    RelayPushSender,
)

PUSH = Push("abc123", PushPlatform.IOS, "Title", "Body", "planStatus", {"targetId": "1"})
COMMON_FIELDS = {
    "tokens": ["abc123"],
    "title": "Title",
    "message": "Body",
    "priority": "high",
    "sound": "default",
}
IOS_FIELDS = {
    "platform": 1,
    "data": {"body": {"targetId": "1"}},
    "topic": "org.example.app",
    "push_type": "alert",
    "interruption_level": "active",
}
ANDROID_FIELDS = {
    "platform": 2,
    "data": {"body": '{"targetId": "1"}'},
    "android": {"priority": "high", "notification": {"channel_id": "planStatus"}},
}


@pytest.fixture
def sender(push_relay):
    return RelayPushSender(push_relay.url, "org.example.app")


@pytest.mark.parametrize(
    ("platform", "expected_fields"),
    [
        (PushPlatform.IOS, IOS_FIELDS),
        (PushPlatform.ANDROID, ANDROID_FIELDS),
    ],
)
async def test_request_has_platform_fields(sender, push_relay, platform, expected_fields):
    await sender.send_push(replace(PUSH, platform=platform))

    assert push_relay.notifications == [COMMON_FIELDS | expected_fields]


@pytest.mark.parametrize(
    ("error", "expected_class"),
    [
        ("BadDeviceToken", InvalidPushTokenError),
        ("Unregistered", InvalidPushTokenError),
        ("InvalidRegistration", InvalidPushTokenError),
        ("Requested entity was not found.", InvalidPushTokenError),
        ("TooManyRequests", PushError),
        ("ExpiredProviderToken", PushError),
        ("DeviceTokenNotForTopic", PushError),
    ],
)
async def test_push_error_is_classified(sender, push_relay, error, expected_class):
    push_relay.set_push_error(error)

    with pytest.raises(expected_class):
        await sender.send_push(PUSH)


async def test_error_omits_token(sender, push_relay):
    push_relay.set_push_error("Post /3/device/abc123: timeout")

    with pytest.raises(PushError, match="device/<token>: timeout"):
        await sender.send_push(PUSH)


@pytest.mark.parametrize("response", [{"counts": 0, "logs": []}, "unexpected"])
async def test_unconfirmed_push_fails(sender, push_relay, response):
    push_relay.response = response

    with pytest.raises(PushError):
        await sender.send_push(PUSH)


async def test_push_fails_when_relay_is_down(sender, push_relay):
    push_relay.stop_serving()

    with pytest.raises(PushError, match="ConnectError"):
        await sender.send_push(PUSH)
