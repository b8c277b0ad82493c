"""Deletion of the stored files that no document references."""

from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.database import get_advisory_lock_key
from clearway.documents.models import DocumentRow, ObsoleteFileRow
from clearway.gateways.file_storage import FileStorage
from clearway.logs import logger

# An upload writes its file before it commits the document.
MIN_ORPHAN_AGE = timedelta(days=1)
# A backup holds this lock exclusively.
FILE_DELETION_LOCK_NAME = "file_deletion"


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
