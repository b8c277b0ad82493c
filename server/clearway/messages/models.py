from datetime import datetime
from uuid import UUID

from sqlmodel import Field, Index, SQLModel


class MessageRow(SQLModel, table=True):
    __tablename__ = "message"
    __table_args__ = (Index("ix_message_plan_id_sent_at", "plan_id", "sent_at", "id"),)

    id: UUID = Field(primary_key=True)
    plan_id: UUID = Field(foreign_key="flight_plan.id", ondelete="CASCADE")
    # A copy of the plan's operator, which determines a reader's side of the thread.
    operator_id: UUID
    sender_id: UUID | None = Field(foreign_key="user_account.id", ondelete="SET NULL", index=True)
    # The sender's name is read from this record, so that account deletion erases it.
    sender_pilot_id: UUID | None = Field(foreign_key="pilot.id", ondelete="SET NULL", index=True)
    is_from_authority: bool
    body: str
    sent_at: datetime
    read_at: datetime | None = None
