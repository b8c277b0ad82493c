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


class HeightReference(StrEnum):
    GROUND = "ground"
    SEA_LEVEL = "seaLevel"


class ContactPurpose(StrEnum):
    AUTHORIZATION = "authorization"
    NOTIFICATION = "notification"
    INFORMATION = "information"


class FeedDefect(StrEnum):
    EXPIRED_ZONES = "expiredZones"
    UNREADABLE_ZONES = "unreadableZones"
