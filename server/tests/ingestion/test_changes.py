from datetime import datetime, timedelta

import pytest

from clearway.checks.limits import MAX_FLIGHT_DURATION, MAX_START_LEAD_TIME
from tests.support.clock import NOW
from tests.support.factories import create_invalid_record, create_record, format_feed_table
from tests.support.responses import get_zone, list_source_ids

DAILY_SCHEDULE = [{"day": ["ANY"], "startTime": "08:00Z", "endTime": "16:00Z"}]
SCHEDULED_RECORD = create_record(
    "SCHEDULED", applicability=[{"permanent": "YES", "schedule": DAILY_SCHEDULE}]
)


async def test_changed_zone_keeps_id_and_gets_new_version(ingest_records, fetch_delta, clock):
    await ingest_records(create_record(name="Old name"))
    [initial_zone] = (await fetch_delta())["zones"]
    clock.advance_time(timedelta(hours=1))

    await ingest_records(create_record(name="New name"))

    changed_fields = {"name": "New name", "revision": 2, "updatedAt": "2026-06-15T11:00:00Z"}
    assert (await fetch_delta())["zones"] == [initial_zone | changed_fields]


async def test_reordered_feed_keeps_revision(ingest_records, fetch_delta):
    await ingest_records(create_record("A"), create_record("B"))
    initial_delta = await fetch_delta()

    await ingest_records(create_record("B"), create_record("A"))

    assert await fetch_delta() == initial_delta


@pytest.mark.parametrize("rejected_identifier", ["B", None])
async def test_rejected_record_keeps_previous_version(
    ingest_records, fetch_delta, rejected_identifier
):
    await ingest_records(create_record("B"))
    [previous_version] = (await fetch_delta())["zones"]

    await ingest_records(create_record("A"), create_invalid_record(rejected_identifier))

    assert get_zone(await fetch_delta(), "B") == previous_version


async def test_rejected_record_keeps_previous_version_among_repeated_identifiers(
    ingest_records, fetch_delta
):
    first_record = create_record("A", name="First")
    second_record = create_record("A", name="Second")
    await ingest_records(first_record, second_record)
    initial_delta = await fetch_delta()

    await ingest_records(first_record | {"geometry": []}, second_record)

    assert await fetch_delta() == initial_delta


async def test_rejected_record_does_not_prevent_other_removals(ingest_records, fetch_delta):
    await ingest_records(create_record("A"), create_record("B"), create_record("C"))

    await ingest_records(create_record("A"), create_invalid_record("B"))

    assert list_source_ids(await fetch_delta()) == ["A", "B"]


async def test_dropped_zone_is_removed_despite_unidentified_rejected_record(
    ingest_records, run_ingestion, fetch_delta
):
    await ingest_records(create_record("A"), create_record("B"), create_invalid_record(None))
    rules_toml = 'rules = [{ match.identifier = "B", drop = true }]'

    await run_ingestion(format_feed_table(rules_toml=rules_toml))

    assert list_source_ids(await fetch_delta()) == ["A"]


async def test_empty_document_is_applied_once_every_zone_has_expired(ingest_records, fetch_delta):
    await ingest_records(create_record(valid_to=NOW))

    await ingest_records()

    assert (await fetch_delta())["zones"] == []


@pytest.mark.parametrize(("elapsed_days", "expected_source_ids"), [(6, []), (7, ["SCHEDULED"])])
async def test_only_scheduled_zone_is_rewritten_weekly(
    ingest_records, fetch_delta, clock, elapsed_days, expected_source_ids
):
    await ingest_records(create_record(), SCHEDULED_RECORD)
    cursor = (await fetch_delta())["cursor"]
    clock.advance_time(timedelta(days=elapsed_days))

    await ingest_records(create_record(), SCHEDULED_RECORD)

    assert list_source_ids(await fetch_delta(since=cursor)) == expected_source_ids


@pytest.mark.parametrize("elapsed_days", [6, 60])
async def test_intervals_cover_latest_possible_flight(
    ingest_records, fetch_delta, clock, elapsed_days
):
    await ingest_records(SCHEDULED_RECORD)
    clock.advance_time(timedelta(days=elapsed_days))

    await ingest_records(SCHEDULED_RECORD)

    last_interval = (await fetch_delta())["zones"][0]["inactiveIntervals"][-1]
    latest_end = clock.now() + MAX_START_LEAD_TIME + MAX_FLIGHT_DURATION
    assert datetime.fromisoformat(last_interval["end"]) >= latest_end


async def test_interval_refresh_keeps_updated_at(ingest_records, fetch_delta, clock):
    await ingest_records(SCHEDULED_RECORD)
    clock.advance_time(timedelta(days=7))

    await ingest_records(SCHEDULED_RECORD)

    assert (await fetch_delta())["zones"][0]["updatedAt"] == "2026-06-15T10:00:00Z"
