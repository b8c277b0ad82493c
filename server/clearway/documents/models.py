from datetime import date, datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from clearway.documents.enums import DocumentContentType, DocumentType


class DocumentRow(SQLModel, table=True):
    __tablename__ = "document"

    id: UUID = Field(primary_key=True)
    operator_id: UUID = Field(foreign_key="operator.id", index=True)
    pilot_id: UUID | None = Field(foreign_key="pilot.id", index=True)
    type: DocumentType
    expires_at: date | None
    file_ref: str
    file_name: str
    content_type: DocumentContentType
    content_hash: str
    size_bytes: int
    created_at: datetime
    uploaded_at: datetime


class ObsoleteFileRow(SQLModel, table=True):
    """A file to delete. Queuing it in the transaction keeps the file if that rolls back."""

    __tablename__ = "obsolete_file"

    file_ref: str = Field(primary_key=True)
