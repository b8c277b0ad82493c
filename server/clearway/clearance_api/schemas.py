from datetime import datetime
from uuid import UUID

from pydantic import Field

from clearway.clearances.schemas import LandingOrder
from clearway.geojson import Latitude, Longitude
from clearway.pagination import Page, PageQuery
from clearway.plan_api.schemas import Plan
from clearway.reviews.schemas import Reason
from clearway.schemas import ApiModel


class ClearanceRequest(ApiModel):
    id: UUID = Field(description="Chosen by the client, and the same in a retry.")
    lat: Latitude
    lng: Longitude
    accuracy_m: float = Field(ge=0)
    position_age_s: float = Field(ge=0)


class ReasonRequest(ApiModel):
    reason: Reason


class LandingOrderRequest(ReasonRequest):
    id: UUID = Field(description="Chosen by the client, and the same in a retry.")


class LandingOrderPage(Page[LandingOrder]):
    pass


class LiveFlightQuery(PageQuery):
    unacknowledged_only: bool = Field(
        default=False, description="Only flights with an unacknowledged landing order."
    )


class LiveFlight(Plan):
    pilot_phone: str | None


class LiveFlightPage(Page[LiveFlight]):
    server_time: datetime
