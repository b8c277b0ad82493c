from datetime import timedelta

import pytest

from tests.support.clock import NOW
from tests.support.factories import create_invalid_record, format_feed_table
from tests.support.feed_requests import (
    confirm_removals,
    create_records,
    fetch_hold_id,
    fetch_report,
)
from tests.support.responses import list_source_ids


@pytest.fixture
async def hold_id(ingest_records, approver):
    """A hold on A002 to A007."""
    await ingest_records(*create_records(8))
    await ingest_records(*create_records(2))
    return await fetch_hold_id(approver)


def format_notams(*headers):
    return "\n\n".join(
        f"({header}\nQ) XSXX/QRTCA/IV/BO/W/000/010/5000N00600E001\n"
        "A) XSXX B) 2606010000 C) 2606300000\nE) TEMPORARY RESTRICTED AREA)"
        for header in headers
    )


@pytest.fixture
def ingest_notams(run_ingestion, tmp_path):
    async def ingest_notams(*headers):
        (tmp_path / "notams.txt").write_text(format_notams(*headers))
        await run_ingestion(format_feed_table(source="notams.txt").replace("ed269", "notam"))

    return ingest_notams


@pytest.mark.parametrize(
    ("initial_count", "later_count", "expected_count"),
    [
        pytest.param(7, 2, 2, id="five removals"),
        pytest.param(7, 1, 7, id="six removals"),
        pytest.param(30, 24, 24, id="20 percent"),
        pytest.param(29, 23, 29, id="over 20 percent"),
        pytest.param(1, 0, 1, id="emptied document"),
    ],
)
async def test_only_mass_removal_is_held(
    ingest_records, fetch_delta, initial_count, later_count, expected_count
):
    await ingest_records(*create_records(initial_count))

    await ingest_records(*create_records(later_count))

    assert len((await fetch_delta())["zones"]) == expected_count


async def test_report_lists_held_zones(hold_id, approver):
    zones = (await fetch_report(approver))["heldRemovals"]["zones"]

    assert [zone["name"] for zone in zones] == [f"Zone A00{index}" for index in range(2, 8)]


async def test_additions_apply_without_releasing_hold(ingest_records, fetch_delta):
    await ingest_records(*create_records(6))
    await ingest_records(*create_records(40, "B"))

    await ingest_records(*create_records(41, "B"))

    assert len((await fetch_delta())["zones"]) == 47


async def test_unidentified_record_does_not_release_hold(hold_id, ingest_records, approver):
    await ingest_records(*create_records(2), create_invalid_record(None))

    assert await fetch_hold_id(approver) == hold_id


async def test_held_zones_are_removed_once_expired(ingest_records, fetch_delta, clock):
    await ingest_records(*create_records(6, valid_to=NOW + timedelta(hours=1)))
    await ingest_records()
    clock.advance_time(timedelta(hours=1))

    await ingest_records()

    assert (await fetch_delta())["zones"] == []


async def test_replaced_notams_are_not_held(ingest_notams, fetch_delta):
    await ingest_notams(*(f"A100{index}/26 NOTAMN" for index in range(6)))

    await ingest_notams(*(f"A200{index}/26 NOTAMR A100{index}/26" for index in range(6)))

    assert list_source_ids(await fetch_delta()) == [f"XSXX A200{index}/26" for index in range(6)]


async def test_expired_notams_are_not_a_feed_defect(ingest_notams, fetch_delta, clock):
    clock.advance_time(timedelta(days=30))

    await ingest_notams("A1000/26 NOTAMN")

    assert (await fetch_delta())["feedDefect"] is None


async def test_hold_lapses_when_zones_return(hold_id, ingest_records, approver):
    await ingest_records(*create_records(8))

    assert (await fetch_report(approver))["heldRemovals"] is None


async def test_confirmation_sends_held_zones_as_removed(hold_id, approver, fetch_delta):
    cursor = (await fetch_delta())["cursor"]
    held_zones = (await fetch_report(approver))["heldRemovals"]["zones"]

    await confirm_removals(approver, hold_id)

    delta = await fetch_delta(since=cursor)
    assert set(delta["removedIds"]) == {zone["id"] for zone in held_zones}


async def test_confirmation_returns_updated_report(hold_id, approver):
    report = (await confirm_removals(approver, hold_id)).json()

    assert (report["status"], report["zoneCount"], report["heldRemovals"]) == ("ok", 2, None)


async def test_repeated_confirmation_leaves_later_hold_open(hold_id, approver, ingest_records):
    await confirm_removals(approver, hold_id)
    await ingest_records()

    response = await confirm_removals(approver, hold_id)

    assert list_source_ids(response.json()["heldRemovals"]) == ["A000", "A001"]


@pytest.mark.parametrize("record_count", [1, 3, 8])
async def test_confirmation_of_changed_hold_fails(hold_id, approver, ingest_records, record_count):
    await ingest_records(*create_records(record_count))

    response = await confirm_removals(approver, hold_id)

    assert (response.status_code, response.json()["code"]) == (409, "versionConflict")
