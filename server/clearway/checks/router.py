from fastapi import APIRouter

from clearway.checks.schemas import CheckRequest, CheckResponse
from clearway.checks.service import run_check
from clearway.context import ContextDependency

router = APIRouter(tags=["checks"])


@router.post("/checks")
async def check_flight(request: CheckRequest, context: ContextDependency) -> CheckResponse:
    """Return the verdict for a flight. Nothing is stored."""
    return await run_check(context.airspace_cache, request, now=context.gateways.clock.now())
