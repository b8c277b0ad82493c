from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from clearway.documents.enums import DocumentAction, DocumentContentType, DocumentType
from clearway.documents.file_inspection import MAX_FILE_NAME_LENGTH, MAX_FILE_SIZE_BYTES
from clearway.expiry import ExpiryStatus
from clearway.fields import BLANK_AS_NONE
from clearway.pagination import Page
from clearway.schemas import ApiModel


class DocumentDetails(ApiModel):
    type: DocumentType
    expires_at: Annotated[date | None, BLANK_AS_NONE] = None
    pilot_id: Annotated[UUID | None, BLANK_AS_NONE] = Field(
        default=None,
        description="For `pilotCompetency`, defaults to the document's pilot, then to the caller.",
    )


class DocumentRequest(DocumentDetails):
    file: UploadFile = Field(json_schema_extra={"maxLength": MAX_FILE_SIZE_BYTES})
    file_name: str | None = Field(
        default=None, max_length=MAX_FILE_NAME_LENGTH, description="Overrides the name of `file`."
    )


class Document(ApiModel):
    id: UUID
    operator_id: UUID
    pilot_id: UUID | None
    pilot_name: str | None = Field(description="The email address of a pilot without a name.")
    type: DocumentType
    file_name: str
    content_type: DocumentContentType
    size_bytes: int
    expires_at: date | None
    status: ExpiryStatus
    days_until_expiry: int | None = Field(description="0 on the last valid day.")
    uploaded_at: datetime
    available_actions: list[DocumentAction]


class DocumentPage(Page[Document]):
    pass
