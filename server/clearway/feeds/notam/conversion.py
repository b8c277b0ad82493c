"""Converts one whole NOTAM to a source record."""

from clearway.feeds.errors import RecordError
from clearway.feeds.notam.area import read_area
from clearway.feeds.notam.items import Notam
from clearway.feeds.notam.limits import read_lower_limit, read_upper_limit
from clearway.feeds.notam.rule_text import format_rule_text
from clearway.feeds.notam.schedule.parser import parse_schedule
from clearway.feeds.notam.subjects import (
    find_subject,
    find_supplement_reference,
    get_restriction,
    is_large_trigger,
)
from clearway.feeds.notam.titles import build_titles, find_designator
from clearway.feeds.notam.validity import Validity, parse_validity
from clearway.feeds.records import DailyPeriod, SourceRecord, SourceVolume, TimePeriod
from clearway.feeds.results import IgnoredRecord
from clearway.zones.enums import NotamSubject, ZoneKind
from clearway.zones.schemas import NotamDetail, ZoneText


def convert_notam(notam: Notam) -> SourceRecord | IgnoredRecord:
    if notam.is_cancellation:
        return IgnoredRecord(notam.source_id, "a cancellation is not a zone")
    if not notam.item_e:
        raise RecordError("item E is missing")
    subject = find_subject(notam)
    if subject is None:
        return IgnoredRecord(notam.source_id, f"code={notam.q_line.code} is not about airspace")
    return _build_record(notam, subject)


def _build_record(notam: Notam, subject: NotamSubject) -> SourceRecord:
    q_line = notam.q_line
    validity = parse_validity(notam.item_b, notam.item_c)
    daily_periods = _read_daily_periods(notam.item_d, validity)
    lower = read_lower_limit(notam.item_f, notam.item_e, q_line)
    upper = read_upper_limit(notam.item_g, q_line)
    area = read_area(notam.item_e, q_line.circle)
    supplement_reference = find_supplement_reference(notam.item_e)
    if area.is_approximate and is_large_trigger(notam):
        subject, title_suffix = NotamSubject.SUPPLEMENT, supplement_reference
    else:
        title_suffix = find_designator(subject, notam.item_e, q_line.fir)
    titles = build_titles(subject, title_suffix or notam.number)
    return SourceRecord(
        source_id=notam.source_id,
        kind=ZoneKind.NOTAM,
        name=titles.en,
        translations={
            "fr": ZoneText(name=titles.fr, rule_text=None),
            "de": ZoneText(name=titles.de, rule_text=None),
        },
        restriction=get_restriction(subject, q_line),
        reasons=[q_line.code],
        messages=[format_rule_text(notam.item_e)],
        contacts=[],
        volumes=[SourceVolume(projection, lower, upper) for projection in area.projections],
        periods=[TimePeriod(validity.start, validity.end, daily_periods or ())],
        schedule_text=notam.item_d or None,
        notam=NotamDetail(
            number=notam.number,
            subject=subject,
            original_text=notam.original_text,
            is_approximate=area.is_approximate,
            is_end_estimated=validity.is_end_estimated,
            estimated_end=validity.estimated_end,
            is_schedule_understood=daily_periods is not None,
            supplement_reference=supplement_reference,
        ),
    )


def _read_daily_periods(item_d: str, validity: Validity) -> tuple[DailyPeriod, ...] | None:
    if not item_d:
        return ()
    if validity.start is None:
        return None  # The start determines the month and the year of a schedule's dates.
    return parse_schedule(item_d, valid_from=validity.start, valid_to=validity.end)
