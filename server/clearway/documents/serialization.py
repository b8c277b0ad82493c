from collections.abc import Sequence
from datetime import date

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.documents.enums import DocumentAction
from clearway.documents.models import DocumentRow
from clearway.documents.schemas import Document
from clearway.documents.service import list_writable_types
from clearway.expiry import count_days_until_expiry, get_expiry_status
from clearway.pilots.membership import Member
from clearway.pilots.models import PilotRow


async def serialize_documents(
    session: AsyncSession, documents: Sequence[DocumentRow], viewer: Member | None, today: date
) -> list[Document]:
    pilot_ids = {document.pilot_id for document in documents if document.pilot_id}
    pilots = await session.exec(select(PilotRow).where(col(PilotRow.id).in_(pilot_ids)))
    name_by_pilot_id = {pilot.id: pilot.name or pilot.invite_email for pilot in pilots}
    return [
        Document(
            **document.model_dump(),
            pilot_name=name_by_pilot_id[document.pilot_id] if document.pilot_id else None,
            status=get_expiry_status(document.expires_at, today),
            days_until_expiry=count_days_until_expiry(document.expires_at, today),
            available_actions=_list_actions(document, viewer),
        )
        for document in documents
    ]


async def serialize_document(
    session: AsyncSession, document: DocumentRow, viewer: Member | None, today: date
) -> Document:
    return (await serialize_documents(session, [document], viewer, today))[0]


def _list_actions(document: DocumentRow, viewer: Member | None) -> list[DocumentAction]:
    is_writable = (
        viewer is not None
        and viewer.operator.id == document.operator_id
        and (viewer.is_owner or viewer.pilot.id == document.pilot_id)
        and document.type in list_writable_types(viewer)
    )
    return list(DocumentAction) if is_writable else []
