"""The flight log as a self-contained HTML document, which the app prints to PDF."""

import asyncio
from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from jinja2 import Environment, PackageLoader, StrictUndefined
from sqlalchemy import ColumnElement
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.errors import create_field_error
from clearway.flight_logs.access import build_log_filter
from clearway.flight_logs.export.catalogue import CATALOGUE, ExportTexts
from clearway.flight_logs.export.rows import stream_log_batches
from clearway.flight_logs.models import FlightLogRow
from clearway.flight_logs.schemas import ExportQuery
from clearway.flight_logs.summary import summarize_logs
from clearway.pilots.membership import Member

# The phone lays out the whole document in one web view.
MAX_REPORT_FLIGHT_COUNT = 5_000

TEMPLATE = Environment(
    loader=PackageLoader("clearway.flight_logs.export"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
).get_template("report.html.jinja")


@dataclass(frozen=True)
class ReportFormatter:
    texts: ExportTexts
    time_zone: ZoneInfo

    def format_date(self, time: datetime) -> str:
        return time.astimezone(self.time_zone).strftime(self.texts.date_format)

    def format_last_date(self, exclusive_end: datetime) -> str:
        return self.format_date(exclusive_end - timedelta.resolution)

    def format_time(self, time: datetime) -> str:
        """The zone's abbreviation disambiguates the hour that repeats in autumn."""
        return f"{time.astimezone(self.time_zone):%H:%M %Z}"

    def format_month(self, month: str) -> str:
        year, month_number = month.split("-")
        return f"{self.texts.month_names[int(month_number) - 1]} {year}"

    def format_duration(self, duration_s: int) -> str:
        """Seconds are not rounded away, so that the rows add up to the totals."""
        total_minutes, seconds = divmod(duration_s, 60)
        hours, minutes = divmod(total_minutes, 60)
        return f"{hours}:{minutes:02}" + (f":{seconds:02}" if seconds else "")


async def create_report(
    session: AsyncSession, member: Member, query: ExportQuery, now: datetime
) -> bytes:
    condition = build_log_filter(member, query)
    summary = await summarize_logs(session, condition, query.time_zone, now)
    flight_count = summary.totals.flight_count
    if flight_count > MAX_REPORT_FLIGHT_COUNT:
        detail = f"flight_count={flight_count} exceeds max_flight_count={MAX_REPORT_FLIGHT_COUNT}"
        raise create_field_error("format", "tooManyFlights", detail)

    drone_names = await _get_logged_drone_names(session, condition)
    for drone_totals in summary.by_drone:
        drone_totals.name = drone_names[drone_totals.drone_id]

    texts = CATALOGUE[query.language]
    time_zone = ZoneInfo(query.time_zone)
    logs = [log async for batch in stream_log_batches(session, condition) for log in batch]
    logs_by_month = defaultdict(list)
    for log in logs:
        logs_by_month[f"{log.actual_start.astimezone(time_zone):%Y-%m}"].append(log)
    html = await asyncio.to_thread(
        TEMPLATE.render,
        operator=member.operator,
        query=query,
        is_limited_to_pilot=query.pilot_id is not None or not member.is_owner,
        summary=summary,
        logs_by_month=logs_by_month,
        deviating_flight_count=sum(1 for log in logs if log.deviations),
        generated_at=now,
        labels=texts.labels,
        deviation_labels=texts.deviations,
        formatter=ReportFormatter(texts, time_zone),
    )
    return html.encode()


async def _get_logged_drone_names(
    session: AsyncSession, condition: ColumnElement[bool]
) -> dict[UUID, str]:
    """Return the name in each drone's latest log. A former member may not see its current one."""
    rows = await session.exec(
        select(FlightLogRow.drone_id, func.jsonb_extract_path_text(FlightLogRow.drone, "name"))
        .where(condition)
        .order_by(col(FlightLogRow.actual_start))
    )
    return dict(rows.all())
