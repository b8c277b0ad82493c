from contextlib import suppress
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Query

from clearway.auth.dependencies import ApproverDependency
from clearway.context import ContextDependency
from clearway.dependencies import NowDependency, SessionDependency, TodayDependency
from clearway.gateways.mail import Mail, MailError
from clearway.operators.enums import ReviewAction
from clearway.reviews import service
from clearway.reviews.decisions import decide_operator, get_reviewable_operator
from clearway.reviews.schemas import DecisionRequest, OperatorDetail, OperatorPage, OperatorQuery

router = APIRouter(tags=["reviews"])


@dataclass
class DecisionHandler:
    """The parameters and the steps that the four decision routes share."""

    id: UUID
    request: DecisionRequest
    reviewer: ApproverDependency
    context: ContextDependency
    session: SessionDependency
    now: NowDependency
    today: TodayDependency
    background_tasks: BackgroundTasks

    async def apply_action(self, action: ReviewAction) -> OperatorDetail:
        operator, mail = await decide_operator(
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
        if mail is not None:
            self.background_tasks.add_task(self._notify_owner, mail)
        return detail

    async def _notify_owner(self, mail: Mail) -> None:
        # A mail outage must not block a suspension. The sender logs the failure.
        with suppress(MailError):
            await self.context.gateways.mail_sender.send_mail(mail)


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
