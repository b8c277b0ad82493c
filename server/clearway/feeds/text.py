"""Converts published text to plain text that PostgreSQL and JSON can hold."""

import html
import re

# Only known tag names and terminated entities count as markup, because feeds also contain text
# such as "mass <900 g", "<desk@example.org>" and "?a=1&region=2".
BLOCK_TAG = re.compile(r"</?(?:br|div|h[1-6]|hr|li|ol|p|table|td|th|tr|ul)(?:[\s/][^<>]*)?>", re.I)
INLINE_TAG = re.compile(
    r"</?(?:a|b|body|em|font|html|i|img|small|span|strong|sub|sup|tbody|thead|u)(?:[\s/][^<>]*)?>",
    re.I,
)
ENTITY = re.compile(r"&#?\w{1,32};")
CONTROL_OR_SURROGATE = re.compile(r"[\x00-\x08\x0e-\x1f\x7f-\x9f\ud800-\udfff\ufeff]")


def convert_to_plain_text(text: str) -> str:
    """Remove HTML markup, control characters, lone surrogates, blank lines and extra spaces."""
    text = BLOCK_TAG.sub("\n", text)
    text = INLINE_TAG.sub("", text)
    text = ENTITY.sub(lambda match: html.unescape(match[0]), text)
    text = CONTROL_OR_SURROGATE.sub("", text)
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
