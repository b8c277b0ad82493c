"""Re-joins the lines of item E, which the NOTAM network wraps at 69 characters."""

import re

from clearway.feeds.notam.coordinates import join_wrapped_positions
from clearway.feeds.text import collapse_whitespace

SEPARATOR_LINE = re.compile(r"[-=_*]{4,}")
# A blank line, or a line break before a bullet, a list number or a label such as "RMK:".
PARAGRAPH_BREAK = re.compile(
    r"\n(?=\n|[-.*] ?[A-Z']|(?:\d\d? ?[-./)]|[A-Z]\)) ?[A-Z]{2}|(?:RMK|REF|INFO|NOTE) ?:)", re.I
)


def format_rule_text(item_e: str) -> str:
    text = SEPARATOR_LINE.sub("\n\n", join_wrapped_positions(item_e))
    paragraphs = (collapse_whitespace(paragraph) for paragraph in PARAGRAPH_BREAK.split(text))
    return "\n".join(paragraph for paragraph in paragraphs if paragraph)
