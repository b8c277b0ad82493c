from collections.abc import AsyncIterator
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import ColumnElement, select
from sqlmodel import col, func
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.models import UserRow
from clearway.flight_logs.enums import Deviation
from clearway.flight_logs.models import FlightLogRow
from clearway.pilots.models import PilotRow

BATCH_ROW_COUNT = 200


class ExportedLog(NamedTuple):
    """Avoids the cost of a `FlightLogRow` and of validating its two snapshots."""

    actual_start: datetime
    actual_end: datetime
    duration_s: int
    purpose: str
    plan_reference: str | None
    max_height_m: int
    incident: bool
    deviations: list[Deviation]
    notes: str
    corrected_at: datetime | None
    drone_name: str
    drone_model: str
    drone_serial: str
    # None once the pilot's account is deleted.
    pilot_name: str | None
    pilot_cert_no: str | None


# Names the pilot of a closed operator's log, whose snapshot is erased.
PILOT_USER_EMAIL = (
    select(col(UserRow.email))
    .join(PilotRow)
    .where(col(PilotRow.id) == FlightLogRow.pilot_id)
    .scalar_subquery()
)
# In the order of the fields of `ExportedLog`.
EXPORT_STATEMENT = select(
    col(FlightLogRow.actual_start),
    col(FlightLogRow.actual_end),
    col(FlightLogRow.duration_s),
    col(FlightLogRow.purpose),
    col(FlightLogRow.plan_reference),
    col(FlightLogRow.max_height_m),
    col(FlightLogRow.incident),
    col(FlightLogRow.deviations),
    col(FlightLogRow.notes),
    col(FlightLogRow.corrected_at),
    func.jsonb_extract_path_text(FlightLogRow.drone, "name"),
    func.concat_ws(
        " ",
        func.jsonb_extract_path_text(FlightLogRow.drone, "manufacturer"),
        func.jsonb_extract_path_text(FlightLogRow.drone, "model"),
    ),
    func.jsonb_extract_path_text(FlightLogRow.drone, "serial"),
    func.coalesce(func.jsonb_extract_path_text(FlightLogRow.pilot, "name"), PILOT_USER_EMAIL),
    func.jsonb_extract_path_text(FlightLogRow.pilot, "certNo"),
).order_by(col(FlightLogRow.actual_start), col(FlightLogRow.id))


async def stream_log_batches(
    session: AsyncSession, condition: ColumnElement[bool]
) -> AsyncIterator[list[ExportedLog]]:
    """Yield the oldest take-off first. The event loop serves other requests between batches."""
    statement = EXPORT_STATEMENT.where(condition).execution_options(yield_per=BATCH_ROW_COUNT)
    # `session.stream` would build each row twice.
    connection = await session.connection()
    async for rows in (await connection.stream(statement)).partitions():
        yield [ExportedLog(*row) for row in rows]
