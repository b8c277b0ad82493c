from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from clearway.checks.enums import Category
from clearway.checks.schemas import CheckRequest
from clearway.fields import MULTI_LINE, SINGLE_LINE
from clearway.plans.enums import BookingWarning, SubmissionBlocker
from clearway.schemas import ApiModel


class PlanRequest(CheckRequest):
    """A draft may lack `droneId`, `pilotId` and `purpose`."""

    category: Category = Category.OPEN
    purpose: Annotated[str, Field(max_length=120), SINGLE_LINE] = ""
    notes: Annotated[str, Field(max_length=2000), MULTI_LINE] = ""
    drone_id: UUID | None = None
    pilot_id: UUID | None = None


class PreflightRequest(PlanRequest):
    plan_id: UUID | None = Field(default=None, description="Excluded from the own bookings.")


class Preflight(ApiModel):
    submission_blockers: list[SubmissionBlocker] = Field(description="In display order.")
    earliest_start: datetime | None = Field(
        description="For the verdict `approvalRequired`: a start that stays valid for 5 min."
    )
    warnings: list[BookingWarning] = Field(description="They never block a submission.")
