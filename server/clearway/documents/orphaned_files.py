from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.documents.models import DocumentRow, ObsoleteFileRow
from clearway.gateways.file_storage import FileStorage

# An upload writes its file before it commits the document.
MIN_ORPHAN_AGE = timedelta(days=1)


async def queue_orphaned_files(
    session: AsyncSession, file_storage: FileStorage, now: datetime
) -> None:
    """Queue for deletion the files of uploads whose transaction never committed."""
    file_refs = await file_storage.list_files(saved_before=now - MIN_ORPHAN_AGE)
    document_file_refs = await session.exec(select(DocumentRow.file_ref))
    for file_ref in file_refs.difference(document_file_refs):
        await session.exec(
            insert(ObsoleteFileRow).values(file_ref=file_ref).on_conflict_do_nothing()
        )
