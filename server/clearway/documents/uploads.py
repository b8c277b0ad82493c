import asyncio
from dataclasses import asdict
from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.database import count_rows
from clearway.documents.file_inspection import inspect_file
from clearway.documents.models import DocumentRow, ObsoleteFileRow
from clearway.documents.schemas import DocumentRequest
from clearway.documents.service import (
    find_writable_document,
    record_document_change,
    require_writable_type,
    resolve_pilot_id,
)
from clearway.errors import create_field_error
from clearway.gateways.file_storage import FileStorage
from clearway.pilots.membership import Member

MAX_DOCUMENTS_PER_OPERATOR = 200


async def enforce_document_limit(session: AsyncSession, member: Member, document_id: UUID) -> None:
    """`document_id` is not counted, so that a replacement is accepted at the limit."""
    statement = select(DocumentRow).where(
        DocumentRow.operator_id == member.operator.id, DocumentRow.id != document_id
    )
    if await count_rows(session, statement) >= MAX_DOCUMENTS_PER_OPERATOR:
        detail = f"operator has reached max_document_count={MAX_DOCUMENTS_PER_OPERATOR}"
        raise create_field_error("file", "tooManyDocuments", detail)


async def save_document(
    session: AsyncSession,
    file_storage: FileStorage,
    member: Member,
    document_id: UUID,
    request: DocumentRequest,
    now: datetime,
) -> DocumentRow:
    """Create or replace a document. Every check precedes the write to `file_storage`."""
    document = await find_writable_document(session, member, document_id)
    require_writable_type(member, request.type)
    await enforce_document_limit(session, member, document_id)
    pilot_id = await resolve_pilot_id(session, member, document, request)
    file_name = request.file_name or request.file.filename or ""
    metadata = await asyncio.to_thread(inspect_file, request.file.file, file_name)
    values = asdict(metadata)
    values.update(type=request.type, expires_at=request.expires_at, pilot_id=pilot_id)
    if document is not None and document.model_dump(include=set(values)) == values:
        return document

    values.update(file_ref=await file_storage.save_file(request.file), uploaded_at=now)
    if document is None:
        document = DocumentRow(
            id=document_id, operator_id=member.operator.id, created_at=now, **values
        )
        session.add(document)
    else:
        session.add(ObsoleteFileRow(file_ref=document.file_ref))
        document.sqlmodel_update(values)
    record_document_change(member.operator, request.type)
    return document
