"""The flight log as a CSV file for spreadsheets."""

import asyncio
import csv
import re
from codecs import BOM_UTF8
from collections.abc import AsyncIterator
from datetime import UTC, datetime, tzinfo
from io import StringIO
from operator import itemgetter
from zoneinfo import ZoneInfo

from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.flight_logs.access import build_log_filter
from clearway.flight_logs.export.catalogue import CATALOGUE, ExportTexts
from clearway.flight_logs.export.rows import ExportedLog, stream_log_batches
from clearway.flight_logs.schemas import ExportQuery
from clearway.pilots.membership import Member

COLUMNS = (
    "take_off",
    "landing",
    "time_zone",
    "duration_min",
    "purpose",
    "plan",
    "drone",
    "model",
    "serial",
    "pilot",
    "certificate",
    "max_height_m",
    "incident",
    "deviations",
    "notes",
    "take_off_utc",
    "landing_utc",
    "corrected",
)
FORMULA_PATTERN = r"[=+\-@\t\r].*"
# Serial numbers that a spreadsheet would alter: a leading zero, 12 or more digits, an exponent.
LOSSY_NUMBER_PATTERN = r"0\d+|\d{12,}|\d+[eE]\d+"
INTERPRETED_TEXT = re.compile(f"{FORMULA_PATTERN}|{LOSSY_NUMBER_PATTERN}", re.DOTALL)
TWO_DIGITS = [f"{number:02}" for number in range(60)]


async def stream_csv_file(
    session: AsyncSession, member: Member, query: ExportQuery
) -> AsyncIterator[bytes]:
    texts = CATALOGUE[query.language]
    time_zone = ZoneInfo(query.time_zone)

    async def encode_logs(logs: list[ExportedLog]) -> bytes:
        rows = [_format_cells(log, texts, time_zone) for log in logs]
        return _encode_rows(rows, texts.csv_delimiter)

    # Without a byte order mark, Excel decodes the file with a legacy code page.
    yield BOM_UTF8 + _encode_rows([texts.labels], texts.csv_delimiter)
    batches = stream_log_batches(session, build_log_filter(member, query))
    logs = await anext(batches, None)
    while logs:
        # PostgreSQL reads the next batch while this one is encoded.
        logs, chunk = await asyncio.gather(anext(batches, None), encode_logs(logs))
        yield chunk


def escape_cell(text: str) -> str:
    return f"'{text}" if INTERPRETED_TEXT.fullmatch(text) else text


def _encode_rows(rows: list[dict[str, str]], delimiter: str) -> bytes:
    output = StringIO()
    # Quoting keeps a cell whole in an importer that splits at both commas and semicolons.
    writer = csv.writer(output, delimiter=delimiter, quoting=csv.QUOTE_ALL)
    writer.writerows(map(itemgetter(*COLUMNS), rows))
    return output.getvalue().encode()


def _format_cells(log: ExportedLog, texts: ExportTexts, time_zone: ZoneInfo) -> dict[str, str]:
    """Every stored text must pass through `escape_cell`."""
    return {
        "take_off": _format_time(log.actual_start, time_zone),
        "landing": _format_time(log.actual_end, time_zone),
        "time_zone": time_zone.key,
        "duration_min": f"{round(log.duration_s / 60, 2):g}".replace(".", texts.decimal_separator),
        "purpose": escape_cell(log.purpose),
        "plan": escape_cell(log.plan_reference or ""),
        "drone": escape_cell(log.drone_name),
        "model": escape_cell(log.drone_model),
        "serial": escape_cell(log.drone_serial),
        "pilot": escape_cell(log.pilot_name or texts.labels["deleted_pilot"]),
        "certificate": escape_cell(log.pilot_cert_no or ""),
        "max_height_m": str(log.max_height_m),
        "incident": texts.labels["yes" if log.incident else "no"],
        "deviations": ", ".join(texts.deviations[deviation] for deviation in log.deviations),
        "notes": escape_cell(log.notes),
        "take_off_utc": _format_time(log.actual_start, UTC),
        "landing_utc": _format_time(log.actual_end, UTC),
        "corrected": _format_time(log.corrected_at, time_zone) if log.corrected_at else "",
    }


def _format_time(time: datetime, time_zone: tzinfo) -> str:
    time = time.astimezone(time_zone)
    # `isoformat` and `strftime` take over twice as long.
    return (
        f"{time.year:04}-{TWO_DIGITS[time.month]}-{TWO_DIGITS[time.day]} "
        f"{TWO_DIGITS[time.hour]}:{TWO_DIGITS[time.minute]}:{TWO_DIGITS[time.second]}"
    )
