from typing import Annotated
from uuid import UUID

from pydantic import Field

from clearway.drones.enums import ClassMark, DroneAction
from clearway.fields import SINGLE_LINE, Identifier, OptionalIdentifier
from clearway.pagination import Page, PageQuery
from clearway.schemas import ApiModel

Label = Annotated[str, Field(min_length=1, max_length=60), SINGLE_LINE]


class DroneQuery(PageQuery):
    archived: bool | None = Field(default=None, description="Omit it to list both kinds.")


class DroneRequest(ApiModel):
    name: Label
    manufacturer: Label
    model: Label
    serial: Identifier
    class_mark: ClassMark
    mass_g: int = Field(ge=1, le=1_000_000, strict=True)
    remote_id: OptionalIdentifier = None


class Drone(ApiModel):
    id: UUID
    operator_id: UUID
    name: str
    manufacturer: str
    model: str
    serial: str
    class_mark: ClassMark
    mass_g: int
    remote_id: str | None
    archived: bool
    available_actions: list[DroneAction]


class DronePage(Page[Drone]):
    pass
