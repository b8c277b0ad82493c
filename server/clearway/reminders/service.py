"""Sends each expiry reminder once. Its record and its notifications commit together."""

from datetime import date, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.context import AppContext
from clearway.expiry import EXPIRING_SOON_DAYS
from clearway.notifications.enums import NotificationKind
from clearway.notifications.service import Notice, notify_users
from clearway.reminders.expiries import Expiry, list_certificate_expiries, list_document_expiries
from clearway.reminders.models import SentReminderRow

REMINDER_LEAD_DAYS = (EXPIRING_SOON_DAYS, 7)
# A record outlives its expiry date, so that a host whose clock lags cannot repeat the reminder.
RECORD_RETENTION_PERIOD = timedelta(days=7)


async def send_expiry_reminders(context: AppContext) -> None:
    now = context.gateways.clock.now()
    today = now.astimezone(context.country_config.time_zone).date()
    last_date = today + timedelta(days=max(REMINDER_LEAD_DAYS))
    async with context.database.create_session() as session:
        is_obsolete = col(SentReminderRow.expiry_date) < today - RECORD_RETENTION_PERIOD
        await session.exec(delete(SentReminderRow).where(is_obsolete))
        expiries = [
            *await list_document_expiries(session, today, last_date),
            *await list_certificate_expiries(session, today, last_date),
        ]
        # A fixed lock order prevents a deadlock between concurrent runs.
        expiries.sort(key=lambda expiry: expiry.subject_id)
        notices = [
            _create_notice(expiry)
            for expiry in expiries
            if await _claim_reminder(session, expiry, today)
        ]
        await notify_users(session, notices, now=now)
        await session.commit()


async def _claim_reminder(session: AsyncSession, expiry: Expiry, today: date) -> bool:
    """Record the nearest due reminder. Return False if it or a nearer one is already recorded."""
    remaining_days = (expiry.expiry_date - today).days
    lead_days = min(days for days in REMINDER_LEAD_DAYS if days >= remaining_days)
    claimed_id = await session.scalar(
        insert(SentReminderRow)
        .values(subject_id=expiry.subject_id, expiry_date=expiry.expiry_date, lead_days=lead_days)
        .on_conflict_do_update(
            index_elements=["subject_id", "expiry_date"],
            set_={"lead_days": lead_days},
            where=col(SentReminderRow.lead_days) > lead_days,
        )
        .returning(col(SentReminderRow.subject_id))
    )
    return claimed_id is not None


def _create_notice(expiry: Expiry) -> Notice:
    return Notice(
        user_ids=expiry.user_ids,
        kind=NotificationKind.REMINDER,
        template=expiry.template,
        parameters={"name": expiry.name, "expiry_date": expiry.expiry_date.isoformat()},
        target_type=expiry.subject_type,
        target_id=expiry.subject_id,
        sends_email=True,
    )
