from enum import StrEnum, auto


class NotificationKind(StrEnum):
    PLAN_STATUS = "planStatus"
    CLEARANCE = "clearance"
    ZONE_CRITICAL = "zoneCritical"
    MESSAGE = "message"
    REMINDER = "reminder"


class NotificationCategory(StrEnum):
    """The outcome that a notification reports, or its subject if it reports none."""

    APPROVAL = "approval"
    ATTENTION = "attention"
    REJECTION = "rejection"
    LANDING_ORDER = "landingOrder"
    PLAN = "plan"
    ZONE = "zone"
    MESSAGE = "message"
    ACCOUNT = "account"


class NotificationTargetType(StrEnum):
    PLAN = "plan"
    PLAN_REVIEW = "planReview"
    MESSAGES = "messages"
    ZONE = "zone"
    PROFILE = "profile"
    FEEDS = "feeds"
    SITE = "site"
    PLAN_LIST = "planList"
    DOCUMENT = "document"
    PILOT = "pilot"


class DeliveryChannel(StrEnum):
    PUSH = auto()
    EMAIL = auto()
