from datetime import timedelta

import pytest

from clearway.feeds import volumes
from clearway.feeds.errors import FeedError
from tests.feeds.builders import (
    SQUARE,
    WEDNESDAY_NOON,
    create_daily_period,
    create_volume,
    parse_records,
    parse_zone,
)
from tests.support.factories import create_invalid_record, create_record

SCHEDULED_RECORD = create_record(applicability=[{"schedule": [create_daily_period()]}])


def get_content_hash(record, **options):
    return parse_records(record, **options).zones[0].content_hash


def get_keys_by_name(*records):
    return {zone.content.name: zone.key for zone in parse_records(*records).zones}


def test_invalid_record_is_rejected_and_the_others_load():
    result = parse_records(create_record("A"), create_invalid_record("B"), create_record("C"))

    assert [zone.content.source_id for zone in result.zones] == ["A", "C"]
    assert [(item.record_index, item.source_id) for item in result.rejected_records] == [(1, "B")]


def test_unusable_circle_rejects_only_its_record():
    circle = create_volume({"type": "Circle", "center": [180, 0], "radius": 500})

    result = parse_records(
        create_record("A", geometry=[create_volume(), circle]), create_record("B")
    )

    assert [(zone.key, len(zone.content.volumes)) for zone in result.zones] == [("B", 1)]
    assert [record.key for record in result.rejected_records] == ["A"]


def test_record_gives_the_same_zone_in_a_batch_as_alone(monkeypatch):
    monkeypatch.setattr(volumes, "BATCH_RECORD_COUNT", 2)
    crossing_polygon = {"type": "Polygon", "coordinates": [[[6, 49], [7, 50], [7, 49], [6, 50]]]}
    records = [
        create_record("A", geometry=[create_volume(crossing_polygon)]),
        create_record("B"),
        create_record("C", geometry=[create_volume(), create_volume(crossing_polygon)]),
    ]
    expected_zones = [parse_records(record).zones[0] for record in records]

    assert parse_records(*records).zones == expected_zones


def test_feed_with_only_rejected_records_is_unusable():
    with pytest.raises(FeedError, match=r"every record is rejected \(record_count=1\)"):
        parse_records({"error": "Service unavailable"})


def test_feed_without_records_has_no_zones():
    assert parse_records().zones == []


def test_expired_zone_is_returned():
    yesterday = WEDNESDAY_NOON - timedelta(days=1)

    assert parse_zone(create_record(valid_to=yesterday)).valid_to == yesterday


def test_key_of_a_unique_identifier_is_the_identifier():
    assert get_keys_by_name(create_record("A", name="North")) == {"North": "A"}


def test_identical_records_get_different_keys():
    first, second = parse_records(create_record("A"), create_record("A")).zones

    assert first.key != second.key


def test_keys_of_a_repeated_identifier_do_not_depend_on_order():
    north, south = create_record("A", name="North"), create_record("A", name="South")

    assert get_keys_by_name(north, south) == get_keys_by_name(south, north)


def test_key_is_unchanged_when_a_record_with_the_same_identifier_is_rejected():
    north, south = create_record("A", name="North"), create_record("A", name="South")

    keys_by_name = get_keys_by_name(north | {"geometry": []}, south)

    assert keys_by_name == {"South": get_keys_by_name(north, south)["South"]}


def test_content_hash_is_independent_of_now():
    later_hash = get_content_hash(SCHEDULED_RECORD, now=WEDNESDAY_NOON + timedelta(days=40))

    assert later_hash == get_content_hash(SCHEDULED_RECORD)


def test_content_hash_is_independent_of_winding():
    reversed_square = {"type": "Polygon", "coordinates": [SQUARE["coordinates"][0][::-1]]}

    reversed_hash = get_content_hash(create_record(geometry=[create_volume(reversed_square)]))

    assert reversed_hash == get_content_hash(create_record(geometry=[create_volume(SQUARE)]))


@pytest.mark.parametrize(
    "change",
    [
        {"restriction": "CONDITIONAL"},
        {"message": "Call first."},
        {"geometry": [create_volume(lowerLimit=30)]},
        {"applicability": [{"schedule": [create_daily_period(end_time="17:00:30Z")]}]},
    ],
)
def test_content_hash_changes_with_the_record(change):
    assert get_content_hash(SCHEDULED_RECORD | change) != get_content_hash(SCHEDULED_RECORD)


def test_content_hash_covers_mapping_rule_overrides():
    rules = [{"match": {"name": "*"}, "set": {"ats_coordination": True}}]

    assert get_content_hash(create_record(), rules=rules) != get_content_hash(create_record())


def test_drop_rule_applies_to_an_invalid_record():
    rules = [{"match": {"identifier": "B"}, "drop": True}]

    result = parse_records(create_record("A"), create_invalid_record("B"), rules=rules)

    assert (result.rejected_records, result.dropped_source_ids) == ([], ["B"])
