"""Extracts the text of a message that may contain HTML."""

import html
import re
from html.parser import HTMLParser

BLOCK_TAG = re.compile(
    "article|blockquote|br|caption|center|d[dlt]|div|footer|h[1-6r]|header|li|[ou]l|p|pre|section|"
    "table|t[dhr]"
)
INLINE_TAG = re.compile(
    "a|abbr|b|big|body|code|col|colgroup|em|font|head|html|i|img|mark|meta|o:p|s|small|span|"
    "strong|sub|sup|tbody|tfoot|thead|u"
)
HIDDEN_TAG = re.compile("script|style")
# Only known tags, comments and terminated entities count as markup, because feeds also contain
# text such as "<desk@example.org>" and "?a=1&region=2", which an HTML parser would alter.
LITERAL_DELIMITER = re.compile(
    rf"<(?!/?(?:{BLOCK_TAG.pattern}|{INLINE_TAG.pattern}|{HIDDEN_TAG.pattern}|!doctype)"
    r"(?:[\s/][^<>]*)?>|!--(?:(?!<!--).)*?-->)|&(?!#?\w{1,32};)",
    re.I | re.ASCII | re.DOTALL,
)


class TextExtractor(HTMLParser):
    def __init__(self) -> None:
        super().__init__()
        self.fragments: list[str] = []
        self._is_hidden = False
        self._pending_url: str | None = None

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        self._is_hidden = HIDDEN_TAG.fullmatch(tag) is not None
        if BLOCK_TAG.fullmatch(tag):
            self.fragments.append("\n")
        url = dict(attrs).get("href") or ""
        if tag == "a" and url.lower().startswith(("http://", "https://")):
            self._pending_url = url

    def handle_endtag(self, tag: str) -> None:
        self._is_hidden = False
        if BLOCK_TAG.fullmatch(tag):
            self.fragments.append("\n")
        if tag == "a" and self._pending_url:
            self.fragments.append(f" ({self._pending_url})")
            self._pending_url = None

    def handle_data(self, data: str) -> None:
        if data.strip() == self._pending_url:
            self._pending_url = None
        if not self._is_hidden:
            self.fragments.append(data)


def remove_markup(text: str) -> str:
    """Return `text` with a line break for each block tag, and each link's URL after its text."""
    if "<" not in text and "&" not in text:
        return text
    extractor = TextExtractor()
    extractor.feed(LITERAL_DELIMITER.sub(lambda match: html.escape(match[0]), text))
    extractor.close()
    return "".join(extractor.fragments)
