import asyncio
import secrets
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Request, Response
from fastapi.responses import JSONResponse
from fastapi.security import HTTPAuthorizationCredentials
from prometheus_client import CONTENT_TYPE_PLAIN_0_0_4, generate_latest

from clearway.auth.dependencies import bearer_scheme
from clearway.auth.sessions import UnauthenticatedError
from clearway.context import ContextDependency
from clearway.monitoring.metrics import render_worker_metrics
from clearway.monitoring.probes import Readiness, get_probes

# The OpenAPI document is the app's contract, and the app calls none of these routes.
router = APIRouter(include_in_schema=False)


@router.get("/health/live")
async def get_liveness() -> JSONResponse:
    return JSONResponse({"status": "live"})


@router.get("/health/ready")
async def get_readiness(request: Request) -> JSONResponse:
    readiness = await get_probes(request.app).check_readiness()
    status = HTTPStatus.OK if readiness == Readiness.READY else HTTPStatus.SERVICE_UNAVAILABLE
    return JSONResponse({"status": readiness}, status)


async def _require_metrics_token(
    context: ContextDependency,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> None:
    expected_token = context.settings.metrics_token
    if (
        expected_token is None
        or credentials is None
        or not secrets.compare_digest(credentials.credentials.encode(), expected_token.encode())
    ):
        raise UnauthenticatedError("bearer token does not match CLEARWAY_METRICS_TOKEN")


@router.get("/metrics", dependencies=[Depends(_require_metrics_token)])
async def get_metrics(request: Request) -> Response:
    database_metrics = generate_latest(await get_probes(request.app).get_database_metrics())
    worker_metrics = await asyncio.to_thread(render_worker_metrics)
    return Response(database_metrics + worker_metrics, media_type=CONTENT_TYPE_PLAIN_0_0_4)
