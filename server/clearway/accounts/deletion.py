from datetime import datetime

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.accounts.models import ErasureRow
from clearway.accounts.plan_erasure import require_no_active_plan
from clearway.accounts.record_erasure import erase_first_batches
from clearway.accounts.text_erasure import (
    delete_reminders,
    delete_sent_messages,
    erase_operator_texts,
)
from clearway.auth.models import UserRow, UserSessionRow
from clearway.documents.models import DocumentRow
from clearway.documents.service import discard_document
from clearway.live.events import LiveResource, publish_change
from clearway.notifications.models import DeliveryRow, NotificationRow
from clearway.operators.models import OperatorRow
from clearway.operators.service import anonymize_operator, invalidate_open_review
from clearway.pilots.membership import Member, find_member, lock_related_operators
from clearway.pilots.models import PilotRow
from clearway.pilots.notices import notify_operator_closure
from clearway.pilots.service import anonymize_pilot
from clearway.sites.models import SiteRow


async def delete_account(session: AsyncSession, user: UserRow, now: datetime) -> None:
    """Erase the user's personal data in every operator, and close the operator that they own."""
    await lock_related_operators(session, user)
    member = await find_member(session, user)
    pilot_ids = await session.exec(select(PilotRow.id).where(PilotRow.invite_email == user.email))
    erasure = ErasureRow(
        user_id=user.id,
        owned_operator_id=member.operator.id if member is not None and member.is_owner else None,
        pilot_ids=list(pilot_ids),
    )
    await require_no_active_plan(session, erasure, now)
    await delete_sent_messages(session, user.id)
    if erasure.owned_operator_id is not None:
        await erase_operator_texts(session, erasure.owned_operator_id)
    # Precedes the cancellations, so a closed operator's pilots get one notice, not one per plan.
    await _erase_memberships(session, user, member, now)
    is_complete = await erase_first_batches(session, erasure, now)
    if is_complete:
        await session.delete(user)
    else:
        await _anonymize_user(session, user)
        session.add(erasure)


async def _erase_memberships(
    session: AsyncSession, user: UserRow, member: Member | None, now: datetime
) -> None:
    is_erased_pilot = col(PilotRow.invite_email) == user.email
    is_erased_document: ColumnElement[bool] = col(DocumentRow.pilot_id).in_(
        select(PilotRow.id).where(is_erased_pilot)
    )
    if member is not None and member.is_owner:
        await notify_operator_closure(session, member, now)
        await anonymize_operator(session, member.operator, now)
        is_erased_pilot |= col(PilotRow.operator_id) == member.operator.id
        is_erased_document |= col(DocumentRow.operator_id) == member.operator.id

    pilots = (await session.exec(select(PilotRow).where(is_erased_pilot))).all()
    documents = (await session.exec(select(DocumentRow).where(is_erased_document))).all()
    await delete_reminders(session, pilots, documents)
    for document in documents:
        await discard_document(session, document)
        invalidate_open_review(await session.get_one(OperatorRow, document.operator_id))
    pilot_user_ids = {pilot.user_id for pilot in pilots if pilot.user_id is not None}
    await publish_change(session, LiveResource.ACCOUNT, user_ids=pilot_user_ids - {user.id})
    for pilot in pilots:
        await anonymize_pilot(session, pilot)


async def _anonymize_user(session: AsyncSession, user: UserRow) -> None:
    """Reduce `user` to the id that the remaining records reference, and release the email."""
    user.email = str(user.id)
    user.is_approver = False
    await session.exec(delete(UserSessionRow).filter_by(user_id=user.id))
    await session.exec(delete(SiteRow).filter_by(user_id=user.id))
    await session.exec(update(PilotRow).filter_by(user_id=user.id).values(user_id=None))
    await session.exec(
        update(OperatorRow).filter_by(owner_user_id=user.id).values(owner_user_id=None)
    )
    notification_ids = select(NotificationRow.id).where(NotificationRow.user_id == user.id)
    await session.exec(
        delete(DeliveryRow).where(col(DeliveryRow.notification_id).in_(notification_ids))
    )
