from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlmodel import Field, SQLModel

from clearway.checks.area import Area
from clearway.database.json_column import PydanticJson
from clearway.zones.enums import Restriction


class TemporaryZoneRow(SQLModel, table=True):
    """An approver's input. `id` is the `key` of the `ZoneRow` that is derived from it."""

    __tablename__ = "temporary_zone"

    id: UUID = Field(primary_key=True)
    name: str
    area: Area = Field(sa_type=PydanticJson(TypeAdapter(Area)))
    lower_m: float
    upper_m: float
    start: datetime
    end: datetime = Field(index=True)
    restriction: Restriction
    reason: str
    publisher_id: UUID | None = Field(
        foreign_key="user_account.id", ondelete="SET NULL", index=True
    )
    published_at: datetime
    # Both are set only by an early end.
    ended_by_id: UUID | None = Field(
        default=None, foreign_key="user_account.id", ondelete="SET NULL", index=True
    )
    ended_at: datetime | None = None

    def has_ended(self, now: datetime) -> bool:
        return self.ended_at is not None or self.end <= now
