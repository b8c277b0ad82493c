from datetime import datetime
from uuid import UUID

from sqlmodel import delete, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from clearway.database import count_rows
from clearway.errors import DomainError, ErrorCode
from clearway.sites.models import SiteRow
from clearway.sites.schemas import Site, SiteRequest

MAX_SITE_COUNT = 50


def select_sites(user_id: UUID) -> SelectOfScalar[SiteRow]:
    return select(SiteRow).where(SiteRow.user_id == user_id)


async def save_site(
    session: AsyncSession, user_id: UUID, site_id: UUID, request: SiteRequest, now: datetime
) -> SiteRow:
    """The caller holds the user's row lock, so concurrent saves cannot exceed MAX_SITE_COUNT."""
    west, south, east, north = request.area.create_shape().bounds
    values = dict(request, west=west, south=south, east=east, north=north)
    if site := await session.get(SiteRow, (user_id, site_id)):
        return site.sqlmodel_update(values)
    if await count_rows(session, select_sites(user_id)) >= MAX_SITE_COUNT:
        detail = f"user_id={user_id} already has max_site_count={MAX_SITE_COUNT} sites"
        raise DomainError(ErrorCode.SITE_LIMIT_REACHED, detail)
    site = SiteRow(user_id=user_id, id=site_id, created_at=now, **values)
    session.add(site)
    return site


async def delete_site(session: AsyncSession, user_id: UUID, site_id: UUID) -> None:
    await session.exec(delete(SiteRow).filter_by(user_id=user_id, id=site_id))


def serialize_site(site: SiteRow) -> Site:
    return Site(id=site.id, name=site.name, area=site.area, max_height_m=site.max_height_m)
