from enum import StrEnum


class PlanStatus(StrEnum):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    APPROVED = "approved"
    REJECTED = "rejected"
    CANCELLED = "cancelled"
    ACTIVE = "active"
    COMPLETED = "completed"


class PlanStatusReason(StrEnum):
    """The cause of a status that neither an owner nor an approver chose."""

    STALE_DATA = "staleData"
    ZONES_CHANGED = "zonesChanged"
    ZONE_PROHIBITED = "zoneProhibited"
    OPERATOR_SUSPENDED = "operatorSuspended"
    PILOT_REMOVED = "pilotRemoved"
    DRONE_ARCHIVED = "droneArchived"
    ACCOUNT_DELETED = "accountDeleted"
    EXPIRED = "expired"


class PlanActor(StrEnum):
    OWNER = "owner"
    AUTHORITY = "authority"
    SYSTEM = "system"


class PlanAction(StrEnum):
    EDIT = "edit"
    SUBMIT = "submit"
    CANCEL = "cancel"
    MESSAGE = "message"
    APPROVE = "approve"
    REJECT = "reject"
    REQUEST_CLEARANCE = "requestClearance"
    LOG_FLIGHT = "logFlight"


class PlanTab(StrEnum):
    UPCOMING = "upcoming"
    PENDING = "pending"
    PAST = "past"


STATUSES_BY_TAB = {
    PlanTab.UPCOMING: [PlanStatus.APPROVED, PlanStatus.ACTIVE],
    PlanTab.PENDING: [PlanStatus.DRAFT, PlanStatus.SUBMITTED],
    PlanTab.PAST: [PlanStatus.REJECTED, PlanStatus.CANCELLED, PlanStatus.COMPLETED],
}


class SubmissionBlocker(StrEnum):
    """Each value is also an `ErrorCode`."""

    REGISTRATION_REQUIRED = "registrationRequired"
    OPERATOR_PENDING = "operatorPending"
    OPERATOR_SUSPENDED = "operatorSuspended"
    INSURANCE_EXPIRED = "insuranceExpired"
    DRONE_REQUIRED = "droneRequired"
    DRONE_ARCHIVED = "droneArchived"
    DRONE_NOT_ASSIGNED = "droneNotAssigned"
    PILOT_REQUIRED = "pilotRequired"
    PILOT_NOT_ACTIVE = "pilotNotActive"
    CERTIFICATE_MISSING = "certificateMissing"
    CERTIFICATE_EXPIRED = "certificateExpired"
    NO_ZONE_DATA = "noZoneData"
    OUTSIDE_COVERAGE = "outsideCoverage"
    AREA_PROHIBITED = "areaProhibited"
    START_IN_PAST = "startInPast"
    START_TOO_SOON = "startTooSoon"
    PURPOSE_REQUIRED = "purposeRequired"


class BookingWarning(StrEnum):
    DRONE_BOOKED = "droneBooked"
    PILOT_BOOKED = "pilotBooked"
    OTHER_OPERATOR_OVERLAP = "otherOperatorOverlap"
