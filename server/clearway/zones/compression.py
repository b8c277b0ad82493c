import zlib
from operator import attrgetter

from clearway.logs import logger
from clearway.zones.freshness import Freshness
from clearway.zones.schemas import ZoneDelta

GZIP_WINDOW_BITS = 16 + zlib.MAX_WBITS


class CompressedDelta:
    """A delta as gzipped JSON.

    The freshness changes at each poll of a feed. It follows the zones in the document, so that a
    copy of the compressor can append it without processing the zones again.
    """

    def __init__(self, delta: ZoneDelta) -> None:
        self.cursor = delta.cursor
        self._other_members = delta.model_copy(update={"zones": []})
        # Z_FILTERED skips short matches, which cost more than they save among coordinate digits.
        self._compressor = zlib.compressobj(wbits=GZIP_WINDOW_BITS, strategy=zlib.Z_FILTERED)
        self._prefix = self._compressor.compress(b'{"zones":[%b],' % _serialize_zones(delta))
        self._freshness: Freshness | None = None
        self._body = b""
        logger.info("zones_serialized", zone_count=len(delta.zones), reset=delta.reset)

    def get_body(self, freshness: Freshness) -> bytes:
        if freshness != self._freshness:
            self._other_members.data_as_of = freshness.data_as_of
            self._other_members.feed_defect = freshness.feed_defect
            suffix = self._other_members.model_dump_json(exclude={"zones"}).removeprefix("{")
            compressor = self._compressor.copy()
            self._body = self._prefix + compressor.compress(suffix.encode()) + compressor.flush()
            self._freshness = freshness
        return self._body


def _serialize_zones(delta: ZoneDelta) -> bytes:
    # Sorting brings repeated texts within the compressor's window.
    zones = sorted(delta.zones, key=attrgetter("rule_text"))
    # A single call for all zones would hold the GIL until it returns.
    return b",".join(zone.model_dump_json().encode() for zone in zones)
