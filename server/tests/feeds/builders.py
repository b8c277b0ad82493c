"""Builds ED-269 and ED-318 documents and parses them with default arguments."""

from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from clearway.feeds.config import FeedConfig, TerrainConfig
from clearway.feeds.parser import parse_feed
from tests.support.factories import ZONE_CENTER, create_record, create_square, encode_feed

WEDNESDAY_NOON = datetime(2026, 6, 10, 12, tzinfo=UTC)
HILLY_TERRAIN = TerrainConfig(min_elevation_m=100, max_elevation_m=500)
SQUARE = create_square(ZONE_CENTER, 0.01)


def create_volume(projection=SQUARE, **overrides):
    return create_record()["geometry"][0] | {"horizontalProjection": projection} | overrides


def create_daily_period(day="ANY", start_time="08:00Z", end_time="17:00Z"):
    return {"day": day, "startTime": start_time, "endTime": end_time}


def create_period(start=None, end=None, **overrides):
    return {"permanent": "NO", "startDateTime": start, "endDateTime": end} | overrides


def create_layer(**overrides):
    layer = {"lower": 0, "lowerReference": "AGL", "upper": 120, "upperReference": "AGL", "uom": "m"}
    return {"layer": layer | overrides}


def create_texts(**texts_by_language):
    return [{"lang": language, "text": text} for language, text in texts_by_language.items()]


def create_feature(geometry=None, **properties):
    """Return an ED-318 feature, by default a prohibited square around ZONE_CENTER."""
    return {
        "type": "Feature",
        "geometry": geometry or SQUARE | create_layer(),
        "properties": {"identifier": "ZONE1", "type": "PROHIBITED"} | properties,
    }


def parse_content(
    content, *, feed_format="ed269", rules=(), terrain=HILLY_TERRAIN, now=WEDNESDAY_NOON
):
    feed = FeedConfig(id="national", format=feed_format, source="zones.json", rules=rules)
    return parse_feed(
        content, feed=feed, terrain=terrain, time_zone=ZoneInfo("Europe/Luxembourg"), now=now
    )


def parse_records(*records, **options):
    return parse_content(encode_feed(*records), **options)


def parse_features(*features, **options):
    return parse_records(*features, feed_format="ed318", **options)


def parse_feature(feature, **options):
    return parse_zone(feature, feed_format="ed318", **options)


def parse_zone(record, **options):
    [zone] = parse_records(record, **options).zones
    return zone.content


def parse_volumes(*volumes, **options):
    return parse_zone(create_record(geometry=volumes), **options).volumes


def parse_periods(*periods, **options):
    return parse_zone(create_record(applicability=periods), **options)


def parse_schedule(*daily_periods, **options):
    return parse_periods({"schedule": daily_periods}, **options)
