"""The status of a calendar date on which a document or a certificate expires."""

from datetime import date
from enum import StrEnum

EXPIRING_SOON_DAYS = 30


class ExpiryStatus(StrEnum):
    VALID = "valid"
    EXPIRING_SOON = "expiringSoon"
    EXPIRED = "expired"


def count_days_until_expiry(expiry_date: date | None, today: date) -> int | None:
    return None if expiry_date is None else (expiry_date - today).days


def get_expiry_status(expiry_date: date | None, today: date) -> ExpiryStatus:
    """`expiry_date` is the last valid day; None never expires."""
    day_count = count_days_until_expiry(expiry_date, today)
    if day_count is None or day_count > EXPIRING_SOON_DAYS:
        return ExpiryStatus.VALID
    return ExpiryStatus.EXPIRED if day_count < 0 else ExpiryStatus.EXPIRING_SOON
