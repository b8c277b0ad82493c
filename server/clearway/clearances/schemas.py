from datetime import datetime
from uuid import UUID

from pydantic import Field

from clearway.checks.schemas import ZoneSummary
from clearway.clearances.enums import ClearanceStatus, LandingCause
from clearway.schemas import ApiModel


class Clearance(ApiModel):
    id: UUID
    plan_id: UUID
    requested_at: datetime
    lat: float
    lng: float
    status: ClearanceStatus
    expires_at: datetime = Field(description="When the request expires if it is still pending.")
    decided_at: datetime | None = Field(description="When it was granted or refused.")
    valid_from: datetime | None = Field(description="Null unless it was granted.")
    valid_until: datetime | None = Field(
        description="Null unless it was granted. The plan's end, or its earlier completion."
    )
    revoked_at: datetime | None
    reason: str | None = Field(description="The approver's reason to refuse or revoke.")


class LandingOrder(ApiModel):
    id: UUID
    plan_id: UUID
    cause: LandingCause
    reason: str | None = Field(description="The approver's text; null for an automatic order.")
    zones: list[ZoneSummary] = Field(description="For `zonesChanged`; strictest first.")
    issued_at: datetime
    acknowledged_at: datetime | None
