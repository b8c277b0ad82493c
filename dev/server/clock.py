from dataclasses import dataclass
from datetime import datetime, timedelta

from pydantic import Field

from clearway.gateways.clock import Clock
from clearway.schemas import ApiModel

MAX_OFFSET_S = timedelta(days=3650).total_seconds()


class TimeOffset(ApiModel):
    offset_s: float = Field(ge=-MAX_OFFSET_S, le=MAX_OFFSET_S)


@dataclass
class AdjustableClock:
    """Runs at the rate of `base_clock`, shifted by `offset`."""

    base_clock: Clock
    offset: timedelta = timedelta(0)

    def now(self) -> datetime:
        return self.base_clock.now() + self.offset
