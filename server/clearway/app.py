"""The FastAPI application."""

import gc
import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from typing import Any

from fastapi import FastAPI
from fastapi.openapi.constants import REF_TEMPLATE

from clearway.accounts.router import router as accounts_router
from clearway.accounts.sign_in_router import router as sign_in_router
from clearway.background.airspace_refresh import run_airspace_refresh
from clearway.background.jobs import run_scheduler
from clearway.background.shutdown import limit_shutdown_time
from clearway.checks.router import router as checks_router
from clearway.clearance_api.router import router as clearances_router
from clearway.context import create_context, get_app_context
from clearway.country.router import router as country_router
from clearway.documents.router import router as documents_router
from clearway.documents.router import upload_router
from clearway.drones.router import router as drones_router
from clearway.errors import ErrorResponse
from clearway.feed_reports.router import router as feeds_router
from clearway.flight_logs.router import router as flight_logs_router
from clearway.gateways import Gateways, create_gateways
from clearway.gateways.clock import SystemClock
from clearway.live.hub import LiveHub, get_live_hub
from clearway.live.listener import run_listener
from clearway.live.router import router as live_router
from clearway.live.schemas import LiveEvent
from clearway.logs import configure_logging, logger
from clearway.message_api.router import router as messages_router
from clearway.middleware.body_limit import BodyLimitMiddleware
from clearway.middleware.compression import CompressionMiddleware
from clearway.middleware.error_handlers import register_error_handlers
from clearway.middleware.request_limits import RequestLimitMiddleware
from clearway.monitoring.metrics import register_worker
from clearway.monitoring.middleware import MonitoringMiddleware
from clearway.monitoring.probes import Probes, get_probes
from clearway.monitoring.router import router as monitoring_router
from clearway.notifications.delivery import run_delivery_loops
from clearway.notifications.router import router as notifications_router
from clearway.pilots.router import router as pilots_router
from clearway.plan_api.routers import plan_routers
from clearway.reviews.router import router as reviews_router
from clearway.settings import Settings, load_settings
from clearway.sites.router import router as sites_router
from clearway.temporary_zones.router import router as temporary_zones_router
from clearway.zones.router import router as zones_router

MAX_BODY_SIZE_BYTES = 64 * 1024
# At Python's default, loading thousands of rows triggers repeated scans of the whole heap.
GC_ALLOCATION_THRESHOLD = 20_000


def create_app(settings: Settings, gateways: Gateways) -> FastAPI:
    app = _create_api()
    # The last middleware is the outermost, so refused requests are logged and counted too.
    app.add_middleware(RequestLimitMiddleware, settings=settings)
    app.add_middleware(MonitoringMiddleware)
    context = create_context(settings, gateways)
    app.state.context = context
    app.state.live_hub = LiveHub()
    app.state.probes = Probes(context.database, context.airspace_cache, gateways.clock)
    return app


def create_production_app() -> FastAPI:
    """The factory that each Uvicorn worker calls."""
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    configure_logging()
    register_worker()
    settings = load_settings(Settings)
    return create_app(settings, create_gateways(settings, SystemClock()))


def create_openapi_document() -> dict[str, Any]:
    """OpenAPI cannot describe a WebSocket, so its messages are added as components."""
    document = _create_api().openapi()
    event_schema = LiveEvent.model_json_schema(ref_template=REF_TEMPLATE, mode="serialization")
    event_schemas = {**event_schema.pop("$defs"), LiveEvent.__name__: event_schema}
    for name, schema in event_schemas.items():
        document["components"]["schemas"].setdefault(name, schema)
    return document


def _create_api() -> FastAPI:
    app = FastAPI(
        title="Clearway API",
        version=version("clearway"),
        lifespan=lifespan,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
        # Both pages load their scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
        # FastAPI would look up three OpenTelemetry providers for each request.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    app.add_middleware(BodyLimitMiddleware, max_size_bytes=MAX_BODY_SIZE_BYTES)
    app.add_middleware(CompressionMiddleware)
    register_error_handlers(app)
    # Routers are matched in order, which is noticeable only in a route as fast as the check.
    app.include_router(checks_router)
    app.include_router(country_router)
    app.include_router(zones_router)
    app.include_router(sign_in_router)
    app.include_router(accounts_router)
    app.include_router(reviews_router)
    app.include_router(documents_router)
    app.include_router(upload_router)
    app.include_router(drones_router)
    app.include_router(sites_router)
    app.include_router(pilots_router)
    for plan_router in plan_routers:
        app.include_router(plan_router)
    app.include_router(flight_logs_router)
    app.include_router(clearances_router)
    app.include_router(temporary_zones_router)
    app.include_router(feeds_router)
    app.include_router(messages_router)
    app.include_router(notifications_router)
    app.include_router(live_router)
    app.include_router(monitoring_router)
    return app


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    context = get_app_context(app)
    async with (
        limit_shutdown_time("listener", run_listener(context, get_live_hub(app))),
        limit_shutdown_time("probes", get_probes(app).run_tasks()),
        limit_shutdown_time("airspace", run_airspace_refresh(context)),
        limit_shutdown_time("deliveries", run_delivery_loops(context)),
        limit_shutdown_time("jobs", run_scheduler(context)),
    ):
        logger.info("worker_started", pid=os.getpid())
        yield
    await context.database.close_connections()
    logger.info("worker_stopped", pid=os.getpid())
