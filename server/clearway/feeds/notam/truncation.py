"""Recognizes a bulletin that ends inside a NOTAM, whether or not that NOTAM is readable."""

import re

ITEM_E_OR_G = re.compile(r"\s[EG]\)")
FINAL_LABEL = re.compile(r"(?:\n *[EFG]|\sF\).{1,20}\sG)\)\Z")
CANCELLATION_HEADER = re.compile(r".{0,20} NOTAMC\b")
RESTRICTION_OR_WARNING_CODE = re.compile(r"\sQ\) *[A-Z]{4} */ *Q[RW]")
COMPLETE_ITEM_G = re.compile(r"\sG\)\s*(?:UNL|FL ?\d{3}|.{0,20}(?:AGL|SFC|GND|MSL|\n))")


def is_truncated(last_message: str, *, has_final_newline: bool) -> bool:
    text = last_message.upper()
    if FINAL_LABEL.search(text) or (text.startswith("(") and not text.endswith(")")):
        return True
    if CANCELLATION_HEADER.match(text):
        return False
    if not ITEM_E_OR_G.search(text):
        return True
    if has_final_newline or text.endswith((".", ")")):
        return False
    # Restrictions and warnings should end with item G. Other NOTAMs may end with any word.
    if RESTRICTION_OR_WARNING_CODE.search(text):
        return not COMPLETE_ITEM_G.search(text)
    return has_final_separator(text)


def has_final_separator(text: str) -> bool:
    return text.endswith((" -", ",", ":"))
