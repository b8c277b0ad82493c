"""Joins the messages that share a FIR and a number."""

from dataclasses import replace

from clearway.feeds.errors import RecordError
from clearway.feeds.notam.items import Notam, Part


def group_parts(notams: list[Notam]) -> list[list[Notam]]:
    """Return the parts of each NOTAM. Different texts with one number all count."""
    groups: dict[str | Notam, list[Notam]] = {}
    for notam in notams:
        groups.setdefault(notam.source_id if notam.part else notam, []).append(notam)
    return list(groups.values())


def join_parts(group: list[Notam]) -> Notam:
    parts = sorted(notam.part for notam in group if notam.part)
    if not parts:
        return group[0]
    total = parts[0].total
    if parts != [Part(number, total) for number in range(1, total + 1)]:
        raise RecordError(f"part_numbers={[part.number for part in parts]} are not 1 to {total}")
    notams = sorted(group, key=lambda notam: notam.part or ())
    return replace(
        notams[0],
        part=None,
        item_e="\n".join(notam.item_e for notam in notams),
        item_f=next((notam.item_f for notam in notams if notam.item_f), None),
        item_g=next((notam.item_g for notam in notams if notam.item_g), None),
        original_text="\n\n".join(notam.original_text for notam in notams),
    )
