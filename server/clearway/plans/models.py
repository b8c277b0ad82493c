from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlmodel import Field, Index, SQLModel, column, text

from clearway.checks.area import Area
from clearway.checks.enums import Category, Verdict
from clearway.database.json_column import PydanticJson
from clearway.plans.enums import STATUSES_BY_TAB, PlanActor, PlanStatus, PlanStatusReason
from clearway.plans.snapshots import DroneSnapshot, PilotSnapshot, ZoneSnapshot

# PostgreSQL reads an indexed expression from the index only if a query repeats it exactly.
SEARCH_EXPRESSIONS = (
    "lower(reference)",
    "lower(replace(reference, '-', ''))",
    "lower(purpose)",
    "lower(pilot ->> 'name')",
)


class PlanRow(SQLModel, table=True):
    """Only `transition_plans` writes `status`."""

    __tablename__ = "flight_plan"
    __table_args__ = (
        Index("ix_flight_plan_operator_order", "operator_id", "status", "start", "id"),
        # The included columns are those of the queue's filters and search.
        Index(
            "ix_flight_plan_queue_order",
            "submitted_at",
            "id",
            *map(text, SEARCH_EXPRESSIONS),
            postgresql_include=[
                "category",
                "ats_coordination",
                "needs_clearance",
                "operator_id",
                "reference",
                "purpose",
                "pilot",
            ],
            postgresql_where=column("status") == PlanStatus.SUBMITTED.name,
        ),
        Index("ix_flight_plan_extent", "status", "start", "end", "west", "east", "south", "north"),
        # A scan of several statuses in ix_flight_plan_operator_order is not ordered by `start`.
        # The included columns let a tab's count run as an index-only scan.
        *(
            Index(
                f"ix_flight_plan_{tab}_order",
                "operator_id",
                "start",
                "id",
                postgresql_include=["end", "creator_id", "pilot_id"],
                postgresql_where=column("status").in_([status.name for status in statuses]),
            )
            for tab, statuses in STATUSES_BY_TAB.items()
        ),
    )

    id: UUID = Field(primary_key=True)
    reference: str = Field(unique=True)
    version: int = 1
    operator_id: UUID = Field(foreign_key="operator.id", ondelete="CASCADE")
    creator_id: UUID | None = Field(foreign_key="user_account.id", ondelete="SET NULL", index=True)

    area: Area = Field(sa_type=PydanticJson(TypeAdapter(Area)))
    # The bounding box of `area`, in degrees.
    west: float
    south: float
    east: float
    north: float
    max_height_m: float
    start: datetime
    end: datetime
    category: Category
    purpose: str
    notes: str
    drone_id: UUID | None = Field(foreign_key="drone.id", ondelete="CASCADE", index=True)
    pilot_id: UUID | None = Field(foreign_key="pilot.id", ondelete="CASCADE", index=True)
    drone: DroneSnapshot | None = Field(sa_type=PydanticJson(TypeAdapter(DroneSnapshot)))
    pilot: PilotSnapshot | None = Field(sa_type=PydanticJson(TypeAdapter(PilotSnapshot)))

    # Set at submission, and updated by each revision that changes `zones`.
    verdict: Verdict | None = None
    ats_coordination: bool = False
    needs_clearance: bool = False
    zones: list[ZoneSnapshot] = Field(
        default_factory=list, sa_type=PydanticJson(TypeAdapter(list[ZoneSnapshot]))
    )
    zone_revision: int | None = None

    status: PlanStatus = PlanStatus.DRAFT
    status_reason: PlanStatusReason | None = None
    conditions: str | None = None
    reject_reason: str | None = None
    # The `valid_from` of the granted clearance, from which the plan activates.
    cleared_from: datetime | None = None
    log_count: int = 0
    created_at: datetime
    submitted_at: datetime | None = None
    updated_at: datetime


class PlanEventRow(SQLModel, table=True):
    """One status change. `version` is the plan's version after it."""

    __tablename__ = "plan_event"

    plan_id: UUID = Field(foreign_key="flight_plan.id", ondelete="CASCADE", primary_key=True)
    version: int = Field(primary_key=True)
    from_status: PlanStatus
    to_status: PlanStatus
    actor: PlanActor
    actor_id: UUID | None = Field(foreign_key="user_account.id", ondelete="SET NULL", index=True)
    reason: PlanStatusReason | None
    note: str | None
    zone_revision: int | None
    occurred_at: datetime
