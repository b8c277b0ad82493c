"""Routes that ingest the feeds, change the sample feed and reserve a position outside all zones."""

import asyncio
import secrets
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path

from fastapi import APIRouter, FastAPI, status
from pydantic import Field

from clearway.context import AppContext, ContextDependency, get_app_context
from clearway.errors import DomainError, ErrorCode
from clearway.geojson import Position
from clearway.ingestion.holds import confirm_removals
from clearway.ingestion.service import IngestionResult, ingest_feeds
from clearway.schemas import ApiModel
from clearway.zones.enums import Restriction
from clearway.zones.models import FeedStatus
from dev.server.feed_faults import FeedFaults, add_disposable_zones, apply_faults
from dev.server.sample_country.feed import SampleCircle, SampleZone
from dev.server.sample_country.open_positions import OpenPositionPool
from dev.server.sample_country.writer import append_zone

SAMPLE_FEED_ID = "sample"
ED269_RESTRICTIONS = {
    Restriction.PROHIBITED: "PROHIBITED",
    Restriction.APPROVAL_REQUIRED: "REQ_AUTHORISATION",
    Restriction.CONDITIONAL: "CONDITIONAL",
    Restriction.INFO: "NO_RESTRICTION",
}


class IngestionResponse(ApiModel):
    failed_feed_ids: list[str]


class ZoneRequest(ApiModel):
    name: str = Field(pattern=r"\S")
    center: Position
    radius_m: int = Field(gt=0)
    restriction: Restriction


def create_airspace_router() -> APIRouter:
    router = APIRouter(prefix="/dev", lifespan=_ingest_before_serving)
    feed_lock = asyncio.Lock()
    position_pool = OpenPositionPool()

    @router.post("/ingest")
    async def trigger_ingestion(context: ContextDependency) -> IngestionResponse:
        result = await _run_ingestion(context)
        return IngestionResponse(failed_feed_ids=list(result.errors_by_feed_id))

    @router.post("/zones", status_code=status.HTTP_204_NO_CONTENT)
    async def publish_zone(request: ZoneRequest, context: ContextDependency) -> None:
        feed_path = _get_sample_feed_path(context)
        async with feed_lock:
            append_zone(feed_path, _build_zone(request), context.gateways.clock.now())
            await _ingest_sample_feed(context)

    @router.post("/feed-faults")
    async def create_feed_faults(context: ContextDependency) -> FeedFaults:
        feed_path = _get_sample_feed_path(context)
        async with feed_lock:
            faults = add_disposable_zones(feed_path, context.gateways.clock.now())
            await _ingest_sample_feed(context)
            apply_faults(feed_path, faults)
            await _ingest_sample_feed(context)
        return faults

    @router.post("/open-positions")
    async def reserve_open_position(context: ContextDependency) -> Position:
        snapshot = await context.airspace_cache.get_snapshot(context.gateways.clock.now())
        return position_pool.reserve_position(snapshot.airspace)

    return router


@asynccontextmanager
async def _ingest_before_serving(app: FastAPI) -> AsyncIterator[None]:
    """Delay the first response until ingestion ends. Production ingests in the background."""
    context = get_app_context(app)
    await _run_ingestion(context)
    if context.country_config.country.is_sample_data:
        await _confirm_sample_removals(context)
    yield


async def _confirm_sample_removals(context: AppContext) -> None:
    """Remove the zones that the previous run added, however many they are."""
    feed = context.country_config.feeds[0]
    async with context.database.create_session() as session:
        feed_status = await session.get(FeedStatus, feed.id, with_for_update=True)
        if feed_status and feed_status.removal_hold:
            now = context.gateways.clock.now()
            await confirm_removals(session, feed, feed_status.removal_hold.id, now)
            await session.commit()


async def _ingest_sample_feed(context: AppContext) -> None:
    result = await _run_ingestion(context)
    if error := result.errors_by_feed_id.get(SAMPLE_FEED_ID):
        raise error


async def _run_ingestion(context: AppContext) -> IngestionResult:
    return await ingest_feeds(context.database, context.country_config, context.gateways.clock)


def _get_sample_feed_path(context: AppContext) -> Path:
    """Refuse any other country, whose feed files belong to the developer."""
    feed = context.country_config.feeds[0]
    if not context.country_config.country.is_sample_data or feed.id != SAMPLE_FEED_ID:
        raise DomainError(ErrorCode.FORBIDDEN, f"feed_id={feed.id!r} is not the sample feed")
    return Path(feed.source)


def _build_zone(request: ZoneRequest) -> SampleZone:
    return SampleZone(
        # country.toml maps this prefix to a temporary zone.
        identifier=f"TMP{secrets.token_hex(4).upper()}",
        name=request.name,
        restriction=ED269_RESTRICTIONS[request.restriction],
        reason="EMERGENCY",
        message="A rescue helicopter is working here at low height.",
        authority="Air rescue desk",
        volumes=[SampleCircle(center=request.center, radius=request.radius_m)],
    )
