from dataclasses import dataclass
from datetime import datetime, timedelta

from clearway.gateways.clock import Clock


@dataclass
class AdjustableClock:
    """Runs at the rate of `base_clock`, shifted by `offset`."""

    base_clock: Clock
    offset: timedelta = timedelta(0)

    def now(self) -> datetime:
        return self.base_clock.now() + self.offset
