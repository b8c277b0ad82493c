"""Invariants of the verdict, from the published document to the check."""

import time
from datetime import timedelta
from uuid import uuid4

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from clearway.checks.airspace import Airspace, check_airspace
from clearway.checks.area import CircleArea, PolygonArea
from clearway.zones.schemas import Zone
from tests.feeds.builders import (
    WEDNESDAY_NOON,
    create_daily_period,
    create_feature,
    create_layer,
    parse_features,
)
from tests.support.factories import ZONE_CENTER, create_circle, create_square

VERDICTS_STRICTEST_LAST = ["allowed", "approvalRequired", "prohibited"]
[EXTERIOR_RING] = create_square(ZONE_CENTER, 0.01)["coordinates"]
[HOLE_RING] = create_square(ZONE_CENTER, 0.005)["coordinates"]


def build_airspace(*features):
    zones = [
        Zone(**dict(zone.content), id=uuid4(), revision=1, critical=True, updated_at=WEDNESDAY_NOON)
        for zone in parse_features(*features).zones
    ]
    return Airspace(zones, coverage=None, has_zone_data=True)


def create_circle_area(center=ZONE_CENTER, size_m=100):
    return CircleArea(**create_circle(center, size_m))


def create_polygon_area(center, size_m):
    return PolygonArea(**create_square(center, size_m / 111_000))


def get_verdict(airspace, area, max_height_m=50, start_min=0, end_min=30):
    start = WEDNESDAY_NOON + timedelta(minutes=start_min)
    end = WEDNESDAY_NOON + timedelta(minutes=end_min)
    result = check_airspace(airspace, area=area, max_height_m=max_height_m, start=start, end=end)
    return result.verdict


@pytest.fixture(params=["UTC0", "EAST-14", "WEST+11"])
def process_time_zone(request):
    with pytest.MonkeyPatch.context() as patch:
        patch.setenv("TZ", request.param)
        time.tzset()
        yield
    time.tzset()


@pytest.fixture(scope="module")
def layered_airspace():
    return build_airspace(
        create_feature(
            {"type": "Polygon", "coordinates": [EXTERIOR_RING, HOLE_RING]} | create_layer(lower=50),
            limitedApplicability=[{"schedule": [{"startEvent": "SS", "endEvent": "SR"}]}],
        ),
        create_feature(
            {"type": "Point", "coordinates": [6.01, 50], "extent": {"radius": 600}}
            | create_layer(lower=20, upper=40),
            type="REQ_AUTHORIZATION",
            limitedApplicability=[{"schedule": [create_daily_period()]}],
        ),
    )


@pytest.mark.parametrize("exterior_ring", [EXTERIOR_RING, EXTERIOR_RING[::-1]])
@pytest.mark.parametrize("hole_ring", [HOLE_RING, HOLE_RING[::-1]])
@pytest.mark.parametrize(
    ("area", "expected_verdict"),
    [
        pytest.param(create_circle_area((6.0075, 50), 50), "prohibited", id="area in the zone"),
        pytest.param(create_circle_area(ZONE_CENTER, 50), "allowed", id="area in the hole"),
        pytest.param(create_circle_area(ZONE_CENTER, 3000), "prohibited", id="zone in the area"),
        pytest.param(create_circle_area((6.1, 50), 50), "allowed", id="area outside the zone"),
    ],
)
def test_verdict_is_independent_of_winding(exterior_ring, hole_ring, area, expected_verdict):
    feature = create_feature({"type": "Polygon", "coordinates": [exterior_ring, hole_ring]})

    assert get_verdict(build_airspace(feature), area) == expected_verdict


@pytest.mark.usefixtures("process_time_zone")
@pytest.mark.parametrize(
    "period",
    [
        {"startDateTime": "2026-06-10T08:00", "endDateTime": "2026-06-10T17:00"},
        {"schedule": [create_daily_period("WED", "08:00", "17:00")]},
        {"schedule": [create_daily_period("WED", "08:00Z", "17:00Z")]},
        {"schedule": [{"day": ["WED"], "startEvent": "SR", "endEvent": "SS"}]},
    ],
)
def test_verdict_is_independent_of_the_process_time_zone(period):
    airspace = build_airspace(create_feature(limitedApplicability=[period]))

    assert get_verdict(airspace, create_circle_area()) == "prohibited"
    assert get_verdict(airspace, create_circle_area(), start_min=480, end_min=510) == "allowed"


@seed(318)
@settings(max_examples=500, deadline=None, database=None)
@given(
    create_area=st.sampled_from([create_circle_area, create_polygon_area]),
    center=st.tuples(st.floats(5.97, 6.03), st.floats(49.98, 50.02)),
    sizes_m=st.lists(st.integers(50, 2000), min_size=2, max_size=2).map(sorted),
    heights_m=st.lists(st.integers(10, 120), min_size=2, max_size=2).map(sorted),
    times_min=st.lists(st.integers(0, 1440), min_size=4, max_size=4).map(sorted),
)
def test_larger_area_height_or_window_never_relaxes_the_verdict(
    layered_airspace, create_area, center, sizes_m, heights_m, times_min
):
    inner_area, outer_area = (create_area(center, size_m) for size_m in sizes_m)
    outer_start, inner_start, inner_end, outer_end = times_min

    inner = get_verdict(layered_airspace, inner_area, heights_m[0], inner_start, inner_end + 1)
    outer = get_verdict(layered_airspace, outer_area, heights_m[1], outer_start, outer_end + 1)

    assert VERDICTS_STRICTEST_LAST.index(outer) >= VERDICTS_STRICTEST_LAST.index(inner)
