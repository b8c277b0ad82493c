from enum import StrEnum


class Verdict(StrEnum):
    ALLOWED = "allowed"
    APPROVAL_REQUIRED = "approvalRequired"
    PROHIBITED = "prohibited"


class Category(StrEnum):
    OPEN = "open"
    SPECIFIC = "specific"
    CERTIFIED = "certified"


class UnavailableReason(StrEnum):
    NO_ZONE_DATA = "noZoneData"
    OUTSIDE_COVERAGE = "outsideCoverage"
