"""Splits a bulletin into the messages of its NOTAMs."""

import re
from dataclasses import dataclass
from itertools import pairwise

from clearway.feeds.errors import FeedError
from clearway.feeds.notam.truncation import is_truncated
from clearway.feeds.text import CONTROL_OR_SURROGATE

NUMBER = r"\d?[A-Z]\d{1,5}/\d\d(?:\d\d)?"
# French briefings put the NOTAM office before the number, as in LFFA-R0001/26.
OFFICE_PREFIX = r"(?:[A-Z]{4} ?- ?)?"
# Without a type, only the item that follows tells a header from a reference in item E.
FIRST_ITEM = r"\s+(?:Q\) *[A-Z]{4} */|DU *: *\d\d \d\d \d{4}.{0,60}\s+A\) *[A-Z]{4}\b)"
HEADER_START = (
    rf"^ *\(? *{OFFICE_PREFIX}{NUMBER}(?: ?[A-Z]\d\d)?"
    rf"(?: +NOTAM[RC]\n *{OFFICE_PREFIX}{NUMBER}(?={FIRST_ITEM})"
    r"| +NOTAM[NRC]\b"
    rf"|(?: +NOTAM)?(?={FIRST_ITEM}))"
)
# Without these two, a NOTAM with a damaged header would become part of the preceding one.
DAMAGED_HEADER_START = (
    rf"(?:\A|(?<=\n\n))(?:(?!{HEADER_START}).+\n){{0,3}}"
    r" *A\) *[A-Z]{4}.*\s(?:B\) *(?:\d{10}|\d{4} [A-Z]{3} \d\d|WIE\b|WEF\b)|Q\))"
)
TRUNCATED_HEADER_START = (
    rf"(?<=\n\n)\(?{OFFICE_PREFIX}{NUMBER}[ NOTAM]*(?:\nDU.*)?(?:\n[QA]\).*)?\Z"
)
MESSAGE_START = re.compile(
    f"{HEADER_START}|{DAMAGED_HEADER_START}|{TRUNCATED_HEADER_START}", re.I | re.M
)
TRAILER = re.compile(r"^ *(?:NNNN$|CREATED: *\d|END OF (?:BULLETIN|PIB|REPORT)\b)", re.I | re.M)
CLOSING_PARENTHESIS = re.compile(r"\)(?=\n\n|\Z)")
HTML_TAG = re.compile(r"<(?:!doctype|html|head|body|pre|div)[\s>]", re.I)
NIL_LINE = re.compile(r"(?:^|:|\bNOTAMS?) *NIL(?: NOTAMS?)?\.?$", re.I | re.M)


@dataclass(frozen=True)
class Message:
    text: str
    is_last: bool
    """True if nothing follows it in the document, so that it may be truncated."""


def split_bulletin(content: bytes) -> list[Message]:
    """Return the messages without the bulletin's header and trailer; none for a NIL bulletin."""
    text = _normalize_lines(content.decode("utf-8-sig", errors="replace"))
    if HTML_TAG.search(text):
        raise FeedError("the document is an HTML page, not ICAO NOTAM text")
    start_indexes = [match.start() for match in MESSAGE_START.finditer(text)]
    if not start_indexes and not NIL_LINE.search(text):
        raise FeedError(
            "the document is not UTF-8 text with a NOTAM header such as 'A0001/26 NOTAMN' "
            "or a NIL line"
        )
    return [
        _create_message(text[start:end], is_last_section=end == len(text))
        for start, end in pairwise([*start_indexes, len(text)])
    ]


def _normalize_lines(text: str) -> str:
    """Use LF line ends and plain spaces, without trailing spaces or control characters."""
    lines = re.split(r"\r{0,2}\n|\r", CONTROL_OR_SURROGATE.sub("", text))
    return "\n".join(re.sub(r"\s", " ", line).rstrip() for line in lines)


def _create_message(section: str, *, is_last_section: bool) -> Message:
    text, *trailers = TRAILER.split(section, maxsplit=1)
    text = text.strip()
    if text.startswith("(") and (parentheses := list(CLOSING_PARENTHESIS.finditer(text))):
        text = text[: parentheses[-1].end()]
    is_last = is_last_section and not trailers
    if is_last and is_truncated(text, has_final_newline=section.endswith("\n")):
        raise FeedError(f"the document is truncated after {text[-20:]!r}")
    return Message(text, is_last)
