from enum import StrEnum, auto


class NotificationKind(StrEnum):
    PLAN_STATUS = "planStatus"
    CLEARANCE = "clearance"
    ZONE_CRITICAL = "zoneCritical"
    MESSAGE = "message"
    REMINDER = "reminder"


class NotificationTargetType(StrEnum):
    PLAN = "plan"
    PLAN_REVIEW = "planReview"
    MESSAGES = "messages"
    ZONE = "zone"
    PROFILE = "profile"
    FEEDS = "feeds"
    SITE = "site"


class DeliveryChannel(StrEnum):
    PUSH = auto()
    EMAIL = auto()
