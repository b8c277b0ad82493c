import pytest
import shapely

from tests.feeds.builders import (
    SQUARE,
    create_feature,
    create_layer,
    create_texts,
    parse_feature,
    parse_features,
)
from tests.support.factories import create_square

POINT = {"type": "Point", "coordinates": [6, 50]}
MULTILINGUAL_FEATURE = create_feature(
    name=create_texts(fr_FR="Château", en_GB="Castle", DE="Burg"),
    message=create_texts(fr="<p>Survol interdit.</p>", en="No <b>overflight</b>."),
    restrictionConditions="MTOM > 250 g",
    otherReasonInfo=create_texts(en="Heritage", fr="Patrimoine"),
    zoneAuthority=[{"name": create_texts(fr="Mairie", en="Town hall")}],
)


def list_height_bands(geometry):
    volumes = parse_feature(create_feature(geometry)).volumes
    return [(volume.lower_m, volume.upper_m) for volume in volumes]


def parse_daily_period(daily_period):
    period = {"schedule": [{"day": ["ANY"]} | daily_period]}
    return parse_feature(create_feature(limitedApplicability=[period]))


@pytest.mark.parametrize(
    ("code", "expected_restriction"),
    [
        ("PROHIBITED", "prohibited"),
        ("REQ_AUTHORIZATION", "approvalRequired"),
        ("REQ_AUTHORISATION", "approvalRequired"),
        ("USPACE", "approvalRequired"),
        (None, "approvalRequired"),
        ("CONDITIONAL", "conditional"),
        ("NO_RESTRICTION", "info"),
    ],
)
def test_type_gives_the_restriction(code, expected_restriction):
    assert parse_feature(create_feature(type=code)).restriction == expected_restriction


@pytest.mark.parametrize(
    ("layer", "expected_band"),
    [
        (create_layer(lower=100, upper=400, uom="ft"), (30.48, 121.92)),
        (create_layer(lower=50, uom=None), (50, 120)),
        (create_layer(upper=400, upperReference="AMSL"), (0, 300)),
        (create_layer(lower=50, lowerReference="WGS84", upperReference="WGS84"), (0, None)),
        ({}, (0, None)),
    ],
)
def test_layer_gives_the_height_band(layer, expected_band):
    assert list_height_bands(SQUARE | layer) == [expected_band]


def test_collection_member_has_its_own_layer_or_the_collection_layer():
    members = [SQUARE | create_layer(upper=50), SQUARE]
    collection = {"type": "GeometryCollection", "geometries": members} | create_layer(lower=50)

    assert list_height_bands(collection) == [(0, 50), (50, 120)]


def test_multi_polygon_gives_one_volume_per_polygon():
    coordinates = [SQUARE["coordinates"], create_square((7, 50), 0.01)["coordinates"]]
    geometry = {"type": "MultiPolygon", "coordinates": coordinates} | create_layer()

    assert list_height_bands(geometry) == [(0, 120), (0, 120)]


def test_point_with_extent_is_a_circle_with_a_radius_in_metres():
    circle = POINT | {"extent": {"subType": "Circle", "radius": 1112}} | create_layer(uom="ft")

    [volume] = parse_feature(create_feature(circle)).volumes

    _, south, _, north = shapely.Polygon(volume.geometry.coordinates[0]).bounds
    assert (south, north) == pytest.approx((49.99, 50.01), abs=2e-5)


@pytest.mark.parametrize(
    ("geometry", "expected_reason"),
    [
        (POINT, "geometry[0].radius is missing"),
        ({"type": "LineString"}, "type should be Circle, Polygon or MultiPolygon"),
        ({"type": "GeometryCollection", "geometries": []}, "at least 1 item"),
        ({"type": "GeometryCollection", "geometries": [SQUARE, POINT]}, "geometry[1].radius"),
    ],
)
def test_invalid_feature_is_reported_and_the_others_load(geometry, expected_reason):
    result = parse_features(create_feature(geometry, identifier="INVALID"), create_feature())

    [rejected] = result.rejected_records
    assert [zone.key for zone in result.zones] == ["ZONE1"]
    assert rejected.key == "INVALID"
    assert expected_reason in rejected.reason


