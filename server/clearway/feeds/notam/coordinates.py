"""Reads sexagesimal positions and horizontal distances."""

import re

from clearway.geojson import Position

METRES_PER_NAUTICAL_MILE = 1852
METRES_PER_UNIT = {"NM": METRES_PER_NAUTICAL_MILE, "KM": 1000, "M": 1, "FT": 0.3048}

# 4936, 493612, 493612.5, 49 36 12.5 or 49°36'12"
MINUTES_AND_SECONDS = r"""(?:\d\d(?:\d\d)?|[ °]\d\d(?:[ ']\d\d)?)(?:[.,]\d+)?['"]{0,2}"""
LATITUDE = rf"\d\d{MINUTES_AND_SECONDS}"
LONGITUDE = rf"\d\d\d{MINUTES_AND_SECONDS}"
POSITION = re.compile(
    rf"(?<!\d)({LATITUDE} ?[NS])[ ,/-]{{0,3}}({LONGITUDE} ?[EW])(?![A-Z])"
    rf"|\b([NS] ?{LATITUDE})[ ,/-]{{0,3}}([EW] ?{LONGITUDE})(?!\d)"
)
# Some offices wrap lines at a fixed column, even inside a number.
WRAPPED_POSITION = re.compile(r"(?<!\d)(?:\d\n?){6}[NS](?:\n?\d){7}\n?[EW]", re.I)

NUMBER = r"\d{1,6}(?:[.,]\d{1,6})?"
GROUPED_THOUSANDS = re.compile(r"[1-9]\d?[., ]\d{3}")


def join_wrapped_positions(text: str) -> str:
    return WRAPPED_POSITION.sub(lambda match: match[0].replace("\n", ""), text)


def parse_position(match: re.Match[str]) -> Position | None:
    """Return the position of a POSITION match, or None if a value is out of range."""
    latitude = _parse_angle(match[1] or match[3], degree_digit_count=2)
    longitude = _parse_angle(match[2] or match[4], degree_digit_count=3)
    if latitude is None or longitude is None or abs(latitude) > 90 or abs(longitude) > 180:
        return None
    return longitude, latitude


def parse_number(text: str, unit: str) -> float:
    """Read a decimal point or comma. In metres and feet, 1,500 and 1.500 both mean 1500."""
    if unit in {"M", "FT"} and GROUPED_THOUSANDS.fullmatch(text):
        return float(re.sub(r"\D", "", text))
    return float(text.replace(",", "."))


def _parse_angle(text: str, *, degree_digit_count: int) -> float | None:
    digits = re.sub(r"[^\d.]", "", text.replace(",", "."))
    minutes_and_seconds = [
        float(field) for field in re.findall(r"\d\d(?:\.\d+)?", digits[degree_digit_count:])
    ]
    # Publishers round 59.5 seconds up to 60 without carrying.
    if max(minutes_and_seconds) > 60:
        return None
    angle = float(digits[:degree_digit_count])
    for value, divisor in zip(minutes_and_seconds, (60, 3600), strict=False):
        angle += value / divisor
    return -angle if "S" in text or "W" in text else angle
