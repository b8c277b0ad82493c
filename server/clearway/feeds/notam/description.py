"""Reads the circles and polygons that item E describes: all of them, or none.

Each position is first replaced by a placeholder such as `<0>`, which keeps the patterns short.
"""

import re
from itertools import groupby

import shapely

from clearway.feeds.notam.coordinates import (
    METRES_PER_UNIT,
    NUMBER,
    POSITION,
    join_wrapped_positions,
    parse_number,
    parse_position,
)
from clearway.feeds.records import Circle
from clearway.feeds.text import collapse_whitespace
from clearway.geojson import Position, Ring

Shape = Circle | Ring

POINT = r"<(\d+)>"
DISTANCE = rf"(?<![\w.,/])({NUMBER}) ?(NM|KM|M|FT)\b"
CENTRE = r"CENT(?:RED?|ER(?:ED)?)"
FILLER = (
    rf"(?:[ :,(-]|\b(?:{CENTRE}|CIRCLE|AROUND|ON|AT|OF|FROM|FM|WI|WITH|WITHIN|A|THE"
    r"|PSN|POSITION|POINT|COORD|COORDINATES|LATERAL LIMITS?)\b){0,24}"
)
RADIUS = rf"(?:{DISTANCE}(?: \({DISTANCE}\))? RADIUS|RADIUS(?: OF)?[ :]+{DISTANCE})"
CIRCLE = (
    rf"{RADIUS}{FILLER}{POINT}|{POINT}{FILLER}{RADIUS}"
    rf"|{DISTANCE} (?:AROUND|{CENTRE}){FILLER}{POINT}|\bWI(?:THIN)? {DISTANCE} OF{FILLER}{POINT}"
)
POINT_LIST = rf"{POINT}(?:(?:[ ,;/-]|(?:BACK )?TO\b)*{POINT}){{2,}}"
SHAPE = re.compile(rf"(?P<point_list>{POINT_LIST})|{CIRCLE}")

DESIGNATOR = r"[A-Z]{2}[ -]?[PRD] ?\d\w*"
AIRSPACE = rf"(?:AREAS?|ZONES?|PARTS?|PORTIONS?|SECTORS?|AIRSPACE|CTR|ATZ|TMA|FIR|{DESIGNATOR})"
EXCEPTION = r"EXC|EXCEPTO?|SAUF|AUSSER|ECCETTO|OUTSIDE"
UNSUPPORTED_WORDING = re.compile(
    r"\b(?:ARC(?:S|US)?|(?:ANTI|COUNTER)?CLOCKWISE|C?CW|SEMI-?CIRC\w+|HALF.CIRCLE|QUADRANT"
    r"|SECTOR (?:BTN|BETWEEN|FROM|FM|\d{3})|(?:BTN|BETWEEN) (?:RDL|RADIALS?|BRG|BEARINGS?)"
    r"|ALONG|BORDERS?|BOUNDARY|BDRY|COASTLINE|SHORELINE"
    r"|CORRIDORS?|(?:EITHER|EACH|BOTH) SIDES?|WIDE|WIDTH|BUFFER|OF (?:A |THE )?LINE"
    rf"|EXCL(?:UD\w+|USION DE)?|(?:{EXCEPTION})(?: FOR)?(?: THE)?(?: \w+)? {AIRSPACE}"
    r"|(?:NORTH|SOUTH|EAST|WEST)ERN (?:HALF|PART|SECTOR)|ONLY WI(?:THIN)? \w+ (?:TERRITORY|FIR)"
    r"|(?:[NSEW]{1,3}|NORTH\w*|SOUTH\w*|EAST|WEST|DEG) (?:OF|FM|FROM)(?= (?:PSN )?<)"
    r"|INSTEAD OF|READ|(?:ADD|REPLACE|DELETE)(?: \w+){0,3} (?:POINTS?|COORD\w*))\b"
)
LEFTOVER_GEOMETRY = re.compile(
    rf"{POINT}|\bRADIUS\b|\d{{4}}(?:[.,]\d+)?[NSEW](?![A-Z])|\d{{6}} [NSEW]\b|\b[NSEW]\d{{6}}"
)
# "AREA 1 500M RADIUS" is 500 m or 1,500 m.
AMBIGUOUS_RADIUS = re.compile(rf"(?<!\S)\d\d? \d{{3}} ?(?:M|FT) (?:RADIUS|AROUND|{CENTRE})")
HEIGHT_OR_TIME = re.compile(r"\b(?:AGL|AMSL|A?SFC|GND|FL ?\d+|\d+ ?FT|\d{4} ?- ?\d{4})\b")
SUBTRACTION = re.compile(rf"\b(?:{EXCEPTION}|WITHOUT|MINUS|NOT)\b")
AREA_INTRODUCTION = re.compile(r"\b(?:AREA|BOUNDED|LIMITS?|POLYGONE?|WI|WITHIN)\b[^.]{0,60}$")
LINE_INTRODUCTION = re.compile(r"\b(?:ROUTE|TRACK|PSNS?|POSITIONS|LOCATIONS|AT)[ :]*$")
LEADING_WAYPOINT = re.compile(r"\b[A-Z]{3,5} ?- ?$")
TRAILING_VERTEX = re.compile(r" ?(?:-|TO\b|THEN)(?! ?(?:POINT OF )?ORIGIN)|[ ,]*\d{4}")


