"""The plan's row lock guards both tables. `sequence_number` counts from 1 within a plan."""

from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlmodel import Field, Index, SQLModel, UniqueConstraint, text

from clearway.checks.schemas import ZoneSummary
from clearway.clearances.enums import OPEN_CLEARANCE_STATUSES, ClearanceStatus, LandingCause
from clearway.database.json_column import PydanticJson


class ClearanceRow(SQLModel, table=True):
    __tablename__ = "clearance"
    __table_args__ = (
        UniqueConstraint("plan_id", "sequence_number"),
        Index("ix_clearance_queue_order", "status", "requested_at", "id"),
        Index(
            "ix_clearance_open_plan",
            "plan_id",
            unique=True,
            postgresql_where=text("status IN ('PENDING', 'GRANTED')"),
        ),
    )

    id: UUID = Field(primary_key=True)
    plan_id: UUID = Field(foreign_key="flight_plan.id", ondelete="CASCADE")
    sequence_number: int
    requested_at: datetime
    lat: float
    lng: float
    expires_at: datetime
    status: ClearanceStatus = ClearanceStatus.PENDING
    valid_from: datetime | None = None
    valid_until: datetime | None = None
    reason: str | None = None
    reviewer_id: UUID | None = Field(
        default=None, foreign_key="user_account.id", ondelete="SET NULL", index=True
    )
    decided_at: datetime | None = None
    revoker_id: UUID | None = Field(
        default=None, foreign_key="user_account.id", ondelete="SET NULL", index=True
    )
    revoked_at: datetime | None = None

    def is_overdue(self, now: datetime) -> bool:
        return self.status == ClearanceStatus.PENDING and self.expires_at <= now

    def get_status(self, now: datetime) -> ClearanceStatus:
        """Include an expiry that is due but not yet stored."""
        return ClearanceStatus.EXPIRED if self.is_overdue(now) else self.status

    def is_open(self, now: datetime) -> bool:
        return self.get_status(now) in OPEN_CLEARANCE_STATUSES


class LandingOrderRow(SQLModel, table=True):
    __tablename__ = "landing_order"
    __table_args__ = (UniqueConstraint("plan_id", "sequence_number"),)

    id: UUID = Field(primary_key=True)
    plan_id: UUID = Field(foreign_key="flight_plan.id", ondelete="CASCADE")
    sequence_number: int
    # Access depends on this column and not on membership, so a removed pilot keeps it.
    pilot_user_id: UUID | None = Field(
        foreign_key="user_account.id", ondelete="SET NULL", index=True
    )
    issuer_id: UUID | None = Field(foreign_key="user_account.id", ondelete="SET NULL", index=True)
    cause: LandingCause
    reason: str | None
    zones: list[ZoneSummary] = Field(sa_type=PydanticJson(TypeAdapter(list[ZoneSummary])))
    issued_at: datetime
    acknowledged_at: datetime | None = None
