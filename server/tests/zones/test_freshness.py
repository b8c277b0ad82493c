from datetime import timedelta

import pytest

from clearway.zones.freshness import Freshness, compute_feed_expiry
from tests.support.clock import NOW
from tests.support.factories import TWO_FEED_TABLES, create_record

YESTERDAY = NOW - timedelta(days=1)
TOMORROW = NOW + timedelta(days=1)


@pytest.mark.parametrize(
    ("data_as_of", "has_expired_feed", "expected_is_stale"),
    [
        (NOW - timedelta(hours=6), False, False),
        (NOW - timedelta(hours=6, seconds=1), False, True),
        (None, False, True),
        (NOW, True, True),
    ],
)
def test_data_is_stale_when_missing_old_or_expired(data_as_of, has_expired_feed, expected_is_stale):
    assert Freshness(data_as_of, has_expired_feed).is_stale(NOW) is expected_is_stale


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


@pytest.mark.parametrize(("elapsed_hours", "expected_has_expired_feed"), [(23, False), (24, True)])
async def test_feed_expires_without_new_ingestion(
    ingest_records, fetch_delta, clock, elapsed_hours, expected_has_expired_feed
):
    await ingest_records(create_record(valid_to=TOMORROW))

    clock.advance_time(timedelta(hours=elapsed_hours))

    assert (await fetch_delta())["hasExpiredFeed"] is expected_has_expired_feed


async def test_information_zones_do_not_delay_feed_expiry(ingest_records, fetch_delta):
    await ingest_records(
        create_record("A", valid_to=YESTERDAY), create_record("B", restriction="NO_RESTRICTION")
    )

    assert (await fetch_delta())["hasExpiredFeed"] is True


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
