"""Orders to land an active flight. The plan keeps its status."""

from collections import Counter
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.checks.schemas import ZoneSummary
from clearway.clearances.enums import LandingCause
from clearway.clearances.models import LandingOrderRow
from clearway.clearances.repository import list_landing_orders
from clearway.database.bulk_writes import insert_rows
from clearway.notifications.enums import NotificationKind, NotificationTargetType
from clearway.notifications.service import Notice, notify_users
from clearway.notifications.zone_alerts import create_zone_name_parameters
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
    """The plans must be locked and active."""
    if not targets:
        return
    plans = [target.plan for target in targets]
    plan_ids = [plan.id for plan in plans]
    order_counts = Counter(order.plan_id for order in await list_landing_orders(session, plan_ids))
    pilot_user_ids = await _get_pilot_user_ids(session, plan_ids)
    orders = [
        {
            "id": target.order_id,
            "plan_id": target.plan.id,
            "sequence_number": order_counts[target.plan.id] + 1,
            "pilot_user_id": pilot_user_ids[target.plan.id],
            "issuer_id": issuer_id,
            "cause": cause,
            "reason": reason,
            "zones": list(target.zones),
            "issued_at": now,
        }
        for target in targets
    ]
    await insert_rows(session, LandingOrderRow, orders)
    await revoke_open_clearances(session, plans, now, revoker_id=issuer_id, reason=reason)

    recipient_ids = await _get_recipient_ids(session, plans, pilot_user_ids)
    notices = [
        _create_notice(target, cause, reason, recipient_ids[target.plan.id]) for target in targets
    ]
    await notify_users(session, notices, now=now)
    await publish_plan_changes(session, plans, recipient_ids)


async def record_acknowledgements(
    session: AsyncSession, plan: PlanRow, orders: Iterable[LandingOrderRow], now: datetime
) -> None:
    """`orders` must have been read under the row lock of `plan`."""
    open_orders = [order for order in orders if order.acknowledged_at is None]
    if not open_orders:
        return
    for order in open_orders:
        order.acknowledged_at = now
    pilot_user_ids = {plan.id: open_orders[-1].pilot_user_id}
    recipient_ids = await _get_recipient_ids(session, [plan], pilot_user_ids)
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
    session: AsyncSession, plans: Sequence[PlanRow], pilot_user_ids: Mapping[UUID, UUID | None]
) -> dict[UUID, set[UUID]]:
    """Map each plan to its owners and its pilot, who is no owner after a removal."""
    recipient_ids = await get_owner_ids_by_plan_id(session, plans)
    for plan_id, pilot_user_id in pilot_user_ids.items():
        if pilot_user_id is not None:
            recipient_ids[plan_id].add(pilot_user_id)
    return recipient_ids


def _create_notice(
    target: LandingTarget, cause: LandingCause, reason: str | None, user_ids: set[UUID]
) -> Notice:
    return Notice(
        user_ids=user_ids,
        kind=NotificationKind.CLEARANCE,
        template=f"landing_{cause.name.lower()}",
        parameters={
            "purpose": target.plan.purpose,
            "reason": reason or "",
            **(create_zone_name_parameters(target.zones[0]) if target.zones else {"zone_name": ""}),
        },
        target_type=NotificationTargetType.PLAN,
        target_id=target.plan.id,
        sends_email=True,
    )
