from datetime import datetime

from clearway.clearances.models import ClearanceRow, LandingOrderRow
from clearway.clearances.schemas import Clearance, LandingOrder


def serialize_clearance(clearance: ClearanceRow, now: datetime) -> Clearance:
    return Clearance(**dict(clearance, status=clearance.get_status(now)))


def serialize_landing_order(order: LandingOrderRow) -> LandingOrder:
    return LandingOrder(**dict(order))
