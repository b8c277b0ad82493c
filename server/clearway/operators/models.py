from datetime import datetime
from uuid import UUID

from sqlmodel import Field, Index, SQLModel

from clearway.operators.enums import OperatorStatus, OperatorType, ReviewAction


class OperatorRow(SQLModel, table=True):
    """Every write to an operator's records locks this row first."""

    __tablename__ = "operator"
    __table_args__ = (Index("ix_operator_review_order", "status", "submitted_at", "id"),)

    id: UUID = Field(primary_key=True)
    # None once the owner has deleted the account.
    owner_user_id: UUID | None = Field(
        foreign_key="user_account.id", ondelete="SET NULL", unique=True
    )
    type: OperatorType
    legal_name: str
    registration_no: str
    country: str
    status: OperatorStatus = OperatorStatus.DRAFT
    status_reason: str | None = None
    version: int = 1
    has_uploaded_insurance: bool = False
    submitted_at: datetime | None = None
    deleted_at: datetime | None = None


class OperatorDecisionRow(SQLModel, table=True):
    """The audit record of an approver's decision."""

    __tablename__ = "operator_decision"

    operator_id: UUID = Field(foreign_key="operator.id", ondelete="CASCADE", primary_key=True)
    reviewed_version: int = Field(primary_key=True)
    reviewer_id: UUID | None = Field(foreign_key="user_account.id", ondelete="SET NULL", index=True)
    action: ReviewAction
    reason: str | None
    decided_at: datetime
