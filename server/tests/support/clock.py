from datetime import UTC, datetime

NOW = datetime(2026, 6, 15, 10, 0, tzinfo=UTC)


class FixedClock:
    def __init__(self):
        self._time = NOW

    def now(self):
        return self._time

    def advance_time(self, duration):
        self._time += duration
