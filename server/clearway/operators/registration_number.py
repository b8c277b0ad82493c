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
EU_NUMBER_PATTERN = re.compile(
    rf"(?P<country>{ISSUING_COUNTRY_PATTERN})(?P<body>[a-z0-9]{{12}})(?P<check>[a-z0-9])"
    # Keyboards and word processors replace a hyphen with a dash.
    r"[-\u2010-\u2015\u2212]*(?P<secret>.*)",
    re.IGNORECASE | re.ASCII,
)
SECRET_PATTERN = re.compile("[a-z0-9]{3}")


def normalize_registration_number(text: str) -> str:
    """Return the public part of `text`. Neither the result nor an error contains the secret."""
    match = EU_NUMBER_PATTERN.fullmatch("".join(text.split()))
    if match is None:
        return text
    body, check, secret = (match[name].lower() for name in ("body", "check", "secret"))
    if secret and not (
        SECRET_PATTERN.fullmatch(secret) and _compute_check_character(body + secret) == check
    ):
        raise PydanticCustomError(
            "invalid_checksum",
            "check character does not match the number and its 3-character secret",
        )
    return match["country"].upper() + body + check


def _compute_check_character(payload: str) -> str:
    """Luhn mod 36."""
    base = len(ALPHABET)
    total = 0
    for index, character in enumerate(reversed(payload)):
        factor = 2 if index % 2 == 0 else 1
        total += sum(divmod(ALPHABET.index(character) * factor, base))
    return ALPHABET[-total % base]
