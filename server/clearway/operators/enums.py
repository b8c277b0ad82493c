from enum import StrEnum


class OperatorType(StrEnum):
    INDIVIDUAL = "individual"
    ORGANIZATION = "organization"


class OperatorStatus(StrEnum):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    ACTIVE = "active"
    SUSPENDED = "suspended"


class ReviewAction(StrEnum):
    ACTIVATE = "activate"
    RETURN = "return"
    SUSPEND = "suspend"
    REINSTATE = "reinstate"
