from datetime import date
from uuid import UUID

from sqlmodel import Field, SQLModel


class SentReminderRow(SQLModel, table=True):
    """The latest reminder that was sent for one expiry date."""

    __tablename__ = "sent_reminder"

    # A document's id, or a pilot's id for a certificate.
    subject_id: UUID = Field(primary_key=True)
    expiry_date: date = Field(primary_key=True)
    lead_days: int
