from datetime import datetime

from clearway.checks.airspace import check_airspace
from clearway.checks.cache import AirspaceCache
from clearway.checks.flight_window import validate_flight_window
from clearway.checks.schemas import CheckRequest


async def run_check(
    airspace_cache: AirspaceCache, request: CheckRequest, *, now: datetime
) -> bytes:
    """Return a `CheckResponse` as JSON."""
    validate_flight_window(request.start, request.end, now=now)
    snapshot = await airspace_cache.get_snapshot(now)
    result = check_airspace(
        snapshot.airspace,
        area=request.area,
        max_height_m=request.max_height_m,
        start=request.start,
        end=request.end,
        category=request.category,
    )
    return snapshot.serializer.serialize_result(result, snapshot.freshness, now)
