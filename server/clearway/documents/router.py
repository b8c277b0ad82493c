from http import HTTPStatus
from typing import Annotated
from urllib.parse import quote
from uuid import UUID

from fastapi import APIRouter, Form
from fastapi.responses import StreamingResponse
from sqlmodel import col

from clearway.auth.dependencies import UserDependency
from clearway.context import ContextDependency
from clearway.dependencies import NowDependency, SessionDependency, TodayDependency
from clearway.documents import service, uploads
from clearway.documents.enums import DocumentContentType
from clearway.documents.file_cleanup import delete_obsolete_files
from clearway.documents.models import DocumentRow
from clearway.documents.schemas import Document, DocumentDetails, DocumentPage, DocumentRequest
from clearway.documents.serialization import serialize_document, serialize_documents
from clearway.documents.upload_route import UploadRoute
from clearway.pagination import PageParameters, fetch_page
from clearway.pilots.dependencies import MemberDependency, OptionalMemberDependency

router = APIRouter(tags=["documents"])
upload_router = APIRouter(tags=["documents"], route_class=UploadRoute)


@router.get("/documents")
async def list_documents(
    query: PageParameters,
    member: OptionalMemberDependency,
    session: SessionDependency,
    today: TodayDependency,
) -> DocumentPage:
    if member is None:
        return DocumentPage(items=[], next_cursor=None)
    documents, next_cursor = await fetch_page(
        session,
        service.select_visible_documents(member),
        query,
        time_column=col(DocumentRow.created_at),
        id_column=col(DocumentRow.id),
    )
    items = await serialize_documents(session, documents, member, today)
    return DocumentPage(items=items, next_cursor=next_cursor)


@upload_router.put("/documents/{id}")
async def save_document(
    id: UUID,
    request: Annotated[DocumentRequest, Form(media_type="multipart/form-data")],
    member: MemberDependency,
    context: ContextDependency,
    session: SessionDependency,
    now: NowDependency,
    today: TodayDependency,
) -> Document:
    """Create or replace a document."""
    file_storage = context.gateways.file_storage
    document = await uploads.save_document(session, file_storage, member, id, request, now)
    await session.commit()
    await delete_obsolete_files(session, file_storage)
    return await serialize_document(session, document, member, today)


@router.put("/documents/{id}/details")
async def update_document_details(
    id: UUID,
    details: DocumentDetails,
    member: MemberDependency,
    session: SessionDependency,
    today: TodayDependency,
) -> Document:
    """Change the type, expiry date and pilot, and keep the file."""
    document = await service.update_details(session, member, id, details)
    await session.commit()
    return await serialize_document(session, document, member, today)


@router.get("/documents/{id}")
async def get_document(
    id: UUID,
    user: UserDependency,
    member: OptionalMemberDependency,
    session: SessionDependency,
    today: TodayDependency,
) -> Document:
    document = await service.get_readable_document(session, user, member, id)
    return await serialize_document(session, document, member, today)


@router.get(
    "/documents/{id}/file",
    response_class=StreamingResponse,
    responses={200: {"content": {content_type: {} for content_type in DocumentContentType}}},
)
async def download_document(
    id: UUID,
    user: UserDependency,
    member: OptionalMemberDependency,
    context: ContextDependency,
    session: SessionDependency,
) -> StreamingResponse:
    document = await service.get_readable_document(session, user, member, id)
    encoded_name = quote(document.file_name, safe="")
    return StreamingResponse(
        await context.gateways.file_storage.open_file(document.file_ref),
        media_type=document.content_type,
        headers={
            "Content-Disposition": f"attachment; filename*=UTF-8''{encoded_name}",
            "Content-Length": str(document.size_bytes),
            "X-Content-Type-Options": "nosniff",
            "Cache-Control": "no-store",
        },
    )


@router.delete("/documents/{id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_document(
    id: UUID, member: MemberDependency, context: ContextDependency, session: SessionDependency
) -> None:
    """Also succeeds for a document that is already deleted."""
    await service.delete_document(session, member, id)
    await session.commit()
    await delete_obsolete_files(session, context.gateways.file_storage)
