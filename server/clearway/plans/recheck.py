"""The effect of a new zone revision on unfinished plans.

An open plan stores every zone that counts for it, so only the revision's own zones are tested.
"""

import asyncio
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONPATH
from sqlmodel import col, func, literal, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.checks.airspace import Airspace, get_zone_sort_key
from clearway.checks.enums import Verdict
from clearway.clearances.enums import LandingCause
from clearway.clearances.repository import get_latest_clearances
from clearway.database import count_rows
from clearway.database.bulk_writes import flush_rows
from clearway.notifications.zone_alerts import ZoneAlert
from clearway.plans.access import build_id_filter, get_owner_ids_by_plan_id
from clearway.plans.airspace import (
    check_flight,
    create_zone_snapshots,
    get_content_hashes,
    set_plan_zones,
)
from clearway.plans.enums import PlanStatus, PlanStatusReason
from clearway.plans.landing_orders import LandingTarget, issue_landing_orders
from clearway.plans.models import PlanRow
from clearway.plans.review_requests import notify_approvers
from clearway.plans.schedule import lock_plans
from clearway.plans.snapshots import ZoneSnapshot
from clearway.plans.transitions import (
    IS_UNFINISHED,
    Transition,
    publish_plan_changes,
    transition_plans,
)
from clearway.plans.zone_alerts import ZoneUpdate, list_plan_alerts
from clearway.zones.enums import Restriction
from clearway.zones.models import ZoneRow
from clearway.zones.service import list_zones

# Loading all plans at once makes each garbage collection slower, and statements spill to disk.
# A batch runs about 40 statements, so a much smaller one is slower too.
BATCH_PLAN_COUNT = 4000


@dataclass(frozen=True)
class RecheckResult:
    plan_count: int = 0
    """Plans that were rejected or returned to the queue."""
    flight_count: int = 0
    """Active plans that must land."""


@dataclass
class RecheckTotals:
    """Accumulated over the batches."""

    transition_count: int = 0
    landing_count: int = 0
    requeued_plans: list[PlanRow] = field(default_factory=list)


async def recheck_plans(
    session: AsyncSession, revision: int, now: datetime
) -> tuple[RecheckResult, list[ZoneAlert]]:
    """Update the plans, and return the zone alerts for the caller to send.

    `session` must have written `revision` at `now`, and so hold the revision lock.
    """
    if await count_rows(session, select(PlanRow).where(IS_UNFINISHED)) == 0:
        # Decoding the first revision of a national feed takes seconds.
        return RecheckResult(), []
    zones = await list_zones(session, after_revision=revision - 1)
    hashes_by_zone_id = await get_content_hashes(session, col(ZoneRow.revision) == revision)
    airspace = await asyncio.to_thread(Airspace, zones, coverage=None, has_zone_data=True)
    candidate_ids = await _list_candidate_ids(session, airspace, hashes_by_zone_id, now)
    plan_ids = await _lock_plan_ids(session, candidate_ids)

    totals = RecheckTotals()
    alerts = []
    for index in range(0, len(plan_ids), BATCH_PLAN_COUNT):
        batch_filter = build_id_filter(plan_ids[index : index + BATCH_PLAN_COUNT])
        plans = await lock_plans(session, batch_filter, now)
        updates = await asyncio.to_thread(_list_updates, plans, airspace, hashes_by_zone_id, now)
        owner_ids_by_plan_id = await get_owner_ids_by_plan_id(
            session, [update.plan for update in updates]
        )
        alerts += list_plan_alerts(updates, owner_ids_by_plan_id)
        submitted_updates = [update for update in updates if update.plan.status != PlanStatus.DRAFT]
        await _apply_updates(
            session, submitted_updates, owner_ids_by_plan_id, revision, now, totals
        )
    await notify_approvers(session, totals.requeued_plans, now)
    return RecheckResult(totals.transition_count, totals.landing_count), alerts


async def _lock_plan_ids(session: AsyncSession, plan_ids: list[UUID]) -> list[UUID]:
    """Lock the unfinished plans in one statement, to keep the lock order.

    The result is grouped by operator, so that few users receive changes from several batches.
    """
    rows = await session.exec(
        select(PlanRow.operator_id, PlanRow.id)
        .where(build_id_filter(plan_ids), IS_UNFINISHED)
        .order_by(col(PlanRow.id))
        .with_for_update(key_share=True)
    )
    return [plan_id for _, plan_id in sorted(rows, key=lambda row: row[0].int)]


