"""Push notifications through a gorush relay (https://github.com/appleboy/gorush)."""

import asyncio
import json
from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol

import httpx
from pydantic import BaseModel, ValidationError

from clearway.logs.exceptions import describe_exception

RELAY_TIMEOUT_S = 5
# APNs reasons and FCM messages that concern only the token, in lowercase. gorush forwards no code.
INVALID_TOKEN_ERRORS = (
    "baddevicetoken",
    "expiredtoken",
    "unregistered",
    "notregistered",
    "invalidregistration",
    "requested entity was not found",
    "not a valid fcm registration token",
)


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


RELAY_PLATFORM_CODES = {PushPlatform.IOS: 1, PushPlatform.ANDROID: 2}


@dataclass(frozen=True)
class Push:
    token: str
    platform: PushPlatform
    title: str
    body: str
    android_channel_id: str
    data: dict[str, str]
    is_time_sensitive: bool = False


class PushError(Exception):
    """The push was not sent, and a retry may succeed."""


class InvalidPushTokenError(Exception):
    """APNs or FCM will never accept the token."""


class PushSender(Protocol):
    async def send_push(self, push: Push) -> None:
        """Return once `push` is accepted, or raise `PushError` or `InvalidPushTokenError`."""


class RelayFailure(BaseModel):
    error: str


class RelayResponse(BaseModel):
    counts: int
    logs: list[RelayFailure]


class RelayPushSender:
    """gorush reports failures in its response only if its `core.sync` option is true."""

    def __init__(self, relay_url: str, ios_topic: str) -> None:
        self._relay_url = relay_url
        self._ios_topic = ios_topic
        self._ssl_context = httpx.create_ssl_context()

    async def send_push(self, push: Push) -> None:
        response = await self._post_notification(self._create_notification(push))
        if response.logs:
            # A transport error quotes the APNs URL, which ends with the token.
            reason = response.logs[0].error.replace(push.token, "<token>")
            if any(error in reason.lower() for error in INVALID_TOKEN_ERRORS):
                raise InvalidPushTokenError(reason)
            raise PushError(reason)
        if response.counts == 0:
            raise PushError(f"relay has platform={push.platform} disabled")

    async def _post_notification(self, notification: dict[str, object]) -> RelayResponse:
        try:
            async with (
                asyncio.timeout(RELAY_TIMEOUT_S),
                httpx.AsyncClient(base_url=self._relay_url, verify=self._ssl_context) as client,
            ):
                response = await client.post("/api/push", json={"notifications": [notification]})
            if not response.is_success:
                raise PushError(f"relay returned status_code={response.status_code}")
            return RelayResponse.model_validate_json(response.content)
        except (httpx.HTTPError, TimeoutError, ValidationError) as error:
            raise PushError(describe_exception(error)) from error

    def _create_notification(self, push: Push) -> dict[str, object]:
        notification: dict[str, object] = {
            "tokens": [push.token],
            "platform": RELAY_PLATFORM_CODES[push.platform],
            "title": push.title,
            "message": push.body,
            "priority": "high",
            "sound": "default",
        }
        # expo-notifications reads `content.data` from the `body` key: an object on iOS, and a JSON
        # string on Android.
        if push.platform == PushPlatform.IOS:
            return notification | {
                "data": {"body": push.data},
                "topic": self._ios_topic,
                "push_type": "alert",
                "interruption_level": "time-sensitive" if push.is_time_sensitive else "active",
            }
        android = {"priority": "high", "notification": {"channel_id": push.android_channel_id}}
        return notification | {"data": {"body": json.dumps(push.data)}, "android": android}
