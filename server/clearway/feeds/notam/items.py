"""Splits a NOTAM message into its header and items (ICAO Doc 10066, Appendix 3)."""

import re
import reprlib
from dataclasses import dataclass, field
from typing import NamedTuple

from clearway.feeds.errors import RecordError
from clearway.feeds.notam.bulletin import FIRST_ITEM, NUMBER, OFFICE_PREFIX, Message
from clearway.feeds.notam.limits import LIMIT
from clearway.feeds.notam.q_line import QLine, parse_q_line
from clearway.feeds.notam.truncation import has_final_separator
from clearway.feeds.text import collapse_whitespace

MAX_MESSAGE_LENGTH = 20_000
HEADER = re.compile(
    rf"{OFFICE_PREFIX}(?P<number>{NUMBER})(?: ?(?P<part_letter>[A-Z])(?P<part_count>\d\d))?"
    rf"(?: NOTAM(?P<type>[NRC])\b(?:\s{OFFICE_PREFIX}(?P<reference>{NUMBER}))?"
    rf"|(?: NOTAM)?(?={FIRST_ITEM}))",
    re.I | re.A,
)
# French briefings replace items B and C with "DU: 01 06 2026 08:00 AU: 30 06 2026 16:00".
FRENCH_VALIDITY = re.compile(r"\sDU ?:(.{1,30}) AU ?:(.{1,30}?)(?=\sA\))", re.I)
FRENCH_DATE_TIME = re.compile(r"(\d\d) (\d\d) 20(\d\d) (\d\d):(\d\d)")
PART_MARKER = re.compile(r"(?:^|(?<=\) ))[/ ]*(?:END )?PART (\d\d?) OF (\d\d?)\b[/ ]*", re.I | re.M)
HEADER_PART_MARKER = re.compile(r"PART (\d\d?) OF (\d\d?)\b", re.I)
LABEL = re.compile(r"(?<!\S)([QA-E])\)", re.I | re.A)
# A label counts only before a limit, because item E may contain a list that reaches F) or G).
ITEM_F = re.compile(rf"\sF\)\s?({LIMIT})\.?\Z", re.I)
SURFACE_BEFORE_UNREADABLE_ITEM_G = re.compile(r"\sF\)\s?(SFC|GND)\sG\).*\Z", re.I)
ITEM_G = re.compile(rf"\sG\)\s?({LIMIT})[.)]*$", re.I | re.M)


class Part(NamedTuple):
    number: int
    total: int


@dataclass(frozen=True)
class Notam:
    """Items in upper case, except item E, which keeps its case and line breaks."""

    number: str
    is_cancellation: bool
    withdrawn_number: str | None
    """The NOTAM that this one replaces or cancels."""
    part: Part | None
    q_line: QLine
    item_a: str
    item_b: str
    item_c: str
    item_d: str
    item_e: str
    item_f: str | None
    item_g: str | None
    original_text: str = field(compare=False)

    @property
    def source_id(self) -> str:
        return f"{self.q_line.fir} {self.number}"


def parse_notam(message: Message) -> Notam:
    if len(message.text) > MAX_MESSAGE_LENGTH:
        raise RecordError(f"length={len(message.text)} exceeds max_length={MAX_MESSAGE_LENGTH}")
    text = _normalize_message(message.text)
    header = HEADER.match(text)
    if header is None:
        first_line = text.partition("\n")[0]
        raise RecordError(f"header={reprlib.repr(first_line)} is not like 'A0001/26 NOTAMN'")
    items, remainder = _split_leading_items(text)
    item_e, item_f, item_g = _split_trailing_items(PART_MARKER.sub("", remainder).strip())
    if message.is_last and item_g is None and has_final_separator(message.text):
        raise RecordError(f"item E is incomplete after {item_e[-20:]!r}")
    notam_type = (header["type"] or "N").upper()
    reference = header["reference"]
    return Notam(
        number=header["number"].upper(),
        is_cancellation=notam_type == "C",
        withdrawn_number=reference.upper() if reference and notam_type != "N" else None,
        part=_read_part(header, text),
        q_line=parse_q_line(items.get("Q", "")),
        item_a=items.get("A", ""),
        item_b=items.get("B", ""),
        item_c=items.get("C", ""),
        item_d=items.get("D", ""),
        item_e=item_e,
        item_f=item_f,
        item_g=item_g,
        original_text=message.text,
    )


