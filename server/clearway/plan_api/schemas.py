from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from clearway.checks.area import Area
from clearway.checks.enums import Category, Verdict
from clearway.checks.schemas import ZoneSummary
from clearway.clearances.schemas import Clearance, LandingOrder
from clearway.documents.schemas import Document
from clearway.fields import BLANK_AS_NONE, OptionalName, UtcTime
from clearway.messages.schemas import Message
from clearway.operators.schemas import Operator
from clearway.pagination import Page, PageQuery
from clearway.pilots.schemas import PilotContact
from clearway.plans.enums import (
    PlanAction,
    PlanActor,
    PlanStatus,
    PlanStatusReason,
    PlanTab,
    SubmissionBlocker,
)
from clearway.plans.snapshots import DroneSnapshot, PilotSnapshot
from clearway.reviews.schemas import Reason
from clearway.schemas import ApiModel
from clearway.versions import ExpectedVersion


class Plan(ApiModel):
    id: UUID
    operator_id: UUID
    reference: str = Field(description="A short identifier to read out, such as `7K4-Q2M`.")
    version: int
    status: PlanStatus
    status_reason: PlanStatusReason | None
    area: Area
    max_height_m: float
    start: datetime
    end: datetime
    category: Category
    purpose: str
    notes: str
    drone_id: UUID | None
    pilot_id: UUID | None
    drone: DroneSnapshot | None
    pilot: PilotSnapshot | None = Field(description="Also null after an account deletion.")
    operator_name: str
    verdict: Verdict | None = Field(description="Null until the plan is submitted.")
    ats_coordination: bool
    needs_clearance: bool
    zones: list[ZoneSummary] = Field(description="The zones that count, strictest first.")
    conditions: str | None
    reject_reason: str | None = Field(description="Null for an automatic rejection.")
    created_at: datetime
    submitted_at: datetime | None
    updated_at: datetime
    unread_message_count: int
    is_awaiting_reply: bool = Field(description="The authority wrote the last message.")
    clearance: Clearance | None = Field(description="The latest request.")
    clearance_opens_at: datetime | None = Field(description="Null unless `needsClearance`.")
    landing_order: LandingOrder | None = Field(description="The latest order.")
    log_count: int
    available_actions: list[PlanAction]


class PlanEvent(ApiModel):
    version: int = Field(description="The plan's version after the event; unique in a plan.")
    from_status: PlanStatus
    to_status: PlanStatus
    actor: PlanActor
    reason: PlanStatusReason | None
    note: str | None = Field(description="The approver's conditions or rejection reason.")
    occurred_at: datetime


class PlanDetail(Plan):
    operator_registration_no: str
    events: list[PlanEvent] = Field(description="Oldest first; empty for a draft.")
    last_message: Message | None
    landing_orders: list[LandingOrder] = Field(description="Oldest first.")
    submission_blockers: list[SubmissionBlocker] = Field(description="Empty unless a draft.")
    reviewer_id: UUID | None = Field(
        description="Null while undecided, and after an automatic decision."
    )
    server_time: datetime


class PlanQuery(PageQuery):
    tab: PlanTab
    from_time: UtcTime | None = Field(
        default=None, alias="from", description="Only plans that end after this time."
    )
    to_time: UtcTime | None = Field(
        default=None, alias="to", description="Only plans that start before this time."
    )


class PlanPage(Page[Plan]):
    pending_count: int | None = Field(
        description="The size of the pending tab within `from` and `to`. Null after the first page."
    )


class QueueQuery(PageQuery):
    search: OptionalName = Field(
        default=None,
        description="Part of the reference, purpose, pilot's name, operator's name or number.",
    )
    category: Category | None = None
    ats_coordination: bool | None = None
    needs_clearance: bool | None = None


class QueuePlan(Plan):
    overlap_count: int


class QueuePage(Page[QueuePlan]):
    total_count: int | None = Field(
        description="The number of plans that match the filters. Null after the first page."
    )


class PlanReview(ApiModel):
    """`operator` and `pilot` are the current records, not the plan's snapshots."""

    plan: PlanDetail
    operator: Operator
    pilot: PilotContact
    documents: list[Document] = Field(description="The operator's and the pilot's.")
    overlapping_plans: list[Plan]
    is_own_operator: bool = Field(description="The approver belongs to it and cannot decide.")


class ApprovalRequest(ApiModel):
    expected_version: ExpectedVersion
    conditions: Annotated[Reason | None, BLANK_AS_NONE] = None


class RejectionRequest(ApiModel):
    expected_version: ExpectedVersion
    reason: Reason
