"""Replays a sample plan's events, at past times, through the server's own services."""

from datetime import datetime, timedelta
from itertools import count, cycle
from uuid import uuid4

from sqlmodel import col, update

from clearway.auth.models import UserRow
from clearway.message_api.service import mark_messages_read, send_message
from clearway.messages.schemas import MessageRequest
from clearway.notifications.models import NotificationRow
from clearway.pilots.membership import Member
from clearway.plans.cancellation import cancel_plan
from clearway.plans.decisions import Decision, decide_plan
from clearway.plans.drafts import save_draft
from clearway.plans.enums import PlanStatus
from clearway.plans.models import PlanRow
from clearway.plans.schedule import lock_plan
from clearway.plans.schemas import PlanRequest
from clearway.plans.submission import submit_plan
from dev.server.seed.models import SamplePlan
from dev.server.seed.samples import APPROVER_EMAIL
from dev.server.seed.seeder import Seeder

EVENT_INTERVAL = timedelta(minutes=22)
MAX_UNREAD_NOTIFICATION_AGE = timedelta(hours=2)


async def seed_plan_history(
    seeder: Seeder, creator: Member, sample: SamplePlan, request: PlanRequest
) -> None:
    session, context = seeder.session, seeder.context
    created_at = min(seeder.now, request.start) - sample.submission_age
    if sample.status == PlanStatus.DRAFT:
        await save_draft(session, creator, uuid4(), request, created_at)
        return

    plan = await submit_plan(
        session, context, member=creator, plan_id=uuid4(), request=request, now=created_at
    )
    event_times = (created_at + index * EVENT_INTERVAL for index in count(1))
    approver = await seeder.get_or_create_user(APPROVER_EMAIL)
    for body, sender in zip(sample.messages, cycle([approver, creator.user])):
        await _seed_message(seeder, plan, sender, body, next(event_times))
    if plan.status == PlanStatus.SUBMITTED and sample.status != PlanStatus.SUBMITTED:
        decision = Decision(
            approver,
            PlanStatus.REJECTED if sample.status == PlanStatus.REJECTED else PlanStatus.APPROVED,
            plan.version,
            sample.decision_note,
        )
        await decide_plan(session, context, plan.id, decision, next(event_times))
    if sample.status == PlanStatus.CANCELLED:
        await cancel_plan(session, creator, plan.id, next(event_times))
    if sample.status == PlanStatus.COMPLETED:
        # Locking applies the transitions that are due at `plan.end`.
        await lock_plan(session, plan.id, plan.end)
    await _mark_old_notifications_read(seeder, plan)


async def _seed_message(
    seeder: Seeder, plan: PlanRow, sender: UserRow, body: str, sent_at: datetime
) -> None:
    await mark_messages_read(seeder.session, plan, sender, sent_at)
    await send_message(seeder.session, plan, sender, MessageRequest(id=uuid4(), body=body), sent_at)


async def _mark_old_notifications_read(seeder: Seeder, plan: PlanRow) -> None:
    await seeder.session.exec(
        update(NotificationRow)
        .where(
            col(NotificationRow.target_id) == str(plan.id),
            col(NotificationRow.sent_at) < seeder.now - MAX_UNREAD_NOTIFICATION_AGE,
        )
        .values(read=True)
    )
