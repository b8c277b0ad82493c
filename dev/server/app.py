"""The production application with the additions that the preview and end-to-end tests need."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta

from fastapi import APIRouter, FastAPI, status
from fastapi.middleware.cors import CORSMiddleware
from pydantic import Field
from starlette.types import ASGIApp

from clearway.app import create_app
from clearway.context import AppContext, ContextDependency, get_app_context
from clearway.gateways import create_gateways
from clearway.ingestion.service import IngestionResult, ingest_feeds
from clearway.schemas import ApiModel
from clearway.settings import Settings
from dev.server.clock import AdjustableClock
from dev.server.logins import router as logins_router

LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1):\d+"
MAX_CLOCK_OFFSET_S = timedelta(days=3650).total_seconds()


class ClockUpdate(ApiModel):
    offset_s: float = Field(ge=-MAX_CLOCK_OFFSET_S, le=MAX_CLOCK_OFFSET_S)


class IngestionResponse(ApiModel):
    failed_feed_ids: list[str]


def create_dev_app(settings: Settings, clock: AdjustableClock) -> FastAPI:
    app = create_app(settings, create_gateways(settings, clock))
    app.include_router(_create_dev_router(clock))
    app.include_router(logins_router)
    return app


def allow_loopback_origins(app: ASGIApp) -> ASGIApp:
    # With add_middleware, a 500 would lack CORS headers and look like a network failure.
    return CORSMiddleware(
        app,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )


def _create_dev_router(clock: AdjustableClock) -> APIRouter:
    router = APIRouter(prefix="/dev", lifespan=_ingest_before_serving)

    @router.put("/clock", status_code=status.HTTP_204_NO_CONTENT)
    async def set_clock_offset(update: ClockUpdate) -> None:
        clock.offset = timedelta(seconds=update.offset_s)

    @router.post("/ingest")
    async def trigger_ingestion(context: ContextDependency) -> IngestionResponse:
        result = await _run_ingestion(context)
        return IngestionResponse(failed_feed_ids=list(result.errors_by_feed_id))

    return router


@asynccontextmanager
async def _ingest_before_serving(app: FastAPI) -> AsyncIterator[None]:
    """Delay the first response until ingestion ends. Production ingests in the background."""
    await _run_ingestion(get_app_context(app))
    yield


async def _run_ingestion(context: AppContext) -> IngestionResult:
    return await ingest_feeds(context.database, context.country_config, context.gateways.clock)
