from datetime import timedelta

import pytest

from tests.support.accounts import read_body
from tests.support.clock import NOW
from tests.support.factories import create_record
from tests.support.plan_requests import (
    APPROVAL_RECORD,
    create_active_owner,
    create_covering_record,
    fetch_status,
    list_notification_titles,
    submit_plan,
)
from tests.support.site_requests import save_site

pytestmark = pytest.mark.usefixtures("site")


@pytest.fixture
async def owner(users):
    return await create_active_owner(users, await users.create_user(is_approver=True))


async def test_revision_notifies_once_about_strictest_zone(user, ingest_records):
    await save_site(user, name="Second site")

    await ingest_records(
        create_covering_record("A", restriction="REQ_AUTHORISATION"), create_covering_record("B")
    )

    assert await user.list_values("/notifications", "body") == [
        "Zone B is new or has changed, and affects your saved site “Quarry”."
    ]


@pytest.mark.parametrize(
    "record",
    [
        pytest.param(create_record("FAR"), id="disjoint"),
        pytest.param(create_covering_record(lower_m=50), id="above"),
        pytest.param(create_covering_record(restriction="NO_RESTRICTION"), id="not-critical"),
        pytest.param(create_covering_record(valid_to=NOW - timedelta(hours=1)), id="expired"),
    ],
)
async def test_irrelevant_zone_notifies_nobody(user, ingest_records, record):
    await ingest_records(APPROVAL_RECORD, record)

    assert await user.list_values("/notifications") == []


async def test_zone_is_named_in_language_of_recipient(user, ingest_records):
    await user.patch("/account", json={"language": "de"})
    name = [{"lang": "en", "text": "Castle"}, {"lang": "de", "text": "Burg"}]

    await ingest_records(create_covering_record(name=name))

    [body] = await user.list_values("/notifications", "body")
    assert body.startswith("Burg ist neu")


async def test_unchanged_zone_does_not_notify_again(user, ingest_records):
    await ingest_records(create_covering_record())

    await ingest_records(create_covering_record(), APPROVAL_RECORD)

    assert await user.list_values("/notifications", "targetType") == ["zone"]


@pytest.mark.parametrize("records", [[], [create_covering_record(restriction="NO_RESTRICTION")]])
async def test_lifted_zone_targets_site(user, clock, ingest_records, records):
    await ingest_records(APPROVAL_RECORD, create_covering_record())
    clock.advance_time(timedelta(minutes=5))

    await ingest_records(APPROVAL_RECORD, *records)

    assert await user.list_values("/notifications", "targetType") == ["site", "zone"]


async def test_plan_and_site_share_one_notification(owner, ingest_records):
    await ingest_records(APPROVAL_RECORD)
    read_body(await submit_plan(owner))
    read_body(await save_site(owner))

    await ingest_records(APPROVAL_RECORD, create_covering_record())

    assert await list_notification_titles(owner, "zoneCritical") == ["Airspace changed"]


async def test_plan_recheck_reads_new_zone_content_after_site_matching(owner, ingest_records):
    await ingest_records(create_covering_record(restriction="NO_RESTRICTION"))
    plan = read_body(await submit_plan(owner))

    await ingest_records(create_covering_record())

    assert await fetch_status(owner, plan) == ("rejected", "zoneProhibited")
