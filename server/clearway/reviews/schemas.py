from typing import Annotated

from pydantic import Field

from clearway.documents.schemas import Document
from clearway.fields import BLANK_AS_NONE, MULTI_LINE, OptionalName
from clearway.operators.enums import OperatorStatus, ReviewAction
from clearway.operators.schemas import Operator
from clearway.pagination import Page, PageQuery
from clearway.pilots.schemas import PilotContact
from clearway.schemas import ApiModel
from clearway.versions import ExpectedVersion

Reason = Annotated[str, Field(min_length=1, max_length=1000), MULTI_LINE]


class OperatorQuery(PageQuery):
    status: OperatorStatus | None = None
    search: OptionalName = Field(
        default=None, description="Part of the legal name, registration number or owner's email."
    )


class OperatorDecisionRequest(ApiModel):
    expected_version: ExpectedVersion
    reason: Annotated[Reason | None, BLANK_AS_NONE] = Field(
        default=None, description="Required to return or suspend; the owner reads it."
    )


class OperatorDetail(Operator):
    owner: PilotContact
    documents: list[Document]
    duplicates: list[Operator] = Field(
        description="Other operators with the same registration number, without drafts."
    )
    is_own_operator: bool = Field(description="The approver belongs to it and cannot decide.")
    available_actions: list[ReviewAction]


class OperatorPage(Page[Operator]):
    pass
