"""Edits of the sample feed that lead to a rejected record and held removals."""

import secrets
from datetime import datetime
from pathlib import Path

from clearway.ingestion.holds import MAX_UNCONFIRMED_REMOVAL_COUNT
from clearway.schemas import ApiModel
from dev.server.sample_country.feed import SampleCircle, SampleZone, build_record
from dev.server.sample_country.writer import edit_records

# Outside the sample country, so that the zones affect no check and no plan.
REMOTE_POSITION = (3.0, 47.0)


class FeedFaults(ApiModel):
    rejected_source_id: str
    held_source_ids: list[str]


def add_disposable_zones(feed_path: Path, now: datetime) -> FeedFaults:
    """Add one zone to invalidate, and enough others for their removal to be held."""
    with edit_records(feed_path) as records:
        held_count = len(records) // 4 + MAX_UNCONFIRMED_REMOVAL_COUNT
        zones = [_build_zone(number) for number in range(1, held_count + 2)]
        records.extend(build_record(zone, now) for zone in zones)
    *held_source_ids, rejected_source_id = (zone.identifier for zone in zones)
    return FeedFaults(rejected_source_id=rejected_source_id, held_source_ids=held_source_ids)


def apply_faults(feed_path: Path, faults: FeedFaults) -> None:
    with edit_records(feed_path) as records:
        records_by_id = {record["identifier"]: record for record in records}
        records_by_id[faults.rejected_source_id]["geometry"] = []
        for source_id in faults.held_source_ids:
            records.remove(records_by_id[source_id])


def _build_zone(number: int) -> SampleZone:
    return SampleZone(
        identifier=f"NST{secrets.token_hex(4).upper()}",
        name=f"Nesting site {number:02}",
        restriction="CONDITIONAL",
        reason="NATURE",
        message="Keep clear of nesting birds.",
        volumes=[SampleCircle(center=REMOTE_POSITION, radius=100)],
    )