async def _apply_updates(
    session: AsyncSession,
    updates: Sequence[ZoneUpdate],
    owner_ids_by_plan_id: Mapping[UUID, set[UUID]],
    revision: int,
    now: datetime,
    totals: RecheckTotals,
) -> None:
    clearances_by_plan_id = await get_latest_clearances(
        session, [update.plan.id for update in updates if update.plan.needs_clearance]
    )
    transitions = []
    landing_targets = []
    plans_without_transition = []
    for update in updates:
        plan = update.plan
        invalidating_zones = _list_invalidating_zones(update)
        set_plan_zones(plan, update.current_zones, revision)
        # Otherwise a lifted zone would activate a plan whose clearance was refused or revoked.
        if plan.id in clearances_by_plan_id:
            plan.needs_clearance = True
        # The new version invalidates a review that shows the previous zones.
        plan.version += 1
        plan.updated_at = now
        if invalidating_zones and plan.status == PlanStatus.ACTIVE:
            landing_targets.append(LandingTarget(plan, invalidating_zones))
        elif invalidating_zones and (transition := _find_transition(plan, now)):
            transitions.append(transition)
        else:
            plans_without_transition.append(plan)
    await flush_rows(session, plans_without_transition)
    await flush_rows(session, [target.plan for target in landing_targets])
    await transition_plans(session, transitions, now)
    await issue_landing_orders(session, landing_targets, LandingCause.ZONES_CHANGED, now)
    await publish_plan_changes(session, plans_without_transition, owner_ids_by_plan_id)
    totals.transition_count += len(transitions)
    totals.landing_count += len(landing_targets)
    totals.requeued_plans += [
        transition.plan
        for transition in transitions
        if transition.to_status == PlanStatus.SUBMITTED
    ]


async def _list_candidate_ids(
    session: AsyncSession, airspace: Airspace, zone_ids: Iterable[UUID], now: datetime
) -> list[UUID]:
    """Return the plans that store one of `zone_ids` or lie near a zone of `airspace`."""
    bounds = func.jsonb_build_array(PlanRow.west, PlanRow.south, PlanRow.east, PlanRow.north)
    stored_zone_ids = func.jsonb_path_query_array(PlanRow.zones, literal("$[*].id", JSONPATH))
    rows = await session.exec(
        select(PlanRow.id, bounds, stored_zone_ids).where(IS_UNFINISHED, PlanRow.end > now)
    )
    zone_id_texts = set(map(str, zone_ids))
    return [
        plan_id
        for plan_id, plan_bounds, plan_zone_ids in rows
        if zone_id_texts.intersection(plan_zone_ids) or airspace.has_candidate_volume(plan_bounds)
    ]


def _list_updates(
    plans: Sequence[PlanRow],
    airspace: Airspace,
    hashes_by_zone_id: Mapping[UUID, str],
    now: datetime,
) -> list[ZoneUpdate]:
    """`hashes_by_zone_id` has the zones of `airspace` and those that the revision removed."""
    updates = []
    snapshots_by_zone_id: dict[UUID, ZoneSnapshot] = {}
    for plan in plans:
        matched_zones = check_flight(airspace, plan).zones
        if plan.status == PlanStatus.DRAFT:
            # A draft stores no hashes to compare. An interval refresh preserves `updated_at`.
            matched_zones = [zone for zone in matched_zones if zone.updated_at == now]
        kept_zones = [zone for zone in plan.zones if zone.id not in hashes_by_zone_id]
        new_zones = [zone for zone in matched_zones if zone.id not in snapshots_by_zone_id]
        for snapshot in create_zone_snapshots(new_zones, hashes_by_zone_id):
            snapshots_by_zone_id[snapshot.id] = snapshot
        written_zones = [snapshots_by_zone_id[zone.id] for zone in matched_zones]
        current_zones = sorted(kept_zones + written_zones, key=get_zone_sort_key)
        if current_zones != plan.zones:
            updates.append(ZoneUpdate(plan, plan.zones, current_zones))
    return updates


def _list_invalidating_zones(update: ZoneUpdate) -> list[ZoneSnapshot]:
    """Return the new or changed zones that restrict, or set a flag that the plan still lacks.

    A worse verdict implies such a zone.
    """
    return [
        zone
        for zone in update.list_changed_zones()
        if zone.restriction != Restriction.INFO
        or (zone.ats_coordination and not update.plan.ats_coordination)
        or (zone.heliport_clearance and not update.plan.needs_clearance)
    ]


def _find_transition(plan: PlanRow, now: datetime) -> Transition | None:
    if plan.verdict == Verdict.PROHIBITED:
        return Transition(plan, PlanStatus.REJECTED, now, PlanStatusReason.ZONE_PROHIBITED)
    if plan.status == PlanStatus.APPROVED:
        return Transition(plan, PlanStatus.SUBMITTED, now, PlanStatusReason.ZONES_CHANGED)
    return None
