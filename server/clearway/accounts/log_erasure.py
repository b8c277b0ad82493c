"""What an account deletion does to flight logs, which stay until their operator is purged."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, or_, select, update
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from clearway.accounts.models import ErasureRow
from clearway.accounts.text_erasure import build_anonymous_drone
from clearway.database.filters import build_in_filter
from clearway.flight_logs.models import FlightLogRow


def select_identifying_log_ids(erasure: ErasureRow) -> SelectOfScalar[UUID]:
    """Select the logs that `anonymize_logs` would change."""
    has_pilot_data = col(FlightLogRow.pilot).is_not(None)
    has_operator_text = or_(
        FlightLogRow.purpose != "",
        FlightLogRow.notes != "",
        col(FlightLogRow.drone) != build_anonymous_drone(FlightLogRow),
    )
    is_owned = col(FlightLogRow.operator_id) == erasure.owned_operator_id
    is_flown = col(FlightLogRow.pilot_id).in_(erasure.pilot_ids)
    return select(FlightLogRow.id).where(
        ((is_owned | is_flown) & has_pilot_data) | (is_owned & has_operator_text)
    )


async def anonymize_logs(
    session: AsyncSession, erasure: ErasureRow, log_ids: Sequence[UUID]
) -> None:
    is_owned = col(FlightLogRow.operator_id) == erasure.owned_operator_id
    is_flown = col(FlightLogRow.pilot_id).in_(erasure.pilot_ids)
    is_in_batch = build_in_filter(col(FlightLogRow.id), log_ids)
    without_pilot = update(FlightLogRow).where(is_in_batch).values(pilot=None)
    without_texts = without_pilot.values(
        purpose="", notes="", drone=build_anonymous_drone(FlightLogRow)
    )
    await session.exec(without_texts.where(is_owned))
    await session.exec(without_pilot.where(~is_owned, is_flown))
