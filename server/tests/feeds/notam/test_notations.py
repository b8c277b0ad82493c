from datetime import UTC, datetime

import pytest

from clearway.feeds.errors import FeedError
from tests.feeds.notam.bulletins import (
    create_notam,
    list_keys,
    parse_content,
    parse_notams,
    parse_zone,
)

FIRST = create_notam()
START = datetime(2026, 6, 1, 8, tzinfo=UTC)
END = datetime(2026, 7, 2, 16, tzinfo=UTC)


def create_french_notam(header="LFFA-R0002/26", end="02 07 2026 16:00"):
    return (
        f"{header}\nDU: 01 06 2026 08:00 AU: {end}\nA) LFEE\n"
        "Q) LFEE / QRTCA / IV / BO / W / 000/050 / 4925N00606E002\nE) ZONE ACTIVE."
    )


@pytest.mark.parametrize("separator", ["\n", "\n\n", "\n\nWARNINGS\n"])
@pytest.mark.parametrize(
    "header", ["A0002/26", "A0002/26 NOTAM", "LFFA-A0002/26 NOTAMN", "lffa - a0002/26"]
)
def test_header_may_have_an_office_and_lack_a_type(header, separator):
    result = parse_notams(FIRST + separator + create_notam(header))

    assert list_keys(result.zones) == ["EBBU A0001/26", "EBBU A0002/26"]


@pytest.mark.parametrize(
    "header", ["LFFA-A0002/26 NOTAMR LFFA-A0001/26", "A0002/26 NOTAMR\nA0001/26"]
)
def test_reference_may_have_an_office_or_its_own_line(header):
    assert list_keys(parse_notams(FIRST, create_notam(header)).zones) == ["EBBU A0002/26"]


def test_number_on_its_own_line_in_item_e_is_no_header():
    zone = parse_zone(text="AREA ACTIVE. SEE\nA0098/26\nFOR DETAILS")

    assert zone.rule_text.endswith("FOR DETAILS")


@pytest.mark.parametrize(
    ("item_b", "expected_start"),
    [("WIE", None), ("WEF 2606010800", START), ("2026 Jun 01  08:00", START)],
)
def test_start_notation_is_read(item_b, expected_start):
    assert parse_zone(start=item_b).valid_from == expected_start


def test_schedule_without_a_start_date_is_always_active():
    zone = parse_zone(start="WIE", schedule="12 13 0800-1000")

    assert (zone.inactive_intervals, zone.notam.is_schedule_understood) == ([], False)


@pytest.mark.parametrize(
    ("end", "expected_end"),
    [("02 07 2026 16:00", END), ("02 07 2026 16:00 EST", None), ("PERM", None)],
)
def test_french_validity_line_replaces_items_b_and_c(end, expected_end):
    zone = parse_notams(FIRST, create_french_notam(end=end)).zones[1].content

    assert (zone.source_id, zone.valid_from, zone.valid_to) == (
        "LFEE R0002/26",
        START,
        expected_end,
    )


@pytest.mark.parametrize("notam", [create_french_notam("LFFA-R0"), create_notam("A0", start="WIE")])
def test_damaged_header_is_rejected_in_any_notation(notam):
    assert len(parse_notams(FIRST, notam).rejected_records) == 1


@pytest.mark.parametrize("ending", ["LFFA-R0002/26", "R0002/26\nDU: 01 06", "R0002/26\nQ) LF"])
def test_bulletin_that_ends_after_a_header_without_type_is_refused(ending):
    with pytest.raises(FeedError, match="truncated"):
        parse_content(f"{FIRST}\n\n{ending}".encode())
