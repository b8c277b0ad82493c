from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import APIRouter, Request, Response
from fastapi.routing import APIRoute
from pydantic import ValidationError
from starlette.requests import ClientDisconnect

from clearway.checks.schemas import CheckRequest, CheckResponse
from clearway.checks.service import run_check
from clearway.context import ContextDependency, get_app_context


class CheckRoute(APIRoute):
    """Calls `check_flight` directly, as FastAPI's parameter resolution costs as much as the check.

    FastAPI's own handler still answers every invalid request.
    """

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        default_handler = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            if request.headers.get("Content-Type") != "application/json":
                return await default_handler(request)
            try:
                body = CheckRequest.model_validate_json(await request.body())
            except (ValidationError, ClientDisconnect):
                return await default_handler(request)
            return await check_flight(body, get_app_context(request.app))

        return handle_request


router = APIRouter(tags=["checks"], route_class=CheckRoute)


@router.post("/checks", response_model=CheckResponse)
async def check_flight(request: CheckRequest, context: ContextDependency) -> Response:
    """Return the verdict for a flight. Nothing is stored."""
    body = await run_check(context.airspace_cache, request, now=context.gateways.clock.now())
    return Response(body, media_type="application/json")
