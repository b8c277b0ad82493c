from collections.abc import Sequence
from uuid import UUID

from clearway.checks.schemas import CheckResponse, ZoneSummary
from clearway.zones.schemas import Zone


class CheckSerializer:
    """Serializes each zone's summary once, so it is valid for only one revision."""

    def __init__(self) -> None:
        self._summaries_by_zone_id: dict[UUID, str] = {}

    def serialize_response(self, response: CheckResponse, zones: Sequence[Zone]) -> str:
        """Return the JSON of `response` with `zones` in place of its empty zone list."""
        summaries = ",".join(
            [self._summaries_by_zone_id.get(zone.id) or self._add_summary(zone) for zone in zones]
        )
        return response.model_dump_json().replace('"zones":[]', f'"zones":[{summaries}]')

    def _add_summary(self, zone: Zone) -> str:
        summary = ZoneSummary.model_validate(zone, from_attributes=True).model_dump_json()
        self._summaries_by_zone_id[zone.id] = summary
        return summary
