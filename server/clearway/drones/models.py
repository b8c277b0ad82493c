from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from clearway.drones.enums import ClassMark


class DroneRow(SQLModel, table=True):
    __tablename__ = "drone"

    id: UUID = Field(primary_key=True)
    operator_id: UUID = Field(foreign_key="operator.id", ondelete="CASCADE", index=True)
    name: str
    manufacturer: str
    model: str
    serial: str
    class_mark: ClassMark
    mass_g: int
    remote_id: str | None = None
    archived: bool = False
    created_at: datetime
