"""Totals of flight logs. A flight counts in the month of its take-off."""

from datetime import datetime
from operator import attrgetter
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY, ColumnElement, DateTime, Select, select
from sqlmodel import col, func, literal
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.models import UserRow
from clearway.drones.models import DroneRow
from clearway.fields import MIN_TIME
from clearway.flight_logs.models import FlightLogRow
from clearway.flight_logs.schemas import (
    DroneTotals,
    FlightLogSummary,
    FlightTotals,
    MonthTotals,
    PilotTotals,
)
from clearway.pilots.models import PilotRow


async def summarize_logs(
    session: AsyncSession, condition: ColumnElement[bool], time_zone_name: str, now: datetime
) -> FlightLogSummary:
    month_starts = _list_month_starts(ZoneInfo(time_zone_name), now)
    connection = await session.connection()
    rows = (await connection.execute(_select_totals(condition, month_starts))).mappings().all()
    by_month = [
        MonthTotals(**row, month=f"{month_starts[row['month_number'] - 1]:%Y-%m}")
        for row in rows
        if row["month_number"]
    ]
    return FlightLogSummary(
        totals=FlightTotals(
            flight_count=sum(month.flight_count for month in by_month),
            duration_s=sum(month.duration_s for month in by_month),
            incident_count=sum(month.incident_count for month in by_month),
        ),
        by_month=sorted(by_month, key=attrgetter("month")),
        by_drone=[DroneTotals(**row) for row in rows if row["drone_id"]],
        by_pilot=[PilotTotals(**row) for row in rows if row["pilot_id"]],
    )


def _list_month_starts(time_zone: ZoneInfo, now: datetime) -> list[datetime]:
    """Cover every valid take-off. The extra year at each end allows for the zone's offset."""
    return [
        datetime(year, month, 1, tzinfo=time_zone)
        for year in range(MIN_TIME.year - 1, now.year + 2)
        for month in range(1, 13)
    ]


def _select_totals(condition: ColumnElement[bool], month_starts: list[datetime]) -> Select[Any]:
    """Scan the logs once. Each row has one of `month_number`, `drone_id` and `pilot_id`."""
    # This binary search, which counts from 1, is faster than a time zone conversion of each row.
    month_number = func.width_bucket(
        FlightLogRow.actual_start, literal(month_starts, ARRAY(DateTime(timezone=True)))
    )
    drone_id, pilot_id = col(FlightLogRow.drone_id), col(FlightLogRow.pilot_id)
    # Grouping sets over the logs themselves would aggregate each log three times.
    subtotals = (
        select(
            month_number.label("month_number"),
            drone_id,
            pilot_id,
            func.sum(FlightLogRow.duration_s).label("duration_s"),
            func.count().label("flight_count"),
            func.count().filter(col(FlightLogRow.incident)).label("incident_count"),
        )
        .where(condition)
        .group_by(month_number, drone_id, pilot_id)
        .subquery()
    )
    keys = subtotals.c["month_number", "drone_id", "pilot_id"]
    amounts = subtotals.c["duration_s", "flight_count", "incident_count"]
    totals = (
        select(*keys, *(func.sum(amount).label(amount.name) for amount in amounts))
        .group_by(func.grouping_sets(*keys))
        .subquery()
    )
    # A closed operator's pilot records keep only their user.
    pilot_names = (PilotRow.name, func.nullif(PilotRow.invite_email, ""), UserRow.email)
    name = func.coalesce(DroneRow.name, *pilot_names)
    return (
        select(totals, name.label("name"))
        .select_from(totals)
        .outerjoin(DroneRow, totals.c.drone_id == DroneRow.id)
        .outerjoin(PilotRow, totals.c.pilot_id == PilotRow.id)
        .outerjoin(UserRow, col(PilotRow.user_id) == UserRow.id)
        .order_by(totals.c.duration_s.desc(), totals.c.drone_id, totals.c.pilot_id)
    )
