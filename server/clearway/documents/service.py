from datetime import date
from uuid import UUID

from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from clearway.auth.models import UserRow
from clearway.database import count_rows
from clearway.documents.enums import DocumentType
from clearway.documents.models import DocumentRow, ObsoleteFileRow
from clearway.documents.schemas import DocumentDetails
from clearway.errors import DomainError, ErrorCode, NotFoundError
from clearway.operators.models import OperatorRow
from clearway.operators.service import IS_VISIBLE_TO_APPROVERS, invalidate_open_review
from clearway.pilots.membership import Member
from clearway.pilots.service import get_pilot


def select_visible_documents(member: Member) -> SelectOfScalar[DocumentRow]:
    statement = select(DocumentRow).where(DocumentRow.operator_id == member.operator.id)
    if member.is_owner:
        return statement
    return statement.where(
        or_(col(DocumentRow.pilot_id).is_(None), DocumentRow.pilot_id == member.pilot.id)
    )


async def get_readable_document(
    session: AsyncSession, user: UserRow, member: Member | None, document_id: UUID
) -> DocumentRow:
    statements = [] if member is None else [select_visible_documents(member)]
    if user.is_approver:
        statements.append(select(DocumentRow).join(OperatorRow).where(IS_VISIBLE_TO_APPROVERS))
    for statement in statements:
        if document := (await session.exec(statement.where(DocumentRow.id == document_id))).first():
            return document
    raise NotFoundError("document", document_id)


async def find_writable_document(
    session: AsyncSession, member: Member, document_id: UUID
) -> DocumentRow | None:
    """Return None if `document_id` is unused, and raise if `member` may not change it."""
    if await session.get(DocumentRow, document_id) is None:
        return None
    statement = select_visible_documents(member).where(DocumentRow.id == document_id)
    document = (await session.exec(statement)).first()
    if document is None:
        raise NotFoundError("document", document_id)
    require_writable_type(member, document.type)
    return document


def list_writable_types(member: Member) -> list[DocumentType]:
    return list(DocumentType) if member.is_owner else [DocumentType.PILOT_COMPETENCY]


def require_writable_type(member: Member, document_type: DocumentType) -> None:
    if document_type not in list_writable_types(member):
        raise DomainError(ErrorCode.FORBIDDEN, f"only the owner writes type={document_type}")


async def has_valid_insurance(session: AsyncSession, operator_id: UUID, on_date: date) -> bool:
    statement = select(DocumentRow).where(
        DocumentRow.operator_id == operator_id,
        DocumentRow.type == DocumentType.INSURANCE,
        or_(col(DocumentRow.expires_at).is_(None), col(DocumentRow.expires_at) >= on_date),
    )
    return await count_rows(session, statement) > 0


async def resolve_pilot_id(
    session: AsyncSession, member: Member, document: DocumentRow | None, details: DocumentDetails
) -> UUID | None:
    current_pilot_id = None if document is None else document.pilot_id
    if details.pilot_id is None:
        if document is not None and document.type == details.type:
            return current_pilot_id
        is_personal = details.type == DocumentType.PILOT_COMPETENCY
        return (current_pilot_id or member.pilot.id) if is_personal else None
    if details.pilot_id == current_pilot_id:
        return current_pilot_id
    return (await get_pilot(session, member, details.pilot_id)).id


def record_document_change(operator: OperatorRow, document_type: DocumentType) -> None:
    if document_type == DocumentType.INSURANCE:
        operator.has_uploaded_insurance = True
    invalidate_open_review(operator)


async def update_details(
    session: AsyncSession, member: Member, document_id: UUID, details: DocumentDetails
) -> DocumentRow:
    document = await find_writable_document(session, member, document_id)
    if document is None:
        raise NotFoundError("document", document_id)
    require_writable_type(member, details.type)
    pilot_id = await resolve_pilot_id(session, member, document, details)
    values = {"type": details.type, "expires_at": details.expires_at, "pilot_id": pilot_id}
    if document.model_dump(include=set(values)) != values:
        document.sqlmodel_update(values)
        record_document_change(member.operator, details.type)
    return document


async def delete_document(session: AsyncSession, member: Member, document_id: UUID) -> None:
    if document := await find_writable_document(session, member, document_id):
        await discard_document(session, document)
        invalidate_open_review(member.operator)


async def discard_document(session: AsyncSession, document: DocumentRow) -> None:
    session.add(ObsoleteFileRow(file_ref=document.file_ref))
    await session.delete(document)
