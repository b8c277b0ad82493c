from enum import StrEnum


class ClearanceStatus(StrEnum):
    PENDING = "pending"
    GRANTED = "granted"
    REFUSED = "refused"
    EXPIRED = "expired"
    REVOKED = "revoked"
    ENDED = "ended"


OPEN_CLEARANCE_STATUSES = (ClearanceStatus.PENDING, ClearanceStatus.GRANTED)


class LandingCause(StrEnum):
    AUTHORITY = "authority"
    CLEARANCE_REVOKED = "clearanceRevoked"
    ZONES_CHANGED = "zonesChanged"
    OPERATOR_SUSPENDED = "operatorSuspended"
    PILOT_REMOVED = "pilotRemoved"
