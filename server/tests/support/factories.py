"""Valid inputs for a fictional country that spans 5–7° E and 49–51° N."""

import json
from datetime import timedelta

from tests.support.clock import NOW

ZONE_CENTER = (6.0, 50.0)

COUNTRY_TOML = """
code = "XS"
name = "Sampleland"
time_zone = "Europe/Luxembourg"
coverage_file = "coverage.geojson"

[capital]
name = "Sample City"
position = [6.1, 49.6]

[authority]
name = "Sample Aviation Authority"
phone = "+352 000 000"
email = "drones@example.org"

[[general_rules]]
en = "Keep the drone in sight."
fr = "Gardez le drone en vue."

[terrain]
min_elevation_m = 100
max_elevation_m = 500
"""


def create_square(center, half_width_deg):
    longitude, latitude = center
    west, east = longitude - half_width_deg, longitude + half_width_deg
    south, north = latitude - half_width_deg, latitude + half_width_deg
    ring = [[west, south], [east, south], [east, north], [west, north], [west, south]]
    return {"type": "Polygon", "coordinates": [ring]}


def create_record(identifier="ZONE1", *, lower_m=0, upper_m=120, valid_to=None, **overrides):
    """Return an ED-269 record of a prohibited square around ZONE_CENTER."""
    period = {"permanent": "YES"}
    if valid_to:
        period = {
            "permanent": "NO",
            "startDateTime": "2026-01-01T00:00:00Z",
            "endDateTime": valid_to.isoformat(),
        }
    volume = {
        "uomDimensions": "M",
        "lowerLimit": lower_m,
        "lowerVerticalReference": "AGL",
        "upperLimit": upper_m,
        "upperVerticalReference": "AGL",
        "horizontalProjection": create_square(ZONE_CENTER, 0.01),
    }
    return {
        "identifier": identifier,
        "name": f"Zone {identifier}",
        "restriction": "PROHIBITED",
        "applicability": [period],
        "geometry": [volume],
    } | overrides


def create_invalid_record(identifier):
    return create_record(identifier, name=None, geometry=[])


def encode_feed(*records):
    return json.dumps({"features": records}).encode()


def format_feed_table(feed_id="main", *, source=None, rules_toml=""):
    return f"""
[[feeds]]
id = "{feed_id}"
format = "ed269"
source = "{source or f"{feed_id}.json"}"
{rules_toml}
"""


TWO_FEED_TABLES = (format_feed_table("first"), format_feed_table("second"))


def write_country_config(directory, *feed_tables, country_toml=COUNTRY_TOML):
    """Write a configuration, by default with the one feed `main` in main.json."""
    (directory / "coverage.geojson").write_text(json.dumps(create_square(ZONE_CENTER, 1)))
    config_path = directory / "country.toml"
    config_path.write_text(country_toml + "".join(feed_tables or [format_feed_table()]), "utf-8")
    return config_path


def create_circle(center=ZONE_CENTER, radius_m=100):
    return {"type": "Circle", "center": center, "radiusM": radius_m}


def create_window(start_offset=timedelta(0), duration=timedelta(hours=1)):
    start = NOW + start_offset
    return {"start": start.isoformat(), "end": (start + duration).isoformat()}


def create_check_body(**overrides):
    return {"area": create_circle(), "maxHeightM": 50} | create_window() | overrides
