from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.dependencies import UserDependency
from clearway.auth.models import UserRow
from clearway.clearances.models import ClearanceRow
from clearway.clearances.repository import list_landing_orders
from clearway.clearances.serialization import serialize_clearance, serialize_landing_order
from clearway.context import AppContext, ContextDependency
from clearway.dependencies import NowDependency, SessionDependency
from clearway.messages.summaries import find_last_message
from clearway.operators.models import OperatorRow
from clearway.pilots.membership import Member, find_member
from clearway.plan_api.preflight import run_preflight
from clearway.plan_api.relations import get_plan_relations
from clearway.plan_api.schemas import Plan, PlanDetail, PlanEvent
from clearway.plans.enums import PlanAction, PlanActor, PlanStatus, SubmissionBlocker
from clearway.plans.models import PlanEventRow, PlanRow
from clearway.plans.schedule import get_clearance_opening_time, list_due_transitions
from clearway.plans.transitions import CANCELLABLE_STATUSES


@dataclass
class PlanSerializer:
    """Builds responses for `viewer`. The query count is independent of the plan count."""

    viewer: UserRow
    context: AppContext
    session: AsyncSession
    now: datetime

    async def serialize_plans(self, plans: Sequence[PlanRow]) -> list[Plan]:
        if not plans:
            return []
        member = await find_member(self.session, self.viewer)
        return await self.serialize_plans_for_member(plans, member)

    async def serialize_plans_for_member(
        self, plans: Sequence[PlanRow], member: Member | None
    ) -> list[Plan]:
        """`member` is the membership of `viewer`."""
        plan_ids = [plan.id for plan in plans]
        relations_by_plan_id = await get_plan_relations(self.session, plan_ids, self.viewer, member)

        def serialize_plan(plan: PlanRow) -> Plan:
            relations = relations_by_plan_id[plan.id]
            clearance, order = relations.latest_clearance, relations.latest_landing_order
            return Plan(
                **vars(plan),
                operator_name=relations.operator_name,
                unread_message_count=relations.unread_message_count,
                is_awaiting_reply=relations.is_awaiting_reply,
                clearance=serialize_clearance(clearance, self.now) if clearance else None,
                clearance_opens_at=get_clearance_opening_time(plan),
                landing_order=serialize_landing_order(order) if order else None,
                available_actions=self._list_actions(
                    plan, clearance, member, is_owner=relations.is_owner
                ),
            )

        return [serialize_plan(plan) for plan in plans]

    async def serialize_detail(self, plan: PlanRow) -> PlanDetail:
        [summary] = await self.serialize_plans([plan])
        event_statement = (
            select(PlanEventRow)
            .where(PlanEventRow.plan_id == plan.id, PlanEventRow.version <= plan.version)
            .order_by(col(PlanEventRow.version))
        )
        events = (await self.session.exec(event_statement)).all()
        operator = await self.session.get_one(OperatorRow, plan.operator_id)
        orders = await list_landing_orders(self.session, [plan.id]) if summary.landing_order else []
        return PlanDetail(
            **dict(summary),
            operator_registration_no=operator.registration_no,
            events=[PlanEvent(**event.model_dump()) for event in events],
            last_message=await find_last_message(self.session, plan.id, self.viewer),
            landing_orders=[serialize_landing_order(order) for order in orders],
            submission_blockers=await self._list_blockers(plan, operator),
            reviewer_id=_find_reviewer_id(events),
            server_time=self.now,
        )

    async def _list_blockers(self, plan: PlanRow, operator: OperatorRow) -> list[SubmissionBlocker]:
        if plan.status != PlanStatus.DRAFT:
            return []
        preflight = await run_preflight(self.session, self.context, operator, plan, self.now)
        return preflight.submission_blockers

    def _list_actions(
        self,
        plan: PlanRow,
        clearance: ClearanceRow | None,
        member: Member | None,
        *,
        is_owner: bool,
    ) -> list[PlanAction]:
        due_transitions = list_due_transitions(plan, self.now)
        status = due_transitions[-1].to_status if due_transitions else plan.status
        is_own_operator = member is not None and member.operator.id == plan.operator_id
        actions = []
        if is_owner and status == PlanStatus.DRAFT:
            actions += [PlanAction.EDIT, PlanAction.SUBMIT]
        if is_owner and status in CANCELLABLE_STATUSES:
            actions.append(PlanAction.CANCEL)
        if plan.submitted_at is not None:
            actions.append(PlanAction.MESSAGE)
        if self.viewer.is_approver and not is_own_operator and status == PlanStatus.SUBMITTED:
            actions += [PlanAction.APPROVE, PlanAction.REJECT]
        is_pilot = member is not None and member.pilot.id == plan.pilot_id
        lacks_clearance = plan.needs_clearance and not (clearance and clearance.is_open(self.now))
        if is_pilot and status == PlanStatus.APPROVED and lacks_clearance:
            actions.append(PlanAction.REQUEST_CLEARANCE)
        if is_owner and status in (PlanStatus.ACTIVE, PlanStatus.COMPLETED):
            actions.append(PlanAction.LOG_FLIGHT)
        return actions


def _find_reviewer_id(events: Sequence[PlanEventRow]) -> UUID | None:
    """A return to the queue or an automatic rejection supersedes an approver's decision."""
    for event in reversed(events):
        if event.to_status in (PlanStatus.SUBMITTED, PlanStatus.APPROVED, PlanStatus.REJECTED):
            return event.actor_id if event.actor == PlanActor.AUTHORITY else None
    return None


async def _create_serializer(
    viewer: UserDependency,
    context: ContextDependency,
    session: SessionDependency,
    now: NowDependency,
) -> PlanSerializer:
    """FastAPI would call the class itself in a thread."""
    return PlanSerializer(viewer, context, session, now)


SerializerDependency = Annotated[PlanSerializer, Depends(_create_serializer)]
