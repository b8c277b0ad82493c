from enum import StrEnum


class FeedHealth(StrEnum):
    """The first value that applies to a feed."""

    PENDING = "pending"
    STALE = "stale"
    FAILING = "failing"
    NEEDS_ATTENTION = "needsAttention"
    OK = "ok"


class FeedAlert(StrEnum):
    STALE = "stale"
    EXPIRED_ZONES = "expiredZones"
    UNREADABLE_ZONES = "unreadableZones"
    HELD_REMOVALS = "heldRemovals"


class FeedFailureCode(StrEnum):
    TIMEOUT = "timeout"
    TOO_LARGE = "tooLarge"
    UNREACHABLE = "unreachable"
    HTTP_STATUS = "httpStatus"
    UNUSABLE_DOCUMENT = "unusableDocument"
    INTERNAL_ERROR = "internalError"
