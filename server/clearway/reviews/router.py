from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from clearway.auth.dependencies import ApproverDependency
from clearway.dependencies import NowDependency, SessionDependency, TodayDependency
from clearway.operators.enums import ReviewAction
from clearway.reviews import service
from clearway.reviews.decisions import decide_operator, get_reviewable_operator
from clearway.reviews.schemas import (
    OperatorDecisionRequest,
    OperatorDetail,
    OperatorPage,
    OperatorQuery,
)

router = APIRouter(tags=["reviews"])


@dataclass
class DecisionHandler:
    """The parameters and the steps that the four decision routes share."""

    id: UUID
    request: OperatorDecisionRequest
    reviewer: ApproverDependency
    session: SessionDependency
    now: NowDependency
    today: TodayDependency

    async def apply_action(self, action: ReviewAction) -> OperatorDetail:
        operator = await decide_operator(
            self.session,
            operator_id=self.id,
            action=action,
            request=self.request,
            reviewer=self.reviewer,
            now=self.now,
        )
        detail = await service.get_operator_detail(
            self.session, operator, self.reviewer, self.today
        )
        await self.session.commit()
        return detail


DecisionDependency = Annotated[DecisionHandler, Depends()]


@router.get("/operators")
async def list_operators(
    query: Annotated[OperatorQuery, Query()],
    _reviewer: ApproverDependency,
    session: SessionDependency,
) -> OperatorPage:
    """List operators other than drafts, oldest submission first."""
    return await service.list_operators(session, query)


@router.get("/operators/{id}")
async def get_operator(
    id: UUID, reviewer: ApproverDependency, session: SessionDependency, today: TodayDependency
) -> OperatorDetail:
    operator = await get_reviewable_operator(session, id)
    return await service.get_operator_detail(session, operator, reviewer, today)


@router.post("/operators/{id}/activate")
async def activate_operator(handler: DecisionDependency) -> OperatorDetail:
    return await handler.apply_action(ReviewAction.ACTIVATE)


@router.post("/operators/{id}/return")
async def return_operator(handler: DecisionDependency) -> OperatorDetail:
    return await handler.apply_action(ReviewAction.RETURN)


@router.post("/operators/{id}/suspend")
async def suspend_operator(handler: DecisionDependency) -> OperatorDetail:
    return await handler.apply_action(ReviewAction.SUSPEND)


@router.post("/operators/{id}/reinstate")
async def reinstate_operator(handler: DecisionDependency) -> OperatorDetail:
    return await handler.apply_action(ReviewAction.REINSTATE)
