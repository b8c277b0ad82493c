from datetime import date, datetime
from uuid import UUID

from sqlmodel import Field, Index, SQLModel, text

from clearway.pilots.enums import PilotStatus


class PilotRow(SQLModel, table=True):
    """An active row makes its user a member of its operator."""

    __tablename__ = "pilot"
    __table_args__ = (
        Index(
            "ix_pilot_active_user",
            "user_id",
            unique=True,
            postgresql_where=text("status = 'ACTIVE'"),
        ),
    )

    id: UUID = Field(primary_key=True)
    operator_id: UUID = Field(foreign_key="operator.id", ondelete="CASCADE", index=True)
    user_id: UUID | None = Field(
        default=None, foreign_key="user_account.id", ondelete="SET NULL", index=True
    )
    invite_email: str = Field(index=True)
    name: str | None = None
    phone: str | None = None
    cert_no: str | None = None
    cert_expires: date | None = None
    status: PilotStatus
    # False once the row is anonymized, or superseded by a new invitation to the same email.
    is_listed: bool = True
    created_at: datetime


class InvitationMailRow(SQLModel, table=True):
    """One email of an invitation, which a rate limit counts."""

    __tablename__ = "invitation_mail"

    pilot_id: UUID = Field(foreign_key="pilot.id", ondelete="CASCADE", primary_key=True)
    request_id: UUID = Field(primary_key=True)
    sent_at: datetime


class DroneAssignmentRow(SQLModel, table=True):
    __tablename__ = "drone_assignment"

    pilot_id: UUID = Field(foreign_key="pilot.id", ondelete="CASCADE", primary_key=True)
    drone_id: UUID = Field(foreign_key="drone.id", ondelete="CASCADE", primary_key=True, index=True)
