from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from clearway.fields import MULTI_LINE
from clearway.pagination import Page
from clearway.schemas import ApiModel


class MessageRequest(ApiModel):
    id: UUID
    body: Annotated[str, Field(min_length=1, max_length=2000), MULTI_LINE]


class Message(ApiModel):
    id: UUID
    plan_id: UUID
    sender_id: UUID | None = Field(description="Null once the sender's account is deleted.")
    sender_name: str | None = Field(description="Null for the authority and an unnamed pilot.")
    is_from_authority: bool
    is_own: bool
    body: str
    sent_at: datetime
    read_at: datetime | None = Field(description="When the other side first read the message.")


class MessagePage(Page[Message]):
    pass
