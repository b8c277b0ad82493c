"""Reads airspace_cases.json, which the app's tests also run."""

import json
from pathlib import Path
from uuid import uuid4

from clearway.checks.airspace import Airspace
from clearway.geojson import MultiPolygon
from clearway.zones.schemas import Zone

SHARED_CASES = json.loads(Path(__file__).with_name("airspace_cases.json").read_bytes())
DEFAULTS = SHARED_CASES["defaults"]
POLYGONS = SHARED_CASES["polygons"]

# Required by the schemas, and not read by the check.
DISPLAY_VOLUME_FIELDS = {
    "publishedLower": {"value": 0, "unit": "m", "reference": "ground"},
    "publishedUpper": None,
}
DISPLAY_ZONE_FIELDS = {
    "sourceId": "SAMPLE-1",
    "kind": "geozone",
    "ruleText": "Sample rule.",
    "schedule": None,
    "contacts": [],
    "revision": 1,
    "critical": True,
    "updatedAt": "2026-01-01T00:00:00Z",
}


def get_case_name(case):
    return case["name"]


def build_volume(overrides):
    fields = DISPLAY_VOLUME_FIELDS | DEFAULTS["volume"] | overrides
    return fields | {"geometry": {"type": "Polygon", "coordinates": POLYGONS[fields["polygon"]]}}


def build_zone(overrides):
    volumes = [build_volume(volume) for volume in overrides.get("volumes", [{}])]
    return Zone.model_validate(
        DISPLAY_ZONE_FIELDS | DEFAULTS["zone"] | overrides | {"id": uuid4(), "volumes": volumes}
    )


def build_coverage(polygon_names):
    return MultiPolygon(type="MultiPolygon", coordinates=[POLYGONS[name] for name in polygon_names])


def build_airspace(case):
    return Airspace(
        zones=[build_zone(zone) for zone in case["zones"]],
        coverage=build_coverage(case["coverage"]) if "coverage" in case else None,
        has_zone_data=case.get("hasZoneData", True),
    )
