from datetime import datetime, timedelta

from clearway.errors import create_field_error

# Pilots enter whole minutes, while decisions and windows have seconds.
TIME_TOLERANCE = timedelta(minutes=1)
MAX_CLOCK_SKEW = timedelta(minutes=5)
# Twice the longest plan, so that an overrun can be logged.
MAX_LOGGED_DURATION = timedelta(hours=24)


def validate_flight_times(start: datetime, end: datetime, *, now: datetime) -> None:
    if start > now + MAX_CLOCK_SKEW:
        detail = f"actual_start={start} is after now={now}"
        raise create_field_error("actualStart", "startInFuture", detail)
    if end <= start:
        detail = f"actual_end={end} is not after actual_start={start}"
        raise create_field_error("actualEnd", "endNotAfterStart", detail)
    if end - start > MAX_LOGGED_DURATION:
        detail = f"duration={end - start} exceeds max_duration={MAX_LOGGED_DURATION}"
        raise create_field_error("actualEnd", "durationTooLong", detail)
    if end > now + MAX_CLOCK_SKEW:
        raise create_field_error("actualEnd", "endInFuture", f"actual_end={end} is after now={now}")
