from enum import StrEnum


class FeedHealth(StrEnum):
    """The first value that applies to a feed."""

    PENDING = "pending"
    STALE = "stale"
    FAILING = "failing"
    NEEDS_ATTENTION = "needsAttention"
    OK = "ok"
