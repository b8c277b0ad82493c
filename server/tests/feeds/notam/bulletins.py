"""Builds NOTAM bulletins and parses them with default arguments."""

from zoneinfo import ZoneInfo

from clearway.feeds.config import FeedConfig
from clearway.feeds.parser import parse_feed
from clearway.geojson import MultiPolygon
from tests.feeds.builders import HILLY_TERRAIN, WEDNESDAY_NOON

CENTER = "494500N 0060600E"
CIRCLE = f"1NM RADIUS CENTRED ON {CENTER}"
OPEN_TRIANGLE = "494400N 0060500E - 494600N 0060600E - 494400N 0060700E"
TRIANGLE = f"{OPEN_TRIANGLE} - 494400N 0060500E"
COVERAGE = MultiPolygon(
    type="MultiPolygon", coordinates=[[[(6, 49), (7, 49), (7, 50), (6, 50), (6, 49)]]]
)


def create_notam(
    header="A0001/26 NOTAMN",
    *,
    code="QRTCA",
    q_limits="000/050",
    q_circle="4945N00606E002",
    location="ELLX",
    start="2606010800",
    end="2606301600",
    schedule=None,
    text=CIRCLE,
    limits="F) GND G) 1000FT AGL",
):
    lines = [
        header,
        f"Q) EBBU/{code}/IV/BO/E/{q_limits}/{q_circle}",
        f"A) {location} B) {start} C) {end}",
        schedule and f"D) {schedule}",
        f"E) {text}",
        limits,
    ]
    return "\n".join(filter(None, lines))


def parse_content(content, *, rules=(), coverage=None):
    return parse_feed(
        content,
        feed=FeedConfig(id="notams", format="notam", source="notams.txt", rules=rules),
        terrain=HILLY_TERRAIN,
        time_zone=ZoneInfo("Europe/Luxembourg"),
        now=WEDNESDAY_NOON,
        coverage=coverage,
    )


def parse_notams(*notams, **options):
    return parse_content(("\n\n".join(notams) + "\n").encode(), **options)


def parse_zone(**items):
    [zone] = parse_notams(create_notam(**items)).zones
    return zone.content


def list_keys(records):
    return [record.key for record in records]
