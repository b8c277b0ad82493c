import asyncio

import pytest

from tests.support.accounts import read_body

EU_NUMBER = "FIN87astrdge12k8"


@pytest.fixture
async def holder(users, approver):
    holder = await users.create_submitted_owner(registrationNo="OP-1")
    read_body(await approver.decide_operator(holder, "activate"))
    return holder


@pytest.fixture
async def applicant(users):
    return await users.create_submitted_owner(registrationNo="OP-1")


@pytest.mark.usefixtures("holder")
@pytest.mark.parametrize("registration_no", ["OP-1", "op 1", "OP1"])
async def test_number_of_active_operator_cannot_be_activated(users, approver, registration_no):
    applicant = await users.create_submitted_owner(registrationNo=registration_no)

    response = await approver.decide_operator(applicant, "activate")

    assert response.json()["code"] == "registrationNumberInUse"


@pytest.mark.parametrize(("registration_no", "expected_status"), [("OP-1", 200), (EU_NUMBER, 409)])
async def test_only_eu_number_is_unique_across_countries(
    users, approver, registration_no, expected_status
):
    holder = await users.create_submitted_owner(registrationNo=registration_no, country="FI")
    applicant = await users.create_submitted_owner(registrationNo=registration_no, country="GB")
    await approver.decide_operator(holder, "activate")

    assert (await approver.decide_operator(applicant, "activate")).status_code == expected_status


async def test_unreviewed_claims_do_not_block_activation(users, approver, applicant):
    await users.create_owner(registrationNo="OP-1")
    await users.create_submitted_owner(registrationNo="OP-1")

    assert (await approver.decide_operator(applicant, "activate")).json()["status"] == "active"


async def test_review_lists_duplicates_except_drafts(users, approver, holder, applicant):
    await users.create_owner(registrationNo="OP-1")
    await approver.decide_operator(holder, "suspend")

    review = read_body(await approver.get(f"/operators/{applicant.operator_id}"))

    assert [duplicate["id"] for duplicate in review["duplicates"]] == [holder.operator_id]


async def test_replaced_holder_cannot_be_reinstated(approver, holder, applicant):
    await approver.decide_operator(holder, "suspend")
    read_body(await approver.decide_operator(applicant, "activate"))

    response = await approver.decide_operator(holder, "reinstate")

    assert response.json()["code"] == "registrationNumberInUse"


async def test_one_of_two_concurrent_activations_applies(users, approver, applicant):
    other_applicant = await users.create_submitted_owner(registrationNo="OP-1")
    other_approver = await users.create_user(is_approver=True)

    responses = await asyncio.gather(
        approver.decide_operator(applicant, "activate"),
        other_approver.decide_operator(other_applicant, "activate"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
