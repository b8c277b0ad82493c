"""Reduces published contact details to values that a phone can open."""

import math
import re
from datetime import timedelta

from pydantic import TypeAdapter, ValidationError

EMAIL_ADDRESS = re.compile(r"[\w.%+'-]{1,64}@[\w-]+(?:\.[\w-]+)+")
HTTP_URL = re.compile(r"(?P<scheme>https?)://(?P<location>\w[^\s<>\"]*)", re.I)
URL_WITHOUT_SCHEME = re.compile(r"(?:[\w-]+\.)+[a-z]{2,}(?:/[^\s<>\"]*)?", re.I)
DURATION_ADAPTER = TypeAdapter(timedelta)


def parse_phone(text: str) -> str | None:
    """Return `text` unless it is a placeholder without digits, such as "n/a"."""
    return text if any(character.isdigit() for character in text) else None


def parse_email(text: str) -> str | None:
    """Return the first address in `text`, which may list several."""
    match = EMAIL_ADDRESS.search(text)
    return match[0] if match else None


def parse_http_url(text: str) -> str | None:
    if match := HTTP_URL.match(text):
        return f"{match['scheme'].lower()}://{match['location'].rstrip(',;')}"
    if URL_WITHOUT_SCHEME.fullmatch(text):
        return f"https://{text}"
    return None


def parse_lead_time_minutes(text: str) -> int | None:
    """Return the minutes of a positive ISO 8601 duration, and None for any other `text`."""
    try:
        duration = DURATION_ADAPTER.validate_python(text.upper())
    except ValidationError:
        return None
    minutes = math.ceil(duration / timedelta(minutes=1))
    return minutes if minutes > 0 else None
