from datetime import timedelta

import pytest

from clearway.zones.freshness import Freshness, compute_feed_expiry
from tests.support.clock import NOW
from tests.support.factories import (
    TWO_FEED_TABLES,
    create_check_body,
    create_invalid_record,
    create_record,
)

YESTERDAY = NOW - timedelta(days=1)
TOMORROW = NOW + timedelta(days=1)


@pytest.mark.parametrize(
    ("data_as_of", "feed_defect", "expected_is_stale"),
    [
        (NOW - timedelta(hours=6), None, False),
        (NOW - timedelta(hours=6, seconds=1), None, True),
        (None, None, True),
        (NOW, "expiredZones", True),
        (NOW, "unreadableZones", True),
    ],
)
def test_data_is_stale_when_missing_old_or_defective(data_as_of, feed_defect, expected_is_stale):
    assert Freshness(data_as_of, feed_defect).is_stale(NOW) is expected_is_stale


@pytest.mark.parametrize(
    ("end_times", "expected_expiry"),
    [
        ([], None),
        ([NOW], NOW),
        ([NOW] * 4 + [None], None),
        ([NOW] * 5 + [None], NOW),
        ([TOMORROW, NOW] + [YESTERDAY] * 8, NOW),
    ],
)
def test_feed_expires_when_over_80_percent_of_zones_have_ended(end_times, expected_expiry):
    assert compute_feed_expiry(end_times) == expected_expiry


@pytest.mark.parametrize(
    ("elapsed_hours", "expected_feed_defect"), [(23, None), (24, "expiredZones")]
)
async def test_feed_expires_without_new_ingestion(
    ingest_records, fetch_delta, clock, elapsed_hours, expected_feed_defect
):
    await ingest_records(create_record(valid_to=TOMORROW))

    clock.advance_time(timedelta(hours=elapsed_hours))

    assert (await fetch_delta())["feedDefect"] == expected_feed_defect


async def test_information_zones_do_not_delay_feed_expiry(ingest_records, fetch_delta):
    await ingest_records(
        create_record("A", valid_to=YESTERDAY), create_record("B", restriction="NO_RESTRICTION")
    )

    assert (await fetch_delta())["feedDefect"] == "expiredZones"


async def test_data_as_of_is_null_before_first_ingestion(fetch_delta):
    assert (await fetch_delta())["dataAsOf"] is None


async def test_data_as_of_is_null_while_no_feed_has_zone(ingest_records, fetch_delta):
    await ingest_records()

    assert (await fetch_delta())["dataAsOf"] is None


async def test_data_as_of_is_null_until_every_feed_succeeds(write_feed, run_ingestion, fetch_delta):
    write_feed("first", create_record())

    await run_ingestion(*TWO_FEED_TABLES)

    assert (await fetch_delta())["dataAsOf"] is None


async def test_data_as_of_is_oldest_success(
    write_feed, run_ingestion, fetch_delta, clock, tmp_path
):
    write_feed("first", create_record())
    write_feed("second", create_record())
    await run_ingestion(*TWO_FEED_TABLES)
    (tmp_path / "second.json").unlink()
    clock.advance_time(timedelta(hours=1))

    await run_ingestion(*TWO_FEED_TABLES)

    assert (await fetch_delta())["dataAsOf"] == "2026-06-15T10:00:00Z"


@pytest.mark.parametrize(
    ("records", "expected_feed_defect"),
    [
        pytest.param([create_record("A"), create_invalid_record("B")], "unreadableZones", id="new"),
        pytest.param([create_invalid_record("B")], "unreadableZones", id="only record"),
        pytest.param([create_record("A"), 17], "unreadableZones", id="not an object"),
        pytest.param(
            [create_record("A"), create_invalid_record("A")],
            "unreadableZones",
            id="repeated identifier",
        ),
        pytest.param([create_invalid_record("A"), create_record("B")], None, id="stored"),
        pytest.param(
            [create_record("A"), create_record("B", geometry=[], valid_to=YESTERDAY)],
            None,
            id="expired",
        ),
    ],
)
async def test_rejected_record_is_a_defect_when_its_zone_is_missing(
    ingest_records, fetch_delta, records, expected_feed_defect
):
    await ingest_records(create_record("A"))

    await ingest_records(*records)

    assert (await fetch_delta())["feedDefect"] == expected_feed_defect


async def test_rejected_record_with_expired_stored_version_is_a_defect(ingest_records, fetch_delta):
    await ingest_records(create_record("A"), create_record("B", valid_to=YESTERDAY))

    await ingest_records(create_record("A"), create_invalid_record("B"))

    assert (await fetch_delta())["feedDefect"] == "unreadableZones"


async def test_corrected_record_clears_the_defect(ingest_records, fetch_delta):
    await ingest_records(create_record("A"), create_invalid_record("B"))

    await ingest_records(create_record("A"), create_record("B"))

    assert (await fetch_delta())["feedDefect"] is None


async def test_unreadable_zone_marks_a_check_as_stale(ingest_records, client):
    await ingest_records(create_record("A"), create_invalid_record("B"))

    response = await client.post("/checks", json=create_check_body())

    assert response.json()["isDataStale"] is True
