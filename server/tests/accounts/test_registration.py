import asyncio
import json

import pytest

from tests.support.accounts import PILOT, REGISTRATION, create_id
from tests.support.responses import list_field_errors


async def list_open_steps(user):
    return [item["step"] for item in (await user.get_account())["checklist"] if not item["isDone"]]


async def test_new_registration_is_draft(users):
    user = await users.create_user()

    assert (await user.save_registration(status="active")).json()["status"] == "draft"


async def test_registration_links_user_operator_and_pilot(users):
    account = await (await users.create_owner()).get_account()

    user, operator = account["user"], account["operator"]
    assert user["operatorId"] == operator["id"]
    assert operator["ownerUserId"] == account["pilot"]["userId"] == user["id"]


async def test_request_cannot_set_role(users):
    user = await users.create_user()

    response = await user.patch("/account", json={"language": "en", "role": "approver"})

    assert response.json()["user"]["role"] == "operator"


async def test_concurrent_retries_create_one_pilot(users):
    user = await users.create_user()

    await asyncio.gather(user.save_registration(), user.save_registration())

    assert await user.list_values("/pilots", "name") == ["Sample Operator"]


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("legalName", " Sample \n Air ", "Sample Air"),
        ("country", " fi ", "FI"),
        ("registrationNo", "fin87ASTRDGE12K8-xyz", "FIN87astrdge12k8"),
    ],
)
async def test_field_is_normalized(users, field, value, expected):
    owner = await users.create_owner(**{field: value})

    assert (await owner.get_account())["operator"][field] == expected


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("legalName", "  ", "stringTooShort"),
        ("legalName", "a" * 121, "stringTooLong"),
        ("legalName", "a\0", "invalidCharacters"),
        ("legalName", "a\ud800", "invalidCharacters"),
        ("country", "XX", "invalidCountry"),
        ("registrationNo", "FIN87astrdge12k8-xyy", "invalidChecksum"),
        ("type", "\ud800", "stringUnicode"),
        ("id", "\ud800", "stringUnicode"),
    ],
)
async def test_invalid_field_is_named(users, field, value, expected_code):
    user = await users.create_user()
    content = json.dumps({"id": create_id(), **REGISTRATION, field: value})

    response = await user.put(
        "/operator", content=content, headers={"Content-Type": "application/json"}
    )

    assert list_field_errors(response) == [(field, expected_code)]


async def test_submitted_registration_is_not_editable(users):
    owner = await users.create_submitted_owner()

    assert (await owner.save_registration(legalName="Other")).json()["code"] == "invalidStatus"


async def test_organization_with_pilots_cannot_become_individual(users):
    admin = await users.create_owner(type="organization")
    await admin.invite_pilot("pilot@example.org")

    response = await admin.save_registration(type="individual")

    assert list_field_errors(response) == [("type", "organizationHasPilots")]


async def test_checklist_completes_with_certificate_drone_and_activation(users):
    owner = await users.create_submitted_owner()
    approver = await users.create_user(is_approver=True)
    [pilot_id] = await owner.list_values("/pilots")

    await owner.put(f"/pilots/{pilot_id}", json=PILOT)
    await owner.create_drone()
    await approver.decide_operator(owner, "activate")

    assert await list_open_steps(owner) == []


async def test_admin_with_active_pilot_needs_no_certificate(users):
    admin = await users.create_owner(type="organization")

    await users.create_org_pilot(admin)

    assert "certificate" not in await list_open_steps(admin)


async def test_deleting_expired_insurance_keeps_it_required(users):
    owner = await users.create_owner()
    document_id = await owner.create_document(expiresAt="2020-01-01")

    await owner.delete(f"/documents/{document_id}")

    assert "insurance" in await list_open_steps(owner)
