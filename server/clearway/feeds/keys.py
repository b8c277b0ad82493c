"""Assigns each record the key under which its zone is stored."""

import hashlib
from collections import Counter

from clearway.feeds.records import SourceRecord, UnreadableRecord


def assign_keys(records: list[SourceRecord | UnreadableRecord]) -> list[str]:
    """Return each record's identifier, with a suffix where the feed repeats the identifier.

    The suffix comes from the name, so that reordering the feed changes no key. Only records with
    the same identifier and name are told apart by order. Unreadable records take part, so that a
    damaged record does not change the key of another.
    """
    source_id_counts = Counter(record.source_id for record in records)
    occurrence_counts: Counter[tuple[str | None, str | None]] = Counter()
    keys = []
    for record in records:
        if record.source_id and source_id_counts[record.source_id] == 1:
            keys.append(record.source_id)
            continue
        identity = (record.source_id, record.name)
        occurrence_counts[identity] += 1
        digest = hashlib.sha256(f"{occurrence_counts[identity]} {record.name}".encode())
        keys.append(f"{record.source_id}#{digest.hexdigest()[:16]}")
    return keys
