from enum import StrEnum


class ZoneKind(StrEnum):
    PERMANENT = "permanent"
    TEMPORARY = "temporary"
    GEOZONE = "geozone"
    NOTAM = "notam"


class Restriction(StrEnum):
    PROHIBITED = "prohibited"
    APPROVAL_REQUIRED = "approvalRequired"
    CONDITIONAL = "conditional"
    INFO = "info"


class HeightUnit(StrEnum):
    METRES = "m"
    FEET = "ft"
    FLIGHT_LEVEL = "fl"


class HeightReference(StrEnum):
    GROUND = "ground"
    SEA_LEVEL = "seaLevel"
    STANDARD_PRESSURE = "standardPressure"


class NotamSubject(StrEnum):
    PROHIBITED_AREA = "prohibitedArea"
    RESTRICTED_AREA = "restrictedArea"
    DANGER_AREA = "dangerArea"
    AIRSPACE_RESERVATION = "airspaceReservation"
    DEACTIVATION = "deactivation"
    SUPPLEMENT = "supplement"
    AIR_DISPLAY = "airDisplay"
    BALLOONS = "balloons"
    PARACHUTING = "parachuting"
    FIRING = "firing"
    FIREWORKS = "fireworks"
    BLASTING = "blasting"
    UNMANNED_AIRCRAFT = "unmannedAircraft"
    GLIDING = "gliding"
    EXERCISES = "exercises"
    AERIAL_WORK = "aerialWork"
    OBSTACLE = "obstacle"
    OTHER_WARNING = "otherWarning"


class ContactPurpose(StrEnum):
    AUTHORIZATION = "authorization"
    NOTIFICATION = "notification"
    INFORMATION = "information"


class FeedDefect(StrEnum):
    EXPIRED_ZONES = "expiredZones"
    UNREADABLE_ZONES = "unreadableZones"
