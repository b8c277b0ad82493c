from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlmodel import Field, Index, SQLModel, text

from clearway.database.json_column import PydanticJson
from clearway.flight_logs.enums import Deviation
from clearway.plans.snapshots import DroneSnapshot, PilotSnapshot


class FlightLogRow(SQLModel, table=True):
    __tablename__ = "flight_log"
    __table_args__ = (
        # The included columns let a summary run as an index-only scan.
        Index(
            "ix_flight_log_operator_order",
            "operator_id",
            "actual_start",
            "id",
            postgresql_include=["drone_id", "pilot_id", "duration_s", "incident"],
        ),
        Index("ix_flight_log_drone_order", "drone_id", "actual_start", "id"),
        Index("ix_flight_log_pilot_order", "pilot_id", "actual_start", "id"),
        Index(
            "ix_flight_log_incident_order",
            "operator_id",
            "actual_start",
            "id",
            postgresql_where=text("incident"),
        ),
    )

    id: UUID = Field(primary_key=True)
    operator_id: UUID = Field(foreign_key="operator.id", ondelete="CASCADE")
    plan_id: UUID | None = Field(foreign_key="flight_plan.id", ondelete="CASCADE", index=True)
    plan_reference: str | None
    purpose: str = ""
    drone_id: UUID = Field(foreign_key="drone.id", ondelete="CASCADE")
    pilot_id: UUID = Field(foreign_key="pilot.id", ondelete="CASCADE")
    drone: DroneSnapshot = Field(sa_type=PydanticJson(TypeAdapter(DroneSnapshot)))
    pilot: PilotSnapshot | None = Field(sa_type=PydanticJson(TypeAdapter(PilotSnapshot)))

    actual_start: datetime
    actual_end: datetime
    duration_s: int
    max_height_m: int
    incident: bool
    notes: str
    deviations: list[Deviation] = Field(sa_type=PydanticJson(TypeAdapter(list[Deviation])))
    created_at: datetime
    corrected_at: datetime | None = None
