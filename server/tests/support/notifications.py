from uuid import UUID

from clearway.live.events import publish_change
from clearway.notifications.enums import NotificationKind, NotificationTargetType
from clearway.notifications.service import Notice, notify_users
from tests.support.clock import NOW

TARGET_ID = "00000000-0000-4000-8000-000000000001"


async def get_user_id(user):
    return UUID((await user.get_account())["user"]["id"])


def create_notice(user_ids, body="Sample text", sends_email=False):
    return Notice(
        user_ids=user_ids,
        kind=NotificationKind.MESSAGE,
        template="new_message",
        parameters={"purpose": "Survey", "body": body},
        target_type=NotificationTargetType.MESSAGES,
        target_id=TARGET_ID,
        sends_email=sends_email,
    )


async def commit_notices(database, notices, now=NOW):
    async with database.create_session() as session:
        await notify_users(session, notices, now=now)
        await session.commit()


async def notify_user(database, user, now=NOW, **fields):
    await commit_notices(database, [create_notice([await get_user_id(user)], **fields)], now)


async def commit_change(database, resource, **recipients):
    async with database.create_session() as session:
        await publish_change(session, resource, **recipients)
        await session.commit()
