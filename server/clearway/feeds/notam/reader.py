"""Reads a bulletin of ICAO NOTAMs and applies its replacements and cancellations."""

from clearway.feeds.errors import RecordError
from clearway.feeds.notam.bulletin import split_bulletin
from clearway.feeds.notam.conversion import convert_notam
from clearway.feeds.notam.items import Notam, parse_notam
from clearway.feeds.notam.parts import group_parts, join_parts
from clearway.feeds.notam.unreadable import convert_unreadable_message
from clearway.feeds.records import SourceRecord, UnreadableRecord
from clearway.feeds.results import IgnoredRecord, WithdrawnRecord

Record = SourceRecord | UnreadableRecord | IgnoredRecord


def read_notam_records(content: bytes) -> list[Record]:
    """Return one record for each distinct NOTAM in order, then the withdrawals of absent ones."""
    records_by_index: dict[int, Record] = {}
    indexes_by_part: dict[Notam, int] = {}
    for index, message in enumerate(split_bulletin(content)):
        try:
            indexes_by_part.setdefault(parse_notam(message), index)
        except RecordError as error:
            records_by_index[index] = convert_unreadable_message(message.text, error)

    # Only a readable NOTAM withdraws another, so a damaged replacement leaves no gap.
    readable_notams: dict[int, Notam] = {}
    for parts in group_parts(list(indexes_by_part)):
        index = indexes_by_part[parts[0]]
        try:
            notam = join_parts(parts)
            records_by_index[index] = convert_notam(notam)
            readable_notams[index] = notam
        except RecordError as error:
            records_by_index[index] = convert_unreadable_message(parts[0].original_text, error)

    records_by_index.update(_withdraw_listed_notams(readable_notams))
    records = [records_by_index[index] for index in sorted(records_by_index)]
    return [*records, *_withdraw_absent_notams(list(readable_notams.values()), records)]


def _withdraw_listed_notams(notams: dict[int, Notam]) -> dict[int, WithdrawnRecord]:
    successors = {
        _qualify_number(notam.withdrawn_number, notam): notam
        for notam in notams.values()
        if notam.withdrawn_number and notam.withdrawn_number != notam.number
    }
    return {
        index: _create_withdrawal(notam.source_id, successor)
        for index, notam in notams.items()
        if (successor := successors.get(_qualify_number(notam.number, notam)))
    }


def _withdraw_absent_notams(notams: list[Notam], records: list[Record]) -> list[WithdrawnRecord]:
    """A withdrawn NOTAM that has left the bulletin may still be stored from an earlier edition."""
    listed_source_ids = {record.source_id for record in records}
    successors = {
        f"{notam.q_line.fir} {notam.withdrawn_number}": notam
        for notam in notams
        if notam.withdrawn_number
    }
    return [
        _create_withdrawal(source_id, successor)
        for source_id, successor in successors.items()
        if source_id not in listed_source_ids
    ]


def _qualify_number(number: str, notam: Notam) -> tuple[str, str]:
    """Add the nationality letters: each country numbers its own NOTAMs, even in a shared FIR."""
    return (notam.item_a or notam.q_line.fir)[:2], number


def _create_withdrawal(source_id: str, successor: Notam) -> WithdrawnRecord:
    action = "cancelled" if successor.is_cancellation else "replaced"
    return WithdrawnRecord(source_id, f"{action} by {successor.number}")
