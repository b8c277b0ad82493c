from collections.abc import AsyncIterator

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.flight_logs.models import FlightLogRow

BATCH_ROW_COUNT = 200


async def stream_logs(
    session: AsyncSession, condition: ColumnElement[bool]
) -> AsyncIterator[FlightLogRow]:
    """Yield the oldest take-off first. The event loop serves other requests between batches."""
    statement = (
        select(FlightLogRow)
        .where(condition)
        .order_by(col(FlightLogRow.actual_start), col(FlightLogRow.id))
        .execution_options(yield_per=BATCH_ROW_COUNT)
    )
    async for batch in (await session.stream_scalars(statement)).partitions():
        for log in batch:
            yield log
