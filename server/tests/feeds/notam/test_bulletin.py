import pytest

from clearway.feeds.errors import FeedError
from tests.feeds.notam.bulletins import create_notam, list_keys, parse_content, parse_notams

FIRST = create_notam()
SECOND = create_notam("A0002/26 NOTAMN")
BULLETIN = f"{FIRST}\n\n{SECOND}\n"


def parse_without_text(document):
    return [
        zone.content.model_dump(exclude={"rule_text": True, "notam": {"original_text"}})
        for zone in parse_content(document.encode()).zones
    ]


@pytest.mark.parametrize(
    "document",
    [
        f"({FIRST})\n\n({SECOND})",
        f"({FIRST})\n\nWARNINGS\n\n({SECOND})\nNNNN\n",
        f"AREA BULLETIN\nAERODROMES: NIL\n\n{FIRST}\n\nWARNINGS\n\n{SECOND}\nEND OF BULLETIN",
        f"{FIRST}\n{SECOND}",
        f"\ufeff{BULLETIN}",
        BULLETIN.lower(),
        BULLETIN.replace("\n", "\r\n"),
        BULLETIN.replace("\n", "\r\r\n"),
        BULLETIN.replace("\n", "  \n  "),
        BULLETIN.replace(" ", "\u00a0"),
        BULLETIN.replace(") ", ")"),
        BULLETIN.replace("/IV/BO/E/", "/V /M  /AE/"),
        BULLETIN.replace("\nQ", " Q")
        .replace("\nA)", " A)")
        .replace("\nE", " E")
        .replace("\nF", " F"),
    ],
)
def test_layout_does_not_change_the_zones(document):
    assert parse_without_text(document) == parse_without_text(BULLETIN)


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"Service unavailable",
        b'{"error": "nil"}',
        b"<!DOCTYPE html>\n<p>\nNIL\n</p>",
        f"<html><pre>\n{BULLETIN}</pre>".encode(),
        BULLETIN.encode("utf-16")[:9],
    ],
)
def test_document_that_is_no_bulletin_is_refused(content):
    with pytest.raises(FeedError, match="the document is"):
        parse_content(content)


@pytest.mark.parametrize("content", [b"NIL", b"AREA BULLETIN\r\n\r\nnil\r\n", b"WARNINGS: NIL."])
def test_nil_bulletin_has_no_zones(content):
    assert parse_content(content).zones == []


@pytest.mark.parametrize(
    "last_text",
    ["NOTA", "/QRT", "C) 2606", "E) 1NM RAD", "0060600E", "F) GND", "G) 10", "1000FT", "FT AG"],
)
@pytest.mark.parametrize("prefix", ["", "("])
def test_truncated_bulletin_is_refused(prefix, last_text):
    truncated_notam = SECOND[: SECOND.index(last_text)] + last_text

    with pytest.raises(FeedError, match="the document is truncated"):
        parse_content(f"{FIRST}\n\n{prefix}{truncated_notam}".encode())


@pytest.mark.parametrize(
    "last_notam",
    [
        create_notam(code="RT"),
        create_notam(start="SOON"),
        create_notam(text="AREA BOUNDED BY:\n", limits=None),
    ],
)
def test_broken_last_notam_does_not_stop_the_others(last_notam):
    result = parse_content(f"{SECOND}\n\n{last_notam}".encode())

    assert (list_keys(result.zones), len(result.rejected_records)) == (["EBBU A0002/26"], 1)


def test_final_letter_before_the_closing_parenthesis_is_no_truncation():
    last_notam = create_notam(code="QMXLC", text="CLOSED: TWY G", limits=None)

    assert parse_notams(SECOND, f"({last_notam})").rejected_records == []


def test_record_index_counts_ignored_notams():
    result = parse_notams(create_notam(code="QMXLC"), SECOND, create_notam(start="SOON"))

    assert result.rejected_records[0].record_index == 2


@pytest.mark.parametrize(
    ("items", "expected_reason"),
    [
        ({"header": "A0001/26 NOTAN"}, "header="),
        ({"code": "RT"}, "item Q="),
        ({"start": "2613010800"}, "item B='2613010800'"),
        ({"end": "SOON"}, "item C='SOON'"),
        ({"text": "", "limits": None}, "item E is missing"),
        ({"text": "AREA ACTIVE", "q_circle": ""}, "no centre and radius"),
        ({"text": "TEXT " * 5000}, "exceeds max_length"),
    ],
)
def test_broken_notam_is_rejected_between_good_ones(items, expected_reason):
    result = parse_notams(SECOND, create_notam(**items), create_notam("A0003/26 NOTAMN"))

    [rejected] = result.rejected_records
    assert list_keys(result.zones) == ["EBBU A0002/26", "EBBU A0003/26"]
    assert (rejected.record_index, rejected.key) == (1, "EBBU A0001/26")
    assert expected_reason in rejected.reason
