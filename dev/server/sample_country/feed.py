"""Converts zones.toml to an ED-269 document."""

import tomllib
from datetime import datetime, time, timedelta
from pathlib import Path
from zoneinfo import ZoneInfo

from pydantic import Field

from clearway.feeds.config import ConfigModel
from clearway.geojson import Position, Ring

ZONES_PATH = Path(__file__).with_name("zones.toml")
TIME_ZONE = ZoneInfo("Europe/Luxembourg")
FICTIONAL_PHONE = "+352 00 00 00"


class RelativeTime(ConfigModel):
    day: int
    time: time


class SampleLimits(ConfigModel):
    lower: int = 0
    upper: int = 120
    unit: str = "M"
    reference: str = "AGL"


class SampleCircle(SampleLimits):
    center: Position
    radius: int


class SamplePolygon(SampleLimits):
    ring: Ring
    holes: list[Ring] = Field(default_factory=list)


class SampleZone(ConfigModel):
    identifier: str
    name: str
    restriction: str
    reason: str
    message: str
    authority: str | None = None
    lead_time: str | None = None
    start: RelativeTime | None = None
    end: RelativeTime | None = None
    schedule: list[dict[str, object]] | None = None
    volumes: list[SampleCircle | SamplePolygon]


def build_feed(now: datetime) -> dict[str, object]:
    tables = tomllib.loads(ZONES_PATH.read_text("utf-8"))["zones"]
    return {
        "title": "Clearway sample zones, not for navigation",
        "features": [build_record(SampleZone.model_validate(table), now) for table in tables],
    }


def build_record(zone: SampleZone, now: datetime) -> dict[str, object]:
    return {
        "identifier": zone.identifier,
        "country": "LUX",
        "name": zone.name,
        "type": "COMMON",
        "restriction": zone.restriction,
        "reason": [zone.reason],
        "message": zone.message,
        "applicability": [
            {
                "permanent": "NO" if zone.start or zone.end else "YES",
                "startDateTime": _format_relative_time(zone.start, now),
                "endDateTime": _format_relative_time(zone.end, now),
                "schedule": zone.schedule,
            }
        ],
        "zoneAuthority": _build_authorities(zone),
        "geometry": [_build_volume(volume) for volume in zone.volumes],
    }


def resolve_relative_time(relative_time: RelativeTime, now: datetime) -> datetime:
    local_date = now.astimezone(TIME_ZONE).date() + timedelta(days=relative_time.day)
    return datetime.combine(local_date, relative_time.time, TIME_ZONE)


def _format_relative_time(relative_time: RelativeTime | None, now: datetime) -> str | None:
    return resolve_relative_time(relative_time, now).isoformat() if relative_time else None


def _build_authorities(zone: SampleZone) -> list[dict[str, object]]:
    if zone.authority is None:
        return []
    grants_approval = zone.restriction in {"REQ_AUTHORISATION", "CONDITIONAL"}
    return [
        {
            "name": zone.authority,
            "phone": FICTIONAL_PHONE,
            "email": f"{zone.authority.lower().replace(' ', '-')}@example.org",
            "purpose": "AUTHORIZATION" if grants_approval else "INFORMATION",
            "intervalBefore": zone.lead_time,
        }
    ]


def _build_volume(volume: SampleCircle | SamplePolygon) -> dict[str, object]:
    return {
        "uomDimensions": volume.unit,
        "lowerLimit": volume.lower,
        "lowerVerticalReference": volume.reference,
        "upperLimit": volume.upper,
        "upperVerticalReference": volume.reference,
        "horizontalProjection": _build_projection(volume),
    }


def _build_projection(volume: SampleCircle | SamplePolygon) -> dict[str, object]:
    if isinstance(volume, SampleCircle):
        return {"type": "Circle", "center": volume.center, "radius": volume.radius}
    closed_rings = [[*ring, ring[0]] for ring in (volume.ring, *volume.holes)]
    return {"type": "Polygon", "coordinates": closed_rings}
