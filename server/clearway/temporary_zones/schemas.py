from datetime import datetime
from uuid import UUID

from pydantic import Field

from clearway.checks.area import Area
from clearway.fields import Name, UtcTime
from clearway.pagination import Page
from clearway.reviews.schemas import Reason
from clearway.schemas import ApiModel
from clearway.zones.enums import Restriction

MAX_ZONE_HEIGHT_M = 10_000


class TemporaryZoneRequest(ApiModel):
    name: Name
    area: Area
    lower_m: float = Field(ge=0, le=MAX_ZONE_HEIGHT_M, description="Floor above ground.")
    upper_m: float = Field(ge=1, le=MAX_ZONE_HEIGHT_M, description="Ceiling above ground.")
    start: UtcTime = Field(description="A past time means now.")
    end: UtcTime
    restriction: Restriction
    reason: Reason = Field(description="Published as the zone's `ruleText`.")


class TemporaryZone(TemporaryZoneRequest):
    id: UUID = Field(description="Differs from the zone's id in `GET /zones`.")
    published_at: datetime
    ended_at: datetime | None = Field(description="Set when an approver ends it early.")


class TemporaryZonePage(Page[TemporaryZone]):
    pass


class TemporaryZoneImpact(ApiModel):
    plan_count: int = Field(description="Plans that would be rejected or return to the queue.")
    flight_count: int = Field(description="Active flights that would have to land.")
