"""Reads the vertical limits of items F and G. The Q line replaces a missing one."""

import re

from clearway.feeds.heights import GROUND_LEVEL
from clearway.feeds.notam.coordinates import GROUPED_THOUSANDS, NUMBER, parse_number
from clearway.feeds.notam.q_line import QLine
from clearway.zones.enums import HeightReference, HeightUnit
from clearway.zones.schemas import PublishedLimit

UNLIMITED_FLIGHT_LEVEL = 999
UNITS_BY_CODE = {"M": HeightUnit.METRES, "FT": HeightUnit.FEET}
REFERENCES_BY_CODE = {
    "AGL": HeightReference.GROUND,
    "ASFC": HeightReference.GROUND,
    "SFC": HeightReference.GROUND,
    "GND": HeightReference.GROUND,
    "AMSL": HeightReference.SEA_LEVEL,
    "MSL": HeightReference.SEA_LEVEL,
}
FLIGHT_LEVEL = re.compile(r"FL ?(\d{1,3})")
HEIGHT = re.compile(
    rf"({GROUPED_THOUSANDS.pattern}|{NUMBER}) ?(M|FT)(?:\s?({'|'.join(REFERENCES_BY_CODE)}))?"
)
SURFACE_FLOOR = re.compile(
    r"\b(?:SFC|GND|SURFACE|GROUND)\s*(?:[-/]|(?:UP\s)?TO)\s*(?:FL|UNL|\d)", re.I
)
LIMIT = rf"SFC|GND|SURFACE|GROUND|UNL(?:IMITED)?|{FLIGHT_LEVEL.pattern}|{HEIGHT.pattern}"


def read_lower_limit(item_f: str | None, item_e: str, q_line: QLine) -> PublishedLimit:
    if item_f is not None:
        # Without a reference, sea level gives the lower floor.
        return _parse_numeric_limit(item_f, HeightReference.SEA_LEVEL) or GROUND_LEVEL
    if SURFACE_FLOOR.search(item_e):
        return GROUND_LEVEL
    return _convert_q_line_limit(q_line.lower_flight_level) or GROUND_LEVEL


def read_upper_limit(item_g: str | None, q_line: QLine) -> PublishedLimit | None:
    """Return the ceiling, or None if it is unlimited."""
    if item_g is not None:
        # Without a reference, the ground gives the higher ceiling.
        return _parse_numeric_limit(item_g, HeightReference.GROUND)
    return _convert_q_line_limit(q_line.upper_flight_level)


def _parse_numeric_limit(text: str, default_reference: HeightReference) -> PublishedLimit | None:
    if match := FLIGHT_LEVEL.fullmatch(text):
        return _create_flight_level(int(match[1]))
    if match := HEIGHT.fullmatch(text):
        number, unit, reference = match.groups()
        return PublishedLimit(
            value=parse_number(number, unit),
            unit=UNITS_BY_CODE[unit],
            reference=REFERENCES_BY_CODE.get(reference, default_reference),
        )
    return None


def _convert_q_line_limit(flight_level: int | None) -> PublishedLimit | None:
    """Return None for the Q line's defaults, 000 and 999, which set no limit."""
    if not flight_level or flight_level == UNLIMITED_FLIGHT_LEVEL:
        return None
    return _create_flight_level(flight_level)


def _create_flight_level(value: int) -> PublishedLimit:
    return PublishedLimit(
        value=value, unit=HeightUnit.FLIGHT_LEVEL, reference=HeightReference.STANDARD_PRESSURE
    )
