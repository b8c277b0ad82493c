from datetime import datetime, timedelta

from clearway.checks.limits import MAX_FLIGHT_DURATION, MAX_START_LEAD_TIME, START_TOLERANCE
from clearway.errors import FieldError, InvalidFieldsError


def validate_flight_window(
    start: datetime, end: datetime, *, now: datetime, max_duration: timedelta = MAX_FLIGHT_DURATION
) -> None:
    """Raise `InvalidFieldsError` naming `start`, `end` or both if the window breaks a limit."""
    results = (_find_start_error(start, now), _find_end_error(start, end, now, max_duration))
    field_errors = [error for error in results if error is not None]
    if field_errors:
        raise InvalidFieldsError(*field_errors)


def _find_start_error(start: datetime, now: datetime) -> FieldError | None:
    if now - start > START_TOLERANCE:
        detail = f"start={start} precedes now={now} by more than tolerance={START_TOLERANCE}"
        return FieldError(field="start", code="startInPast", detail=detail)
    if start - now > MAX_START_LEAD_TIME:
        detail = f"start={start} is more than {MAX_START_LEAD_TIME.days} days after now={now}"
        return FieldError(field="start", code="startTooFarAhead", detail=detail)
    return None


def _find_end_error(
    start: datetime, end: datetime, now: datetime, max_duration: timedelta
) -> FieldError | None:
    if end <= start:
        detail = f"end={end} is not after start={start}"
        return FieldError(field="end", code="endNotAfterStart", detail=detail)
    if end - start > max_duration:
        detail = f"duration={end - start} exceeds max_duration={max_duration}"
        return FieldError(field="end", code="durationTooLong", detail=detail)
    if end <= now:
        return FieldError(field="end", code="endInPast", detail=f"end={end} is not after now={now}")
    return None
