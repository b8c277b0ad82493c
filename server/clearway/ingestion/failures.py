"""Converts the exception of a failed ingestion into what approvers may see."""

import re
from urllib.parse import unquote

from clearway.country.config import is_http_url
from clearway.feeds.errors import FeedError
from clearway.ingestion.rejections import sanitize_text
from clearway.zones.feed_faults import FeedFailure, FeedFailureCode

# A URL's user information, its query values, and path segments as long as a token.
CREDENTIAL_PATTERN = re.compile(r"(?<=//)[^/]*(?=@)|(?<==)[^&]+|(?<=/)[\w-]{20,}")
WORD_PATTERN = re.compile(r"\w{4,}")


class SourceError(FeedError):
    """The document could not be retrieved."""

    def __init__(self, code: FeedFailureCode, message: str) -> None:
        super().__init__(message)
        self.code = code


def describe_failure(error: Exception, source: str) -> FeedFailure:
    if not isinstance(error, FeedError):
        return FeedFailure(code=FeedFailureCode.INTERNAL_ERROR, detail=type(error).__name__)
    code = error.code if isinstance(error, SourceError) else FeedFailureCode.UNUSABLE_DOCUMENT
    detail = _redact_credentials(str(error), source) if is_http_url(source) else str(error)
    return FeedFailure(code=code, detail=sanitize_text(detail))


def _redact_credentials(message: str, url: str) -> str:
    """Match by word, because `message` can hold an abbreviated response that echoes `url`."""
    credentials = " ".join(CREDENTIAL_PATTERN.findall(url))
    spellings = f"{credentials} {unquote(credentials)}"
    return WORD_PATTERN.sub(lambda word: "***" if word[0] in spellings else word[0], message)
