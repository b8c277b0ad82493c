from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response
from fastapi.responses import StreamingResponse
from sqlmodel import col, select

from clearway.auth.dependencies import UserDependency
from clearway.context import ContextDependency
from clearway.dependencies import NowDependency, SessionDependency
from clearway.flight_logs.access import build_log_filter, get_log
from clearway.flight_logs.enums import ExportFormat
from clearway.flight_logs.export.csv_file import stream_csv_file
from clearway.flight_logs.export.report import create_report
from clearway.flight_logs.export.spooling import spool_chunks
from clearway.flight_logs.former_operators import get_former_member
from clearway.flight_logs.models import FlightLogRow
from clearway.flight_logs.schemas import (
    ExportQuery,
    FlightLog,
    FlightLogPage,
    FlightLogQuery,
    FlightLogRequest,
    FlightLogSummary,
    SummaryQuery,
)
from clearway.flight_logs.service import save_log, serialize_log
from clearway.flight_logs.summary import summarize_logs
from clearway.pagination import fetch_page
from clearway.pilots.dependencies import MemberDependency, OptionalMemberDependency
from clearway.pilots.membership import find_member, require_member

router = APIRouter(prefix="/flight-logs", tags=["flight logs"])

MEDIA_TYPES = {ExportFormat.CSV: "text/csv", ExportFormat.HTML: "text/html"}
EXPORT_CONTENT = {media_type: {"schema": {"type": "string"}} for media_type in MEDIA_TYPES.values()}


@router.get("")
async def list_flight_logs(
    query: Annotated[FlightLogQuery, Query()],
    member: OptionalMemberDependency,
    session: SessionDependency,
) -> FlightLogPage:
    """The latest take-off comes first."""
    logs, next_cursor = await fetch_page(
        session,
        select(FlightLogRow).where(build_log_filter(member, query)),
        query,
        time_column=col(FlightLogRow.actual_start),
        id_column=col(FlightLogRow.id),
        is_descending=True,
    )
    return FlightLogPage(items=[serialize_log(log) for log in logs], next_cursor=next_cursor)


@router.get("/summary")
async def get_flight_log_summary(
    query: Annotated[SummaryQuery, Query()],
    member: OptionalMemberDependency,
    session: SessionDependency,
    now: NowDependency,
) -> FlightLogSummary:
    return await summarize_logs(session, build_log_filter(member, query), query.time_zone, now)


@router.get("/export", response_class=Response, responses={200: {"content": EXPORT_CONTENT}})
async def export_flight_logs(
    query: Annotated[ExportQuery, Query()],
    user: UserDependency,
    session: SessionDependency,
    context: ContextDependency,
    now: NowDependency,
) -> Response:
    if query.former_operator_id is None:
        member = require_member(await find_member(session, user))
    else:
        member = await get_former_member(session, user, query.former_operator_id)
    # Returns the connection to the pool, so that a request never holds two.
    await session.close()
    media_type = MEDIA_TYPES[query.format]
    headers = {
        "Cache-Control": "no-store",
        "Content-Disposition": f'attachment; filename="flight-log.{query.format}"',
    }
    async with context.database.create_snapshot_session() as snapshot_session:
        if query.format == ExportFormat.HTML:
            report = await create_report(snapshot_session, member, query, now)
            return Response(report, headers=headers, media_type=media_type)
        chunks = await spool_chunks(stream_csv_file(snapshot_session, member, query))
        return StreamingResponse(chunks, headers=headers, media_type=media_type)


@router.get("/{id}")
async def get_flight_log(
    id: UUID, member: MemberDependency, session: SessionDependency
) -> FlightLog:
    return serialize_log(await get_log(session, member, id))


@router.put("/{id}")
async def save_flight_log(
    id: UUID,
    request: FlightLogRequest,
    member: MemberDependency,
    session: SessionDependency,
    now: NowDependency,
) -> FlightLog:
    """Create or correct a log. A new log completes its plan if that is active."""
    log = await save_log(session, member, id, request, now)
    await session.commit()
    return serialize_log(log)
