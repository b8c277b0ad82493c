"""Builds the volumes of records in batches, because each Shapely call has a high fixed cost."""

from collections.abc import Iterator, Sequence
from typing import NamedTuple

from clearway.feeds.errors import FeedError, RecordError
from clearway.feeds.geometry import build_polygon_lists, convert_to_ring_lists
from clearway.feeds.heights import GROUND_LEVEL, derive_height_band
from clearway.feeds.records import SourceRecord, SourceVolume, UnreadableRecord
from clearway.feeds.terrain.grid import Terrain
from clearway.geojson import Polygon, Ring
from clearway.zones.schemas import Volume

# Limits the memory of intermediate geometries.
BATCH_RECORD_COUNT = 100


class RecordWithVolumes(NamedTuple):
    source: SourceRecord
    volumes: list[Volume]


class Outline(NamedTuple):
    """One published polygon of `source`, which may be invalid."""

    record: RecordWithVolumes
    source: SourceVolume
    rings: list[Ring]


def build_volumes(
    records: Sequence[SourceRecord | UnreadableRecord], terrain: Terrain, feed_id: str
) -> Iterator[RecordWithVolumes | UnreadableRecord]:
    """Yield one result for each of `records`. An unusable circle makes its record unreadable."""
    for index in range(0, len(records), BATCH_RECORD_COUNT):
        yield from _build_batch(records[index : index + BATCH_RECORD_COUNT], terrain, feed_id)


def _build_batch(
    records: Sequence[SourceRecord | UnreadableRecord], terrain: Terrain, feed_id: str
) -> list[RecordWithVolumes | UnreadableRecord]:
    results: list[RecordWithVolumes | UnreadableRecord] = []
    outlines = []
    for record in records:
        if isinstance(record, UnreadableRecord):
            results.append(record)
            continue
        result = RecordWithVolumes(record, volumes=[])
        try:
            outlines += _list_outlines(result)
        except RecordError as error:
            results.append(UnreadableRecord(record.source_id, record.name, str(error), record))
        else:
            results.append(result)

    polygon_lists = build_polygon_lists([outline.rings for outline in outlines])
    for (result, source, _), polygons in zip(outlines, polygon_lists, strict=True):
        try:
            result.volumes.extend(_build_volume(source, polygon, terrain) for polygon in polygons)
        except FeedError as error:
            source_id = result.source.source_id
            raise FeedError(f"feed={feed_id!r} source_id={source_id!r}: {error}") from error
    return results


def _list_outlines(record: RecordWithVolumes) -> list[Outline]:
    return [
        Outline(record, source, rings)
        for source in record.source.volumes
        for rings in convert_to_ring_lists(source.projection)
    ]


def _build_volume(source: SourceVolume, polygon: Polygon, terrain: Terrain) -> Volume:
    published_lower = source.lower or GROUND_LEVEL
    lower_m, upper_m = derive_height_band(published_lower, source.upper, polygon, terrain)
    return Volume(
        geometry=polygon,
        lower_m=lower_m,
        upper_m=upper_m,
        published_lower=published_lower,
        published_upper=source.upper,
    )
