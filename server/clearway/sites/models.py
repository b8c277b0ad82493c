from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlmodel import Field, SQLModel

from clearway.checks.area import Area
from clearway.database.json_column import PydanticJson


class SiteRow(SQLModel, table=True):
    """The client generates `id`, which is unique only within its user."""

    __tablename__ = "saved_site"

    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE", primary_key=True)
    id: UUID = Field(primary_key=True)
    name: str
    area: Area = Field(sa_type=PydanticJson(TypeAdapter(Area)))
    # The bounding box of `area`, in degrees.
    west: float
    south: float
    east: float
    north: float
    max_height_m: float
    created_at: datetime
