from datetime import datetime

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.accounts.plan_erasure import erase_user_from_plans
from clearway.accounts.text_erasure import delete_reminders
from clearway.auth.models import UserRow
from clearway.documents.models import DocumentRow
from clearway.documents.service import discard_document
from clearway.flight_logs.erasure import erase_pilots_from_logs
from clearway.live.events import LiveResource, publish_change
from clearway.operators.models import OperatorRow
from clearway.operators.service import anonymize_operator, invalidate_open_review
from clearway.pilots.membership import find_member, lock_related_operators
from clearway.pilots.models import PilotRow
from clearway.pilots.service import anonymize_pilot


async def delete_account(session: AsyncSession, user: UserRow, now: datetime) -> None:
    """Erase the user's personal data in every operator, and close the operator that they own."""
    await lock_related_operators(session, user)
    member = await find_member(session, user)
    await erase_user_from_plans(session, user, member, now)
    is_erased_pilot = col(PilotRow.invite_email) == user.email
    is_erased_document: ColumnElement[bool] = col(DocumentRow.pilot_id).in_(
        select(PilotRow.id).where(is_erased_pilot)
    )
    if member is not None and member.is_owner:
        await anonymize_operator(session, member.operator, now)
        is_erased_pilot |= col(PilotRow.operator_id) == member.operator.id
        is_erased_document |= col(DocumentRow.operator_id) == member.operator.id

    pilots = (await session.exec(select(PilotRow).where(is_erased_pilot))).all()
    documents = (await session.exec(select(DocumentRow).where(is_erased_document))).all()
    await delete_reminders(session, pilots, documents)
    for document in documents:
        await discard_document(session, document)
        invalidate_open_review(await session.get_one(OperatorRow, document.operator_id))
    await erase_pilots_from_logs(session, is_erased_pilot)
    pilot_user_ids = {pilot.user_id for pilot in pilots if pilot.user_id is not None}
    await publish_change(session, LiveResource.ACCOUNT, user_ids=pilot_user_ids - {user.id})
    for pilot in pilots:
        await anonymize_pilot(session, pilot)
    await session.delete(user)
