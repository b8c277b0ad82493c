from datetime import datetime

from clearway.checks.airspace import check_airspace
from clearway.checks.cache import AirspaceCache
from clearway.checks.flight_window import validate_flight_window
from clearway.checks.schemas import CheckRequest, CheckResponse


async def run_check(airspace_cache: AirspaceCache, request: CheckRequest, *, now: datetime) -> str:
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
    response = CheckResponse(
        verdict=result.verdict,
        unavailable_reason=result.unavailable_reason,
        zones=[],
        ats_coordination=result.ats_coordination,
        needs_clearance=result.needs_clearance,
        data_as_of=snapshot.freshness.data_as_of,
        is_data_stale=snapshot.freshness.is_stale(now),
    )
    return snapshot.serializer.serialize_response(response, result.zones)
