"""The faults that a `FeedStatus` row stores."""

from enum import StrEnum

from pydantic import Field

from clearway.schemas import ApiModel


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


class FeedFailure(ApiModel):
    code: FeedFailureCode
    detail: str = Field(description="Technical English. Clients translate `code` instead.")


class RejectedFeedRecord(ApiModel):
    record_index: int = Field(description="Zero-based index in the document.")
    source_id: str | None
    reason: str = Field(description="Technical English.")
    is_previous_version_kept: bool = Field(description="An unexpired earlier version is in force.")
    is_expired: bool