def test_default_texts_are_english():
    zone = parse_feature(MULTILINGUAL_FEATURE)

    assert (zone.name, zone.contacts[0].name) == ("Castle", "Town hall")
    assert zone.rule_text == "MTOM > 250 g\nNo overflight."


def test_default_name_is_in_the_first_language_when_english_is_blank():
    zone = parse_feature(create_feature(name=create_texts(en=" ", fi="Linna", sv="Slott")))

    assert zone.name == "Linna"


def test_translations_hold_the_plain_texts_of_each_language():
    assert parse_feature(MULTILINGUAL_FEATURE).model_dump(exclude_none=True)["translations"] == {
        "de": {"name": "Burg"},
        "en": {"name": "Castle", "ruleText": "MTOM > 250 g\nNo overflight."},
        "fr": {"name": "Château", "ruleText": "MTOM > 250 g\nSurvol interdit."},
    }


@pytest.mark.parametrize(
    ("message", "expected_rule_text"),
    [("Call the tow", "Call the tower."), ("Closed.", "Closed.\nCall the tower.")],
)
def test_localized_message_replaces_only_its_truncated_copy(message, expected_rule_text):
    extension = {"localizedMessages": [{"language": "en-GB", "message": "Call the tower."}]}

    zone = parse_feature(create_feature(message=message, extendedProperties=extension))

    assert zone.rule_text == expected_rule_text


def test_authorized_condition_is_omitted_from_the_rule_text():
    feature = create_feature(restrictionConditions="AUTHORIZED", message="No entry.")

    assert parse_feature(feature).rule_text == "No entry."


@pytest.mark.parametrize(
    "match",
    [
        {"name": "burg"},
        {"message": "Survol interdit."},
        {"reason": "Patrimoine"},
        {"authority": "Mairie"},
    ],
)
def test_mapping_rule_matches_any_language(match):
    result = parse_features(MULTILINGUAL_FEATURE, rules=[{"match": match, "drop": True}])

    assert result.dropped_source_ids == ["ZONE1"]


def test_rename_replaces_the_translated_names():
    rule = {"match": {"name": "Castle"}, "set": {"name": "Palace"}}

    zone = parse_feature(MULTILINGUAL_FEATURE, rules=[rule])

    assert zone.name == "Palace"
    assert [text.name for text in zone.translations.values()] == [None, None]


@pytest.mark.parametrize(
    ("daily_period", "expected_schedule"),
    [
        ({"startEvent": "SR", "endEvent": "SS"}, "Daily sunrise–sunset"),
        ({"startEvent": "EECT", "endEvent": "BMCT"}, "Daily civil dusk–civil dawn"),
        ({"startEvent": "SR", "endTime": "12:00:00Z"}, "Daily sunrise–12:00 UTC"),
    ],
)
def test_daylight_events_are_read(daily_period, expected_schedule):
    assert parse_daily_period(daily_period).schedule == expected_schedule


def test_daylight_events_are_computed_at_the_zone_position():
    zone = parse_daily_period({"startEvent": "SR", "endEvent": "SS"})

    night = zone.inactive_intervals[1]
    assert (night.start.hour, night.end.hour) == (19, 3)


@pytest.mark.parametrize(
    "daily_period",
    [
        {"startEvent": "SR"},
        {"startEvent": "NOON", "endEvent": "SS"},
        {"startEvent": "SR", "startTime": "02:00Z", "endEvent": "SS"},
    ],
)
def test_ambiguous_daylight_schedule_is_always_active(daily_period):
    assert parse_daily_period(daily_period).inactive_intervals == []
