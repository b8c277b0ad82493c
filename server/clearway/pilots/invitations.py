"""The inviting side of an invitation. The caller holds the operator's lock."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.users import find_user
from clearway.errors import DomainError, ErrorCode, NotFoundError, create_field_error
from clearway.gateways.mail import Mail, MailError, MailSender
from clearway.mail.catalogue import MailTemplate, render_mail
from clearway.operators.service import lock_operators
from clearway.pilots.enums import PilotStatus
from clearway.pilots.membership import Member
from clearway.pilots.models import InvitationMailRow, PilotRow
from clearway.pilots.schemas import InvitationRequest
from clearway.pilots.service import select_visible_pilots
from clearway.rate_limits import RateLimit, enforce_rate_limit

INVITATION_LIMIT = RateLimit(
    "pilots per operator", 100, timedelta(days=1), col(PilotRow.created_at)
)
MAIL_LIMIT = RateLimit(
    "invitation mails per email", 5, timedelta(days=1), col(InvitationMailRow.sent_at)
)


async def invite_pilot(
    session: AsyncSession,
    mail_sender: MailSender,
    admin: Member,
    request: InvitationRequest,
    now: datetime,
) -> PilotRow:
    """Store and mail an invitation. A `MailError` reverts it.

    Commits first, so that no lock or connection is held during delivery.
    """
    if existing_pilot := await _find_retried_invitation(session, admin, request):
        return existing_pilot
    await enforce_rate_limit(
        session, INVITATION_LIMIT, col(PilotRow.operator_id) == admin.operator.id, now
    )
    superseded_pilot = await _find_superseded_pilot(session, admin, request.invite_email)
    if superseded_pilot is not None:
        superseded_pilot.is_listed = False
    pilot = create_invited_pilot(session, admin, request, now)
    await session.flush()
    await _record_mail(session, pilot, request.id, now)
    mail = await _render_invitation_mail(session, admin, request.invite_email)
    await session.commit()

    try:
        await mail_sender.send_mail(mail)
    except MailError:
        await _revert_invitation(session, pilot, superseded_pilot)
        raise
    return pilot


async def resend_invitation(
    session: AsyncSession,
    mail_sender: MailSender,
    admin: Member,
    pilot: PilotRow,
    request_id: UUID,
    now: datetime,
) -> None:
    """Mail the invitation once per `request_id`. Commits first, as `invite_pilot` does."""
    if await session.get(InvitationMailRow, (pilot.id, request_id)):
        return
    if pilot.status != PilotStatus.INVITED:
        detail = f"pilot_id={pilot.id} has status={pilot.status}, expected invited"
        raise DomainError(ErrorCode.INVALID_STATUS, detail)
    await _record_mail(session, pilot, request_id, now)
    mail = await _render_invitation_mail(session, admin, pilot.invite_email)
    await session.commit()

    try:
        await mail_sender.send_mail(mail)
    except MailError:
        await session.exec(
            delete(InvitationMailRow).filter_by(pilot_id=pilot.id, request_id=request_id)
        )
        await session.commit()
        raise


def create_invited_pilot(
    session: AsyncSession, admin: Member, request: InvitationRequest, now: datetime
) -> PilotRow:
    pilot = PilotRow(
        id=request.id,
        operator_id=admin.operator.id,
        invite_email=request.invite_email,
        name=request.name,
        status=PilotStatus.INVITED,
        created_at=now,
    )
    session.add(pilot)
    return pilot


async def _record_mail(
    session: AsyncSession, pilot: PilotRow, request_id: UUID, now: datetime
) -> None:
    """The limit includes the email's removed records, so that a new invitation cannot reset it."""
    pilot_ids = select(PilotRow.id).filter_by(
        operator_id=pilot.operator_id, invite_email=pilot.invite_email
    )
    is_same_recipient = col(InvitationMailRow.pilot_id).in_(pilot_ids)
    await enforce_rate_limit(session, MAIL_LIMIT, is_same_recipient, now)
    session.add(InvitationMailRow(pilot_id=pilot.id, request_id=request_id, sent_at=now))


async def _render_invitation_mail(session: AsyncSession, admin: Member, email: str) -> Mail:
    language = (await find_user(session, email) or admin.user).language
    operator_name = admin.operator.legal_name
    return render_mail(MailTemplate.INVITATION, email, language, operator_name=operator_name)


async def _revert_invitation(
    session: AsyncSession, pilot: PilotRow, superseded_pilot: PilotRow | None
) -> None:
    """An invitation that was accepted or removed during the delivery is kept."""
    await lock_operators(session, pilot.operator_id)
    result = await session.exec(delete(PilotRow).filter_by(id=pilot.id, status=PilotStatus.INVITED))
    if result.rowcount > 0 and superseded_pilot is not None:
        await session.refresh(superseded_pilot)
        # An anonymized record has no email and stays unlisted.
        superseded_pilot.is_listed = bool(superseded_pilot.invite_email)
    await session.commit()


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
