"""Reads the Q line: FIR/code/traffic/purpose/scope/lower/upper/centre and radius."""

import re
import reprlib
from dataclasses import dataclass

from clearway.feeds.errors import RecordError
from clearway.feeds.notam.coordinates import METRES_PER_NAUTICAL_MILE, POSITION, parse_position
from clearway.feeds.records import Circle

FIELD_COUNT = 8
FIR_AND_CODE = re.compile(r"[A-Z]{4}/Q[A-Z]{4}(?:/|$)")
THREE_DIGITS = re.compile(r"\d{3}")


@dataclass(frozen=True)
class QLine:
    """A field that is empty or unreadable is None."""

    fir: str
    code: str
    scope: str
    lower_flight_level: int | None
    upper_flight_level: int | None
    circle: Circle | None

    @property
    def subject_code(self) -> str:
        return self.code[1:3]

    @property
    def condition_code(self) -> str:
        return self.code[3:5]


def parse_q_line(text: str) -> QLine:
    compact_text = "".join(text.upper().split())
    if not FIR_AND_CODE.match(compact_text):
        raise RecordError(f"item Q={reprlib.repr(text)} does not start with a FIR and a Q code")
    fields = compact_text.split("/") + [""] * FIELD_COUNT
    fir, code, _traffic, _purpose, scope, lower, upper, circle = fields[:FIELD_COUNT]
    return QLine(
        fir, code, scope, _parse_integer(lower), _parse_integer(upper), _parse_circle(circle)
    )


def _parse_integer(field: str) -> int | None:
    return int(field) if THREE_DIGITS.fullmatch(field) else None


def _parse_circle(field: str) -> Circle | None:
    match = POSITION.match(field)
    if match is None:
        return None
    center = parse_position(match)
    radius_nm = _parse_integer(field[match.end() :])
    if center is None or radius_nm is None:
        return None
    # The centre is rounded to a minute of arc, so a radius of 000 could miss the subject.
    return Circle(center, max(radius_nm, 1) * METRES_PER_NAUTICAL_MILE)
