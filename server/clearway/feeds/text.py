"""Converts published text to plain text that PostgreSQL and JSON can hold."""

import re
from functools import lru_cache

from clearway.feeds.markup import remove_markup

CONTROL_OR_SURROGATE = re.compile(r"[\x00-\x08\x0e-\x1f\x7f-\x9f\ud800-\udfff\ufeff]")


# Feeds repeat the same codes, messages and contacts in thousands of records.
@lru_cache(maxsize=256)
def convert_to_plain_text(text: str) -> str:
    """Remove HTML markup, control characters, lone surrogates, blank lines and extra spaces."""
    text = CONTROL_OR_SURROGATE.sub("", remove_markup(text))
    lines = (collapse_whitespace(line) for line in text.splitlines())
    return "\n".join(line for line in lines if line)


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def join_distinct_paragraphs(paragraphs: list[str]) -> str:
    """Join `paragraphs`, without those that repeat one apart from case or a final full stop."""
    distinct_paragraphs: dict[str, str] = {}
    for paragraph in paragraphs:
        distinct_paragraphs.setdefault(paragraph.casefold().rstrip("."), paragraph)
    return "\n".join(distinct_paragraphs.values())
