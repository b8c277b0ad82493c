"""Totals of flight logs. A flight counts in the month of its take-off."""

from typing import Any, TypeVar

from sqlalchemy import ColumnElement, Select, select
from sqlmodel import col, func
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.drones.models import DroneRow
from clearway.flight_logs.models import FlightLogRow
from clearway.flight_logs.schemas import (
    DroneTotals,
    FlightLogSummary,
    FlightTotals,
    MonthTotals,
    PilotTotals,
)
from clearway.pilots.models import PilotRow

TotalsT = TypeVar("TotalsT", bound=FlightTotals)


async def summarize_logs(
    session: AsyncSession, condition: ColumnElement[bool], time_zone_name: str
) -> FlightLogSummary:
    duration_s = func.coalesce(func.sum(FlightLogRow.duration_s), 0).label("duration_s")
    totals = (
        select(
            duration_s,
            func.count().label("flight_count"),
            func.count().filter(col(FlightLogRow.incident)).label("incident_count"),
        )
        .select_from(FlightLogRow)
        .where(condition)
    )

    month_start = func.date_trunc("month", func.timezone(time_zone_name, FlightLogRow.actual_start))
    by_month = (
        totals.add_columns(func.to_char(month_start, "YYYY-MM").label("month"))
        .group_by(month_start)
        .order_by(month_start)
    )
    by_drone = (
        totals.add_columns(col(DroneRow.id).label("drone_id"), col(DroneRow.name))
        .join(DroneRow)
        .group_by(col(DroneRow.id))
        .order_by(duration_s.desc(), col(DroneRow.id))
    )
    pilot_name = func.coalesce(PilotRow.name, func.nullif(PilotRow.invite_email, ""))
    by_pilot = (
        totals.add_columns(col(PilotRow.id).label("pilot_id"), pilot_name.label("name"))
        .join(PilotRow)
        .group_by(col(PilotRow.id))
        .order_by(duration_s.desc(), col(PilotRow.id))
    )
    return FlightLogSummary(
        totals=(await _fetch_totals(session, totals, FlightTotals))[0],
        by_month=await _fetch_totals(session, by_month, MonthTotals),
        by_drone=await _fetch_totals(session, by_drone, DroneTotals),
        by_pilot=await _fetch_totals(session, by_pilot, PilotTotals),
    )


async def _fetch_totals(
    session: AsyncSession, statement: Select[Any], schema: type[TotalsT]
) -> list[TotalsT]:
    connection = await session.connection()
    return [schema.model_validate(row) for row in (await connection.execute(statement)).mappings()]
