from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from clearway.auth.dependencies import SessionIdDependency, UserDependency
from clearway.dependencies import SessionDependency
from clearway.notifications import inbox, push_tokens
from clearway.notifications.schemas import NotificationPage, PushTokenRequest
from clearway.pagination import PageParameters

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    query: PageParameters, user: UserDependency, session: SessionDependency
) -> NotificationPage:
    """List the user's notifications in their language, newest first."""
    return await inbox.list_notifications(session, user, query)


@router.post("/notifications/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_all_notifications_read(user: UserDependency, session: SessionDependency) -> None:
    await inbox.mark_notifications_read(session, user)
    await session.commit()


@router.post("/notifications/{id}/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_notification_read(
    id: UUID, user: UserDependency, session: SessionDependency
) -> None:
    await inbox.mark_notification_read(session, user, id)
    await session.commit()


@router.put("/account/push-token", status_code=HTTPStatus.NO_CONTENT)
async def save_push_token(
    request: PushTokenRequest,
    _user: UserDependency,
    session_id: SessionIdDependency,
    session: SessionDependency,
) -> None:
    """Register the device's APNs or FCM token for the calling session."""
    await push_tokens.save_push_token(session, session_id, request)
    await session.commit()
