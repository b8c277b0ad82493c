"""Descriptions of exceptions that are safe to log.

A message can quote any input: a row in PostgreSQL's DETAIL, a recipient in an SMTP reply, a
coordinate in a GEOS error. Messages are therefore omitted, except where they are known to be safe.
"""

import smtplib
import traceback
from collections.abc import Iterator

import psycopg
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from clearway.errors import DomainError, StartupError


def describe_exception(error: BaseException) -> str:
    """Return the class name of `error` and those of its details that hold no user data."""
    if isinstance(error, DBAPIError) and error.orig is not None:
        return describe_exception(error.orig)
    class_name = type(error).__name__
    detail = _get_safe_detail(error)
    return f"{class_name}: {detail}" if detail else class_name


def serialize_exception(error: BaseException) -> list[dict[str, object]]:
    """Return the description and the stack frames of `error` and of each of its causes."""
    return [
        {"error": describe_exception(cause), "frames": _list_frames(cause)}
        for cause in _iterate_causes(error, visited_ids=set())
    ]


def _get_safe_detail(error: BaseException) -> str | None:
    match error:
        case psycopg.OperationalError() | StartupError():
            return str(error).partition("\n")[0]
        case psycopg.Error():
            return f"sqlstate={error.sqlstate} constraint={error.diag.constraint_name}"
        case ValidationError():
            error_types = sorted({details["type"] for details in error.errors()})
            return f"model={error.title} types={','.join(error_types)}"
        case DomainError():
            return f"code={error.code}"
        case smtplib.SMTPResponseException():
            return f"smtp_code={error.smtp_code}"
        case smtplib.SMTPRecipientsRefused():
            return " ".join(f"smtp_code={code}" for code, _ in error.recipients.values())
        case OSError():
            return error.strerror
        case _:
            return None


def _iterate_causes(error: BaseException | None, visited_ids: set[int]) -> Iterator[BaseException]:
    if error is None or id(error) in visited_ids:
        return
    visited_ids.add(id(error))
    yield error
    members = error.exceptions if isinstance(error, BaseExceptionGroup) else ()
    for cause in (*members, error.__cause__ or error.__context__):
        yield from _iterate_causes(cause, visited_ids)


def _list_frames(error: BaseException) -> list[str]:
    return [
        f"{frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
        for frame, line_number in traceback.walk_tb(error.__traceback__)
    ]
