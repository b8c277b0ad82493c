from datetime import timedelta

import pytest

from tests.support.accounts import read_body
from tests.support.factories import create_square, create_window
from tests.support.plan_requests import (
    OPEN_CENTER,
    cancel_plan,
    create_active_owner,
    create_plan_body,
    fetch_plan,
    save_draft,
)
from tests.support.responses import list_field_errors


async def test_stored_draft_is_submitted_without_body(owner):
    draft = read_body(await save_draft(owner, area=create_square(OPEN_CENTER, 0.001)))

    assert read_body(await owner.post(f"/plans/{draft['id']}/submit"))["status"] == "approved"


@pytest.mark.parametrize(("overrides", "expected_version"), [({}, 1), ({"notes": "Edited"}, 2)])
async def test_only_changed_draft_gets_new_version(owner, overrides, expected_version):
    draft = read_body(await save_draft(owner))

    await save_draft(owner, draft["id"], **overrides)

    assert (await fetch_plan(owner, draft))["version"] == expected_version


async def test_late_draft_does_not_overwrite_submitted_plan(owner, approved_plan):
    assert read_body(await save_draft(owner, approved_plan["id"], maxHeightM=120)) == approved_plan


async def test_duration_of_exactly_12_h_is_accepted(owner):
    assert (await save_draft(owner, **create_window(duration=timedelta(hours=12)))).is_success


async def test_draft_with_past_times_is_saved(owner):
    draft = read_body(await save_draft(owner, **create_window(timedelta(days=-2))))

    assert draft["submissionBlockers"] == ["startInPast"]


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        (create_window(duration=timedelta(0)), ("end", "endNotAfterStart")),
        (create_window(duration=timedelta(hours=12, seconds=1)), ("end", "durationTooLong")),
        (create_window(timedelta(days=91)), ("start", "startTooFarAhead")),
        (
            {"start": "1999-12-31T23:00Z", "end": "2000-01-01T01:00Z"},
            ("start", "timeOutOfRange"),
        ),
        ({"notes": "\x00"}, ("notes", "invalidCharacters")),
    ],
)
async def test_invalid_draft_names_field(owner, overrides, expected_error):
    assert list_field_errors(await save_draft(owner, **overrides)) == [expected_error]


@pytest.mark.parametrize("field", ["droneId", "pilotId"])
async def test_other_operators_record_is_not_found(users, owner, approver, field):
    other_body = create_plan_body(await create_active_owner(users, approver))

    assert (await save_draft(owner, **{field: other_body[field]})).status_code == 404


@pytest.mark.parametrize("suffix", ["", "/review"])
async def test_cancelled_draft_is_hidden_from_approver(owner, approver, suffix):
    draft = read_body(await save_draft(owner))
    read_body(await cancel_plan(owner, draft))

    assert (await approver.get(f"/plans/{draft['id']}{suffix}")).status_code == 404
