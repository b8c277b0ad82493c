import json
import math
from datetime import timedelta
from unittest.mock import ANY

import pytest

from tests.support.clock import NOW
from tests.support.factories import (
    ZONE_CENTER,
    create_check_body,
    create_circle,
    create_record,
    create_square,
    create_window,
    format_feed_table,
)
from tests.support.responses import list_field_errors

SELF_CROSSING_POLYGON = {
    "type": "Polygon",
    "coordinates": [[[6, 50], [6.01, 50.01], [6.01, 50], [6, 50.01], [6, 50]]],
}


@pytest.fixture
def post_check(client):
    async def post_check(**overrides):
        # httpx's `json` parameter refuses NaN and Infinity.
        content = json.dumps(create_check_body(**overrides))
        headers = {"Content-Type": "application/json"}
        return await client.post("/checks", content=content, headers=headers)

    return post_check


@pytest.mark.parametrize("area", [create_circle(), create_square(ZONE_CENTER, 0.001)])
async def test_area_inside_prohibited_zone_is_prohibited(ingest_records, post_check, area):
    await ingest_records(create_record("A", name="Prison"))

    response = await post_check(area=area)

    assert response.json() == {
        "verdict": "prohibited",
        "unavailableReason": None,
        "zones": [
            {
                "id": ANY,
                "sourceId": "A",
                "name": "Prison",
                "kind": "geozone",
                "restriction": "prohibited",
                "translations": {},
            }
        ],
        "atsCoordination": False,
        "needsClearance": False,
        "dataAsOf": "2026-06-15T10:00:00Z",
        "isDataStale": False,
    }


async def test_zone_summary_has_only_translated_names(ingest_records, post_check):
    name, message = [{"lang": "fr", "text": "Château"}], [{"lang": "fr", "text": "Interdit."}]
    await ingest_records(create_record(name=name, message=message))

    response = await post_check()

    assert response.json()["zones"][0]["translations"] == {"fr": {"name": "Château"}}


async def test_flight_below_zone_is_allowed(ingest_records, post_check):
    await ingest_records(create_record(lower_m=150, upper_m=300))

    assert (await post_check(maxHeightM=100)).json()["verdict"] == "allowed"


async def test_expired_zone_is_ignored(ingest_records, post_check):
    await ingest_records(create_record(valid_to=NOW - timedelta(days=1)))

    assert (await post_check()).json()["verdict"] == "allowed"


@pytest.mark.parametrize(
    ("zone_flag", "response_field"),
    [("ats_coordination", "atsCoordination"), ("heliport_clearance", "needsClearance")],
)
async def test_zone_flag_reaches_response(
    write_feed, run_ingestion, post_check, zone_flag, response_field
):
    write_feed("main", create_record("A"))
    rules_toml = f'rules = [{{ match.identifier = "A", set.{zone_flag} = true }}]'
    await run_ingestion(format_feed_table(rules_toml=rules_toml))

    assert (await post_check()).json()[response_field] is True


async def test_specific_category_needs_clearance(post_check):
    assert (await post_check(category="specific")).json()["needsClearance"] is True


async def test_check_before_first_ingestion_has_no_verdict(post_check):
    body = (await post_check()).json()

    assert (body["verdict"], body["unavailableReason"]) == (None, "noZoneData")


async def test_area_outside_coverage_has_no_verdict(ingest_records, post_check):
    await ingest_records(create_record())

    body = (await post_check(area=create_circle(center=(8, 50)))).json()

    assert (body["verdict"], body["unavailableReason"]) == (None, "outsideCoverage")


async def test_old_data_is_marked_stale(ingest_records, post_check, clock):
    await ingest_records(create_record())
    clock.advance_time(timedelta(hours=7))

    response = await post_check(**create_window(start_offset=timedelta(hours=7)))

    assert response.json()["isDataStale"] is True


@pytest.mark.parametrize(
    "overrides",
    [
        {"area": create_circle(radius_m=50)},
        {"area": create_circle(radius_m=5000)},
        {"maxHeightM": 1},
        {"maxHeightM": 120},
        {"start": "2026-06-15T05:00:00-05:00"},
        create_window(duration=timedelta(hours=12)),
        create_window(start_offset=timedelta(minutes=-5)),
        create_window(start_offset=timedelta(days=90)),
    ],
)
async def test_input_at_limit_is_accepted(post_check, overrides):
    assert (await post_check(**overrides)).status_code == 200


@pytest.mark.parametrize(
    ("overrides", "expected_field", "expected_code"),
    [
        ({"area": create_circle(radius_m=49)}, "area.radiusM", "greaterThanEqual"),
        ({"area": create_circle(radius_m=5001)}, "area.radiusM", "lessThanEqual"),
        ({"area": create_circle(radius_m=math.nan)}, "area.radiusM", "finiteNumber"),
        ({"area": create_circle(center=(6, 91))}, "area.center.1", "lessThanEqual"),
        ({"area": create_circle(center=(-math.inf, 50))}, "area.center.0", "finiteNumber"),
        ({"area": {"type": "Circle", "center": ZONE_CENTER}}, "area.radiusM", "missing"),
        ({"area": {"type": "Point"}}, "area", "unionTagInvalid"),
        ({"area": SELF_CROSSING_POLYGON}, "area.coordinates", "polygonSelfCrossing"),
        ({"maxHeightM": 0}, "maxHeightM", "greaterThanEqual"),
        ({"maxHeightM": 121}, "maxHeightM", "lessThanEqual"),
        ({"maxHeightM": math.inf}, "maxHeightM", "finiteNumber"),
        ({"maxHeightM": True}, "maxHeightM", "floatType"),
        ({"category": "military"}, "category", "enum"),
        ({"start": "2026-06-15T10:00:00"}, "start", "timezoneAware"),
        ({"end": "9999-12-31T23:59:59-23:00"}, "end", "timeOutOfRange"),
        (create_window(duration=timedelta(0)), "end", "endNotAfterStart"),
        (create_window(duration=timedelta(hours=-1)), "end", "endNotAfterStart"),
        (create_window(duration=timedelta(hours=12, seconds=1)), "end", "durationTooLong"),
        (create_window(start_offset=timedelta(days=90, seconds=1)), "start", "startTooFarAhead"),
        (create_window(start_offset=timedelta(seconds=-301)), "start", "startInPast"),
        (create_window(timedelta(minutes=-4), duration=timedelta(minutes=4)), "end", "endInPast"),
    ],
)
async def test_invalid_input_names_field(post_check, overrides, expected_field, expected_code):
    response = await post_check(**overrides)

    assert response.status_code == 422
    assert list_field_errors(response) == [(expected_field, expected_code)]
