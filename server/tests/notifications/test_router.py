from datetime import timedelta
from uuid import uuid4

import pytest

from clearway.accounts.cleanup import delete_expired_records
from clearway.context import get_app_context
from clearway.notifications.inbox import NOTIFICATION_LIFETIME
from clearway.notifications.rendering import CATALOGUE
from tests.support.accounts import read_body
from tests.support.clock import NOW
from tests.support.notifications import commit_notices, create_notice, get_user_id, notify_user


@pytest.fixture
async def user(users, database):
    user = await users.create_user()
    await notify_user(database, user, now=NOW - timedelta(hours=1), body="Older")
    await notify_user(database, user, now=NOW - timedelta(minutes=1), body="Newer")
    return user


async def get_page(user, **query):
    return read_body(await user.get("/notifications", params=query))


async def test_pages_run_from_newest_to_oldest(user):
    first_page = await get_page(user, limit=1)
    second_page = await get_page(user, cursor=first_page["nextCursor"])

    assert "Newer" in first_page["items"][0]["body"]
    assert "Older" in second_page["items"][0]["body"]


async def test_text_follows_current_language(user):
    await user.patch("/account", json={"language": "de"})

    title = (await get_page(user))["items"][0]["title"]

    assert title == CATALOGUE["de"]["new_message"]["title"]


async def test_user_text_is_not_interpreted(user, database):
    await notify_user(database, user, body="{purpose} <b>%s</b>")

    assert "{purpose} <b>%s</b>" in (await get_page(user))["items"][0]["body"]


async def test_reading_one_notification_lowers_unread_count(user):
    notification_id, _ = await user.list_values("/notifications")

    await user.post(f"/notifications/{notification_id}/read")

    assert (await get_page(user))["unreadCount"] == 1


async def test_reading_all_affects_only_caller(user, users, database):
    other_user = await users.create_user()
    await notify_user(database, other_user)

    await user.post("/notifications/read")

    assert await user.list_values("/notifications", "read") == [True, True]
    assert await other_user.list_values("/notifications", "read") == [False]


async def test_notification_of_another_user_is_not_found(user, users):
    notification_id, _ = await user.list_values("/notifications")

    response = await (await users.create_user()).post(f"/notifications/{notification_id}/read")

    assert response.status_code == 404


async def test_deleted_recipient_does_not_fail_notice(user, database):
    await commit_notices(database, [create_notice([uuid4(), await get_user_id(user)])])

    assert (await get_page(user))["unreadCount"] == 3


async def test_cleanup_deletes_only_expired_notifications(app, user, database):
    await notify_user(database, user, now=NOW - NOTIFICATION_LIFETIME)

    await delete_expired_records(get_app_context(app))

    assert (await get_page(user))["unreadCount"] == 2


@pytest.mark.parametrize("token", ["", "a/b", "a\x00", pytest.param("a" * 1025, id="too_long")])
async def test_malformed_push_token_is_refused(user, token):
    response = await user.put("/account/push-token", json={"token": token, "platform": "ios"})

    assert response.status_code == 422