def parse_description(item_e: str) -> list[Shape] | None:
    """Return the described shapes, or None unless the whole description is understood."""
    text = collapse_whitespace(re.sub("[<>]", " ", join_wrapped_positions(item_e))).upper()
    text, positions = _extract_positions(text)
    matches = list(SHAPE.finditer(text))
    if not matches or not _is_whole_description(text, matches):
        return None
    shapes: list[Shape] = []
    for match in matches:
        points = [positions[int(index)] for index in re.findall(POINT, match[0])]
        shape = _read_ring(match, points) if match["point_list"] else _read_circle(match, points[0])
        if shape is None:
            return None
        if shape not in shapes:
            shapes.append(shape)
    return shapes


def _extract_positions(text: str) -> tuple[str, list[Position]]:
    """Replace each valid position by its index. An invalid one stays as leftover geometry."""
    positions: list[Position] = []

    def replace_position(match: re.Match[str]) -> str:
        position = parse_position(match)
        if position is None:
            return re.sub(r"\W", "", match[0])
        positions.append(position)
        return f"<{len(positions) - 1}>"

    return POSITION.sub(replace_position, text), positions


def _is_whole_description(text: str, matches: list[re.Match[str]]) -> bool:
    # A height or time between two shapes applies to only one of them.
    text_between_shapes = SHAPE.sub(" ", text[matches[0].start() : matches[-1].end()])
    return not (
        UNSUPPORTED_WORDING.search(text)
        or AMBIGUOUS_RADIUS.search(text)
        or LEFTOVER_GEOMETRY.search(SHAPE.sub(" ", text))
        or HEIGHT_OR_TIME.search(text_between_shapes)
        or SUBTRACTION.search(text_between_shapes)
    )


def _read_circle(match: re.Match[str], center: Position) -> Circle | None:
    """Take the larger value of a radius that is given in two units."""
    radius_m = max(
        parse_number(number, unit) * METRES_PER_UNIT[unit]
        for number, unit in re.findall(DISTANCE, match[0])
    )
    return Circle(center, radius_m) if radius_m > 0 else None


def _read_ring(match: re.Match[str], points: list[Position]) -> Ring | None:
    if points[0] != points[-1] and not _is_implicitly_closed(match):
        return None
    ring = [point for point, _repetitions in groupby([*points, points[0]])]
    # Edges that cross indicate a mistyped or misplaced vertex.
    return ring if len(ring) > 3 and shapely.Polygon(ring).is_valid else None


def _is_implicitly_closed(match: re.Match[str]) -> bool:
    """Tell an area from a route, a list of sites and an outline with further, named vertices."""
    preceding_text = match.string[: match.start()]
    return bool(AREA_INTRODUCTION.search(preceding_text)) and not (
        LINE_INTRODUCTION.search(preceding_text)
        or LEADING_WAYPOINT.search(preceding_text)
        or TRAILING_VERTEX.match(match.string, match.end())
    )
