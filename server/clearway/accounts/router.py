from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Depends

from clearway.accounts import deletion, invitations, registration, service
from clearway.accounts.schemas import Account, AccountRequest
from clearway.auth.dependencies import UserDependency, renew_current_session
from clearway.context import ContextDependency
from clearway.dependencies import NowDependency, SessionDependency, TodayDependency
from clearway.documents.file_cleanup import delete_obsolete_files
from clearway.live.events import LiveResource, publish_change
from clearway.operators.schemas import Operator, OperatorRequest
from clearway.operators.service import serialize_operator, submit_operator
from clearway.pilots.dependencies import OwnerDependency

router = APIRouter(tags=["account"])


# The app calls this at each launch and resume, so a session cannot expire during a flight.
@router.get("/account", dependencies=[Depends(renew_current_session)])
async def get_account(
    user: UserDependency,
    context: ContextDependency,
    session: SessionDependency,
    today: TodayDependency,
) -> Account:
    retention_days = context.settings.retention_days
    return await service.get_account(session, user, today=today, retention_days=retention_days)


@router.patch("/account")
async def update_account(
    request: AccountRequest,
    user: UserDependency,
    context: ContextDependency,
    session: SessionDependency,
    today: TodayDependency,
) -> Account:
    user.language = request.language
    await session.commit()
    return await get_account(user, context, session, today)


@router.delete("/account", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(
    user: UserDependency, context: ContextDependency, session: SessionDependency, now: NowDependency
) -> None:
    await deletion.delete_account(session, user, now)
    await session.commit()
    await delete_obsolete_files(session, context.gateways.file_storage)


@router.put("/operator")
async def save_registration(
    request: OperatorRequest, user: UserDependency, session: SessionDependency, now: NowDependency
) -> Operator:
    """Create the user's operator, or edit it while it is a draft."""
    owner = await registration.save_registration(session, user, request, now)
    await session.commit()
    return serialize_operator(owner.operator)


@router.post("/operator/submit")
async def submit_registration(
    owner: OwnerDependency, session: SessionDependency, now: NowDependency
) -> Operator:
    submit_operator(owner.operator, now)
    await publish_change(session, LiveResource.QUEUE, to_approvers=True)
    await session.commit()
    return serialize_operator(owner.operator)


@router.post("/pilots/{id}/accept")
async def accept_invitation(
    id: UUID,
    user: UserDependency,
    context: ContextDependency,
    session: SessionDependency,
    today: TodayDependency,
) -> Account:
    """Join the inviting organization. A draft registration without records is discarded."""
    await invitations.accept_invitation(session, user, id)
    await session.commit()
    return await get_account(user, context, session, today)


@router.post("/pilots/{id}/decline")
async def decline_invitation(
    id: UUID,
    user: UserDependency,
    context: ContextDependency,
    session: SessionDependency,
    today: TodayDependency,
) -> Account:
    await invitations.decline_invitation(session, user, id)
    await session.commit()
    return await get_account(user, context, session, today)
