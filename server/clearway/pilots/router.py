from uuid import UUID

from fastapi import APIRouter
from sqlmodel import col

from clearway.context import ContextDependency
from clearway.dependencies import NowDependency, SessionDependency, TodayDependency
from clearway.pagination import PageParameters, fetch_page
from clearway.pilots import invitations, service
from clearway.pilots.dependencies import (
    MemberDependency,
    OptionalMemberDependency,
    OrgAdminDependency,
)
from clearway.pilots.models import PilotRow
from clearway.pilots.schemas import (
    InvitationRequest,
    Pilot,
    PilotPage,
    PilotRequest,
    ResendInvitationRequest,
)
from clearway.pilots.serialization import serialize_pilot, serialize_pilots

router = APIRouter(tags=["pilots"])


@router.get("/pilots")
async def list_pilots(
    query: PageParameters,
    member: OptionalMemberDependency,
    session: SessionDependency,
    today: TodayDependency,
) -> PilotPage:
    """The owner gets every pilot; an organization's pilot gets only their own record."""
    if member is None:
        return PilotPage(items=[], next_cursor=None)
    pilots, next_cursor = await fetch_page(
        session,
        service.select_visible_pilots(member),
        query,
        time_column=col(PilotRow.created_at),
        id_column=col(PilotRow.id),
    )
    items = await serialize_pilots(session, pilots, member, today)
    return PilotPage(items=items, next_cursor=next_cursor)


@router.post("/pilots")
async def invite_pilot(
    request: InvitationRequest,
    admin: OrgAdminDependency,
    context: ContextDependency,
    session: SessionDependency,
    now: NowDependency,
    today: TodayDependency,
) -> Pilot:
    pilot = await invitations.invite_pilot(
        session, context.gateways.mail_sender, admin, request, now
    )
    return await serialize_pilot(session, pilot, admin, today)


@router.post("/pilots/{id}/resend-invitation")
async def resend_invitation(
    id: UUID,
    request: ResendInvitationRequest,
    admin: OrgAdminDependency,
    context: ContextDependency,
    session: SessionDependency,
    now: NowDependency,
    today: TodayDependency,
) -> Pilot:
    pilot = await service.get_pilot(session, admin, id)
    mail_sender = context.gateways.mail_sender
    await invitations.resend_invitation(session, mail_sender, admin, pilot, request.id, now)
    return await serialize_pilot(session, pilot, admin, today)


@router.get("/pilots/{id}")
async def get_pilot(
    id: UUID, member: MemberDependency, session: SessionDependency, today: TodayDependency
) -> Pilot:
    pilot = await service.get_pilot(session, member, id)
    return await serialize_pilot(session, pilot, member, today)


@router.put("/pilots/{id}")
async def update_pilot(
    id: UUID,
    request: PilotRequest,
    member: MemberDependency,
    session: SessionDependency,
    today: TodayDependency,
) -> Pilot:
    pilot = await service.get_pilot(session, member, id)
    service.update_pilot(pilot, request)
    await session.commit()
    return await serialize_pilot(session, pilot, member, today)
