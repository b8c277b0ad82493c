from datetime import datetime
from functools import lru_cache

from clearway.checks.airspace import CheckResult
from clearway.checks.enums import UnavailableReason, Verdict
from clearway.checks.schemas import CheckResponse, ZoneSummary
from clearway.zones.freshness import Freshness
from clearway.zones.schemas import Zone


class CheckSerializer:
    """Serializes each zone's summary once, so it is valid for only one `Airspace`."""

    def __init__(self) -> None:
        # A UUID is hashed in Python. Identities stay unique while the `Airspace` has the zones.
        self._summaries_by_zone_identity: dict[int, bytes] = {}

    def serialize_result(self, result: CheckResult, freshness: Freshness, now: datetime) -> bytes:
        """Return a `CheckResponse` as JSON."""
        summaries = [
            self._summaries_by_zone_identity.get(id(zone)) or self._add_summary(zone)
            for zone in result.zones
        ]
        response = _serialize_without_zones(
            result.verdict,
            result.unavailable_reason,
            result.ats_coordination,
            result.needs_clearance,
            freshness.data_as_of,
            freshness.is_stale(now),
        )
        return response.replace(b'"zones":[]', b'"zones":[%b]' % b",".join(summaries))

    def _add_summary(self, zone: Zone) -> bytes:
        summary = ZoneSummary.model_validate(zone, from_attributes=True).model_dump_json().encode()
        self._summaries_by_zone_identity[id(zone)] = summary
        return summary


@lru_cache
def _serialize_without_zones(
    verdict: Verdict | None,
    unavailable_reason: UnavailableReason | None,
    ats_coordination: bool,
    needs_clearance: bool,
    data_as_of: datetime | None,
    is_data_stale: bool,
) -> bytes:
    response = CheckResponse(
        verdict=verdict,
        unavailable_reason=unavailable_reason,
        zones=[],
        ats_coordination=ats_coordination,
        needs_clearance=needs_clearance,
        data_as_of=data_as_of,
        is_data_stale=is_data_stale,
    )
    return response.model_dump_json().encode()
