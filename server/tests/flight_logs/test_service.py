import asyncio
from datetime import timedelta

import pytest
from sqlmodel import select

from clearway.accounts.cleanup import delete_expired_records
from clearway.context import get_app_context
from clearway.flight_logs.models import FlightLogRow
from tests.support.accounts import DRONE, PILOT, create_id, read_body
from tests.support.flight_log_requests import create_log, fetch_log, fetch_summary, save_log
from tests.support.plan_requests import create_active_owner, submit_plan
from tests.support.responses import list_field_errors


async def list_stored_pilots(database):
    async with database.create_session() as session:
        return list(await session.exec(select(FlightLogRow.pilot)))


@pytest.mark.parametrize(
    ("start", "end", "expected_duration_min"),
    [
        pytest.param("2026-06-13T23:20:00Z", "2026-06-14T01:00:00Z", 100, id="midnight"),
        pytest.param("2026-03-29T01:30:00+01:00", "2026-03-29T03:15:00+02:00", 45, id="dst_start"),
        pytest.param("2025-10-26T02:40:00+02:00", "2025-10-26T02:10:00+01:00", 30, id="dst_end"),
    ],
)
async def test_duration_is_elapsed_time(owner, start, end, expected_duration_min):
    log = await create_log(owner, actualStart=start, actualEnd=end)

    assert log["durationS"] == expected_duration_min * 60


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("actualEnd", "2026-06-15T08:00:00Z", "endNotAfterStart"),
        ("actualEnd", "2026-06-15T10:05:01Z", "endInFuture"),
        ("actualEnd", "2026-06-16T08:00:01Z", "durationTooLong"),
        ("actualStart", "2026-06-15T10:05:01Z", "startInFuture"),
        ("actualStart", "0001-01-01T00:00:00+14:00", "timeOutOfRange"),
        ("actualStart", "2026-06-15T08:00:00", "timezoneAware"),
        ("maxHeightM", -1, "greaterThanEqual"),
        ("maxHeightM", 10_001, "lessThanEqual"),
    ],
)
async def test_impossible_value_names_its_field(owner, field, value, expected_code):
    assert list_field_errors(await save_log(owner, **{field: value})) == [(field, expected_code)]


async def test_end_within_clock_skew_is_accepted(owner):
    assert (await save_log(owner, actualEnd="2026-06-15T10:05:00Z")).status_code == 200


async def test_archived_drone_is_accepted(owner, pilot):
    read_body(await owner.post(f"/drones/{owner.drone_id}/archive"))

    assert (await save_log(pilot)).status_code == 200


async def test_removed_pilot_is_accepted(owner, pilot):
    read_body(await owner.delete(f"/pilots/{pilot.pilot_id}"))

    assert (await save_log(owner, pilotId=pilot.pilot_id)).status_code == 200


async def test_concurrent_retries_store_one_log(owner):
    log_id = create_id()

    responses = await asyncio.gather(save_log(owner, log_id), save_log(owner, log_id))

    assert read_body(responses[0]) == read_body(responses[1])
    assert await owner.list_values("/flight-logs") == [log_id]


async def test_renaming_drone_leaves_past_log_unchanged(owner):
    log = await create_log(owner)

    read_body(await owner.put(f"/drones/{owner.drone_id}", json=DRONE | {"name": "Renamed"}))

    assert await fetch_log(owner, log) == log


async def test_correction_keeps_snapshots(owner):
    log = await create_log(owner)
    read_body(await owner.put(f"/drones/{owner.drone_id}", json=DRONE | {"name": "Renamed"}))
    read_body(await owner.put(f"/pilots/{owner.pilot_id}", json=PILOT | {"certNo": "RP-2"}))

    corrected_log = read_body(await save_log(owner, log["id"], notes="Gusts"))

    assert corrected_log == log | {"notes": "Gusts", "correctedAt": "2026-06-15T10:00:00Z"}


async def test_changing_drone_replaces_its_snapshot(owner):
    log = await create_log(owner)
    drone = read_body(await owner.put(f"/drones/{create_id()}", json=DRONE | {"name": "Spare"}))

    corrected_log = read_body(await save_log(owner, log["id"], droneId=drone["id"]))

    assert corrected_log["drone"]["name"] == "Spare"


async def test_org_pilot_cannot_log_for_another_pilot(owner, pilot):
    assert (await save_log(pilot, pilotId=owner.pilot_id)).status_code == 404


@pytest.mark.parametrize("field", ["droneId", "pilotId", "planId"])
async def test_other_operators_record_is_not_found(users, approver, owner, field):
    other_plan = read_body(await submit_plan(await create_active_owner(users, approver)))
    record_id = (other_plan | {"planId": other_plan["id"]})[field]

    assert (await save_log(owner, **{field: record_id})).status_code == 404


async def test_pilot_account_deletion_erases_only_the_pilot(owner, pilot):
    log = await create_log(pilot)

    await pilot.delete("/account")

    assert await fetch_log(owner, log) == log | {"pilot": None}
    assert (await fetch_summary(owner))["byPilot"][0]["name"] is None


async def test_owner_account_deletion_erases_every_pilot(database, owner, pilot):
    await create_log(owner)
    await create_log(pilot)

    await owner.delete("/account")

    assert await list_stored_pilots(database) == [None, None]


async def test_retention_deletes_logs_of_deleted_operator(app, settings, database, clock, owner):
    await create_log(owner)
    await owner.delete("/account")
    clock.advance_time(timedelta(days=settings.retention_days))

    await delete_expired_records(get_app_context(app))

    assert await list_stored_pilots(database) == []
