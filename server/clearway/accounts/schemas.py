from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from clearway.accounts.enums import AccountAction, ChecklistStep, Role
from clearway.auth.codes import CODE_LENGTH
from clearway.documents.enums import DocumentType
from clearway.fields import SINGLE_LINE, Email
from clearway.flight_logs.schemas import FormerOperator
from clearway.operators.schemas import Operator
from clearway.pilots.schemas import Pilot
from clearway.schemas import ApiModel
from clearway.translations import Language


def _remove_spaces(value: object) -> object:
    return value.replace(" ", "") if isinstance(value, str) else value


SignInCode = Annotated[
    str,
    Field(min_length=CODE_LENGTH, max_length=CODE_LENGTH, pattern="^[0-9]+$"),
    BeforeValidator(_remove_spaces),
    SINGLE_LINE,
]


class SignInCodeRequest(ApiModel):
    email: Email
    language: Language = Language.EN


class SignInRequest(ApiModel):
    email: Email
    code: SignInCode
    language: Language | None = Field(default=None, description="Replaces the user's language.")


class AccountRequest(ApiModel):
    language: Language


class User(ApiModel):
    id: UUID
    email: str
    role: Role
    operator_id: UUID | None
    language: Language
    created_at: datetime


class Invitation(ApiModel):
    pilot_id: UUID
    operator_name: str


class ChecklistItem(ApiModel):
    step: ChecklistStep
    is_done: bool


class AccountCounts(ApiModel):
    """Counts only the records that the user can list."""

    active_drones: int = 0
    active_pilots: int = 0
    invited_pilots: int = 0


class Account(ApiModel):
    user: User
    operator: Operator | None
    pilot: Pilot | None = Field(description="The user's own pilot record.")
    invitations: list[Invitation]
    former_operators: list[FormerOperator] = Field(description="The latest flight comes first.")
    checklist: list[ChecklistItem] = Field(description="What a flight plan requires, in order.")
    counts: AccountCounts
    available_actions: list[AccountAction]
    uploadable_document_types: list[DocumentType]
    retention_days: int = Field(description="How long flight records outlive a deleted account.")


class SignIn(ApiModel):
    token: str
    account: Account
