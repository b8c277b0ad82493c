from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from sqlmodel import col

from clearway.auth.dependencies import UserDependency
from clearway.dependencies import NowDependency, SessionDependency
from clearway.pagination import PageParameters, fetch_page
from clearway.sites import service
from clearway.sites.models import SiteRow
from clearway.sites.schemas import Site, SitePage, SiteRequest

router = APIRouter(tags=["sites"])


@router.get("/sites")
async def list_sites(
    query: PageParameters, user: UserDependency, session: SessionDependency
) -> SitePage:
    statement = service.select_sites(user.id)
    sites, next_cursor = await fetch_page(
        session, statement, query, time_column=col(SiteRow.created_at), id_column=col(SiteRow.id)
    )
    return SitePage(items=[service.serialize_site(site) for site in sites], next_cursor=next_cursor)


@router.put("/sites/{id}")
async def save_site(
    id: UUID,
    request: SiteRequest,
    user: UserDependency,
    session: SessionDependency,
    now: NowDependency,
) -> Site:
    site = await service.save_site(session, user.id, id, request, now)
    await session.commit()
    return service.serialize_site(site)


@router.delete("/sites/{id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_site(id: UUID, user: UserDependency, session: SessionDependency) -> None:
    await service.delete_site(session, user.id, id)
    await session.commit()
