import pytest

from clearway.ingestion.changes import has_unreadable_zones
from tests.feeds.builders import WEDNESDAY_NOON
from tests.feeds.notam.bulletins import COVERAGE, create_notam, parse_notams

DAMAGED_HEADER = "A0002/26 NOTAN"
DISTANT_CIRCLE = "5300N00606E002"
PAST_END = "2606051600"


def is_marked_stale(notam):
    result = parse_notams(create_notam(), notam, coverage=COVERAGE)
    return has_unreadable_zones([], result.rejected_records, WEDNESDAY_NOON)


@pytest.mark.parametrize(
    "damage",
    [{"header": DAMAGED_HEADER}, {"header": "A0002/26 NOTAMN PART 1 OF 2"}, {"start": "SOON"}],
)
@pytest.mark.parametrize(
    "items", [{"q_circle": DISTANT_CIRCLE}, {"end": PAST_END}, {"code": "QMXLC"}]
)
def test_distant_expired_or_non_airspace_notam_does_not_make_the_data_stale(damage, items):
    assert not is_marked_stale(create_notam(**damage, **items))


@pytest.mark.parametrize(
    "items",
    [
        pytest.param({}, id="inside the coverage"),
        pytest.param({"q_circle": ""}, id="no circle"),
        pytest.param({"q_circle": "5005N00606E002"}, id="item E could reach the coverage"),
        pytest.param({"q_circle": "6000N00606E999"}, id="whole FIR"),
        pytest.param({"end": f"{PAST_END} EST"}, id="estimated end"),
        pytest.param({"end": "2506301600"}, id="end before start"),
        pytest.param({"code": "QXXXX"}, id="plain language"),
        pytest.param({"code": "QAFXX"}, id="airspace organization"),
        pytest.param({"code": "QZZCA"}, id="unknown subject"),
    ],
)
def test_notam_that_may_apply_makes_the_data_stale(items):
    assert is_marked_stale(create_notam(DAMAGED_HEADER, **items))


def test_distant_notam_does_not_hide_a_second_one_in_its_message():
    distant_notam = create_notam(DAMAGED_HEADER, q_circle=DISTANT_CIRCLE)

    assert is_marked_stale(f"{distant_notam}\n{create_notam('A0003/26 NOTAN')}")


def test_notam_with_two_validity_notations_rejects_only_itself():
    notam = (
        "A0002/26 NOTAMN\nDU: 01 06 2026 08:00 AU: 30 06 2026 16:00\n"
        "A) ELLX B) 2606010800 C) 2606301600\nE) AREA ACTIVE."
    )

    result = parse_notams(notam, create_notam())

    assert [record.source_id for record in result.rejected_records] == ["ELLX A0002/26"]
