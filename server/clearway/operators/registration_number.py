"""Operator registration numbers. EU numbers are normalized; other formats are kept as typed."""

import re
from string import ascii_lowercase, digits

from pydantic_core import PydanticCustomError

ALPHABET = digits + ascii_lowercase
# The EU's member states, then the four other states that issue numbers in its format.
ISSUING_COUNTRY_PATTERN = (
    "AUT|BEL|BGR|CYP|CZE|DEU|DNK|ESP|EST|FIN|FRA|GRC|HRV|HUN|IRL|ITA|LTU|LUX|LVA|MLT|NLD|POL|PRT"
    "|ROU|SVK|SVN|SWE|CHE|ISL|LIE|NOR"
)
# Keyboards and word processors replace a hyphen with a dash.
HYPHEN_PATTERN = r"[-\u2010-\u2015\u2212]"
EU_NUMBER_PATTERN = re.compile(
    rf"(?P<country>{ISSUING_COUNTRY_PATTERN})(?P<body>[a-z0-9]{{12}})(?P<check>[a-z0-9])"
    rf"{HYPHEN_PATTERN}*(?P<secret>.*)",
    re.IGNORECASE | re.ASCII,
)
# Storing a mistyped EU number as another format would store its secret.
MISTYPED_EU_NUMBER_PATTERN = re.compile(
    rf"({ISSUING_COUNTRY_PATTERN}).{{10,}}{HYPHEN_PATTERN}\w{{3}}", re.IGNORECASE
)
SECRET_PATTERN = re.compile("[a-z0-9]{3}")


def normalize_registration_number(text: str) -> str:
    """Return the public part of `text`. Neither the result nor an error contains the secret."""
    compact_text = "".join(text.split())
    if match := EU_NUMBER_PATTERN.fullmatch(compact_text):
        body, check, secret = (match[name].lower() for name in ("body", "check", "secret"))
        if not secret or _matches_check_character(body, secret, check):
            return match["country"].upper() + body + check
    elif not MISTYPED_EU_NUMBER_PATTERN.fullmatch(compact_text):
        return text
    raise PydanticCustomError(
        "invalid_checksum", "check character does not match the number and its 3-character secret"
    )


def _matches_check_character(body: str, secret: str, check: str) -> bool:
    return (
        bool(SECRET_PATTERN.fullmatch(secret)) and _compute_check_character(body + secret) == check
    )


def _compute_check_character(payload: str) -> str:
    """Luhn mod 36."""
    base = len(ALPHABET)
    total = 0
    for index, character in enumerate(reversed(payload)):
        factor = 2 if index % 2 == 0 else 1
        total += sum(divmod(ALPHABET.index(character) * factor, base))
    return ALPHABET[-total % base]
