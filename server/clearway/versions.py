"""Optimistic concurrency control for an approver's decisions."""

from typing import Annotated

from pydantic import Field

from clearway.errors import DomainError, ErrorCode

# The range of PostgreSQL's `integer`.
ExpectedVersion = Annotated[int, Field(ge=1, le=2**31 - 1)]


def require_version(record_type: str, version: int, expected_version: int) -> None:
    if version != expected_version:
        raise DomainError(
            ErrorCode.VERSION_CONFLICT,
            f"{record_type} has version={version}, expected {expected_version}",
        )
