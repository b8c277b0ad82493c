import asyncio
from datetime import timedelta

import pytest

from tests.support.accounts import create_id, read_body
from tests.support.plan_requests import decide_plan, fetch_plan, save_draft, submit_plan
from tests.support.threads import create_thread


@pytest.fixture
async def thread(users, ingest_records):
    return await create_thread(users, ingest_records)


async def count_message_notifications(user):
    return (await user.list_values("/notifications", "targetType")).count("messages")


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [(" \n", 422), ("a", 200), ("🚁" * 2000, 200), ("a" * 2001, 422), ("a\x00", 422)],
    ids=["blank", "shortest", "longest", "too_long", "control_character"],
)
async def test_body_is_validated(thread, body, expected_status):
    response = await thread.send_message(thread.owner, body=body)

    assert response.status_code == expected_status


async def test_thread_lists_newest_message_first(thread, clock):
    await thread.send_message(thread.owner, body="Question")
    clock.advance_time(timedelta(seconds=1))
    await thread.send_message(thread.approver, body="Answer")

    assert await thread.owner.list_values(thread.path, "body") == ["Answer", "Question"]


async def test_plan_has_newest_message(thread, clock):
    await thread.send_message(thread.owner, body="Question")
    clock.advance_time(timedelta(seconds=1))
    await thread.send_message(thread.approver, body="Answer")

    assert (await fetch_plan(thread.owner, thread.plan))["lastMessage"]["body"] == "Answer"


@pytest.mark.parametrize(
    ("first_sender", "last_sender", "expected"),
    [("owner", "approver", True), ("approver", "owner", False)],
)
async def test_plan_awaits_reply_after_message_of_authority(
    thread, clock, first_sender, last_sender, expected
):
    await thread.send_message(getattr(thread, first_sender), body="Question")
    clock.advance_time(timedelta(seconds=1))
    await thread.send_message(getattr(thread, last_sender), body="Answer")

    assert (await fetch_plan(thread.approver, thread.plan))["isAwaitingReply"] is expected


async def test_thread_omits_other_plans_messages(thread):
    other_plan = read_body(await submit_plan(thread.owner))

    await thread.send_message(thread.owner)

    assert await thread.owner.list_values(f"/plans/{other_plan['id']}/messages") == []


async def test_concurrent_repeat_stores_and_notifies_once(thread):
    message_id = create_id()

    first, second = await asyncio.gather(
        thread.send_message(thread.approver, id=message_id),
        thread.send_message(thread.approver, id=message_id),
    )

    assert read_body(first) == read_body(second)
    assert await count_message_notifications(thread.owner) == 1


async def test_reused_id_with_another_body_is_refused(thread):
    message = read_body(await thread.send_message(thread.owner))

    response = await thread.send_message(thread.owner, id=message["id"], body="Edited")

    assert response.json()["code"] == "versionConflict"


async def test_draft_accepts_no_message(thread):
    draft_id = read_body(await save_draft(thread.owner))["id"]

    response = await thread.owner.post(
        f"/plans/{draft_id}/messages", json={"id": create_id(), "body": "Question"}
    )

    assert response.json()["code"] == "invalidStatus"


async def test_reading_clears_unread_count_of_one_side(thread):
    await thread.send_message(thread.owner)
    await thread.send_message(thread.owner)
    await thread.send_message(thread.approver)

    await thread.owner.post(f"{thread.path}/read")

    assert (await fetch_plan(thread.owner, thread.plan))["unreadMessageCount"] == 0
    assert (await fetch_plan(thread.approver, thread.plan))["unreadMessageCount"] == 2


async def test_reading_thread_reads_its_notifications(thread):
    await thread.owner.post("/notifications/read")
    await thread.send_message(thread.approver)

    await thread.owner.post(f"{thread.path}/read")

    assert read_body(await thread.owner.get("/notifications"))["unreadCount"] == 0


async def test_first_operator_message_notifies_every_approver(thread, users):
    other_approver = await users.create_user(is_approver=True)

    await thread.send_message(thread.owner)

    assert await count_message_notifications(thread.approver) == 1
    assert await count_message_notifications(other_approver) == 1


async def test_reply_notifies_only_approver_who_wrote(thread, users):
    other_approver = await users.create_user(is_approver=True)
    await thread.send_message(thread.approver)

    await thread.send_message(thread.owner)

    assert await count_message_notifications(thread.approver) == 1
    assert await count_message_notifications(other_approver) == 0


async def test_message_notifies_only_approver_who_decided(thread, users):
    other_approver = await users.create_user(is_approver=True)
    read_body(await decide_plan(thread.approver, thread.plan))

    await thread.send_message(thread.owner)

    assert await count_message_notifications(thread.approver) == 1
    assert await count_message_notifications(other_approver) == 0


async def test_approver_writes_as_operator_on_own_plan(thread, users):
    owner = await users.create_user(thread.owner.email, is_approver=True)

    message = read_body(await thread.send_message(owner))

    assert message["isFromAuthority"] is False
    assert await count_message_notifications(owner) == 0


async def test_account_deletion_deletes_messages(thread):
    read_body(await thread.send_message(thread.owner))

    await thread.owner.delete("/account")

    assert await thread.approver.list_values(thread.path) == []
