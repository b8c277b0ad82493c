from typing import Annotated
from uuid import UUID

from pydantic import Field

from clearway.checks.area import Area
from clearway.checks.limits import MAX_HEIGHT_M, MIN_HEIGHT_M
from clearway.fields import SINGLE_LINE
from clearway.pagination import Page
from clearway.schemas import ApiModel


class SiteRequest(ApiModel):
    name: Annotated[str, Field(min_length=1, max_length=60), SINGLE_LINE]
    area: Area
    max_height_m: float = Field(
        ge=MIN_HEIGHT_M, le=MAX_HEIGHT_M, strict=True, description="Height above ground."
    )


class Site(ApiModel):
    id: UUID
    name: str
    area: Area
    max_height_m: float


class SitePage(Page[Site]):
    pass
