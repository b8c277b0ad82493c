import pytest

from tests.feeds.builders import create_volume, parse_records, parse_zone
from tests.support.factories import create_record


def get_rejection_reason(record):
    [rejected_record] = parse_records(record, create_record("INTACT")).rejected_records
    return rejected_record.reason


@pytest.mark.parametrize(
    ("code", "expected_restriction"),
    [
        ("PROHIBITED", "prohibited"),
        (" prohibited ", "prohibited"),
        ("REQ_AUTHORISATION", "approvalRequired"),
        ("REQ_AUTHORIZATION", "approvalRequired"),
        ("CONDITIONAL", "conditional"),
        ("NO_RESTRICTION", "info"),
        ("No restriction", "info"),
    ],
)
def test_restriction_code_is_mapped(code, expected_restriction):
    assert parse_zone(create_record(restriction=code)).restriction == expected_restriction


@pytest.mark.parametrize("code", ["USPACE", "NO_FLY", "", None, 0, {}])
def test_unknown_restriction_requires_approval(code):
    assert parse_zone(create_record(restriction=code)).restriction == "approvalRequired"


def test_missing_restriction_is_read_from_type():
    zone = parse_zone(create_record(restriction=None, type="PROHIBITED"))

    assert zone.restriction == "prohibited"


@pytest.mark.parametrize(
    ("members", "expected_source_id", "expected_name"),
    [
        ({"identifier": 42, "name": " Old\n harbour "}, "42", "Old harbour"),
        ({"identifier": "A1", "name": ""}, "A1", "A1"),
        ({"identifier": None, "id": "7", "name": "Harbour"}, "7", "Harbour"),
        ({"identifier": None, "name": "Harbour"}, "Harbour", "Harbour"),
        ({"identifier": "A1", "name": [{"text": "Harbour", "lang": "en"}]}, "A1", "Harbour"),
        ({"identifier": "A\x001", "name": "Har\udc00bour"}, "A1", "Harbour"),
    ],
)
def test_identifier_and_name_are_read(members, expected_source_id, expected_name):
    zone = parse_zone(create_record() | members)

    assert (zone.source_id, zone.name) == (expected_source_id, expected_name)


@pytest.mark.parametrize(
    ("conditions", "message", "expected_rule_text"),
    [
        (["Members only.", "By day."], "<b>Call</b> first.", "Members only.\nBy day.\nCall first."),
        ("Members only.", "members only", "Members only."),
        ([""], None, ""),
    ],
)
def test_rule_text_has_the_distinct_conditions_and_message(conditions, message, expected_rule_text):
    zone = parse_zone(create_record(restrictionConditions=conditions, message=message))

    assert zone.rule_text == expected_rule_text


@pytest.mark.parametrize(
    ("record", "expected_reason"),
    [
        (17, "record=17 is not an object"),
        (create_record(geometry=None), "geometry is missing"),
        (create_record(geometry=[]), "geometry=[]: "),
    ],
)
def test_record_without_geometry_is_rejected(record, expected_reason):
    assert expected_reason in get_rejection_reason(record)


@pytest.mark.parametrize(
    ("volume", "expected_reason"),
    [
        (create_volume({"type": "Arc"}), "geometry[0].horizontalProjection={'type': 'Arc'}: "),
        (
            create_volume({"type": "Circle", "center": [6, 50], "radius": -5}),
            "geometry[0].horizontalProjection.radius=-5: ",
        ),
        (
            create_volume({"type": "Circle", "center": [180, 50], "radius": 5}),
            "circle with center=(180.0, 50.0) and radius_m=5.0 ",
        ),
        (
            create_volume({"type": "Polygon", "coordinates": [[[6, 50], [7, 50], [7, 95]]]}),
            "geometry[0].horizontalProjection.coordinates[0][2][1]=95: ",
        ),
        (
            create_volume({"type": "Polygon", "coordinates": [[[6, 50], [7, 50]]]}),
            "geometry[0].horizontalProjection.coordinates[0]=[[6, 50], [7, 50]]: ",
        ),
    ],
)
def test_rejection_of_a_volume_names_the_field_and_value(volume, expected_reason):
    assert get_rejection_reason(create_record(geometry=[volume])).startswith(expected_reason)


def test_record_without_identifier_or_name_gets_a_stable_identifier():
    zone = parse_zone(create_record("", name=""))
    changed_zone = parse_zone(create_record("", name="", upper_m=60))

    assert zone.source_id == changed_zone.source_id != ""


def test_long_identifier_is_truncated():
    assert parse_zone(create_record("A" * 256)).source_id == "A" * 255
