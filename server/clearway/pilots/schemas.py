import re
from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from clearway.expiry import ExpiryStatus
from clearway.fields import BLANK_AS_NONE, SINGLE_LINE, Email, OptionalIdentifier, OptionalName
from clearway.pagination import Page
from clearway.pilots.enums import PilotAction, PilotStatus
from clearway.schemas import ApiModel

PHONE_SEPARATOR_PATTERN = re.compile(r"[ ()./\u2010-\u2015-]")
PHONE_PATTERN = re.compile(r"\+?[0-9]{6,15}")


def _validate_phone(phone: str) -> str:
    if not PHONE_PATTERN.fullmatch(PHONE_SEPARATOR_PATTERN.sub("", phone)):
        raise PydanticCustomError(
            "invalid_phone", "phone must have 6 to 15 digits after an optional +"
        )
    return phone


Phone = Annotated[str, Field(max_length=30), SINGLE_LINE, AfterValidator(_validate_phone)]


class InvitationRequest(ApiModel):
    id: UUID
    invite_email: Email
    name: OptionalName = None


class ResendInvitationRequest(ApiModel):
    id: UUID = Field(description="A retry with the same `id` sends no second email.")


class PilotRequest(ApiModel):
    """Replaces all four fields."""

    name: OptionalName
    phone: Annotated[Phone | None, BLANK_AS_NONE]
    cert_no: OptionalIdentifier
    cert_expires: date | None


class DroneAssignmentRequest(ApiModel):
    drone_ids: list[UUID] = Field(max_length=1000)


class Certificate(ApiModel):
    cert_no: str | None
    cert_expires: date | None
    cert_status: ExpiryStatus | None = Field(
        description="Null unless both `certNo` and `certExpires` are set."
    )
    cert_days_until_expiry: int | None = Field(description="0 on the last valid day.")


class PilotContact(Certificate):
    email: str
    name: str | None
    phone: str | None


class Pilot(Certificate):
    id: UUID
    operator_id: UUID
    user_id: UUID | None = Field(description="Null until the invitation is accepted.")
    invite_email: str
    name: str | None
    phone: str | None
    status: PilotStatus
    is_owner: bool
    drone_ids: list[UUID]
    created_at: datetime
    available_actions: list[PilotAction]


class PilotPage(Page[Pilot]):
    pass
