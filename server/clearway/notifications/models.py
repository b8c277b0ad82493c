from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, Index, SQLModel, text

from clearway.gateways.push import PushPlatform
from clearway.notifications.enums import DeliveryChannel, NotificationKind, NotificationTargetType


class NotificationRow(SQLModel, table=True):
    """The text is rendered on each read, so it follows the user's current language."""

    __tablename__ = "notification"
    __table_args__ = (
        Index("ix_notification_user_id_sent_at", "user_id", "sent_at", "id"),
        Index("ix_notification_unread", "user_id", "kind", postgresql_where=text("NOT read")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE")
    kind: NotificationKind
    template: str
    parameters: dict[str, str] = Field(sa_type=JSONB)
    target_type: NotificationTargetType
    target_id: str
    sent_at: datetime = Field(index=True)
    read: bool = False


class PushTokenRow(SQLModel, table=True):
    __tablename__ = "push_token"

    token: str = Field(primary_key=True)
    session_id: UUID = Field(foreign_key="user_session.id", ondelete="CASCADE", unique=True)
    platform: PushPlatform


class DeliveryRow(SQLModel, table=True):
    """An outbox entry: one notification to send to one device or by email."""

    __tablename__ = "notification_delivery"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    notification_id: UUID = Field(foreign_key="notification.id", ondelete="CASCADE", index=True)
    channel: DeliveryChannel
    # With a foreign key, a concurrent sign-out would fail the notifying transaction.
    session_id: UUID | None
    attempt_count: int = 0
    next_attempt_at: datetime = Field(index=True)
