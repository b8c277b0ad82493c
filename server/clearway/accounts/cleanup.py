from datetime import timedelta

from clearway.auth.codes import delete_expired_codes
from clearway.auth.sessions import delete_expired_sessions
from clearway.context import AppContext
from clearway.documents.service import delete_obsolete_files
from clearway.operators.service import purge_operators


async def delete_expired_records(context: AppContext) -> None:
    now = context.gateways.clock.now()
    retention_period = timedelta(days=context.settings.retention_days)
    async with context.database.create_session() as session:
        await delete_expired_codes(session, now)
        await delete_expired_sessions(session, now)
        await purge_operators(session, deleted_before=now - retention_period)
        await session.commit()
        await delete_obsolete_files(session, context.gateways.file_storage)
