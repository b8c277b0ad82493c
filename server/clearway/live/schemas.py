from enum import IntEnum
from typing import Literal

from pydantic import Field, RootModel

from clearway.live.events import ChangedEvent
from clearway.notifications.schemas import Notification
from clearway.schemas import ApiModel


class CloseCode(IntEnum):
    TOO_MANY_MESSAGES = 1008
    MESSAGE_TOO_BIG = 1009
    TRY_AGAIN_LATER = 1013
    UNAUTHENTICATED = 4401
    # Distinct from UNAUTHENTICATED, so that a slow network does not sign the user out.
    AUTHENTICATION_TIMEOUT = 4408
    REPLACED = 4409


class AuthenticationMessage(ApiModel):
    token: str


class ReadyEvent(ApiModel):
    type: Literal["ready"] = "ready"


class PingEvent(ApiModel):
    type: Literal["ping"] = "ping"


class NotificationEvent(ApiModel):
    type: Literal["notification"] = "notification"
    notification: Notification


ServerEvent = ReadyEvent | PingEvent | NotificationEvent | ChangedEvent


class LiveEvent(RootModel[ServerEvent]):
    """A message from the server on the `/events` WebSocket."""

    root: ServerEvent = Field(discriminator="type")
