"""The flight log as a CSV file for spreadsheets."""

import csv
import re
from codecs import BOM_UTF8
from collections.abc import AsyncIterator
from datetime import UTC, datetime, tzinfo
from io import StringIO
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
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")
# Serial numbers that a spreadsheet would alter: a leading zero, 12 or more digits, an exponent.
LOSSY_NUMBER_PATTERN = re.compile(r"0\d+|\d{12,}|\d+[eE]\d+")


async def stream_csv_file(
    session: AsyncSession, member: Member, query: ExportQuery
) -> AsyncIterator[bytes]:
    texts = CATALOGUE[query.language]
    time_zone = ZoneInfo(query.time_zone)
    # Without a byte order mark, Excel decodes the file with a legacy code page.
    yield BOM_UTF8 + _encode_rows([texts.labels], texts.csv_delimiter)
    async for logs in stream_log_batches(session, build_log_filter(member, query)):
        rows = [_format_cells(log, texts, time_zone) for log in logs]
        yield _encode_rows(rows, texts.csv_delimiter)


def escape_cell(text: str) -> str:
    is_interpreted = text.startswith(FORMULA_PREFIXES) or LOSSY_NUMBER_PATTERN.fullmatch(text)
    return f"'{text}" if is_interpreted else text


def _encode_rows(rows: list[dict[str, str]], delimiter: str) -> bytes:
    output = StringIO()
    # Quoting keeps a cell whole in an importer that splits at both commas and semicolons.
    writer = csv.writer(output, delimiter=delimiter, quoting=csv.QUOTE_ALL)
    writer.writerows([escape_cell(row[column]) for column in COLUMNS] for row in rows)
    return output.getvalue().encode()


def _format_cells(log: ExportedLog, texts: ExportTexts, time_zone: ZoneInfo) -> dict[str, str]:
    return {
        "take_off": _format_time(log.actual_start, time_zone),
        "landing": _format_time(log.actual_end, time_zone),
        "time_zone": time_zone.key,
        "duration_min": f"{round(log.duration_s / 60, 2):g}".replace(".", texts.decimal_separator),
        "purpose": log.purpose,
        "plan": log.plan_reference or "",
        "drone": log.drone_name,
        "model": log.drone_model,
        "serial": log.drone_serial,
        "pilot": log.pilot_name or texts.labels["deleted_pilot"],
        "certificate": log.pilot_cert_no or "",
        "max_height_m": str(log.max_height_m),
        "incident": texts.labels["yes" if log.incident else "no"],
        "deviations": ", ".join(texts.deviations[deviation] for deviation in log.deviations),
        "notes": log.notes,
        "take_off_utc": _format_time(log.actual_start, UTC),
        "landing_utc": _format_time(log.actual_end, UTC),
        "corrected": _format_time(log.corrected_at, time_zone) if log.corrected_at else "",
    }


def _format_time(time: datetime, time_zone: tzinfo) -> str:
    # `strftime` takes twice as long.
    return time.astimezone(time_zone).isoformat(" ")[: len("YYYY-MM-DD hh:mm:ss")]
