from datetime import timedelta

from clearway.auth.codes import delete_expired_codes
from clearway.auth.sessions import delete_expired_sessions
from clearway.context import AppContext
from clearway.documents.file_cleanup import delete_obsolete_files, queue_orphaned_files
from clearway.notifications.inbox import delete_expired_notifications
from clearway.operators.service import purge_operators


async def delete_expired_records(context: AppContext) -> None:
    now = context.gateways.clock.now()
    retention_period = timedelta(days=context.settings.retention_days)
    async with context.database.create_session() as session:
        await delete_expired_codes(session, now)
        await delete_expired_sessions(session, now)
        await purge_operators(session, deleted_before=now - retention_period)
        await delete_expired_notifications(session, now)
        await queue_orphaned_files(session, context.gateways.file_storage, now)
        await session.commit()
        await delete_obsolete_files(session, context.gateways.file_storage)
