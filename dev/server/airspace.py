"""Routes that ingest the feeds, publish a zone and reserve a position outside all zones."""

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
from clearway.ingestion.service import IngestionResult, ingest_feeds
from clearway.schemas import ApiModel
from clearway.zones.enums import Restriction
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
            result = await _run_ingestion(context)
        if error := result.errors_by_feed_id.get(SAMPLE_FEED_ID):
            raise error

    @router.post("/open-positions")
    async def reserve_open_position(context: ContextDependency) -> Position:
        snapshot = await context.airspace_cache.get_snapshot(context.gateways.clock.now())
        return position_pool.reserve_position(snapshot.airspace)

    return router


@asynccontextmanager
async def _ingest_before_serving(app: FastAPI) -> AsyncIterator[None]:
    """Delay the first response until ingestion ends. Production ingests in the background."""
    await _run_ingestion(get_app_context(app))
    yield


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
