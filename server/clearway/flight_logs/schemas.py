from datetime import datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from clearway.fields import MULTI_LINE, SINGLE_LINE, UtcTime
from clearway.flight_logs.enums import Deviation, ExportFormat, FlightLogAction
from clearway.pagination import Page, PageQuery
from clearway.plans.snapshots import DroneSnapshot, PilotSnapshot
from clearway.schemas import ApiModel
from clearway.translations import Language

MAX_LOGGED_HEIGHT_M = 10_000
TIME_ZONE_NAMES = available_timezones()


def _validate_time_zone_name(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise PydanticCustomError("unknown_time_zone", "value is not an IANA time zone name")
    return name


TimeZoneName = Annotated[str, AfterValidator(_validate_time_zone_name)]


class FlightLogRequest(ApiModel):
    plan_id: UUID | None = None
    drone_id: UUID
    pilot_id: UUID
    actual_start: UtcTime = Field(description="Error codes: `startInFuture`, `timeOutOfRange`.")
    actual_end: UtcTime = Field(
        description="Error codes: `endNotAfterStart`, `durationTooLong` (24 h), `endInFuture`."
    )
    max_height_m: int = Field(ge=0, le=MAX_LOGGED_HEIGHT_M, strict=True)
    incident: bool = False
    notes: Annotated[str, Field(max_length=2000), MULTI_LINE] = ""
    purpose: Annotated[str, Field(max_length=120), SINGLE_LINE] | None = Field(
        default=None,
        description="For a flight without a plan; a plan supplies its own. Null keeps the value.",
    )


class FlightLog(ApiModel):
    id: UUID
    operator_id: UUID
    plan_id: UUID | None
    plan_reference: str | None
    purpose: str = Field(description="Can be empty.")
    drone_id: UUID
    pilot_id: UUID
    drone: DroneSnapshot
    pilot: PilotSnapshot | None = Field(description="Null once the pilot's account is deleted.")
    actual_start: datetime
    actual_end: datetime
    duration_s: int
    max_height_m: int
    incident: bool
    notes: str
    deviations: list[Deviation] = Field(description="The most serious first.")
    created_at: datetime
    corrected_at: datetime | None
    available_actions: list[FlightLogAction]


class FlightLogPage(Page[FlightLog]):
    pass


class FlightLogFilters(ApiModel):
    from_time: UtcTime | None = Field(
        default=None, alias="from", description="Only flights that start at or after this time."
    )
    to_time: UtcTime | None = Field(
        default=None, alias="to", description="Only flights that start before this time."
    )
    drone_id: UUID | None = None
    pilot_id: UUID | None = None
    incident: bool | None = None


class FlightLogQuery(FlightLogFilters, PageQuery):
    pass


class SummaryQuery(FlightLogFilters):
    time_zone: TimeZoneName = "UTC"


class ExportQuery(SummaryQuery):
    format: ExportFormat
    language: Language = Language.EN
    former_operator_id: UUID | None = Field(
        default=None, description="Selects the user's own flights for one of `formerOperators`."
    )


class FormerOperator(ApiModel):
    """An operator with logs of the user's removed pilot records."""

    id: UUID
    legal_name: str | None = Field(description="Null once the operator is closed.")
    flight_count: int
    last_flight_at: datetime


class FlightTotals(ApiModel):
    flight_count: int
    duration_s: int
    incident_count: int


class MonthTotals(FlightTotals):
    month: str = Field(description="YYYY-MM of the take-off in `timeZone`.")


class DroneTotals(FlightTotals):
    drone_id: UUID
    name: str = Field(description="The current name.")


class PilotTotals(FlightTotals):
    pilot_id: UUID
    name: str | None = Field(description="The current name. Null once the account is deleted.")


class FlightLogSummary(ApiModel):
    totals: FlightTotals
    by_month: list[MonthTotals] = Field(description="Oldest first. Omits months without flights.")
    by_drone: list[DroneTotals] = Field(description="Longest duration first.")
    by_pilot: list[PilotTotals] = Field(description="Longest duration first.")
