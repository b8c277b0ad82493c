"""What an account deletion does to plans."""

from datetime import datetime

from sqlmodel import col, or_, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.accounts.text_erasure import delete_sent_messages, erase_operator_texts
from clearway.auth.models import UserRow
from clearway.errors import DomainError, ErrorCode
from clearway.pilots.membership import Member
from clearway.pilots.models import PilotRow
from clearway.plans.cancellation import cancel_locked_plans
from clearway.plans.enums import PlanStatus, PlanStatusReason
from clearway.plans.models import PlanRow
from clearway.plans.schedule import lock_plans
from clearway.plans.transitions import IS_UNFINISHED


async def erase_user_from_plans(
    session: AsyncSession, user: UserRow, member: Member | None, now: datetime
) -> None:
    """Cancel and anonymize the plans that `user` flies, and all of an operator that they own."""
    owned_operator_id = member.operator.id if member is not None and member.is_owner else None
    pilot_statement = select(PilotRow.id).where(PilotRow.invite_email == user.email)
    pilot_ids = set(await session.exec(pilot_statement))
    is_erased = or_(PlanRow.operator_id == owned_operator_id, col(PlanRow.pilot_id).in_(pilot_ids))
    # Deleting the user's row clears `creator_id`, so those plans are locked in order too.
    locked_ids = select(PlanRow.id).where(is_erased | (col(PlanRow.creator_id) == user.id))
    await session.exec(locked_ids.order_by(col(PlanRow.id)).with_for_update(key_share=True))
    # The finished plans, which can be numerous, are never loaded.
    plans = await lock_plans(session, is_erased & IS_UNFINISHED, now)
    for plan in plans:
        if plan.status == PlanStatus.ACTIVE:
            raise DomainError(ErrorCode.FLIGHT_ACTIVE, f"plan_id={plan.id} has status=active")
    await delete_sent_messages(session, user.id)
    # Precedes the cancellation, whose notifications quote each plan's purpose.
    if owned_operator_id is not None:
        await erase_operator_texts(session, owned_operator_id)
    # Notes often hold contact data.
    is_remaining = is_erased & (col(PlanRow.operator_id) != owned_operator_id)
    await session.exec(update(PlanRow).where(is_remaining).values(pilot=None, notes=""))
    await cancel_locked_plans(session, plans, PlanStatusReason.ACCOUNT_DELETED, now)
