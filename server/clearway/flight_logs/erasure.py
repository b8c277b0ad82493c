from sqlalchemy import ColumnElement
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.flight_logs.models import FlightLogRow
from clearway.pilots.models import PilotRow


async def erase_pilots_from_logs(
    session: AsyncSession, is_erased_pilot: ColumnElement[bool]
) -> None:
    """Erase names and certificates. The flights stay until their operator is purged."""
    pilot_ids = select(PilotRow.id).where(is_erased_pilot)
    await session.exec(
        update(FlightLogRow)
        .where(col(FlightLogRow.pilot_id).in_(pilot_ids), col(FlightLogRow.pilot).is_not(None))
        .values(pilot=None)
    )
