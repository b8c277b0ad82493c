from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import BaseModel, Field

from clearway.gateways.push import PushPlatform
from clearway.notifications.enums import (
    NotificationCategory,
    NotificationKind,
    NotificationTargetType,
)
from clearway.pagination import Page
from clearway.schemas import ApiModel


class Notification(ApiModel):
    id: UUID
    user_id: UUID
    kind: NotificationKind
    category: NotificationCategory
    target_type: NotificationTargetType
    target_id: str
    title: str
    body: str
    sent_at: datetime
    read: bool


class NotificationPage(Page[Notification]):
    unread_count: int


class PushTokenRequest(ApiModel):
    token: str = Field(min_length=1, max_length=1024, pattern=r"^[A-Za-z0-9_:-]+$")
    platform: PushPlatform


class NotificationBroadcast(BaseModel):
    """Carries only ids, because a notification's text can exceed the payload limit."""

    type: Literal["notification"] = "notification"
    user_ids_by_notification_id: dict[UUID, UUID]
