import pytest

from tests.feeds.notam.bulletins import COVERAGE, create_notam, list_keys, parse_notams

ORIGINAL = create_notam()
REPLACEMENT = create_notam("A0002/26 NOTAMR A0001/26")
CANCELLATION = "A0003/26 NOTAMC A0002/26\nQ) EBBU/QRTXX//////\nA) ELLX B) 2606020800\nE) CANCELLED"


@pytest.mark.parametrize(
    "notams", [(ORIGINAL, REPLACEMENT), (REPLACEMENT, ORIGINAL), (REPLACEMENT,)]
)
def test_replacement_withdraws_its_predecessor(notams):
    result = parse_notams(*notams)

    assert list_keys(result.zones) == ["EBBU A0002/26"]
    assert result.withdrawn_keys == ["EBBU A0001/26"]


def test_cancelling_a_replacement_does_not_restore_the_original():
    result = parse_notams(ORIGINAL, REPLACEMENT, CANCELLATION)

    assert (result.zones, result.withdrawn_keys) == ([], ["EBBU A0001/26", "EBBU A0002/26"])


@pytest.mark.parametrize("items", [{"start": "SOON"}, {"location": "EBBR"}])
def test_broken_or_foreign_replacement_withdraws_nothing(items):
    result = parse_notams(ORIGINAL, create_notam("A0002/26 NOTAMR A0001/26", **items))

    assert (result.zones[0].key, result.withdrawn_keys) == ("EBBU A0001/26", [])


def test_duplicate_gives_one_zone():
    assert list_keys(parse_notams(ORIGINAL, f"({ORIGINAL})").zones) == ["EBBU A0001/26"]


def test_different_notams_with_one_number_both_count():
    result = parse_notams(ORIGINAL, create_notam(text="AREA ACTIVE"))

    assert len(set(list_keys(result.zones))) == 2


@pytest.mark.parametrize(
    ("first_items", "second_items"),
    [
        (
            {"header": "A0001/26 NOTAMN PART 1 OF 2", "text": "AREA"},
            {"header": "A0001/26 NOTAMN PART 2 OF 2", "text": "ACTIVE"},
        ),
        (
            {"header": "A0001/26A02 NOTAMN", "text": "AREA"},
            {"header": "A0001/26B02 NOTAMN", "text": "ACTIVE"},
        ),
        ({"text": "PART 1 OF 2\nAREA\nEND PART 1 OF 2"}, {"text": "ACTIVE\nEND PART 2 OF 2"}),
    ],
)
def test_parts_are_joined_in_order(first_items, second_items):
    [zone] = parse_notams(create_notam(**second_items), create_notam(**first_items)).zones

    assert zone.content.rule_text == "AREA ACTIVE"


def test_notam_with_a_missing_part_is_rejected():
    result = parse_notams(ORIGINAL, create_notam("A0002/26 NOTAMN PART 1 OF 2"))

    assert result.rejected_records[0].reason == "part_numbers=[1] are not 1 to 2"


@pytest.mark.parametrize(
    ("items", "expected_reason"),
    [
        ({"code": "QMXLC"}, "code=QMXLC is not about airspace"),
        ({"limits": "F) 400M AGL G) UNL"}, "floor_m=400 exceeds max_floor_m=305"),
        ({"text": "AREA ACTIVE", "q_circle": "5003N00606E002"}, "outside the coverage"),
    ],
)
def test_irrelevant_notam_is_ignored(items, expected_reason):
    result = parse_notams(create_notam(**items), coverage=COVERAGE)

    assert (result.zones, result.ignored_records[0].reason) == ([], expected_reason)


def test_notam_that_reaches_into_the_coverage_is_kept():
    notam = create_notam(text="AREA ACTIVE", q_circle="5001N00606E002")

    assert len(parse_notams(notam, coverage=COVERAGE).zones) == 1


def test_mapping_rule_matches_the_q_code_as_the_reason():
    rule = {"match": {"reason": "QRT*"}, "set": {"restriction": "conditional"}}

    assert parse_notams(ORIGINAL, rules=[rule]).zones[0].content.restriction == "conditional"


def test_mapping_rule_drops_a_broken_notam():
    rule = {"match": {"identifier": "EBBU A0001/26"}, "drop": True}

    assert parse_notams(create_notam(start="SOON"), rules=[rule]).rejected_records == []
