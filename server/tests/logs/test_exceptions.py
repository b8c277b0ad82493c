import errno
import smtplib

import psycopg
import pytest
from pydantic import ValidationError
from sqlalchemy.exc import IntegrityError

from clearway.errors import DomainError, ErrorCode
from clearway.logs.exceptions import describe_exception, serialize_exception

EMAIL = "pilot@example.org"
INPUT_ERROR = {"type": "int_parsing", "loc": (EMAIL,), "input": EMAIL}


@pytest.mark.parametrize(
    ("error", "expected"),
    [
        (KeyError(EMAIL), "KeyError"),
        (DomainError(ErrorCode.NOT_FOUND, EMAIL), "DomainError: code=notFound"),
        (OSError(errno.ENOSPC, "No space left", EMAIL), "OSError: No space left"),
        (smtplib.SMTPDataError(554, EMAIL), "SMTPDataError: smtp_code=554"),
        (smtplib.SMTPServerDisconnected(EMAIL), "SMTPServerDisconnected"),
        (
            smtplib.SMTPRecipientsRefused({EMAIL: (550, EMAIL)}),
            "SMTPRecipientsRefused: smtp_code=550",
        ),
        (
            ValidationError.from_exception_data("Site", [INPUT_ERROR]),
            "ValidationError: model=Site types=int_parsing",
        ),
        (
            psycopg.OperationalError(f"deadlock detected\nDETAIL: {EMAIL}"),
            "OperationalError: deadlock detected",
        ),
        (
            IntegrityError("INSERT", [EMAIL], psycopg.errors.UniqueViolation(EMAIL)),
            "UniqueViolation: sqlstate=23505 constraint=None",
        ),
    ],
)
def test_description_omits_user_data(error, expected):
    assert describe_exception(error) == expected


def test_serialization_lists_each_member_and_cause_once():
    member = ValueError(EMAIL)
    member.__cause__ = KeyError(EMAIL)
    member.__cause__.__cause__ = member

    entries = serialize_exception(ExceptionGroup(EMAIL, [member]))

    assert [entry["error"] for entry in entries] == ["ExceptionGroup", "ValueError", "KeyError"]
