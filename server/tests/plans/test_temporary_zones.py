from datetime import timedelta

import pytest
from pyproj import Geod

from clearway.temporary_zones.service import remove_expired_zones
from tests.support.accounts import read_body
from tests.support.clearance_requests import TEMPORARY_ZONE, save_temporary_zone
from tests.support.factories import create_circle, create_square, create_window
from tests.support.plan_requests import (
    OPEN_CENTER,
    fetch_plan,
    list_notification_titles,
    submit_plan,
)


@pytest.fixture
async def zone(owner, approver):
    return read_body(await save_temporary_zone(approver))


async def fetch_impact(approver, **overrides):
    return read_body(
        await approver.post("/temporary-zones/impact", json=TEMPORARY_ZONE | overrides)
    )


def list_zone_names(delta):
    return sorted(zone["name"] for zone in delta["zones"])


@pytest.mark.usefixtures("zone")
async def test_circle_covers_its_whole_radius(owner):
    # The azimuth is midway between two vertices, where an inscribed polygon lacks 1 m.
    lng, lat, _ = Geod(ellps="WGS84").fwd(*OPEN_CENTER, 3.75, 599.9)

    response = await submit_plan(owner, area=create_circle((lng, lat), 100))

    assert response.json()["code"] == "areaProhibited"


@pytest.mark.parametrize(
    ("overrides", "expected_count"),
    [
        ({"restriction": "prohibited"}, 1),
        ({"restriction": "conditional"}, 1),
        ({"restriction": "info"}, 0),
        ({"lowerM": 50}, 0),
        ({"area": create_square(OPEN_CENTER, 0.01)}, 1),
        (create_window(timedelta(hours=3)), 0),
    ],
)
async def test_impact_equals_effect_of_publication(
    owner, approver, approved_plan, overrides, expected_count
):
    read_body(await submit_plan(owner, **create_window()))

    impact = await fetch_impact(approver, **overrides)
    read_body(await save_temporary_zone(approver, **overrides))

    assert impact == {"planCount": expected_count, "flightCount": expected_count}
    assert int((await fetch_plan(owner, approved_plan))["status"] != "approved") == expected_count
    assert len(await owner.list_values("/landing-orders")) == expected_count


async def test_impact_stores_nothing(owner, approver, active_plan, fetch_delta):
    delta = await fetch_delta()

    await fetch_impact(approver)

    assert await fetch_plan(owner, active_plan) == active_plan
    assert await fetch_delta() == delta
    assert await list_notification_titles(owner, "zoneCritical") == []


@pytest.mark.usefixtures("zone")
async def test_zone_survives_ingestion(run_ingestion, fetch_delta):
    await run_ingestion()

    assert list_zone_names(await fetch_delta()) == ["Rescue site", "Zone APPROVAL"]


@pytest.mark.usefixtures("zone")
async def test_zone_does_not_affect_data_as_of(clock, run_ingestion, fetch_delta):
    clock.advance_time(timedelta(hours=7))

    await run_ingestion()

    assert (await fetch_delta())["dataAsOf"] == "2026-06-15T17:00:00Z"


async def test_zone_does_not_replace_missing_feed_data(approver, fetch_delta):
    read_body(await save_temporary_zone(approver))

    assert (await fetch_delta())["dataAsOf"] is None


async def test_retry_with_past_start_creates_no_revision(clock, approver, fetch_delta):
    clock.advance_time(timedelta(minutes=10))
    zone = read_body(await save_temporary_zone(approver))
    cursor = (await fetch_delta())["cursor"]
    clock.advance_time(timedelta(minutes=10))

    assert read_body(await save_temporary_zone(approver, zone["id"])) == zone
    assert (await fetch_delta())["cursor"] == cursor


async def test_edited_retry_replaces_zone(approver, zone, fetch_delta):
    await save_temporary_zone(approver, zone["id"], name="Fire")

    assert list_zone_names(await fetch_delta()) == ["Fire", "Zone APPROVAL"]
    assert await approver.list_values("/temporary-zones", "name") == ["Fire"]


async def test_early_end_removes_zone(approver, zone, fetch_delta):
    await approver.post(f"/temporary-zones/{zone['id']}/end")

    assert list_zone_names(await fetch_delta()) == ["Zone APPROVAL"]
    assert await approver.list_values("/temporary-zones") == []


async def test_late_retry_does_not_restore_ended_zone(approver, zone, fetch_delta):
    await approver.post(f"/temporary-zones/{zone['id']}/end")

    await save_temporary_zone(approver, zone["id"])

    assert list_zone_names(await fetch_delta()) == ["Zone APPROVAL"]


@pytest.mark.usefixtures("zone")
@pytest.mark.parametrize(("elapsed_h", "expected_count"), [(35, 1), (36, 0)])
async def test_zone_is_removed_12_h_after_expiry(
    database, clock, fetch_delta, elapsed_h, expected_count
):
    clock.advance_time(timedelta(hours=elapsed_h))

    await remove_expired_zones(database, clock)

    assert list_zone_names(await fetch_delta()).count("Rescue site") == expected_count


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"lowerM": 150}, "upperM"),
        ({"name": " "}, "name"),
        (create_window(timedelta(hours=-2)), "end"),
        (create_window(duration=timedelta(days=91)), "end"),
        (create_window(timedelta(days=91)), "start"),
    ],
)
async def test_invalid_zone_names_field(approver, overrides, expected_field):
    response = await save_temporary_zone(approver, **overrides)

    assert response.json()["fieldErrors"][0]["field"] == expected_field
