from datetime import UTC, datetime
from pathlib import Path

import pytest

from clearway.checks.geometry import CircleShape
from clearway.checks.indexed_polygon import IndexedPolygon
from clearway.country.config import load_country_config
from clearway.feeds.parser import parse_feed
from clearway.geojson import create_polygon
from clearway.zones.enums import Restriction, ZoneKind
from dev.server.sample_country.writer import write_sample_country

# 00:30 on 11 June in Luxembourg, while it is still 10 June in UTC.
NOW = datetime(2026, 6, 10, 22, 30, tzinfo=UTC)


@pytest.fixture(scope="module")
def country_config(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("data") / "sample-country"
    return load_country_config(write_sample_country(output_directory, NOW))


@pytest.fixture(scope="module")
def parsed_feeds(country_config):
    return [
        parse_feed(
            Path(feed.source).read_bytes(),
            feed=feed,
            terrain=country_config.terrain,
            time_zone=country_config.time_zone,
            now=NOW,
        )
        for feed in country_config.feeds
    ]


@pytest.fixture(scope="module")
def zones_by_name(parsed_feeds):
    return {zone.content.name: zone.content for feed in parsed_feeds for zone in feed.zones}


@pytest.fixture(scope="module")
def named_polygons(zones_by_name):
    return [
        (name, IndexedPolygon(volume.geometry.coordinates))
        for name, zone in zones_by_name.items()
        for volume in zone.volumes
    ]


def test_country_is_marked_as_sample_data(country_config):
    assert country_config.country.is_sample_data


def test_no_record_is_rejected(parsed_feeds):
    assert [feed.rejected_records for feed in parsed_feeds] == [[], []]


def test_zones_have_every_kind(zones_by_name):
    assert {zone.kind for zone in zones_by_name.values()} == set(ZoneKind)


def test_zones_have_every_restriction(zones_by_name):
    assert {zone.restriction for zone in zones_by_name.values()} == set(Restriction)


def test_every_zone_is_inside_the_coverage(country_config, named_polygons):
    coverage_parts = [
        create_polygon(rings) for rings in country_config.country.coverage.coordinates
    ]

    outside_names = [
        name for name, polygon in named_polygons if not any(polygon.geometry.within(coverage_parts))
    ]

    assert outside_names == []


@pytest.mark.parametrize(
    ("center", "radius_m", "expected_names"),
    [
        ((6.2378, 49.6168), 400, {"Schrassig prison"}),
        ((5.93, 49.93), 1, {"Wiltz helicopter route"}),
        ((5.93, 49.93), 1500, {"Wiltz helicopter route"}),
        ((6.10, 49.75), 1, {"Mersch cycling race"}),
        ((6.10, 49.75), 1500, {"Mersch cycling race"}),
        ((6.1007, 49.6187), 400, {"City hospital heliport"}),
        ((6.0905, 49.6205), 1, {"City hospital heliport", "Crane, route d’Arlon"}),
        ((6.095, 49.645), 1000, set()),
    ],
)
def test_positions_of_the_end_to_end_tests_have_the_expected_zones(
    named_polygons, center, radius_m, expected_names
):
    circle = CircleShape(center, radius_m)

    names = {name for name, polygon in named_polygons if circle.intersects(polygon)}

    assert names == expected_names


@pytest.mark.parametrize(
    ("name", "expected_kind", "expected_restriction", "expected_bands"),
    [
        ("Schrassig prison", "permanent", "prohibited", [(0, 120)]),
        ("Wiltz helicopter route", "geozone", "approvalRequired", [(150, 300)]),
        ("Mersch cycling race", "temporary", "prohibited", [(0, 120)]),
        ("City hospital heliport", "geozone", "approvalRequired", [(0, 120), (50, 120)]),
        ("Crane, route d’Arlon", "notam", "info", [(0, 65)]),
    ],
)
def test_zones_of_the_end_to_end_tests_have_the_expected_content(
    zones_by_name, name, expected_kind, expected_restriction, expected_bands
):
    zone = zones_by_name[name]

    assert (zone.kind, zone.restriction) == (expected_kind, expected_restriction)
    assert [(volume.lower_m, volume.upper_m) for volume in zone.volumes] == expected_bands
    assert zone.inactive_intervals == []


def test_city_heliport_needs_coordination_and_clearance(zones_by_name):
    heliport = zones_by_name["City hospital heliport"]

    assert (heliport.ats_coordination, heliport.heliport_clearance) == (True, True)


def test_city_heliport_has_a_phone_contact(zones_by_name):
    [contact] = zones_by_name["City hospital heliport"].contacts

    assert (contact.name, contact.phone) == ("Heliport desk", "+352 00 00 00")


@pytest.mark.parametrize(
    ("name", "expected_valid_to"),
    [
        ("Mersch cycling race", datetime(2026, 6, 10, 16, tzinfo=UTC)),
        ("Crane, route d’Arlon", datetime(2026, 7, 16, 16, tzinfo=UTC)),
    ],
)
def test_dates_are_relative_to_the_local_date(zones_by_name, name, expected_valid_to):
    assert zones_by_name[name].valid_to == expected_valid_to


@pytest.mark.parametrize(
    ("name", "expected_restriction", "expected_is_approximate"),
    [
        ("Prohibited area ECHTERNACH LAKE", "prohibited", False),
        ("Restricted area ELR92", "approvalRequired", True),
    ],
)
def test_notams_include_exact_and_approximate_restrictions(
    zones_by_name, name, expected_restriction, expected_is_approximate
):
    zone = zones_by_name[name]

    assert zone.restriction == expected_restriction
    assert zone.notam.is_approximate == expected_is_approximate


def test_parachuting_notam_has_a_schedule_and_a_flight_level(zones_by_name):
    zone = zones_by_name["Parachuting A0107/26"]

    assert zone.inactive_intervals != []
    assert zone.volumes[0].published_upper.unit == "fl"
