import asyncio

import pytest

from clearway.context import get_app_context
from clearway.notifications.delivery import deliver_batch
from clearway.notifications.enums import DeliveryChannel
from tests.support.responses import list_field_errors


@pytest.fixture
async def owner(users):
    return await users.create_submitted_owner()


async def test_draft_is_hidden_from_approver(users, approver):
    owner = await users.create_owner()
    document_id = await owner.create_document()

    assert await approver.list_values("/operators") == []
    assert (await approver.get(f"/operators/{owner.operator_id}")).status_code == 404
    assert (await approver.get(f"/documents/{document_id}/file")).status_code == 404


async def test_detail_omits_other_operators_documents(users, approver, owner):
    document_id = await owner.create_document()
    await (await users.create_owner()).create_document()

    detail = (await approver.get(f"/operators/{owner.operator_id}")).json()

    assert [document["id"] for document in detail["documents"]] == [document_id]


async def test_return_reason_is_visible_to_owner(approver, owner):
    await approver.decide_operator(owner, "return", reason=" Wrong number ")

    operator = (await owner.get_account())["operator"]
    assert (operator["status"], operator["statusReason"]) == ("draft", "Wrong number")


async def test_return_requires_reason(approver, owner):
    response = await approver.decide_operator(owner, "return", reason=" ")

    assert list_field_errors(response) == [("reason", "missing")]


async def test_decision_mail_uses_owner_language(app, approver, owner, mail_sender):
    await owner.patch("/account", json={"language": "fr"})

    await approver.decide_operator(owner, "activate")
    await deliver_batch(get_app_context(app), DeliveryChannel.EMAIL)

    assert mail_sender.mails[0].subject == "Enregistrement validé"


@pytest.mark.parametrize(
    ("action", "expected_target"), [("activate", "planList"), ("return", "profile")]
)
async def test_decision_notification_targets_next_step(approver, owner, action, expected_target):
    await approver.decide_operator(owner, action)

    assert await owner.list_values("/notifications", "targetType") == [expected_target]


@pytest.mark.parametrize("action", ["activate", "return"])
async def test_retried_decision_notifies_once(approver, owner, action):
    await approver.decide_operator(owner, action, expectedVersion=2)

    response = await approver.decide_operator(owner, action, expectedVersion=2)

    assert (response.status_code, len(await owner.list_values("/notifications"))) == (200, 1)


async def test_mail_failure_does_not_block_suspension(approver, owner, mail_sender):
    await approver.decide_operator(owner, "activate")
    mail_sender.is_available = False

    assert (await approver.decide_operator(owner, "suspend")).json()["status"] == "suspended"


async def test_document_change_invalidates_reviewed_version(approver, owner):
    await owner.create_document()

    response = await approver.decide_operator(owner, "activate", expectedVersion=2)

    assert response.json()["code"] == "versionConflict"


async def test_one_of_two_concurrent_decisions_applies(users, approver, owner):
    other_approver = await users.create_user(is_approver=True)

    responses = await asyncio.gather(
        approver.decide_operator(owner, "activate", expectedVersion=2),
        other_approver.decide_operator(owner, "activate", expectedVersion=2),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_approver_cannot_decide_on_own_operator(users):
    approver = await users.create_submitted_owner(is_approver=True)

    assert (await approver.decide_operator(approver, "activate")).json()["code"] == "ownOperator"


@pytest.mark.usefixtures("owner")
@pytest.mark.parametrize(
    ("search", "expected_count"), [(" sAMPLE ", 1), ("op-1", 1), ("", 1), ("%", 0)]
)
async def test_search_matches_literal_text(approver, search, expected_count):
    assert len(await approver.list_values("/operators", search=search)) == expected_count
