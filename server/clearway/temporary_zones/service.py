"""Zones that an approver publishes. They take the same path as a feed's zones."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.models import UserRow
from clearway.checks.flight_window import validate_flight_window
from clearway.checks.limits import MAX_FLIGHT_DURATION
from clearway.context import AppContext
from clearway.database import Database, acquire_advisory_lock
from clearway.errors import DomainError, ErrorCode, NotFoundError, create_field_error
from clearway.gateways.clock import Clock
from clearway.ingestion.changes import ZoneChanges
from clearway.ingestion.publication import publish_zones
from clearway.ingestion.repository import list_zone_rows
from clearway.live.events import LiveResource, publish_change
from clearway.pagination import PageQuery, fetch_page
from clearway.plans.recheck import RecheckResult
from clearway.temporary_zones.models import TemporaryZoneRow
from clearway.temporary_zones.normalization import normalize_temporary_zone
from clearway.temporary_zones.schemas import TemporaryZoneRequest

# A configured feed cannot have an empty id. This one has no `FeedStatus` row, so ingestion never
# removes its zones and they never affect `dataAsOf`. An advisory lock replaces that row's lock.
FEED_ID = ""
FEED_LOCK_NAME = "temporary_zones"
MAX_ZONE_DURATION = timedelta(days=90)


async def list_unended_zones(
    session: AsyncSession, query: PageQuery, now: datetime
) -> tuple[list[TemporaryZoneRow], str | None]:
    return await fetch_page(
        session,
        select(TemporaryZoneRow).filter_by(ended_at=None).where(TemporaryZoneRow.end > now),
        query,
        time_column=col(TemporaryZoneRow.start),
        id_column=col(TemporaryZoneRow.id),
    )


async def compute_impact(
    session: AsyncSession,
    context: AppContext,
    request: TemporaryZoneRequest,
    publisher: UserRow,
    now: datetime,
) -> RecheckResult:
    """Publish and roll back, so that the counts cannot differ from those of a publication."""
    zone = _build_row(uuid4(), request, publisher, now)
    savepoint = await session.begin_nested()
    result = await _publish_row(session, context, zone, now)
    await savepoint.rollback()
    return result


async def save_temporary_zone(
    session: AsyncSession,
    context: AppContext,
    *,
    zone_id: UUID,
    request: TemporaryZoneRequest,
    publisher: UserRow,
    now: datetime,
) -> TemporaryZoneRow:
    await acquire_advisory_lock(session, FEED_LOCK_NAME)
    if stored_zone := await session.get(TemporaryZoneRow, zone_id):
        stored_request = TemporaryZoneRequest(**dict(stored_zone))
        if _clamp_start(request, stored_zone.published_at) == stored_request:
            return stored_zone
        if stored_zone.has_ended(now):
            raise DomainError(ErrorCode.INVALID_STATUS, f"zone_id={zone_id} has ended")
    zone = await session.merge(_build_row(zone_id, request, publisher, now))
    await _publish_row(session, context, zone, now)
    await publish_change(session, LiveResource.QUEUE, to_approvers=True)
    return zone


async def end_temporary_zone(
    session: AsyncSession, zone_id: UUID, approver: UserRow, now: datetime
) -> TemporaryZoneRow:
    await acquire_advisory_lock(session, FEED_LOCK_NAME)
    zone = await session.get(TemporaryZoneRow, zone_id)
    if zone is None:
        raise NotFoundError("temporary zone", zone_id)
    if not zone.has_ended(now):
        zone.ended_at = now
        zone.ended_by_id = approver.id
        await publish_zones(session, FEED_ID, ZoneChanges(removed_keys=[str(zone_id)]), now)
        await publish_change(session, LiveResource.QUEUE, to_approvers=True)
    return zone


async def remove_expired_zones(database: Database, clock: Clock) -> None:
    """Remove the zones that expired before the start of any unfinished plan."""
    now = clock.now()
    cutoff = now - MAX_FLIGHT_DURATION
    async with database.create_session() as session:
        await acquire_advisory_lock(session, FEED_LOCK_NAME)
        rows = await list_zone_rows(session, FEED_ID)
        keys = [row.key for row in rows if row.valid_to is not None and row.valid_to <= cutoff]
        await publish_zones(session, FEED_ID, ZoneChanges(removed_keys=keys), now)
        await session.commit()


def _clamp_start(request: TemporaryZoneRequest, min_start: datetime) -> TemporaryZoneRequest:
    return request.model_copy(update={"start": max(request.start, min_start)})


def _build_row(
    zone_id: UUID, request: TemporaryZoneRequest, publisher: UserRow, now: datetime
) -> TemporaryZoneRow:
    request = _clamp_start(request, now)
    validate_flight_window(request.start, request.end, now=now, max_duration=MAX_ZONE_DURATION)
    if request.upper_m <= request.lower_m:
        detail = f"upper_m={request.upper_m} is not above lower_m={request.lower_m}"
        raise create_field_error("upperM", "greaterThan", detail)
    return TemporaryZoneRow(
        **dict(request), id=zone_id, publisher_id=publisher.id, published_at=now
    )


async def _publish_row(
    session: AsyncSession, context: AppContext, zone: TemporaryZoneRow, now: datetime
) -> RecheckResult:
    parsed_zone = normalize_temporary_zone(zone, context.country_config.country.authority)
    return await publish_zones(session, FEED_ID, ZoneChanges(changed_zones=[parsed_zone]), now)
