import pytest

from clearway.feeds.config import TerrainConfig
from tests.feeds.builders import create_volume, parse_records, parse_zone
from tests.support.factories import create_record

RECORD = create_record(
    "HEL10",
    name="[H] Hôpital Nord",
    restriction="NO_RESTRICTION",
    reason=["Air traffic", "EMERGENCY"],
    otherReasonInfo="Rooftop pad",
    zoneAuthority=[{"name": "Air Rescue", "service": "Dispatch"}],
    restrictionConditions=["Daylight only"],
    message="A written\npermit is required.",
)


def find_dropped_source_ids(match):
    return parse_records(RECORD, rules=[{"match": match, "drop": True}]).dropped_source_ids


@pytest.mark.parametrize(
    "match",
    [
        {"identifier": "hel10"},
        {"identifier": ["AIR1", "HEL??"]},
        {"name": "[H] HÔPITAL *"},
        {"name": "*ho\u0302pital*"},
        {"reason": "air_traffic"},
        {"reason": "rooftop pad"},
        {"authority": "air rescue"},
        {"authority": "dispatch"},
        {"message": "*written permit*"},
        {"message": "daylight only"},
        {"identifier": "HEL*", "reason": "EMERGENCY"},
    ],
)
def test_rule_matches(match):
    assert find_dropped_source_ids(match) == ["HEL10"]


@pytest.mark.parametrize(
    "match",
    [
        pytest.param({"identifier": "HEL1"}, id="part of the value"),
        pytest.param({"name": "HEL10"}, id="another field"),
        pytest.param({"identifier": "HEL*", "reason": "NATURE"}, id="one of two fields"),
    ],
)
def test_rule_does_not_match(match):
    assert find_dropped_source_ids(match) == []


def test_zone_without_rules_is_a_geozone_without_flags():
    zone = parse_zone(RECORD)

    assert (zone.kind, zone.ats_coordination, zone.heliport_clearance) == ("geozone", False, False)


@pytest.mark.parametrize(
    "overrides",
    [
        {"kind": "notam"},
        {"name": "North hospital"},
        {"restriction": "approvalRequired"},
        {"ats_coordination": True},
        {"heliport_clearance": True},
    ],
)
def test_rule_overrides_only_the_given_field(overrides):
    zone = parse_zone(RECORD, rules=[{"match": {"identifier": "HEL10"}, "set": overrides}])

    assert dict(zone) == dict(parse_zone(RECORD)) | overrides


def test_later_rule_takes_precedence():
    rules = [
        {"match": {"identifier": "*"}, "set": {"ats_coordination": True, "kind": "permanent"}},
        {"match": {"identifier": "HEL10"}, "set": {"ats_coordination": False}},
    ]

    zone = parse_zone(RECORD, rules=rules)

    assert (zone.kind, zone.ats_coordination) == ("permanent", False)


def test_rules_match_the_published_name_after_a_rename():
    rules = [
        {"match": {"identifier": "HEL10"}, "set": {"name": "Renamed"}},
        {"match": {"name": "*Nord"}, "set": {"kind": "permanent"}},
    ]

    assert parse_zone(RECORD, rules=rules).kind == "permanent"


def test_dropped_zone_needs_no_terrain():
    volume = create_volume(lowerLimit=900, lowerVerticalReference="AMSL")

    result = parse_records(
        create_record("HIGH", geometry=[volume]),
        rules=[{"match": {"identifier": "HIGH"}, "drop": True}],
        terrain=TerrainConfig(min_elevation_m=0, max_elevation_m=4000),
    )

    assert (result.zones, result.dropped_source_ids) == ([], ["HIGH"])
