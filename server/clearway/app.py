"""The FastAPI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from typing import Any

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from clearway.accounts.router import router as accounts_router
from clearway.accounts.sign_in_router import router as sign_in_router
from clearway.body_limit import BodyLimitMiddleware
from clearway.checks.router import router as checks_router
from clearway.context import create_context, get_app_context
from clearway.country.router import router as country_router
from clearway.documents.router import router as documents_router
from clearway.documents.router import upload_router
from clearway.drones.router import router as drones_router
from clearway.error_handlers import register_error_handlers
from clearway.errors import ErrorResponse
from clearway.gateways import Gateways, create_gateways
from clearway.gateways.clock import SystemClock
from clearway.jobs import run_scheduler
from clearway.logs import configure_logging
from clearway.pilots.router import router as pilots_router
from clearway.reviews.router import router as reviews_router
from clearway.settings import Settings, load_settings
from clearway.zones.cache import GZIP_LEVEL
from clearway.zones.router import router as zones_router

MAX_BODY_SIZE_BYTES = 64 * 1024


def create_app(settings: Settings, gateways: Gateways) -> FastAPI:
    app = _create_api()
    app.state.context = create_context(settings, gateways)
    return app


def create_production_app() -> FastAPI:
    """The factory that each Uvicorn worker calls."""
    configure_logging()
    settings = load_settings(Settings)
    return create_app(settings, create_gateways(settings, SystemClock()))


def create_openapi_document() -> dict[str, Any]:
    return _create_api().openapi()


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
    )
    app.add_middleware(BodyLimitMiddleware, max_size_bytes=MAX_BODY_SIZE_BYTES)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    register_error_handlers(app)
    app.include_router(country_router)
    app.include_router(zones_router)
    app.include_router(checks_router)
    app.include_router(sign_in_router)
    app.include_router(accounts_router)
    app.include_router(reviews_router)
    app.include_router(documents_router)
    app.include_router(upload_router)
    app.include_router(drones_router)
    app.include_router(pilots_router)
    return app


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    context = get_app_context(app)
    async with run_scheduler(context):
        yield
    await context.database.close_connections()
