from datetime import timedelta

import pytest

from tests.support.clock import NOW
from tests.support.factories import create_invalid_record, create_record, format_feed_table
from tests.support.feed_requests import create_records, fetch_report


async def test_feed_is_pending_before_first_attempt(approver):
    assert (await fetch_report(approver))["status"] == "pending"


@pytest.mark.parametrize(
    ("response_fields", "expected_code"),
    [
        ({"status_code": 503}, "httpStatus"),
        ({"body": b"<html>Maintenance</html>"}, "unusableDocument"),
    ],
)
async def test_failed_attempt_is_reported(
    ingest_records, feed_server, run_ingestion, approver, response_fields, expected_code
):
    await ingest_records(create_record())
    url = feed_server.set_response("/feed", **response_fields)

    await run_ingestion(format_feed_table(source=url))

    report = await fetch_report(approver)
    assert (report["status"], report["lastError"]["code"]) == ("failing", expected_code)


async def test_success_clears_last_error(run_ingestion, ingest_records, approver):
    await run_ingestion()

    await ingest_records(create_record())

    assert (await fetch_report(approver))["lastError"] is None


async def test_error_omits_credentials_that_source_echoes(feed_server, run_ingestion, approver):
    url = feed_server.set_response("/feed?key=secret1", body=b'{"error": "secret1 secret2"}')

    await run_ingestion(format_feed_table(source=url.replace("//", "//user:secret2@")))

    assert "secret" not in (await fetch_report(approver))["lastError"]["detail"]


@pytest.mark.parametrize(("source_id", "expected_is_kept"), [("B", True), ("C", False)])
async def test_rejected_record_is_reported(ingest_records, approver, source_id, expected_is_kept):
    await ingest_records(create_record("B"))

    await ingest_records(create_record("A"), create_invalid_record(source_id))

    [record] = (await fetch_report(approver))["rejectedRecords"]
    assert (record["sourceId"], record["isPreviousVersionKept"]) == (source_id, expected_is_kept)


async def test_rejected_records_are_capped(ingest_records, approver):
    await ingest_records(create_record(), *create_records(101, geometry=[]))

    report = await fetch_report(approver)
    assert (report["rejectedRecordCount"], len(report["rejectedRecords"])) == (101, 100)


@pytest.mark.parametrize(
    ("records", "expected_title"),
    [
        ([], "Zone removals need confirmation"),
        ([create_record("A", valid_to=NOW)], "Zone feed expired"),
        ([create_record("A"), create_invalid_record("B")], "Zones are missing from the map"),
    ],
)
async def test_approver_is_alerted_once(ingest_records, approver, records, expected_title):
    await ingest_records(create_record("A"))

    await ingest_records(*records)
    await ingest_records(*records)

    assert await approver.list_values("/notifications", "title") == [expected_title]


@pytest.mark.parametrize(("elapsed_hours", "expected_targets"), [(6, []), (7, ["feeds"])])
async def test_failing_feed_alerts_after_six_hours(
    ingest_records, run_ingestion, approver, clock, elapsed_hours, expected_targets
):
    await ingest_records(create_record())
    clock.advance_time(timedelta(hours=elapsed_hours))

    await run_ingestion(format_feed_table(source="missing.json"))

    assert await approver.list_values("/notifications", "targetType") == expected_targets


async def test_recurring_condition_alerts_again(ingest_records, approver):
    await ingest_records(create_record())
    await ingest_records()
    await ingest_records(create_record())

    await ingest_records()

    assert len(await approver.list_values("/notifications")) == 2
