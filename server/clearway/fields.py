"""Field types for the text and times that users enter."""

import re
import unicodedata
from datetime import UTC, datetime
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, AwareDatetime, BeforeValidator, Field
from pydantic_core import PydanticCustomError

# Control characters other than tab and line breaks, and lone surrogates.
INVALID_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f\ud800-\udfff]")
# Pasted text can carry a zero-width space, direction marks or a byte order mark.
INVISIBLE_CHARACTER_PATTERN = re.compile(r"[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]")
# Near the years 1 and 9999, a conversion to UTC overflows `datetime`.
MIN_TIME = datetime(2000, 1, 1, tzinfo=UTC)
MAX_TIME = datetime(3000, 1, 1, tzinfo=UTC)


def _normalize_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    if INVALID_CHARACTER_PATTERN.search(value):
        raise PydanticCustomError(
            "invalid_characters", "text contains a control character or a lone surrogate"
        )
    return unicodedata.normalize("NFC", INVISIBLE_CHARACTER_PATTERN.sub("", value)).strip()


def _normalize_line(value: object) -> object:
    text = _normalize_text(value)
    return " ".join(text.split()) if isinstance(text, str) else text


def _replace_blank_with_none(value: object) -> object:
    return None if _normalize_text(value) == "" else value


def _convert_to_utc(time: datetime) -> datetime:
    if not MIN_TIME <= time < MAX_TIME:
        raise PydanticCustomError("time_out_of_range", "time is outside the years 2000 to 2999")
    return time.astimezone(UTC)


def normalize_email(text: str) -> str:
    """Return the address in lowercase ASCII, or raise a `ValueError`."""
    try:
        address = validate_email(text.strip(), allow_smtputf8=False, check_deliverability=False)
    except EmailNotValidError as error:
        raise PydanticCustomError("invalid_email", "{reason}", {"reason": str(error)}) from error
    # Header parsers would decode an RFC 2047 encoded word into a different address.
    if "=?" in address.local_part:
        raise PydanticCustomError("invalid_email", "local part contains an encoded word")
    return f"{address.local_part}@{address.ascii_domain}".lower()


MULTI_LINE = BeforeValidator(_normalize_text)
SINGLE_LINE = BeforeValidator(_normalize_line)
BLANK_AS_NONE = BeforeValidator(_replace_blank_with_none)

Email = Annotated[
    str, Field(min_length=1, max_length=254), SINGLE_LINE, AfterValidator(normalize_email)
]
Name = Annotated[str, Field(min_length=1, max_length=120), SINGLE_LINE]
Identifier = Annotated[str, Field(min_length=1, max_length=40), SINGLE_LINE]
OptionalName = Annotated[Name | None, BLANK_AS_NONE]
OptionalIdentifier = Annotated[Identifier | None, BLANK_AS_NONE]
UtcTime = Annotated[AwareDatetime, AfterValidator(_convert_to_utc)]
