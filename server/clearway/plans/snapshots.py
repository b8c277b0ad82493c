"""Copies of other records, which a plan keeps as they were."""

from datetime import date

from clearway.checks.schemas import ZoneSummary
from clearway.drones.enums import ClassMark
from clearway.schemas import ApiModel


class DroneSnapshot(ApiModel):
    name: str
    manufacturer: str
    model: str
    serial: str
    class_mark: ClassMark
    mass_g: int
    remote_id: str | None


class PilotSnapshot(ApiModel):
    name: str
    cert_no: str | None
    cert_expires: date | None


class ZoneSnapshot(ZoneSummary):
    content_hash: str
    critical: bool
    ats_coordination: bool
    heliport_clearance: bool
