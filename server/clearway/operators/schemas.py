from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError
from pytz import country_names

from clearway.fields import SINGLE_LINE, Identifier, Name
from clearway.operators.enums import OperatorStatus, OperatorType
from clearway.operators.registration_number import normalize_registration_number
from clearway.schemas import ApiModel


def _normalize_country_code(code: str) -> str:
    if code.upper() not in country_names:
        raise PydanticCustomError(
            "invalid_country", "country={code} is not an ISO 3166-1 alpha-2 code", {"code": code}
        )
    return code.upper()


CountryCode = Annotated[
    str, Field(min_length=2, max_length=2), SINGLE_LINE, AfterValidator(_normalize_country_code)
]


class OperatorRequest(ApiModel):
    id: UUID = Field(description="The id of a new operator. An existing one keeps its id.")
    type: OperatorType
    legal_name: Name
    registration_no: Annotated[Identifier, AfterValidator(normalize_registration_number)]
    country: CountryCode


class Operator(ApiModel):
    id: UUID
    type: OperatorType
    legal_name: str
    registration_no: str
    country: str
    status: OperatorStatus
    status_reason: str | None = Field(description="Why it was returned to draft or suspended.")
    owner_user_id: UUID | None = Field(description="Null once the owner's account is deleted.")
    version: int
    submitted_at: datetime | None
