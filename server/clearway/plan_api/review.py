"""What an approver reads before deciding on a plan."""

from datetime import date

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.documents.models import DocumentRow
from clearway.documents.serialization import serialize_documents
from clearway.operators.models import OperatorRow
from clearway.operators.service import serialize_operator
from clearway.pilots.membership import is_own_operator
from clearway.pilots.models import PilotRow
from clearway.pilots.serialization import serialize_contact
from clearway.plan_api.schemas import PlanReview
from clearway.plan_api.serialization import PlanSerializer
from clearway.plans.access import build_id_filter
from clearway.plans.models import PlanRow
from clearway.plans.overlaps import get_overlap_ids_by_plan_id


async def build_review(
    session: AsyncSession, serializer: PlanSerializer, plan: PlanRow, today: date
) -> PlanReview:
    operator = await session.get_one(OperatorRow, plan.operator_id)
    pilot = await session.get_one(PilotRow, plan.pilot_id)
    documents = await session.exec(
        select(DocumentRow)
        .where(
            DocumentRow.operator_id == operator.id,
            col(DocumentRow.pilot_id).is_(None) | (col(DocumentRow.pilot_id) == pilot.id),
        )
        .order_by(col(DocumentRow.created_at), col(DocumentRow.id))
    )
    overlap_ids = (await get_overlap_ids_by_plan_id(session, [plan]))[plan.id]
    overlapping_plans = await session.exec(
        select(PlanRow)
        .where(build_id_filter(overlap_ids))
        .order_by(col(PlanRow.start), col(PlanRow.id))
    )
    return PlanReview(
        plan=await serializer.serialize_detail(plan),
        operator=serialize_operator(operator),
        pilot=serialize_contact(pilot, today),
        documents=await serialize_documents(session, documents.all(), None, today),
        overlapping_plans=await serializer.serialize_plans(overlapping_plans.all()),
        is_own_operator=await is_own_operator(session, serializer.viewer, operator),
    )