def find_source_id(text: str) -> str | None:
    """Identify an unreadable message. Item A names the FIR of most airspace NOTAMs too."""
    number = re.match(rf"[( ]*{OFFICE_PREFIX}({NUMBER})", text.upper())
    fir = re.search(r"\s[QA]\) *([A-Z]{4})\b", text.upper())
    if number is None:
        return None
    return f"{fir[1]} {number[1]}" if fir else number[1]


def find_leading_items(text: str) -> dict[str, str]:
    """Return items Q to D of an unreadable message, or none if it may hold a second NOTAM."""
    labels = LABEL.findall(text.upper())
    if len(text) > MAX_MESSAGE_LENGTH or len(labels) != len(set(labels)):
        return {}
    try:
        items, _ = _split_leading_items(_normalize_message(text))
    except RecordError:
        # Item B or C repeats a French validity, which has no label.
        return {}
    return items


def _normalize_message(text: str) -> str:
    lines = _remove_enclosing_parentheses(text).split("\n")
    return "\n".join(collapse_whitespace(line) for line in lines)


def _remove_enclosing_parentheses(text: str) -> str:
    # Some bulletins drop the opening parenthesis and keep the closing one.
    if text.startswith("(") or not re.search(r"\([^()]*\)\Z", text):
        return text.removeprefix("(").removesuffix(")").strip()
    return text


def _split_leading_items(text: str) -> tuple[dict[str, str], str]:
    """Return items Q to D by label, and the text after `E)`, in which no label is searched."""
    label = LABEL.search(text)
    items = _read_french_validity(text[: label.end()]) if label else {}
    while label and label[1].upper() != "E":
        letter = label[1].upper()
        if letter in items:
            raise RecordError(f"item {letter} is repeated")
        next_label = LABEL.search(text, label.end())
        value = text[label.end() : next_label.start() if next_label else None]
        items[letter] = collapse_whitespace(HEADER_PART_MARKER.sub("", value)).upper()
        label = next_label
    return items, text[label.end() :] if label else ""


def _read_french_validity(text: str) -> dict[str, str]:
    match = FRENCH_VALIDITY.search(text)
    if match is None:
        return {}
    return {
        letter: FRENCH_DATE_TIME.sub(r"\3\2\1\4\5", value).strip().upper()
        for letter, value in zip("BC", match.groups(), strict=True)
    }


def _split_trailing_items(text: str) -> tuple[str, str | None, str | None]:
    """Return items E, F and G. The lines after item G belong to the bulletin."""
    item_f = item_g = None
    if match := _find_item_g(text):
        text, item_g = text[: match.start()].rstrip(), match[1].upper()
    if match := ITEM_F.search(text) or SURFACE_BEFORE_UNREADABLE_ITEM_G.search(text):
        text, item_f = text[: match.start()].rstrip(), match[1].upper()
    return text, item_f, item_g


def _find_item_g(text: str) -> re.Match[str] | None:
    """Return the first candidate before a blank line, or else the last one."""
    match = None
    for match in ITEM_G.finditer(text):
        if text.startswith("\n\n", match.end()):
            break
    return match


def _read_part(header: re.Match[str], text: str) -> Part | None:
    """Read `A0001/26B03` or `PART 2 OF 3`, which both mean the second of three parts."""
    if header["part_letter"]:
        return Part(ord(header["part_letter"].upper()) - ord("A") + 1, int(header["part_count"]))
    leading_text = text.upper().partition("E)")[0]
    marker = HEADER_PART_MARKER.search(leading_text) or PART_MARKER.search(text)
    return Part(int(marker[1]), int(marker[2])) if marker else None
