from datetime import datetime, timedelta

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.users import find_user
from clearway.errors import NotFoundError, create_field_error
from clearway.gateways.mail import MailSender
from clearway.mail.catalogue import MailTemplate, render_mail
from clearway.operators.service import lock_operators
from clearway.pilots.enums import PilotStatus
from clearway.pilots.membership import Member
from clearway.pilots.models import PilotRow
from clearway.pilots.schemas import InvitationRequest
from clearway.pilots.service import select_visible_pilots
from clearway.rate_limits import RateLimit, enforce_rate_limit

INVITATION_LIMIT = RateLimit(
    "pilots per operator", 100, timedelta(days=1), col(PilotRow.created_at)
)


async def invite_pilot(
    session: AsyncSession,
    mail_sender: MailSender,
    admin: Member,
    request: InvitationRequest,
    now: datetime,
) -> PilotRow:
    """The caller holds the lock on the admin's user row, which serializes invitations.

    The mail precedes every write, so a `MailError` leaves no invitation and a slow mail server
    holds no operator lock.
    """
    if existing_pilot := await _find_retried_invitation(session, admin, request):
        return existing_pilot
    await enforce_rate_limit(
        session, INVITATION_LIMIT, col(PilotRow.operator_id) == admin.operator.id, now
    )
    superseded_pilot = await _find_superseded_pilot(session, admin, request.invite_email)
    await _send_invitation_mail(session, mail_sender, admin, request.invite_email)

    await lock_operators(session, admin.operator.id)
    if superseded_pilot is not None:
        superseded_pilot.is_listed = False
    pilot = PilotRow(
        id=request.id,
        operator_id=admin.operator.id,
        invite_email=request.invite_email,
        name=request.name,
        status=PilotStatus.INVITED,
        created_at=now,
    )
    session.add(pilot)
    await session.flush()
    return pilot


async def _send_invitation_mail(
    session: AsyncSession, mail_sender: MailSender, admin: Member, email: str
) -> None:
    language = (await find_user(session, email) or admin.user).language
    operator_name = admin.operator.legal_name
    await mail_sender.send_mail(
        render_mail(MailTemplate.INVITATION, email, language, operator_name=operator_name)
    )


async def _find_retried_invitation(
    session: AsyncSession, admin: Member, request: InvitationRequest
) -> PilotRow | None:
    pilot = await session.get(PilotRow, request.id)
    if pilot is None:
        return None
    if pilot.operator_id != admin.operator.id:
        raise NotFoundError("pilot", request.id)
    if pilot.invite_email != request.invite_email:
        raise create_field_error("id", "duplicate", f"id={request.id} has another inviteEmail")
    return pilot


async def _find_superseded_pilot(
    session: AsyncSession, admin: Member, email: str
) -> PilotRow | None:
    """Return the removed pilot with `email`, and raise if a current pilot has it."""
    statement = select_visible_pilots(admin).where(PilotRow.invite_email == email)
    pilot = (await session.exec(statement)).first()
    if pilot is not None and pilot.status != PilotStatus.REMOVED:
        detail = f"pilot_id={pilot.id} has this email and status={pilot.status}"
        raise create_field_error("inviteEmail", "duplicate", detail)
    return pilot
