"""Orders to land an active flight. The plan keeps its status."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.checks.schemas import ZoneSummary
from clearway.clearances.enums import LandingCause
from clearway.clearances.models import LandingOrderRow
from clearway.clearances.repository import get_latest_landing_orders
from clearway.notifications.enums import NotificationKind, NotificationTargetType
from clearway.notifications.service import Notice, notify_users
from clearway.pilots.models import PilotRow
from clearway.plans.access import build_id_filter, get_owner_ids_by_plan_id
from clearway.plans.clearance_revocation import revoke_open_clearances
from clearway.plans.models import PlanRow
from clearway.plans.transitions import publish_plan_changes


@dataclass(frozen=True)
class LandingTarget:
    plan: PlanRow
    zones: Sequence[ZoneSummary] = ()
    order_id: UUID = field(default_factory=uuid4)


async def issue_landing_orders(
    session: AsyncSession,
    targets: Sequence[LandingTarget],
    cause: LandingCause,
    now: datetime,
    *,
    issuer_id: UUID | None = None,
    reason: str | None = None,
) -> None:
    """The plans must be locked and active. One with an unacknowledged order gets no second."""
    if not targets:
        return
    plans = [target.plan for target in targets]
    plan_ids = [plan.id for plan in plans]
    latest_orders = await get_latest_landing_orders(session, plan_ids)
    pilot_user_ids = await _get_pilot_user_ids(session, plan_ids)
    orders = []
    for target in targets:
        latest_order = latest_orders.get(target.plan.id)
        if latest_order is None or latest_order.acknowledged_at is not None:
            orders.append(
                LandingOrderRow(
                    id=target.order_id,
                    plan_id=target.plan.id,
                    sequence_number=latest_order.sequence_number + 1 if latest_order else 1,
                    pilot_user_id=pilot_user_ids[target.plan.id],
                    issuer_id=issuer_id,
                    cause=cause,
                    reason=reason,
                    zones=list(target.zones),
                    issued_at=now,
                )
            )
    session.add_all(orders)
    await revoke_open_clearances(session, plans, now, revoker_id=issuer_id, reason=reason)

    recipient_ids = await _get_recipient_ids(session, plans, orders)
    plans_by_id = {plan.id: plan for plan in plans}
    notices = [
        _create_notice(plans_by_id[order.plan_id], order, recipient_ids[order.plan_id])
        for order in orders
    ]
    await notify_users(session, notices, now=now)
    await publish_plan_changes(session, plans, recipient_ids)


async def record_acknowledgement(
    session: AsyncSession, plan: PlanRow, order: LandingOrderRow, now: datetime
) -> None:
    """`order` must have been read under the row lock of `plan`."""
    if order.acknowledged_at is None:
        order.acknowledged_at = now
        recipient_ids = await _get_recipient_ids(session, [plan], [order])
        await publish_plan_changes(session, [plan], recipient_ids)


async def _get_pilot_user_ids(
    session: AsyncSession, plan_ids: list[UUID]
) -> dict[UUID, UUID | None]:
    rows = await session.exec(
        select(PlanRow.id, PilotRow.user_id)
        .join(PilotRow, col(PilotRow.id) == PlanRow.pilot_id)
        .where(build_id_filter(plan_ids))
    )
    return dict(rows.all())


async def _get_recipient_ids(
    session: AsyncSession, plans: Sequence[PlanRow], orders: Sequence[LandingOrderRow]
) -> dict[UUID, set[UUID]]:
    """Map each plan to its owners and its pilot, who is no owner after a removal."""
    recipient_ids = await get_owner_ids_by_plan_id(session, plans)
    for order in orders:
        if order.pilot_user_id is not None:
            recipient_ids[order.plan_id].add(order.pilot_user_id)
    return recipient_ids


def _create_notice(plan: PlanRow, order: LandingOrderRow, user_ids: set[UUID]) -> Notice:
    return Notice(
        user_ids=user_ids,
        kind=NotificationKind.CLEARANCE,
        template=f"landing_{order.cause.name.lower()}",
        parameters={
            "purpose": plan.purpose,
            "reason": order.reason or "",
            "zone_name": order.zones[0].name if order.zones else "",
        },
        target_type=NotificationTargetType.PLAN,
        target_id=plan.id,
        sends_email=True,
    )
