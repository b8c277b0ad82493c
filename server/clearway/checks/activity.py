import math
from bisect import bisect_right

from clearway.zones.schemas import Zone


class ZoneActivity:
    """A zone's active times as POSIX timestamps, which compare faster than aware datetimes."""

    def __init__(self, zone: Zone) -> None:
        self._valid_from_s = zone.valid_from.timestamp() if zone.valid_from else -math.inf
        self._valid_to_s = zone.valid_to.timestamp() if zone.valid_to else math.inf
        intervals = zone.inactive_intervals
        self._inactive_starts_s = tuple(interval.start.timestamp() for interval in intervals)
        self._inactive_ends_s = tuple(interval.end.timestamp() for interval in intervals)

    def is_active(self, start_s: float, end_s: float) -> bool:
        """Return whether the zone is active at `start_s` or at any later time before `end_s`."""
        first_active_s = start_s if start_s > self._valid_from_s else self._valid_from_s
        index = bisect_right(self._inactive_ends_s, first_active_s)
        if index < len(self._inactive_ends_s) and self._inactive_starts_s[index] <= first_active_s:
            first_active_s = self._inactive_ends_s[index]
        return first_active_s < self._valid_to_s and (
            first_active_s == start_s or first_active_s < end_s
        )
