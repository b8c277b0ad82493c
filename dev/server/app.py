"""The production application with the additions that the preview and end-to-end tests need."""

from datetime import timedelta

from fastapi import APIRouter, FastAPI, status
from fastapi.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from clearway.app import create_app
from clearway.gateways import create_gateways
from clearway.settings import Settings
from dev.server.airspace import create_airspace_router
from dev.server.clock import AdjustableClock, TimeOffset
from dev.server.logins import router as logins_router
from dev.server.plans import router as plans_router

LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1):\d+"


def create_dev_app(settings: Settings, clock: AdjustableClock) -> FastAPI:
    app = create_app(settings, create_gateways(settings, clock))
    app.include_router(_create_clock_router(clock))
    # The routers' lifespans run in this order, and the sample plans need the ingested zones.
    app.include_router(create_airspace_router())
    app.include_router(logins_router)
    app.include_router(plans_router)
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


def _create_clock_router(clock: AdjustableClock) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.put("/clock", status_code=status.HTTP_204_NO_CONTENT)
    async def set_clock_offset(update: TimeOffset) -> None:
        clock.offset = timedelta(seconds=update.offset_s)

    return router
