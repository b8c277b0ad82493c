from datetime import date
from uuid import UUID

from sqlmodel import col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from clearway.auth.models import UserRow
from clearway.database import count_rows, get_advisory_lock_key
from clearway.documents.enums import DocumentAction, DocumentType
from clearway.documents.models import DocumentRow, ObsoleteFileRow
from clearway.documents.schemas import Document
from clearway.errors import DomainError, ErrorCode, NotFoundError
from clearway.expiry import count_days_until_expiry, get_expiry_status
from clearway.gateways.file_storage import FileStorage
from clearway.logs import logger
from clearway.operators.enums import OperatorStatus
from clearway.operators.models import OperatorRow
from clearway.operators.service import IS_VISIBLE_TO_APPROVERS
from clearway.pilots.membership import Member

# A backup holds this lock exclusively.
FILE_DELETION_LOCK_NAME = "file_deletion"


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


def invalidate_open_review(operator: OperatorRow) -> None:
    """Activation and reinstatement hold only for the documents that the approver saw."""
    if operator.status != OperatorStatus.ACTIVE:
        operator.version += 1


async def delete_document(session: AsyncSession, member: Member, document_id: UUID) -> None:
    if document := await find_writable_document(session, member, document_id):
        await discard_document(session, document)
        invalidate_open_review(member.operator)


async def discard_document(session: AsyncSession, document: DocumentRow) -> None:
    session.add(ObsoleteFileRow(file_ref=document.file_ref))
    await session.delete(document)


async def delete_obsolete_files(session: AsyncSession, file_storage: FileStorage) -> None:
    """Drain the queue and commit. Files stay queued during a backup, or if their deletion fails."""
    lock_key = get_advisory_lock_key(FILE_DELETION_LOCK_NAME)
    if not await session.scalar(select(func.pg_try_advisory_xact_lock_shared(lock_key))):
        await session.commit()
        return
    obsolete_files = await session.exec(select(ObsoleteFileRow).with_for_update(skip_locked=True))
    for obsolete_file in obsolete_files.all():
        try:
            await file_storage.delete_file(obsolete_file.file_ref)
        except OSError as error:
            logger.error("file_deletion_failed", reason=repr(error))
        else:
            await session.delete(obsolete_file)
    await session.commit()


def serialize_document(document: DocumentRow, viewer: Member | None, today: date) -> Document:
    is_writable = (
        viewer is not None
        and viewer.operator.id == document.operator_id
        and (viewer.is_owner or viewer.pilot.id == document.pilot_id)
        and document.type in list_writable_types(viewer)
    )
    return Document(
        **document.model_dump(),
        status=get_expiry_status(document.expires_at, today),
        days_until_expiry=count_days_until_expiry(document.expires_at, today),
        available_actions=list(DocumentAction) if is_writable else [],
    )
