import asyncio
import gzip
from typing import Annotated

from fastapi import APIRouter, Header, Query, Response

from clearway.context import ContextDependency
from clearway.zones.revisions import find_revision, get_current_revision
from clearway.zones.schemas import ZoneDelta
from clearway.zones.service import get_delta

router = APIRouter(tags=["zones"])


@router.get("/zones", response_model=ZoneDelta)
async def list_zones(
    context: ContextDependency,
    since: Annotated[str | None, Query(description="The previous response's `cursor`.")] = None,
    accept_encoding: Annotated[str, Header(include_in_schema=False)] = "",
) -> ZoneDelta | Response:
    """Return the changes after `since`, or every zone if `since` is absent or unknown."""
    now = context.gateways.clock.now()
    async with context.database.create_reserved_session() as session:
        base_revision = await find_revision(session, since)
        if base_revision and base_revision.number == (await get_current_revision(session)).number:
            return await get_delta(session, base_revision=base_revision, now=now)

    if base_revision:
        base_cursor = str(base_revision.cursor)
        body = await context.delta_response_cache.get_compressed_body(base_cursor, now)
    else:
        body = await context.reset_response_cache.get_compressed_body(now)
    if "gzip" in accept_encoding:
        headers = {"Content-Encoding": "gzip", "Vary": "Accept-Encoding"}
        return Response(body, headers=headers, media_type="application/json")
    return Response(await asyncio.to_thread(gzip.decompress, body), media_type="application/json")
